import {Emitter} from '../dev/fakes/Emitter';
import type {
  Billing,
  PurchaseResult,
  Receipt,
} from '../src/lib/services/billing';
import type {Unsubscribe} from '../src/lib/services/system';

export const TEST_RECEIPT: Receipt = {
  store: 'google',
  productId: 'errand_pro_monthly',
  token: 'test-purchase-token',
};

type PausableMethod = 'getLocalizedPrice' | 'buy' | 'restore';

interface BillingState {
  purchaseOutcome: PurchaseResult['status'];
  isStoreAvailable: boolean;
  /** The purchase that this device knows of. */
  currentReceipt: Receipt | null;
  /** A purchase that only `restore` finds. */
  restorableReceipt: Receipt | null;
  pausedMethods: PausableMethod[];
}

export class FakeBilling implements Billing {
  readonly state: BillingState = {
    purchaseOutcome: 'purchased',
    isStoreAvailable: true,
    currentReceipt: null,
    restorableReceipt: null,
    pausedMethods: [],
  };
  localizedPrice = '$2.99';
  readonly finishedReceipts: Receipt[] = [];
  subscriptionManagementOpenCount = 0;
  private readonly createReceipt: () => Receipt;
  private readonly receipts = new Emitter<Receipt>();
  private readonly pausedCalls: (() => void)[] = [];

  constructor(createReceipt: () => Receipt = () => TEST_RECEIPT) {
    this.createReceipt = createReceipt;
  }

  async getLocalizedPrice(): Promise<string> {
    await this.waitUntilResumed('getLocalizedPrice');
    this.assertStoreAvailable();
    return this.localizedPrice;
  }

  async buy(): Promise<PurchaseResult> {
    await this.waitUntilResumed('buy');
    const {isStoreAvailable, purchaseOutcome} = this.state;
    const status = isStoreAvailable ? purchaseOutcome : 'failed';
    if (status !== 'purchased') {
      return {status};
    }
    this.state.currentReceipt = this.createReceipt();
    return {status, receipt: this.state.currentReceipt};
  }

  async restore(): Promise<Receipt | null> {
    await this.waitUntilResumed('restore');
    this.assertStoreAvailable();
    this.state.currentReceipt ??= this.state.restorableReceipt;
    return this.state.currentReceipt;
  }

  async getCurrentReceipt(): Promise<Receipt | null> {
    this.assertStoreAvailable();
    return this.state.currentReceipt;
  }

  async finishPurchase(receipt: Receipt): Promise<void> {
    this.assertStoreAvailable();
    if (!this.finishedReceipts.some(({token}) => token === receipt.token)) {
      this.finishedReceipts.push(receipt);
    }
  }

  subscribeToReceipts(listener: (receipt: Receipt) => void): Unsubscribe {
    return this.receipts.subscribe(listener);
  }

  async openSubscriptionManagement(): Promise<void> {
    this.assertStoreAvailable();
    this.subscriptionManagementOpenCount += 1;
  }

  setPurchaseOutcome(outcome: PurchaseResult['status']): void {
    this.state.purchaseOutcome = outcome;
  }

  setStoreAvailable(isAvailable: boolean): void {
    this.state.isStoreAvailable = isAvailable;
  }

  setCurrentReceipt(receipt: Receipt | null): void {
    this.state.currentReceipt = receipt;
  }

  setRestorableReceipt(receipt: Receipt | null): void {
    this.state.restorableReceipt = receipt;
  }

  /** Completes a pending purchase, or renews the subscription. */
  deliverReceipt(receipt: Receipt = this.createReceipt()): void {
    this.state.currentReceipt = receipt;
    this.receipts.emit(receipt);
  }

  /** Simulates a slow store: calls to `method` stay pending until `resumeCalls`. */
  pauseCalls(method: PausableMethod): void {
    this.state.pausedMethods.push(method);
  }

  resumeCalls(): void {
    this.state.pausedMethods = [];
    this.pausedCalls.splice(0).forEach(resume => resume());
  }

  private async waitUntilResumed(method: PausableMethod): Promise<void> {
    if (this.state.pausedMethods.includes(method)) {
      await new Promise<void>(resolve => this.pausedCalls.push(resolve));
    }
  }

  private assertStoreAvailable(): void {
    if (!this.state.isStoreAvailable) {
      throw new Error('simulated store outage: isStoreAvailable=false');
    }
  }
}
