import type {BackoffAction, BackoffCounts} from '../../types/backoff';
import {getDayKey} from '../time/dayKey';

/** Indexed by the number of earlier uses that day. */
const DELAY_SECONDS = [0, 5, 15, 30];
const MAX_DELAY_SECONDS = 60;

function getTodayCounts(
  counts: BackoffCounts | null,
  now: Date,
): BackoffCounts {
  const date = getDayKey(now);
  return counts?.date === date
    ? counts
    : {date, overLimitSession: 0, gracePeriod: 0};
}

export function getBackoffDelaySeconds(
  counts: BackoffCounts | null,
  action: BackoffAction,
  now: Date,
): number {
  return (
    DELAY_SECONDS[getTodayCounts(counts, now)[action]] ?? MAX_DELAY_SECONDS
  );
}

export function incrementBackoffCount(
  counts: BackoffCounts | null,
  action: BackoffAction,
  now: Date,
): BackoffCounts {
  const todayCounts = getTodayCounts(counts, now);
  return {...todayCounts, [action]: todayCounts[action] + 1};
}
