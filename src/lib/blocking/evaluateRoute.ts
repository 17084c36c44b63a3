import type {PlatformConfig} from '../config/appConfig';
import type {
  AllowDecision,
  AllowedRouteKind,
  BlockReason,
  DenyDecision,
  NavigationState,
} from './decisions';
import type {NormalizedUrl} from './normalizedUrl';
import {isFeedKind} from './routeTable';
import type {Route} from './routeTable';

export type Confinement = 'none' | 'messages' | 'signIn';

/** The restrictions of one web view, as plain data that the page also receives. */
export interface Restrictions {
  confinement: Confinement;
  singleVideoSource: PlatformConfig['singleVideoSource'];
  /** The paths of the custom rules: normalized, plus a trailing slash. */
  pathPrefixes: string[];
}

export function isSignInKind(kind: string): kind is 'signIn' | 'signInRefused' {
  return kind === 'signIn' || kind === 'signInRefused';
}

/**
 * Decides on a page of the platform, for both the app and the page script.
 * An allowed URL stays allowed under the state that it returns, so the layers
 * agree however often each of them sees that URL.
 */
export function evaluateRoute(
  url: NormalizedUrl,
  route: Route,
  restrictions: Restrictions,
  state: NavigationState,
): AllowDecision | DenyDecision {
  if (!isSignInKind(route.kind)) {
    const reason = findBlockReason(url, route, restrictions, state);
    if (
      restrictions.confinement === 'signIn' ||
      (reason && isSignInKind(state.routeKind))
    ) {
      return {action: 'signInExit'};
    }
    if (reason) {
      return {action: 'block', reason};
    }
  }
  return {
    action: 'allow',
    routeKind: getAllowedKind(route),
    host: url.host,
    state: getNextState(route, state),
  };
}

function findBlockReason(
  url: NormalizedUrl,
  {kind, parameter}: Route,
  restrictions: Restrictions,
  state: NavigationState,
): BlockReason | null {
  if (restrictions.confinement === 'messages' && kind !== 'messages') {
    return 'messagesOnly';
  }
  if (isFeedKind(kind)) {
    return kind;
  }
  if (kind === 'singleVideo' && !canOpenVideo(parameter, restrictions, state)) {
    return 'shortVideo';
  }
  const path = `${url.path}/`;
  return restrictions.pathPrefixes.some(prefix => path.startsWith(prefix))
    ? 'customRule'
    : null;
}

function canOpenVideo(
  videoId: string,
  {singleVideoSource}: Restrictions,
  state: NavigationState,
): boolean {
  if (videoId !== '' && videoId === state.videoId) {
    return true;
  }
  return singleVideoSource === 'anyPage'
    ? state.routeKind !== 'singleVideo'
    : state.routeKind === 'messages';
}

function getAllowedKind({kind}: Route): AllowedRouteKind {
  return isSignInKind(kind) || kind === 'messages' || kind === 'singleVideo'
    ? kind
    : 'page';
}

function getNextState(route: Route, state: NavigationState): NavigationState {
  const isVideo = route.kind === 'singleVideo';
  // These only redirect, and their target is evaluated as if it had been tapped.
  if (route.kind === 'shortLink' || (isVideo && route.parameter === '')) {
    return state;
  }
  return {
    routeKind: getAllowedKind(route),
    videoId: isVideo ? route.parameter : state.videoId,
  };
}
