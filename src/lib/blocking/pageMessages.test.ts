import fc from 'fast-check';
import {buildPolicy} from '../../../test/blocking/buildPolicy';
import {parsePageMessage} from './pageMessages';

const policy = buildPolicy('youtube');
const ORIGIN = 'https://m.youtube.com';
const FEED_MESSAGE = '{"source":"errand","action":"block","reason":"feed"}';

test.each([ORIGIN, `${ORIGIN}/watch?v=zY9`])(
  'accepts a block from %s',
  sourceUrl => {
    expect(parsePageMessage(FEED_MESSAGE, sourceUrl, policy)).toEqual({
      action: 'block',
      reason: 'feed',
    });
  },
);

test.each([
  'https://ads.example.org',
  'https://m.youtube.com.example.org',
  'about:blank',
  'null',
])('drops a message from %s', sourceUrl => {
  expect(parsePageMessage(FEED_MESSAGE, sourceUrl, policy)).toBeNull();
});

test.each([
  '',
  'null',
  '{"action":"block","reason":"feed"}',
  '{"source":"errand","action":"allow"}',
  '{"source":"errand","action":"block","reason":"Enter your password"}',
  FEED_MESSAGE.padEnd(201),
])('drops the message %j', data => {
  expect(parsePageMessage(data, ORIGIN, policy)).toBeNull();
});

test('keeps the trigger of a message', () => {
  const data = '{"source":"errand","action":"signInExit","trigger":"link"}';

  expect(parsePageMessage(data, ORIGIN, policy).trigger).toBe('link');
});

test('a block that follows a sign-in page ends sign-in', () => {
  const state = {routeKind: 'signIn', videoId: ''};

  expect(parsePageMessage(FEED_MESSAGE, ORIGIN, policy, state)).toEqual({
    action: 'signInExit',
  });
});

test('a generated message is dropped or denies a page', () => {
  const forgedMessage = fc
    .record({
      source: fc.constant('errand'),
      action: fc.oneof(
        fc.constantFrom('allow', 'rewrite', 'external', 'block'),
        fc.jsonValue(),
      ),
      reason: fc.oneof(fc.constant('feed'), fc.jsonValue()),
    })
    .map(message => JSON.stringify(message));

  fc.assert(
    fc.property(
      fc.oneof(fc.string({unit: 'binary'}), fc.json(), forgedMessage),
      data => {
        expect([undefined, 'block', 'signInExit']).toContain(
          parsePageMessage(data, ORIGIN, policy)?.action,
        );
      },
    ),
    {seed: 20270109, numRuns: 2000},
  );
});
