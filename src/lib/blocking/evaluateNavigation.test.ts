import {buildPolicy} from '../../../test/blocking/buildPolicy';
import {evaluateNavigation} from './evaluateNavigation';

const INSTAGRAM = 'https://www.instagram.com';

describe('custom path rules', () => {
  function evaluateWithRule(path, overrides = {}) {
    const rule = {
      platformId: 'reddit',
      kind: 'pathPrefix',
      pattern: '/r/memes',
      enabled: true,
      ...overrides,
    };
    return evaluateNavigation(
      `https://www.reddit.com${path}`,
      buildPolicy('reddit', {customRules: [rule]}),
    );
  }

  test.each(['/r/memes', '/r/Memes/comments/1ab/', '/r//%6Demes/'])(
    'blocks %s',
    path => {
      expect(evaluateWithRule(path)).toEqual({
        action: 'block',
        reason: 'customRule',
      });
    },
  );

  test('a prefix ends at a segment boundary', () => {
    expect(evaluateWithRule('/r/memestudies').action).toBe('allow');
  });

  test('skips a disabled rule', () => {
    expect(evaluateWithRule('/r/memes', {enabled: false}).action).toBe('allow');
  });

  test('skips a rule of another platform', () => {
    expect(evaluateWithRule('/r/memes', {platformId: 'x'}).action).toBe(
      'allow',
    );
  });

  test('never blocks sign-in', () => {
    expect(evaluateWithRule('/login/', {pattern: '/login'}).action).toBe(
      'allow',
    );
  });
});

describe('leaving the platform', () => {
  const policy = buildPolicy('instagram');

  function wrapInRedirector(url) {
    return `https://l.instagram.com/?u=${encodeURIComponent(url)}`;
  }

  test('reports the target of a redirector', () => {
    expect(
      evaluateNavigation(wrapInRedirector('https://example.org/a'), policy),
    ).toEqual({
      action: 'external',
      url: 'https://example.org/a',
      host: 'example.org',
      platform: null,
    });
  });

  test.each([
    ['https://youtu.be/zY9', null],
    ['https://youtube.com/shorts/aB1', 'shortVideo'],
    [wrapInRedirector('https://youtube.com/'), 'feed'],
    [
      'https://l.facebook.com/l.php?u=https%3A%2F%2Fyoutube.com%2Fshorts',
      'shortVideo',
    ],
  ])('evaluates %s by the rules of its platform', (url, blockReason) => {
    expect(evaluateNavigation(url, policy).platform).toEqual({
      id: 'youtube',
      blockReason,
    });
  });

  test('skips a redirector whose target is on the platform', () => {
    expect(
      evaluateNavigation(wrapInRedirector(`${INSTAGRAM}/mira/`), policy),
    ).toEqual({action: 'rewrite', url: 'https://www.instagram.com/mira/'});
  });

  test('upgrades a cleartext URL', () => {
    expect(evaluateNavigation('http://instagram.com/mira/', policy)).toEqual({
      action: 'rewrite',
      url: 'https://instagram.com/mira/',
    });
  });

  test('ignores redirectors nested six deep', () => {
    const url = Array.from({length: 6}).reduce(
      wrapInRedirector,
      'https://example.org/',
    );

    expect(evaluateNavigation(url, policy)).toEqual({action: 'ignore'});
  });

  test.each([
    'intent://share',
    'intent://instagram.com/#Intent;scheme=https;S.browser_fallback_url=https%3A%2F%2Finstagram.com;end',
    'file://www.instagram.com/direct/',
    'data:text/html,feed',
    'about:blank',
    'mailto:mira@example.org',
    'https://',
    '',
  ])('ignores %j', url => {
    expect(evaluateNavigation(url, policy)).toEqual({action: 'ignore'});
  });
});

describe('subframes', () => {
  const policy = buildPolicy('instagram', {
    purpose: 'messages',
    confinement: 'messages',
  });

  test.each([
    'https://www.google.com/recaptcha/api2/anchor',
    'https://www.youtube.com/embed/zY9',
    `${INSTAGRAM}/p/Bq1/embed/`,
    'about:blank',
  ])('loads %s', url => {
    expect(evaluateNavigation(url, policy, {isTopFrame: false}).action).toBe(
      'allow',
    );
  });

  test.each([`${INSTAGRAM}/reels/`, 'instagram://mainfeed'])(
    'cancels %s without a notice',
    url => {
      expect(evaluateNavigation(url, policy, {isTopFrame: false})).toEqual({
        action: 'ignore',
      });
    },
  );

  test('leaves the state unchanged', () => {
    const decision = evaluateNavigation(
      `${INSTAGRAM}/accounts/login/`,
      policy,
      {isTopFrame: false},
    );

    expect(decision.state).toEqual({routeKind: 'messages', videoId: ''});
  });
});
