const UNION_CONTRACT_TYPES = ['sag_aftra', 'sag_aftra_new_york', 'sag_aftra_low_budget'];
const NON_UNION_CONTRACT_TYPES = ['non_union', 'non_union_california'];
const PERFORMER_ROLE_TYPES = ['principal', 'stunt'];
const COMMON_RATE_UNITS = ['daily', 'hourly', 'flat'];
const FIXED_PAY_WORK_TYPES = ['travel', 'idle'];

export function isUnionContract(contractType) {
  return UNION_CONTRACT_TYPES.includes(contractType);
}

/** Standard rules are neither union nor non-union. */
export function isNonUnionContract(contractType) {
  return NON_UNION_CONTRACT_TYPES.includes(contractType);
}

/** Principals and stunt performers. The other roles follow the background rules. */
export function isPerformer(roleType) {
  return PERFORMER_ROLE_TYPES.includes(roleType);
}

function isUnionPerformer({ contractType, roleType }) {
  return isUnionContract(contractType) && isPerformer(roleType);
}

export function listRateUnits(shoot) {
  return isUnionPerformer(shoot) ? [...COMMON_RATE_UNITS, 'weekly'] : COMMON_RATE_UNITS;
}

/** True when the shoot's times earn nothing: a flat, travel, paid-off or canceled day. */
export function hasFixedPay({ rateUnit, workType, isCanceled }) {
  return isCanceled || rateUnit === 'flat' || FIXED_PAY_WORK_TYPES.includes(workType);
}

/** True when the shoot's pay is not known without a call and a wrap time. */
export function requiresTimes(shoot) {
  return !hasFixedPay(shoot) && shoot.workType !== 'fitting';
}

/**
 * Returns which optional time inputs affect the shoot's pay. It reads the contract because a stored
 * `payRules` can predate these rules, and is copied again when such a time is entered.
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
