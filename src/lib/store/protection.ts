import {addSeconds} from 'date-fns/addSeconds';
import type {ProtectedApp} from '../../types/protectedApp';
import type {UsageDay} from '../../types/usage';
import {getGraceSeconds} from '../limits/durations';
import {getGraceDeadlineMs} from '../protection/gracePeriod';
import type {AppProtection} from '../services/appProtection';
import {getDayKey} from '../time/dayKey';
import {addUsage, pruneUsage} from '../usage/usage';
import {readAccess} from './readAccess';
import type {Stores} from './stores';

/** Lists the apps that the service watches: none while the master switch is off. */
export function listWatchedApps(stores: Stores): ProtectedApp[] {
  return stores.settings.getValue().protectionEnabled
    ? stores.protectedApps.getValue().filter(({enabled}) => enabled)
    : [];
}

function readGraceDeadlineMs(
  stores: Stores,
  app: ProtectedApp,
  now: Date,
): number {
  return getGraceDeadlineMs(app, readAccess(stores, app, now), now);
}

/** Writes the list that the service reads while JavaScript is not running. */
export function writeMirror(
  stores: Stores,
  appProtection: AppProtection,
  now: Date,
): Promise<void> {
  return appProtection.setProtectedPackages(
    listWatchedApps(stores).map(app => ({
      packageName: app.packageName,
      graceUntilMs: readGraceDeadlineMs(stores, app, now),
    })),
  );
}

/** Returns the app among `packageNames` that is watched and has no grace period. */
export function findInterceptedApp(
  stores: Stores,
  packageNames: readonly string[],
  now: Date,
): ProtectedApp | undefined {
  return listWatchedApps(stores).find(
    app =>
      packageNames.includes(app.packageName) &&
      readGraceDeadlineMs(stores, app, now) === 0,
  );
}

/** Adds to today's usage of the app, or of its platform when it has one. */
export function addAppUsage(
  stores: Stores,
  packageName: string,
  counts: Partial<Pick<UsageDay, 'secondsUsed' | 'interceptCount'>>,
  now: Date,
): void {
  const {targetId} = readAccess(stores, {packageName}, now);
  stores.usage.updateValue(usage =>
    pruneUsage(
      addUsage(usage, {date: getDayKey(now), targetId, ...counts}),
      now,
    ),
  );
}

function setGraceUntil(
  stores: Stores,
  packageName: string,
  graceUntil: string | null,
): void {
  stores.protectedApps.updateValue(apps =>
    apps.map(app =>
      app.packageName === packageName ? {...app, graceUntil} : app,
    ),
  );
}

/** Opens the app for a grace period and charges it. Resolves to false, at no charge, when it did not open. */
export async function startGracePeriod(
  stores: Stores,
  appProtection: AppProtection,
  packageName: string,
  now: Date,
): Promise<boolean> {
  const seconds = getGraceSeconds(readAccess(stores, {packageName}, now), now);
  if (seconds === 0) {
    return false;
  }
  setGraceUntil(stores, packageName, addSeconds(now, seconds).toISOString());
  // The service needs the deadline before the app's first window event.
  const isLaunched = await writeMirror(stores, appProtection, now).then(
    () => appProtection.launchApp(packageName),
    () => false,
  );
  if (isLaunched) {
    addAppUsage(stores, packageName, {secondsUsed: seconds}, now);
  } else {
    setGraceUntil(stores, packageName, null);
  }
  return isLaunched;
}

export function enableProtection(
  stores: Stores,
  appProtection: AppProtection,
): void {
  const {granted} = appProtection.getStatus();
  stores.settings.updateValue(settings => ({
    ...settings,
    protectionEnabled: true,
    protectionSetupPending: !granted,
  }));
  if (!granted) {
    appProtection.openAccessibilitySettings();
  }
}

/** Applies at once, also in strict mode. */
export function disableProtection(
  stores: Stores,
  appProtection: AppProtection,
): void {
  stores.settings.updateValue(settings => ({
    ...settings,
    protectionEnabled: false,
    protectionSetupPending: false,
  }));
  appProtection.disableService();
}
