import {
  getContainerIds,
  retireContainers,
  type ProfileData,
} from '../profiles/containers';
import type {Services} from '../services/services';
import type {Stores} from './stores';

export function readProfileData(stores: Stores): ProfileData {
  return {
    profiles: stores.profiles.getValue(),
    guestContainers: stores.guestContainers.getValue(),
  };
}

export function updateProfileData(
  stores: Stores,
  getNextData: (data: ProfileData) => ProfileData,
): void {
  const {profiles, guestContainers} = getNextData(readProfileData(stores));
  stores.profiles.updateValue(() => profiles);
  stores.guestContainers.updateValue(() => guestContainers);
}

/** Rejects, with the stores unchanged, when the container cannot be cleared. */
export async function signOutContainer(
  {device, webContainers}: Services,
  stores: Stores,
  containerId: string,
): Promise<void> {
  await webContainers.clearContainer(containerId);
  updateProfileData(stores, data => {
    const clearedIds = webContainers.isIsolationSupported()
      ? [containerId]
      : getContainerIds(data);
    return retireContainers(data, clearedIds, () => device.createUuid());
  });
}
