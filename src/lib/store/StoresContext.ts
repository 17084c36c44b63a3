import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {AppConfig} from '../config/appConfig';
import type {CollectionName, CollectionValues} from './collections';
import type {JournalEntry} from './journal';
import type {CollectionStores, Stores} from './stores';

export interface StoresContextValue {
  stores: Stores;
  /**
   * Carries out a wipe or an import and remounts the app on the resulting data.
   * Rejects, with nothing changed, when the entry cannot be stored.
   */
  commitJournalEntry(entry: JournalEntry): Promise<void>;
}

export const StoresContext = createContext<StoresContextValue | null>(null);

export function useStoresContext(): StoresContextValue {
  const value = useContext(StoresContext);
  if (!value) {
    throw new Error('useStoresContext requires a StoresContext provider');
  }
  return value;
}

export function useStores(): Stores {
  return useStoresContext().stores;
}

/** `sessions` is empty until its `loadValue` resolves. */
export function useCollection<Name extends CollectionName>(
  name: Name,
): CollectionValues[Name] {
  const stores: CollectionStores = useStores();
  return useStore(stores[name].state);
}

export function useConfig(): AppConfig {
  return useStore(useStores().config);
}
