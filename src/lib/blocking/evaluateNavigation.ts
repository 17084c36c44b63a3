import type {AppConfig, PlatformConfig} from '../config/appConfig';
import {fillUrlTemplate} from '../config/urlTemplates';
import type {
  ExternalDecision,
  NavigationDecision,
  NavigationState,
} from './decisions';
import {evaluateRoute} from './evaluateRoute';
import {createNavigationPolicy} from './navigationPolicy';
import type {NavigationPolicy} from './navigationPolicy';
import {isHostInDomains, isWebUrl} from './normalizedUrl';
import type {NormalizedUrl} from './normalizedUrl';
import {parseTypedUrl, parseUrl} from './parseUrl';
import {findPlatformByHost, getRouteTable} from './platformRoutes';
import {compileRoutePattern, matchPattern} from './routePatterns';
import {findRoute, isFeedKind} from './routeTable';
import type {Route} from './routeTable';

const STORE_HOSTS = ['apps.apple.com', 'itunes.apple.com', 'play.google.com'];
const INLINE_FRAME_PROTOCOLS = ['about:', 'blob:', 'data:'];
const MAX_REDIRECT_COUNT = 5;

export interface NavigationContext {
  /** The `state` of the last allow decision. Defaults to `policy.initialState`. */
  state?: NavigationState;
  isTopFrame?: boolean;
}

/** Where a URL leads once its redirectors are followed. */
interface Destination {
  url: NormalizedUrl;
  /** Null for a site that is no supported platform. */
  match: {platform: PlatformConfig; route: Route} | null;
}

/** Accepts any string as `url` and never throws. */
export function evaluateNavigation(
  url: string,
  policy: NavigationPolicy,
  {state = policy.initialState, isTopFrame = true}: NavigationContext = {},
): NavigationDecision {
  const parsedUrl = parseUrl(url);
  if (!parsedUrl) {
    return {action: 'ignore'};
  }
  return isTopFrame
    ? evaluateTopFrame(parsedUrl, policy, state)
    : evaluateSubframe(parsedUrl, policy, state);
}

function evaluateTopFrame(
  requestedUrl: NormalizedUrl,
  policy: NavigationPolicy,
  state: NavigationState,
): NavigationDecision {
  const destination = findDestination(requestedUrl, policy);
  if (!destination || isAppLink(destination)) {
    return {action: 'ignore'};
  }
  const {url, match} = destination;
  if (match?.platform !== policy.platform) {
    return evaluateExternal(destination, policy.config);
  }
  const decision = evaluateRoute(url, match.route, policy.restrictions, state);
  // Both systems refuse cleartext requests, so http: is upgraded.
  const needsRewrite = url !== requestedUrl || url.protocol === 'http:';
  return decision.action === 'allow' && needsRewrite
    ? {action: 'rewrite', url: url.href.replace(/^http:/, 'https:')}
    : decision;
}

function evaluateSubframe(
  url: NormalizedUrl,
  {platform}: NavigationPolicy,
  state: NavigationState,
): NavigationDecision {
  const route = findRoute(url, getRouteTable(platform));
  const isLoadable =
    isWebUrl(url) || INLINE_FRAME_PROTOCOLS.includes(url.protocol);
  return !isLoadable || (route && isFeedKind(route.kind))
    ? {action: 'ignore'}
    : {action: 'allow', routeKind: 'page', host: url.host, state};
}

function evaluateExternal(
  {url, match}: Destination,
  config: AppConfig,
): ExternalDecision {
  const link = {action: 'external', url: url.href, host: url.host} as const;
  if (!match) {
    return {...link, platform: null};
  }
  const {id} = match.platform;
  const {restrictions, initialState} = createNavigationPolicy({
    config,
    platformId: id,
    purpose: 'search',
  });
  const decision = evaluateRoute(url, match.route, restrictions, initialState);
  const blockReason = decision.action === 'block' ? decision.reason : null;
  return {...link, platform: {id, blockReason}};
}

/** Returns null when a redirector's target is unparsable or nested too deeply. */
function findDestination(
  url: NormalizedUrl,
  policy: NavigationPolicy,
  redirectCount = 0,
): Destination | null {
  const match =
    matchPlatform(url, policy.platform) ??
    matchPlatform(url, findPlatformByHost(policy.config, url.host));
  const target =
    match?.route.kind === 'redirector'
      ? match.route.parameter
      : rewriteAppLink(url, policy.platform);
  if (target === null) {
    return {url, match};
  }
  const targetUrl = parseRedirectTarget(target, url);
  return targetUrl && redirectCount < MAX_REDIRECT_COUNT
    ? findDestination(targetUrl, policy, redirectCount + 1)
    : null;
}

function matchPlatform(
  url: NormalizedUrl,
  platform: PlatformConfig | null,
): Destination['match'] {
  const route = platform && findRoute(url, getRouteTable(platform));
  return route && {platform, route};
}

/** `target` is a URL, a path on the redirector's host, or an address without a scheme. */
function parseRedirectTarget(
  target: string,
  redirector: NormalizedUrl,
): NormalizedUrl | null {
  const isPath = /^\/(?!\/)/.test(target);
  return (
    parseUrl(target) ??
    parseTypedUrl(isPath ? redirector.host + target : target)
  );
}

function rewriteAppLink(
  url: NormalizedUrl,
  {appLinkRewrites}: PlatformConfig,
): string | null {
  if (isWebUrl(url)) {
    return null;
  }
  for (const rewrite of appLinkRewrites) {
    const videoId = matchPattern(compileRoutePattern(rewrite.route), url);
    if (videoId) {
      return fillUrlTemplate(rewrite.url, videoId);
    }
  }
  return null;
}

function isAppLink({url, match}: Destination): boolean {
  return (
    !isWebUrl(url) ||
    match?.route.kind === 'appLink' ||
    isHostInDomains(url.host, STORE_HOSTS)
  );
}
