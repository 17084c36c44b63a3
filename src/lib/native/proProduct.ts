import {
  fetchProducts,
  getAvailablePurchases,
  initConnection,
  latestTransactionIOS,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';
import {Platform} from 'react-native';

export const PRO_PRODUCT_ID = 'errand_pro_monthly';

export interface ProOffer {
  localizedPrice: string;
  request: RequestSubscriptionPropsByPlatforms;
}

/** Idempotent. Call before each store operation, because Play drops idle connections. */
export async function connectToStore(): Promise<void> {
  if (!(await initConnection())) {
    throw new Error('initConnection returned false');
  }
}

export async function fetchProOffer(): Promise<ProOffer> {
  await connectToStore();
  const sku = PRO_PRODUCT_ID;
  const products = await fetchProducts({skus: [sku], type: 'subs'});
  const product = products?.[0];
  if (product?.type !== 'subs') {
    throw new Error(`The store has no subscription with productId ${sku}`);
  }
  if (product.platform === 'ios') {
    return {localizedPrice: product.displayPrice, request: {apple: {sku}}};
  }

  // Play's product.displayPrice can be an introductory price. Only the base
  // plan has a single pricing phase.
  const basePlan = product.subscriptionOffers.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) {
    throw new Error(`Subscription ${sku} has no active base plan`);
  }
  const subscriptionOffers = [{sku, offerToken: basePlan.offerTokenAndroid}];
  return {
    localizedPrice: basePlan.displayPrice,
    request: {google: {skus: [sku], subscriptionOffers}},
  };
}

/**
 * getAvailablePurchases omits a transaction that is refunded or in the billing
 * grace period, and the server needs both to withdraw or extend Pro.
 */
async function findApplePurchase(): Promise<Purchase | null> {
  const purchase = await latestTransactionIOS(PRO_PRODUCT_ID);
  const expiresAtMs = Math.max(
    purchase?.expirationDateIOS ?? 0,
    purchase?.renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
  );
  return expiresAtMs > Date.now() ? purchase : null;
}

async function findGooglePurchase(): Promise<Purchase | null> {
  const purchases = await getAvailablePurchases();
  return purchases.find(({productId}) => productId === PRO_PRODUCT_ID) ?? null;
}

/** Returns the unexpired purchase, whose payment can still be pending. */
export async function findProPurchase(): Promise<Purchase | null> {
  await connectToStore();
  return Platform.OS === 'ios' ? findApplePurchase() : findGooglePurchase();
}

/** Rejects with expo-iap's error, whose `code` is an `ErrorCode`. */
export async function purchaseProOffer(offer: ProOffer): Promise<Purchase> {
  const subscriptions: {remove(): void}[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      subscriptions.push(
        purchaseErrorListener(reject),
        purchaseUpdatedListener(
          purchase => {
            if (purchase.productId === PRO_PRODUCT_ID) {
              resolve(purchase);
            }
          },
          // For a subscriber, StoreKit answers with a transaction that it has
          // already delivered; dropping it would leave this promise pending.
          {dedupeTransactionIOS: false},
        ),
      );
      requestPurchase({type: 'subs', request: offer.request}).catch(reject);
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}
