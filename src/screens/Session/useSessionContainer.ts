import {useEffect, useState} from 'react';
import {
  findContainerId,
  markContainerUsed,
} from '../../lib/profiles/containers';
import {useServices} from '../../lib/services/ServicesContext';
import {readProfileData, updateProfileData} from '../../lib/store/profileData';
import {useStores} from '../../lib/store/StoresContext';
import type {SessionRequest} from '../../types/session';

/** Returns the id of the profile's container, or of the platform's guest container. */
export function useSessionContainer({
  platformId,
  profileId,
}: SessionRequest): string {
  const {clock, device, webContainers} = useServices();
  const stores = useStores();
  const [containerId] = useState(
    () =>
      findContainerId(readProfileData(stores), platformId, profileId) ??
      device.createUuid(),
  );

  useEffect(() => {
    updateProfileData(stores, data =>
      markContainerUsed(data, {platformId, containerId}, clock.getNow()),
    );
    return () => {
      // After a failure, the web view still writes its cookies periodically.
      webContainers.flushContainer(containerId).catch(() => {});
    };
  }, [clock, containerId, platformId, stores, webContainers]);

  return containerId;
}
