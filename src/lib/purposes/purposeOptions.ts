import type {Capability} from '../config/appConfig';
import type {Access} from '../limits/access';
import {isPurposeAllowed} from '../limits/purposeAccess';

/** `locked` needs Pro. `paused` is stopped by a routine or by the daily limit. */
export type PurposeState = 'open' | 'locked' | 'paused' | 'unavailable';

export interface PurposeOption {
  capability: Capability;
  state: PurposeState;
}

const SORT_RANKS: Record<PurposeState, number> = {
  open: 0,
  locked: 0,
  paused: 1,
  unavailable: 2,
};

function getPurposeState(
  {purpose, status, tier}: Capability,
  access: Access,
  isPro: boolean,
): PurposeState {
  if (status === 'unavailable') {
    return 'unavailable';
  }
  if (!isPurposeAllowed(access, purpose)) {
    return 'paused';
  }
  return tier === 'pro' && !isPro ? 'locked' : 'open';
}

/** Lists the purposes that the user can tap first. */
export function getPurposeOptions(
  capabilities: readonly Capability[],
  access: Access,
  isPro: boolean,
): PurposeOption[] {
  return capabilities
    .map(capability => ({
      capability,
      state: getPurposeState(capability, access, isPro),
    }))
    .sort(
      (first, second) => SORT_RANKS[first.state] - SORT_RANKS[second.state],
    );
}
