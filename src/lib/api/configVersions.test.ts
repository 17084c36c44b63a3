import {createServerApi} from './serverApi';

let sockets: MockWebSocket[];

class MockWebSocket {
  static CONNECTING = 0;
  static OPEN = 1;

  readyState = MockWebSocket.OPEN;
  createdAtMs = Date.now();
  close = jest.fn();
  onopen = null;
  onmessage = null;
  onclose = null;

  constructor(readonly url) {
    sockets.push(this);
  }
}

function startSubscription(listener = jest.fn()) {
  return createServerApi('https://server.test/').subscribeToConfigVersions(
    listener,
  );
}

function receiveMessage(data) {
  sockets.at(-1).onmessage?.({data});
}

/** Closes the latest socket and returns the delay until the next one opens. */
function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  sockets.at(-1).onclose();
  jest.runAllTimers();
  return sockets.at(-1).createdAtMs - closedAtMs;
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = MockWebSocket;
  jest.useFakeTimers();
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('connects to the updates route over TLS', () => {
  startSubscription();

  expect(sockets[0].url).toBe('wss://server.test/config/updates');
});

test('reports each announced version', () => {
  const listener = jest.fn();
  startSubscription(listener);

  receiveMessage('{"version": 7}');
  receiveMessage('{"version": 8}');

  expect(listener.mock.calls).toEqual([[7], [8]]);
});

test.each([
  'not JSON',
  'null',
  '{"version": "7"}',
  '{"version": 1.5}',
  '{"version": 0}',
  new ArrayBuffer(1),
])('ignores the message %p', message => {
  const listener = jest.fn();
  startSubscription(listener);

  receiveMessage(message);

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  [0, [500, 1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]],
  [0.5, [750, 1_500, 3_000, 6_000, 12_000, 24_000, 45_000, 45_000]],
])('backs off up to a limit, with jitter %d', (random, expectedDelaysMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(random);
  startSubscription();

  const delaysMs = Array.from({length: 8}, measureReconnectDelayMs);

  expect(delaysMs).toEqual(expectedDelaysMs);
});

test('resets the backoff after an announcement', () => {
  startSubscription();
  Array.from({length: 4}, measureReconnectDelayMs);

  receiveMessage('{"version": 7}');

  expect(measureReconnectDelayMs()).toBeLessThanOrEqual(1_000);
});

test('closes the socket on unsubscribe', () => {
  const unsubscribe = startSubscription();

  unsubscribe();

  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});

test('closes a socket that opens after unsubscribe', () => {
  const unsubscribe = startSubscription();
  sockets[0].readyState = MockWebSocket.CONNECTING;
  unsubscribe();

  sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});

test('does not reconnect when the socket closes after unsubscribe', () => {
  const unsubscribe = startSubscription();
  unsubscribe();

  sockets[0].onclose?.();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test('cancels a pending reconnection on unsubscribe', () => {
  const unsubscribe = startSubscription();
  sockets[0].onclose();

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
