import {URL} from 'whatwg-url-minimum';
import {normalizeUrl} from './normalizedUrl';
import type {NormalizedUrl} from './normalizedUrl';

const MAX_TYPED_URL_LENGTH = 4096;
// Share text follows a link with a space, a quote or full-width punctuation.
const URL_IN_TEXT =
  /https?:\/\/[^\s<>"\u200b-\u206f\u3000-\u303f\uff00-\uffef]+/i;

/** Returns null when `text` is not an absolute URL. */
export function parseUrl(text: string): NormalizedUrl | null {
  const url = URL.parse(text);
  return url && normalizeUrl(url);
}

/** Parses a web address as users type or paste it: the scheme is optional. */
export function parseTypedUrl(text: string): NormalizedUrl | null {
  if (text.length > MAX_TYPED_URL_LENGTH) {
    return null;
  }
  return parseUrl(/^https?:\/\//i.test(text) ? text : `https://${text}`);
}

/** Returns the first http: or https: address in `text`, or null. */
export function findUrlInText(text: string): string | null {
  return URL_IN_TEXT.exec(text)?.[0] ?? null;
}
