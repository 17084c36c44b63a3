import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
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
  findProPurchase,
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

export function createBilling(): Billing {
  // finishTransaction needs the Purchase from which a receipt was created.
  const purchasesByToken = new Map<string, Purchase>();
  let isBuying = false;

  function createReceipt(purchase: Purchase | null): Receipt | null {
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

  function mapPurchase(purchase: Purchase | null): PurchaseResult {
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
        return findProPurchase().then(mapPurchase, () => ({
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
      return createReceipt(await findProPurchase());
    },
    getCurrentReceipt: async () => createReceipt(await findProPurchase()),
    async finishPurchase({token}) {
      await connectToStore();
      const purchase = purchasesByToken.get(token);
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
