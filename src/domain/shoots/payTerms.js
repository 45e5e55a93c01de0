import { getContractTerms, isNonUnionContract, listRateUnits } from '../pay/contracts';
import { listScaleRates } from '../pay/scale';

const SCALE_RATE_UNITS = ['daily', 'three_day', 'weekly'];

export function pickRate({ rateCents, rateUnit, guaranteedHours }) {
  return { rateCents, rateUnit, guaranteedHours };
}

export function pickRules({ contractType, budgetTierPct, ruleOverrides }) {
  return { contractType, budgetTierPct, ruleOverrides };
}

/** Returns the fields that another day of the same job takes from `shoot`, without its location. */
export function pickJobTerms(shoot) {
  const { productionId, roleType, jobFeeId, jobFeeCents, timeZone, workState } = shoot;
  const terms = { ...pickRate(shoot), ...pickRules(shoot), jobFeeId, jobFeeCents };
  return { productionId, roleType, ...terms, timeZone, workState };
}

/** Returns 'non_union', 'sag_aftra' or 'standard': the contract that `contractType` is a variant of. */
export function getBaseContractType(contractType) {
  return getContractTerms(contractType).unionStatus ?? 'standard';
}

export function hasRuleOverrides({ ruleOverrides }) {
  return Object.keys(ruleOverrides).length > 0;
}

/** Returns the `rateUnits` of the contract and role, and whether a rate may guarantee hours. */
export function getAllowedUnits({ contractType, roleType }) {
  return {
    rateUnits: listRateUnits({ contractType, roleType }),
    allowsGuarantee: isNonUnionContract(contractType),
  };
}

/** Returns true if the contract and role of `shoot` allow `rateUnit` and `guaranteedHours`. */
export function isRateAllowed({ rateUnit, guaranteedHours }, shoot) {
  const { rateUnits, allowsGuarantee } = getAllowedUnits(shoot);
  return rateUnits.includes(rateUnit) && (guaranteedHours === null || allowsGuarantee);
}

/**
 * Returns true if the contract of `shoot` allows `enteredRate`, which may be null. After a quote
 * with hours (`hasQuote`), only a non-union contract is compatible.
 */
export function isContractCompatible(shoot, { enteredRate, hasQuote }) {
  return (
    (enteredRate === null || isRateAllowed(enteredRate, shoot)) &&
    (!hasQuote || isNonUnionContract(shoot.contractType))
  );
}

/** Returns true if `rates` has `contractType`. Rates cached by an older app version may lack it. */
export function isContractCached(rates, contractType) {
  return rates.rateTable.some((entry) => entry.contractType === contractType);
}

/** Returns the union scale of a daily, three-day or weekly `shoot`, or null unless exactly one applies. */
export function findSuggestedScaleCents(rates, shoot) {
  const scaleRates = listScaleRates(rates, shoot);
  return scaleRates.length === 1 && SCALE_RATE_UNITS.includes(shoot.rateUnit)
    ? scaleRates[0]
    : null;
}
