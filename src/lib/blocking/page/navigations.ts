import {cancelEvent, captureEvents} from './events';
import type {PageGuard} from './pageGuard';
import {observeAttachShadow} from './shadowRoots';

// The Navigation API is missing from TypeScript's DOM types and from older WebKit.
interface NavigateEvent extends Event {
  destination: {url: string; sameDocument: boolean};
}

/** Routes every way in which a page can change its URL through `guard`. */
export function interceptNavigations(guard: PageGuard): void {
  interceptClicks(guard);
  interceptHistory(guard);
  interceptNavigationApi(guard);
}

function interceptClicks(guard: PageGuard): void {
  function handleClick(event: Event): void {
    const link = event
      .composedPath()
      .find(target => target instanceof HTMLAnchorElement);
    if (link && (guard.stopAutoplay(link.href) || guard.denyLink(link.href))) {
      cancelEvent(event);
    }
  }

  captureEvents(['click'], handleClick);
  observeAttachShadow(root => {
    // Outside a closed root, composedPath omits the nodes inside it.
    if (root.mode === 'closed') {
      root.addEventListener('click', handleClick, true);
    }
  });
}

function interceptHistory(guard: PageGuard): void {
  for (const method of ['pushState', 'replaceState'] as const) {
    const original = History.prototype[method];
    History.prototype[method] = function (...parameters) {
      if (!guard.stopAutoplay(parameters[2] ?? '')) {
        original.apply(this, parameters);
        guard.checkLocation();
      }
    };
  }
  captureEvents(['popstate', 'pageshow'], guard.checkLocation);
}

function interceptNavigationApi(guard: PageGuard): void {
  const {navigation} = window as {navigation?: EventTarget};
  navigation?.addEventListener('currententrychange', guard.checkLocation);
  navigation?.addEventListener('navigate', event => {
    const {url, sameDocument} = (event as NavigateEvent).destination;
    if (!sameDocument && (guard.stopAutoplay(url) || guard.denyLoad(url))) {
      cancelEvent(event);
    }
  });
}
