import type {Routine} from '../../types/routine';
import {findPlatformByPackage, type AppConfig} from '../config/appConfig';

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
