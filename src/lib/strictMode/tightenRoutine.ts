import type {Routine} from '../../types/routine';
import {
  countMinutesUntilEnd,
  getDailyWindow,
  getWeeklyWindows,
  MINUTES_PER_DAY,
  type RoutineTimes,
} from '../routines/windows';

/** Returns `requested`, widened so that it still pauses everything that `current` does. */
export function tightenRoutine(current: Routine, requested: Routine): Routine {
  const tightened: Routine = {
    ...requested,
    enabled: true,
    kind: current.kind === 'sleep' ? 'sleep' : requested.kind,
    platformIds: getUnion(requested.platformIds, current.platformIds),
    protectedAppIds: getUnion(
      requested.protectedAppIds,
      current.protectedAppIds,
    ),
  };
  if (coversSchedule(requested, current)) {
    return tightened;
  }
  const times = mergeTimes(current, requested);
  if (!times) {
    const {startTime, endTime, weekdays} = current;
    return {...tightened, startTime, endTime, weekdays};
  }
  const weekdays = getUnion(requested.weekdays, current.weekdays);
  return {...tightened, ...times, weekdays};
}

function getUnion<T>(first: readonly T[], second: readonly T[]): T[] {
  return [...first, ...second.filter(item => !first.includes(item))];
}

function coversSchedule(outer: Routine, inner: Routine): boolean {
  const outerWindows = getWeeklyWindows(outer);
  return getWeeklyWindows(inner).every(({start, end}) =>
    outerWindows.some(
      window => countMinutesUntilEnd(window, start) >= end - start,
    ),
  );
}

/** Returns null when no single window equals the two together. */
function mergeTimes(
  current: RoutineTimes,
  requested: RoutineTimes,
): RoutineTimes | null {
  const currentWindow = getDailyWindow(current);
  const requestedWindow = getDailyWindow(requested);
  const start = Math.min(currentWindow.start, requestedWindow.start);
  const end = Math.max(currentWindow.end, requestedWindow.end);
  const hasGap =
    requestedWindow.start > currentWindow.end ||
    currentWindow.start > requestedWindow.end;
  if (hasGap || end - start >= MINUTES_PER_DAY) {
    return null;
  }
  return {
    startTime: (start === currentWindow.start ? current : requested).startTime,
    endTime: (end === currentWindow.end ? current : requested).endTime,
  };
}
