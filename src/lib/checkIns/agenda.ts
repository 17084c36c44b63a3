import {endOfDay} from 'date-fns/endOfDay';
import {endOfMonth} from 'date-fns/endOfMonth';
import {max} from 'date-fns/max';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {subHours} from 'date-fns/subHours';
import type {CheckIn} from '../../types/checkIn';
import {getDayKey} from '../time/dayKey';
import {
  compareByTime,
  getEndOfPreviousDay,
  listOccurrenceTimes,
  listPendingTimes,
  type Occurrence,
} from './occurrences';

const MAX_OCCURRENCES_PER_MONTH = {none: 1, daily: 31, weekly: 5};

/** How long a due check-in takes precedence over the next one. */
const DUE_PRECEDENCE_HOURS = 1;

/** Past repeats are not listed, because whether each was done is not stored. */
function getListStart(checkIn: CheckIn, firstDay: Date, now: Date): Date {
  return getEndOfPreviousDay(
    checkIn.repeat === 'none' ? firstDay : max([firstDay, now]),
  );
}

export function listDayOccurrences(
  checkIns: readonly CheckIn[],
  day: Date,
  now: Date,
): Occurrence[] {
  const end = endOfDay(day);
  return checkIns
    .flatMap(checkIn =>
      listOccurrenceTimes(checkIn, getListStart(checkIn, day, now), 1).map(
        at => ({checkIn, at}),
      ),
    )
    .filter(({at}) => at <= end)
    .sort(compareByTime);
}

/** Returns the keys of the days of `month` that have an occurrence. */
export function getPlannedDayKeys(
  checkIns: readonly CheckIn[],
  month: Date,
  now: Date,
): string[] {
  const firstDay = startOfMonth(month);
  const end = endOfMonth(month);
  const timesByDate = new Map(
    checkIns
      .flatMap(checkIn =>
        listOccurrenceTimes(
          checkIn,
          getListStart(checkIn, firstDay, now),
          MAX_OCCURRENCES_PER_MONTH[checkIn.repeat],
        ),
      )
      .filter(at => at <= end)
      .map(at => [at.getDate(), at]),
  );
  return Array.from(timesByDate.values(), getDayKey);
}

/** Lists the check-ins from before today that are not done. */
export function listMissedOccurrences(
  checkIns: readonly CheckIn[],
  now: Date,
): Occurrence[] {
  const today = startOfDay(now);
  return checkIns
    .filter(({repeat, done}) => repeat === 'none' && !done)
    .map(checkIn => ({checkIn, at: new Date(checkIn.at)}))
    .filter(({at}) => at < today)
    .sort(compareByTime);
}

/** Returns the occurrence that is just due or comes next, or else the latest overdue one. */
export function findNextOccurrence(
  checkIns: readonly CheckIn[],
  now: Date,
): Occurrence | null {
  const start = subHours(now, DUE_PRECEDENCE_HOURS);
  const occurrences = checkIns
    .filter(({done}) => !done)
    .map(checkIn => {
      const [at] = listPendingTimes(checkIn, start, 1);
      return {checkIn, at: at ?? new Date(checkIn.at)};
    })
    .sort(compareByTime);
  return occurrences.find(({at}) => at > start) ?? occurrences.at(-1) ?? null;
}
