import {parseConfig} from '../config/parseConfig';
import type {Services} from '../services/services';
import {deserializeData, getStorageKey, serializeData} from './storageFormat';
import type {Stores} from './stores';

const CONFIG_KEY = getStorageKey('config');

/** Returns whether `value` was valid and newer than the config in use. */
function applyConfig(stores: Stores, value: unknown): boolean {
  const config = parseConfig(value);
  if (!config || config.version <= stores.config.getState().version) {
    return false;
  }
  stores.config.setState(config, true);
  return true;
}

export async function loadCachedConfig(
  {storage}: Services,
  stores: Stores,
): Promise<void> {
  try {
    const text = await storage.getItem(CONFIG_KEY);
    if (text !== null) {
      applyConfig(stores, deserializeData(text));
    }
  } catch {
    // The bundled config stays in use.
  }
}

/** `version`, when the server announced one, keeps caches from answering with an older config. */
export async function refreshConfig(
  {api, storage}: Services,
  stores: Stores,
  version?: number,
): Promise<void> {
  try {
    const response = await api.fetchConfig(version);
    if (applyConfig(stores, response)) {
      await storage.setItem(CONFIG_KEY, serializeData(response));
    }
  } catch {
    // The current config stays in use, and the next launch fetches again.
  }
}
