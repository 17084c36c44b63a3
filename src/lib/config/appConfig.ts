import {PURPOSES} from '../../types/identifiers';
import type {Language, PlatformId, Purpose} from '../../types/identifiers';
import type {components} from '../api/schema.generated';

/** Has every platform, and every purpose of each: `parseConfig` rejects less. */
export type AppConfig = components['schemas']['CapabilityConfig'];
export type PlatformConfig = AppConfig['platforms'][number];
export type Capability = AppConfig['capabilities'][number];

export function getPlatformConfig(
  config: AppConfig,
  platformId: PlatformId,
): PlatformConfig {
  const platform = config.platforms.find(({id}) => id === platformId);
  if (!platform) {
    throw new Error(`config has no platform with id=${platformId}`);
  }
  return platform;
}

export function getCapability(
  config: AppConfig,
  platformId: PlatformId,
  purpose: Purpose,
): Capability {
  const capability = config.capabilities.find(
    candidate =>
      candidate.platformId === platformId && candidate.purpose === purpose,
  );
  if (!capability) {
    throw new Error(
      `config has no capability with platformId=${platformId} and purpose=${purpose}`,
    );
  }
  return capability;
}

/** Returns one capability per purpose, in the order of `PURPOSES`. */
export function getCapabilities(
  config: AppConfig,
  platformId: PlatformId,
): Capability[] {
  return PURPOSES.map(purpose => getCapability(config, platformId, purpose));
}

export function getUnavailableReason(
  capability: Capability,
  language: Language,
): string | null {
  const translation =
    language === 'en'
      ? null
      : capability.unavailableReasonTranslations?.[language];
  return translation ?? capability.unavailableReason;
}

export function findPlatformByPackage(
  config: AppConfig,
  packageName: string,
): PlatformConfig | null {
  return (
    config.platforms.find(({officialApp}) =>
      officialApp.androidPackages.includes(packageName),
    ) ?? null
  );
}

/** Returns the URL templates on which a session of the platform can start. */
export function getStartUrlTemplates(
  config: AppConfig,
  platformId: PlatformId,
): string[] {
  return getCapabilities(config, platformId)
    .flatMap(({startUrl, signedOutUrl}) => [startUrl, signedOutUrl])
    .filter(template => template !== null)
    .concat(getPlatformConfig(config, platformId).creatorUrl);
}

/** Keeps the identity of unchanged platforms, by which their compiled routes are cached. */
export function renamePlatforms(
  config: AppConfig,
  names: Partial<Record<PlatformId, string>>,
): AppConfig {
  const platforms = config.platforms.map(platform => {
    const name = names[platform.id] ?? platform.name;
    return name === platform.name ? platform : {...platform, name};
  });
  return {...config, platforms};
}
