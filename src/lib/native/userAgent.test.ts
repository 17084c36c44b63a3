import {Platform} from 'react-native';
import {describeOnOs} from '../../../test/native/adapterTesting';
import {getUserAgent} from './userAgent';

jest.mock('../../../modules/web-containers', () => ({
  getWebContainersModule: () => ({
    getWebViewUserAgent: () =>
      'Mozilla/5.0 (Linux; Android 11; moto g(30); wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/140.0.7339.51 Mobile Safari/537.36',
  }),
}));

test('leaves the web view user agent unmodified', () => {
  expect(getUserAgent('webView')).toBeUndefined();
});

describeOnOs('android', () => {
  test.each([
    [
      'mobile',
      'Mozilla/5.0 (Linux; Android 11; moto g(30)) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.7339.51 Mobile Safari/537.36',
    ],
    [
      'desktop',
      'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.7339.51 Safari/537.36',
    ],
  ])("derives Chrome's %s user agent from the web view's", (kind, expected) => {
    expect(getUserAgent(kind)).toBe(expected);
  });
});

describeOnOs('ios', () => {
  test.each([
    [
      'mobile',
      'Mozilla/5.0 (iPhone; CPU iPhone OS 17_4 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.4 Mobile/15E148 Safari/604.1',
    ],
    [
      'desktop',
      'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.4 Safari/605.1.15',
    ],
  ])(
    "derives Safari's %s user agent from the system version",
    (kind, expected) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue('17.4.1');

      expect(getUserAgent(kind)).toBe(expected);
    },
  );
});
