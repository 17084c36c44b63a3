import type {CustomRule} from '../../types/customRule';
import type {PlatformId} from '../../types/identifiers';
import {countCodePoints, MAX_QUERY_LENGTH} from '../../types/inputLimits';
import type {BlockReason} from '../blocking/decisions';
import {evaluateNavigation} from '../blocking/evaluateNavigation';
import {findPastedLink} from '../blocking/links';
import {createNavigationPolicy} from '../blocking/navigationPolicy';
import {
  getPlatformConfig,
  type AppConfig,
  type Capability,
} from '../config/appConfig';
import {parseHandle, type HandleError} from '../config/handles';
import {buildStartUrl, getRequiredInput} from '../config/startUrl';

export type StartError =
  | 'emptyQuery'
  | 'queryTooLong'
  | 'otherSite'
  | 'cannotOpen'
  | HandleError
  | BlockReason;

export type StartResult =
  | {kind: 'session'; startUrl: string; query?: string; handle?: string}
  | {kind: 'otherPlatform'; platformId: PlatformId; link: string}
  | {kind: 'error'; error: StartError};

interface StartInput {
  config: AppConfig;
  capability: Capability;
  isSignedIn: boolean;
  /** The query, link or handle, as typed. */
  text: string;
  customRules: readonly CustomRule[];
}

/** Decides where a session for the user's input starts, or why it cannot. */
export function resolveStart(input: StartInput): StartResult {
  const {config, capability, isSignedIn} = input;
  const text = input.text.trim();
  const requiredInput = getRequiredInput(capability, isSignedIn);

  if (requiredInput === 'query') {
    const link = findPastedLink(text, config);
    return link ? evaluateStartUrl(link.url, input) : resolveQuery(text, input);
  }
  if (
    requiredInput !== 'none' ||
    (capability.purpose === 'following' && text !== '')
  ) {
    const result = parseHandle(
      text,
      getPlatformConfig(config, capability.platformId),
    );
    return 'error' in result
      ? {kind: 'error', error: result.error}
      : resolveTemplate(result, input);
  }
  return resolveTemplate({}, input);
}

function resolveQuery(text: string, input: StartInput): StartResult {
  const query = text.replace(/\s+/g, ' ');
  if (query === '') {
    return {kind: 'error', error: 'emptyQuery'};
  }
  if (countCodePoints(query) > MAX_QUERY_LENGTH) {
    return {kind: 'error', error: 'queryTooLong'};
  }
  return resolveTemplate({query}, input);
}

function resolveTemplate(
  values: {query?: string; handle?: string},
  input: StartInput,
): StartResult {
  const {config, isSignedIn} = input;
  const {platformId, purpose} = input.capability;
  const url = buildStartUrl({
    config,
    platformId,
    purpose,
    isSignedIn,
    ...values,
  });
  if (url === null) {
    return {kind: 'error', error: 'cannotOpen'};
  }
  const result = evaluateStartUrl(url, input);
  return result.kind === 'session' ? {...result, ...values} : result;
}

function evaluateStartUrl(
  url: string,
  {config, capability, customRules}: StartInput,
): StartResult {
  const {platformId, purpose} = capability;
  const policy = createNavigationPolicy({
    config,
    platformId,
    purpose,
    customRules,
  });
  const decision = evaluateNavigation(url, policy);
  switch (decision.action) {
    case 'allow':
      return {kind: 'session', startUrl: url};
    case 'rewrite':
      return {kind: 'session', startUrl: decision.url};
    case 'block':
      return {kind: 'error', error: decision.reason};
    case 'external':
      if (decision.platform && !decision.platform.blockReason) {
        return {
          kind: 'otherPlatform',
          platformId: decision.platform.id,
          link: decision.url,
        };
      }
      return {
        kind: 'error',
        error: decision.platform?.blockReason ?? 'otherSite',
      };
    default:
      return {kind: 'error', error: 'cannotOpen'};
  }
}
