import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import {Platform, View} from 'react-native';
import type {BrowserProps} from '../src/lib/services/browser';

export const BROWSER_TEST_ID = 'fake-browser';

/** A web view without pages. It reports events in the order of the Jest project's operating system. */
export class FakeBrowser {
  /** The `startUrl` of every mount, in order. */
  readonly startUrls: string[] = [];
  /** Every script passed to `runScript`, in order. */
  readonly scripts: string[] = [];
  /** Server-side redirects, from URL to URL. */
  readonly redirects = new Map<string, string>();
  /** How the next loads end. */
  loadOutcome: 'success' | 'error' | 'pending' = 'success';
  renderCount = 0;
  private mountedProps: BrowserProps | null = null;
  private history: string[] = [];

  readonly Component = (props: BrowserProps): ReactNode => {
    this.renderCount += 1;
    return <FakeWebView browser={this} browserProps={props} />;
  };

  get isMounted(): boolean {
    return this.mountedProps !== null;
  }

  get props(): BrowserProps {
    if (!this.mountedProps) {
      throw new Error('no Browser is mounted');
    }
    return this.mountedProps;
  }

  /** Null until a page commits, and after unmount. */
  get currentUrl(): string | null {
    return this.isMounted ? (this.history.at(-1) ?? null) : null;
  }

  setProps(props: BrowserProps | null): void {
    this.mountedProps = props;
  }

  /** Android does not pass the first load to `onRequest`. */
  loadStartUrl(): void {
    const {startUrl} = this.props;
    this.startUrls.push(startUrl);
    this.history = [];
    if (Platform.OS === 'android' || this.requestUrl(startUrl)) {
      this.loadUrl(startUrl);
    }
  }

  /** On iOS an allowed tap is cancelled and reissued, so it is requested twice. */
  followLink(url: string): void {
    if (
      this.requestUrl(url) &&
      (Platform.OS === 'android' || this.requestUrl(url))
    ) {
      this.loadUrl(url);
    }
  }

  /** Changes the URL without a request, as `pushState` and an Android POST do. */
  commitUrl(url: string): void {
    this.history.push(url);
    this.reportUrl(url);
  }

  /** Returns whether the frame may load. */
  requestSubframe(url: string): boolean {
    return this.props.onRequest({url, isTopFrame: false});
  }

  /** Sends `message` as JSON from the current page. */
  postMessage(message: unknown): void {
    this.props.onMessage(JSON.stringify(message), this.currentUrl ?? '');
  }

  crashRenderer(): void {
    this.props.onRendererCrash();
  }

  goBack(): void {
    const previousUrl = this.history.at(-2);
    if (previousUrl) {
      this.history.pop();
      this.reportUrl(previousUrl);
    }
  }

  private requestUrl(url: string): boolean {
    return this.props.onRequest({url, isTopFrame: true});
  }

  private reportUrl(url: string): void {
    this.props.onUrlChange(url, this.history.length > 1);
  }

  private loadUrl(url: string): void {
    // iOS reports an allowed URL before it commits.
    if (Platform.OS === 'ios') {
      this.reportUrl(url);
    }
    const redirectUrl = this.redirects.get(url);
    if (!redirectUrl) {
      this.finishLoad(url);
    } else if (this.requestUrl(redirectUrl)) {
      this.loadUrl(redirectUrl);
    }
  }

  private finishLoad(url: string): void {
    if (this.loadOutcome === 'success') {
      this.commitUrl(url);
      this.props.onLoadEnd();
    }
    if (this.loadOutcome === 'error') {
      this.props.onLoadEnd();
      this.props.onLoadError();
    }
  }
}

interface FakeWebViewProps {
  browser: FakeBrowser;
  browserProps: BrowserProps;
}

function FakeWebView({browser, browserProps}: FakeWebViewProps): ReactNode {
  useImperativeHandle(browserProps.ref, () => ({
    goBack: () => browser.goBack(),
    runScript: script => browser.scripts.push(script),
  }));
  useLayoutEffect(() => {
    browser.setProps(browserProps);
    return () => browser.setProps(null);
  }, [browser, browserProps]);
  useEffect(() => browser.loadStartUrl(), [browser]);
  return <View testID={BROWSER_TEST_ID} />;
}
