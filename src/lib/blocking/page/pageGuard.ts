import type {AllowDecision, DenyDecision, PageReport} from '../decisions';
import {evaluateRoute, isSignInKind} from '../evaluateRoute';
import {PAGE_MESSAGE_SOURCE} from '../pageRules';
import type {PageRules} from '../pageRules';
import {compileRouteTable, findRoute, isHandoffKind} from '../routeTable';
import {installAutoplayGuard} from './autoplayGuard';
import {captureEvents} from './events';
import {installHidingSheet} from './hidingSheet';
import {pauseMedia} from './media';
import {createPagerGuard} from './pagerGuard';
import type {PagerScope} from './pagerGuard';
import {matchRoutes, resolveUrl} from './pageUrl';
import {loadState, saveState} from './stateStorage';

/** Defined at compile time, so that a platform without a pager gets none of its code. */
declare const HAS_PAGER: boolean;

interface WebViewWindow {
  ReactNativeWebView?: {postMessage(data: string): void};
}

/** The functions that take a `url` return whether to cancel the navigation to it. */
export interface PageGuard {
  /** Applies the rules of the current URL. */
  checkLocation(): void;
  /** Reapplies whatever a change to the document can have undone, in constant time. */
  refresh(): void;
  denyLink(url: string): boolean;
  /** Also hides the document: the site may have rendered `url` already. */
  denyLoad(url: string): boolean;
  stopAutoplay(url: string | URL): boolean;
}

export function createPageGuard(rules: PageRules): PageGuard {
  const routeTable = compileRouteTable(rules.domains, rules.routeLists);
  const sheet = installHidingSheet();
  const setPagerScope = HAS_PAGER
    ? createPagerGuard(rules.pager.selectors, () =>
        hideDocument({action: 'block', reason: 'shortVideo'}),
      )
    : null;
  let state = rules.initialState;
  let checkedUrl = '';
  let isHidden = false;

  /** Returns null for a URL that leaves the platform: the app decides on those. */
  function evaluateUrl(href: string): AllowDecision | DenyDecision | null {
    const url = resolveUrl(href);
    const route = url && findRoute(url, routeTable);
    return route && !isHandoffKind(route.kind)
      ? evaluateRoute(url, route, rules.restrictions, loadState(state))
      : null;
  }

  function denyUrl(
    url: string,
    onDeny: (decision: DenyDecision) => void,
  ): boolean {
    const decision = evaluateUrl(url);
    if (!decision || decision.action === 'allow') {
      return false;
    }
    onDeny(decision);
    return true;
  }

  function hideDocument(decision: DenyDecision): void {
    if (!isHidden) {
      isHidden = true;
      sheet.setSelectors([':root']);
      pauseMedia();
      postDecision(
        decision,
        navigator.userActivation.hasBeenActive ? undefined : 'redirect',
      );
    }
  }

  function showDocument(decision: AllowDecision | null): void {
    isHidden = false;
    const appliesRules = decision && !isSignInKind(decision.routeKind);
    sheet.setSelectors(appliesRules ? getCurrentSelectors(rules) : []);
    setPagerScope?.(appliesRules ? getPagerScope(decision, rules) : 'none');
  }

  function checkLocation(): void {
    // A document that was hidden under an allowed URL stays hidden under it.
    if (isHidden && location.href === checkedUrl) {
      return;
    }
    checkedUrl = location.href;
    const decision = evaluateUrl(checkedUrl);
    if (decision && decision.action !== 'allow') {
      hideDocument(decision);
      return;
    }
    if (decision) {
      state = decision.state;
      saveState(state);
    }
    showDocument(decision);
  }

  captureEvents(['play'], () => isHidden && pauseMedia());

  return {
    checkLocation,
    refresh() {
      if (location.href !== checkedUrl) {
        checkLocation();
      }
      sheet.reattach();
    },
    denyLink: url => denyUrl(url, decision => postDecision(decision, 'link')),
    denyLoad: url => denyUrl(url, hideDocument),
    stopAutoplay: installAutoplayGuard(rules.noAutoplayRoutes),
  };
}

function postDecision(
  decision: DenyDecision,
  trigger: PageReport['trigger'],
): void {
  (window as WebViewWindow).ReactNativeWebView?.postMessage(
    JSON.stringify({source: PAGE_MESSAGE_SOURCE, ...decision, trigger}),
  );
}

function isCurrentRoute({routes}: {routes: string[]}): boolean {
  return matchRoutes(routes, location.href) !== null;
}

function getCurrentSelectors(rules: PageRules): string[] {
  return [rules, ...rules.scopedSelectors.filter(isCurrentRoute)].flatMap(
    ({selectors}) => selectors,
  );
}

function getPagerScope(
  {routeKind}: AllowDecision,
  {pager}: PageRules,
): PagerScope {
  if (routeKind === 'singleVideo') {
    return 'document';
  }
  return isCurrentRoute(pager) ? 'elements' : 'none';
}
