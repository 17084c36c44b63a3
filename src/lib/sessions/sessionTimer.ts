import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import type {SessionDay} from '../../types/session';
import {getDayKey} from '../time/dayKey';

const SECOND_MS = 1000;

export interface ClockReading {
  now: Date;
  monotonicMs: number;
}

export interface SessionTimer {
  durationSeconds: number;
  /** Never exceeds the duration. */
  elapsedMs: number;
  /** The monotonic time that `elapsedMs` includes. Null while paused. */
  measuredAtMs: number | null;
  /** Their `secondsUsed` add up to the whole seconds of `elapsedMs`. */
  days: SessionDay[];
}

export function createTimer(durationSeconds: number): SessionTimer {
  return {durationSeconds, elapsedMs: 0, measuredAtMs: null, days: []};
}

export function getElapsedSeconds({elapsedMs}: SessionTimer): number {
  return toWholeSeconds(elapsedMs);
}

export function getRemainingSeconds(timer: SessionTimer): number {
  return timer.durationSeconds - getElapsedSeconds(timer);
}

export function getMsUntilNextSecond({elapsedMs}: SessionTimer): number {
  return Math.ceil(SECOND_MS - (elapsedMs % SECOND_MS));
}

export function resumeTimer(
  timer: SessionTimer,
  {monotonicMs}: ClockReading,
): SessionTimer {
  return {...timer, measuredAtMs: timer.measuredAtMs ?? monotonicMs};
}

export function pauseTimer(
  timer: SessionTimer,
  reading: ClockReading,
): SessionTimer {
  return {...advanceTimer(timer, reading), measuredAtMs: null};
}

/** The monotonic time decides how much is added. The wall time only decides to which day. */
export function advanceTimer(
  timer: SessionTimer,
  {now, monotonicMs}: ClockReading,
): SessionTimer {
  if (timer.measuredAtMs === null) {
    return timer;
  }
  const intervalMs = monotonicMs - timer.measuredAtMs;
  const intervalStart = new Date(now.getTime() - intervalMs);
  const midnight = startOfDay(addDays(intervalStart, 1));
  const elapsedMs = Math.min(
    timer.elapsedMs + intervalMs,
    timer.durationSeconds * SECOND_MS,
  );
  const secondsAtMidnight = toWholeSeconds(
    Math.min(
      elapsedMs,
      timer.elapsedMs + midnight.getTime() - intervalStart.getTime(),
    ),
  );
  const increments = [
    createDay(intervalStart, secondsAtMidnight - getElapsedSeconds(timer)),
    createDay(midnight, toWholeSeconds(elapsedMs) - secondsAtMidnight),
  ].filter(({secondsUsed}) => secondsUsed > 0);
  return {
    ...timer,
    elapsedMs,
    measuredAtMs: monotonicMs,
    days: increments.reduce(addToDays, timer.days),
  };
}

export function extendTimer(
  timer: SessionTimer,
  extensionSeconds: number,
): SessionTimer {
  return {...timer, durationSeconds: timer.durationSeconds + extensionSeconds};
}

/** Shortens the timer so that at most `maxRemainingSeconds` remain. */
export function capTimer(
  timer: SessionTimer,
  maxRemainingSeconds: number,
): SessionTimer {
  const durationSeconds = Math.min(
    timer.durationSeconds,
    getElapsedSeconds(timer) + maxRemainingSeconds,
  );
  const elapsedMs = Math.min(timer.elapsedMs, durationSeconds * SECOND_MS);
  return {...timer, durationSeconds, elapsedMs};
}

export function countBlock(timer: SessionTimer, now: Date): SessionTimer {
  const increment = {...createDay(now, 0), blockedCount: 1};
  return {...timer, days: addToDays(timer.days, increment)};
}

/** "7:42", or "1:07:42" from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

function toWholeSeconds(durationMs: number): number {
  return Math.floor(durationMs / SECOND_MS);
}

function createDay(date: Date, secondsUsed: number): SessionDay {
  return {date: getDayKey(date), secondsUsed, blockedCount: 0};
}

function addToDays(days: SessionDay[], increment: SessionDay): SessionDay[] {
  const current = days.find(({date}) => date === increment.date);
  return [
    ...days.filter(day => day !== current),
    {
      date: increment.date,
      secondsUsed: (current?.secondsUsed ?? 0) + increment.secondsUsed,
      blockedCount: (current?.blockedCount ?? 0) + increment.blockedCount,
    },
  ];
}
