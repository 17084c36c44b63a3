import type {Purpose} from '../../types/identifiers';
import type {Access} from './access';

/** A routine pauses every purpose, except Messages under a focus routine. */
export function isPausedByRoutine(
  {activeRoutine}: Access,
  purpose: Purpose,
): boolean {
  if (!activeRoutine) {
    return false;
  }
  return activeRoutine.kind === 'sleep' || purpose !== 'messages';
}

/** Returns whether a session for `purpose` may start. */
export function isPurposeAllowed(access: Access, purpose: Purpose): boolean {
  if (isPausedByRoutine(access, purpose)) {
    return false;
  }
  return purpose !== 'timedBrowse' || access.remainingSeconds > 0;
}

/** Under a routine or past the limit, Messages reaches only message and sign-in routes. */
export function isConfinedToMessages(
  {status}: Access,
  purpose: Purpose,
): boolean {
  return purpose === 'messages' && status !== 'ready';
}

/** Returns null when routines pause `purpose` all week. */
export function getPurposeOpensAt(
  access: Access,
  purpose: Purpose,
): Date | null {
  switch (purpose) {
    case 'timedBrowse':
      return access.opensAt;
    case 'messages':
      return access.messagesOpenAt;
    default:
      return access.routinesEndAt;
  }
}
