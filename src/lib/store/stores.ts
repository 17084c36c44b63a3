import {createStore, type StoreApi} from 'zustand/vanilla';
import type {AppConfig} from '../config/appConfig';
import {bundledConfig} from '../config/bundledConfig';
import type {Services} from '../services/services';
import {CollectionStore, type CollectionStoreOptions} from './CollectionStore';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  type CollectionName,
  type CollectionValues,
} from './collections';

export interface StorageStatus {
  /** Collections from which invalid records were set aside. */
  damagedNames: CollectionName[];
  /** Collections whose last write failed. */
  unsavedNames: CollectionName[];
}

export type CollectionStores = {
  [Name in CollectionName]: CollectionStore<CollectionValues[Name]>;
};

export interface Stores extends CollectionStores {
  config: StoreApi<AppConfig>;
  storageStatus: StoreApi<StorageStatus>;
}

export function createStores({storage, device}: Services): Stores {
  const storageStatus = createStore<StorageStatus>(() => ({
    damagedNames: [],
    unsavedNames: [],
  }));
  const options: CollectionStoreOptions = {
    storage,
    createUuid: () => device.createUuid(),
    onDamaged: name =>
      storageStatus.setState(({damagedNames}) => ({
        damagedNames: [...damagedNames, name],
      })),
    onWriteSettled: (name, isSaved) =>
      storageStatus.setState(({unsavedNames}) => {
        const otherNames = unsavedNames.filter(other => other !== name);
        return {unsavedNames: isSaved ? otherNames : [...otherNames, name]};
      }),
  };
  const collectionStores = Object.fromEntries(
    COLLECTION_NAMES.map(name => [
      name,
      new CollectionStore<unknown>(name, COLLECTIONS[name], options),
    ]),
  ) as CollectionStores;
  return {
    ...collectionStores,
    config: createStore(() => bundledConfig),
    storageStatus,
  };
}

export function retryFailedWrites(stores: Stores): void {
  for (const name of stores.storageStatus.getState().unsavedNames) {
    stores[name].saveValue();
  }
}

export async function closeStores(stores: Stores): Promise<void> {
  await Promise.all(COLLECTION_NAMES.map(name => stores[name].close()));
}
