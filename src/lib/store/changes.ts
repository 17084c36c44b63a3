import type {Change, ChangeKey, ChangeKind} from '../../types/pendingChange';
import {getImmediateValue, isLoosening} from '../strictMode/immediateValue';
import {
  deferChange,
  findPendingChange,
  getDueChanges,
  removePendingChange,
} from '../strictMode/pendingChanges';
import {createAccessors} from './changeAccessors';
import type {Stores} from './stores';

/** `pendingCancelled` means applied, in place of the record's pending change. */
export type ChangeOutcome = 'applied' | 'deferred' | 'pendingCancelled';

/**
 * Applies `change`, except that strict mode defers the part that loosens.
 * It supersedes the record's pending change, which is written first so that
 * an interruption cannot leave an older change to undo a newer one.
 */
export function submitChange<Kind extends ChangeKind>(
  stores: Stores,
  change: Change<Kind>,
  now: Date,
): ChangeOutcome {
  const {readValue, writeValue} = createAccessors(stores)[change.kind];
  const current = readValue(change.recordId);

  if (stores.settings.getValue().strictMode && isLoosening(change, current)) {
    stores.pendingChanges.updateValue(pendingChanges =>
      deferChange(pendingChanges, change, now),
    );
    writeValue(change.recordId, getImmediateValue(change, current));
    return 'deferred';
  }

  const pending = findPendingChange(stores.pendingChanges.getValue(), change);
  if (pending) {
    cancelPendingChange(stores, change);
  }
  writeValue(change.recordId, change.value);
  return pending ? 'pendingCancelled' : 'applied';
}

export function cancelPendingChange(stores: Stores, key: ChangeKey): void {
  stores.pendingChanges.updateValue(pendingChanges =>
    removePendingChange(pendingChanges, key),
  );
}

/** Writes every record first: after an interruption, the next launch applies the changes again. */
export function applyDueChanges(stores: Stores, now: Date): void {
  const dueChanges = getDueChanges(
    stores.pendingChanges.getValue(),
    stores.settings.getValue().strictMode,
    now,
  );
  for (const change of dueChanges) {
    writeChange(stores, change);
  }
  for (const change of dueChanges) {
    cancelPendingChange(stores, change);
  }
}

function writeChange<Kind extends ChangeKind>(
  stores: Stores,
  {kind, recordId, value}: Change<Kind>,
): void {
  createAccessors(stores)[kind].writeValue(recordId, value);
}
