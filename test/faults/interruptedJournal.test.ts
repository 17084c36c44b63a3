import {replayJournal, writeJournal} from '../../src/lib/store/journal';
import {loadStores} from '../../src/lib/store/loadStores';
import {serializeCollections} from '../../src/lib/store/storageFormat';
import {buildDraft, buildRoutine} from '../builders';
import {createServicesWithItems, VERSION_1_ITEMS} from './version1Storage';

const IMPORTED_ITEMS = serializeCollections({
  drafts: [buildDraft()],
  routines: [buildRoutine()],
  usage: [],
});
const IMPORT_ENTRY = {kind: 'import', items: IMPORTED_ITEMS};
const WIPE_ENTRY = {kind: 'wipe', containerIds: ['container-1']};

async function runEntry(entry, maxWriteCount = Infinity) {
  const services = createServicesWithItems(VERSION_1_ITEMS);
  services.storage.stopPersistingAfter(maxWriteCount);
  await writeJournal(services, entry);
  await replayJournal(services);
  return services.storage;
}

async function relaunchAfterWrites(entry, writeCount) {
  const storage = await runEntry(entry, writeCount);
  const services = createServicesWithItems(storage.getSnapshot());
  await loadStores(services);
  return services;
}

/** Returns the stored items after a kill at each write of `entry` and a relaunch. */
async function getItemsAfterEachKill(entry) {
  const {writes} = await runEntry(entry);
  const relaunches = await Promise.all(
    writes.map((_, index) => relaunchAfterWrites(entry, index + 1)),
  );
  return relaunches.map(({storage}) => storage.getSnapshot());
}

test('a wipe that is killed after any write finishes at the next launch', async () => {
  const results = await getItemsAfterEachKill(WIPE_ENTRY);

  expect(results).toEqual(Array(17).fill({}));
});

test('an interrupted wipe still clears the containers', async () => {
  const {webContainers} = await relaunchAfterWrites(WIPE_ENTRY, 1);

  expect(webContainers.clearedContainerIds).toEqual(['container-1']);
});

test('a wipe clears shared cookies that belong to no profile', async () => {
  const services = createServicesWithItems(VERSION_1_ITEMS);
  services.webContainers.setIsolationSupported(false);
  services.webContainers.setCookie('abandoned-sign-in', 'account', 'mira');

  await writeJournal(services, {kind: 'wipe', containerIds: []});
  await replayJournal(services);

  expect(services.webContainers.state.cookies).toEqual({});
});

test('an import with an item that cannot be read back changes nothing', async () => {
  const services = createServicesWithItems(VERSION_1_ITEMS);
  services.storage.failReads('errand.usage.staged');

  await expect(writeJournal(services, IMPORT_ENTRY)).rejects.toThrow();

  expect(services.storage.getSnapshot()).toEqual(VERSION_1_ITEMS);
});

test('an import that is killed after any write applies all or nothing', async () => {
  const results = await getItemsAfterEachKill(IMPORT_ENTRY);

  expect(results).toEqual([
    ...Array(3).fill(VERSION_1_ITEMS),
    ...Array(8).fill({...VERSION_1_ITEMS, ...IMPORTED_ITEMS}),
  ]);
});

test.each(['errand.journal', 'errand.config'])(
  'a truncated %s leaves the collections unchanged',
  async key => {
    const services = createServicesWithItems({
      ...VERSION_1_ITEMS,
      [key]: '{"version":1,"data":{"kind":"wipe"',
    });

    await loadStores(services);

    expect(services.storage.getSnapshot()).toMatchObject(VERSION_1_ITEMS);
  },
);
