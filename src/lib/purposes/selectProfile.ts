import type {Profile} from '../../types/profile';

/** A profile id, `guest` for the guest container, or null before the user has chosen. */
export type ProfileChoice = string | null;
export const GUEST_CHOICE = 'guest';

/** Defaults to the signed-in profile that was used last. Null is the guest container. */
export function selectProfile(
  profiles: readonly Profile[],
  choice: ProfileChoice,
  requiresProfile: boolean,
): Profile | null {
  if (choice === GUEST_CHOICE && !requiresProfile) {
    return null;
  }
  const signedInProfiles = profiles
    .filter(profile => profile.signedIn)
    .sort((first, second) => getLastUsedMs(second) - getLastUsedMs(first));
  return (
    signedInProfiles.find(({id}) => id === choice) ??
    signedInProfiles[0] ??
    null
  );
}

function getLastUsedMs({lastUsedAt}: Profile): number {
  return lastUsedAt ? Date.parse(lastUsedAt) : 0;
}
