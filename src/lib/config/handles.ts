import {findRouteKind} from '../blocking/platformRoutes';
import {decodePath, isHostInDomains} from '../blocking/normalizedUrl';
import {findUrlInText, parseTypedUrl} from '../blocking/parseUrl';
import {compileRoutePattern, matchAnyPattern} from '../blocking/routePatterns';
import type {PlatformConfig} from './appConfig';
import {fillUrlTemplate} from './urlTemplates';

export const MAX_HANDLE_LENGTH = 100;

export type HandleError =
  'empty' | 'tooLong' | 'invalidCharacters' | 'notProfileLink' | 'reserved';

// YouTube and LinkedIn allow letters of any script.
const ACCOUNT_NAME = /^[\w.\u00b7-\u1fff\u3040-\ud7ff-]+$/;
// Copied text often carries zero-width and text-direction marks.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const SERVER_SCRIPT_NAME = /\.(php|naver)$/;
// The only kind of name that is case-sensitive.
const YOUTUBE_CHANNEL_ID = /^UC[\w-]{22}$/;

interface HandleParts {
  /** Empty for an ordinary account. */
  namespace: string;
  name: string;
}

/**
 * Accepts `name`, `@name` or a profile link. A handle in one of the platform's
 * `creatorNamespaces` keeps that prefix, as in `r/pottery`.
 */
export function parseHandle(
  text: string,
  platform: PlatformConfig,
): {handle: string} | {error: HandleError} {
  const input = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
  const parts = input.includes('/')
    ? parseProfileLink(findUrlInText(input) ?? input, platform)
    : {namespace: '', name: input.replace(/^@\s*/, '')};
  if (!parts) {
    return {error: 'notProfileLink'};
  }
  if (parts.name === '') {
    return {error: 'empty'};
  }
  if (parts.name.length > MAX_HANDLE_LENGTH) {
    return {error: 'tooLong'};
  }
  if (!ACCOUNT_NAME.test(parts.name) || /^\.+$/.test(parts.name)) {
    return {error: 'invalidCharacters'};
  }
  const handle = joinHandleParts(parts);
  const routeKind = findRouteKind(buildCreatorUrl(platform, handle), platform);
  return routeKind === 'allowed' ? {handle} : {error: 'reserved'};
}

export function formatHandle(handle: string): string {
  return handle.includes('/') ? handle : `@${handle}`;
}

/** `handle` is a result of `parseHandle`. */
export function buildCreatorUrl(
  platform: PlatformConfig,
  handle: string,
): string {
  const [namespace, name] = handle.split('/');
  return name === undefined
    ? fillUrlTemplate(platform.creatorUrl, handle)
    : fillUrlTemplate(
        `${getCreatorOrigin(platform)}/${namespace}/{handle}`,
        name,
      );
}

function joinHandleParts({namespace, name}: HandleParts): string {
  if (namespace === '') {
    return name.toLowerCase();
  }
  return `${namespace}/${YOUTUBE_CHANNEL_ID.test(name) ? name : name.toLowerCase()}`;
}

/** `link` is a URL, with or without its scheme, or only a path. */
function parseProfileLink(
  link: string,
  platform: PlatformConfig,
): HandleParts | null {
  const isPath = /^(@[^/]*|\w*)\//.test(link);
  const url = parseTypedUrl(
    isPath ? `${getCreatorOrigin(platform)}/${link}` : link,
  );
  if (
    !url ||
    !isHostInDomains(url.host, platform.domains) ||
    findRouteKind(url.href, platform) === 'shortLink'
  ) {
    return null;
  }

  const [firstSegment = '', secondSegment] = decodePath(url.encodedPath);
  const namespace = firstSegment.toLowerCase();
  if (platform.creatorNamespaces.includes(namespace)) {
    return secondSegment ? {namespace, name: secondSegment} : null;
  }
  const name = matchAnyPattern(
    platform.creatorRoutes.map(compileRoutePattern),
    url,
  );
  return name && !SERVER_SCRIPT_NAME.test(name)
    ? {namespace: '', name: name.replace(/^@/, '')}
    : null;
}

function getCreatorOrigin({creatorUrl}: PlatformConfig): string {
  return creatorUrl.slice(0, creatorUrl.indexOf('/', 'https://'.length));
}
