/**
 * The result of the latest receipt check in this process.
 * - `unknown`: the app store has not answered.
 * - `absent`: the app store has no completed purchase.
 * - `unverified`: the server was unreachable.
 * - `refused`: the server rejected the receipt.
 * - `inactive`: the subscription is expired, revoked or unpaid.
 * - `unfinished`: Pro is granted, but `finishPurchase` has not succeeded.
 * - `finished`: Pro is granted and the purchase is acknowledged.
 */
export type ReceiptStatus =
  | 'unknown'
  | 'absent'
  | 'unverified'
  | 'refused'
  | 'inactive'
  | 'unfinished'
  | 'finished';

/** `inactive` is here because the app store can report a renewal late. */
const RETRYABLE_STATUSES: ReceiptStatus[] = [
  'unknown',
  'unverified',
  'inactive',
  'unfinished',
];

export function isRetryable(status: ReceiptStatus): boolean {
  return RETRYABLE_STATUSES.includes(status);
}
