import type {Routine} from '../../types/routine';
import {parseWallTime} from '../time/wallTime';

export const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export type RoutineTimes = Pick<Routine, 'startTime' | 'endTime'>;

/** Wall-clock minutes. `start` is inclusive and `end` is exclusive. */
export interface TimeWindow {
  start: number;
  end: number;
}

function toMinuteOfDay(wallTime: string): number {
  const {hours, minutes} = parseWallTime(wallTime);
  return hours * 60 + minutes;
}

export function endsNextDay({startTime, endTime}: RoutineTimes): boolean {
  return endTime < startTime;
}

/** Counts from 00:00 on the day of the start, so `end` can exceed MINUTES_PER_DAY. */
export function getDailyWindow(times: RoutineTimes): TimeWindow {
  const endDayOffset = endsNextDay(times) ? MINUTES_PER_DAY : 0;
  return {
    start: toMinuteOfDay(times.startTime),
    end: endDayOffset + toMinuteOfDay(times.endTime),
  };
}

/** Returns one window per weekday, counted from Sunday 00:00. */
export function getWeeklyWindows(routine: Routine): TimeWindow[] {
  const {start, end} = getDailyWindow(routine);
  return routine.weekdays.map(weekday => ({
    start: weekday * MINUTES_PER_DAY + start,
    end: weekday * MINUTES_PER_DAY + end,
  }));
}

export function getMinuteOfWeek(date: Date): number {
  return (
    date.getDay() * MINUTES_PER_DAY + date.getHours() * 60 + date.getMinutes()
  );
}

/** Counts forward between two minutes of the week, wrapping from Saturday to Sunday. */
export function countMinutesBetween(from: number, to: number): number {
  return (to - from + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
}

/** Returns 0 when `minuteOfWeek` is outside the weekly window. */
export function countMinutesUntilEnd(
  {start, end}: TimeWindow,
  minuteOfWeek: number,
): number {
  return Math.max(0, end - start - countMinutesBetween(start, minuteOfWeek));
}

/** Joins the windows that overlap or are adjacent. */
export function mergeWindows(windows: readonly TimeWindow[]): TimeWindow[] {
  const sorted = [...windows].sort(
    (first, second) => first.start - second.start,
  );
  const merged: TimeWindow[] = [];
  for (const {start, end} of sorted) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      merged.push({start, end});
    }
  }
  return merged;
}
