import type {ProtectedApp} from '../../types/protectedApp';
import type {Access} from '../limits/access';
import {MAX_GRACE_SECONDS} from '../limits/durations';

/** Returns the epoch milliseconds until which `app` opens freely, or 0 when it does not. */
export function getGraceDeadlineMs(
  {graceUntil}: ProtectedApp,
  {nextRoutineStartAt}: Pick<Access, 'nextRoutineStartAt'>,
  now: Date,
): number {
  const storedDeadlineMs = graceUntil ? Date.parse(graceUntil) : 0;
  // Only a wall clock that was set back puts the deadline further away.
  if (storedDeadlineMs > now.getTime() + MAX_GRACE_SECONDS * 1000) {
    return 0;
  }
  const deadlineMs = Math.min(
    storedDeadlineMs,
    nextRoutineStartAt?.getTime() ?? Infinity,
  );
  return deadlineMs > now.getTime() ? deadlineMs : 0;
}
