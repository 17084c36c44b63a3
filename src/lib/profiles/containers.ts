import type {PlatformId} from '../../types/identifiers';
import type {GuestContainer, Profile} from '../../types/profile';
import {upsertById} from '../arrays';

/** Everything that refers to a web container. */
export interface ProfileData {
  profiles: Profile[];
  guestContainers: GuestContainer[];
}

export function getContainerIds({
  profiles,
  guestContainers,
}: ProfileData): string[] {
  return [...profiles, ...guestContainers].map(({containerId}) => containerId);
}

/** A null `profileId` selects the guest container. Returns null before its first use. */
export function findContainerId(
  {profiles, guestContainers}: ProfileData,
  platformId: PlatformId,
  profileId: string | null,
): string | null {
  const owner =
    profiles.find(({id}) => id === profileId) ??
    guestContainers.find(guest => guest.platformId === platformId);
  return owner?.containerId ?? null;
}

/** A container that belongs to no profile is stored as the platform's guest container. */
export function markContainerUsed(
  {profiles, guestContainers}: ProfileData,
  {platformId, containerId}: Omit<GuestContainer, 'lastUsedAt'>,
  now: Date,
): ProfileData {
  const lastUsedAt = now.toISOString();
  const profile = profiles.find(other => other.containerId === containerId);
  if (profile) {
    return {
      profiles: upsertById(profiles, {...profile, lastUsedAt}),
      guestContainers,
    };
  }
  return {
    profiles,
    guestContainers: [
      ...guestContainers.filter(guest => guest.platformId !== platformId),
      {platformId, containerId, lastUsedAt},
    ],
  };
}

/** Signs out the owners of `clearedIds`, none of which is ever used again. */
export function retireContainers(
  {profiles, guestContainers}: ProfileData,
  clearedIds: readonly string[],
  createContainerId: () => string,
): ProfileData {
  return {
    profiles: profiles.map(profile =>
      clearedIds.includes(profile.containerId)
        ? {
            ...profile,
            containerId: createContainerId(),
            signedIn: false,
            handle: null,
          }
        : profile,
    ),
    guestContainers: guestContainers.filter(
      ({containerId}) => !clearedIds.includes(containerId),
    ),
  };
}
