import { isPerformer, isUnionContract } from './contracts';
import { getDayRateCents } from './dayRate';
import { findScaleRate } from './payRules';
import { multiplyCents, PERCENT } from '../arithmetic';
import { CENTS_PER_DOLLAR } from '../money';

const LOW_BUDGET_SCALE_PCTS = [65, 35, 20];

function getLowBudgetScaleCents(scaleCents, pct) {
  return multiplyCents(scaleCents, [pct], PERCENT * CENTS_PER_DOLLAR) * CENTS_PER_DOLLAR;
}

/**
 * Returns the contract's minimum rates on the shoot's date in cents, highest first: per week on a
 * weekly rate, otherwise per day. A low-budget performer has one for each budget tier.
 */
export function listScaleRates(rates, { contractType, roleType, date, rateUnit }) {
  const { dayRateCents, weekRateCents } = findScaleRate(rates, roleType, date);
  const scaleCents = rateUnit === 'weekly' ? weekRateCents : dayRateCents;
  if (!isUnionContract(contractType) || !scaleCents) {
    return [];
  }
  return contractType === 'sag_aftra_low_budget' && isPerformer(roleType)
    ? LOW_BUDGET_SCALE_PCTS.map((pct) => getLowBudgetScaleCents(scaleCents, pct))
    : [scaleCents];
}

/** Returns the contract's lowest scale if the rate is below it, else null. */
export function findMissedScaleCents(rates, shoot) {
  const { rateUnit, rateCents } = shoot;
  const lowestScaleCents = listScaleRates(rates, shoot).at(-1) ?? 0;
  const comparedCents = rateUnit === 'weekly' ? rateCents : getDayRateCents(shoot);
  return comparedCents < lowestScaleCents ? lowestScaleCents : null;
}
