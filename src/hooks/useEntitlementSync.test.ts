import {buildDraft, buildEntitlement, NOW} from '../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../test/createFakeServices';
import {TEST_RECEIPT} from '../../test/FakeBilling';
import {advanceTime, renderApp, runAction} from '../../test/renderApp';
import {deserializeData, getStorageKey} from '../lib/store/storageFormat';

/** The app store has a purchase of which the app knows nothing yet. */
function createBuyerServices(data) {
  const services = createFakeServices(data);
  services.billing.setCurrentReceipt(TEST_RECEIPT);
  return services;
}

/** The stored period ends `remainingMs` after NOW. The server reports a renewal. */
function createSubscriberServices(remainingMs, data) {
  const expiresAt = new Date(NOW.getTime() + remainingMs).toISOString();
  return createBuyerServices({
    entitlement: buildEntitlement({expiresAt}),
    ...data,
  });
}

function readIsPro(services) {
  return readCollection(services, 'entitlement')?.pro === true;
}

function listWrittenProValues({storage}) {
  return storage.writes
    .filter(({key}) => key === getStorageKey('entitlement'))
    .map(({value}) => deserializeData(value).pro);
}

async function returnToForeground({appLifecycle}) {
  await runAction(() => appLifecycle.setForeground(false));
  await runAction(() => appLifecycle.setForeground(true));
}

async function reconnectNetwork({network}) {
  await runAction(() => network.setOnline(false));
  await runAction(() => network.setOnline(true));
}

describe('at launch', () => {
  test('sends nothing without a receipt', async () => {
    const services = await renderApp();

    expect(services.api.receiptRequests).toEqual([]);
  });

  test('grants Pro for a verified receipt', async () => {
    const services = await renderApp(createBuyerServices());

    expect(readIsPro(services)).toBe(true);
  });

  test('grants nothing for a refused receipt', async () => {
    const services = createBuyerServices();
    services.api.entitlement = null;

    await renderApp(services);

    expect(readIsPro(services)).toBe(false);
  });

  test('withdraws Pro after a refund', async () => {
    const services = createSubscriberServices(90_000);
    services.api.entitlement.pro = false;

    await renderApp(services);

    expect(readIsPro(services)).toBe(false);
  });

  test('never interrupts a subscription that renewed while the app was closed', async () => {
    const services = await renderApp(createSubscriberServices(-90_000));

    expect(listWrittenProValues(services)).toEqual([true, true]);
  });
});

describe.each([
  ['the server fails', ({api}) => (api.fault = 'http500')],
  ['the server refuses', ({api}) => (api.entitlement = null)],
  ['the app store fails', ({billing}) => billing.setStoreAvailable(false)],
  [
    'the app store has no receipt',
    ({billing}) => billing.setCurrentReceipt(null),
  ],
])('when %s', (_, injectFault) => {
  test.each([
    ['keeps Pro until the expiry', 89_999, true],
    ['locks Pro at the expiry', 90_000, false],
  ])('%s', async (_title, elapsedMs, expectedIsPro) => {
    const services = createSubscriberServices(90_000);
    injectFault(services);
    await renderApp(services);

    await advanceTime(elapsedMs);

    expect(readIsPro(services)).toBe(expectedIsPro);
  });
});

describe('at expiry', () => {
  test('finds the renewal without interrupting Pro', async () => {
    const services = createBuyerServices();
    services.api.entitlement.expiresAt = new Date(
      NOW.getTime() + 90_000,
    ).toISOString();
    await renderApp(services);
    services.api.entitlement.expiresAt = '2099-01-01T00:00:00Z';

    await advanceTime(180_000);

    expect(listWrittenProValues(services)).toEqual([true, true]);
  });

  test('locks Pro when the app store never answers', async () => {
    const services = createSubscriberServices(0);
    services.billing.getCurrentReceipt = () => new Promise(() => {});
    await renderApp(services);

    await advanceTime(25_000);

    expect(readIsPro(services)).toBe(false);
  });

  test('notices within a minute that the clock has jumped', async () => {
    const services = await renderApp(
      createFakeServices({entitlement: buildEntitlement()}),
    );
    services.clock.setNow(new Date(2027, 5, 1));

    await advanceTime(60_000);

    expect(readIsPro(services)).toBe(false);
  });

  test('keeps the drafts', async () => {
    const services = createSubscriberServices(0, {drafts: [buildDraft()]});
    services.billing.setCurrentReceipt(null);

    await renderApp(services);

    expect(readCollection(services, 'drafts')).toEqual([buildDraft()]);
  });
});

describe('after a server outage', () => {
  test.each([
    ['30 seconds', () => advanceTime(30_000)],
    ['a return to the foreground', returnToForeground],
    ['a reconnection', reconnectNetwork],
  ])('grants Pro after %s', async (_, triggerRetry) => {
    const services = createBuyerServices();
    services.api.fault = 'http500';
    await renderApp(services);
    services.api.fault = null;

    await triggerRetry(services);

    expect(readIsPro(services)).toBe(true);
  });

  test('doubles the delay between retries', async () => {
    const services = createBuyerServices();
    services.api.fault = 'http500';
    await renderApp(services);

    await advanceTime(30_000 + 60_000 + 120_000);

    expect(services.api.receiptRequests).toHaveLength(4);
  });
});

describe('finishing a purchase', () => {
  test('waits for the verification', async () => {
    const services = createBuyerServices();
    services.api.fault = 'http500';

    await renderApp(services);

    expect(services.billing.finishedReceipts).toEqual([]);
  });

  test('includes an expired purchase', async () => {
    const services = createBuyerServices();
    services.api.entitlement.pro = false;

    await renderApp(services);

    expect(services.billing.finishedReceipts).toEqual([TEST_RECEIPT]);
  });

  test('is retried on foreground after a failure', async () => {
    const services = await renderApp();
    services.billing.setStoreAvailable(false);
    await runAction(() => services.billing.deliverReceipt());
    services.billing.setStoreAvailable(true);

    await returnToForeground(services);

    expect(services.billing.finishedReceipts).toEqual([TEST_RECEIPT]);
  });

  test('ends the checks on foreground', async () => {
    const services = await renderApp(createBuyerServices());

    await returnToForeground(services);

    expect(services.api.receiptRequests).toEqual([TEST_RECEIPT]);
  });
});
