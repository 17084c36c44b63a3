import type {ProtectedApp} from '../../types/protectedApp';
import {findPlatformByPackage, type AppConfig} from '../config/appConfig';
import type {InstalledApp} from '../services/appProtection';

export interface AppChoice {
  packageName: string;
  label: string;
  /** Undefined when the app is protected but no longer installed. */
  iconUri?: string;
  isSocial: boolean;
}

/** Lists the installed and the protected apps: known social apps first, then by label. */
export function listAppChoices(
  installedApps: readonly InstalledApp[],
  protectedApps: readonly ProtectedApp[],
  config: AppConfig,
): AppChoice[] {
  const uninstalledApps = protectedApps
    .filter(
      app =>
        !installedApps.some(({packageName}) => packageName === app.packageName),
    )
    .map(({packageName, label}) => ({packageName, label}));
  const collator = new Intl.Collator();
  return [...installedApps, ...uninstalledApps]
    .map(app => ({
      ...app,
      isSocial: findPlatformByPackage(config, app.packageName) !== null,
    }))
    .sort(
      (first, second) =>
        Number(second.isSocial) - Number(first.isSocial) ||
        collator.compare(first.label, second.label),
    );
}
