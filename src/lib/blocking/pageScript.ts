import type {NavigationPolicy} from './navigationPolicy';
import type {PageRules} from './pageRules';
import {
  GUARD_PAGE_CODE,
  GUARD_PAGE_WITH_PAGER_CODE,
  PAUSE_PAGE_CODE,
} from './pageCode.generated';
import {getPageRouteLists} from './platformRoutes';

// Each script ends in `true` because iOS reports an error for a result that it
// cannot serialize.

/** Pauses audio and video until the next input, and leaves full screen and picture-in-picture. */
export const PAUSE_MEDIA_SCRIPT = `(()=>{${PAUSE_PAGE_CODE}})();true;`;

/** Returns the document-start script, whose source is page/guardPage.ts. */
export function buildPageScript(policy: NavigationPolicy): string {
  const {routes, pager} = policy.platform;
  const hasPager = routes.singleVideo.length > 0 || pager.routes.length > 0;
  const code = hasPager ? GUARD_PAGE_WITH_PAGER_CODE : GUARD_PAGE_CODE;
  return `(PAGE_RULES=>{${code}})(${serializeLiteral(buildPageRules(policy))});true;`;
}

export function buildLoadUrlScript(url: string): string {
  return `location.assign(${serializeLiteral(url)});true;`;
}

function buildPageRules({
  platform,
  restrictions,
  initialState,
  customSelectors,
}: NavigationPolicy): PageRules {
  const {domains, hidingRules, pager, noAutoplayRoutes} = platform;
  return {
    domains,
    routeLists: getPageRouteLists(platform),
    restrictions,
    initialState,
    selectors: hidingRules
      .filter(({routes}) => routes.length === 0)
      .flatMap(({selectors}) => selectors)
      .concat(customSelectors),
    scopedSelectors: hidingRules
      .filter(({routes}) => routes.length > 0)
      .map(({routes, selectors}) => ({routes, selectors})),
    pager,
    noAutoplayRoutes,
  };
}

/** Escapes `<` so that the literal is also safe inside a script element. */
function serializeLiteral(value: PageRules | string): string {
  return JSON.stringify(value).replace(/</g, '\\u003c');
}
