import {screen} from '@testing-library/react-native';
import type {CollectionValues} from '../src/lib/store/collections';
import {buildEntitlement, buildProfile} from './builders';
import {createFakeServices, type FakeServices} from './createFakeServices';
import {submitSearch} from './picker';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  runAction,
} from './renderApp';
import {renderSettingsRow} from './renderSettingsRow';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;

export const RESULTS_URL = 'https://m.youtube.com/results?search_query=pottery';
export const VIDEO_URL = 'https://m.youtube.com/watch?v=7101';
export const SHORT_URL = 'https://m.youtube.com/shorts/7101';
export const YOUTUBE_HOME_URL = 'https://m.youtube.com/';
export const INSTAGRAM_HOME_URL = 'https://www.instagram.com/';

/** Starts from Home, and searches for "pottery". */
export async function startSearch(platformName = 'YouTube'): Promise<void> {
  await pressButton(new RegExp(`^${platformName}`));
  await submitSearch('pottery');
}

/** Launches the app and starts a YouTube search on RESULTS_URL. */
export async function renderSearchSession(
  services: FakeServices = createFakeServices(),
  now?: Date,
): Promise<FakeServices> {
  await renderApp(services, now);
  await startSearch();
  return services;
}

/** Launches the app for a signed-in Pro user and opens Instagram's inbox. */
export async function renderMessagesSession(
  data: Partial<CollectionValues> = {},
): Promise<FakeServices> {
  const services = await renderApp(
    createFakeServices({
      entitlement: buildEntitlement(),
      profiles: [buildProfile()],
      ...data,
    }),
  );
  await pressButton(/^Instagram/);
  await pressControl('radio', /^Messages/);
  await pressButton('Open Messages');
  return services;
}

export function renderProfiles(services?: FakeServices): Promise<FakeServices> {
  return renderSettingsRow(/^Profiles/, services);
}

/** Starts from Profiles, and stops on the platform's sign-in page. */
export async function startSignIn(
  label: string,
  platformName = 'Instagram',
): Promise<void> {
  await pressButton(`Add a profile for ${platformName}`);
  await enterText('Profile name', label);
  await pressButton('Continue');
}

/** Adds an Instagram profile whose container has `label` as its `account` cookie. */
export async function addProfile(
  services: FakeServices,
  label: string,
): Promise<void> {
  const {browser, webContainers} = services;
  await startSignIn(label);
  webContainers.setCookie(browser.props.containerId, 'account', label);
  await followLink(services, INSTAGRAM_HOME_URL);
}

export function followLink(
  {browser}: FakeServices,
  url: string,
): Promise<void> {
  return runAction(() => browser.followLink(url));
}

export function setForeground(
  {appLifecycle}: FakeServices,
  isForeground: boolean,
): Promise<void> {
  return runAction(() => appLifecycle.setForeground(isForeground));
}

export function setOnline(
  {network}: FakeServices,
  isOnline: boolean,
): Promise<void> {
  return runAction(() => network.setOnline(isOnline));
}

export function getHeading(name: string): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('heading', {name});
}
