import isEqual from 'lodash.isequal';

import { compareStrings } from '../collections';

const RULE_INPUT_FIELDS = [
  'contractType',
  'roleType',
  'date',
  'ruleOverrides',
  'rateUnit',
  'travelMinutes',
  'changeOutMinutes',
];

/** Returns the scale row in effect on `date`; the earliest row also covers earlier dates. */
export function findScaleRate(rates, roleType, date) {
  const newestFirst = rates.scaleRates
    .filter((scaleRate) => scaleRate.roleType === roleType)
    .sort((first, second) => compareStrings(second.effectiveDate, first.effectiveDate));
  return newestFirst.find((scaleRate) => scaleRate.effectiveDate <= date) ?? newestFirst.at(-1);
}

export function getScaleRateCents(rates, roleType, date) {
  return findScaleRate(rates, roleType, date).dayRateCents;
}

function findRateRow(rates, { contractType, roleType }) {
  return rates.rateTable.find(
    (row) => row.contractType === contractType && row.roleType === roleType,
  );
}

/** Returns a shoot's `payRules`: its rate table row, its `ruleOverrides` and its date's scale. */
export function buildPayRules(rates, { contractType, roleType, date, ruleOverrides }) {
  const row = findRateRow(rates, { contractType, roleType });
  if (!row) {
    throw new RangeError(
      `rateTable has no row for contractType ${contractType}, roleType ${roleType}`,
    );
  }
  const { contractType: _contractType, roleType: _roleType, ...rules } = row;
  return { ...rules, ...ruleOverrides, scaleRateCents: getScaleRateCents(rates, roleType, date) };
}

/**
 * Returns the `payRules` to save with `shoot`. They are rebuilt from `rates` only if a field of
 * RULE_INPUT_FIELDS differs from `savedShoot` (null for a new shoot), so new rates change no past pay.
 */
export function resolvePayRules(rates, shoot, savedShoot) {
  const isUnchanged =
    savedShoot && RULE_INPUT_FIELDS.every((field) => isEqual(shoot[field], savedShoot[field]));
  if (isUnchanged) {
    return savedShoot.payRules;
  }
  // A shoot from another device can have a contract that the cached `rates` do not include yet.
  if (shoot.contractType === savedShoot?.contractType && !findRateRow(rates, shoot)) {
    return { ...savedShoot.payRules, ...shoot.ruleOverrides };
  }
  return buildPayRules(rates, shoot);
}
