import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import type {Routine} from '../../types/routine';
import {
  countMinutesBetween,
  countMinutesUntilEnd,
  getMinuteOfWeek,
  getWeeklyWindows,
  mergeWindows,
  type TimeWindow,
} from './windows';

/** Schedules repeat weekly, but a daylight saving change can skip one occurrence. */
const SEARCH_RANGE_MS = 15 * millisecondsInDay;

function getEnabledWindows(routines: readonly Routine[]): TimeWindow[] {
  return mergeWindows(
    routines.filter(({enabled}) => enabled).flatMap(getWeeklyWindows),
  );
}

export function isRoutineActive(routine: Routine, now: Date): boolean {
  const minuteOfWeek = getMinuteOfWeek(now);
  return getEnabledWindows([routine]).some(
    window => countMinutesUntilEnd(window, minuteOfWeek) > 0,
  );
}

/** A sleep routine takes precedence over a focus routine. */
export function findActiveRoutine(
  routines: readonly Routine[],
  now: Date,
): Routine | null {
  const active = routines.filter(routine => isRoutineActive(routine, now));
  return active.find(({kind}) => kind === 'sleep') ?? active[0] ?? null;
}

/**
 * Returns the first instant, `from` included, at which no routine is active.
 * Returns null when `routines` cover the whole week.
 */
export function findRoutinesEnd(
  routines: readonly Routine[],
  from: Date,
): Date | null {
  const windows = getEnabledWindows(routines);
  return findInstant(from, minuteOfWeek =>
    Math.max(
      0,
      ...windows.map(window => countMinutesUntilEnd(window, minuteOfWeek)),
    ),
  );
}

/**
 * Returns the first instant, `from` included, at which a routine is active.
 * Returns null when none of `routines` is enabled.
 */
export function findRoutinesStart(
  routines: readonly Routine[],
  from: Date,
): Date | null {
  const windows = getEnabledWindows(routines);
  if (windows.length === 0) {
    return null;
  }
  return findInstant(from, minuteOfWeek =>
    Math.min(
      ...windows.map(window =>
        countMinutesUntilEnd(window, minuteOfWeek) > 0
          ? 0
          : countMinutesBetween(minuteOfWeek, window.start),
      ),
    ),
  );
}

/** Advances from `from` until `countMinutesToSkip` returns 0. */
function findInstant(
  from: Date,
  countMinutesToSkip: (minuteOfWeek: number) => number,
): Date | null {
  let instant = from;
  while (instant.getTime() - from.getTime() < SEARCH_RANGE_MS) {
    const minuteCount = countMinutesToSkip(getMinuteOfWeek(instant));
    if (minuteCount === 0) {
      return instant;
    }
    instant = skipMinutes(instant, minuteCount);
  }
  return null;
}

/**
 * Advances by at most `minuteCount`, to a full minute. The wall clock jumps
 * where the UTC offset changes, so only a one-minute step crosses that point.
 */
function skipMinutes(from: Date, minuteCount: number): Date {
  const epochMinute = Math.floor(from.getTime() / millisecondsInMinute);
  const to = new Date((epochMinute + minuteCount) * millisecondsInMinute);
  return minuteCount > 1 && to.getTimezoneOffset() !== from.getTimezoneOffset()
    ? skipMinutes(from, Math.floor(minuteCount / 2))
    : to;
}
