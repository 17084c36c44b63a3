import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {
  getBackoffDelaySeconds,
  incrementBackoffCount,
} from '../../lib/backoff/backoff';
import {useServices} from '../../lib/services/ServicesContext';
import {readAccess} from '../../lib/store/readAccess';
import {useStores} from '../../lib/store/StoresContext';
import type {SessionRequest} from '../../types/session';

interface SessionLauncher {
  /** A request that waits for its backoff delay. */
  delayedRequest: SessionRequest | null;
  /** Opens the session at once, or makes it the `delayedRequest`. */
  requestSession(request: SessionRequest): void;
  openSession(request: SessionRequest): void;
  cancelRequest(): void;
}

export function useSessionLauncher(): SessionLauncher {
  const navigation = useNavigation();
  const {clock} = useServices();
  const stores = useStores();
  const [delayedRequest, setDelayedRequest] = useState<SessionRequest | null>(
    null,
  );

  function isSubjectToBackoff({platformId, purpose}: SessionRequest): boolean {
    const {remainingSeconds} = readAccess(stores, {platformId}, clock.getNow());
    return remainingSeconds === 0 && purpose !== 'messages';
  }

  function openSession(request: SessionRequest): void {
    // The second tap of a double tap arrives after the picker was replaced.
    if (!navigation.isFocused()) {
      return;
    }
    if (isSubjectToBackoff(request)) {
      stores.backoffCounts.updateValue(counts =>
        incrementBackoffCount(counts, 'overLimitSession', clock.getNow()),
      );
    }
    navigation.dispatch(StackActions.replace('Session', request));
  }

  function requestSession(request: SessionRequest): void {
    Keyboard.dismiss();
    const delaySeconds = getBackoffDelaySeconds(
      stores.backoffCounts.getValue(),
      'overLimitSession',
      clock.getNow(),
    );
    if (delaySeconds > 0 && isSubjectToBackoff(request)) {
      setDelayedRequest(request);
    } else {
      openSession(request);
    }
  }

  return {
    delayedRequest,
    requestSession,
    openSession,
    cancelRequest: () => setDelayedRequest(null),
  };
}
