import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import type {Purpose} from '../../types/identifiers';
import type {Access} from './access';

const OVER_LIMIT_SESSION_SECONDS = 2 * 60;
const MAX_EXTENSION_SECONDS = 5 * 60;
export const MAX_GRACE_SECONDS = 5 * 60;

interface SessionPlan {
  purpose: Purpose;
  plannedMin: number;
  remainingSeconds: number;
}

export function getSessionDurationSeconds({
  purpose,
  plannedMin,
  remainingSeconds,
}: SessionPlan): number {
  if (remainingSeconds > 0) {
    return Math.min(plannedMin * 60, remainingSeconds);
  }
  return purpose === 'timedBrowse' ? 0 : OVER_LIMIT_SESSION_SECONDS;
}

/** Returns 0 when the session cannot be extended. */
export function getExtensionSeconds(
  {status, remainingSeconds}: Access,
  isExtended: boolean,
): number {
  if (isExtended || status !== 'ready') {
    return 0;
  }
  return Math.min(MAX_EXTENSION_SECONDS, remainingSeconds);
}

/** Returns how long Continue opens a protected app, or 0 when it is not permitted. */
export function getGraceSeconds(
  {status, remainingSeconds, nextRoutineStartAt}: Access,
  now: Date,
): number {
  if (status !== 'ready') {
    return 0;
  }
  const secondsUntilRoutine = nextRoutineStartAt
    ? Math.max(0, differenceInSeconds(nextRoutineStartAt, now))
    : Infinity;
  return Math.min(MAX_GRACE_SECONDS, remainingSeconds, secondsUntilRoutine);
}
