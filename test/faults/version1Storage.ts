import {FakeStorage} from '../../dev/fakes/FakeStorage';
import {createFakeServices, type FakeServices} from '../createFakeServices';
import fixture from '../fixtures/storageVersion1.json';

/** Every stored key except the checkpoint, which a launch would commit. */
export const VERSION_1_ITEMS = Object.fromEntries(
  Object.entries(fixture)
    .filter(([key]) => key !== 'errand.sessionCheckpoint')
    .map(([key, envelope]) => [key, JSON.stringify(envelope)]),
);

export function createServicesWithItems(
  items: Record<string, string>,
): FakeServices {
  return {...createFakeServices(), storage: new FakeStorage(items)};
}
