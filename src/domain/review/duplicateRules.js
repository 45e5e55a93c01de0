// Finds a day, a bump or a reimbursement that is counted twice.
import {
  applyPaycheckChanges,
  listPeriodDays,
  planPaycheckChange,
  planShootChange,
} from './payChange';
import { compareStrings } from '../collections';
import { isRepeatableAdjustment } from '../pay/allowances';
import { isPayableShoot } from '../pay/cancellation';
import { applyShootChanges, getDayPay, sumGrossCents } from '../pay/dayPay';
import { listReimbursements } from '../payments/reimbursements';
import { planDayMerge } from '../shoots/mergeDays';
import { hasSimilarTitle } from '../shoots/similarTitles';
import { normalizeText } from '../text';
import { hasActualWrap } from '../times/plannedTimes';
import { compareDays, listDaysOnDate } from '../times/shootOrder';
import { getCallTimestamp, getWrapTimestamp, hasCallAndWrap } from '../times/shootTimes';
import { validateShootTimes } from '../times/timeValidation';

// Of two records of one day, the first of these tests that only one passes selects the one to keep.
const KEEP_PREFERENCES = [
  (shoot) => !shoot.isCanceled,
  (shoot) => shoot.workType !== 'idle',
  (shoot) => shoot.rateUnit !== 'flat',
  hasActualWrap,
  (shoot) => shoot.mealBreaks.length > 0,
];

function hasSeparateTimes(first, second) {
  const hasTimes = (shoot) => hasCallAndWrap(shoot) && validateShootTimes(shoot).length === 0;
  return (
    hasTimes(first) &&
    hasTimes(second) &&
    (getWrapTimestamp(first) <= getCallTimestamp(second) ||
      getWrapTimestamp(second) <= getCallTimestamp(first))
  );
}

/** A paid day off conflicts with a shoot or travel. Other kinds of day conflict only with their own. */
function hasConflictingWork(first, second) {
  const workTypes = [first.workType, second.workType];
  return (
    first.workType === second.workType ||
    (workTypes.includes('idle') && !workTypes.includes('fitting'))
  );
}

function isSameWork(day, other) {
  return (
    isPayableShoot(other.shoot) &&
    hasConflictingWork(day.shoot, other.shoot) &&
    (day.production === other.production || hasSimilarTitle(day.production, other.production)) &&
    !hasSeparateTimes(day.shoot, other.shoot)
  );
}

/**
 * Sorts the day to keep first. Ties go to one production, so that a week stays together, then to
 * the higher pay, then to the id, so that every device keeps the same record.
 */
function compareKeepOrder(first, second) {
  const preference = KEEP_PREFERENCES.find((test) => test(first.shoot) !== test(second.shoot));
  if (preference) {
    return preference(first.shoot) ? -1 : 1;
  }
  return (
    compareStrings(first.production.id, second.production.id) ||
    getDayPay(second).grossCents - getDayPay(first).grossCents ||
    compareStrings(first.shoot.id, second.shoot.id)
  );
}

/** Returns how the pay of both days' weekly periods changes when `duplicateDay` is merged away. */
function calculateMergeCents(keptDay, duplicateDay, context) {
  const { shootChanges, paycheckChanges } = planDayMerge(keptDay, duplicateDay);
  const days = [...new Set([keptDay, duplicateDay].flatMap((day) => listPeriodDays(day, context)))];
  const hasFitting = keptDay.hasFitting || duplicateDay.hasFitting;
  const remainingDays = days
    .filter((day) => day !== duplicateDay)
    .map((day) => ({
      ...(day === keptDay ? applyPaycheckChanges({ ...day, hasFitting }, paycheckChanges) : day),
      periodShoots: day.periodShoots.filter((shoot) => shoot !== duplicateDay.shoot),
    }));
  const mergedDays = applyShootChanges(remainingDays, [keptDay.shoot.id], shootChanges);
  return sumGrossCents(mergedDays) - sumGrossCents(days);
}

/** Returns an item for each pair that `day` is in, so that both days show it. */
export function findDuplicateDays(day, context) {
  const sameDateDays = listDaysOnDate(context.days, day.shoot.date);
  if (sameDateDays.length === 1 || !isPayableShoot(day.shoot)) {
    return null;
  }
  const [keptDay, ...duplicateDays] = sameDateDays
    .filter((other) => isSameWork(day, other))
    .sort(compareKeepOrder);
  return duplicateDays
    .filter((duplicateDay) => day === keptDay || day === duplicateDay)
    .map((duplicateDay) => {
      const [keptId, duplicateId] = [keptDay.shoot.id, duplicateDay.shoot.id];
      const isWorkedDayOff = duplicateDay.shoot.workType !== keptDay.shoot.workType;
      return {
        ruleId: isWorkedDayOff ? 'worked_day_off' : 'duplicate_day',
        days: [keptDay, duplicateDay].sort(compareDays),
        facts: { shootIds: [keptId, duplicateId].sort() },
        amountCents: calculateMergeCents(keptDay, duplicateDay, context),
        fixes: [{ action: 'mergeDuplicateDay', parameters: [keptId, duplicateId] }],
        keptDay,
        duplicateDay,
      };
    });
}

/** Returns each of `items` that has the label and amount of an earlier one. */
function listRepeatedItems(items) {
  const keys = items.map(({ label, amountCents }) => `${normalizeText(label)}/${amountCents}`);
  return items.filter((_item, index) => keys.indexOf(keys[index]) < index);
}

/** Finds each bump or custom line that repeats the name and amount of an earlier one. */
export function findDuplicateBumps(day, context) {
  const { adjustments } = day.shoot;
  const customLines = day.paycheck?.customLines ?? [];
  const items = [...adjustments.filter((bump) => !isRepeatableAdjustment(bump)), ...customLines];
  if (items.length < 2 || day.shoot.isCanceled) {
    return null;
  }
  return listRepeatedItems(items).map((item) => {
    const omitItem = (list) => list.filter((other) => other !== item);
    return {
      ruleId: 'duplicate_bump',
      facts: { id: item.id, label: item.label, amountCents: item.amountCents },
      ...(adjustments.includes(item)
        ? planShootChange([day], { adjustments: omitItem(adjustments) }, context)
        : planPaycheckChange(day, { customLines: omitItem(customLines) })),
    };
  });
}

/** Finds each of a day's reimbursements that repeats the name and amount of an earlier one. */
export function findDuplicateReimbursements(day) {
  const items = listReimbursements(day);
  return listRepeatedItems(items).map((item) => ({
    ruleId: 'duplicate_reimbursement',
    facts: item,
    ...planPaycheckChange(day, { reimbursements: items.filter((other) => other !== item) }),
    amountCents: -item.amountCents,
  }));
}
