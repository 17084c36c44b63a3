import type {PlatformId} from '../../types/identifiers';
import type {PlatformLimits} from '../../types/pendingChange';
import type {Platform} from '../../types/platform';
import type {Settings} from '../../types/settings';

export const DAILY_LIMIT_PRESETS = [15, 30, 45, 60];
const INITIAL_SESSION_MIN = 10;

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

/** Returns the defaults for a platform that was never added. */
export function getPlatformLimits(
  {platforms, settings}: {platforms: readonly Platform[]; settings: Settings},
  platformId: PlatformId,
): PlatformLimits {
  return clampLimits(
    platforms.find(({id}) => id === platformId) ?? {
      dailyLimitMin: settings.defaultDailyLimitMin,
      defaultSessionMin: INITIAL_SESSION_MIN,
    },
  );
}
