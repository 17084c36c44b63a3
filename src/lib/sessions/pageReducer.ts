import type {
  AllowDecision,
  BlockDecision,
  ExternalDecision,
  NavigationDecision,
  PageReport,
  SignInExitDecision,
} from '../blocking/decisions';
import {evaluateNavigation} from '../blocking/evaluateNavigation';
import {isGoogleSignInHost} from '../blocking/links';
import type {NavigationPolicy} from '../blocking/navigationPolicy';
import {findRouteKind} from '../blocking/platformRoutes';
import {isResumable, remountPage, type PageState} from './pageState';

/** Enough for a consent page followed by a sign-in page. More is a redirect loop. */
const MAX_AUTOMATIC_REMOUNT_COUNT = 2;

export type PageEvent =
  /** A request or a message from the page: nothing has loaded yet. */
  | {type: 'attempted'; url: string; decision: NavigationDecision | PageReport}
  | {
      type: 'committed';
      url: string;
      decision: NavigationDecision;
      hasHistory: boolean;
    }
  | {type: 'loadEnded'}
  | {type: 'failed'; status: 'loadError' | 'rendererCrash'}
  | {type: 'policyChanged'; policy: NavigationPolicy}
  | {type: 'linkDismissed'}
  | {type: 'signInConfirmed'}
  | {type: 'restarted'}
  | {type: 'retried'};

export function reducePage(state: PageState, event: PageEvent): PageState {
  switch (event.type) {
    case 'attempted':
      return applyDecision(state, event.url, event.decision);
    case 'committed':
      return commitUrl(
        {...state, hasHistory: event.hasHistory},
        event.url,
        event.decision,
      );
    case 'loadEnded':
      return {...state, status: 'ready', canBeSignedIn: true};
    case 'failed':
      return {...state, status: event.status};
    case 'policyChanged':
      return changePolicy(state, event.policy);
    case 'linkDismissed':
      return {...state, pendingLink: null};
    case 'signInConfirmed':
      return {...state, pendingLink: null, status: 'signInComplete'};
    case 'restarted':
      return remountPage(state, state.startUrl);
    case 'retried':
      return remountPage(
        state,
        state.status === 'unavailable' ? state.startUrl : state.resumeUrl,
      );
  }
}

function commitUrl(
  state: PageState,
  url: string,
  decision: NavigationDecision,
): PageState {
  const nextState = applyDecision(state, url, decision);
  // Android commits a POST without a request, so another site can be showing.
  return decision.action === 'external' && nextState.pendingLink === decision
    ? {...remountAutomatically(state, state.resumeUrl), pendingLink: decision}
    : nextState;
}

function applyDecision(
  state: PageState,
  url: string,
  decision: NavigationDecision,
): PageState {
  switch (decision.action) {
    case 'allow':
      return allowUrl(state, url, decision);
    case 'block':
      return blockPage(state, decision);
    case 'signInExit':
      return exitSignIn(state, decision);
    case 'external':
      return leavePlatform(state, decision);
    case 'rewrite':
    case 'ignore':
      return state;
  }
}

function allowUrl(
  state: PageState,
  url: string,
  {host, routeKind, state: navigationState}: AllowDecision,
): PageState {
  if (routeKind === 'signInRefused') {
    return {...state, host, status: 'signInRefused'};
  }
  if (isGoogleSignInHost(host) && state.mount.userAgent !== 'webView') {
    return remountPage(state, url);
  }
  // The current page stays when the redirect of a short link is cancelled.
  if (findRouteKind(url, state.policy.platform) === 'shortLink') {
    return state;
  }
  const resumeUrl = isResumable(routeKind) ? url : state.resumeUrl;
  return {...state, url, host, navigationState, resumeUrl};
}

/** A loading page is covered, so only the site itself can have navigated. */
function blockPage(
  state: PageState,
  {reason, trigger}: BlockDecision & PageReport,
): PageState {
  const isStartRedirect =
    state.status === 'loading' || (trigger === 'redirect' && !state.hasHistory);
  return isStartRedirect
    ? {...state, status: 'unavailable'}
    : {...state, status: reason, blockedCount: state.blockedCount + 1};
}

function exitSignIn(
  state: PageState,
  decision: SignInExitDecision & PageReport,
): PageState {
  if (state.policy.restrictions.confinement !== 'signIn') {
    return remountAutomatically(state, state.startUrl);
  }
  // A link can be "Not now" after signing in, or the site's logo before it.
  if (decision.trigger === 'link') {
    return {...state, pendingLink: decision};
  }
  const status = state.canBeSignedIn ? 'signInComplete' : 'unavailable';
  return {...state, status};
}

function leavePlatform(state: PageState, link: ExternalDecision): PageState {
  const reason = link.platform?.blockReason;
  if (reason) {
    return blockPage(state, {action: 'block', reason});
  }
  return state.status === 'loading'
    ? {...state, status: 'unavailable'}
    : {...state, pendingLink: link};
}

/** A page that the new policy blocks is not an attempt, and is not counted. */
function changePolicy(state: PageState, policy: NavigationPolicy): PageState {
  const decision = evaluateNavigation(state.url, policy, {
    state: state.navigationState,
  });
  const status = decision.action === 'block' ? decision.reason : state.status;
  return {...state, policy, status};
}

function remountAutomatically(state: PageState, url: string): PageState {
  const automaticRemountCount = state.automaticRemountCount + 1;
  return automaticRemountCount > MAX_AUTOMATIC_REMOUNT_COUNT
    ? {...state, status: 'unavailable'}
    : {...remountPage(state, url), automaticRemountCount};
}
