import type {Ref} from 'react';

export interface BrowserRequest {
  url: string;
  isTopFrame: boolean;
}

export interface BrowserHandle {
  goBack(): void;
  /** Evaluates `script` in the top frame. */
  runScript(script: string): void;
}

/**
 * `startUrl`, `containerId`, `userAgent` and `pageScript` are read at mount.
 * To load `startUrl` again, remount the component with a new `key`.
 */
export interface BrowserProps {
  ref?: Ref<BrowserHandle>;
  startUrl: string;
  /** The UUID of the cookie and storage container. */
  containerId: string;
  /**
   * `mobile` and `desktop` are the system browser's user agents.
   * `webView` is the unmodified one, which identifies an in-app browser.
   */
  userAgent: 'mobile' | 'desktop' | 'webView';
  /** Runs at document start. Must be idempotent. */
  pageScript: string;
  /** Returns whether the request may load. Not called for History API changes. */
  onRequest(request: BrowserRequest): boolean;
  /** Reports each top-frame URL, History API changes included, at least once. */
  onUrlChange(url: string, canGoBack: boolean): void;
  /**
   * Receives `window.ReactNativeWebView.postMessage(data)` from any frame.
   * `sourceUrl` is the frame's origin on Android and its URL on iOS.
   */
  onMessage(data: string, sourceUrl: string): void;
  /** Can precede `onLoadError` for the same load. */
  onLoadEnd(): void;
  onLoadError(): void;
  onRendererCrash(): void;
}

export interface WebContainers {
  /** False when Android's WebView lacks profiles: all containers then share cookies. */
  isIsolationSupported(): boolean;
  /** Deletes cookies and site data. Without isolation it clears every container. */
  clearContainer(containerId: string): Promise<void>;
  /** Writes the container's cookies to disk. */
  flushContainer(containerId: string): Promise<void>;
  /** Call at launch, before any browser mounts: a container in use cannot be removed. */
  removeContainersExcept(containerIds: readonly string[]): Promise<void>;
}
