import { buildPaymentFor, buildStandInWeek, buildWorkedDay, PRODUCTION } from './support';
import { addDays } from '../../../src/domain/dates';
import { collectDelaySamples, getPayrollDelay } from '../../../src/domain/payments/payrollDelay';
import { buildProduction } from '../../support/factories';

const WORK_DATE = '2026-12-01';
const DEFAULT_DELAY = { delayDays: 7, source: 'default' };

function buildPaidDay(...paymentDelays) {
  const day = buildWorkedDay(WORK_DATE);
  const payments = paymentDelays.map((delayDays) =>
    buildPaymentFor([day], { receivedDate: addDays(WORK_DATE, delayDays) }),
  );
  return { ...day, payments };
}

function getDelay(paidDays, { production = PRODUCTION, date = '2027-03-01' } = {}) {
  return getPayrollDelay(collectDelaySamples(paidDays), production, date);
}

describe('getPayrollDelay', () => {
  const paidDays = [buildPaidDay(10), buildPaidDay(12), buildPaidDay(40)];

  test('returns the median of three checks', () => {
    expect(getDelay(paidDays)).toEqual({ delayDays: 12, source: 'history' });
  });

  test('ignores a check received after the date', () => {
    expect(getDelay(paidDays, { date: '2027-01-09' })).toEqual(DEFAULT_DELAY);
  });

  test('applies to another production with the same payer in another spelling', () => {
    const production = buildProduction({ payrollCompany: 'MARQUEE-payroll.' });

    expect(getDelay(paidDays, { production }).delayDays).toBe(12);
  });

  test('does not apply to a production without a payroll company', () => {
    expect(getDelay(paidDays, { production: buildProduction() })).toEqual(DEFAULT_DELAY);
  });

  test('counts a check for five days once', () => {
    const days = buildStandInWeek();
    const payments = [buildPaymentFor(days)];

    expect(getDelay(days.map((day) => ({ ...day, payments })))).toEqual(DEFAULT_DELAY);
  });

  test('ignores remainders', () => {
    expect(getDelay([buildPaidDay(10, 60), buildPaidDay(10, 61)])).toEqual(DEFAULT_DELAY);
  });

  test('ignores checks dated on their work day', () => {
    expect(getDelay([buildPaidDay(0), buildPaidDay(0), ...paidDays]).delayDays).toBe(12);
  });
});
