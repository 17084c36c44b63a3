import {normalizeUrl} from '../normalizedUrl';
import type {NormalizedUrl} from '../normalizedUrl';
import {compileRoutePattern, matchAnyPattern} from '../routePatterns';

/** Resolves `url` against the current page. Returns null when it is unparsable. */
export function resolveUrl(url: string | URL): NormalizedUrl | null {
  try {
    return normalizeUrl(new URL(url, location.href));
  } catch {
    return null;
  }
}

export function matchRoutes(
  routes: string[],
  url: string | URL,
): string | null {
  const resolvedUrl = resolveUrl(url);
  return (
    resolvedUrl && matchAnyPattern(routes.map(compileRoutePattern), resolvedUrl)
  );
}
