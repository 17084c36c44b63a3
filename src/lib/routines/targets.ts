import type {PlatformId} from '../../types/identifiers';
import type {Platform} from '../../types/platform';
import type {ProtectedApp} from '../../types/protectedApp';
import type {Routine} from '../../types/routine';
import {
  findPlatformByPackage,
  getPlatformConfig,
  type AppConfig,
} from '../config/appConfig';
import {getEnabledPlatforms} from '../platforms/platforms';

export type TargetIds = Pick<Routine, 'platformIds' | 'protectedAppIds'>;

/** A platform or protected app that a routine can pause. An app's `id` is its package name. */
export type TargetOption =
  | {kind: 'platform'; id: PlatformId; name: string; platformId: PlatformId}
  | {kind: 'app'; id: string; name: string; platformId: PlatformId | null};

/**
 * Leaves out removed platforms and apps. Routines keep their ids, so that
 * removing one and adding it again does not lift a routine.
 */
export function getTargetOptions(
  config: AppConfig,
  platforms: readonly Platform[],
  protectedApps: readonly ProtectedApp[],
): TargetOption[] {
  const platformOptions = getEnabledPlatforms(platforms).map(
    ({id}): TargetOption => ({
      kind: 'platform',
      id,
      name: getPlatformConfig(config, id).name,
      platformId: id,
    }),
  );
  const appOptions = protectedApps.map(
    ({packageName, label}): TargetOption => ({
      kind: 'app',
      id: packageName,
      name: label,
      platformId: findPlatformByPackage(config, packageName)?.id ?? null,
    }),
  );
  return [...platformOptions, ...appOptions];
}

export function isTargetSelected(
  ids: TargetIds,
  option: TargetOption,
): boolean {
  return option.kind === 'platform'
    ? ids.platformIds.includes(option.id)
    : ids.protectedAppIds.includes(option.id);
}

/** Selects or clears each of `options`, and keeps every other id. */
export function setTargetsSelected(
  ids: TargetIds,
  options: readonly TargetOption[],
  isSelected: boolean,
): TargetIds {
  const isKept = (id: string): boolean =>
    options.every(option => option.id !== id);
  const platformIds = ids.platformIds.filter(isKept);
  const protectedAppIds = ids.protectedAppIds.filter(isKept);
  if (isSelected) {
    for (const option of options) {
      if (option.kind === 'platform') {
        platformIds.push(option.id);
      } else {
        protectedAppIds.push(option.id);
      }
    }
  }
  return {platformIds, protectedAppIds};
}

/** A platform's apps follow it, and can then be toggled on their own. */
export function toggleTarget(
  ids: TargetIds,
  toggled: TargetOption,
  options: readonly TargetOption[],
): TargetIds {
  const affectedOptions =
    toggled.kind === 'platform'
      ? options.filter(({platformId}) => platformId === toggled.id)
      : [toggled];
  return setTargetsSelected(
    ids,
    affectedOptions,
    !isTargetSelected(ids, toggled),
  );
}

/** Adds `packageName` to `routine` when the routine targets that app's platform. */
export function addAppOfTargetedPlatform(
  routine: Routine,
  packageName: string,
  config: AppConfig,
): Routine {
  const {platformIds, protectedAppIds} = routine;
  const platform = findPlatformByPackage(config, packageName);
  const isTargeted = platform !== null && platformIds.includes(platform.id);
  return isTargeted && !protectedAppIds.includes(packageName)
    ? {...routine, protectedAppIds: [...protectedAppIds, packageName]}
    : routine;
}
