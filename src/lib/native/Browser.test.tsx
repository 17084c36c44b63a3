import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Linking, Platform} from 'react-native';
import NativeWebViewModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import {Commands} from 'react-native-webview/lib/RNCWebViewNativeComponent';
import {describeOnOs} from '../../../test/native/adapterTesting';
import {Browser} from './Browser';

// The library's JavaScript runs unmodified; only its native side is replaced.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: {goBack: jest.fn(), injectJavaScript: jest.fn()},
}));

beforeEach(() => jest.clearAllMocks());

function renderBrowser(overrides = {}) {
  const props = {
    ref: createRef(),
    startUrl: 'https://m.youtube.com/results?search_query=bread',
    containerId: '6f1c0f0e-8a54-4c0b-9a3e-2d7b5f6c1a90',
    userAgent: 'webView',
    pageScript: 'installGuards();',
    onRequest: jest.fn(() => true),
    onUrlChange: jest.fn(),
    onMessage: jest.fn(),
    onLoadEnd: jest.fn(),
    onLoadError: jest.fn(),
    onRendererCrash: jest.fn(),
    ...overrides,
  };
  render(<Browser {...props} />, {createNodeMock: () => ({})});
  return props;
}

function getNativeProps() {
  return screen.UNSAFE_getByType('RNCWebView').props;
}

function emitNativeEvent(handlerName, nativeEvent = {}) {
  let isDefaultPrevented = false;
  act(() =>
    getNativeProps()[handlerName]({
      nativeEvent,
      persist() {},
      preventDefault: () => (isDefaultPrevented = true),
      isDefaultPrevented: () => isDefaultPrevented,
    }),
  );
}

/** Returns whether the native view is told to load the request. */
function sendRequest(url, overrides = {}) {
  emitNativeEvent('onShouldStartLoadWithRequest', {
    url,
    isTopFrame: true,
    lockIdentifier: 1,
    ...overrides,
  });
  return NativeWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

test.each([
  ['newSource', {uri: 'https://m.youtube.com/results?search_query=bread'}],
  ['profile', '6f1c0f0e-8a54-4c0b-9a3e-2d7b5f6c1a90'],
  ['injectedJavaScriptBeforeContentLoaded', 'installGuards();'],
  ['incognito', undefined],
  ['sharedCookiesEnabled', undefined],
  ['setSupportMultipleWindows', false],
  ['hasOnOpenWindowEvent', false],
  ['allowsLinkPreview', false],
  ['dataDetectorTypes', ['none']],
  ['allowsInlineMediaPlayback', true],
  ['allowsPictureInPictureMediaPlayback', false],
])('sets the native prop %s to %j', (propName, expected) => {
  renderBrowser();

  expect(getNativeProps()[propName]).toEqual(expected);
});

test('loads an allowed request', () => {
  renderBrowser();

  expect(sendRequest('https://m.youtube.com/watch?v=1')).toBe(true);
});

test('cancels a refused request', () => {
  renderBrowser({onRequest: () => false});

  expect(sendRequest('https://m.youtube.com/shorts/1')).toBe(false);
});

test.each(['intent://share', 'instagram://reels', 'file:///tmp/page.html'])(
  'cancels %s even when onRequest allows it',
  url => {
    renderBrowser();

    expect(sendRequest(url)).toBe(false);
  },
);

test('never hands an app scheme to the system', () => {
  renderBrowser();

  sendRequest('intent://share');

  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('reports an app scheme and its frame to onRequest', () => {
  const {onRequest} = renderBrowser();

  sendRequest('snssdk1233://aweme/detail/1', {isTopFrame: false});

  expect(onRequest).toHaveBeenCalledWith({
    url: 'snssdk1233://aweme/detail/1',
    isTopFrame: false,
  });
});

test.each(
  Platform.select({
    android: ['onLoadingStart'],
    ios: ['onLoadingStart', 'onLoadingFinish'],
  }),
)('reports the URL of %s', handlerName => {
  const {onUrlChange} = renderBrowser();

  emitNativeEvent(handlerName, {url: 'https://x.com/home', canGoBack: true});

  expect(onUrlChange).toHaveBeenCalledWith('https://x.com/home', true);
});

test('reports the end of a load', () => {
  const {onLoadEnd} = renderBrowser();

  emitNativeEvent('onLoadingFinish', {url: 'https://x.com/search'});

  expect(onLoadEnd).toHaveBeenCalledTimes(1);
});

test('reports a page message with its source', () => {
  const {onMessage} = renderBrowser();

  emitNativeEvent('onMessage', {data: '{}', url: 'https://x.com'});

  expect(onMessage).toHaveBeenCalledWith('{}', 'https://x.com');
});

test('reports a load error', () => {
  const {onLoadError} = renderBrowser();

  emitNativeEvent('onLoadingError', {code: -2});

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

test("does not show the library's error view", () => {
  renderBrowser();

  emitNativeEvent('onLoadingError', {code: -2});

  expect(screen.queryByText('Error loading page')).toBeNull();
});

test('reports a renderer crash', () => {
  const {onRendererCrash} = renderBrowser();

  emitNativeEvent(
    Platform.select({
      android: 'onRenderProcessGone',
      ios: 'onContentProcessDidTerminate',
    }),
  );

  expect(onRendererCrash).toHaveBeenCalledTimes(1);
});

test('goes back in the page', () => {
  renderBrowser().ref.current.goBack();

  expect(Commands.goBack).toHaveBeenCalledTimes(1);
});

test('gives a script a serializable result', () => {
  renderBrowser().ref.current.runScript('video.play()');

  expect(Commands.injectJavaScript.mock.lastCall[1]).toBe(
    'video.play()\n;true;',
  );
});

describeOnOs('android', () => {
  test('does not report a cancelled redirect, which also finishes', () => {
    const {onUrlChange} = renderBrowser({onRequest: () => false});
    sendRequest('https://example.org/');

    emitNativeEvent('onLoadingFinish', {url: 'https://example.org/'});

    expect(onUrlChange).not.toHaveBeenCalled();
  });
});

describeOnOs('ios', () => {
  test('does not report a History API change in a loading page as its end', () => {
    const {onLoadEnd} = renderBrowser();

    emitNativeEvent('onLoadingFinish', {url: 'https://x.com/a', loading: true});

    expect(onLoadEnd).not.toHaveBeenCalled();
  });

  test('cancels a link tap, which could open a universal link', () => {
    renderBrowser();

    expect(sendRequest('https://youtu.be/1', {navigationType: 'click'})).toBe(
      false,
    );
  });

  test('loads a tapped link as the source', () => {
    renderBrowser();

    sendRequest('https://youtu.be/1', {navigationType: 'click'});

    expect(getNativeProps().newSource.uri).toBe('https://youtu.be/1');
  });

  test('changes the source when the tapped link equals it', () => {
    renderBrowser({startUrl: 'https://youtu.be/1'});

    sendRequest('https://youtu.be/1', {navigationType: 'click'});

    expect(getNativeProps().newSource).toEqual({
      uri: 'https://youtu.be/1',
      method: 'GET',
    });
  });

  test.each([
    [
      'a form submission',
      'https://x.com/login',
      {navigationType: 'formsubmit'},
    ],
    [
      'a subframe tap',
      'https://x.com/captcha',
      {navigationType: 'click', isTopFrame: false},
    ],
    ['a tapped blob URL', 'blob:https://x.com/1', {navigationType: 'click'}],
  ])('does not reissue %s', (_, url, overrides) => {
    renderBrowser();

    expect(sendRequest(url, overrides)).toBe(true);
  });
});
