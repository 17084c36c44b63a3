import type {PlatformId} from '../../types/identifiers';
import type {Platform} from '../../types/platform';
import {upsertById} from '../arrays';

const DEFAULT_SESSION_MIN = 10;

/** In the order in which Home shows them. */
export function getEnabledPlatforms(
  platforms: readonly Platform[],
): Platform[] {
  return platforms
    .filter(platform => platform.enabled)
    .sort((first, second) => first.order - second.order);
}

/** Returns a disabled platform with the default limits when the user never added `id`. */
export function getPlatform(
  platforms: readonly Platform[],
  id: PlatformId,
  defaultDailyLimitMin: number,
): Platform {
  return (
    platforms.find(platform => platform.id === id) ?? {
      id,
      enabled: false,
      dailyLimitMin: defaultDailyLimitMin,
      defaultSessionMin: Math.min(DEFAULT_SESSION_MIN, defaultDailyLimitMin),
      order: 0,
    }
  );
}

/** Appends the platform to Home. One that was added before keeps its limits. */
export function enablePlatform(
  platforms: Platform[],
  id: PlatformId,
  defaultDailyLimitMin: number,
): Platform[] {
  const platform = getPlatform(platforms, id, defaultDailyLimitMin);
  if (platform.enabled) {
    return platforms;
  }
  const order = Math.max(-1, ...platforms.map(other => other.order)) + 1;
  return upsertById(platforms, {...platform, enabled: true, order});
}

export function disablePlatform(
  platforms: readonly Platform[],
  id: PlatformId,
): Platform[] {
  return platforms.map(platform =>
    platform.id === id ? {...platform, enabled: false} : platform,
  );
}

/** Swaps the platform with the enabled one before it. */
export function movePlatformUp(
  platforms: Platform[],
  id: PlatformId,
): Platform[] {
  const enabledPlatforms = getEnabledPlatforms(platforms);
  const index = enabledPlatforms.findIndex(platform => platform.id === id);
  const moved = enabledPlatforms[index];
  const previous = enabledPlatforms[index - 1];
  if (!moved || !previous) {
    return platforms;
  }
  return upsertById(upsertById(platforms, {...moved, order: previous.order}), {
    ...previous,
    order: moved.order,
  });
}
