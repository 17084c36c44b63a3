import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '../services/system';
import type {Collection, CollectionName} from './collections';
import {deserializeData, getStorageKey, serializeData} from './storageFormat';

export interface CollectionStoreOptions {
  storage: KeyValueStorage;
  createUuid(): string;
  onDamaged(name: CollectionName): void;
  onWriteSettled(name: CollectionName, isSaved: boolean): void;
}

/** One collection: its value in memory, and the storage key that persists it. */
export class CollectionStore<T> {
  readonly state: StoreApi<T>;
  private status: 'unloaded' | 'open' | 'closed' = 'unloaded';
  private pendingLoad: Promise<void> | null = null;
  private lastWrite = Promise.resolve(true);
  /** Stored text with invalid records. The next write first copies it to a recovery key. */
  private damagedText: string | null = null;

  constructor(
    private readonly name: CollectionName,
    private readonly collection: Collection<T>,
    private readonly options: CollectionStoreOptions,
  ) {
    this.state = createStore(() => collection.initialValue);
  }

  getValue(): T {
    return this.state.getState();
  }

  /** Reads the stored value once, and writes nothing. After a rejection, the next call reads again. */
  loadValue(): Promise<void> {
    this.pendingLoad ??= this.readValue().catch(error => {
      this.pendingLoad = null;
      throw error;
    });
    return this.pendingLoad;
  }

  /** Changes the value at once, and resolves to whether it was also stored. */
  updateValue(getNextValue: (value: T) => T): Promise<boolean> {
    if (this.status === 'unloaded') {
      throw new Error(`collection ${this.name} was updated before loadValue`);
    }
    const nextValue = getNextValue(this.getValue());
    if (nextValue === this.getValue()) {
      return this.lastWrite;
    }
    this.state.setState(nextValue, true);
    return this.saveValue();
  }

  /** Queues a write of the current value behind the earlier writes. Never rejects. */
  saveValue(): Promise<boolean> {
    if (this.status !== 'open') {
      return Promise.resolve(false);
    }
    this.lastWrite = this.lastWrite.then(async () => {
      const isSaved = await this.writeValue(this.getValue()).then(
        () => true,
        () => false,
      );
      this.options.onWriteSettled(this.name, isSaved);
      return isSaved;
    });
    return this.lastWrite;
  }

  /** Once this resolves, the store never writes again. */
  async close(): Promise<void> {
    this.status = 'closed';
    await Promise.allSettled([this.pendingLoad, this.lastWrite]);
  }

  private async readValue(): Promise<void> {
    const text = await this.options.storage.getItem(getStorageKey(this.name));
    if (text !== null && this.status !== 'closed') {
      const {value, isDamaged} = this.collection.parseData(
        deserializeData(text),
      );
      if (isDamaged) {
        this.damagedText = text;
        this.options.onDamaged(this.name);
      }
      this.state.setState(value, true);
    }
    if (this.status === 'unloaded') {
      this.status = 'open';
    }
  }

  private async writeValue(value: T): Promise<void> {
    const {storage, createUuid} = this.options;
    if (this.damagedText !== null) {
      await storage.setItem(
        getStorageKey(`recovery.${this.name}.${createUuid()}`),
        this.damagedText,
      );
      this.damagedText = null;
    }
    await storage.setItem(getStorageKey(this.name), serializeData(value));
  }
}
