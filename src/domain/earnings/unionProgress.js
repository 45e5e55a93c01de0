import { listCheckShares, listReceivedChecks } from './receivedChecks';
import { calculateProgressPct } from '../arithmetic';
import { sumBy } from '../collections';
import { addMonths, getMonth, getYear, listMonths } from '../dates';
import { isPerformer, isUnionContract } from '../pay/contracts';
import { isReusePay } from '../payments/incomeKinds';

export const REQUIRED_VOUCHER_COUNT = 3;
export const QUARTERS = [1, 2, 3, 4];

const MONTHS_PER_QUARTER = 3;

/** Returns the 'YYYY-MM' in which `quarter` of `year` starts. */
export function getQuarterStartMonth(year, quarter) {
  return addMonths(`${year}-01`, (quarter - 1) * MONTHS_PER_QUARTER);
}

/** Returns the first month of the four quarters from `firstQuarter` that contain `date`. */
export function getPlanStartMonth(date, firstQuarter) {
  const hasStarted = getQuarterStartMonth(getYear(date), firstQuarter) <= getMonth(date);
  return getQuarterStartMonth(getYear(date) - (hasStarted ? 0 : 1), firstQuarter);
}

/**
 * Returns the fields of `profile` for an edit of `plan`. `priorCents` moves with the plan's first
 * quarter. The threshold becomes that of the plan's year if it changed, or with `confirmsThreshold`.
 */
export function buildHealthPlanFields(
  { priorCents, ...fields },
  { profile, plan, confirmsThreshold },
) {
  const startMonth = getPlanStartMonth(plan.date, fields.healthPlanFirstQuarter);
  const otherEarnings = profile.healthPlanPriorEarnings.filter(
    ({ id }) => id !== plan.startMonth && id !== startMonth,
  );
  const setsThreshold =
    confirmsThreshold || fields.healthPlanThresholdCents !== profile.healthPlanThresholdCents;
  return {
    ...fields,
    ...(setsThreshold && { healthPlanThresholdYear: getYear(plan.date) }),
    healthPlanPriorEarnings: priorCents
      ? [...otherEarnings, { id: startMonth, amountCents: priorCents }]
      : otherEarnings,
  };
}

/** Returns the threshold of the latest year up to `year`, else the earliest one, else null. */
function findDefaultThreshold(thresholds, year) {
  const sortedThresholds = [...thresholds].sort((first, second) => second.year - first.year);
  return (
    sortedThresholds.find((threshold) => threshold.year <= year) ?? sortedThresholds.at(-1) ?? null
  );
}

function isUnionShare({ check, day }) {
  return day ? isUnionContract(day.shoot.contractType) : isReusePay(check.payment);
}

/**
 * Estimates the union earnings paid in the actor's four quarters that contain `date`.
 * They include the `priorCents` that the actor entered for those quarters. `thresholdCents` is null
 * when neither the profile nor the cached `rates` have one, and `thresholdYear` when it is unknown.
 */
export function summarizeHealthPlan(payments, ledger, profile, rates, date) {
  const firstQuarter = profile.healthPlanFirstQuarter ?? QUARTERS[0];
  const startMonth = getPlanStartMonth(date, firstQuarter);
  const months = listMonths(startMonth);
  const shares = months
    .flatMap((month) => listReceivedChecks(payments, ledger, month))
    .flatMap(listCheckShares);
  const defaultThreshold = findDefaultThreshold(rates.healthPlanThresholds, getYear(date));
  const priorCents =
    profile.healthPlanPriorEarnings.find(({ id }) => id === startMonth)?.amountCents ?? 0;
  const earnedCents = priorCents + sumBy(shares.filter(isUnionShare), (share) => share.grossCents);
  const isCustomThreshold = profile.healthPlanThresholdCents !== null;
  const { thresholdCents = null, year: thresholdYear = null } = isCustomThreshold
    ? { thresholdCents: profile.healthPlanThresholdCents, year: profile.healthPlanThresholdYear }
    : (defaultThreshold ?? {});
  return {
    date,
    firstQuarter,
    startMonth,
    endMonth: months.at(-1),
    priorCents,
    earnedCents,
    defaultThreshold,
    isCustomThreshold,
    thresholdCents,
    thresholdYear,
    isThresholdOutdated: thresholdYear === null || thresholdYear < getYear(date),
    progressPct: thresholdCents ? calculateProgressPct(earnedCents, thresholdCents) : 0,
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
