import { calculateTakeHome } from '../../../src/domain/pay/takeHome';

describe('calculateTakeHome', () => {
  test.each([
    { grossCents: 175000, taxRatePct: 25, takeHomeCents: 131250, deductionsCents: 43750 },
    { grossCents: 235470, taxRatePct: 25, takeHomeCents: 176603, deductionsCents: 58867 },
    { grossCents: 500, taxRatePct: 34.9, takeHomeCents: 326, deductionsCents: 174 },
    { grossCents: 1000, taxRatePct: 7.65, takeHomeCents: 924, deductionsCents: 76 },
    { grossCents: 999, taxRatePct: 0, takeHomeCents: 999, deductionsCents: 0 },
    { grossCents: 999, taxRatePct: 100, takeHomeCents: 0, deductionsCents: 999 },
  ])(
    'returns $takeHomeCents of $grossCents at $taxRatePct percent',
    ({ grossCents, taxRatePct, ...expected }) => {
      expect(calculateTakeHome(grossCents, taxRatePct)).toEqual(expected);
    },
  );

  test.each([-1, 101, NaN])('throws for the taxRatePct %s', (taxRatePct) => {
    expect(() => calculateTakeHome(100, taxRatePct)).toThrow('taxRatePct must be from 0 to 100');
  });
});
