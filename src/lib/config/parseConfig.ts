import {PLATFORM_IDS, PURPOSES} from '../../types/identifiers';
import {isHostInDomains} from '../blocking/normalizedUrl';
import {getPlatformConfig, getStartUrlTemplates} from './appConfig';
import type {AppConfig, PlatformConfig} from './appConfig';
import {bundledConfig} from './bundledConfig';
import {configSchema} from './configSchema';

// The server refuses an upload for the same reasons, in
// server/app/config/schemas.py, consistency.py and compatibility.py.

/**
 * Returns null when `value` is malformed or incomplete, opens a URL outside
 * the bundled domains, or has lost a domain or blocked route of the bundle.
 */
export function parseConfig(value: unknown): AppConfig | null {
  const {data: config} = configSchema.safeParse(value);
  if (!config || !isComplete(config)) {
    return null;
  }
  const isSafe = bundledConfig.platforms.every(bundled => {
    const platform = getPlatformConfig(config, bundled.id);
    return (
      usesBundledDomains(config, bundled) &&
      keepsBundledRules(platform, bundled) &&
      !hasDuplicateRoute(platform) &&
      !hasCatchAllException(platform)
    );
  });
  return isSafe ? config : null;
}

function isComplete({platforms, capabilities}: AppConfig): boolean {
  return (
    platforms.length === PLATFORM_IDS.length &&
    capabilities.length === PLATFORM_IDS.length * PURPOSES.length &&
    !hasDuplicates(platforms.map(({id}) => id)) &&
    !hasDuplicates(
      capabilities.map(({platformId, purpose}) => `${platformId}/${purpose}`),
    )
  );
}

function usesBundledDomains(
  config: AppConfig,
  bundled: PlatformConfig,
): boolean {
  const {signInUrl, appLinkRewrites} = getPlatformConfig(config, bundled.id);
  const pageUrls = [
    ...getStartUrlTemplates(config, bundled.id),
    ...appLinkRewrites.map(({url}) => url),
  ];
  const signInDomains = [...bundled.domains, getHost(bundled.signInUrl)];
  return (
    pageUrls.every(url => isHostInDomains(getHost(url), bundled.domains)) &&
    isHostInDomains(getHost(signInUrl), signInDomains)
  );
}

function keepsBundledRules(
  platform: PlatformConfig,
  bundled: PlatformConfig,
): boolean {
  const {feed, shortVideo, singleVideo} = platform.routes;
  const blockedRoutes = [...feed, ...shortVideo];
  return (
    includesAll(platform.domains, bundled.domains) &&
    includesAll(blockedRoutes, bundled.routes.feed) &&
    includesAll(blockedRoutes, bundled.routes.shortVideo) &&
    includesAll(
      [...blockedRoutes, ...singleVideo],
      bundled.routes.singleVideo,
    ) &&
    (platform.singleVideoSource === 'messages' ||
      bundled.singleVideoSource === 'anyPage')
  );
}

function hasDuplicateRoute({routes}: PlatformConfig): boolean {
  const patterns = Object.values(routes).flat();
  return hasDuplicates(patterns.map(pattern => pattern.toLowerCase()));
}

/** Detects a route that applies to the main host and names no path or query. */
function hasCatchAllException({routes, creatorUrl}: PlatformConfig): boolean {
  const mainHost = getHost(creatorUrl);
  const exceptions = Object.values({
    ...routes,
    feed: [],
    shortVideo: [],
  }).flat();
  return exceptions.some(pattern => {
    const pathIndex = pattern.indexOf('/');
    const literalHost = pattern.slice(0, pathIndex).replace(/^\*\.|\*$/g, '');
    const literalText = pattern.slice(pathIndex).replace(/\{\w+\}|[*/]/g, '');
    return literalText === '' && mainHost.includes(literalHost);
  });
}

/** `url` has passed the schema, which allows no credentials, port or escape in the host. */
function getHost(url: string): string {
  return url.split('/')[2] ?? '';
}

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size < values.length;
}

function includesAll(values: string[], required: string[]): boolean {
  return required.every(value => values.includes(value));
}
