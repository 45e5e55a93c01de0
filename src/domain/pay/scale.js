import { BUDGET_TIER_PCTS, getBudgetTierPct, hasBudgetTiers } from './budgetTiers';
import { isUnionContract } from './contracts';
import { getDayRateCents } from './dayRate';
import { findScaleRate } from './payRules';
import { getPeriodUnit, hasPeriodRate } from './periodUnits';
import { multiplyCents, PERCENT } from '../arithmetic';
import { CENTS_PER_DOLLAR } from '../money';

/** Returns `pct` percent of `scaleCents`, rounded to a whole dollar. */
function getTierScaleCents(scaleCents, pct) {
  return multiplyCents(scaleCents, [pct], PERCENT * CENTS_PER_DOLLAR) * CENTS_PER_DOLLAR;
}

/**
 * Returns the contract's minimum rates on the shoot's date in cents, highest first: per period on a
 * weekly or three-day rate, otherwise per day. A low-budget performer without a tier has one for
 * each tier. The list is empty if there is no scale or it is unknown.
 */
export function listScaleRates(rates, shoot) {
  const scaleField = getPeriodUnit(shoot)?.scaleField ?? 'dayRateCents';
  const scaleCents =
    isUnionContract(shoot.contractType) && findScaleRate(rates, shoot)?.[scaleField];
  if (!scaleCents) {
    return [];
  }
  if (!hasBudgetTiers(shoot)) {
    return [scaleCents];
  }
  const tierPct = getBudgetTierPct(shoot);
  return (tierPct ? [tierPct] : BUDGET_TIER_PCTS).map((pct) => getTierScaleCents(scaleCents, pct));
}

/** Returns the contract's lowest scale if the rate is below it, else null. */
export function findMissedScaleCents(rates, shoot) {
  const lowestScaleCents = listScaleRates(rates, shoot).at(-1) ?? 0;
  const comparedCents = hasPeriodRate(shoot) ? shoot.rateCents : getDayRateCents(shoot);
  return comparedCents < lowestScaleCents ? lowestScaleCents : null;
}
