import type {KeyValueStorage} from '../../src/lib/services/system';
import type {Phone} from './Phone';
import type {PhoneSettings} from './phoneSettings';

/** Separates the app's keys from the preview's own. */
export const APP_KEY_PREFIX = 'app.';

export function createLocalStorage(phone: Phone): KeyValueStorage {
  function throwOnFault(fault: PhoneSettings['storage']): void {
    if (phone.settings.storage === fault) {
      throw new Error(`simulated storage fault: ${fault}`);
    }
  }

  return {
    async getItem(key) {
      throwOnFault('readFailure');
      return localStorage.getItem(APP_KEY_PREFIX + key);
    },
    async setItem(key, value) {
      throwOnFault('writeFailure');
      localStorage.setItem(APP_KEY_PREFIX + key, value);
    },
    async removeItem(key) {
      throwOnFault('writeFailure');
      localStorage.removeItem(APP_KEY_PREFIX + key);
    },
    async getAllKeys() {
      throwOnFault('readFailure');
      return Object.keys(localStorage)
        .filter(key => key.startsWith(APP_KEY_PREFIX))
        .map(key => key.slice(APP_KEY_PREFIX.length));
    },
  };
}
