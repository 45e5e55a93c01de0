import { addDays } from '../../../src/domain/dates';
import { calculatePayrollDelays, getPayrollDelay } from '../../../src/domain/payments/payrollDelay';
import { buildDay } from '../../support/factories';

function buildPayrollDelays(payrollCompany, delays) {
  const rows = delays.map((delayDays) =>
    buildDay({
      production: { payrollCompany },
      paycheck: {},
      payment: { receivedDate: addDays('2027-01-12', delayDays) },
    }),
  );
  return calculatePayrollDelays(rows);
}

describe('getPayrollDelay', () => {
  test.each([
    { delays: [20, 20], delayDays: 7, source: 'default' },
    { delays: [100, 9, 12], delayDays: 12, source: 'history' },
    { delays: [9, 10, 13, 40], delayDays: 12, source: 'history' },
    { delays: [-5, -5, 3], delayDays: 0, source: 'history' },
  ])('returns $delayDays days for the delays $delays', ({ delays, ...expected }) => {
    expect(getPayrollDelay(buildPayrollDelays('Marquee', delays), 'Marquee')).toEqual(expected);
  });

  test.each([
    { paidBy: 'Marquee Payroll', company: ' marquee  PAYROLL', expected: 'history' },
    { paidBy: 'Marquee Payroll', company: 'Slate Payroll', expected: 'default' },
    { paidBy: null, company: null, expected: 'default' },
  ])(
    'uses the $expected delay for $company after checks from $paidBy',
    ({ paidBy, company, expected }) => {
      expect(getPayrollDelay(buildPayrollDelays(paidBy, [9, 9, 9]), company).source).toBe(expected);
    },
  );
});
