import type {
  EndReason,
  SessionCheckpoint,
  SessionRequest,
} from '../../types/session';
import type {Routine} from '../../types/routine';
import type {Access} from '../limits/access';
import {
  getExtensionSeconds,
  getSessionDurationSeconds,
} from '../limits/durations';
import {isConfinedToMessages, isPausedByRoutine} from '../limits/purposeAccess';
import {
  capTimer,
  createTimer,
  extendTimer,
  getRemainingSeconds,
  type SessionTimer,
} from './sessionTimer';

/** Why the timer stopped by itself. */
export type StopReason = Extract<EndReason, 'timer' | 'dailyLimit' | 'routine'>;

export interface RunningSession {
  record: Omit<SessionCheckpoint['session'], 'endedAt' | 'endReason'>;
  timer: SessionTimer;
  /** Started past the daily limit, so the limit does not cap the timer. */
  isOverLimit: boolean;
  /** Stays true once set: the page script of a mounted web view cannot be loosened. */
  isConfinedToMessages: boolean;
  stopReason: StopReason | null;
  /** Set when `stopReason` is `routine`. */
  stoppingRoutine: Routine | null;
}

export function createRunningSession(
  id: string,
  {platformId, profileId, purpose, plannedMin}: SessionRequest,
  access: Access,
  now: Date,
): RunningSession {
  const {remainingSeconds} = access;
  const session: RunningSession = {
    record: {
      id,
      platformId,
      profileId,
      purpose,
      plannedMin,
      startedAt: now.toISOString(),
      extended: false,
    },
    timer: createTimer(
      getSessionDurationSeconds({purpose, plannedMin, remainingSeconds}),
    ),
    isOverLimit: remainingSeconds === 0,
    isConfinedToMessages: false,
    stopReason: null,
    stoppingRoutine: null,
  };
  return applyAccess(session, access);
}

/** `access` must include the seconds of `session.timer`. */
export function applyAccess(
  session: RunningSession,
  access: Access,
): RunningSession {
  const {purpose} = session.record;
  if (session.stopReason) {
    return session;
  }
  if (isPausedByRoutine(access, purpose)) {
    const stoppingRoutine = access.activeRoutine;
    return stopSession({...session, stoppingRoutine}, 'routine');
  }
  // A grace period in the official app can use up the limit during a pause.
  const timer = session.isOverLimit
    ? session.timer
    : capTimer(session.timer, access.remainingSeconds);
  if (getRemainingSeconds(timer) === 0) {
    const stopReason = access.remainingSeconds > 0 ? 'timer' : 'dailyLimit';
    return stopSession({...session, timer}, stopReason);
  }
  return {
    ...session,
    timer,
    isConfinedToMessages:
      session.isConfinedToMessages || isConfinedToMessages(access, purpose),
  };
}

/** Returns 0 when Extend is not offered. */
export function getOfferedExtensionSeconds(
  {record, stopReason}: RunningSession,
  access: Access,
): number {
  return stopReason === null || stopReason === 'routine'
    ? 0
    : getExtensionSeconds(access, record.extended);
}

export function extendSession(
  session: RunningSession,
  access: Access,
): RunningSession {
  const extensionSeconds = getOfferedExtensionSeconds(session, access);
  if (extensionSeconds === 0) {
    return session;
  }
  return {
    ...session,
    record: {...session.record, extended: true},
    timer: extendTimer(session.timer, extensionSeconds),
    stopReason: null,
  };
}

export function getEndReason(
  {stopReason}: RunningSession,
  isOnline: boolean,
): EndReason {
  return stopReason ?? (isOnline ? 'user' : 'offlineQuit');
}

export function createCheckpoint(
  {record, timer}: RunningSession,
  now: Date,
  endReason: EndReason | null,
): SessionCheckpoint {
  return {
    session: {...record, endedAt: now.toISOString(), endReason},
    days: timer.days,
  };
}

function stopSession(
  session: RunningSession,
  stopReason: StopReason,
): RunningSession {
  return {
    ...session,
    stopReason,
    timer: {...session.timer, measuredAtMs: null},
  };
}
