import type {
  AllowedRouteKind,
  BlockReason,
  ExternalDecision,
  NavigationState,
  SignInExitDecision,
} from '../blocking/decisions';
import {evaluateNavigation} from '../blocking/evaluateNavigation';
import {isGoogleSignInHost} from '../blocking/links';
import type {NavigationPolicy} from '../blocking/navigationPolicy';
import type {BrowserProps} from '../services/browser';

/** The states in which a notice replaces the web view. */
export type PageNotice =
  BlockReason | 'unavailable' | 'loadError' | 'rendererCrash' | 'signInRefused';

export type PageStatus = 'loading' | 'ready' | 'signInComplete' | PageNotice;

export interface PageOptions {
  policy: NavigationPolicy;
  startUrl: string;
  userAgent: BrowserProps['userAgent'];
  /** Whether the container can already hold an account's cookies. */
  canBeSignedIn: boolean;
}

/** One web view instance. A new `id` discards the previous instance and its history. */
export interface PageMount {
  id: number;
  url: string;
  userAgent: BrowserProps['userAgent'];
}

export interface PageState extends PageOptions {
  status: PageStatus;
  mount: PageMount;
  /** The last allowed URL. */
  url: string;
  host: string;
  navigationState: NavigationState;
  /** The last allowed URL that a new web view may also open. */
  resumeUrl: string;
  hasHistory: boolean;
  /** A cancelled link about which the user is being asked. */
  pendingLink: ExternalDecision | SignInExitDecision | null;
  blockedCount: number;
  /** The remounts since the last one that the user asked for. */
  automaticRemountCount: number;
}

export function createPageState(options: PageOptions): PageState {
  return {
    ...options,
    blockedCount: 0,
    ...mountUrl(options, options.startUrl, 0),
  };
}

/** Opens `url` in a new web view. */
export function remountPage(state: PageState, url: string): PageState {
  return {...state, ...mountUrl(state, url, state.mount.id + 1)};
}

export function hasWebView(status: PageStatus): status is 'loading' | 'ready' {
  return status === 'loading' || status === 'ready';
}

/** A single video and a sign-in step depend on the pages before them. */
export function isResumable(routeKind: AllowedRouteKind): boolean {
  return routeKind === 'page' || routeKind === 'messages';
}

/** Returns where Back leads within the page, or null when Back leaves the screen. */
export function getBackTarget({
  status,
  hasHistory,
  mount,
  startUrl,
  url,
}: PageState): 'previousPage' | 'startPage' | null {
  switch (status) {
    case 'loading':
    case 'ready':
      if (hasHistory) {
        return 'previousPage';
      }
      return mount.url === startUrl ? null : 'startPage';
    case 'loadError':
    case 'rendererCrash':
      return url === startUrl ? null : 'startPage';
    case 'unavailable':
    case 'signInComplete':
      return null;
    default:
      return 'startPage';
  }
}

/** Evaluates `url` first, because Android does not report the first load as a request. */
function mountUrl(
  {policy, startUrl, userAgent}: PageOptions,
  url: string,
  mountId: number,
): Omit<PageState, keyof PageOptions | 'blockedCount'> {
  const decision = evaluateNavigation(url, policy);
  const page = decision.action === 'allow' ? decision : null;
  const host = page?.host ?? '';
  return {
    status: page ? 'loading' : 'unavailable',
    mount: {
      id: mountId,
      url,
      userAgent: isGoogleSignInHost(host) ? 'webView' : userAgent,
    },
    url,
    host,
    navigationState: page?.state ?? policy.initialState,
    resumeUrl: page && isResumable(page.routeKind) ? url : startUrl,
    hasHistory: false,
    pendingLink: null,
    automaticRemountCount: 0,
  };
}
