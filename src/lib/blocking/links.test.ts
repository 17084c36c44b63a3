import {bundledConfig} from '../config/bundledConfig';
import {findPastedLink, isGoogleSignInHost} from './links';

test.each([
  'https://youtu.be/zY9?t=4',
  'youtu.be/zY9?t=4',
  '  HTTPS://YOUTU.BE/zY9?t=4\r\n',
  'Watch this (https://youtu.be/zY9?t=4).',
  '陶艺 https://youtu.be/zY9?t=4，复制本条信息',
])('finds the link in %j', text => {
  expect(findPastedLink(text, bundledConfig)).toEqual({
    url: 'https://youtu.be/zY9?t=4',
    host: 'youtu.be',
    platformId: 'youtube',
  });
});

test('a link to another site has no platform', () => {
  expect(findPastedLink('https://example.org/a', bundledConfig)).toEqual({
    url: 'https://example.org/a',
    host: 'example.org',
    platformId: null,
  });
});

test.each([
  '',
  'pottery',
  'node.js',
  'AC/DC',
  '3.14',
  'youtube.com outage',
  'is https://example.org safe',
  'mira@x.com',
])('%j is a query', text => {
  expect(findPastedLink(text, bundledConfig)).toBeNull();
});

test.each([
  ['accounts.google.com', true],
  ['accounts.google.co.kr', true],
  ['accounts.google.example.org', false],
  ['x.com', false],
])('isGoogleSignInHost(%j) is %s', (host, expected) => {
  expect(isGoogleSignInHost(host)).toBe(expected);
});
