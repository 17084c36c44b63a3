import type {PlatformConfig} from '../config/appConfig';
import {isHostInDomains, isWebUrl} from './normalizedUrl';
import type {NormalizedUrl} from './normalizedUrl';
import {compileRoutePattern, matchPattern} from './routePatterns';
import type {RoutePattern} from './routePatterns';

export type RouteKind = keyof PlatformConfig['routes'];

/** The patterns of each kind, in order of precedence. */
export type RouteLists = [RouteKind, string[]][];

export interface RouteTable {
  domains: string[];
  entries: {kind: RouteKind; pattern: RoutePattern}[];
}

export interface Route {
  kind: RouteKind;
  /** The video id of `singleVideo`, the target of `redirector`. Can be empty. */
  parameter: string;
}

export function compileRouteTable(
  domains: string[],
  routeLists: RouteLists,
): RouteTable {
  const entries = routeLists.flatMap(([kind, sources]) =>
    sources.map(source => ({kind, pattern: compileRoutePattern(source)})),
  );
  return {
    domains,
    // A query condition is more specific than any path, so it is tried first.
    entries: [
      ...entries.filter(({pattern}) => pattern.queryName),
      ...entries.filter(({pattern}) => !pattern.queryName),
    ],
  };
}

export function isFeedKind(kind: RouteKind): kind is 'feed' | 'shortVideo' {
  return kind === 'feed' || kind === 'shortVideo';
}

/** These routes are not pages: they lead to another address or to an app. */
export function isHandoffKind(kind: RouteKind): boolean {
  return kind === 'redirector' || kind === 'appLink';
}

/**
 * A page of the platform that no pattern matches is `allowed`. Returns null
 * for another site, and for an app scheme unless it is a redirector.
 */
export function findRoute(url: NormalizedUrl, table: RouteTable): Route | null {
  const isWeb = isWebUrl(url);
  const isOnPlatform = isWeb && isHostInDomains(url.host, table.domains);
  for (const {kind, pattern} of table.entries) {
    if (pattern.hasHost ? isWeb || kind === 'redirector' : isOnPlatform) {
      const parameter = matchPattern(pattern, url, isFeedKind(kind));
      if (parameter !== null) {
        return {kind, parameter};
      }
    }
  }
  return isOnPlatform ? {kind: 'allowed', parameter: ''} : null;
}
