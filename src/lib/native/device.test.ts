import {impactAsync} from 'expo-haptics';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {getCalendars, getLocales} from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import {createDevice} from './device';

jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-localization');
jest.mock('expo-splash-screen');

beforeEach(() => jest.clearAllMocks());

test('keeps the splash screen after the first render', () => {
  createDevice();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hides the splash screen on request', () => {
  createDevice().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('reads the locale, with Sunday as weekday 0', () => {
  getLocales.mockReturnValue([{languageTag: 'ko-KR'}, {languageTag: 'en-US'}]);
  getCalendars.mockReturnValue([{uses24hourClock: true, firstWeekday: 1}]);

  expect(createDevice().getLocale()).toEqual({
    languageTags: ['ko-KR', 'en-US'],
    uses24HourClock: true,
    firstWeekday: 0,
  });
});

test('plays a light impact', () => {
  impactAsync.mockResolvedValue();

  createDevice().playLightHaptic();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('releases one keep-awake request without releasing another', () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async tag => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async tag => activeTags.delete(tag));
  const device = createDevice();
  const releaseFirstRequest = device.keepScreenAwake();
  device.keepScreenAwake();

  releaseFirstRequest();

  expect(activeTags.size).toBe(1);
});
