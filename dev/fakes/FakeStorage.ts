import type {KeyValueStorage} from '../../src/lib/services/system';

export interface StorageWrite {
  key: string;
  /** Null for a removal. */
  value: string | null;
}

export class FakeStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  /** The writes and removals that were persisted, in order. */
  readonly writes: StorageWrite[] = [];
  private readonly unreadableKeys = new Set<string>();
  private areWritesFailing = false;
  private maxWriteCount = Infinity;

  constructor(items: Record<string, string> = {}) {
    this.items = new Map(Object.entries(items));
  }

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) {
      throw new Error(`simulated read failure for key=${key}`);
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.applyWrite({key, value});
  }

  async removeItem(key: string): Promise<void> {
    this.applyWrite({key, value: null});
  }

  async getAllKeys(): Promise<readonly string[]> {
    return [...this.items.keys()];
  }

  failReads(key: string): void {
    this.unreadableKeys.add(key);
  }

  failWrites(): void {
    this.areWritesFailing = true;
  }

  /** Persists `writeCount` more writes and silently drops the rest, as a killed process does. */
  stopPersistingAfter(writeCount: number): void {
    this.maxWriteCount = this.writes.length + writeCount;
  }

  clearFaults(): void {
    this.unreadableKeys.clear();
    this.areWritesFailing = false;
    this.maxWriteCount = Infinity;
  }

  /** Pass the result to a new FakeStorage to simulate a relaunch. */
  getSnapshot(): Record<string, string> {
    return Object.fromEntries(this.items);
  }

  private applyWrite({key, value}: StorageWrite): void {
    if (this.areWritesFailing) {
      throw new Error(`simulated write failure for key=${key}`);
    }
    if (this.writes.length >= this.maxWriteCount) {
      return;
    }
    this.writes.push({key, value});
    if (value === null) {
      this.items.delete(key);
    } else {
      this.items.set(key, value);
    }
  }
}
