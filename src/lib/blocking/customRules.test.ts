import {bundledConfig} from '../config/bundledConfig';
import {parseCustomRule} from './customRules';

function parseRule(kind, text, overrides = {}) {
  return parseCustomRule({
    config: bundledConfig,
    platformId: 'reddit',
    kind,
    text,
    otherRules: [],
    ...overrides,
  });
}

describe('path prefixes', () => {
  test.each([
    '/r/memes',
    'r/memes',
    '  /r/Memes/\n',
    '//r//memes',
    'reddit.com/r/memes',
    'https://www.reddit.com/r/memes/?utm_source=share#top',
  ])('normalizes %j', text => {
    expect(parseRule('pathPrefix', text)).toEqual({pattern: '/r/memes'});
  });

  test('decodes a pasted path', () => {
    expect(parseRule('pathPrefix', '/r/%EB%8F%84%EC%98%88')).toEqual({
      pattern: '/r/도예',
    });
  });

  test.each([
    [' ', 'empty'],
    ['/r/two words', 'invalidPath'],
    ['/r/*', 'invalidPath'],
    ['reddit://r/memes', 'invalidPath'],
    ['https://example.org/r/memes', 'otherSite'],
    ['www.example.org/r/memes', 'otherSite'],
    ['example.org/r/memes', 'otherSite'],
    ['youtube.com/gaming', 'otherSite'],
    ['/', 'blocksStartUrl'],
    ['/r/..', 'blocksStartUrl'],
    ['reddit.com', 'blocksStartUrl'],
    ['/search', 'blocksStartUrl'],
    ['/user', 'blocksStartUrl'],
    ['/login', 'blocksSignIn'],
    ['/password/reset', 'blocksSignIn'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseRule('pathPrefix', text)).toEqual({error});
  });

  test('refuses a prefix that contains a sign-in route', () => {
    expect(
      parseRule('pathPrefix', '/accounts', {platformId: 'instagram'}),
    ).toEqual({error: 'blocksSignIn'});
  });

  test('accepts the page of one creator', () => {
    expect(
      parseRule('pathPrefix', 'mira.pottery', {platformId: 'instagram'}),
    ).toEqual({pattern: '/mira.pottery'});
  });
});

describe('selectors', () => {
  const builtInSelectors = bundledConfig.platforms.flatMap(({hidingRules}) =>
    hidingRules.flatMap(({selectors}) => selectors),
  );

  test.each([
    'main>ul li + li ~ p',
    '#comments, .sidebar',
    '[title="a, b; {c}" i]',
    'li:nth-child(2n + 1)::before',
    "article:has(> a[href^='/r/']):not(.pinned)",
    '.md\\:hidden',
    '.추천',
    'body .promo',
    ...builtInSelectors,
  ])('accepts %s', text => {
    expect(parseRule('cssSelector', text)).toEqual({pattern: text});
  });

  test('straightens typographic quotes', () => {
    expect(parseRule('cssSelector', '[role=“feed”]')).toEqual({
      pattern: '[role="feed"]',
    });
  });

  test.each([
    'a{color:red}',
    'a} body{background:url(//example.org)',
    '@import "a.css"',
    'a;b',
    'a /* b',
    '</style><script>',
    'a[href',
    'a[href="b]',
    'a[href=/b]',
    'a:not(',
    'a:not()',
    'a)',
    'a >',
    '> a',
    'a > > b',
    'a,',
    '..a',
    '#',
    '.1a',
    'a:contains(Reels)',
    'a\\',
  ])('refuses %s', text => {
    expect(parseRule('cssSelector', text)).toEqual({error: 'invalidSelector'});
  });

  test.each(['body', '*', 'html > body', '.promo, :root'])(
    'refuses %s, which hides the whole page',
    text => {
      expect(parseRule('cssSelector', text)).toEqual({error: 'blocksStartUrl'});
    },
  );
});

describe('limits', () => {
  const existingRule = {
    platformId: 'reddit',
    kind: 'pathPrefix',
    pattern: '/r/memes',
  };

  test('accepts 500 characters', () => {
    expect(parseRule('cssSelector', 'a'.repeat(500))).toHaveProperty('pattern');
  });

  test('refuses 501 characters', () => {
    expect(parseRule('cssSelector', 'a'.repeat(501))).toEqual({
      error: 'tooLong',
    });
  });

  test('counts the slash that normalization adds', () => {
    expect(parseRule('pathPrefix', 'a'.repeat(500))).toEqual({
      error: 'tooLong',
    });
  });

  test('refuses rule 201', () => {
    const otherRules = Array(200).fill(existingRule);

    expect(parseRule('pathPrefix', '/r/news', {otherRules})).toEqual({
      error: 'tooManyRules',
    });
  });

  test('refuses another spelling of an existing rule', () => {
    expect(
      parseRule('pathPrefix', 'R/Memes/', {otherRules: [existingRule]}),
    ).toEqual({error: 'duplicate'});
  });
});
