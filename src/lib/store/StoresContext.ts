import {createContext, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {renamePlatforms, type AppConfig} from '../config/appConfig';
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

/** The current config, with the platform names of the app's language. */
export function useConfig(): AppConfig {
  const {t} = useTranslation();
  const config = useStore(useStores().config);
  return useMemo(
    () =>
      renamePlatforms(config, t('common.platformNames', {returnObjects: true})),
    [config, t],
  );
}
