import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';
import type {UsageDay} from '../../types/usage';
import {createRange, sumBy} from '../arrays';
import {getDayKey} from '../time/dayKey';

const DAYS_PER_WEEK = 7;

export interface DayStats {
  dayKey: string;
  startsAt: Date;
  secondsUsed: number;
  /** One row per platform or app. */
  rows: UsageDay[];
}

export interface WeekComparison {
  previousAverageSeconds: number;
  /** A whole number, negative when the daily average fell. */
  changePercent: number;
}

export interface WeekStats {
  /** Seven days, ending today. */
  days: DayStats[];
  /** The days in `averageSeconds`, which leaves out those before the first recorded use. */
  averagedDayCount: number;
  averageSeconds: number;
  /** Null when no time was used in the seven days before `days`. */
  comparison: WeekComparison | null;
}

export function getWeekStats(usage: readonly UsageDay[], now: Date): WeekStats {
  const oldestDayKey = getDayKey(subDays(now, 2 * DAYS_PER_WEEK - 1));
  const recentRows = usage.filter(({date}) => date >= oldestDayKey);
  const twoWeeks = createRange(0, 2 * DAYS_PER_WEEK - 1)
    .map(daysAgo => getDayStats(recentRows, subDays(now, daysAgo)))
    .reverse();

  const hasOlderUsage = recentRows.length < usage.length;
  const daysSinceFirstUse = twoWeeks.filter(
    ({dayKey}) => hasOlderUsage || recentRows.some(({date}) => date <= dayKey),
  );
  const averagedDays = daysSinceFirstUse.slice(-DAYS_PER_WEEK);
  const averageSeconds = getAverageSeconds(averagedDays);
  const previousAverageSeconds = getAverageSeconds(
    daysSinceFirstUse.slice(0, -DAYS_PER_WEEK),
  );

  return {
    days: twoWeeks.slice(-DAYS_PER_WEEK),
    averagedDayCount: averagedDays.length,
    averageSeconds,
    comparison: compareAverages(averageSeconds, previousAverageSeconds),
  };
}

export function isWeekEmpty({days, comparison}: WeekStats): boolean {
  return !comparison && days.every(({rows}) => rows.length === 0);
}

function getDayStats(usage: readonly UsageDay[], day: Date): DayStats {
  const dayKey = getDayKey(day);
  const rows = usage.filter(({date}) => date === dayKey);
  return {
    dayKey,
    startsAt: startOfDay(day),
    secondsUsed: sumBy(rows, row => row.secondsUsed),
    rows,
  };
}

function getAverageSeconds(days: readonly DayStats[]): number {
  return days.length > 0
    ? sumBy(days, day => day.secondsUsed) / days.length
    : 0;
}

function compareAverages(
  averageSeconds: number,
  previousAverageSeconds: number,
): WeekComparison | null {
  if (previousAverageSeconds === 0) {
    return null;
  }
  return {
    previousAverageSeconds,
    changePercent:
      Math.round((averageSeconds / previousAverageSeconds) * 100) - 100,
  };
}
