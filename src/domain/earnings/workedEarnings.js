import { identifyProduction, identifyValue, listGroups, sortByGrossDescending } from './groups';
import { compareStrings, sumBy } from '../collections';
import { getMonth } from '../dates';
import { getDayPay } from '../pay/dayPay';
import { isEstimatedDay } from '../payments/expectedChecks';
import { isReimbursement } from '../payments/incomeKinds';
import { getPayerKey } from '../payments/payers';
import { sumReimbursementCents } from '../payments/reimbursements';

/**
 * @typedef {object} WorkedShare A day's calculated pay, or a check that has no day.
 * @property {?object} day
 * @property {?object} check Null for a day.
 * @property {string} date The date of the call, or the date on which the check was received.
 * @property {?string} payerName Of a day: the payer on its checks, else its payroll company.
 * @property {number} grossCents
 * @property {boolean} isEstimate
 */

function buildDayShare(day) {
  const namedPayment = day.payments.find(({ payerName }) => payerName);
  return {
    day,
    check: null,
    date: day.shoot.date,
    payerName: namedPayment?.payerName ?? day.production.payrollCompany,
    grossCents: getDayPay(day).grossCents,
    isEstimate: isEstimatedDay(day),
  };
}

function buildCheckShare(check) {
  return {
    day: null,
    check,
    date: check.payment.receivedDate,
    payerName: check.payerName,
    grossCents: check.grossCents,
    isEstimate: check.isGrossEstimated,
  };
}

/**
 * Returns the WorkedShares whose date satisfies `isInPeriod`, in date order. It prices no other day.
 * Every total by date worked is a sum of these.
 */
export function listWorkedShares(earnedDays, payments, ledger, isInPeriod) {
  const dayShares = earnedDays.filter(({ shoot }) => isInPeriod(shoot.date)).map(buildDayShare);
  const checkShares = payments
    .filter((payment) => isInPeriod(payment.receivedDate) && !isReimbursement(payment))
    .filter((payment) => !ledger.hasDays(payment))
    .map((payment) => buildCheckShare(ledger.getCheck(payment)));
  return [...dayShares, ...checkShares].sort((first, second) =>
    compareStrings(first.date, second.date),
  );
}

/** Returns what the day's checks reimbursed for it, or its own items while it is unpaid. */
function getDayReimbursedCents(day, ledger) {
  if (day.payments.length === 0) {
    return sumReimbursementCents([day]);
  }
  const allocations = day.payments.flatMap((payment) => ledger.getCheck(payment).allocations);
  return sumBy(allocations, (allocation) =>
    allocation.day === day ? allocation.reimbursedCents : 0,
  );
}

/**
 * Returns `{ day, check, date, reimbursedCents }` for each day with per diem or reimbursements, and
 * for each check that has those but no day, in date order. One of `day` and `check` is null.
 */
export function listWorkedReimbursements(earnedDays, payments, ledger, isInPeriod) {
  const dayEntries = earnedDays
    .filter(({ shoot }) => isInPeriod(shoot.date))
    .map((day) => ({
      day,
      check: null,
      date: day.shoot.date,
      reimbursedCents: getDayReimbursedCents(day, ledger),
    }));
  const checkEntries = payments
    .filter((payment) => isInPeriod(payment.receivedDate) && !ledger.hasDays(payment))
    .map((payment) => buildReimbursementEntry(ledger.getCheck(payment)));
  return [...dayEntries, ...checkEntries]
    .filter(({ reimbursedCents }) => reimbursedCents > 0)
    .sort((first, second) => compareStrings(first.date, second.date));
}

/** Returns a ReceivedCheck as an entry of `listWorkedReimbursements`. */
export function buildReimbursementEntry(check) {
  return {
    day: null,
    check,
    date: check.payment.receivedDate,
    reimbursedCents: check.reimbursedCents,
  };
}

export function summarizeWorkedShares(shares) {
  return {
    shares,
    grossCents: sumBy(shares, (share) => share.grossCents),
    isGrossEstimated: shares.some((share) => share.isEstimate),
  };
}

export function identifyPayer({ payerName }) {
  return { key: getPayerKey(payerName), name: payerName };
}

/**
 * Totals one year's WorkedShares. `groups` has the `{ key, name }` and `summarizeWorkedShares` result
 * of each payer, production, state and month.
 * @param {(day: object) => ?string} getWorkState
 */
export function summarizeWorkedYear(shares, getWorkState) {
  const groupShares = (identifyGroup) => listGroups(shares, identifyGroup, summarizeWorkedShares);
  const dayShares = shares.filter(({ day }) => day !== null);
  return {
    ...summarizeWorkedShares(shares),
    dayCount: dayShares.length,
    daysGrossCents: sumBy(dayShares, (share) => share.grossCents),
    estimatedShares: shares.filter((share) => share.isEstimate),
    groups: {
      payer: sortByGrossDescending(groupShares(identifyPayer)),
      production: sortByGrossDescending(groupShares(identifyProduction)),
      state: sortByGrossDescending(
        groupShares(({ day }) => identifyValue(day && getWorkState(day))),
      ),
      month: groupShares(({ date }) => identifyValue(getMonth(date))),
    },
  };
}
