import fc from 'fast-check';
import {COLLECTION_NAMES} from '../../src/lib/store/collections';
import {loadStores} from '../../src/lib/store/loadStores';
import {NewerVersionError} from '../../src/lib/store/storageFormat';
import {repairCollections} from '../../src/lib/store/stores';
import fixture from '../fixtures/storageVersion1.json';
import {createServicesWithItems, VERSION_1_ITEMS} from './version1Storage';

const PROPERTY_OPTIONS = {seed: 20270111, numRuns: 12};

async function loadEveryCollection(services) {
  const stores = await loadStores(services);
  await stores.sessions.loadValue();
  return stores;
}

describe.each(COLLECTION_NAMES)('%s', name => {
  const key = `errand.${name}`;
  const validText = JSON.stringify(fixture[key]);
  const otherItems = Object.fromEntries(
    Object.entries(VERSION_1_ITEMS).filter(([otherKey]) => otherKey !== key),
  );
  const createServices = text =>
    createServicesWithItems({...otherItems, [key]: text});

  describe.each([
    [
      'truncated',
      fc.nat(validText.length - 1).map(length => validText.slice(0, length)),
    ],
    [
      'of the wrong type',
      fc.constantFrom(
        'null',
        '[]',
        '7',
        '{"version":1,"data":"text"}',
        '{"version":1,"data":[7]}',
        '{"version":1,"data":{}}',
      ),
    ],
  ])('%s', (_, damagedText) => {
    function assertAfterRepair(assertResult) {
      const property = fc.asyncProperty(damagedText, async text => {
        const services = createServices(text);
        const stores = await loadEveryCollection(services);
        const {damagedNames} = stores.storageStatus.getState();
        await repairCollections(stores);
        assertResult({
          text,
          damagedNames,
          items: services.storage.getSnapshot(),
        });
      });
      return fc.assert(property, PROPERTY_OPTIONS);
    }

    test('leaves the other keys unchanged', () =>
      assertAfterRepair(({items}) => expect(items).toMatchObject(otherItems)));

    test('is kept under a recovery key', () =>
      assertAfterRepair(({items, text}) =>
        expect(Object.entries(items)).toContainEqual([
          expect.stringContaining(`errand.recovery.${name}.`),
          text,
        ]),
      ));

    test('is reported', () =>
      assertAfterRepair(({damagedNames}) =>
        expect(damagedNames).toEqual([name]),
      ));
  });

  test('damaged is not replaced when the recovery copy cannot be written', async () => {
    const services = createServices('{');
    const stores = await loadEveryCollection(services);
    jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await repairCollections(stores);

    expect(services.storage.items.get(key)).toBe('{');
  });

  test('from a newer version fails the load and changes nothing', async () => {
    const services = createServices('{"version":2,"data":null}');

    await expect(loadEveryCollection(services)).rejects.toThrow(
      NewerVersionError,
    );
    expect(services.storage.writes).toEqual([]);
  });

  test('unreadable fails the load and changes nothing', async () => {
    const services = createServices(validText);
    services.storage.failReads(key);

    await expect(loadEveryCollection(services)).rejects.toThrow(key);
    expect(services.storage.writes).toEqual([]);
  });
});
