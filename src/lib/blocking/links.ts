import type {PlatformId} from '../../types/identifiers';
import type {AppConfig} from '../config/appConfig';
import {findUrlInText, parseTypedUrl} from './parseUrl';
import {findPlatformByHost} from './platformRoutes';

const LINK_WITHOUT_SCHEME = /^[\w.-]+([/?#]\S*)?$/;
const TRAILING_PUNCTUATION = /[.,;!?)\]']{1,3}$/;
const GOOGLE_SIGN_IN_HOST = /^accounts\.google\.(com|(com?\.)?[a-z]{2})$/;

export interface PastedLink {
  url: string;
  host: string;
  /** Null when the link is not on a supported platform. */
  platformId: PlatformId | null;
}

/**
 * Returns null when `text` is an ordinary query. A link to a supported platform
 * can lack its scheme or stand inside share text. A link to another site
 * cannot, because `node.js` and `what is https://example.org` are queries.
 */
export function findPastedLink(
  text: string,
  config: AppConfig,
): PastedLink | null {
  const input = text.trim();
  const linkWithScheme = findUrlInText(input);
  const link = LINK_WITHOUT_SCHEME.test(input) ? input : linkWithScheme;
  const url = link && parseTypedUrl(link.replace(TRAILING_PUNCTUATION, ''));
  if (!url) {
    return null;
  }
  const platform = findPlatformByHost(config, url.host);
  return platform || linkWithScheme === input
    ? {url: url.href, host: url.host, platformId: platform?.id ?? null}
    : null;
}

/** Google requires that a web view keeps its own user agent on these hosts. */
export function isGoogleSignInHost(host: string): boolean {
  return GOOGLE_SIGN_IN_HOST.test(host);
}
