import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import type {PlatformId} from '../../types/identifiers';
import type {Platform} from '../../types/platform';
import type {ProtectedApp} from '../../types/protectedApp';
import type {Routine} from '../../types/routine';
import type {SessionCheckpoint} from '../../types/session';
import type {Settings} from '../../types/settings';
import type {UsageDay} from '../../types/usage';
import {findPlatformByPackage, type AppConfig} from '../config/appConfig';
import {getPlatform} from '../platforms/platforms';
import {
  findActiveRoutine,
  findRoutinesEnd,
  findRoutinesStart,
} from '../routines/schedule';
import {getDayKey} from '../time/dayKey';
import {applyCheckpoint, getUsageDay} from '../usage/usage';

/** A platform in Errand's browser, or a protected native app. */
export type AccessTarget = {platformId: PlatformId} | {packageName: string};

export interface AccessData {
  config: AppConfig;
  platforms: readonly Platform[];
  protectedApps: readonly ProtectedApp[];
  routines: readonly Routine[];
  sessionCheckpoint: SessionCheckpoint | null;
  settings: Settings;
  usage: readonly UsageDay[];
}

export type AccessStatus = 'ready' | 'limitReached' | 'routineActive';

interface DailyLimit {
  /** The key of the usage rows. An app that belongs to a platform shares its id. */
  targetId: string;
  platformId: PlatformId | null;
  dailyLimitMin: number;
}

/** Each instant is `now` when its condition already holds, and null when it never will. */
export interface Access extends DailyLimit {
  status: AccessStatus;
  usedSeconds: number;
  remainingSeconds: number;
  activeRoutine: Routine | null;
  /** When time remains and no routine is active. */
  opensAt: Date | null;
  /** When no routine is active. */
  routinesEndAt: Date | null;
  /** When no sleep routine is active. */
  messagesOpenAt: Date | null;
  /** When a routine is active. */
  nextRoutineStartAt: Date | null;
}

/** Evaluates the daily limit and the routines of `target`. */
export function getAccess(
  target: AccessTarget,
  data: AccessData,
  now: Date,
): Access {
  const limit = getDailyLimit(target, data);
  const usedSeconds = getUsedSeconds(limit.targetId, data, now);
  const remainingSeconds = Math.max(0, limit.dailyLimitMin * 60 - usedSeconds);
  const timeRemainsAt =
    remainingSeconds > 0 ? now : startOfDay(addDays(now, 1));

  const routines = data.routines.filter(routine => hasTarget(routine, target));
  const sleepRoutines = routines.filter(({kind}) => kind === 'sleep');
  const activeRoutine = findActiveRoutine(routines, now);

  return {
    ...limit,
    status: getStatus(activeRoutine, remainingSeconds),
    usedSeconds,
    remainingSeconds,
    activeRoutine,
    opensAt: findRoutinesEnd(routines, timeRemainsAt),
    routinesEndAt: findRoutinesEnd(routines, now),
    messagesOpenAt: findRoutinesEnd(sleepRoutines, now),
    nextRoutineStartAt: findRoutinesStart(routines, now),
  };
}

function getDailyLimit(target: AccessTarget, data: AccessData): DailyLimit {
  const {defaultDailyLimitMin} = data.settings;
  if ('platformId' in target) {
    const {platformId} = target;
    const {dailyLimitMin} = getPlatform(
      data.platforms,
      platformId,
      defaultDailyLimitMin,
    );
    return {targetId: platformId, platformId, dailyLimitMin};
  }
  const platform = findPlatformByPackage(data.config, target.packageName);
  if (platform) {
    return getDailyLimit({platformId: platform.id}, data);
  }
  const app = data.protectedApps.find(
    ({packageName}) => packageName === target.packageName,
  );
  return {
    targetId: target.packageName,
    platformId: null,
    dailyLimitMin: app?.dailyLimitMin ?? defaultDailyLimitMin,
  };
}

/** Includes the running session, up to its last checkpoint. */
function getUsedSeconds(
  targetId: string,
  {usage, sessionCheckpoint}: AccessData,
  now: Date,
): number {
  const key = {date: getDayKey(now), targetId};
  const storedRows = [getUsageDay(usage, key)];
  const rows = sessionCheckpoint
    ? applyCheckpoint(storedRows, sessionCheckpoint)
    : storedRows;
  return getUsageDay(rows, key).secondsUsed;
}

function hasTarget(routine: Routine, target: AccessTarget): boolean {
  return 'platformId' in target
    ? routine.platformIds.includes(target.platformId)
    : routine.protectedAppIds.includes(target.packageName);
}

function getStatus(
  activeRoutine: Routine | null,
  remainingSeconds: number,
): AccessStatus {
  if (activeRoutine) {
    return 'routineActive';
  }
  return remainingSeconds > 0 ? 'ready' : 'limitReached';
}
