import { createDemoId } from './createDemoId';
import { roundUpToMultiple } from '../../src/domain/arithmetic';
import { sumBy } from '../../src/domain/collections';
import { addMonths, getMonth } from '../../src/domain/dates';
import { getDayPay } from '../../src/domain/pay/dayPay';

const MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];
const DEFAULT_GOAL_CENTS = 500000;
const GOAL_INCREMENT_CENTS = 10000;
// Close enough to the goal for the encouraging message.
const CURRENT_GOAL_PROGRESS = 0.87;
const MIN_CURRENT_GOAL_CENTS = 250000;

const BUDGET_CATEGORIES = [
  { name: 'Rent', plannedCents: 145000 },
  { name: 'Groceries', plannedCents: 42000 },
  { name: 'Car and gas', plannedCents: 34000 },
  { name: 'Acting class', plannedCents: 26000 },
  { name: 'Union dues', plannedCents: 8500 },
];

function calculateCurrentGoal(days, today) {
  const monthDays = days.filter(
    ({ shoot }) => getMonth(shoot.date) === getMonth(today) && shoot.date < today,
  );
  const earnedCents = sumBy(monthDays, (day) => getDayPay(day).grossCents);
  const goalCents = roundUpToMultiple(earnedCents / CURRENT_GOAL_PROGRESS, GOAL_INCREMENT_CENTS);
  return Math.max(goalCents, MIN_CURRENT_GOAL_CENTS);
}

/** Returns the goals and budget categories of the last six months. */
export function buildMonthlyRecords(days, today) {
  const currentMonth = getMonth(today);
  return {
    goals: MONTH_OFFSETS.map((offset) => ({
      id: addMonths(currentMonth, offset),
      targetCents: offset === 0 ? calculateCurrentGoal(days, today) : DEFAULT_GOAL_CENTS,
    })),
    budgetCategories: MONTH_OFFSETS.flatMap((offset) =>
      BUDGET_CATEGORIES.map((category) => ({
        id: createDemoId('budgetCategory', offset, category.name),
        month: addMonths(currentMonth, offset),
        ...category,
      })),
    ),
  };
}
