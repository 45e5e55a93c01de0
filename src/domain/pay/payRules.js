import { compareStrings } from '../collections';

/** Returns the scale day rate in effect on `date`; the earliest rate also covers earlier dates. */
export function getScaleRateCents(rates, roleType, date) {
  const newestFirst = rates.scaleRates
    .filter((scaleRate) => scaleRate.roleType === roleType)
    .sort((first, second) => compareStrings(second.effectiveDate, first.effectiveDate));
  const effectiveRate = newestFirst.find((scaleRate) => scaleRate.effectiveDate <= date);
  return (effectiveRate ?? newestFirst.at(-1)).dayRateCents;
}

/** Copies the rate table row and the scale rate that a shoot stores as `payRules`. */
export function buildPayRules(rates, { contractType, roleType, date }) {
  const row = rates.rateTable.find(
    (candidate) => candidate.contractType === contractType && candidate.roleType === roleType,
  );
  if (!row) {
    throw new RangeError(
      `rateTable has no row for contractType ${contractType}, roleType ${roleType}`,
    );
  }
  const { contractType: _contractType, roleType: _roleType, ...rules } = row;
  return { ...rules, scaleRateCents: getScaleRateCents(rates, roleType, date) };
}

/**
 * Returns the `payRules` to save with `shoot`. They are copied again only when the contract, role
 * or date differs from `savedShoot` (null for a new shoot), so a rate update rewrites no past pay.
 */
export function resolvePayRules(rates, shoot, savedShoot) {
  const isUnchanged =
    shoot.contractType === savedShoot?.contractType &&
    shoot.roleType === savedShoot.roleType &&
    shoot.date === savedShoot.date;
  return isUnchanged ? savedShoot.payRules : buildPayRules(rates, shoot);
}
