const UNION_CONTRACT_TYPES = ['sag_aftra', 'sag_aftra_new_york', 'sag_aftra_low_budget'];
const NON_UNION_CONTRACT_TYPES = ['non_union', 'non_union_california'];
const PERFORMER_ROLE_TYPES = ['principal', 'stunt'];
const COMMON_RATE_UNITS = ['daily', 'hourly', 'flat'];
const FIXED_PAY_WORK_TYPES = ['travel', 'idle'];

export function isUnionContract(contractType) {
  return UNION_CONTRACT_TYPES.includes(contractType);
}

/** Returns false for the 'standard' contract, which is neither union nor non-union. */
export function isNonUnionContract(contractType) {
  return NON_UNION_CONTRACT_TYPES.includes(contractType);
}

/** Returns true for principals and stunt performers. Other roles follow the background rules. */
export function isPerformer(roleType) {
  return PERFORMER_ROLE_TYPES.includes(roleType);
}

function isUnionPerformer({ contractType, roleType }) {
  return isUnionContract(contractType) && isPerformer(roleType);
}

export function listRateUnits(shoot) {
  return isUnionPerformer(shoot) ? [...COMMON_RATE_UNITS, 'weekly'] : COMMON_RATE_UNITS;
}

/** Non-union contracts have no day types. A type set under another contract stays editable. */
export function allowsDayTypes({ contractType, dayType }) {
  return !isNonUnionContract(contractType) || dayType !== 'regular';
}

/** Returns true if times do not affect the pay: a flat rate, travel, a day off or a cancellation. */
export function hasFixedPay({ rateUnit, workType, isCanceled }) {
  return isCanceled || rateUnit === 'flat' || FIXED_PAY_WORK_TYPES.includes(workType);
}

/** Returns true if the shoot's pay cannot be calculated without a call and a wrap time. */
export function requiresTimes(shoot) {
  return !hasFixedPay(shoot) && shoot.workType !== 'fitting';
}

/**
 * Returns which optional time inputs affect the shoot's pay. It reads `contractType`, not
 * `payRules`: an older shoot's `payRules` lack the travel and change-out rules until it has such a time.
 */
export function getTimeInputs(shoot) {
  const isTimed = requiresTimes(shoot);
  const hasPerformerRules = isTimed && isUnionPerformer(shoot);
  const hasGraceMeal = shoot.mealBreaks.some((mealBreak) => mealBreak.isGrace);
  return {
    hasTravel: hasPerformerRules,
    hasChangeOut: hasPerformerRules,
    hasGrace: isTimed && (isUnionContract(shoot.contractType) || hasGraceMeal),
  };
}
