import type {Services} from '../services/services';
import {COLLECTION_NAMES} from './collections';
import {commitCheckpoint} from './commitCheckpoint';
import {loadCachedConfig} from './configCache';
import {replayJournal} from './journal';
import {closeStores, createStores, type Stores} from './stores';

/** The session history is the largest collection and loads on first use. */
const LAUNCH_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  name => name !== 'sessions',
);

/** Rejects when a collection cannot be read or comes from a later release. */
export async function loadStores(services: Services): Promise<Stores> {
  await replayJournal(services);
  const stores = createStores(services);
  try {
    await Promise.all([
      ...LAUNCH_COLLECTION_NAMES.map(name => stores[name].loadValue()),
      loadCachedConfig(services, stores),
    ]);
  } catch (error) {
    await closeStores(stores);
    throw error;
  }
  // Closes a session whose process was killed.
  commitCheckpoint(stores, services.clock.getNow());
  return stores;
}
