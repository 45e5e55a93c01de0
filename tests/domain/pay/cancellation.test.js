import { isPayableShoot, isUnpaidCancellation } from '../../../src/domain/pay/cancellation';
import { buildShoot } from '../../support/factories';

const CANCELED_WITH_PAY = { isCanceled: true, cancellationPayPct: 50 };

describe.each([
  { name: 'a booking', fields: {}, isPayable: true, isUnpaid: false },
  { name: 'a hold', fields: { isTentative: true }, isPayable: false, isUnpaid: false },
  { name: 'a cancellation with pay', fields: CANCELED_WITH_PAY, isPayable: true, isUnpaid: false },
  {
    name: 'a cancellation without pay',
    fields: { isCanceled: true },
    isPayable: false,
    isUnpaid: true,
  },
  {
    name: 'a released hold that stores cancellation pay',
    fields: { ...CANCELED_WITH_PAY, isTentative: true },
    isPayable: false,
    isUnpaid: true,
  },
])('for $name', ({ fields, isPayable, isUnpaid }) => {
  test(`isPayableShoot returns ${isPayable}`, () => {
    expect(isPayableShoot(buildShoot(fields))).toBe(isPayable);
  });

  test(`isUnpaidCancellation returns ${isUnpaid}`, () => {
    expect(isUnpaidCancellation(buildShoot(fields))).toBe(isUnpaid);
  });
});
