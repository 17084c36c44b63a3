import type {PlatformId} from '../../types/identifiers';

export const BLOCK_REASONS = [
  'shortVideo',
  'feed',
  'customRule',
  'messagesOnly',
] as const;
export type BlockReason = (typeof BLOCK_REASONS)[number];

export type AllowedRouteKind =
  'page' | 'messages' | 'singleVideo' | 'signIn' | 'signInRefused';

/** What a decision needs to know about the pages that were allowed before it. */
export interface NavigationState {
  routeKind: AllowedRouteKind;
  /** The short video that the user chose last, or ''. */
  videoId: string;
}

export interface AllowDecision {
  action: 'allow';
  routeKind: AllowedRouteKind;
  host: string;
  /** The state to pass to the next evaluation. */
  state: NavigationState;
}

/** Cancel the navigation and load `url` instead. */
export interface RewriteDecision {
  action: 'rewrite';
  url: string;
}

export interface BlockDecision {
  action: 'block';
  reason: BlockReason;
}

/**
 * A sign-in or consent page led to a page that must not be shown. The site
 * chose that page, so it is not a blocked attempt.
 */
export interface SignInExitDecision {
  action: 'signInExit';
}

export interface ExternalDecision {
  action: 'external';
  /** For a redirector, its target. */
  url: string;
  host: string;
  /** Set when `url` belongs to another supported platform. */
  platform: {id: PlatformId; blockReason: BlockReason | null} | null;
}

/** Cancel the navigation without a notice. */
export interface IgnoreDecision {
  action: 'ignore';
}

/** The decisions that the page script also makes and reports. */
export type DenyDecision = BlockDecision | SignInExitDecision;

export type PageReport = DenyDecision & {
  /** `link`: a cancelled click. `redirect`: the document had received no user input. */
  trigger?: 'link' | 'redirect';
};

export type NavigationDecision =
  | AllowDecision
  | RewriteDecision
  | DenyDecision
  | ExternalDecision
  | IgnoreDecision;
