import { listCheckShares, listReceivedChecks } from './receivedChecks';
import { listYearMonths } from './years';
import { sumBy } from '../collections';
import { addMonths, getMonth, getYear, MONTHS_PER_YEAR } from '../dates';
import { isPerformer, isUnionContract } from '../pay/contracts';

export const REQUIRED_VOUCHER_COUNT = 3;
export const QUARTERS = [1, 2, 3, 4];

const MONTHS_PER_QUARTER = 3;

/** Returns the 'YYYY-MM' in which `quarter` of `year` starts. */
export function getQuarterStartMonth(year, quarter) {
  return listYearMonths(year)[(quarter - 1) * MONTHS_PER_QUARTER];
}

/** Returns the threshold of the latest year up to `year`, else the earliest one, else null. */
function findDefaultThreshold(thresholds, year) {
  const latestFirst = [...thresholds].sort((first, second) => second.year - first.year);
  return latestFirst.find((threshold) => threshold.year <= year) ?? latestFirst.at(-1) ?? null;
}

function isUnionShare({ check, day }) {
  return day ? isUnionContract(day.shoot.contractType) : check.payment.kind === 'residual';
}

/**
 * Estimates the union earnings paid in the actor's four quarters that contain `date`.
 * `thresholdCents` is null when neither the profile nor the cached `rates` have one.
 */
export function summarizeHealthPlan(payments, ledger, profile, rates, date) {
  const firstQuarter = profile.healthPlanFirstQuarter ?? QUARTERS[0];
  const hasStarted = getQuarterStartMonth(getYear(date), firstQuarter) <= getMonth(date);
  const startMonth = getQuarterStartMonth(getYear(date) - (hasStarted ? 0 : 1), firstQuarter);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_month, index) =>
    addMonths(startMonth, index),
  );
  const shares = months
    .flatMap((month) => listReceivedChecks(payments, ledger, month))
    .flatMap(listCheckShares);
  const defaultThreshold = findDefaultThreshold(rates.healthPlanThresholds, getYear(date));
  return {
    firstQuarter,
    startMonth,
    endMonth: months.at(-1),
    earnedCents: sumBy(shares.filter(isUnionShare), (share) => share.grossCents),
    defaultThreshold,
    ownThresholdCents: profile.healthPlanThresholdCents,
    thresholdCents: profile.healthPlanThresholdCents ?? defaultThreshold?.thresholdCents ?? null,
  };
}

function isVoucherDay({ shoot }) {
  return (
    shoot.workType === 'shoot' &&
    !shoot.isCanceled &&
    isUnionContract(shoot.contractType) &&
    !isPerformer(shoot.roleType)
  );
}

/** Counts the background and stand-in days worked under a union contract. */
export function countVoucherDays(workedDays) {
  return workedDays.filter(isVoucherDay).length;
}
