import { listCheckShares } from './receivedChecks';
import { getLastElapsedDate } from './years';
import { PERCENT } from '../arithmetic';
import { groupBy, sumBy } from '../collections';
import { getMonth, getYear } from '../dates';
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

export const EARNINGS_GROUPINGS = ['payer', 'production', 'state', 'month'];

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

/** Groups `shares` by the `key` from `identifyGroup`. A group has the `name` of its latest share. */
function listGroups(shares, identifyGroup) {
  const sharesByKey = groupBy(shares, (share) => identifyGroup(share).key);
  return [...sharesByKey.values()].map((group) => ({
    ...identifyGroup(group.at(-1)),
    ...summarizeShares(group),
  }));
}

function sortByGrossDescending(groups) {
  return groups.sort((first, second) => second.grossCents - first.grossCents);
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
    return listGroups(payerShares, ({ check }) => {
      const taxForm = check.payment.taxForm ?? defaultTaxForm;
      return { key: `${payerKey}_${taxForm}`, name, taxForm };
    });
  });
}

function identifyProduction({ check, day }) {
  const { production } = day ?? check;
  return { key: String(production?.id ?? null), name: production?.title ?? null };
}

function identifyValue(value) {
  return { key: String(value), name: value };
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
      production: sortByGrossDescending(listGroups(shares, identifyProduction)),
      state: sortByGrossDescending(
        listGroups(shares, ({ day }) => identifyValue(day && getWorkState(day))),
      ),
      month: listGroups(shares, ({ check }) => identifyValue(getMonth(check.payment.receivedDate))),
    },
  };
}

/** Sums the gross of the year before `year`, up to the same date while `year` is in progress. */
export function sumPreviousPeriodCents(payments, ledger, year, today) {
  const previousYear = year - 1;
  const endDate = getLastElapsedDate(year, today).replace(year, previousYear);
  const periodPayments = payments.filter(
    ({ receivedDate }) => getYear(receivedDate) === previousYear && receivedDate <= endDate,
  );
  return sumBy(periodPayments, ledger.getGrossCents);
}

/** Returns the rounded change in percent, or null when there is nothing to compare with. */
export function calculateChangePct(grossCents, previousCents) {
  return previousCents === 0
    ? null
    : Math.round(((grossCents - previousCents) * PERCENT) / previousCents);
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
