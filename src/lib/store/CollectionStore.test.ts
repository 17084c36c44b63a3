import {buildDraft} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {loadStores} from './loadStores';
import {closeStores, createStores, retryFailedWrites} from './stores';

test('refuses an update before the stored value is loaded', () => {
  const stores = createStores(createFakeServices());

  expect(() => stores.drafts.updateValue(() => [])).toThrow(
    'collection drafts was updated before loadValue',
  );
});

test('stores the last value when an earlier write is slow', async () => {
  const services = createFakeServices();
  const stores = await loadStores(services);
  const setItem = services.storage.setItem.bind(services.storage);
  jest
    .spyOn(services.storage, 'setItem')
    .mockImplementationOnce(async (key, value) => {
      await new Promise(resolve => setTimeout(resolve, 10));
      await setItem(key, value);
    });

  const firstWrite = stores.drafts.updateValue(() => [
    buildDraft({text: 'first'}),
  ]);
  await Promise.resolve();
  await stores.drafts.updateValue(() => [buildDraft({text: 'second'})]);
  await firstWrite;

  expect(readCollection(services, 'drafts')[0].text).toBe('second');
});

test('reports a failed write', async () => {
  const services = createFakeServices();
  const stores = await loadStores(services);
  services.storage.failWrites();

  await stores.drafts.updateValue(() => [buildDraft()]);

  expect(stores.storageStatus.getState().unsavedNames).toEqual(['drafts']);
});

test('stores the value of a failed write on retry', async () => {
  const services = createFakeServices();
  const stores = await loadStores(services);
  services.storage.failWrites();
  await stores.drafts.updateValue(() => [buildDraft()]);
  services.storage.clearFaults();

  await retryFailedWrites(stores);

  expect(readCollection(services, 'drafts')).toEqual([buildDraft()]);
});

test('writes nothing once closed', async () => {
  const services = createFakeServices();
  const stores = await loadStores(services);
  await closeStores(stores);

  await stores.drafts.updateValue(() => [buildDraft()]);

  expect(services.storage.writes).toEqual([]);
});

test('loads the valid records beside an invalid one', async () => {
  const services = createFakeServices({
    drafts: [buildDraft({id: 'valid'}), buildDraft({id: 'invalid', text: 7})],
  });

  const stores = await loadStores(services);

  expect(stores.drafts.getValue().map(({id}) => id)).toEqual(['valid']);
});
