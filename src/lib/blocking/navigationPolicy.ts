import type {CustomRule} from '../../types/customRule';
import type {PlatformId, Purpose} from '../../types/identifiers';
import {getPlatformConfig} from '../config/appConfig';
import type {AppConfig, PlatformConfig} from '../config/appConfig';
import type {NavigationState} from './decisions';
import type {Confinement, Restrictions} from './evaluateRoute';
import {normalizePath} from './normalizedUrl';

export interface NavigationPolicyOptions {
  config: AppConfig;
  platformId: PlatformId;
  /** Absent in the sign-in browser. */
  purpose?: Purpose;
  /** Disabled rules and those of other platforms are skipped. */
  customRules?: readonly Omit<CustomRule, 'id'>[];
  confinement?: Confinement;
}

export interface NavigationPolicy {
  config: AppConfig;
  platform: PlatformConfig;
  restrictions: Restrictions;
  customSelectors: string[];
  /** The state on the purpose's start page. */
  initialState: NavigationState;
}

export function createNavigationPolicy({
  config,
  platformId,
  purpose,
  customRules = [],
  confinement = 'none',
}: NavigationPolicyOptions): NavigationPolicy {
  const platform = getPlatformConfig(config, platformId);
  const activeRules = customRules.filter(
    rule => rule.enabled && rule.platformId === platformId,
  );
  return {
    config,
    platform,
    restrictions: {
      confinement,
      singleVideoSource: platform.singleVideoSource,
      pathPrefixes: activeRules
        .filter(({kind}) => kind === 'pathPrefix')
        .map(({pattern}) => `${normalizePath(pattern)}/`),
    },
    customSelectors: activeRules
      .filter(({kind}) => kind === 'cssSelector')
      .map(({pattern}) => pattern),
    initialState: {
      routeKind: purpose === 'messages' ? 'messages' : 'page',
      videoId: '',
    },
  };
}
