import isEqual from 'lodash.isequal';

import { getBudgetTierPct, getBudgetTierRules } from './budgetTiers';
import { getContractTerms } from './contracts';
import { getMinOvertimeHours } from './dayRate';
import { compareStrings } from '../collections';

/**
 * The rules that only one shoot field makes relevant. An older copy lacks them, and takes them from
 * the contract when that field changes.
 */
const RULES_BY_INPUT_FIELD = {
  rateUnit: ['weeklyOvertimeCapCents', 'threeDayOvertimeCapCents', 'periodForcedCallCapCents'],
  travelMinutes: ['travelOvertimeFactor'],
  changeOutMinutes: ['changeOutExemptMinutes'],
};

/**
 * Returns the scale row in effect on `date`; the earliest row also covers earlier dates. Returns
 * undefined if the scale of the contract and role is unknown.
 */
export function findScaleRate(rates, { contractType, roleType, date }) {
  const { scaleContractType } = getContractTerms(contractType);
  const newestFirst = rates.scaleRates
    .filter((row) => row.contractType === scaleContractType && row.roleType === roleType)
    .sort((first, second) => compareStrings(second.effectiveDate, first.effectiveDate));
  return newestFirst.find((scaleRate) => scaleRate.effectiveDate <= date) ?? newestFirst.at(-1);
}

/** Returns the day scale of film and television. */
export function getScaleRateCents(rates, roleType, date) {
  return findScaleRate(rates, { contractType: 'sag_aftra', roleType, date }).dayRateCents;
}

/** Returns the rules of the shoot's contract, role and budget tier, or null if `rates` lacks them. */
function findContractRules(rates, shoot) {
  const row = rates.rateTable.find(
    ({ contractType, roleType }) =>
      contractType === shoot.contractType && roleType === shoot.roleType,
  );
  if (!row) {
    return null;
  }
  const { contractType: _contractType, roleType: _roleType, ...rules } = row;
  return { ...rules, ...getBudgetTierRules(shoot) };
}

/**
 * Returns the overrides that are copied into `payRules`. `guaranteeIncludesOvertime` is not, so that
 * removing it restores the day's own divisor and not the contract's current one.
 */
function pickCopiedOverrides({ ruleOverrides = {} }) {
  const { guaranteeIncludesOvertime: _guaranteeIncludesOvertime, ...overrides } = ruleOverrides;
  return overrides;
}

function limitOvertimeStart(rules, shoot) {
  const overtimeAfterHours = Math.max(rules.overtimeAfterHours, getMinOvertimeHours(shoot));
  return { ...rules, overtimeAfterHours };
}

/** Returns a shoot's `payRules`: its contract's rules, its `ruleOverrides` and its date's scale. */
export function buildPayRules(rates, shoot) {
  const rules = findContractRules(rates, shoot);
  if (!rules) {
    throw new RangeError(
      `rateTable has no row for contractType ${shoot.contractType}, roleType ${shoot.roleType}`,
    );
  }
  const scaleRateCents = findScaleRate(rates, shoot)?.dayRateCents ?? null;
  return limitOvertimeStart({ ...rules, ...pickCopiedOverrides(shoot), scaleRateCents }, shoot);
}

/** Returns the names of the rules that the changes from `savedShoot` take from the contract again. */
function listRefreshedRules(shoot, savedShoot) {
  const hasNewTier = getBudgetTierPct(shoot) !== getBudgetTierPct(savedShoot);
  const tierRules = hasNewTier
    ? [savedShoot, shoot].flatMap((version) => Object.keys(getBudgetTierRules(version)))
    : [];
  const missingRules = Object.entries(RULES_BY_INPUT_FIELD)
    .filter(([field]) => shoot[field] !== savedShoot[field])
    .flatMap(([, names]) => names.filter((name) => !savedShoot.payRules[name]));
  const removedRules = Object.keys(pickCopiedOverrides(savedShoot)).filter(
    (name) => !(name in shoot.ruleOverrides),
  );
  return [...tierRules, ...missingRules, ...removedRules];
}

/**
 * Returns the `payRules` to save with `shoot`. Only a new shoot (`savedShoot` is null), contract or
 * role copies all the current rules, so new rates change no past pay. Any other edit changes only
 * the rules that it concerns.
 */
export function resolvePayRules(rates, shoot, savedShoot) {
  const contractRules = findContractRules(rates, shoot);
  const hasSameContract = shoot.contractType === savedShoot?.contractType;
  // A shoot from another device can have a contract that the cached `rates` do not include yet.
  if (!hasSameContract || (contractRules && shoot.roleType !== savedShoot.roleType)) {
    return buildPayRules(rates, shoot);
  }
  const refreshedNames = contractRules ? listRefreshedRules(shoot, savedShoot) : [];
  const hasSameTerms =
    shoot.rateUnit === savedShoot.rateUnit &&
    isEqual(shoot.ruleOverrides, savedShoot.ruleOverrides);
  if (hasSameTerms && refreshedNames.length === 0) {
    return savedShoot.payRules;
  }
  const rules = {
    ...savedShoot.payRules,
    ...Object.fromEntries(refreshedNames.map((name) => [name, contractRules[name]])),
    ...pickCopiedOverrides(shoot),
  };
  return hasSameTerms ? rules : limitOvertimeStart(rules, shoot);
}
