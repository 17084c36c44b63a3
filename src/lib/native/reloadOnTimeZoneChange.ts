import {reloadAppAsync} from 'expo';
import {getCalendars} from 'expo-localization';
import {appLifecycle} from './appLifecycle';

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/**
 * Hermes caches the time zone for the life of its runtime, and React Native
 * never resets it. Routines and midnight would stay in the previous zone.
 */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = getTimeZone();
  appLifecycle.subscribe(isForeground => {
    if (isForeground && getTimeZone() !== launchTimeZone) {
      reloadAppAsync('The time zone changed');
    }
  });
}
