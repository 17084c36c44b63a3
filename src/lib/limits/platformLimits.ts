import type {PlatformId} from '../../types/identifiers';
import type {PlatformLimits} from '../../types/pendingChange';
import type {Platform} from '../../types/platform';
import type {ProtectedApp} from '../../types/protectedApp';
import {findPlatformByPackage, type AppConfig} from '../config/appConfig';
import {getEnabledPlatforms} from '../platforms/platforms';

/** Shortens the default session to the daily limit. */
export function clampLimits({
  dailyLimitMin,
  defaultSessionMin,
}: PlatformLimits): PlatformLimits {
  return {
    dailyLimitMin,
    defaultSessionMin: Math.min(defaultSessionMin, dailyLimitMin),
  };
}

/** Returns the platforms on Home, then those whose limit only a protected app uses. */
export function getLimitedPlatformIds(
  config: AppConfig,
  platforms: readonly Platform[],
  protectedApps: readonly ProtectedApp[],
): PlatformId[] {
  const enabledIds = getEnabledPlatforms(platforms).map(({id}) => id);
  const appPlatformIds = protectedApps.flatMap(
    ({packageName}) => findPlatformByPackage(config, packageName)?.id ?? [],
  );
  return [...new Set([...enabledIds, ...appPlatformIds])];
}
