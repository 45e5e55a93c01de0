import { isPayableShoot } from './cancellation';
import { isUnionContract } from './contracts';
import { applyShootChanges, getDayPay, sumGrossCents } from './dayPay';
import { getDayRateCents } from './dayRate';
import {
  proposeConsecutiveDay,
  proposeForcedCall,
  proposeFullWeek,
  proposeHoliday,
  proposeScaleRate,
} from './suggestionRules';

/**
 * @typedef {object} PaySuggestion Pay that the actor may have missed.
 * @property {string} id forced_call, holiday, sixth_day, seventh_day, below_scale or short_week.
 * @property {object} values The facts of its reason.
 * @property {number} amountCents What accepting it adds, over the day's whole weekly period.
 * @property {string[]} shootIds The shoots that take `changes`.
 * @property {object} changes
 * @property {string[]} idleDates The dates of the paid days off that it adds.
 */

const RULES = [
  proposeForcedCall,
  proposeHoliday,
  proposeConsecutiveDay,
  proposeScaleRate,
  proposeFullWeek,
];

/** Returns null for a proposal that adds nothing, or was dismissed on a day that it concerns. */
function buildSuggestion(proposal, day, periodDays) {
  const { id, values, changes = {}, idleDates = [], isForPeriod } = proposal;
  const targetDays = isForPeriod
    ? periodDays.filter(({ shoot }) => shoot.rateCents === day.shoot.rateCents)
    : [day];
  if (targetDays.some(({ paycheck }) => paycheck?.dismissedSuggestions.includes(id))) {
    return null;
  }
  const shootIds = targetDays.map(({ shoot }) => shoot.id);
  const idleCents = idleDates.length * getDayRateCents(day.shoot);
  const changedDays = applyShootChanges(periodDays, shootIds, changes);
  const amountCents = sumGrossCents(changedDays) - sumGrossCents(periodDays) + idleCents;
  return amountCents > 0 ? { id, values, amountCents, shootIds, changes, idleDates } : null;
}

/**
 * Returns the open PaySuggestions of a wrapped Day, none unless its contract is the union's.
 * @param {object[]} productionDays Every Day of its production.
 */
export function listPaySuggestions(day, productionDays, rates) {
  if (!isUnionContract(day.shoot.contractType) || getDayPay(day).basis === 'invalid') {
    return [];
  }
  const shoots = productionDays.map(({ shoot }) => shoot).filter(isPayableShoot);
  const periodDays = productionDays.filter(
    ({ shoot }) => shoot === day.shoot || day.periodShoots.includes(shoot),
  );
  const suggestions = RULES.flatMap((propose) => propose(day, { shoots, rates }) ?? []).flatMap(
    (proposal) => buildSuggestion(proposal, day, periodDays) ?? [],
  );
  // A day has one type, so the amounts of two types would not add up.
  const [, ...otherDayTypes] = suggestions.filter(({ changes }) => changes.dayType);
  return suggestions.filter((suggestion) => !otherDayTypes.includes(suggestion));
}
