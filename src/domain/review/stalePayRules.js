// Finds pay that the actor added to a day, and that its date, times or neighbors no longer support.
import { planPaycheckChange, planShootChange } from './payChange';
import {
  countConsecutiveDays,
  findRest,
  getConsecutiveDayType,
  hasEarlierWork,
  isShortRest,
  lacksUnionDayType,
  listProductionShoots,
} from './workSequence';
import { addDays, DAYS_PER_WEEK } from '../dates';
import { isBookedShoot } from '../pay/cancellation';
import { getDayPay } from '../pay/dayPay';
import { findHoliday } from '../pay/holidays';
import { isRetainedLine } from '../pay/payEdits';

// The number of consecutive days that each day type needs.
const REQUIRED_DAY_COUNTS = { sixth_day: DAYS_PER_WEEK - 1, seventh_day: DAYS_PER_WEEK };
const TIMED_LINE_KINDS = ['overtime', 'meal_penalty', 'night_premium'];

function requireDifference(finding) {
  return finding.amountCents === 0 ? null : finding;
}

/** Describes the date `dayOffset` days before `shoot`, on which its production has no work. */
function buildGapFacts(shoot, dayOffset, context) {
  const gapDate = addDays(shoot.date, -dayOffset);
  const gapShoots = listProductionShoots(shoot, gapDate, context);
  return { gapDate, isGapCanceled: gapShoots.some(({ isCanceled }) => isCanceled) };
}

/** Finds a forced call that follows enough rest. Returns null while a time of that rest is unknown. */
export function findStaleForcedCall(day, context) {
  const { shoot } = day;
  if (!shoot.isForcedCall || !isBookedShoot(shoot)) {
    return null;
  }
  const rest = findRest(shoot, context);
  if (rest && (rest.restMinutes === null || isShortRest(rest))) {
    return null;
  }
  return requireDifference({
    ruleId: 'stale_forced_call',
    facts: rest ?? buildGapFacts(shoot, 1, context),
    ...planShootChange([day], { isForcedCall: false }, context),
  });
}

/**
 * Returns the facts of a sixth or seventh day that is day `dayCount` of its run. If the run is too
 * short, they include the date that breaks it and `weekDayCount`, the days worked despite that gap.
 */
function buildSequenceFacts(shoot, dayCount, context) {
  const requiredCount = REQUIRED_DAY_COUNTS[shoot.dayType];
  if (dayCount > requiredCount) {
    return { dayCount };
  }
  const earlierWorkDays = Array.from({ length: requiredCount - 1 }, (_item, index) =>
    hasEarlierWork(shoot, index + 1, context),
  );
  const weekDayCount = earlierWorkDays.filter(Boolean).length + 1;
  return { dayCount, weekDayCount, ...buildGapFacts(shoot, dayCount, context) };
}

function buildReasonFacts(shoot, dayCount, context) {
  if (shoot.dayType === 'holiday') {
    return {};
  }
  return lacksUnionDayType(shoot.contractType, shoot.dayType)
    ? { isUnsupported: true }
    : buildSequenceFacts(shoot, dayCount, context);
}

/** Finds a `dayType` that the date and the preceding days do not give. The fix sets the one they do. */
export function findStaleDayType(day, context) {
  const { shoot } = day;
  const { dayType, date, contractType } = shoot;
  if (dayType === 'regular' || !isBookedShoot(shoot)) {
    return null;
  }
  const dayCount = countConsecutiveDays(shoot, context);
  const consecutiveDayType = getConsecutiveDayType(dayCount, contractType);
  const isHoliday = findHoliday(date, contractType) !== null;
  if (dayType === consecutiveDayType || (dayType === 'holiday' && isHoliday)) {
    return null;
  }
  const newDayType = isHoliday ? 'holiday' : consecutiveDayType;
  return requireDifference({
    ruleId: 'stale_day_type',
    facts: { dayType, newDayType, date, ...buildReasonFacts(shoot, dayCount, context) },
    ...planShootChange([day], { dayType: newDayType }, context),
  });
}

/** Finds each override whose line is no longer calculated. Without valid times, skips timed lines. */
export function findStaleOverrides(day) {
  const { shoot, paycheck } = day;
  if (!paycheck?.lineOverrides.length || !isBookedShoot(shoot)) {
    return null;
  }
  const { payLines, basis } = getDayPay(day);
  const hasTimes = basis === 'actual' || basis === 'planned';
  return payLines
    .filter((line) => isRetainedLine(line) && line.amountCents !== 0)
    .filter(({ kind }) => hasTimes || !TIMED_LINE_KINDS.includes(kind))
    .map(({ id: lineId, amountCents }) => ({
      ruleId: 'stale_override',
      facts: { lineId, amountCents, workType: shoot.workType },
      ...planPaycheckChange(day, {
        lineOverrides: paycheck.lineOverrides.filter(({ id }) => id !== lineId),
      }),
    }));
}
