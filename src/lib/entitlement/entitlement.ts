import type {Entitlement} from '../../types/entitlement';
import type {VerifiedEntitlement} from '../api/serverApi';
import type {ReceiptStatus} from './receiptStatus';

/** `unverified`: the app store has a purchase that the server has not confirmed yet. */
export type ProStatus =
  {kind: 'free' | 'unverified' | 'expired'} | {kind: 'active'; expiresAt: Date};

/** Zero or less once `entitlement` has expired, and when it has no expiry. */
export function getMsUntilExpiry(
  {expiresAt}: Pick<Entitlement, 'expiresAt'>,
  now: Date,
): number {
  return expiresAt === null ? 0 : Date.parse(expiresAt) - now.getTime();
}

export function lockIfExpired(
  entitlement: Entitlement | null,
  now: Date,
): Entitlement | null {
  return entitlement?.pro && getMsUntilExpiry(entitlement, now) <= 0
    ? {...entitlement, pro: false}
    : entitlement;
}

/** Returns the entitlement to store once the server has answered with `response`. */
export function applyVerification(
  stored: Entitlement | null,
  response: VerifiedEntitlement,
  now: Date,
): Entitlement | null {
  // The first payment is pending.
  if (response.expiresAt === null) {
    return stored;
  }
  const expiresAt = new Date(response.expiresAt);
  // A replayed earlier purchase ended before the stored one was last verified.
  if (
    stored?.pro &&
    !response.pro &&
    expiresAt < new Date(stored.lastVerifiedAt)
  ) {
    return stored;
  }
  return {
    pro: response.pro && expiresAt > now,
    productId: response.productId,
    expiresAt: expiresAt.toISOString(),
    lastVerifiedAt: now.toISOString(),
  };
}

export function getProStatus(
  entitlement: Entitlement | null,
  receiptStatus: ReceiptStatus,
): ProStatus {
  if (entitlement?.pro && entitlement.expiresAt) {
    return {kind: 'active', expiresAt: new Date(entitlement.expiresAt)};
  }
  if (receiptStatus === 'unverified') {
    return {kind: 'unverified'};
  }
  return {kind: entitlement ? 'expired' : 'free'};
}
