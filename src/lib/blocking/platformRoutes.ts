import type {AppConfig, PlatformConfig} from '../config/appConfig';
import {isHostInDomains} from './normalizedUrl';
import {parseUrl} from './parseUrl';
import {compileRouteTable, findRoute} from './routeTable';
import type {RouteKind, RouteLists, RouteTable} from './routeTable';

const ROUTE_KINDS_BY_PRECEDENCE: RouteKind[] = [
  'signInRefused',
  'signIn',
  'redirector',
  'appLink',
  'allowed',
  'shortVideo',
  'singleVideo',
  'shortLink',
  'messages',
  'feed',
];

const routeTableCache = new WeakMap<PlatformConfig, RouteTable>();

function getRouteLists({routes}: PlatformConfig): RouteLists {
  return ROUTE_KINDS_BY_PRECEDENCE.map(kind => [kind, routes[kind]]);
}

/** Omits the patterns of other sites: the page script leaves their URLs to the app. */
export function getPageRouteLists(platform: PlatformConfig): RouteLists {
  const routeLists: RouteLists = getRouteLists(platform).map(
    ([kind, patterns]) => [
      kind,
      patterns.filter(pattern => isPatternInDomains(pattern, platform.domains)),
    ],
  );
  return routeLists.filter(([, patterns]) => patterns.length > 0);
}

function isPatternInDomains(pattern: string, domains: string[]): boolean {
  const host = pattern.slice(0, pattern.indexOf('/')).replace(/\.\*$/, '.com');
  return host === '' || isHostInDomains(host, domains);
}

export function getRouteTable(platform: PlatformConfig): RouteTable {
  let table = routeTableCache.get(platform);
  if (!table) {
    table = compileRouteTable(platform.domains, getRouteLists(platform));
    routeTableCache.set(platform, table);
  }
  return table;
}

/** Returns null when `url` is unparsable or belongs to another site. */
export function findRouteKind(
  url: string,
  platform: PlatformConfig,
): RouteKind | null {
  const parsedUrl = parseUrl(url);
  const route = parsedUrl && findRoute(parsedUrl, getRouteTable(platform));
  return route?.kind ?? null;
}

export function findPlatformByHost(
  config: AppConfig,
  host: string,
): PlatformConfig | null {
  return (
    config.platforms.find(({domains}) => isHostInDomains(host, domains)) ?? null
  );
}
