import type {ProtectedApp} from '../../types/protectedApp';
import type {Routine} from '../../types/routine';
import {addAppOfTargetedPlatform} from '../routines/targets';
import type {Stores} from './stores';

/** Also adds `app` to the routines that pause its platform, and to their pending versions. */
export function addProtectedApp(stores: Stores, app: ProtectedApp): void {
  const addApp = (routine: Routine): Routine =>
    addAppOfTargetedPlatform(
      routine,
      app.packageName,
      stores.config.getState(),
    );

  stores.pendingChanges.updateValue(pendingChanges =>
    pendingChanges.map(pending =>
      pending.kind === 'routine' && pending.value
        ? {...pending, value: addApp(pending.value)}
        : pending,
    ),
  );
  stores.routines.updateValue(routines => routines.map(addApp));
  stores.protectedApps.updateValue(apps => [...apps, app]);
}
