import type {Unsubscribe} from './system';

export interface Receipt {
  store: 'apple' | 'google';
  productId: string;
  /** The StoreKit 2 signed transaction, or the Play purchase token. */
  token: string;
}

export type PurchaseResult =
  | {status: 'purchased'; receipt: Receipt}
  | {status: 'pending'}
  | {status: 'cancelled'}
  | {status: 'failed'};

/** Apart from `buy`, every method rejects when the store is unavailable. */
export interface Billing {
  /** The monthly price, formatted by the store. */
  getLocalizedPrice(): Promise<string>;
  buy(): Promise<PurchaseResult>;
  /** Can prompt for the store password. */
  restore(): Promise<Receipt | null>;
  /** Null without a completed purchase. Never prompts. */
  getCurrentReceipt(): Promise<Receipt | null>;
  /** Acknowledges a verified purchase. Idempotent. */
  finishPurchase(receipt: Receipt): Promise<void>;
  /** Reports renewals and pending purchases that complete outside `buy`. */
  subscribeToReceipts(listener: (receipt: Receipt) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
