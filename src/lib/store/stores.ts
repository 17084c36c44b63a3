import {createStore, type StoreApi} from 'zustand/vanilla';
import type {AppConfig} from '../config/appConfig';
import {bundledConfig} from '../config/bundledConfig';
import type {ReceiptStatus} from '../entitlement/receiptStatus';
import type {PermissionStatus} from '../services/reminders';
import type {Services} from '../services/services';
import {CollectionStore, type CollectionStoreOptions} from './CollectionStore';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  type CollectionName,
  type CollectionValues,
} from './collections';

interface StorageStatus {
  /** Collections that loaded without their invalid records, until the user has been told. */
  damagedNames: CollectionName[];
  /** Collections whose last write failed. */
  unsavedNames: CollectionName[];
}

export type CollectionStores = {
  [Name in CollectionName]: CollectionStore<CollectionValues[Name]>;
};

/** The persisted collections, and the state that lasts for one launch. */
export interface Stores extends CollectionStores {
  config: StoreApi<AppConfig>;
  receiptStatus: StoreApi<ReceiptStatus>;
  /** Null until the first query resolves. */
  reminderPermission: StoreApi<PermissionStatus | null>;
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
    receiptStatus: createStore<ReceiptStatus>(() => 'unknown'),
    reminderPermission: createStore<PermissionStatus | null>(() => null),
    storageStatus,
  };
}

/** Replaces each damaged collection with its valid records, so that the next launch does not report it. */
export async function repairCollections(stores: Stores): Promise<void> {
  const {damagedNames} = stores.storageStatus.getState();
  stores.storageStatus.setState({damagedNames: []});
  await Promise.all(damagedNames.map(name => stores[name].saveValue()));
}

export async function retryFailedWrites(stores: Stores): Promise<void> {
  const {unsavedNames} = stores.storageStatus.getState();
  await Promise.all(unsavedNames.map(name => stores[name].saveValue()));
}

export async function closeStores(stores: Stores): Promise<void> {
  await Promise.all(COLLECTION_NAMES.map(name => stores[name].close()));
}
