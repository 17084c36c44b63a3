import {getAccess, type Access, type AccessTarget} from '../lib/limits/access';
import {useCollection, useConfig, useStores} from '../lib/store/StoresContext';
import {useNow} from './useNow';

/** For rendering several targets. Event handlers call `readAccess` instead. */
export function useGetAccess(): (target: AccessTarget) => Access {
  const now = useNow();
  const data = {
    config: useConfig(),
    platforms: useCollection('platforms'),
    protectedApps: useCollection('protectedApps'),
    routines: useCollection('routines'),
    // Not subscribed: each checkpoint would re-render the screens below a session.
    sessionCheckpoint: useStores().sessionCheckpoint.getValue(),
    settings: useCollection('settings'),
    usage: useCollection('usage'),
  };
  return target => getAccess(target, data, now);
}

export function useAccess(target: AccessTarget): Access {
  return useGetAccess()(target);
}
