const BASE_TERMS = {
  unionStatus: null,
  // The `contractType` of its rows in `rates.scaleRates`.
  scaleContractType: 'sag_aftra',
  // The units that performers have beside COMMON_RATE_UNITS.
  performerRateUnits: [],
  dayTypes: ['regular', 'sixth_day', 'seventh_day', 'holiday'],
  excludedHolidayIds: [],
  hasBumpAmounts: true,
  hasBudgetTiers: false,
  hasConsecutiveEmployment: false,
};
const NON_UNION_TERMS = {
  ...BASE_TERMS,
  unionStatus: 'non_union',
  dayTypes: ['regular'],
  hasBumpAmounts: false,
};
const UNION_TERMS = { ...BASE_TERMS, unionStatus: 'sag_aftra' };
const TELEVISION_TERMS = {
  ...UNION_TERMS,
  performerRateUnits: ['three_day', 'weekly'],
  hasConsecutiveEmployment: true,
};

/** Which choices and questions each contract has. Its amounts are in `rates`. */
const TERMS_BY_CONTRACT_TYPE = {
  standard: BASE_TERMS,
  non_union: NON_UNION_TERMS,
  non_union_california: NON_UNION_TERMS,
  sag_aftra: TELEVISION_TERMS,
  sag_aftra_new_york: TELEVISION_TERMS,
  sag_aftra_low_budget: { ...UNION_TERMS, performerRateUnits: ['weekly'], hasBudgetTiers: true },
  sag_aftra_commercial: {
    ...UNION_TERMS,
    scaleContractType: 'sag_aftra_commercial',
    dayTypes: ['regular', 'holiday'],
    excludedHolidayIds: ['good_friday', 'day_after_thanksgiving'],
    hasBumpAmounts: false,
  },
};

const PERFORMER_ROLE_TYPES = ['principal', 'stunt'];
const COMMON_RATE_UNITS = ['daily', 'hourly', 'flat'];
const FIXED_PAY_WORK_TYPES = ['travel', 'idle'];

export function getContractTerms(contractType) {
  return TERMS_BY_CONTRACT_TYPE[contractType];
}

export function isUnionContract(contractType) {
  return getContractTerms(contractType).unionStatus === 'sag_aftra';
}

/** Returns false for the 'standard' contract, which is neither union nor non-union. */
export function isNonUnionContract(contractType) {
  return getContractTerms(contractType).unionStatus === 'non_union';
}

/** Returns true for principals and stunt performers. Other roles follow the background rules. */
export function isPerformer(roleType) {
  return PERFORMER_ROLE_TYPES.includes(roleType);
}

function isUnionPerformer({ contractType, roleType }) {
  return isUnionContract(contractType) && isPerformer(roleType);
}

export function listRateUnits({ contractType, roleType }) {
  const { performerRateUnits } = getContractTerms(contractType);
  return isPerformer(roleType) ? [...COMMON_RATE_UNITS, ...performerRateUnits] : COMMON_RATE_UNITS;
}

/** Returns the contract's day types, or all if the shoot has one that another contract set. */
export function listDayTypes({ contractType, dayType }) {
  const { dayTypes } = getContractTerms(contractType);
  return dayTypes.includes(dayType) ? dayTypes : BASE_TERMS.dayTypes;
}

/** Returns true if times do not affect the pay: a flat rate, travel, a day off or a cancellation. */
export function hasFixedPay({ rateUnit, workType, isCanceled }) {
  return isCanceled || rateUnit === 'flat' || FIXED_PAY_WORK_TYPES.includes(workType);
}

/** Returns true if the shoot's pay cannot be calculated without a call and a wrap time. */
export function requiresTimes(shoot) {
  return !hasFixedPay(shoot) && shoot.workType !== 'fitting';
}

/** Returns true if a wardrobe item's fitting flag adds pay. A fitting day is paid by its times. */
export function canEarnFittingPay(shoot) {
  return requiresTimes(shoot) && shoot.payRules.fittingMinimumMinutes > 0;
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
