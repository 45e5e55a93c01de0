import { createLedger } from '../../../src/domain/payments/ledger';
import {
  listMonthExpectedChecks,
  planBudgetCopy,
  summarizeBudget,
  summarizeIncome,
  summarizeMonthIncome,
} from '../../../src/domain/planning/budget';
import { buildBudgetCategory, buildDay, buildPayment } from '../../support/factories';

const EMPTY_LEDGER = createLedger(new Map(), {});

function buildResidual(receivedDate, receivedCents) {
  return buildPayment({ kind: 'residual', receivedDate, receivedCents });
}

/** Returns January's income from the payments of one $1,750.00 day. */
function summarizeJanuary(paymentOverrides) {
  const day = buildDay({ shoot: { date: '2026-12-14' }, paycheck: {} });
  const payments = paymentOverrides.map((fields) =>
    buildPayment({ shootIds: [day.shoot.id], ...fields }),
  );
  const ledger = createLedger(new Map([[day.shoot.id, { ...day, payments }]]), {});
  return summarizeMonthIncome(payments, ledger, '2027-01');
}

describe('summarizeMonthIncome', () => {
  test('counts a January remainder without its December check', () => {
    const income = summarizeJanuary([
      { receivedDate: '2026-12-21', payStubGrossCents: 160000, receivedCents: 120000 },
      { receivedDate: '2027-01-08', payStubGrossCents: 15000, receivedCents: 11000 },
    ]);

    expect(income).toMatchObject({ incomeCents: 11000, isEstimate: false });
  });

  test.each([
    { name: 'no amounts', fields: {}, incomeCents: 131250 },
    { name: 'a short stub', fields: { payStubGrossCents: 100000 }, incomeCents: 75000 },
    { name: 'a 1099', fields: { taxForm: '1099' }, incomeCents: 175000 },
  ])('estimates $incomeCents for a check with $name', ({ fields, incomeCents }) => {
    expect(summarizeJanuary([{ receivedCents: null, ...fields }])).toMatchObject({
      incomeCents,
      isEstimate: true,
    });
  });
});

describe('summarizeBudget', () => {
  test("subtracts the month's categories from its income", () => {
    const categories = [
      buildBudgetCategory({ plannedCents: 180000 }),
      buildBudgetCategory({ month: '2026-12' }),
    ];

    expect(summarizeBudget({ month: '2027-01', incomeCents: 100000 }, categories)).toMatchObject({
      plannedCents: 180000,
      remainingCents: -80000,
    });
  });
});

describe('summarizeIncome', () => {
  const payments = [
    buildResidual('2026-07-31', 70000),
    buildResidual('2026-11-01', 50000),
    buildResidual('2027-01-05', 100000),
  ];

  test('lists six months of income, oldest first', () => {
    const { history } = summarizeIncome(payments, EMPTY_LEDGER, '2027-01');

    expect(history.map((entry) => entry.incomeCents)).toEqual([0, 0, 0, 50000, 0, 100000]);
  });

  test('averages over six months when the first income precedes them', () => {
    expect(summarizeIncome(payments, EMPTY_LEDGER, '2027-01').averageIncomeCents).toBe(25000);
  });

  test('skips the months before the first income in the average', () => {
    expect(summarizeIncome(payments.slice(1), EMPTY_LEDGER, '2027-01').averageIncomeCents).toBe(
      50000,
    );
  });
});

describe('listMonthExpectedChecks January, on January 5', () => {
  test.each([
    { expectedDate: '2027-01-31', status: 'expected', count: 1 },
    { expectedDate: '2027-02-01', status: 'expected', count: 0 },
    { expectedDate: '2026-12-30', status: 'expected', isDelayed: true, count: 1 },
    { expectedDate: '2026-12-01', status: 'overdue', count: 0 },
  ])('lists $count for a check of $expectedDate that is $status', ({ count, ...check }) => {
    expect(listMonthExpectedChecks([check], '2027-01', '2027-01-05')).toHaveLength(count);
  });
});

describe('planBudgetCopy', () => {
  test('copies only the names that the month does not have', () => {
    const categories = [
      buildBudgetCategory({ month: '2026-12', name: 'Rent' }),
      buildBudgetCategory({ month: '2026-12', name: 'Classes', plannedCents: 30000 }),
      buildBudgetCategory({ month: '2027-01', name: 'rent' }),
    ];

    expect(planBudgetCopy(categories, '2027-01').copies).toMatchObject([
      { month: '2027-01', name: 'Classes', plannedCents: 30000 },
    ]);
  });

  test('copies from the latest earlier month that has a plan', () => {
    const categories = ['2026-10', '2026-08', '2027-03'].map((month) =>
      buildBudgetCategory({ month }),
    );

    expect(planBudgetCopy(categories, '2027-01').sourceMonth).toBe('2026-10');
  });

  test('does not offer a copy again after it was renamed', () => {
    const source = buildBudgetCategory({ month: '2026-12' });
    const [copy] = planBudgetCopy([source], '2027-01').copies;

    expect(planBudgetCopy([source, { ...copy, name: 'Housing' }], '2027-01').copies).toEqual([]);
  });
});
