import fc from 'fast-check';
import {buildPolicy} from '../../../test/blocking/buildPolicy';
import {evaluateNavigation} from '../blocking/evaluateNavigation';
import {getCapability} from './appConfig';
import {bundledConfig} from './bundledConfig';
import {buildStartUrl, getRequiredInput} from './startUrl';

const usableCases = bundledConfig.capabilities
  .filter(({status}) => status !== 'unavailable')
  .flatMap(({platformId, purpose}) =>
    [true, false].map(isSignedIn => ({platformId, purpose, isSignedIn})),
  );

function buildUrl(overrides) {
  return buildStartUrl({
    config: bundledConfig,
    platformId: 'youtube',
    purpose: 'search',
    isSignedIn: false,
    ...overrides,
  });
}

test.each([
  ['youtube', 'search', true, 'query'],
  ['youtube', 'timedBrowse', true, 'none'],
  ['youtube', 'timedBrowse', false, 'query'],
  ['youtube', 'following', true, 'none'],
  ['youtube', 'following', false, 'creatorHandle'],
  ['tiktok', 'following', true, 'creatorHandle'],
  ['facebook', 'timedBrowse', true, 'query'],
  ['instagram', 'profile', true, 'ownHandle'],
])(
  '%s %s with isSignedIn=%s needs the input %s',
  (platformId, purpose, isSignedIn, expected) => {
    expect(
      getRequiredInput(
        getCapability(bundledConfig, platformId, purpose),
        isSignedIn,
      ),
    ).toBe(expected);
  },
);

test.each(usableCases)(
  '$platformId $purpose with isSignedIn=$isSignedIn starts on an allowed page',
  options => {
    const url = buildUrl({...options, query: 'pottery', handle: 'mira'});

    expect(
      evaluateNavigation(url, buildPolicy(options.platformId)).routeKind,
    ).toBe(options.purpose === 'messages' ? 'messages' : 'page');
  },
);

test('encodes a query', () => {
  expect(buildUrl({query: ' a&b #1 $& 陶 '})).toBe(
    'https://m.youtube.com/results?search_query=a%26b%20%231%20%24%26%20%E9%99%B6',
  );
});

test('Following opens the followed feed when signed in', () => {
  expect(buildUrl({purpose: 'following', isSignedIn: true})).toBe(
    'https://m.youtube.com/feed/subscriptions',
  );
});

test('Following opens a pinned creator when signed in', () => {
  expect(
    buildUrl({purpose: 'following', isSignedIn: true, handle: '@Mira'}),
  ).toBe('https://m.youtube.com/@mira/videos');
});

test('Following opens a pinned community', () => {
  expect(
    buildUrl({platformId: 'reddit', purpose: 'following', handle: 'r/pottery'}),
  ).toBe('https://www.reddit.com/r/pottery');
});

test.each([
  ['a missing query', {}],
  ['a blank query', {query: ' \n'}],
  ['a query of 201 characters', {query: 'a'.repeat(201)}],
  ['a missing handle', {purpose: 'following'}],
  ['an unavailable purpose', {purpose: 'messages'}],
  ['a query that is a dot segment', {platformId: 'snapchat', query: '..'}],
  [
    'a handle that names a feed',
    {platformId: 'instagram', purpose: 'profile', handle: 'explore'},
  ],
])('returns null for %s', (_title, options) => {
  expect(buildUrl(options)).toBeNull();
});

test('no query or handle opens a blocked page', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'reels',
      'explore',
      'home',
      'shorts',
      'spotlight',
      'r/all',
      '..',
      '.',
      '/',
      '%2e',
      '?',
      '#',
      '\ud800',
    ),
    fc.string({maxLength: 3}),
  );

  fc.assert(
    fc.property(
      fc.constantFrom(...usableCases),
      fc.array(fragment, {maxLength: 4}),
      (options, fragments) => {
        const text = fragments.join('');
        const url = buildUrl({...options, query: text, handle: text});
        fc.pre(url !== null);

        expect(
          evaluateNavigation(url, buildPolicy(options.platformId)).action,
        ).toBe('allow');
      },
    ),
    {seed: 20270109, numRuns: 3000},
  );
});
