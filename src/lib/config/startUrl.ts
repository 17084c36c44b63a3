import type {PlatformId, Purpose} from '../../types/identifiers';
import {countCodePoints, MAX_QUERY_LENGTH} from '../../types/inputLimits';
import {findRouteKind} from '../blocking/platformRoutes';
import {getCapability, getPlatformConfig} from './appConfig';
import type {AppConfig, Capability, PlatformConfig} from './appConfig';
import {buildCreatorUrl, parseHandle} from './handles';
import {fillUrlTemplate} from './urlTemplates';

export type RequiredInput = 'none' | 'query' | 'creatorHandle' | 'ownHandle';

export interface StartUrlOptions {
  config: AppConfig;
  platformId: PlatformId;
  purpose: Purpose;
  /** Whether the session uses a profile instead of the guest container. */
  isSignedIn: boolean;
  query?: string;
  /** Under Following, a handle opens that creator instead of the followed feed. */
  handle?: string;
}

export function getRequiredInput(
  capability: Capability,
  isSignedIn: boolean,
): RequiredInput {
  const template = getTemplate(capability, isSignedIn);
  if (template?.includes('{query}')) {
    return 'query';
  }
  if (template?.includes('{handle}')) {
    return capability.purpose === 'profile' ? 'ownHandle' : 'creatorHandle';
  }
  return 'none';
}

/**
 * Returns null when the purpose is unavailable, when its input is missing or
 * invalid, and when the built-in rules block the resulting URL.
 */
export function buildStartUrl(options: StartUrlOptions): string | null {
  const {config, platformId, purpose, isSignedIn} = options;
  const platform = getPlatformConfig(config, platformId);
  const template = getTemplate(
    getCapability(config, platformId, purpose),
    isSignedIn,
  );
  const url = template && resolveTemplate(template, platform, options);
  if (!url) {
    return null;
  }
  const routeKind = findRouteKind(url, platform);
  return routeKind === 'allowed' || routeKind === 'messages' ? url : null;
}

function getTemplate(
  {status, startUrl, signedOutUrl}: Capability,
  isSignedIn: boolean,
): string | null {
  if (status === 'unavailable') {
    return null;
  }
  return isSignedIn ? startUrl : (signedOutUrl ?? startUrl);
}

function resolveTemplate(
  template: string,
  platform: PlatformConfig,
  {purpose, query = '', handle = ''}: StartUrlOptions,
): string | null {
  const opensCreator = purpose === 'following' && handle.trim() !== '';
  if (opensCreator || template.includes('{handle}')) {
    const result = parseHandle(handle, platform);
    if ('error' in result) {
      return null;
    }
    return opensCreator
      ? buildCreatorUrl(platform, result.handle)
      : fillUrlTemplate(template, result.handle);
  }
  if (template.includes('{query}')) {
    const queryLength = countCodePoints(query.trim());
    return queryLength > 0 && queryLength <= MAX_QUERY_LENGTH
      ? fillUrlTemplate(template, query.trim())
      : null;
  }
  return template;
}
