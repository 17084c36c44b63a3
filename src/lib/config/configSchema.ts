import * as z from 'zod';
import {platformIdSchema} from '../../types/fields';
import {PURPOSES} from '../../types/identifiers';
import type {AppConfig} from './appConfig';
import {
  appUrlSchema,
  creatorUrlSchema,
  domainSchema,
  pageUrlSchema,
  routePatternSchema,
  startUrlSchema,
  textSchema,
  videoUrlSchema,
} from './fieldSchemas';

const userAgentSchema = z.enum(['mobile', 'desktop', 'webView']);
const routeListSchema = z.array(routePatternSchema);
const textListSchema = z.array(textSchema);

const capabilityKeySchema = z.object({
  platformId: platformIdSchema,
  purpose: z.enum(PURPOSES),
});

const capabilitySchema = capabilityKeySchema
  .extend({
    tier: z.enum(['free', 'pro']),
    status: z.enum(['available', 'beta', 'unavailable']),
    startUrl: startUrlSchema.nullable(),
    signedOutUrl: startUrlSchema.nullable(),
    requiresProfile: z.boolean(),
    userAgent: userAgentSchema,
    unavailableReason: textSchema.nullable(),
    unavailableReasonTranslations: z
      .object({ko: textSchema, zh: textSchema})
      .nullable(),
  })
  .refine(
    ({status, startUrl}) => (status === 'unavailable') === (startUrl === null),
  );

const platformKeySchema = z.object({id: platformIdSchema});

const platformSchema = platformKeySchema.extend({
  name: textSchema,
  domains: z.array(domainSchema),
  signInUrl: pageUrlSchema,
  signInUserAgent: userAgentSchema,
  creatorUrl: creatorUrlSchema,
  creatorRoutes: routeListSchema,
  creatorNamespaces: textListSchema,
  officialApp: z.object({
    iosUrl: appUrlSchema,
    androidPackages: textListSchema,
  }),
  routes: z.object({
    signInRefused: routeListSchema,
    signIn: routeListSchema.min(1),
    redirector: routeListSchema,
    appLink: routeListSchema,
    allowed: routeListSchema,
    shortVideo: routeListSchema,
    singleVideo: routeListSchema,
    shortLink: routeListSchema,
    messages: routeListSchema,
    feed: routeListSchema,
  }),
  singleVideoSource: z.enum(['messages', 'anyPage']),
  pager: z.object({routes: routeListSchema, selectors: textListSchema}),
  noAutoplayRoutes: routeListSchema,
  appLinkRewrites: z.array(
    z.object({route: routePatternSchema, url: videoUrlSchema}),
  ),
  hidingRules: z.array(
    z.object({
      // The category is only a label, so a newer one must not disable the rule.
      category: z
        .enum(['shortVideoLinks', 'feedLinks', 'recommendations', 'appPrompts'])
        .catch('recommendations'),
      selectors: textListSchema,
      routes: routeListSchema,
    }),
  ),
});

/** Skips the items that fail `keySchema`: a newer server can add platforms and purposes. */
function createKnownItemsSchema<Item>(
  keySchema: z.ZodType,
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform(items => items.filter(item => keySchema.safeParse(item).success))
    .pipe(z.array(itemSchema));
}

export const configSchema = z.object({
  version: z.int().positive(),
  capabilities: createKnownItemsSchema(capabilityKeySchema, capabilitySchema),
  platforms: createKnownItemsSchema(platformKeySchema, platformSchema),
}) satisfies z.ZodType<AppConfig>;
