import type {BrowserHandle, BrowserProps} from '../../src/lib/services/browser';
import {matchRoute} from '../mockSites/engine/router';
import type {MockSite} from '../mockSites/engine/site';
import {findMockSite} from '../mockSites/mockSites';
import {
  findClickedLink,
  type MockBackend,
  startMockSite,
} from '../mockSites/startMockSite';
import type {Phone} from '../phone/Phone';
import {
  createPageWindow,
  type HistoryMode,
  type PageHost,
  type PageWindow,
} from './createPageWindow';
import {MemoryStorage} from './MemoryStorage';

const LOAD_DELAY_MS = 150;
const SLOW_LOAD_DELAY_MS = 60_000;

interface HistoryEntry {
  url: string;
  /** The previous entry belongs to the same document. */
  isSameDocument: boolean;
}

/** A web view over the mock sites. Each document gets a new blank frame in `container`. */
export class MockWebView implements BrowserHandle, PageHost {
  private readonly container: HTMLElement;
  private readonly phone: Phone;
  private readonly getProps: () => BrowserProps;
  private readonly mountProps: BrowserProps;
  private readonly backend: MockBackend;
  private readonly entries: HistoryEntry[] = [];
  private readonly storageByOrigin: Record<string, MemoryStorage> = {};
  private page: PageWindow | null = null;
  private loadTimer: ReturnType<typeof setTimeout> | undefined;
  private isDestroyed = false;

  constructor(
    container: HTMLElement,
    phone: Phone,
    getProps: () => BrowserProps,
  ) {
    this.container = container;
    this.phone = phone;
    this.getProps = getProps;
    this.mountProps = getProps();

    const {containerId, startUrl} = this.mountProps;
    this.backend = {
      mediaOrigin: location.origin,
      getAccount: platformId =>
        phone.webContainers.getCookie(containerId, platformId),
      saveAccount: async (platformId, account) =>
        phone.webContainers.setCookie(containerId, platformId, account),
    };
    // Android does not report the first load as a request.
    if (phone.device.os === 'android') {
      this.startLoad(startUrl, 'push');
    } else {
      this.loadUrl(startUrl, 'push');
    }
  }

  getUrl(): URL {
    return new URL(this.entries.at(-1)?.url ?? this.mountProps.startUrl);
  }

  getSessionStorage(): MemoryStorage {
    return (this.storageByOrigin[this.getUrl().origin] ??= new MemoryStorage());
  }

  loadUrl(href: string, mode: HistoryMode): void {
    const url = new URL(href, this.getUrl()).href;
    this.dispatchEvent(({onRequest}) => {
      if (onRequest({url, isTopFrame: true}) && url.startsWith('http')) {
        this.startLoad(url, mode);
      }
    });
  }

  changeUrl(href: string, mode: HistoryMode): void {
    const url = new URL(href, this.getUrl()).href;
    const replacedEntry = mode === 'replace' ? this.entries.pop() : undefined;
    this.entries.push({isSameDocument: true, ...replacedEntry, url});
    this.commitUrl();
  }

  goBack(): void {
    if (this.entries.length < 2) {
      return;
    }
    if (this.entries.pop()?.isSameDocument) {
      this.commitUrl();
      this.page?.window.dispatchEvent(new PopStateEvent('popstate'));
    } else {
      this.startLoad(this.getUrl().href, 'replace');
    }
  }

  postMessage(data: string): void {
    const {origin, href} = this.getUrl();
    const sourceUrl = this.phone.device.os === 'android' ? origin : href;
    this.dispatchEvent(({onMessage}) => onMessage(data, sourceUrl));
  }

  runScript(script: string): void {
    this.page?.evaluateScript(script);
  }

  crashRenderer(): void {
    this.closeDocument();
    this.dispatchEvent(({onRendererCrash}) => onRendererCrash());
  }

  destroy(): void {
    this.isDestroyed = true;
    this.closeDocument();
  }

  /** Asynchronous, like events from a native view. */
  private dispatchEvent(callback: (props: BrowserProps) => void): void {
    setTimeout(() => {
      if (!this.isDestroyed) {
        callback(this.getProps());
      }
    }, 0);
  }

  private startLoad(url: string, mode: HistoryMode): void {
    const isSlow = this.phone.settings.pageLoad === 'slow';
    clearTimeout(this.loadTimer);
    this.loadTimer = setTimeout(
      () => this.finishLoad(new URL(url), mode),
      isSlow ? SLOW_LOAD_DELAY_MS : LOAD_DELAY_MS,
    );
  }

  private finishLoad(url: URL, mode: HistoryMode): void {
    const {network, pageLoad} = this.phone.settings;
    const site = findMockSite(url);
    if (!site || network === 'offline' || pageLoad === 'error') {
      this.closeDocument();
      this.dispatchEvent(({onLoadEnd}) => onLoadEnd());
      this.dispatchEvent(({onLoadError}) => onLoadError());
      return;
    }

    const isSignedOut = this.backend.getAccount(site.id) === null;
    if (pageLoad === 'redirectToFeed' && url.href !== site.urls.home) {
      this.loadUrl(site.urls.home, mode);
    } else if (isSignedOut && matchRoute(site, url).access === 'private') {
      this.loadUrl(site.urls.signIn, mode);
    } else {
      if (mode === 'replace') {
        this.entries.pop();
      }
      this.entries.push({url: url.href, isSameDocument: false});
      this.openDocument(site);
      this.dispatchEvent(({onLoadEnd}) => onLoadEnd());
    }
  }

  private openDocument(site: MockSite): void {
    const frame = document.createElement('iframe');
    frame.title = 'Mock site';
    frame.style.cssText =
      'position: absolute; width: 100%; height: 100%; border: 0';
    this.container.replaceChildren(frame);

    const frameWindow = frame.contentWindow as Window & typeof globalThis;
    this.page = createPageWindow(frameWindow, this);
    frameWindow.document.write('<!doctype html><html lang="en"><head><base>');
    this.commitUrl();
    this.page.evaluateScript(this.mountProps.pageScript);
    frameWindow.document.write('</head><body>');
    startMockSite(site, this.page.window, this.backend);
    frameWindow.document.close();

    // The default action of a link would leave the loopback origin.
    frameWindow.addEventListener('click', event => {
      const link = findClickedLink(event);
      if (link && !event.defaultPrevented) {
        event.preventDefault();
        this.loadUrl(link.href, 'push');
      }
    });
  }

  private closeDocument(): void {
    clearTimeout(this.loadTimer);
    this.page = null;
    this.container.replaceChildren();
  }

  /** The `base` element makes relative links resolve against the platform URL. */
  private commitUrl(): void {
    const {href} = this.getUrl();
    const canGoBack = this.entries.length > 1;
    this.page?.window.document
      .querySelector('base')
      ?.setAttribute('href', href);
    this.dispatchEvent(({onUrlChange}) => onUrlChange(href, canGoBack));
  }
}
