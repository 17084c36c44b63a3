import {
  type ReactNode,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import type {BrowserProps} from '../../src/lib/services/browser';
import type {Phone} from '../phone/Phone';
import {MockWebView} from './MockWebView';

const CONTAINER_STYLE = {flex: 1, position: 'relative'} as const;

export function MockBrowser({
  phone,
  ref,
  ...props
}: BrowserProps & {phone: Phone}): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const webViewRef = useRef<MockWebView>(null);
  const propsRef = useRef(props);

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const webView = new MockWebView(
      containerRef.current,
      phone,
      () => propsRef.current,
    );
    webViewRef.current = webView;
    const unsubscribe = phone.rendererCrashes.subscribe(() =>
      webView.crashRenderer(),
    );
    return () => {
      unsubscribe();
      webView.destroy();
    };
  }, [phone]);

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => webViewRef.current?.goBack(),
      runScript: script => webViewRef.current?.runScript(script),
    }),
    [],
  );

  return <div ref={containerRef} style={CONTAINER_STYLE} />;
}
