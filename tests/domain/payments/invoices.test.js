import { buildWorkedDay, PRODUCTION } from './support';
import { getDayWithholdingPct } from '../../../src/domain/payments/allocation';
import {
  buildExpectedChecks,
  getExpectedDepositCents,
} from '../../../src/domain/payments/expectedChecks';
import { getInvoiceNumber } from '../../../src/domain/payments/invoices';
import { buildPayment, createTestId } from '../../support/factories';

const NET_30 = { ...PRODUCTION, invoiceNetDays: 30 };
const MONDAY = buildWorkedDay('2027-01-04');
const TUESDAY = buildWorkedDay('2027-01-05');
const NUMBER = getInvoiceNumber([MONDAY], [MONDAY]);

function buildInvoiceCheck(today) {
  const paycheck = { reimbursements: [{ id: 'taxi', label: 'Taxi', amountCents: 4000 }] };
  const day = { ...buildWorkedDay('2027-01-05', { paycheck }), production: NET_30 };
  return buildExpectedChecks([day], { delaySamples: new Map(), today })[0];
}

function buildSentDay(date, fields) {
  return buildWorkedDay(date, { ...fields, paycheck: { invoiceNumber: NUMBER } });
}

describe('a net 30 invoice for January 5', () => {
  test.each([
    { today: '2027-02-04', status: 'expected' },
    { today: '2027-02-05', status: 'overdue' },
  ])('is due on February 4 and $status on $today', ({ today, status }) => {
    expect(buildInvoiceCheck(today)).toMatchObject({ expectedDate: '2027-02-04', status });
  });

  test('expects the whole gross and the reimbursements as its deposit', () => {
    expect(getExpectedDepositCents(buildInvoiceCheck('2027-01-06'), 25)).toBe(179000);
  });

  test('keeps the tax rate in its take-home once it is paid', () => {
    const payments = [buildPayment({ taxForm: '1099', taxRatePct: 30 })];

    expect(getDayWithholdingPct({ production: NET_30, payments }, 25)).toBe(30);
  });
});

describe('getInvoiceNumber', () => {
  test('starts with the Monday of the week', () => {
    expect(NUMBER).toMatch(/^270104-[0-9A-F]{4}$/);
  });

  test.each([
    { name: 'a day is added', days: [MONDAY, TUESDAY] },
    { name: 'its first day is deleted', days: [TUESDAY] },
    { name: 'its sent day moves to another week', days: [buildSentDay('2027-01-03')] },
    {
      name: 'its sent day is merged into another production',
      days: [buildSentDay('2027-01-04', { productionId: createTestId() })],
    },
  ])('stays the same after $name', ({ days }) => {
    expect(getInvoiceNumber(days, days)).toBe(NUMBER);
  });

  test('gives a new number to one sent day that leaves the others', () => {
    const days = [buildSentDay('2027-01-03'), buildSentDay('2027-01-05')];

    expect(days.map((day) => getInvoiceNumber([day], days))).toEqual([
      NUMBER.replace('270104', '261228'),
      NUMBER,
    ]);
  });

  test('numbers a second invoice of the week', () => {
    expect(getInvoiceNumber([TUESDAY], [buildSentDay('2027-01-04'), TUESDAY])).toBe(`${NUMBER}-2`);
  });
});
