import {createStores} from '../../src/lib/store/stores';
import fixture from '../fixtures/storageVersion1.json';
import {createServicesWithItems} from './version1Storage';

// The fixture is what release 1.0.0 stores. Never edit it: add a migration.
test.each(Object.entries(fixture))(
  'loads version 1 of %s whole',
  async (key, envelope) => {
    const stores = createStores(
      createServicesWithItems({[key]: JSON.stringify(envelope)}),
    );
    const store = stores[key.replace('errand.', '')];

    await store.loadValue();

    expect(store.getValue()).toEqual(envelope.data);
  },
);
