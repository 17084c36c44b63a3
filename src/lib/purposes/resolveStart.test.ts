import {buildCustomRule} from '../../../test/builders';
import {getCapability} from '../config/appConfig';
import {bundledConfig} from '../config/bundledConfig';
import {resolveStart} from './resolveStart';

function resolveSearch(text, customRules = []) {
  const capability = getCapability(bundledConfig, 'youtube', 'search');
  return resolveStart({
    config: bundledConfig,
    capability,
    isSignedIn: false,
    text,
    customRules,
  });
}

test('collapses the spaces and line ends of a pasted query', () => {
  expect(resolveSearch(' linear \r\n algebra\n').query).toBe('linear algebra');
});

test('accepts a query of 200 code points', () => {
  expect(resolveSearch('🏺'.repeat(200)).kind).toBe('session');
});

test.each([
  ['queryTooLong', 'a'.repeat(201)],
  ['feed', 'YouTube.com'],
  ['shortVideo', 'Look at this https://www.instagram.com/reel/Cx1aB2cD3eF/'],
  ['otherSite', 'https://example.org/watch'],
])('refuses with %s', (expectedError, text) => {
  expect(resolveSearch(text)).toEqual({kind: 'error', error: expectedError});
});

test('refuses a link that a custom rule blocks', () => {
  const rule = buildCustomRule({pattern: '/feed/history'});

  expect(
    resolveSearch('https://m.youtube.com/feed/history', [rule]).error,
  ).toBe('customRule');
});

test('starts an HTTP link on HTTPS', () => {
  expect(resolveSearch('http://m.youtube.com/watch?v=1').startUrl).toBe(
    'https://m.youtube.com/watch?v=1',
  );
});
