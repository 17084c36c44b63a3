import type {PlatformId} from '../../src/types/identifiers';
import {renderLayout} from './engine/layout';
import {buildElement, type PageActions} from './engine/nodes';
import {matchRoute} from './engine/router';
import type {MockSite} from './engine/site';
import {STYLESHEET} from './engine/stylesheet';

/** What a real site gets from its server. */
export interface MockBackend {
  /** The origin that serves `public/mock-media/`. */
  mediaOrigin: string;
  getAccount(platformId: PlatformId): string | null;
  saveAccount(platformId: PlatformId, account: string): Promise<void>;
}

/** Returns the link that a click activates, also inside a shadow root. */
export function findClickedLink(event: Event): HTMLAnchorElement | undefined {
  return event
    .composedPath()
    .find((node): node is HTMLAnchorElement => (node as Node).nodeName === 'A');
}

/** Runs `site` as a single-page app in `window`, whose document has an empty body. */
export function startMockSite(
  site: MockSite,
  window: Window,
  backend: MockBackend,
): void {
  const {document, history, location} = window;

  const actions: PageActions = {
    navigate: href => {
      const url = new URL(href, location.href);
      if (url.origin === location.origin) {
        history.pushState(null, '', url.href);
        // Like a real router, this renders even when pushState was suppressed.
        renderUrl(url);
      } else {
        location.assign(url.href);
      }
    },
    replaceUrl: href => history.replaceState(null, '', href),
    showOverlay: node =>
      document.body.append(buildElement(node, document, actions)),
    signIn: account => backend.saveAccount(site.id, account),
  };

  function renderUrl(url: URL): void {
    const route = matchRoute(site, url);
    const account = backend.getAccount(site.id);
    if (route.access === 'private' && account === null) {
      location.replace(site.urls.signIn);
      return;
    }
    const {mediaOrigin} = backend;
    const page = {site, url, params: route.params, account, mediaOrigin};
    document.body.replaceChildren(
      buildElement(renderLayout(page, route), document, actions),
    );
    window.scrollTo(0, 0);
  }

  document.addEventListener('click', event => {
    const link = findClickedLink(event);
    if (!event.defaultPrevented && link?.origin === location.origin) {
      event.preventDefault();
      actions.navigate(link.href);
    }
  });
  window.addEventListener('popstate', () => renderUrl(new URL(location.href)));

  const style = document.createElement('style');
  style.textContent = STYLESHEET;
  document.head.append(style);
  document.title = `Mock ${site.name}`;
  renderUrl(new URL(location.href));
}
