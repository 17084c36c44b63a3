import {useEffect} from 'react';
import {applyPendingChange} from '../lib/store/changes';
import {useCollection, useStores} from '../lib/store/StoresContext';
import {getDueChanges} from '../lib/strictMode/pendingChanges';
import {useNow} from './useNow';

/** Applies each change that strict mode deferred, once it is due. */
export function usePendingChangeScheduler(): void {
  const stores = useStores();
  const {strictMode} = useCollection('settings');
  const now = useNow();

  useEffect(() => {
    const pendingChanges = stores.pendingChanges.getValue();
    for (const change of getDueChanges(pendingChanges, strictMode, now)) {
      applyPendingChange(stores, change);
    }
  }, [now, stores, strictMode]);
}
