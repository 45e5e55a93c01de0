import {
  copyPreviousCategories,
  summarizeBudget,
  summarizeIncome,
} from '../../../src/domain/planning/budget';
import { buildBudgetCategory, buildDay } from '../../support/factories';

function buildPaidRow(receivedDate, receivedCents) {
  return buildDay({
    shoot: { date: '2026-07-01' },
    paycheck: {},
    payment: { receivedDate, receivedCents },
  });
}

const rows = [
  buildPaidRow('2027-01-05', 100000),
  buildPaidRow('2026-08-01', 50000),
  buildPaidRow('2026-07-31', 70000),
  buildPaidRow(null, 30000),
];

describe('summarizeBudget', () => {
  test("subtracts the month's categories from the money received in it", () => {
    const categories = [
      buildBudgetCategory({ plannedCents: 180000 }),
      buildBudgetCategory({ month: '2026-12' }),
    ];

    expect(summarizeBudget(rows, categories, '2027-01')).toMatchObject({
      incomeCents: 100000,
      plannedCents: 180000,
      remainingCents: -80000,
    });
  });

  test('counts the estimated take-home of a paid check with no amount', () => {
    expect(summarizeBudget([buildPaidRow('2027-01-05', null)], [], '2027-01').incomeCents).toBe(
      131250,
    );
  });
});

describe('summarizeIncome', () => {
  test('lists six months of income, oldest first', () => {
    const { history } = summarizeIncome(rows, '2027-01');

    expect(history.map((entry) => entry.incomeCents)).toEqual([50000, 0, 0, 0, 0, 100000]);
  });

  test('averages over all six months', () => {
    expect(summarizeIncome(rows, '2027-01').averageIncomeCents).toBe(25000);
  });
});

describe('copyPreviousCategories', () => {
  test('copies only the names that the month does not have', () => {
    const categories = [
      buildBudgetCategory({ month: '2026-12', name: 'Rent' }),
      buildBudgetCategory({ month: '2026-12', name: 'Classes', plannedCents: 30000 }),
      buildBudgetCategory({ month: '2027-01', name: 'rent' }),
    ];

    expect(copyPreviousCategories(categories, '2027-01')).toEqual([
      { month: '2027-01', name: 'Classes', plannedCents: 30000 },
    ]);
  });
});
