import {type ReactElement, useImperativeHandle, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {WebView, type WebViewNavigation} from 'react-native-webview';
import type {BrowserProps} from '../services/browser';
import {getUserAgent} from './userAgent';

// react-native-webview passes any URL outside originWhitelist to
// Linking.openURL without calling onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];
// Must be an array: only the iOS component converts a string for the native props.
const NO_DATA_DETECTORS = ['none' as const];
const HTTP_SCHEME = /^https?:/i;
const WEB_SCHEME = /^(https?|about|blob|data):/i;

interface Source {
  uri: string;
  method?: 'GET';
}

/** The native view ignores an equal source, so alternate an explicit and an implicit GET. */
function getNextSource(previous: Source, uri: string): Source {
  return previous.method ? {uri} : {uri, method: 'GET'};
}

export function Browser({ref, ...props}: BrowserProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [source, setSource] = useState<Source>({uri: props.startUrl});
  const [initialProps] = useState(() => ({
    profile: props.containerId,
    userAgent: getUserAgent(props.userAgent),
    injectedJavaScriptBeforeContentLoaded: props.pageScript,
  }));

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => webViewRef.current?.goBack(),
      // WKWebView reports an error when it cannot serialize the script's result.
      runScript: script =>
        webViewRef.current?.injectJavaScript(`${script}\n;true;`),
    }),
    [],
  );

  function handleRequest({
    url,
    isTopFrame,
    navigationType,
  }: WebViewNavigation & {isTopFrame: boolean}): boolean {
    if (!props.onRequest({url, isTopFrame}) || !WEB_SCHEME.test(url)) {
      return false;
    }
    // A tap can open an installed app as a universal link; loading a source cannot.
    const canOpenUniversalLink =
      Platform.OS === 'ios' &&
      isTopFrame &&
      navigationType === 'click' &&
      HTTP_SCHEME.test(url);
    if (canOpenUniversalLink) {
      setSource(previous => getNextSource(previous, url));
      return false;
    }
    return true;
  }

  function reportUrl({url, canGoBack}: WebViewNavigation): void {
    props.onUrlChange(url, canGoBack);
  }

  function handleLoad(navigation: WebViewNavigation): void {
    // Android also calls onLoad with the URL of a cancelled redirect. Its
    // onLoadStart reports every commit.
    if (Platform.OS === 'android') {
      props.onLoadEnd();
      return;
    }
    // iOS also calls onLoad for each History API change, even during a load.
    reportUrl(navigation);
    if (!navigation.loading) {
      props.onLoadEnd();
    }
  }

  return (
    <WebView
      {...initialProps}
      ref={webViewRef}
      source={source}
      originWhitelist={ALL_ORIGINS}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DATA_DETECTORS}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      allowsPictureInPictureMediaPlayback={false}
      mediaPlaybackRequiresUserAction={false}
      webviewDebuggingEnabled={__DEV__}
      onShouldStartLoadWithRequest={handleRequest}
      onMessage={({nativeEvent}) =>
        props.onMessage(nativeEvent.data, nativeEvent.url)
      }
      onLoadStart={({nativeEvent}) => reportUrl(nativeEvent)}
      onLoad={({nativeEvent}) => handleLoad(nativeEvent)}
      onError={event => {
        // Suppresses the library's own error view.
        event.preventDefault();
        props.onLoadError();
      }}
      onRenderProcessGone={() => props.onRendererCrash()}
      onContentProcessDidTerminate={() => props.onRendererCrash()}
    />
  );
}
