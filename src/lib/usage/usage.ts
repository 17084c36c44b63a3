import {subDays} from 'date-fns/subDays';
import type {SessionCheckpoint} from '../../types/session';
import type {UsageDay} from '../../types/usage';
import {getDayKey} from '../time/dayKey';

const USAGE_RETENTION_DAYS = 400;

type UsageKey = Pick<UsageDay, 'date' | 'targetId'>;

/** Returns a row of zeros when nothing is stored for `key`. */
export function getUsageDay(
  usage: readonly UsageDay[],
  key: UsageKey,
): UsageDay {
  const {date, targetId} = key;
  return (
    // The newest rows are last.
    usage.findLast(row => row.date === date && row.targetId === targetId) ?? {
      date,
      targetId,
      secondsUsed: 0,
      blockedCount: 0,
      interceptCount: 0,
    }
  );
}

/** Adds the counts of `increment` to its row. */
export function addUsage(
  usage: readonly UsageDay[],
  increment: UsageKey & Partial<UsageDay>,
): UsageDay[] {
  const current = getUsageDay(usage, increment);
  return [
    ...usage.filter(row => row !== current),
    {
      ...current,
      ...increment,
      secondsUsed: current.secondsUsed + (increment.secondsUsed ?? 0),
      blockedCount: current.blockedCount + (increment.blockedCount ?? 0),
      interceptCount: current.interceptCount + (increment.interceptCount ?? 0),
    },
  ];
}

/** Applying the same checkpoint again changes nothing. */
export function applyCheckpoint(
  usage: UsageDay[],
  {session, days}: SessionCheckpoint,
): UsageDay[] {
  if (usage.some(row => row.appliedSessionId === session.id)) {
    return usage;
  }
  let result = usage.map(row =>
    row.appliedSessionId ? {...row, appliedSessionId: undefined} : row,
  );
  for (const day of days) {
    result = addUsage(result, {
      ...day,
      targetId: session.platformId,
      appliedSessionId: session.id,
    });
  }
  return result;
}

export function pruneUsage(usage: readonly UsageDay[], now: Date): UsageDay[] {
  const expiredDate = getDayKey(subDays(now, USAGE_RETENTION_DAYS));
  return usage.filter(row => row.date > expiredDate);
}

/** Rounds down, so that used and remaining minutes add up to the limit. */
export function toUsedMinutes(seconds: number): number {
  return Math.floor(seconds / 60);
}

/** Rounds up, so that 0 appears only when the limit is reached. */
export function toRemainingMinutes(seconds: number): number {
  return Math.ceil(seconds / 60);
}

export function isUnderOneMinute(seconds: number): boolean {
  return seconds > 0 && seconds < 60;
}

/** Returns the number of minutes without a unit, and "<1" for a shorter visit. */
export function formatUsedMinutes(seconds: number): string {
  return isUnderOneMinute(seconds) ? '<1' : String(toUsedMinutes(seconds));
}
