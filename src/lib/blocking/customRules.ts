import type {CustomRule} from '../../types/customRule';
import type {PlatformId} from '../../types/identifiers';
import {
  countCodePoints,
  MAX_RULE_COUNT,
  MAX_RULE_LENGTH,
} from '../../types/inputLimits';
import {getPlatformConfig, getStartUrlTemplates} from '../config/appConfig';
import type {AppConfig, PlatformConfig} from '../config/appConfig';
import {isSignInKind} from './evaluateRoute';
import {findPastedLink} from './links';
import {normalizePath} from './normalizedUrl';
import {parseUrl} from './parseUrl';
import {findRouteKind} from './platformRoutes';
import {isValidSelector} from './selectorSyntax';

// Only these are taken for a host, because handles can contain dots too.
const LEADING_HOST = /^(www\.|[\w.-]+\.(com|net|org)(\/|$))/i;
const WHOLE_PAGE_SELECTOR = /(^|,)([\s>]*(html|body|:root|\*))+\s*(,|$)/i;

export type CustomRuleError =
  | 'empty'
  | 'tooLong'
  | 'tooManyRules'
  | 'duplicate'
  | 'invalidPath'
  | 'otherSite'
  | 'invalidSelector'
  | 'blocksStartUrl'
  | 'blocksSignIn';

export type CustomRuleResult = {pattern: string} | {error: CustomRuleError};

export interface CustomRuleInput {
  config: AppConfig;
  platformId: PlatformId;
  kind: CustomRule['kind'];
  text: string;
  /** The rules of every platform, except the one being edited. */
  otherRules: readonly Pick<CustomRule, 'platformId' | 'kind' | 'pattern'>[];
}

/** Returns the pattern to store for what the user typed. */
export function parseCustomRule({
  config,
  platformId,
  kind,
  text,
  otherRules,
}: CustomRuleInput): CustomRuleResult {
  const input = text.trim();
  if (input === '') {
    return {error: 'empty'};
  }
  if (countCodePoints(input) > MAX_RULE_LENGTH) {
    return {error: 'tooLong'};
  }
  if (otherRules.length >= MAX_RULE_COUNT) {
    return {error: 'tooManyRules'};
  }
  const result =
    kind === 'pathPrefix'
      ? parsePathPrefix(input, config, platformId)
      : parseSelector(input);
  const isDuplicate =
    'pattern' in result &&
    otherRules.some(
      rule =>
        rule.platformId === platformId &&
        rule.kind === kind &&
        rule.pattern === result.pattern,
    );
  return isDuplicate ? {error: 'duplicate'} : result;
}

function parseSelector(input: string): CustomRuleResult {
  // The iOS keyboard replaces straight quotes with typographic ones.
  const pattern = input
    .replace(/[“”]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/\s*[\r\n]\s*/g, ' ');
  if (!isValidSelector(pattern)) {
    return {error: 'invalidSelector'};
  }
  return WHOLE_PAGE_SELECTOR.test(pattern)
    ? {error: 'blocksStartUrl'}
    : {pattern};
}

function parsePathPrefix(
  input: string,
  config: AppConfig,
  platformId: PlatformId,
): CustomRuleResult {
  const link = findPastedLink(input, config);
  if (link ? link.platformId !== platformId : LEADING_HOST.test(input)) {
    return {error: 'otherSite'};
  }
  const platform = getPlatformConfig(config, platformId);
  const url = parseUrl(link?.url ?? `https://${platform.domains[0]}/${input}`);
  if (!url || /[\s*]/.test(input) || (!link && input.includes('://'))) {
    return {error: 'invalidPath'};
  }
  const pattern = url.path;
  if (countCodePoints(pattern) > MAX_RULE_LENGTH) {
    return {error: 'tooLong'};
  }
  const blocksStartUrl = getStartUrlTemplates(config, platformId).some(
    template => hasPathPrefix(parseUrl(template)?.path ?? '', pattern),
  );
  if (blocksStartUrl) {
    return {error: 'blocksStartUrl'};
  }
  return overlapsSignIn(pattern, platform)
    ? {error: 'blocksSignIn'}
    : {pattern};
}

/** Returns whether `prefix` is inside a sign-in route or contains one. */
function overlapsSignIn(prefix: string, platform: PlatformConfig): boolean {
  const routeKind = findRouteKind(
    `https://${platform.domains[0]}${prefix}`,
    platform,
  );
  const signInPaths = platform.routes.signIn
    .filter(route => route.startsWith('/'))
    .map(normalizePath)
    .concat(parseUrl(platform.signInUrl)?.path ?? []);
  return (
    (routeKind !== null && isSignInKind(routeKind)) ||
    signInPaths.some(path => hasPathPrefix(path, prefix))
  );
}

function hasPathPrefix(path: string, prefix: string): boolean {
  return `${path}/`.startsWith(`${prefix}/`);
}
