import {useEffect, useState} from 'react';
import {PageController} from '../../components/PlatformPage/PageController';
import {useIsPro} from '../../hooks/useIsPro';
import {
  createNavigationPolicy,
  type NavigationPolicy,
  type NavigationPolicyOptions,
} from '../../lib/blocking/navigationPolicy';
import {getCapability} from '../../lib/config/appConfig';
import {useServices} from '../../lib/services/ServicesContext';
import type {RunningSession} from '../../lib/sessions/runningSession';
import {useConfig, useStores} from '../../lib/store/StoresContext';
import type {SessionRequest} from '../../types/session';
import type {SessionController} from './SessionController';

/** The config and the custom rules are those at the start of the session. */
export function useSessionPage(
  {platformId, purpose, startUrl}: SessionRequest,
  session: SessionController,
): PageController {
  const {device} = useServices();
  const stores = useStores();
  const config = useConfig();
  const isPro = useIsPro();
  const [policyOptions] = useState<NavigationPolicyOptions>(() => ({
    config,
    customRules: isPro ? stores.customRules.getValue() : [],
    platformId,
    purpose,
  }));
  const [page] = useState(() => {
    const {userAgent} = getCapability(
      policyOptions.config,
      platformId,
      purpose,
    );
    const policy = createSessionPolicy(policyOptions, session.state.getState());
    return new PageController({
      policy,
      startUrl,
      userAgent,
      canBeSignedIn: true,
    });
  });

  useEffect(
    () =>
      session.state.subscribe((state, previous) => {
        if (state.isConfinedToMessages !== previous.isConfinedToMessages) {
          const policy = createSessionPolicy(policyOptions, state);
          page.dispatchEvent({type: 'policyChanged', policy});
        }
      }),
    [page, policyOptions, session],
  );

  useEffect(
    () =>
      page.state.subscribe((state, previous) => {
        if (state.blockedCount > previous.blockedCount) {
          session.countBlock();
          device.playLightHaptic();
        }
      }),
    [device, page, session],
  );

  return page;
}

function createSessionPolicy(
  options: NavigationPolicyOptions,
  {isConfinedToMessages}: RunningSession,
): NavigationPolicy {
  const confinement = isConfinedToMessages ? 'messages' : 'none';
  return createNavigationPolicy({...options, confinement});
}
