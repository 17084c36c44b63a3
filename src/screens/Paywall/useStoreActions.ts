import {useEffect, useState} from 'react';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useIsPro} from '../../hooks/useIsPro';
import type {ReceiptStatus} from '../../lib/entitlement/receiptStatus';
import type {Receipt} from '../../lib/services/billing';
import {useServices} from '../../lib/services/ServicesContext';
import {syncReceipt} from '../../lib/store/entitlementSync';
import {useStores} from '../../lib/store/StoresContext';
import type {NoticeKind} from './PaywallNotice';

type StoreAction = 'buy' | 'restore' | 'checkAgain' | 'manage';

export interface StoreActions {
  runningAction: StoreAction | null;
  /** What the latest action has to report. */
  notice: NoticeKind | null;
  /** Ignored while another action runs. */
  runAction(action: StoreAction): Promise<void>;
  clearNotice(): void;
}

/** `unverified` outlasts the action, so useProStatus reports it. */
const RECEIPT_NOTICES: Partial<Record<ReceiptStatus, NoticeKind>> = {
  absent: 'nothingToRestore',
  refused: 'refused',
  inactive: 'inactive',
};

export function useStoreActions(): StoreActions {
  const services = useServices();
  const stores = useStores();
  const {runningAction, runExclusively} = useExclusiveAction<StoreAction>();
  const [notice, setNotice] = useState<NoticeKind | null>(null);
  const isPro = useIsPro();
  const {billing} = services;

  // A pending or failed purchase can still complete later.
  useEffect(() => setNotice(null), [isPro]);

  async function submitReceipt(
    receipt: Receipt | null,
  ): Promise<NoticeKind | null> {
    const status = await syncReceipt(services, stores, receipt);
    return RECEIPT_NOTICES[status] ?? null;
  }

  async function performAction(
    action: StoreAction,
  ): Promise<NoticeKind | null> {
    switch (action) {
      case 'buy': {
        const result = await billing.buy();
        if (result.status === 'purchased') {
          return submitReceipt(result.receipt);
        }
        return result.status === 'cancelled' ? null : result.status;
      }
      case 'restore':
        return submitReceipt(await billing.restore());
      case 'checkAgain':
        return submitReceipt(await billing.getCurrentReceipt());
      case 'manage':
        await billing.openSubscriptionManagement();
        return null;
    }
  }

  function runAction(action: StoreAction): Promise<void> {
    return runExclusively(action, async () => {
      setNotice(null);
      try {
        setNotice(await performAction(action));
      } catch {
        setNotice('storeUnavailable');
      }
    });
  }

  return {runningAction, notice, runAction, clearNotice: () => setNotice(null)};
}
