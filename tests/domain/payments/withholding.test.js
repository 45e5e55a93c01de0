import { getDayWithholdingPct } from '../../../src/domain/payments/allocation';
import { buildPayment } from '../../support/factories';

describe('getDayWithholdingPct', () => {
  test('returns the rate of the last payment', () => {
    const payments = [buildPayment({ taxRatePct: 20 }), buildPayment({ taxRatePct: 35 })];

    expect(getDayWithholdingPct({ payments }, 25)).toBe(35);
  });
});
