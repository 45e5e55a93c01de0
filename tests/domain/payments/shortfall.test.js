import { findShortfall } from '../../../src/domain/payments/shortfall';
import { buildPaycheck, buildPaycheckPayment, buildPayLine } from '../../support/factories';

const PAYCHECK = buildPaycheck({
  grossCents: 105747,
  payLines: [
    buildPayLine(),
    buildPayLine({ id: 'meal_penalty_0', kind: 'meal_penalty', amountCents: 4250 }),
    buildPayLine({ id: 'meal_penalty_1', kind: 'meal_penalty', amountCents: 750 }),
    buildPayLine({ id: 'night_premium', kind: 'night_premium', amountCents: 747 }),
  ],
});

function findShortfallOf(missingCents, overrides) {
  const payStubGrossCents = PAYCHECK.grossCents - missingCents;
  return findShortfall(PAYCHECK, buildPaycheckPayment({ payStubGrossCents, ...overrides }));
}

describe('findShortfall', () => {
  test.each([-100, 0, 5])('returns null for a difference of %i cents', (missingCents) => {
    expect(findShortfallOf(missingCents)).toBeNull();
  });

  test('returns a difference of 6 cents', () => {
    expect(findShortfallOf(6)).toEqual({
      shortfallCents: 6,
      matchingLines: [],
      isDismissed: false,
    });
  });

  test('never compares the received amount with gross', () => {
    expect(findShortfall(PAYCHECK, buildPaycheckPayment({ receivedCents: 100 }))).toBeNull();
  });

  test('returns null for an unpaid check', () => {
    expect(findShortfallOf(4250, { receivedDate: null })).toBeNull();
  });

  test('reports a dismissal', () => {
    expect(findShortfallOf(4250, { isShortfallDismissed: true }).isDismissed).toBe(true);
  });

  test.each([
    { missingCents: 4250, expected: ['meal_penalty_0'] },
    { missingCents: 4253, expected: ['meal_penalty_0'] },
    { missingCents: 747, expected: ['night_premium'] },
    { missingCents: 5000, expected: ['meal_penalty_0', 'meal_penalty_1'] },
  ])('matches $missingCents cents to $expected', ({ missingCents, expected }) => {
    expect(findShortfallOf(missingCents).matchingLines.map((line) => line.id)).toEqual(expected);
  });
});
