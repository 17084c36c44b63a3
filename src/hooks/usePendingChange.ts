import {useCollection} from '../lib/store/StoresContext';
import {findPendingChange} from '../lib/strictMode/pendingChanges';
import type {
  ChangeKey,
  ChangeKind,
  PendingChangeByKind,
} from '../types/pendingChange';

export function usePendingChange<Kind extends ChangeKind>(
  key: ChangeKey<Kind>,
): PendingChangeByKind[Kind] | undefined {
  return findPendingChange(useCollection('pendingChanges'), key);
}
