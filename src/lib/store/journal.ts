import * as z from 'zod';
import type {Services} from '../services/services';
import {deserializeData, getStorageKey, serializeData} from './storageFormat';

const JOURNAL_KEY = getStorageKey('journal');
/** Imported items are staged one per key, because Android cannot read a value over 2 MB. */
const STAGING_SUFFIX = '.staged';

/**
 * A change to several keys. AsyncStorage has no transactions, so one write
 * commits the change and the next load carries it out, as often as it takes.
 */
export type JournalEntry =
  | {kind: 'wipe'; containerIds: string[]}
  | {kind: 'import'; items: Record<string, string>};

const storedEntrySchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('wipe'), containerIds: z.array(z.string())}),
  z.object({kind: z.literal('import'), keys: z.array(z.string())}),
]);

/** Rejects, with nothing changed, when `entry` cannot be stored. */
export async function writeJournal(
  services: Services,
  entry: JournalEntry,
): Promise<void> {
  const {storage} = services;
  if (entry.kind === 'wipe') {
    await storage.setItem(JOURNAL_KEY, serializeData(entry));
    return;
  }
  try {
    await stageItems(services, entry.items);
    await storage.setItem(
      JOURNAL_KEY,
      serializeData({kind: 'import', keys: Object.keys(entry.items)}),
    );
  } catch (error) {
    await removeStagedItems(services);
    throw error;
  }
}

/** Call only while no store is open. */
export async function replayJournal(services: Services): Promise<void> {
  const {storage} = services;
  const text = await storage.getItem(JOURNAL_KEY);
  if (text !== null) {
    // An entry that does not parse was never completely written, and is dropped.
    const entry = storedEntrySchema.safeParse(deserializeData(text)).data;
    if (entry?.kind === 'wipe') {
      await wipeDevice(services, entry.containerIds);
    }
    if (entry?.kind === 'import') {
      await copyStagedItems(services, entry.keys);
    }
    await storage.removeItem(JOURNAL_KEY);
  }
  // Includes the items of an import that was never committed.
  await removeStagedItems(services);
}

async function stageItems(
  {storage}: Services,
  items: Record<string, string>,
): Promise<void> {
  for (const [key, value] of Object.entries(items)) {
    await storage.setItem(key + STAGING_SUFFIX, value);
    // Android stores an oversized value but rejects its read, which would fail every later launch.
    await storage.getItem(key + STAGING_SUFFIX);
  }
}

function removeStagedItems(services: Services): Promise<void> {
  return removeItems(services, key => key.endsWith(STAGING_SUFFIX));
}

async function copyStagedItems(
  {storage}: Services,
  keys: readonly string[],
): Promise<void> {
  for (const key of keys) {
    const value = await storage.getItem(key + STAGING_SUFFIX);
    if (value !== null) {
      await storage.setItem(key, value);
    }
  }
}

async function wipeDevice(
  services: Services,
  containerIds: readonly string[],
): Promise<void> {
  const {appProtection, device, reminders, webContainers} = services;
  await appProtection?.setProtectedPackages([]);
  appProtection?.disableService();
  await reminders.cancelAll();
  // Without isolation any id clears the shared cookies, which can exist although containerIds is empty.
  const clearedIds = webContainers.isIsolationSupported()
    ? containerIds
    : [device.createUuid()];
  await Promise.all(clearedIds.map(id => webContainers.clearContainer(id)));
  await removeItems(services, key => key !== JOURNAL_KEY);
}

async function removeItems(
  {storage}: Services,
  matchesKey: (key: string) => boolean,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys.filter(matchesKey).map(key => storage.removeItem(key)),
  );
}
