import type {NormalizedUrl} from './normalizedUrl';

/** A compiled `[host]/path[?name[=value]]`. docs/platforms.md has the syntax. */
export interface RoutePattern {
  hasHost: boolean;
  hostAndPath: RegExp;
  queryName: string;
  /** Empty when any non-empty value matches. */
  queryValue: string;
}

const HOST_TOKENS: Record<string, string> = {
  '*.': '(?:[^/]+\\.)?',
  '.*': '\\.(?:com|(?:com?\\.)?[a-z]{2})',
  '.': '\\.',
};

const PATH_TOKENS: Record<string, string> = {
  '/**': '(?:/[^]*)?',
  '*': '[^/]*',
  '{id}': '([^/]+)',
  '{handle}': '([^/]+)',
  '{locale}': '[a-z]{2}(?:[a-z]?(?:-\\w{2,4})+)?',
  '.': '\\.',
};

/** `source` has passed `routePatternSchema`, so a dot is its only other metacharacter. */
export function compileRoutePattern(source: string): RoutePattern {
  const [address = '', queryName = '', queryValue = ''] = source.split(/[?=]/);
  const pathIndex = address.indexOf('/');
  const host = address
    .slice(0, pathIndex)
    .replace(/\*\.|\.\*?/g, token => HOST_TOKENS[token] ?? token);
  const path = address
    .slice(pathIndex)
    .toLowerCase()
    .replace(/\/$/, '')
    .replace(/\/\*\*|\{\w+\}|[*.]/g, token => PATH_TOKENS[token] ?? token);
  return {
    hasHost: host !== '',
    hostAndPath: new RegExp(`^${host || '[^/]*'}${path}$`),
    queryName,
    queryValue: queryValue.startsWith('{') ? '' : queryValue,
  };
}

/**
 * Returns null when `url` does not match. Otherwise returns the value of the
 * query parameter or of the path placeholder, or '' when there is neither.
 *
 * A site may read any one value of a repeated parameter, so a pattern that
 * blocks needs only one value to match, and any other pattern needs all.
 */
export function matchPattern(
  {hostAndPath, queryName, queryValue}: RoutePattern,
  url: NormalizedUrl,
  isBlocking = false,
): string | null {
  const match = hostAndPath.exec(url.host + url.path);
  if (!match || !queryName) {
    return match && (match[1] ?? '');
  }
  const values = url.query.getAll(queryName);
  const matches = values.filter(value =>
    queryValue ? value === queryValue : value !== '',
  );
  return isBlocking || matches.length === values.length
    ? (matches[0] ?? null)
    : null;
}

/** Returns the result of the first pattern that matches, or null. */
export function matchAnyPattern(
  patterns: readonly RoutePattern[],
  url: NormalizedUrl,
): string | null {
  return (
    patterns
      .map(pattern => matchPattern(pattern, url))
      .find(value => value !== null) ?? null
  );
}
