import type {NavigationState} from './decisions';
import type {Restrictions} from './evaluateRoute';
import type {RouteLists} from './routeTable';

/** Tells the page script's messages from those that a site posts for its own app. */
export const PAGE_MESSAGE_SOURCE = 'errand';

export interface ScopedSelectors {
  selectors: string[];
  routes: string[];
}

/** The JSON argument of the page script. */
export interface PageRules {
  domains: string[];
  routeLists: RouteLists;
  restrictions: Restrictions;
  initialState: NavigationState;
  /** Hidden on every route except sign-in. */
  selectors: string[];
  scopedSelectors: ScopedSelectors[];
  pager: ScopedSelectors;
  noAutoplayRoutes: string[];
}
