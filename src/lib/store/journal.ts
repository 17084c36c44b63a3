import * as z from 'zod';
import type {Services} from '../services/services';
import {deserializeData, getStorageKey, serializeData} from './storageFormat';

const JOURNAL_KEY = getStorageKey('journal');

/**
 * A change to several keys. AsyncStorage has no transactions, so one write
 * records the change and the next load carries it out, as often as it takes.
 */
const journalEntrySchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('wipe'), containerIds: z.array(z.string())}),
  z.object({
    kind: z.literal('import'),
    items: z.record(z.string(), z.string()),
  }),
]);
export type JournalEntry = z.infer<typeof journalEntrySchema>;

export function writeJournal(
  {storage}: Services,
  entry: JournalEntry,
): Promise<void> {
  return storage.setItem(JOURNAL_KEY, serializeData(entry));
}

/** Call only while no store is open. */
export async function replayJournal(services: Services): Promise<void> {
  const {storage} = services;
  const text = await storage.getItem(JOURNAL_KEY);
  if (text === null) {
    return;
  }
  // An entry that does not parse was never completely written, and is dropped.
  const entry = journalEntrySchema.safeParse(deserializeData(text)).data;
  if (entry?.kind === 'wipe') {
    await wipeDevice(services, entry.containerIds);
  }
  if (entry?.kind === 'import') {
    for (const [key, value] of Object.entries(entry.items)) {
      await storage.setItem(key, value);
    }
  }
  await storage.removeItem(JOURNAL_KEY);
}

async function wipeDevice(
  {appProtection, reminders, storage, webContainers}: Services,
  containerIds: readonly string[],
): Promise<void> {
  await appProtection?.setProtectedPackages([]);
  appProtection?.disableService();
  await reminders.cancelAll();
  await Promise.all(containerIds.map(id => webContainers.clearContainer(id)));
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys.filter(key => key !== JOURNAL_KEY).map(key => storage.removeItem(key)),
  );
}
