import {PLATFORM_IDS, type PlatformId} from '../../types/identifiers';
import type {Platform} from '../../types/platform';
import {getEnabledPlatforms} from './platforms';

/** Lists every platform: `firstId`, then those on Home, then the others. */
export function listPlatformChoices(
  platforms: readonly Platform[],
  firstId: PlatformId | null = null,
): PlatformId[] {
  const enabledIds = getEnabledPlatforms(platforms).map(({id}) => id);
  return [...new Set([firstId, ...enabledIds, ...PLATFORM_IDS])].filter(
    id => id !== null,
  );
}
