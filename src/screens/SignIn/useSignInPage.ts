import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {PageController} from '../../components/PlatformPage/PageController';
import {upsertById} from '../../lib/arrays';
import {createNavigationPolicy} from '../../lib/blocking/navigationPolicy';
import {useServices} from '../../lib/services/ServicesContext';
import {useConfig, useStores} from '../../lib/store/StoresContext';
import type {Profile} from '../../types/profile';

export type ProfileIdentity = Pick<
  Profile,
  'id' | 'platformId' | 'label' | 'createdAt'
>;

/**
 * Opens the platform's sign-in page in a new container. The profile is stored
 * only on completion, so an abandoned sign-in changes nothing.
 */
export function useSignInPage(identity: ProfileIdentity): {
  page: PageController;
  containerId: string;
  isComplete: boolean;
} {
  const {clock, device, webContainers} = useServices();
  const stores = useStores();
  const config = useConfig();
  const [containerId] = useState(() => device.createUuid());
  const [page] = useState(() => {
    const policy = createNavigationPolicy({
      config,
      platformId: identity.platformId,
      confinement: 'signIn',
    });
    return new PageController({
      policy,
      startUrl: policy.platform.signInUrl,
      userAgent: policy.platform.signInUserAgent,
      canBeSignedIn: !webContainers.isIsolationSupported(),
    });
  });
  const isComplete = useStore(
    page.state,
    ({status}) => status === 'signInComplete',
  );

  useEffect(() => {
    if (!isComplete) {
      return;
    }
    const profile: Profile = {
      ...identity,
      containerId,
      signedIn: true,
      handle: null,
      lastUsedAt: clock.getNow().toISOString(),
    };
    stores.profiles.updateValue(profiles => upsertById(profiles, profile));
  }, [clock, containerId, identity, isComplete, stores]);

  useEffect(() => {
    async function releaseContainer(): Promise<void> {
      if (page.state.getState().status === 'signInComplete') {
        await webContainers.flushContainer(containerId);
      } else if (webContainers.isIsolationSupported()) {
        await webContainers.clearContainer(containerId);
      }
    }
    return () => {
      releaseContainer().catch(() => {
        // Cookies are also written periodically, and the next launch removes an unreferenced container.
      });
    };
  }, [containerId, page, webContainers]);

  return {page, containerId, isComplete};
}
