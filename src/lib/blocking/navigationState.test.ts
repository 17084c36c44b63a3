import {buildPolicy} from '../../../test/blocking/buildPolicy';
import {evaluateNavigation} from './evaluateNavigation';

const INSTAGRAM = 'https://www.instagram.com';
const TIKTOK = 'https://www.tiktok.com';
const CHAT_URL = `${INSTAGRAM}/direct/t/1002/`;
const REEL_URL = `${INSTAGRAM}/reel/First/`;
const SHORT_VIDEO_BLOCK = {action: 'block', reason: 'shortVideo'};

/** Returns the decision on the last of `urls`, as a web view would reach it. */
function evaluateSequence(policy, urls) {
  let state = policy.initialState;
  let decision;
  for (const url of urls) {
    decision = evaluateNavigation(url, policy, {state});
    state = decision.state ?? state;
  }
  return decision;
}

describe('one chosen video', () => {
  test.each([
    ['from a chat', [CHAT_URL, REEL_URL]],
    ['again after commit', [CHAT_URL, REEL_URL, REEL_URL]],
    [
      'under another URL with the same id',
      [CHAT_URL, REEL_URL, `${INSTAGRAM}/mira/reel/First/`],
    ],
    [
      'through a share link',
      [CHAT_URL, `${INSTAGRAM}/share/reel/aB1`, REEL_URL],
    ],
    [
      'through an untyped share link',
      [CHAT_URL, `${INSTAGRAM}/share/aB1`, REEL_URL],
    ],
    [
      'on the way back from its creator',
      [CHAT_URL, REEL_URL, `${INSTAGRAM}/mira/`, REEL_URL],
    ],
    [
      'after another reel and a return to the chat',
      [CHAT_URL, `${INSTAGRAM}/reel/Other/`, CHAT_URL, REEL_URL],
    ],
  ])('allows a reel %s', (_title, urls) => {
    expect(evaluateSequence(buildPolicy('instagram'), urls).routeKind).toBe(
      'singleVideo',
    );
  });

  test.each([
    ['a second reel', [CHAT_URL, REEL_URL, `${INSTAGRAM}/reels/Second/`]],
    [
      'a share link on a reel',
      [CHAT_URL, REEL_URL, `${INSTAGRAM}/share/reel/aB1`],
    ],
    ['the reels feed from a chat', [CHAT_URL, `${INSTAGRAM}/reels/`]],
    ['an audio grid from a chat', [CHAT_URL, `${INSTAGRAM}/reels/audio/1/`]],
    [
      'a reel after leaving the chat',
      [CHAT_URL, `${INSTAGRAM}/mira/`, REEL_URL],
    ],
  ])('blocks %s', (_title, urls) => {
    expect(evaluateSequence(buildPolicy('instagram'), urls)).toEqual(
      SHORT_VIDEO_BLOCK,
    );
  });

  test('loads the web URL of a TikTok tile', () => {
    const decision = evaluateNavigation(
      'snssdk1233://aweme/detail/7001?refer=web',
      buildPolicy('tiktok'),
    );

    expect(decision).toEqual({
      action: 'rewrite',
      url: 'https://www.tiktok.com/@/video/7001',
    });
  });

  test.each([
    ['a web URL', [`${TIKTOK}/@other/video/7002`]],
    ['an app scheme', ['snssdk1233://aweme/detail/7002']],
    [
      'a short link',
      ['https://vm.tiktok.com/ZM1aB2/', `${TIKTOK}/@other/video/7002`],
    ],
  ])('blocks a second TikTok video reached by %s', (_title, urls) => {
    const decision = evaluateSequence(buildPolicy('tiktok'), [
      `${TIKTOK}/@/video/7001`,
      ...urls,
    ]);

    expect(decision).toEqual(SHORT_VIDEO_BLOCK);
  });

  test('allows another TikTok video chosen on a creator page', () => {
    const decision = evaluateSequence(buildPolicy('tiktok'), [
      `${TIKTOK}/@/video/7001`,
      `${TIKTOK}/@mira`,
      `${TIKTOK}/@mira/video/7002`,
    ]);

    expect(decision.action).toBe('allow');
  });
});

describe('sign-in', () => {
  test.each([
    ['instagram', `${INSTAGRAM}/accounts/onetap/`, `${INSTAGRAM}/`],
    ['youtube', 'https://consent.youtube.com/m', 'https://m.youtube.com/'],
    ['tiktok', `${TIKTOK}/login`, `${TIKTOK}/foryou`],
  ])(
    'a landing on the %s feed is not a blocked attempt',
    (platformId, signInUrl, feedUrl) => {
      expect(
        evaluateSequence(buildPolicy(platformId), [signInUrl, feedUrl]),
      ).toEqual({action: 'signInExit'});
    },
  );

  test('a feed after the first ordinary page is a blocked attempt', () => {
    const decision = evaluateSequence(buildPolicy('instagram'), [
      `${INSTAGRAM}/accounts/login/`,
      `${INSTAGRAM}/mira/`,
      `${INSTAGRAM}/`,
    ]);

    expect(decision).toEqual({action: 'block', reason: 'feed'});
  });

  test('the sign-in browser ends on an ordinary page', () => {
    const policy = buildPolicy('instagram', {confinement: 'signIn'});

    expect(evaluateNavigation(`${INSTAGRAM}/mira/`, policy)).toEqual({
      action: 'signInExit',
    });
  });
});

describe('confinement to messages', () => {
  const policy = buildPolicy('instagram', {
    purpose: 'messages',
    confinement: 'messages',
  });

  test.each([CHAT_URL, `${INSTAGRAM}/accounts/login/`])('allows %s', url => {
    expect(evaluateNavigation(url, policy).action).toBe('allow');
  });

  test.each([`${INSTAGRAM}/mira/`, `${INSTAGRAM}/`, REEL_URL])(
    'blocks %s',
    url => {
      expect(evaluateNavigation(url, policy)).toEqual({
        action: 'block',
        reason: 'messagesOnly',
      });
    },
  );
});
