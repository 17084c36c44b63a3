import {getAccess, type Access, type AccessTarget} from '../limits/access';
import type {Stores} from './stores';

/** Evaluates `target` against the current values of `stores`. */
export function readAccess(
  stores: Stores,
  target: AccessTarget,
  now: Date,
): Access {
  const data = {
    config: stores.config.getState(),
    platforms: stores.platforms.getValue(),
    protectedApps: stores.protectedApps.getValue(),
    routines: stores.routines.getValue(),
    sessionCheckpoint: stores.sessionCheckpoint.getValue(),
    settings: stores.settings.getValue(),
    usage: stores.usage.getValue(),
  };
  return getAccess(target, data, now);
}
