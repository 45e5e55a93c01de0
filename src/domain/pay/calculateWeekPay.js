import { calculatePay } from './calculatePay';
import { listWeeklyPeriods } from './weeklyPeriods';
import { calculateWeekTotals, comparePeriodShoots } from './weekTotals';

/**
 * Prices one production's weekly `shoots`, each within its period. Each shoot must meet the
 * conditions of `calculatePay`.
 * @returns {object[]} One `calculatePay` result for each shoot, in date order.
 */
export function calculateWeekPay(shoots) {
  const sortedShoots = [...shoots].sort(comparePeriodShoots);
  const periods = listWeeklyPeriods(sortedShoots);
  return sortedShoots.map((shoot) => {
    const period = periods.find((periodShoots) => periodShoots.includes(shoot)) ?? [];
    const otherShoots = period.filter((other) => other !== shoot);
    return calculatePay({ ...shoot, weekTotals: calculateWeekTotals(shoot, otherShoots) });
  });
}
