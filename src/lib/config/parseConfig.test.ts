import fc from 'fast-check';
import {buildPolicy} from '../../../test/blocking/buildPolicy';
import urlCases from '../../../test/blocking/urlCases.json';
import {evaluateNavigation} from '../blocking/evaluateNavigation';
import {getCapability, getPlatformConfig} from './appConfig';
import {bundledConfig} from './bundledConfig';
import {parseConfig} from './parseConfig';

/** Returns a copy of the bundled config after `edit` changed it. */
function buildConfig(edit) {
  const config = JSON.parse(JSON.stringify(bundledConfig));
  edit({
    config,
    youtube: getPlatformConfig(config, 'youtube'),
    search: getCapability(config, 'youtube', 'search'),
  });
  return config;
}

test('accepts the bundled config unchanged', () => {
  expect(parseConfig(bundledConfig)).toEqual(bundledConfig);
});

test('applies an added blocked route', () => {
  const config = parseConfig(
    buildConfig(({youtube}) => youtube.routes.feed.push('/hype/**')),
  );

  expect(
    evaluateNavigation(
      'https://m.youtube.com/hype',
      buildPolicy('youtube', {config}),
    ).action,
  ).toBe('block');
});

test.each([
  ['a field', ({youtube}) => (youtube.region = 'eu')],
  ['a route kind', ({youtube}) => (youtube.routes.shop = ['/shop'])],
  ['a platform', ({config}) => config.platforms.push({id: 'bluesky'})],
  [
    'the capability of another platform',
    ({config}) =>
      config.capabilities.push({platformId: 'bluesky', purpose: 'search'}),
  ],
  [
    'a purpose',
    ({config}) =>
      config.capabilities.push({platformId: 'x', purpose: 'bookmarks'}),
  ],
])('skips %s that a newer server adds', (_title, edit) => {
  expect(parseConfig(buildConfig(edit))).toEqual(bundledConfig);
});

test.each([
  'http://m.youtube.com/results?search_query={query}',
  'https://example.org/{query}',
  'https://m.youtube.com.example.org/{query}',
  'https://m.youtube.com@example.org/{query}',
  'https://example.org\\.youtube.com/{query}',
  'https://{query}.youtube.com/',
  'https://www.instagram.com/{query}',
  'https://m.youtube.com/{password}',
  null,
])('rejects the start URL %s', startUrl => {
  expect(
    parseConfig(buildConfig(({search}) => (search.startUrl = startUrl))),
  ).toBeNull();
});

test.each([
  ['no platforms', ({config}) => delete config.platforms],
  ['a missing platform', ({config}) => config.platforms.pop()],
  [
    'a repeated platform',
    ({config, youtube}) => (config.platforms[0] = youtube),
  ],
  ['a missing capability', ({config}) => config.capabilities.pop()],
  ['a fractional version', ({config}) => (config.version = 1.5)],
  ['a lost domain', ({youtube}) => youtube.domains.pop()],
  ['a lost feed route', ({youtube}) => youtube.routes.feed.shift()],
  ['no short-video routes', ({youtube}) => (youtube.routes.shortVideo = [])],
  [
    'a lost single-video route',
    ({config}) => config.platforms[0].routes.singleVideo.pop(),
  ],
  [
    'single videos from any page',
    ({youtube}) => (youtube.singleVideoSource = 'anyPage'),
  ],
  [
    'an exception equal to a blocked route',
    ({youtube}) => youtube.routes.allowed.push('/Shorts/**'),
  ],
  [
    'an exception for every path',
    ({youtube}) => youtube.routes.allowed.push('/**'),
  ],
  [
    'a sign-in route for the main host',
    ({youtube}) => youtube.routes.signIn.push('*.youtube.com/**'),
  ],
  [
    'a regular expression as a route',
    ({youtube}) => youtube.routes.feed.push('/(a+)+'),
  ],
  [
    'a sign-in URL beside the bundled host',
    ({youtube}) => (youtube.signInUrl = 'https://sites.google.com/login'),
  ],
  [
    'a sign-in URL on a domain that it adds',
    ({youtube}) => {
      youtube.domains.push('example.org');
      youtube.signInUrl = 'https://example.org/login';
    },
  ],
])('rejects a config with %s', (_title, edit) => {
  expect(parseConfig(buildConfig(edit))).toBeNull();
});

test('rejects arbitrary JSON', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      expect(parseConfig(value)).toBeNull();
    }),
    {seed: 20270109, numRuns: 300},
  );
});

function listFields(parent) {
  return Object.entries(parent).flatMap(([key, value]) => [
    {parent, key},
    ...(value !== null && typeof value === 'object' ? listFields(value) : []),
  ]);
}

test('a config with one corrupted field unblocks no feed', () => {
  const blockedCases = urlCases.filter(({expected}) => expected === 'block');
  const fieldIndexes = listFields(bundledConfig.platforms).keys();
  const replacement = fc.oneof(
    fc.constantFrom(
      undefined,
      [],
      '/**',
      '/*',
      ['/'],
      'anyPage',
      'example.org',
    ),
    fc.jsonValue(),
  );

  fc.assert(
    fc.property(
      fc.constantFrom(...fieldIndexes),
      replacement,
      (fieldIndex, value) => {
        const corrupted = buildConfig(({config}) => {
          const {parent, key} = listFields(config.platforms)[fieldIndex];
          parent[key] = value;
        });
        const config = parseConfig(corrupted) ?? bundledConfig;

        const unblockedCases = blockedCases.filter(
          ({platformId, url}) =>
            evaluateNavigation(url, buildPolicy(platformId, {config}))
              .action !== 'block',
        );
        expect(unblockedCases).toEqual([]);
      },
    ),
    {seed: 20270109, numRuns: 300},
  );
});
