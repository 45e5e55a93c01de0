import { getDayPay } from './dayPay';
import { listWeeklyPeriods } from './weeklyPeriods';
import { compareShoots } from '../times/shootOrder';

/**
 * Prices one production's weekly or three-day `shoots`, each within its period, as Days without edits.
 * @returns {object[]} One `calculatePay` result for each shoot, in date order.
 */
export function calculateWeekPay(shoots) {
  const sortedShoots = [...shoots].sort(compareShoots);
  const periods = listWeeklyPeriods(sortedShoots);
  return sortedShoots.map((shoot) => {
    const periodShoots = periods.find((period) => period.includes(shoot));
    const { workedMinutes, payLines, grossCents } = getDayPay({ shoot, periodShoots });
    return { workedMinutes, payLines, grossCents };
  });
}
