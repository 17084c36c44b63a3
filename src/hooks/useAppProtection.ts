import type {AppProtection} from '../lib/services/appProtection';
import {useServices} from '../lib/services/ServicesContext';

/** For components that only Android shows. */
export function useAppProtection(): AppProtection {
  const {appProtection, device} = useServices();
  if (!appProtection) {
    throw new Error(`appProtection is unavailable on os=${device.os}`);
  }
  return appProtection;
}
