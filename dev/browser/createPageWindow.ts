import type {MemoryStorage} from './MemoryStorage';

export type HistoryMode = 'push' | 'replace';

/** The parts of a web view that a page can reach. URLs are the platform's. */
export interface PageHost {
  getUrl(): URL;
  loadUrl(url: string, mode: HistoryMode): void;
  /** A History API change, which loads no document. */
  changeUrl(url: string, mode: HistoryMode): void;
  goBack(): void;
  postMessage(data: string): void;
  getSessionStorage(): MemoryStorage;
}

const URL_PARTS = [
  'origin',
  'protocol',
  'host',
  'hostname',
  'pathname',
  'search',
  'hash',
] as const;

function createLocation(host: PageHost): object {
  const location = {
    get href(): string {
      return host.getUrl().href;
    },
    set href(url: string) {
      host.loadUrl(url, 'push');
    },
    assign: (url: string) => host.loadUrl(url, 'push'),
    replace: (url: string) => host.loadUrl(url, 'replace'),
    reload: () => host.loadUrl(host.getUrl().href, 'replace'),
    toString: () => host.getUrl().href,
  };
  for (const part of URL_PARTS) {
    Object.defineProperty(location, part, {get: () => host.getUrl()[part]});
  }
  return location;
}

export interface PageWindow {
  window: Window;
  evaluateScript(script: string): void;
}

/**
 * Makes a blank loopback frame look like a top-level page at the host's URL.
 * `location` and `top` cannot be redefined, so scripts receive them as
 * parameters, together with a `window` proxy that agrees with them.
 */
export function createPageWindow(
  frameWindow: Window & typeof globalThis,
  host: PageHost,
): PageWindow {
  const createUrlSetter =
    (mode: HistoryMode) =>
    (_state: unknown, _title: string, url?: string | URL | null): void =>
      host.changeUrl(String(url ?? ''), mode);
  Object.assign(frameWindow.History.prototype, {
    pushState: createUrlSetter('push'),
    replaceState: createUrlSetter('replace'),
    back: () => host.goBack(),
  });
  Object.assign(frameWindow, {
    ReactNativeWebView: {postMessage: (data: string) => host.postMessage(data)},
  });

  const window = new Proxy({} as Window, {
    has: (_target, name) => name in frameWindow,
    set: (_target, name, value) => Reflect.set(frameWindow, name, value),
    get: (_target, name): unknown => {
      const value =
        Reflect.get(globals, name) ?? Reflect.get(frameWindow, name);
      const isMethod = typeof value === 'function' && !value.prototype;
      return isMethod ? value.bind(frameWindow) : value;
    },
  });
  const globals = {
    location: createLocation(host),
    sessionStorage: host.getSessionStorage(),
    window,
    self: window,
    top: window,
    parent: window,
    globalThis: window,
  };

  return {
    window,
    evaluateScript: script => {
      const runScript = new frameWindow.Function(
        ...Object.keys(globals),
        script,
      );
      runScript(...Object.values(globals));
    },
  };
}
