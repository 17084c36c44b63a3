import * as Iap from 'expo-iap';
import {Platform} from 'react-native';
import {
  describeOnOs,
  mockEventSource,
} from '../../../test/native/adapterTesting';
import {createBilling} from './billing';

jest.mock('expo-iap');

const SKU = 'errand_pro_monthly';
const PAST_MS = Date.UTC(2020, 0);
const FUTURE_MS = Date.UTC(2099, 0);
const PURCHASE = {
  productId: SKU,
  purchaseState: 'purchased',
  purchaseToken: 'token-1',
  ...Platform.select({ios: {expirationDateIOS: FUTURE_MS}}),
};
const RECEIPT = {
  store: Platform.select({ios: 'apple', android: 'google'}),
  productId: SKU,
  token: 'token-1',
};
const PRODUCT = Platform.select({
  ios: {platform: 'ios', type: 'subs', displayPrice: '$2.99'},
  android: {
    platform: 'android',
    type: 'subs',
    displayPrice: 'Free',
    subscriptionOffers: [
      {
        displayPrice: 'Free',
        offerTokenAndroid: 'trial',
        pricingPhasesAndroid: {pricingPhaseList: [{}, {}]},
      },
      {
        displayPrice: '$2.99',
        offerTokenAndroid: 'base-plan',
        pricingPhasesAndroid: {pricingPhaseList: [{}]},
      },
    ],
  },
});

/** As in expo-iap, getAvailablePurchases omits expired and refunded transactions. */
function mockPurchases(purchases) {
  Iap.getAvailablePurchases.mockResolvedValue(
    purchases.filter(
      ({expirationDateIOS, revocationDateIOS}) =>
        expirationDateIOS !== PAST_MS && !revocationDateIOS,
    ),
  );
  Iap.latestTransactionIOS.mockResolvedValue(purchases.at(-1) ?? null);
}

function mockStore({purchases = [], buyResult = PURCHASE, buyErrorCode} = {}) {
  jest.resetAllMocks();
  const emitPurchase = mockEventSource(Iap.purchaseUpdatedListener);
  const emitError = mockEventSource(Iap.purchaseErrorListener);
  Iap.initConnection.mockResolvedValue(true);
  Iap.fetchProducts.mockResolvedValue([PRODUCT]);
  mockPurchases(purchases);
  Iap.requestPurchase.mockImplementation(async () =>
    buyErrorCode ? emitError({code: buyErrorCode}) : emitPurchase(buyResult),
  );
  return {emitPurchase};
}

test('returns the recurring price', async () => {
  mockStore();

  expect(await createBilling().getLocalizedPrice()).toBe('$2.99');
});

test('rejects the price when the store lacks the product', async () => {
  mockStore();
  Iap.fetchProducts.mockResolvedValue([]);

  await expect(createBilling().getLocalizedPrice()).rejects.toThrow(SKU);
});

test('requests the base plan of the subscription', async () => {
  mockStore();

  await createBilling().buy();

  expect(Iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: Platform.select({
      ios: {apple: {sku: SKU}},
      android: {
        google: {
          skus: [SKU],
          subscriptionOffers: [{sku: SKU, offerToken: 'base-plan'}],
        },
      },
    }),
  });
});

test('returns the receipt of a purchase', async () => {
  mockStore();

  expect(await createBilling().buy()).toEqual({
    status: 'purchased',
    receipt: RECEIPT,
  });
});

test('reports a pending purchase', async () => {
  mockStore({buyResult: {...PURCHASE, purchaseState: 'pending'}});

  expect(await createBilling().buy()).toEqual({status: 'pending'});
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['network-error', 'failed'],
])('maps the purchase error %s to %s', async (buyErrorCode, status) => {
  mockStore({buyErrorCode});

  expect(await createBilling().buy()).toEqual({status});
});

test('returns the existing receipt when the subscription is already owned', async () => {
  mockStore({purchases: [PURCHASE], buyErrorCode: 'already-owned'});

  expect(await createBilling().buy()).toEqual({
    status: 'purchased',
    receipt: RECEIPT,
  });
});

test.each(['initConnection', 'requestPurchase'])(
  'reports a failed purchase when %s rejects',
  async functionName => {
    mockStore();
    Iap[functionName].mockRejectedValue(new Error('unavailable'));

    expect(await createBilling().buy()).toEqual({status: 'failed'});
  },
);

test('returns the current receipt', async () => {
  mockStore({purchases: [PURCHASE]});

  expect(await createBilling().getCurrentReceipt()).toEqual(RECEIPT);
});

test('has no receipt for a pending purchase', async () => {
  mockStore({purchases: [{...PURCHASE, purchaseState: 'pending'}]});

  expect(await createBilling().getCurrentReceipt()).toBeNull();
});

test('returns the purchase that a restore makes available', async () => {
  mockStore();
  Iap.restorePurchases.mockImplementation(async () =>
    mockPurchases([PURCHASE]),
  );

  expect(await createBilling().restore()).toEqual(RECEIPT);
});

test('finishes a purchase of an earlier launch', async () => {
  mockStore({purchases: [PURCHASE]});
  const billing = createBilling();

  await billing.finishPurchase(await billing.getCurrentReceipt());

  expect(Iap.finishTransaction).toHaveBeenCalledWith({
    purchase: PURCHASE,
    isConsumable: false,
  });
});

test('finishes a renewal', async () => {
  const {emitPurchase} = mockStore();
  const billing = createBilling();
  billing.subscribeToReceipts(jest.fn());
  emitPurchase(PURCHASE);

  await billing.finishPurchase(RECEIPT);

  expect(Iap.finishTransaction).toHaveBeenCalledTimes(1);
});

test('reports a renewal to subscribers', () => {
  const {emitPurchase} = mockStore();
  const listener = jest.fn();
  createBilling().subscribeToReceipts(listener);

  emitPurchase(PURCHASE);

  expect(listener.mock.calls).toEqual([[RECEIPT]]);
});

test('does not report the result of buy to subscribers', async () => {
  mockStore();
  const billing = createBilling();
  const listener = jest.fn();
  billing.subscribeToReceipts(listener);

  await billing.buy();

  expect(listener).not.toHaveBeenCalled();
});

describeOnOs('ios', () => {
  test('returns the receipt during the billing grace period', async () => {
    const purchase = {
      ...PURCHASE,
      expirationDateIOS: PAST_MS,
      renewalInfoIOS: {gracePeriodExpirationDate: FUTURE_MS},
    };
    mockStore({purchases: [purchase]});

    expect(await createBilling().getCurrentReceipt()).toEqual(RECEIPT);
  });

  test('returns a refunded receipt, so that the server withdraws Pro', async () => {
    mockStore({purchases: [{...PURCHASE, revocationDateIOS: PAST_MS}]});

    expect(await createBilling().getCurrentReceipt()).toEqual(RECEIPT);
  });

  test('has no receipt after the subscription has expired', async () => {
    mockStore({purchases: [{...PURCHASE, expirationDateIOS: PAST_MS}]});

    expect(await createBilling().getCurrentReceipt()).toBeNull();
  });
});

describeOnOs('android', () => {
  test('reports a second Buy during a pending payment as pending', async () => {
    mockStore({
      purchases: [{...PURCHASE, purchaseState: 'pending'}],
      buyErrorCode: 'already-owned',
    });

    expect(await createBilling().buy()).toEqual({status: 'pending'});
  });

  test('does not acknowledge a purchase twice', async () => {
    mockStore({purchases: [{...PURCHASE, isAcknowledgedAndroid: true}]});
    const billing = createBilling();

    await billing.finishPurchase(await billing.getCurrentReceipt());

    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  test("opens the subscription's page in Play", async () => {
    mockStore();

    await createBilling().openSubscriptionManagement();

    expect(Iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
      skuAndroid: SKU,
      packageNameAndroid: 'app.errand.mobile',
    });
  });
});
