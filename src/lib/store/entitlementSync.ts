import type {VerifiedEntitlement} from '../api/serverApi';
import {ServerApiError} from '../api/serverApiError';
import {applyVerification} from '../entitlement/entitlement';
import type {ReceiptStatus} from '../entitlement/receiptStatus';
import type {Receipt} from '../services/billing';
import type {Services} from '../services/services';
import type {Stores} from './stores';

/** Verifies the purchase that the app store reports, if there is one. Never rejects. */
export async function syncCurrentReceipt(
  services: Services,
  stores: Stores,
): Promise<void> {
  await services.billing.getCurrentReceipt().then(
    receipt => syncReceipt(services, stores, receipt),
    // The app store is unavailable, so receiptStatus keeps its value.
    () => {},
  );
}

/** Stores the server's answer for `receipt`, and then finishes the purchase. Never rejects. */
export async function syncReceipt(
  services: Services,
  stores: Stores,
  receipt: Receipt | null,
): Promise<ReceiptStatus> {
  const status = receipt
    ? await verifyAndFinish(services, stores, receipt)
    : 'absent';
  stores.receiptStatus.setState(status, true);
  return status;
}

async function verifyAndFinish(
  {api, billing, clock}: Services,
  stores: Stores,
  receipt: Receipt,
): Promise<ReceiptStatus> {
  let response: VerifiedEntitlement;
  try {
    response = await api.verifyReceipt(receipt);
  } catch (error) {
    const isRefused =
      error instanceof ServerApiError && error.code === 'refused';
    return isRefused ? 'refused' : 'unverified';
  }
  await stores.entitlement.updateValue(stored =>
    applyVerification(stored, response, clock.getNow()),
  );
  // Also without Pro: iOS replays an expired transaction until it is finished.
  const isFinished = await billing.finishPurchase(receipt).then(
    () => true,
    () => false,
  );
  if (!stores.entitlement.getValue()?.pro) {
    return 'inactive';
  }
  return isFinished ? 'finished' : 'unfinished';
}
