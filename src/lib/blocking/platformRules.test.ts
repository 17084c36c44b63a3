import fc from 'fast-check';
import {buildPolicy} from '../../../test/blocking/buildPolicy';
import urlCases from '../../../test/blocking/urlCases.json';
import urlShapes from '../../../test/blocking/urlShapes.json';
import {PLATFORM_IDS} from '../../types/identifiers';
import {evaluateNavigation} from './evaluateNavigation';

// The handles and ids in both data files are invented, and the expected
// results are model-labelled.

const PROPERTY_OPTIONS = {seed: 20270109, numRuns: 3000};

function getOutcome(platformId, url) {
  const decision = evaluateNavigation(url, buildPolicy(platformId));
  return decision.routeKind ?? decision.reason ?? decision.action;
}

const shapeCases = Object.entries(urlShapes).flatMap(([platformId, groups]) =>
  Object.entries(groups).flatMap(([outcome, urls]) =>
    urls.map(url => ({platformId, url, outcome})),
  ),
);

test.each(urlCases)(
  '$platformId: $expected $url',
  ({platformId, url, expected}) => {
    expect(evaluateNavigation(url, buildPolicy(platformId)).action).toBe(
      expected,
    );
  },
);

test.each(
  urlCases.filter(
    ({category, expected}) =>
      expected === 'block' || ['signIn', 'messages'].includes(category),
  ),
)('$platformId: reports $category for $url', ({platformId, url, category}) => {
  expect(getOutcome(platformId, url)).toBe(category);
});

test.each(shapeCases)(
  '$platformId: $outcome $url',
  ({platformId, url, outcome}) => {
    expect(getOutcome(platformId, url)).toBe(outcome);
  },
);

test.each(PLATFORM_IDS)(
  'the sign-in URL of %s is a sign-in route',
  platformId => {
    const policy = buildPolicy(platformId, {confinement: 'signIn'});

    expect(
      evaluateNavigation(policy.platform.signInUrl, policy).routeKind,
    ).toBe('signIn');
  },
);

// Any other route closes the sign-in browser and stores the profile as signed in.
test.each([
  ['facebook', 'https://m.facebook.com/auth_platform/afad/?apc=a'],
  ['facebook', 'https://m.facebook.com/two_factor/remember_browser/'],
  ['facebook', 'https://m.facebook.com/cookie/consent_prompt/'],
  ['facebook', 'https://m.facebook.com/reg/'],
  ['instagram', 'https://www.instagram.com/privacy/consent/'],
  ['instagram', 'https://www.facebook.com/oidc/?app_id=1'],
  ['instagram', 'https://www.facebook.com/auth_platform/codesubmit/'],
  ['threads', 'https://www.threads.com/auth_platform/codeentry/'],
  ['tiktok', 'https://www.tiktok.com/oauth?code=a'],
  ['reddit', 'https://www.reddit.com/account/register/'],
  ['x', 'https://x.com/account/login_verification'],
  ['x', 'https://x.com/account/begin_password_reset'],
  ['linkedin', 'https://www.linkedin.com/check/add-phone'],
  ['xiaohongshu', 'https://www.xiaohongshu.com/web-login/captcha'],
])('the %s sign-in continues on %s', (platformId, url) => {
  const policy = buildPolicy(platformId, {confinement: 'signIn'});

  expect(evaluateNavigation(url, policy).action).toBe('allow');
});

test.each([
  ['youtube', 'https://m.youtube.com/feed/hype'],
  ['youtube', 'https://m.youtube.com/feed/news_destination'],
  ['instagram', 'https://www.instagram.com/popular/pottery/'],
  ['tiktok', 'https://www.tiktok.com/channel/comedy'],
  ['tiktok', 'https://www.tiktok.com/trending'],
  ['facebook', 'https://m.facebook.com/videos'],
  ['reddit', 'https://www.reddit.com/t/gaming/'],
  ['x', 'https://x.com/i/trends'],
  ['x', 'https://x.com/mira/communities/explore'],
  ['pinterest', 'https://www.pinterest.com/mira/glazes/more_ideas/'],
  ['snapchat', 'https://www.snapchat.com/stories'],
  ['linkedin', 'https://www.linkedin.com/m/feed/'],
  ['linkedin', 'https://www.linkedin.com/mwlite/feed/hashtag/pottery'],
])('the %s recommendations on %s are a feed', (platformId, url) => {
  expect(getOutcome(platformId, url)).toBe('feed');
});

test.each([
  ['instagram', 'https://help.instagram.com/', 'page'],
  ['facebook', 'https://accountscenter.facebook.com/', 'page'],
  ['tiktok', 'https://support.tiktok.com/en/', 'page'],
  ['pinterest', 'https://help.pinterest.com/', 'page'],
  ['x', 'https://help.x.com/', 'page'],
  ['x', 'https://chat.x.com/', 'messages'],
])('the %s service at %s is not the home feed', (platformId, url, outcome) => {
  expect(getOutcome(platformId, url)).toBe(outcome);
});

test.each([
  ['tiktok', 'https://m.tiktok.com/v/7101.html', 'singleVideo'],
  ['tiktok', 'https://www.tiktok.com/share/photo/7101', 'singleVideo'],
  [
    'naver',
    'https://link.naver.com/bridge?url=https%3A%2F%2Fm.naver.com%2Fshorts%2F',
    'shortVideo',
  ],
])('the %s share link %s is %s', (platformId, url, outcome) => {
  expect(getOutcome(platformId, url)).toBe(outcome);
});

function encodeLetters(text) {
  return text.replace(/%..|[a-z]/gi, match =>
    match.length > 1 ? match : `%${match.charCodeAt(0).toString(16)}`,
  );
}

const URL_VARIATIONS = [
  () => ({protocol: 'HTTP:'}),
  ({host}) => ({host: host.toUpperCase()}),
  ({host}) => ({host: `${host}.`}),
  ({host}) => ({host: `user@${host}:443`}),
  ({path}) => ({path: path.toUpperCase()}),
  ({path}) => ({path: `${path}/`}),
  ({path}) => ({path: `/login/../.${path}`}),
  ({path}) => ({path: `${path}/a/%2E%2e`}),
  ({path}) => ({path: `/${path.replace(/(\w)\/(?=\w)/, '$1//')}`}),
  ({path}) => ({path: encodeLetters(path)}),
  ({search}) => ({search: encodeLetters(search)}),
  ({search}) => ({search: `?utm_source=a&${search.slice(1)}&fbclid=/login`}),
  () => ({hash: '#/login?variant=following'}),
];

function applyVariations(url, variations) {
  const {protocol, host, pathname, search, hash} = new URL(url);
  const parts = {protocol, host, path: pathname, search, hash};
  variations.forEach(variation => Object.assign(parts, variation(parts)));
  return `${parts.protocol}//${parts.host}${parts.path}${parts.search}${parts.hash}`;
}

test('no equivalent spelling of a blocked URL is allowed', () => {
  const blockedCases = [
    ...urlCases.filter(({expected}) => expected === 'block'),
    ...shapeCases.filter(({outcome}) =>
      ['feed', 'shortVideo'].includes(outcome),
    ),
  ];

  fc.assert(
    fc.property(
      fc.constantFrom(...blockedCases),
      fc.subarray(URL_VARIATIONS),
      ({platformId, url}, variations) => {
        const variant = applyVariations(url, variations);

        expect(
          evaluateNavigation(variant, buildPolicy(platformId)).action,
        ).toBe('block');
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('no string makes the matcher throw', () => {
  const prefix = fc.constantFrom(
    '',
    'https://',
    'intent://aweme/detail/',
    'https://l.instagram.com/?u=',
    ...urlCases.map(({url}) => url),
  );
  const fragment = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.constantFrom(
      '%',
      '%ff',
      '%00',
      '/',
      '\\',
      '?',
      '#',
      '@',
      ':',
      '[',
      '..',
      '\ud800',
      'xn--',
    ),
  );

  fc.assert(
    fc.property(
      fc.constantFrom(...PLATFORM_IDS),
      prefix,
      fc.array(fragment),
      fc.boolean(),
      (platformId, start, fragments, isTopFrame) => {
        const url = start + fragments.join('');

        expect(() =>
          evaluateNavigation(url, buildPolicy(platformId), {isTopFrame}),
        ).not.toThrow();
      },
    ),
    PROPERTY_OPTIONS,
  );
});
