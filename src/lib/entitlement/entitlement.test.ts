import {buildEntitlement} from '../../../test/builders';
import {applyVerification, getProStatus, lockIfExpired} from './entitlement';

const NOW = new Date('2027-01-20T10:00:00Z');

function buildResponse(pro, expiresAt) {
  return {pro, productId: 'errand_pro_monthly', expiresAt};
}

describe('applyVerification', () => {
  test('stores the expiry as a UTC timestamp', () => {
    const response = buildResponse(true, '2027-02-20T19:00:00+09:00');

    expect(applyVerification(null, response, NOW)).toEqual({
      pro: true,
      productId: 'errand_pro_monthly',
      expiresAt: '2027-02-20T10:00:00.000Z',
      lastVerifiedAt: '2027-01-20T10:00:00.000Z',
    });
  });

  test('grants nothing when the expiry has passed on the device', () => {
    const response = buildResponse(true, '2027-01-20T10:00:00Z');

    expect(applyVerification(null, response, NOW).pro).toBe(false);
  });

  test('stores nothing while the first payment is pending', () => {
    expect(applyVerification(null, buildResponse(false, null), NOW)).toBeNull();
  });

  test.each([
    ['keeps its expiry', '2027-02-11T10:00:00Z'],
    ['ends at the refund', '2027-01-19T10:00:00Z'],
  ])('withdraws Pro for a revoked subscription that %s', (_, expiresAt) => {
    const response = buildResponse(false, expiresAt);

    expect(applyVerification(buildEntitlement(), response, NOW).pro).toBe(
      false,
    );
  });

  test('keeps Pro when an earlier, expired purchase is replayed', () => {
    const response = buildResponse(false, '2026-06-01T10:00:00Z');

    expect(applyVerification(buildEntitlement(), response, NOW).pro).toBe(true);
  });
});

describe('lockIfExpired', () => {
  test.each([
    ['2027-01-20T10:00:00.001Z', true],
    ['2027-01-20T10:00:00.000Z', false],
    [null, false],
  ])('with expiresAt=%s leaves pro=%s', (expiresAt, expectedPro) => {
    expect(lockIfExpired(buildEntitlement({expiresAt}), NOW).pro).toBe(
      expectedPro,
    );
  });
});

describe('getProStatus', () => {
  test.each([
    ['free', null, 'absent'],
    ['unverified', null, 'unverified'],
    ['unverified', buildEntitlement({pro: false}), 'unverified'],
    ['active', buildEntitlement(), 'unverified'],
    ['expired', buildEntitlement({pro: false}), 'absent'],
  ])(
    'is %s for entitlement=%j and receiptStatus=%s',
    (expectedKind, entitlement, receiptStatus) => {
      expect(getProStatus(entitlement, receiptStatus).kind).toBe(expectedKind);
    },
  );
});
