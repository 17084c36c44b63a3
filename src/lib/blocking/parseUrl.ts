import {URL} from 'whatwg-url-minimum';
import {normalizeUrl} from './normalizedUrl';
import type {NormalizedUrl} from './normalizedUrl';

const MAX_TYPED_URL_LENGTH = 4096;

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
