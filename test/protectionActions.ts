import type {FakeAppProtection} from '../dev/fakes/FakeAppProtection';
import type {CollectionValues} from '../src/lib/store/collections';
import {buildProtectedApp, buildSettings} from './builders';
import {createFakeServices, type FakeServices} from './createFakeServices';
import {renderApp, runAction} from './renderApp';
import {renderSettingsRow} from './renderSettingsRow';

export const INSTAGRAM_PACKAGE = 'com.instagram.android';
export const CHESS_PACKAGE = 'com.example.chess';
export const INSTAGRAM_QUESTION = 'What are you opening Instagram for?';

export interface AndroidServices extends FakeServices {
  appProtection: FakeAppProtection;
}

export function createAndroidServices(
  data: Partial<CollectionValues> = {},
): AndroidServices {
  return createFakeServices(data, 'android') as AndroidServices;
}

/** Protection is on and granted, for Instagram and for Chess, which has no platform. */
export function createProtectedServices(
  data: Partial<CollectionValues> = {},
): AndroidServices {
  const services = createAndroidServices({
    settings: buildSettings({protectionEnabled: true}),
    protectedApps: [
      buildProtectedApp(),
      buildProtectedApp({packageName: CHESS_PACKAGE, label: 'Chess'}),
    ],
    ...data,
  });
  services.appProtection.grantPermission();
  return services;
}

export async function renderAppProtection(
  services: AndroidServices,
): Promise<AndroidServices> {
  await renderSettingsRow(/^App Protection/, services);
  return services;
}

export function launchNativeApp(
  {appProtection}: AndroidServices,
  packageName = INSTAGRAM_PACKAGE,
): Promise<void> {
  return runAction(() => appProtection.launchApp(packageName));
}

/** Launches Errand, and then the protected app. */
export async function renderIntercept(
  data: Partial<CollectionValues> = {},
  packageName = INSTAGRAM_PACKAGE,
): Promise<AndroidServices> {
  const services = createProtectedServices(data);
  await renderApp(services);
  await launchNativeApp(services, packageName);
  return services;
}
