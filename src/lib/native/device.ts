import {randomUUID} from 'expo-crypto';
import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {getCalendars, getLocales} from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import {Platform} from 'react-native';
import appConfig from '../../../app.json';
import type {Device, DeviceLocale} from '../services/system';

/** For effects whose failure the user can neither notice nor act on. */
function ignoreError(): void {}

function getLocale(): DeviceLocale {
  const [calendar] = getCalendars();
  return {
    languageTags: getLocales().map(locale => locale.languageTag),
    uses24HourClock: calendar.uses24hourClock ?? false,
    // expo-localization numbers Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
  };
}

function keepScreenAwake(): () => void {
  const tag = randomUUID();
  // On Android both calls reject once the activity is destroyed.
  activateKeepAwakeAsync(tag).catch(ignoreError);
  return () => {
    deactivateKeepAwake(tag).catch(ignoreError);
  };
}

/** Call before the first render, which would otherwise hide the splash screen. */
export function createDevice(): Device {
  SplashScreen.preventAutoHideAsync();
  return {
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: appConfig.expo.version,
    getLocale,
    createUuid: randomUUID,
    hideSplashScreen: SplashScreen.hide,
    playLightHaptic() {
      impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
    },
    keepScreenAwake,
  };
}
