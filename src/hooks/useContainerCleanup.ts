import {useEffect} from 'react';
import {getContainerIds} from '../lib/profiles/containers';
import {useServices} from '../lib/services/ServicesContext';
import {readProfileData} from '../lib/store/profileData';
import {useStores} from '../lib/store/StoresContext';

/** Removes, at launch, the web containers that no profile or guest refers to. */
export function useContainerCleanup(): void {
  const {webContainers} = useServices();
  const stores = useStores();

  useEffect(() => {
    // A record that was set aside can still refer to a container.
    const {damagedNames} = stores.storageStatus.getState();
    if (
      damagedNames.includes('profiles') ||
      damagedNames.includes('guestContainers')
    ) {
      return;
    }
    webContainers
      .removeContainersExcept(getContainerIds(readProfileData(stores)))
      .catch(() => {
        // The next launch tries again.
      });
  }, [stores, webContainers]);
}
