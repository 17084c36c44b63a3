import {createNavigationPolicy} from '../../src/lib/blocking/navigationPolicy';
import type {
  NavigationPolicy,
  NavigationPolicyOptions,
} from '../../src/lib/blocking/navigationPolicy';
import {bundledConfig} from '../../src/lib/config/bundledConfig';
import type {PlatformId} from '../../src/types/identifiers';

/** The policy of a Search session on the bundled config. */
export function buildPolicy(
  platformId: PlatformId,
  overrides: Partial<NavigationPolicyOptions> = {},
): NavigationPolicy {
  return createNavigationPolicy({
    config: bundledConfig,
    platformId,
    purpose: 'search',
    ...overrides,
  });
}
