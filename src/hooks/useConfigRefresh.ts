import {useEffect} from 'react';
import {useServices} from '../lib/services/ServicesContext';
import {refreshConfig} from '../lib/store/configCache';
import {useStores} from '../lib/store/StoresContext';
import {useIsForeground} from './useIsForeground';

/** Fetches the config at launch, and whenever the server announces a newer version. */
export function useConfigRefresh(): void {
  const services = useServices();
  const stores = useStores();
  const isForeground = useIsForeground();

  useEffect(() => {
    refreshConfig(services, stores);
  }, [services, stores]);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    return services.api.subscribeToConfigVersions(version => {
      if (version > stores.config.getState().version) {
        refreshConfig(services, stores, version);
      }
    });
  }, [isForeground, services, stores]);
}
