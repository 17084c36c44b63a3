import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {max} from 'date-fns/max';
import {startOfDay} from 'date-fns/startOfDay';
import {subMilliseconds} from 'date-fns/subMilliseconds';
import type {CheckIn} from '../../types/checkIn';

export const INTERVAL_DAYS = {daily: 1, weekly: 7};

export interface Occurrence {
  checkIn: CheckIn;
  at: Date;
}

export type OccurrenceStatus = 'upcoming' | 'overdue' | 'done';

/** Lists the occurrences later than `after`, done or not, up to `maxCount`. */
export function listOccurrenceTimes(
  {at, repeat}: Pick<CheckIn, 'at' | 'repeat'>,
  after: Date,
  maxCount: number,
): Date[] {
  const first = new Date(at);
  if (repeat === 'none') {
    return first > after ? [first] : [];
  }
  // Every time derives from `first`, so an hour that daylight saving skips shifts one occurrence only.
  const getTime = (index: number): Date =>
    addDays(first, index * INTERVAL_DAYS[repeat]);
  const elapsedDays = Math.max(0, differenceInCalendarDays(after, first));
  const latestIndex = Math.floor(elapsedDays / INTERVAL_DAYS[repeat]);
  const startIndex =
    getTime(latestIndex) > after ? latestIndex : latestIndex + 1;
  return Array.from({length: maxCount}, (_, offset) =>
    getTime(startIndex + offset),
  );
}

/** Like listOccurrenceTimes, but without those marked done. */
export function listPendingTimes(
  checkIn: CheckIn,
  after: Date,
  maxCount: number,
): Date[] {
  if (checkIn.done) {
    return [];
  }
  const start = max([after, checkIn.doneThrough ?? after]);
  return listOccurrenceTimes(checkIn, start, maxCount);
}

export function getEndOfPreviousDay(day: Date): Date {
  return subMilliseconds(startOfDay(day), 1);
}

/**
 * Returns the occurrence that the user acts on next. A repeat that was missed
 * on an earlier day is skipped; a one-time check-in stays overdue.
 */
export function getCurrentOccurrence(checkIn: CheckIn, now: Date): Occurrence {
  const [at] = listPendingTimes(checkIn, getEndOfPreviousDay(now), 1);
  return {checkIn, at: at ?? new Date(checkIn.at)};
}

export function getOccurrenceStatus(
  {checkIn, at}: Occurrence,
  now: Date,
): OccurrenceStatus {
  const {done, doneThrough} = checkIn;
  if (done || (doneThrough && at <= new Date(doneThrough))) {
    return 'done';
  }
  return at > now ? 'upcoming' : 'overdue';
}

/** False for a repeat beyond the current one, which would skip those before it. */
export function canToggleDone({checkIn, at}: Occurrence, now: Date): boolean {
  return at <= getCurrentOccurrence(checkIn, now).at;
}

/** For a repeating check-in, done includes the earlier occurrences, and not done the later ones. */
export function setOccurrenceDone(
  {checkIn, at}: Occurrence,
  isDone: boolean,
): CheckIn {
  if (checkIn.repeat === 'none') {
    return {...checkIn, done: isDone};
  }
  const doneThrough = isDone ? at : subMilliseconds(at, 1);
  return {...checkIn, doneThrough: doneThrough.toISOString()};
}

export function compareByTime(first: {at: Date}, second: {at: Date}): number {
  return first.at.getTime() - second.at.getTime();
}
