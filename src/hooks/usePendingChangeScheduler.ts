import {useEffect} from 'react';
import {applyDueChanges} from '../lib/store/changes';
import {useStores} from '../lib/store/StoresContext';
import {useNow} from './useNow';

/** Applies each change that strict mode deferred, once it is due. */
export function usePendingChangeScheduler(): void {
  const stores = useStores();
  const now = useNow();
  useEffect(() => applyDueChanges(stores, now), [now, stores]);
}
