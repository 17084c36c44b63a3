import {AppState} from 'react-native';
import type {AppLifecycle} from '../services/system';

/** The iOS state `inactive` counts as foreground: the page is visible behind a system prompt. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground,
  subscribe(listener) {
    let lastValue = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== lastValue) {
        lastValue = isForeground();
        listener(lastValue);
      }
    });
    return () => subscription.remove();
  },
};
