import {createServerApi} from './serverApi';

const RECEIPT = {
  store: 'apple',
  productId: 'errand_pro_monthly',
  token: 'signed-transaction',
} as const;
const ENTITLEMENT = {
  pro: true,
  productId: 'errand_pro_monthly',
  expiresAt: '2030-03-17T17:46:39.123000Z',
};

const mockFetch = jest.fn();

function createApi() {
  return createServerApi('https://server.test/');
}

function mockResponse(body, status = 200) {
  mockFetch.mockResolvedValue(new Response(body, {status}));
}

function mockStalledBody() {
  const readBody = () => new Promise(() => {});
  mockFetch.mockResolvedValue({
    ok: true,
    status: 200,
    headers: new Headers(),
    arrayBuffer: readBody,
    text: readBody,
  });
}

function getRequest() {
  return mockFetch.mock.calls[0][0];
}

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  globalThis.fetch = mockFetch.mockReset();
});

describe('fetchConfig', () => {
  test('resolves to the body, decoded as UTF-8', async () => {
    mockResponse('{"name": "小红书"}');

    expect(await createApi().fetchConfig()).toEqual({name: '小红书'});
  });

  test.each([
    [undefined, 'https://server.test/config/capabilities.json'],
    [7, 'https://server.test/config/capabilities.json?version=7'],
  ])('with version %s requests %s', async (version, expectedUrl) => {
    mockResponse('{}');

    await createApi().fetchConfig(version);

    expect(getRequest().url).toBe(expectedUrl);
  });

  test('accepts a body of exactly 1 MB', async () => {
    mockResponse('{}'.padEnd(1_000_000));

    expect(await createApi().fetchConfig()).toEqual({});
  });

  test.each([
    ['a server error', '{}', 500],
    ['a captive portal page', '<html>', 200],
    ['an empty body', '', 200],
    ['a body over 1 MB', '{}'.padEnd(1_000_001), 200],
    ['a multibyte body over 1 MB', `"${'한'.repeat(400_000)}"`, 200],
  ])('rejects %s', async (_description, body, status) => {
    mockResponse(body, status);

    await expect(createApi().fetchConfig()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('rejects after 5 seconds when the body never completes', async () => {
    mockStalledBody();
    const result = createApi()
      .fetchConfig()
      .catch(error => error.code);

    await jest.advanceTimersByTimeAsync(5_000);

    expect(await result).toBe('unreachable');
  });

  test.each([
    [4_999, false],
    [5_000, true],
  ])('after %i ms, aborted is %s', async (elapsedMs, expectedAborted) => {
    mockStalledBody();
    createApi()
      .fetchConfig()
      .catch(() => {});

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getRequest().signal.aborted).toBe(expectedAborted);
  });

  test('leaves no timer after a response', async () => {
    mockResponse('{}');

    await createApi().fetchConfig();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('verifyReceipt', () => {
  test('sends the receipt as the body', async () => {
    mockResponse(JSON.stringify(ENTITLEMENT));

    await createApi().verifyReceipt(RECEIPT);

    expect(await getRequest().json()).toEqual(RECEIPT);
  });

  test.each([ENTITLEMENT, {...ENTITLEMENT, pro: false, expiresAt: null}])(
    'resolves to an entitlement with pro=$pro',
    async entitlement => {
      mockResponse(JSON.stringify(entitlement));

      expect(await createApi().verifyReceipt(RECEIPT)).toEqual(entitlement);
    },
  );

  test.each([
    [400, 'refused'],
    [413, 'refused'],
    [422, 'refused'],
    [404, 'unreachable'],
    [429, 'unreachable'],
    [503, 'unreachable'],
  ])('reports HTTP %i as %s', async (status, expectedCode) => {
    mockResponse('{}', status);

    await expect(createApi().verifyReceipt(RECEIPT)).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  test('reports a network failure as unreachable', async () => {
    mockFetch.mockRejectedValue(new TypeError('Network request failed'));

    await expect(createApi().verifyReceipt(RECEIPT)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('reports an invalid entitlement as unreachable', async () => {
    mockResponse(JSON.stringify({...ENTITLEMENT, expiresAt: 'soon'}));

    await expect(createApi().verifyReceipt(RECEIPT)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('reports a 20-second stall as unreachable', async () => {
    mockStalledBody();
    const result = createApi()
      .verifyReceipt(RECEIPT)
      .catch(error => error.code);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toBe('unreachable');
  });
});
