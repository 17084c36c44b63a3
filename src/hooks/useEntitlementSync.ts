import {useEffect} from 'react';
import {useStore} from 'zustand';
import {getMsUntilExpiry, lockIfExpired} from '../lib/entitlement/entitlement';
import {isRetryable} from '../lib/entitlement/receiptStatus';
import {useServices} from '../lib/services/ServicesContext';
import {syncCurrentReceipt, syncReceipt} from '../lib/store/entitlementSync';
import {useCollection, useStores} from '../lib/store/StoresContext';
import {useIsForeground} from './useIsForeground';

/** Both exceed the 20-second timeout of a verification request. */
const RENEWAL_CHECK_TIMEOUT_MS = 25_000;
const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;
/** A timer does not follow changes of the wall clock, and overflows after 24 days. */
const EXPIRY_POLL_INTERVAL_MS = 60_000;

/** Keeps the stored entitlement in step with the app store and the server. */
export function useEntitlementSync(): void {
  useReceiptChecks();
  useReceiptRetries();
  useExpiryCheck();
}

/** Checks at launch, on each new receipt, and on foreground or reconnection until the purchase is finished. */
function useReceiptChecks(): void {
  const services = useServices();
  const stores = useStores();

  useEffect(() => {
    const syncUnlessFinished = (isAvailable: boolean): void => {
      if (isAvailable && stores.receiptStatus.getState() !== 'finished') {
        syncCurrentReceipt(services, stores);
      }
    };
    const subscriptions = [
      services.appLifecycle.subscribe(syncUnlessFinished),
      services.network.subscribe(syncUnlessFinished),
      services.billing.subscribeToReceipts(receipt =>
        syncReceipt(services, stores, receipt),
      ),
    ];
    syncCurrentReceipt(services, stores);
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [services, stores]);
}

/** Repeats an inconclusive check in the foreground, with exponential backoff. */
function useReceiptRetries(): void {
  const services = useServices();
  const stores = useStores();
  const isForeground = useIsForeground();
  const needsRetry = useStore(stores.receiptStatus, isRetryable);

  useEffect(() => {
    if (!isForeground || !needsRetry) {
      return;
    }
    let timeout: ReturnType<typeof setTimeout>;
    const scheduleRetry = (delayMs: number): void => {
      timeout = setTimeout(() => {
        syncCurrentReceipt(services, stores);
        scheduleRetry(Math.min(2 * delayMs, MAX_RETRY_DELAY_MS));
      }, delayMs);
    };
    scheduleRetry(FIRST_RETRY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isForeground, needsRetry, services, stores]);
}

/** Locks Pro at expiry, but only after one check, so that a renewal never interrupts it. */
function useExpiryCheck(): void {
  const services = useServices();
  const stores = useStores();
  const isForeground = useIsForeground();
  const entitlement = useCollection('entitlement');

  useEffect(() => {
    if (!isForeground || !entitlement?.pro) {
      return;
    }
    const {clock} = services;
    let timeout: ReturnType<typeof setTimeout>;
    const lockUnlessRenewed = (): void => {
      stores.entitlement.updateValue(stored =>
        lockIfExpired(stored, clock.getNow()),
      );
    };
    const checkExpiry = (): void => {
      const remainingMs = getMsUntilExpiry(entitlement, clock.getNow());
      if (remainingMs > 0) {
        const delayMs = Math.min(remainingMs, EXPIRY_POLL_INTERVAL_MS);
        timeout = setTimeout(checkExpiry, delayMs);
        return;
      }
      stores.receiptStatus.setState('unknown', true);
      timeout = setTimeout(lockUnlessRenewed, RENEWAL_CHECK_TIMEOUT_MS);
      syncCurrentReceipt(services, stores).then(lockUnlessRenewed);
    };
    checkExpiry();
    return () => clearTimeout(timeout);
  }, [entitlement, isForeground, services, stores]);
}
