import { getDateInZone } from '../../../src/domain/dates';
import { summarizeOwedPay } from '../../../src/domain/payments/owedPay';
import { countDaysLate, getPaycheckStatus } from '../../../src/domain/payments/paycheckStatus';
import { buildPaycheck, buildPaycheckPayment, buildDay } from '../../support/factories';

const PAYCHECK = buildPaycheck({ expectedDate: '2027-03-01', dueDays: 14 });

describe('getPaycheckStatus for March 1 with 14 due days', () => {
  test.each([
    { time: '2027-03-15T23:59-07:00', expected: 'expected' },
    { time: '2027-03-16T00:00-07:00', expected: 'overdue' },
  ])('returns $expected at $time', ({ time, expected }) => {
    const today = getDateInZone(Date.parse(time), 'America/Los_Angeles');

    expect(getPaycheckStatus(PAYCHECK, null, today)).toBe(expected);
  });

  test.each([
    { receivedDate: '2027-03-20', expected: 'paid' },
    { receivedDate: null, expected: 'overdue' },
  ])('returns $expected when receivedDate is $receivedDate', ({ receivedDate, expected }) => {
    expect(getPaycheckStatus(PAYCHECK, buildPaycheckPayment({ receivedDate }), '2027-03-21')).toBe(
      expected,
    );
  });
});

describe('countDaysLate', () => {
  test('counts from the end of the due days', () => {
    expect(countDaysLate(PAYCHECK, '2027-03-21')).toBe(6);
  });
});

describe('summarizeOwedPay', () => {
  test('sums only the unpaid paychecks of uncanceled shoots', () => {
    const rows = [
      buildDay({ paycheck: { grossCents: 100, expectedDate: '2026-12-01' } }),
      buildDay({ paycheck: { grossCents: 20 } }),
      buildDay({ paycheck: {}, payment: {} }),
      buildDay({ paycheck: {}, shoot: { isCanceled: true } }),
      buildDay(),
    ];

    expect(summarizeOwedPay(rows, '2027-01-19')).toEqual({
      totalCents: 120,
      overdueCents: 100,
      expectedCents: 20,
    });
  });
});
