import {Platform} from 'react-native';
import {getWebContainersModule} from '../../../modules/web-containers';
import type {BrowserProps} from '../services/browser';

type FormFactor = 'mobile' | 'desktop';

function getSafariUserAgent(formFactor: FormFactor): string {
  const [major, minor = '0'] = String(Platform.Version).split('.');
  const engine = `AppleWebKit/605.1.15 (KHTML, like Gecko) Version/${major}.${minor}`;
  return formFactor === 'mobile'
    ? `Mozilla/5.0 (iPhone; CPU iPhone OS ${major}_${minor} like Mac OS X) ${engine} Mobile/15E148 Safari/604.1`
    : `Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) ${engine} Safari/605.1.15`;
}

function getChromeUserAgent(formFactor: FormFactor): string {
  const mobileUserAgent = getWebContainersModule()
    .getWebViewUserAgent()
    .replace('; wv)', ')')
    .replace(' Version/4.0', '');
  return formFactor === 'mobile'
    ? mobileUserAgent
    : mobileUserAgent
        .replace(/\(.*\) AppleWebKit/, '(X11; Linux x86_64) AppleWebKit')
        .replace(' Mobile Safari', ' Safari');
}

/** Returns undefined for the web view's default user agent. */
export function getUserAgent(
  kind: BrowserProps['userAgent'],
): string | undefined {
  if (kind === 'webView') {
    return undefined;
  }
  return Platform.OS === 'ios'
    ? getSafariUserAgent(kind)
    : getChromeUserAgent(kind);
}
