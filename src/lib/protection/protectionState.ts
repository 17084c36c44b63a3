import type {Settings} from '../../types/settings';
import type {ProtectionStatus} from '../services/appProtection';

/**
 * - `awaitingPermission`: the user switched protection on but never granted the permission.
 * - `revoked`: protection was on, and the permission is gone.
 * - `disconnected`: the permission is granted, but the system does not run the service.
 */
export type ProtectionState =
  'off' | 'awaitingPermission' | 'revoked' | 'disconnected' | 'on';

export function getProtectionState(
  {protectionEnabled, protectionSetupPending}: Settings,
  {granted, connected}: ProtectionStatus,
): ProtectionState {
  if (!protectionEnabled) {
    return 'off';
  }
  if (!granted) {
    return protectionSetupPending ? 'awaitingPermission' : 'revoked';
  }
  return connected ? 'on' : 'disconnected';
}
