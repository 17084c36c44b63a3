import {useEffect, useState} from 'react';
import type {InstalledApp} from '../lib/services/appProtection';
import {useAppProtection} from './useAppProtection';

interface InstalledApps {
  status: 'loading' | 'failed' | 'loaded';
  /** Empty until loaded. */
  apps: readonly InstalledApp[];
  getIconUri(packageName: string): string | undefined;
  reloadApps(): void;
}

export function useInstalledApps(): InstalledApps {
  const appProtection = useAppProtection();
  const [status, setStatus] = useState<InstalledApps['status']>('loading');
  const [apps, setApps] = useState<readonly InstalledApp[]>([]);

  useEffect(() => {
    if (status === 'loading') {
      appProtection.listLaunchableApps().then(
        loadedApps => {
          setApps(loadedApps);
          setStatus('loaded');
        },
        () => setStatus('failed'),
      );
    }
  }, [appProtection, status]);

  return {
    status,
    apps,
    getIconUri: packageName =>
      apps.find(app => app.packageName === packageName)?.iconUri,
    reloadApps: () => setStatus('loading'),
  };
}
