import { identifyProduction, identifyValue, listGroups, sortByGrossDescending } from './groups';
import { listCheckShares } from './receivedChecks';
import { groupBy, sumBy } from '../collections';
import { getMonth } from '../dates';
import { calculateTakeHome } from '../pay/takeHome';
import { isUntaxed } from '../payments/allocation';
import { isReimbursement } from '../payments/incomeKinds';
import { getPayerKey } from '../payments/payers';

/**
 * @typedef {object} EarningsGroup The gross of one payer, production, state or month.
 * @property {string} key
 * @property {?string} name The payer, the title, the state's code or the month. Null if unknown.
 * @property {?string} [taxForm] Of a payer.
 * @property {{ check: object, grossCents: number, receivedCents: number }[]} parts Each check's
 *   part of the group, in order of date paid.
 * @property {number} grossCents
 * @property {number} receivedCents
 * @property {number} deductionsCents
 * @property {boolean} isGrossEstimated
 * @property {boolean} isReceivedEstimated
 * @property {boolean} isDeductionEstimated
 */

/** The fields of a year's earnings that list the parts with an estimated amount. */
export const ESTIMATE_LISTS = ['missingStubs', 'missingAmounts'];

function sumAmounts(items) {
  return {
    grossCents: sumBy(items, (item) => item.grossCents),
    receivedCents: sumBy(items, (item) => item.receivedCents),
  };
}

function summarizeShares(shares) {
  const parts = [...groupBy(shares, (share) => share.check)].map(([check, checkShares]) => ({
    check,
    ...sumAmounts(checkShares),
  }));
  const { grossCents, receivedCents } = sumAmounts(parts);
  const isGrossEstimated = parts.some(({ check }) => check.isGrossEstimated);
  const isReceivedEstimated = parts.some(({ check }) => check.isReceivedEstimated);
  return {
    parts,
    grossCents,
    receivedCents,
    deductionsCents: grossCents - receivedCents,
    isGrossEstimated,
    isReceivedEstimated,
    isDeductionEstimated: isGrossEstimated || isReceivedEstimated,
  };
}

/**
 * Returns one group per payer and tax form. If a payer's checks name exactly one tax form, its checks
 * without a form are counted under that form.
 */
function listPayerGroups(shares) {
  const sharesByPayer = groupBy(shares, ({ check }) => getPayerKey(check.payerName));
  return [...sharesByPayer].flatMap(([payerKey, payerShares]) => {
    const name = payerShares.at(-1).check.payerName;
    const taxForms = [...new Set(payerShares.flatMap(({ check }) => check.payment.taxForm ?? []))];
    const defaultTaxForm = name !== null && taxForms.length === 1 ? taxForms[0] : null;
    function identifyTaxForm({ check }) {
      const taxForm = check.payment.taxForm ?? defaultTaxForm;
      return { key: `${payerKey}_${taxForm}`, name, taxForm };
    }
    return listGroups(payerShares, identifyTaxForm, summarizeShares);
  });
}

/**
 * Totals one year's ReceivedChecks. The result has the amounts of an EarningsGroup, and `groups`
 * has the EarningsGroups of each grouping, which add up to them. Per diem and reimbursements are in
 * none of those: `reimbursedChecks` lists the checks that contain `reimbursedCents`.
 * @param {(day: object) => ?string} getWorkState
 */
export function summarizeYearEarnings(checks, getWorkState, expensesCents) {
  const shares = checks.filter(({ payment }) => !isReimbursement(payment)).flatMap(listCheckShares);
  const totals = summarizeShares(shares);
  const groupShares = (identifyGroup) => listGroups(shares, identifyGroup, summarizeShares);
  return {
    ...totals,
    reimbursedChecks: checks.filter(({ reimbursedCents }) => reimbursedCents > 0),
    reimbursedCents: sumBy(checks, (check) => check.reimbursedCents),
    expensesCents,
    netCents: totals.receivedCents - expensesCents,
    dayCount: new Set(checks.flatMap((check) => check.days)).size,
    missingStubs: totals.parts.filter(({ check }) => check.isGrossEstimated),
    missingAmounts: totals.parts.filter(({ check }) => check.isReceivedEstimated),
    groups: {
      payer: sortByGrossDescending(listPayerGroups(shares)),
      production: sortByGrossDescending(groupShares(identifyProduction)),
      state: sortByGrossDescending(
        groupShares(({ day }) => identifyValue(day && getWorkState(day))),
      ),
      month: groupShares(({ check }) => identifyValue(getMonth(check.payment.receivedDate))),
    },
  };
}

/** Estimates the tax on the 1099 and cash checks among `parts`, from which none was withheld. */
export function estimateSetAsideCents(parts, taxRatePct) {
  const untaxedParts = parts.filter(({ check }) => isUntaxed(check.payment));
  return calculateTakeHome(sumAmounts(untaxedParts).grossCents, taxRatePct).deductionsCents;
}

/**
 * Creates the function that returns the state in which a Day was worked, or null. A day saved
 * without one takes the default of a new shoot: its production's last state, then the profile's.
 * @param {object[]} days In date order.
 */
export function createWorkStateResolver(days, profileState) {
  const statesByProductionId = new Map(
    days
      .filter(({ shoot }) => shoot.workState !== null)
      .map(({ shoot }) => [shoot.productionId, shoot.workState]),
  );
  return ({ shoot }) =>
    shoot.workState ?? statesByProductionId.get(shoot.productionId) ?? profileState;
}
