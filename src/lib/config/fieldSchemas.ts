import * as z from 'zod';

// server/app/config/fields.py declares the same formats for uploads.

const MAX_FIELD_LENGTH = 500;

const DOMAIN = /[a-z0-9-]+(\.[a-z0-9-]+)*\.[a-z]{2,}/.source;
const URL_TEXT = /[\w.~:/?#@!$&()*+,;=%-]*/.source;
const ROUTE_HOST = /(\*\.)?[a-z0-9-]+(\.[a-z0-9-]+)*(\.\*)?/.source;
const ROUTE_SEGMENT =
  /\/([\w@.~:-]+|[\w@.~:-]*(\*|\{id\}|\{handle\})|\{locale\})/.source;
const ROUTE_PATH = `/|(${ROUTE_SEGMENT})+|(${ROUTE_SEGMENT})*/\\*\\*`;
const ROUTE_QUERY = /\?[\w.-]+(=([\w.-]+|\{id\}|\{handle\}|\{url\}))?/.source;

export const textSchema = z
  .string()
  .min(1)
  .max(MAX_FIELD_LENGTH, {abort: true});

function createFormatSchema(pattern: string): z.ZodString {
  return textSchema.regex(new RegExp(`^${pattern}$`));
}

function createUrlSchema(suffixPattern: string): z.ZodString {
  return createFormatSchema(`https://${DOMAIN}/${URL_TEXT}${suffixPattern}`);
}

export const domainSchema = createFormatSchema(DOMAIN);
export const pageUrlSchema = createUrlSchema('');
export const creatorUrlSchema = createUrlSchema(`\\{handle\\}${URL_TEXT}`);
export const videoUrlSchema = createUrlSchema(`\\{id\\}${URL_TEXT}`);
export const startUrlSchema = createUrlSchema(
  `(\\{(query|handle)\\}${URL_TEXT})?`,
);
export const appUrlSchema = createFormatSchema('[a-z][a-z0-9.-]*://');
export const routePatternSchema = createFormatSchema(
  `(${ROUTE_HOST})?(${ROUTE_PATH})(${ROUTE_QUERY})?`,
);
