/** A URL in the form that routes are matched against. */
export interface NormalizedUrl {
  href: string;
  /** Includes the colon. */
  protocol: string;
  /** Lowercase, without a port or a trailing dot. */
  host: string;
  /** A result of `normalizePath`. */
  path: string;
  encodedPath: string;
  query: Pick<URLSearchParams, 'getAll'>;
}

/** What the browser's URL and whatwg-url-minimum's have in common. */
interface ParsedUrl extends Pick<
  URL,
  'href' | 'protocol' | 'hostname' | 'pathname'
> {
  searchParams: NormalizedUrl['query'];
}

export function normalizeUrl(url: ParsedUrl): NormalizedUrl {
  const encodedPath = url.pathname;
  return {
    href: url.href,
    protocol: url.protocol,
    host: url.hostname.toLowerCase().replace(/\.$/, ''),
    path: normalizePath(encodedPath),
    encodedPath,
    query: url.searchParams,
  };
}

/** Returns `path` decoded and lowercase, without doubled or trailing slashes. The root is ''. */
export function normalizePath(path: string): string {
  return ['', ...decodePath(path)].join('/').toLowerCase();
}

/** Returns the non-empty segments of `path`. An encoded slash also separates segments. */
export function decodePath(path: string): string[] {
  return path
    .replace(/(%[\da-f]{2})+/gi, escapes => {
      try {
        return decodeURIComponent(escapes);
      } catch {
        return escapes;
      }
    })
    .split('/')
    .filter(Boolean);
}

export function isWebUrl({protocol}: NormalizedUrl): boolean {
  return protocol === 'https:' || protocol === 'http:';
}

/** Returns whether `host` is one of `domains` or a subdomain of one. */
export function isHostInDomains(
  host: string,
  domains: readonly string[],
): boolean {
  return domains.some(domain => host === domain || host.endsWith(`.${domain}`));
}
