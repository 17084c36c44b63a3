import {useCallback, useSyncExternalStore} from 'react';
import {
  getProtectionState,
  type ProtectionState,
} from '../lib/protection/protectionState';
import {useServices} from '../lib/services/ServicesContext';
import {useCollection} from '../lib/store/StoresContext';

/** Rechecks the service when it reports a change and on each return to the app. */
export function useProtectionState(): {
  state: ProtectionState;
  isGranted: boolean;
} {
  const {appLifecycle, appProtection} = useServices();
  const settings = useCollection('settings');
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromLifecycle = appLifecycle.subscribe(listener);
      const unsubscribeFromStatus = appProtection?.subscribeToStatus(listener);
      return () => {
        unsubscribeFromLifecycle();
        unsubscribeFromStatus?.();
      };
    },
    [appLifecycle, appProtection],
  );
  const state = useSyncExternalStore(subscribe, () =>
    appProtection
      ? getProtectionState(settings, appProtection.getStatus())
      : 'off',
  );
  const isGranted = useSyncExternalStore(
    subscribe,
    () => appProtection?.getStatus().granted ?? false,
  );
  return {state, isGranted};
}
