import {createRef} from 'react';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {NavigationDecision} from '../../lib/blocking/decisions';
import {evaluateNavigation} from '../../lib/blocking/evaluateNavigation';
import {parsePageMessage} from '../../lib/blocking/pageMessages';
import {buildLoadUrlScript} from '../../lib/blocking/pageScript';
import type {
  BrowserHandle,
  BrowserProps,
  BrowserRequest,
} from '../../lib/services/browser';
import {reducePage, type PageEvent} from '../../lib/sessions/pageReducer';
import {
  createPageState,
  getBackTarget,
  hasWebView,
  type PageOptions,
  type PageState,
} from '../../lib/sessions/pageState';

type BrowserHandlers = Omit<
  BrowserProps,
  'ref' | 'startUrl' | 'containerId' | 'userAgent' | 'pageScript'
>;

/**
 * Connects a web view to `reducePage`. The state lives outside React because
 * a request needs a synchronous answer that reflects every earlier event.
 */
export class PageController {
  readonly state: StoreApi<PageState>;
  readonly browserRef = createRef<BrowserHandle>();

  constructor(options: PageOptions) {
    this.state = createStore(() => createPageState(options));
  }

  dispatchEvent(event: PageEvent): void {
    this.state.setState(state => reducePage(state, event), true);
  }

  /** Returns false when there is nothing to go back to. */
  goBack(): boolean {
    const target = getBackTarget(this.state.getState());
    if (target === 'previousPage') {
      this.browserRef.current?.goBack();
    }
    if (target === 'startPage') {
      this.dispatchEvent({type: 'restarted'});
    }
    return target !== null;
  }

  /**
   * A discarded web view reports events until React unmounts it. Dropping
   * them is what makes an attempt count once, however many layers report it.
   */
  createHandlers(mountId: number): BrowserHandlers {
    const isCurrent = (): boolean => {
      const {mount, status} = this.state.getState();
      return mount.id === mountId && hasWebView(status);
    };
    const createHandler = (event: PageEvent) => (): void => {
      if (isCurrent()) {
        this.dispatchEvent(event);
      }
    };
    return {
      // Checked twice: an allowed request can discard this web view, as Google's sign-in does.
      onRequest: request =>
        isCurrent() && this.handleRequest(request) && isCurrent(),
      onUrlChange: (url, hasHistory) =>
        isCurrent() && this.handleUrlChange(url, hasHistory),
      onMessage: (data, sourceUrl) =>
        isCurrent() && this.handleMessage(data, sourceUrl),
      onLoadEnd: createHandler({type: 'loadEnded'}),
      onLoadError: createHandler({type: 'failed', status: 'loadError'}),
      onRendererCrash: createHandler({type: 'failed', status: 'rendererCrash'}),
    };
  }

  private handleRequest({url, isTopFrame}: BrowserRequest): boolean {
    const decision = this.evaluateUrl(url, isTopFrame);
    if (isTopFrame) {
      this.dispatchEvent({type: 'attempted', url, decision});
      this.followRewrite(decision);
    }
    return decision.action === 'allow';
  }

  private handleUrlChange(url: string, hasHistory: boolean): void {
    const decision = this.evaluateUrl(url, true);
    this.dispatchEvent({type: 'committed', url, decision, hasHistory});
    this.followRewrite(decision);
  }

  private handleMessage(data: string, sourceUrl: string): void {
    const {policy, navigationState, url: pageUrl} = this.state.getState();
    // Android reports only the origin, which matches no sign-in route of another site.
    const url = pageUrl.startsWith(`${sourceUrl}/`) ? pageUrl : sourceUrl;
    const decision = parsePageMessage(data, url, policy, navigationState);
    if (decision) {
      this.dispatchEvent({type: 'attempted', url, decision});
    }
  }

  private evaluateUrl(url: string, isTopFrame: boolean): NavigationDecision {
    const {policy, navigationState} = this.state.getState();
    return evaluateNavigation(url, policy, {
      state: navigationState,
      isTopFrame,
    });
  }

  private followRewrite(decision: NavigationDecision): void {
    if (decision.action === 'rewrite') {
      this.browserRef.current?.runScript(buildLoadUrlScript(decision.url));
    }
  }
}
