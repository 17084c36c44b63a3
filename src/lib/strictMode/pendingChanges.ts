import {millisecondsInMinute} from 'date-fns/constants';
import type {
  Change,
  ChangeKey,
  ChangeKind,
  PendingChange,
  PendingChangeByKind,
} from '../../types/pendingChange';
import {isLoosening} from './immediateValue';

const LOOSENING_DELAY_MIN = 24 * 60;

function hasKey(pending: PendingChange, {kind, recordId}: ChangeKey): boolean {
  return pending.kind === kind && pending.recordId === recordId;
}

export function findPendingChange<Kind extends ChangeKind>(
  pendingChanges: readonly PendingChange[],
  key: ChangeKey<Kind>,
): PendingChangeByKind[Kind] | undefined {
  return pendingChanges.find((pending): pending is PendingChangeByKind[Kind] =>
    hasKey(pending, key),
  );
}

export function removePendingChange(
  pendingChanges: readonly PendingChange[],
  key: ChangeKey,
): PendingChange[] {
  return pendingChanges.filter(pending => !hasKey(pending, key));
}

/**
 * Makes `change` the pending change of its record. The delay restarts unless
 * `change` is at least as strict as the pending change that it replaces.
 */
export function deferChange<Kind extends ChangeKind>(
  pendingChanges: readonly PendingChange[],
  change: Change<Kind>,
  now: Date,
): PendingChange[] {
  const replaced = findPendingChange(pendingChanges, change);
  const appliesAt =
    replaced && !isLoosening(change, replaced.value)
      ? replaced.appliesAt
      : getDelayEnd(now).toISOString();
  return [
    ...removePendingChange(pendingChanges, change),
    {...change, appliesAt} as PendingChange,
  ];
}

/** Rounds up to a full minute, so that the time shown to the user is exact. */
function getDelayEnd(now: Date): Date {
  const epochMinute = Math.ceil(now.getTime() / millisecondsInMinute);
  return new Date((epochMinute + LOOSENING_DELAY_MIN) * millisecondsInMinute);
}

/** Every change is due once strict mode is off, or is due to turn off. */
export function getDueChanges(
  pendingChanges: readonly PendingChange[],
  isStrictMode: boolean,
  now: Date,
): PendingChange[] {
  const elapsedChanges = pendingChanges.filter(
    ({appliesAt}) => new Date(appliesAt) <= now,
  );
  const staysStrict =
    isStrictMode && elapsedChanges.every(({kind}) => kind !== 'strictMode');
  return staysStrict ? elapsedChanges : [...pendingChanges];
}
