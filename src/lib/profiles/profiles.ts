import {PLATFORM_IDS, type PlatformId} from '../../types/identifiers';
import {MAX_PROFILES_PER_PLATFORM} from '../../types/inputLimits';
import {
  profileSchema,
  type GuestContainer,
  type Profile,
} from '../../types/profile';
import type {ProfileData} from './containers';

export type LabelError = 'required' | 'tooLong' | 'duplicate';
export type ProfileLimit = 'noIsolation' | 'maxCount';

export interface ProfileGroup {
  platformId: PlatformId;
  profiles: Profile[];
  guestContainer: GuestContainer | null;
}

export function getPlatformProfiles(
  profiles: readonly Profile[],
  platformId: PlatformId,
): Profile[] {
  return profiles.filter(profile => profile.platformId === platformId);
}

/** Returns why a platform with `profileCount` profiles cannot have another. */
export function findProfileLimit(
  profileCount: number,
  isIsolationSupported: boolean,
): ProfileLimit | null {
  if (!isIsolationSupported && profileCount > 0) {
    return 'noIsolation';
  }
  return profileCount >= MAX_PROFILES_PER_PLATFORM ? 'maxCount' : null;
}

/** `otherProfiles` are the platform's profiles, without the one being renamed. */
export function parseLabel(
  text: string,
  otherProfiles: readonly Profile[],
): {label: string} | {error: LabelError} {
  const label = text.trim().replace(/\s+/g, ' ');
  if (!profileSchema.shape.label.safeParse(label).success) {
    return {error: label === '' ? 'required' : 'tooLong'};
  }
  return isLabelInUse(label, otherProfiles) ? {error: 'duplicate'} : {label};
}

/** Returns the first unused of `formatLabel(1)`, `formatLabel(2)` and so on. */
export function suggestLabel(
  otherProfiles: readonly Profile[],
  formatLabel: (ordinal: number) => string,
): string {
  let ordinal = 1;
  while (isLabelInUse(formatLabel(ordinal), otherProfiles)) {
    ordinal += 1;
  }
  return formatLabel(ordinal);
}

/** Lists `enabledIds` in their order, then every other platform that still has a container. */
export function groupProfiles(
  {profiles, guestContainers}: ProfileData,
  enabledIds: readonly PlatformId[],
): ProfileGroup[] {
  return [...new Set([...enabledIds, ...PLATFORM_IDS])]
    .map(platformId => ({
      platformId,
      profiles: getPlatformProfiles(profiles, platformId),
      guestContainer:
        guestContainers.find(guest => guest.platformId === platformId) ?? null,
    }))
    .filter(
      group =>
        enabledIds.includes(group.platformId) ||
        group.profiles.length > 0 ||
        group.guestContainer,
    );
}

function isLabelInUse(label: string, profiles: readonly Profile[]): boolean {
  return profiles.some(
    profile => profile.label.toLowerCase() === label.toLowerCase(),
  );
}
