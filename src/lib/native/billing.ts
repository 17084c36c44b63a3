import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  type Purchase,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import {Platform} from 'react-native';
import appConfig from '../../../app.json';
import type {Billing, PurchaseResult, Receipt} from '../services/billing';
import {
  connectToStore,
  fetchProOffer,
  PRO_PRODUCT_ID,
  purchaseProOffer,
} from './proProduct';

function isCompletedProPurchase(purchase: Purchase): boolean {
  return (
    purchase.productId === PRO_PRODUCT_ID &&
    purchase.purchaseState === 'purchased'
  );
}

function isAcknowledged(purchase: Purchase): boolean {
  return (
    'isAcknowledgedAndroid' in purchase &&
    purchase.isAcknowledgedAndroid === true
  );
}

async function findCurrentPurchase(): Promise<Purchase | undefined> {
  await connectToStore();
  const purchases = await getAvailablePurchases();
  return purchases.find(isCompletedProPurchase);
}

export function createBilling(): Billing {
  // finishTransaction needs the Purchase, and getAvailablePurchases omits
  // expired ones, which iOS replays until they are finished.
  const purchasesByToken = new Map<string, Purchase>();
  let isBuying = false;

  function createReceipt(purchase: Purchase | undefined): Receipt | null {
    if (!purchase?.purchaseToken || !isCompletedProPurchase(purchase)) {
      return null;
    }
    purchasesByToken.set(purchase.purchaseToken, purchase);
    return {
      store: Platform.OS === 'ios' ? 'apple' : 'google',
      productId: purchase.productId,
      token: purchase.purchaseToken,
    };
  }

  function mapPurchase(purchase: Purchase | undefined): PurchaseResult {
    if (purchase?.purchaseState === 'pending') {
      return {status: 'pending'};
    }
    const receipt = createReceipt(purchase);
    return receipt ? {status: 'purchased', receipt} : {status: 'failed'};
  }

  async function mapPurchaseError(error: unknown): Promise<PurchaseResult> {
    switch ((error as {code?: ErrorCode}).code) {
      case ErrorCode.UserCancelled:
        return {status: 'cancelled'};
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return {status: 'pending'};
      case ErrorCode.AlreadyOwned:
        return findCurrentPurchase().then(mapPurchase, () => ({
          status: 'failed',
        }));
      default:
        return {status: 'failed'};
    }
  }

  return {
    getLocalizedPrice: async () => (await fetchProOffer()).localizedPrice,
    async buy() {
      try {
        const offer = await fetchProOffer();
        isBuying = true;
        return mapPurchase(await purchaseProOffer(offer));
      } catch (error) {
        return mapPurchaseError(error);
      } finally {
        isBuying = false;
      }
    },
    async restore() {
      await connectToStore();
      await restorePurchases();
      return createReceipt(await findCurrentPurchase());
    },
    getCurrentReceipt: async () => createReceipt(await findCurrentPurchase()),
    async finishPurchase({token}) {
      await connectToStore();
      // A receipt that was stored before this launch is not in purchasesByToken.
      const purchase =
        purchasesByToken.get(token) ??
        (await getAvailablePurchases()).find(
          ({purchaseToken}) => purchaseToken === token,
        );
      if (purchase && !isAcknowledged(purchase)) {
        await finishTransaction({purchase, isConsumable: false});
      }
      purchasesByToken.delete(token);
    },
    subscribeToReceipts(listener) {
      const subscription = purchaseUpdatedListener(purchase => {
        const receipt = createReceipt(purchase);
        if (receipt && !isBuying) {
          listener(receipt);
        }
      });
      // After a failure, events start with the next operation that connects.
      connectToStore().catch(() => {});
      return () => subscription.remove();
    },
    async openSubscriptionManagement() {
      await connectToStore();
      await deepLinkToSubscriptions({
        skuAndroid: PRO_PRODUCT_ID,
        packageNameAndroid: appConfig.expo.android.package,
      });
    },
  };
}
