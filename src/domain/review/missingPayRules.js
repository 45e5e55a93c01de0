// Finds what a worked union day is due under its contract but does not have.
import { isAnswered } from './answers';
import { listPeriodDays, planShootChange } from './payChange';
import {
  countConsecutiveDays,
  findRest,
  getConsecutiveDayType,
  isConsecutiveWork,
  isShortRest,
  listProductionShoots,
  mayHaveShortRest,
} from './workSequence';
import { sumBy } from '../collections';
import { DAYS_PER_WEEK, isWeekend, listDates } from '../dates';
import { isPayableShoot } from '../pay/cancellation';
import { isUnionContract } from '../pay/contracts';
import { getDayPay } from '../pay/dayPay';
import { BASE_DAY_HOURS, getDayRateCents } from '../pay/dayRate';
import { findHoliday } from '../pay/holidays';
import { getPeriodUnit } from '../pay/periodUnits';
import { findMissedScaleCents } from '../pay/scale';

function requireIncrease(finding) {
  return finding.amountCents > 0 ? finding : null;
}

function findForcedCall(day, context) {
  const { workType, isForcedCall, payRules } = day.shoot;
  const isEligible = workType === 'shoot' && !isForcedCall && payRules.forcedCallCapCents > 0;
  const rest =
    isEligible && mayHaveShortRest(day.shoot, context) ? findRest(day.shoot, context) : null;
  if (!rest || !isShortRest(rest)) {
    return null;
  }
  const change = planShootChange([day], { isForcedCall: true }, context);
  return requireIncrease({ ruleId: 'forced_call', facts: rest, ...change });
}

function findHolidayPay(day, context) {
  const holidayId = findHoliday(day.shoot.date, day.shoot.contractType);
  if (!holidayId || day.shoot.dayType === 'holiday') {
    return null;
  }
  const change = planShootChange([day], { dayType: 'holiday' }, context);
  return requireIncrease({ ruleId: 'holiday', facts: { holidayId }, ...change });
}

/**
 * Finds a sixth or seventh day that is saved as regular. `amountCents` can be negative, because on a
 * weekly rate such a day's hours stop counting toward weekly overtime.
 */
function findConsecutiveDay(day, context) {
  if (day.shoot.dayType !== 'regular' || !isConsecutiveWork(day.shoot)) {
    return null;
  }
  const dayCount = countConsecutiveDays(day.shoot, context);
  const dayType = getConsecutiveDayType(dayCount, day.shoot.contractType);
  if (dayType === 'regular') {
    return null;
  }
  const change = planShootChange([day], { dayType }, context);
  return change.amountCents === 0 ? null : { ruleId: dayType, facts: { dayCount }, ...change };
}

/** A day has one `dayType`, so a sixth or seventh day is found only if no holiday finding is open. */
function findDayType(day, context) {
  const holiday = findHolidayPay(day, context);
  return holiday && !isAnswered(holiday) ? holiday : findConsecutiveDay(day, context);
}

/** Finds a rate below scale. Skips a flat day, because an imported one holds a gross, not a rate. */
function findRateBelowScale(day, context) {
  const { rateUnit, rateCents } = day.shoot;
  const scaleCents = findMissedScaleCents(context.rates, day.shoot);
  if (scaleCents === null || rateUnit === 'flat') {
    return null;
  }
  const days = listPeriodDays(day, context).filter(
    ({ shoot }) =>
      shoot.rateCents === rateCents && findMissedScaleCents(context.rates, shoot) === scaleCents,
  );
  const newRateCents = rateUnit === 'hourly' ? Math.ceil(scaleCents / BASE_DAY_HOURS) : scaleCents;
  const change = planShootChange(days, { rateCents: newRateCents }, context);
  const facts = { scaleCents, rateCents, rateUnit };
  return requireIncrease({ ruleId: 'below_scale', facts, ...change });
}

/** Returns what the period's rate pays for days that are added on `idleDates`. */
function sumIdleDayCents(periodShoots, idleDates) {
  const idleShoots = idleDates.map((_date, index) => ({
    ...periodShoots[0],
    weekTotals: { earlierDayCount: periodShoots.length + index },
  }));
  return sumBy(idleShoots, getDayRateCents);
}

/** Finds a period with fewer days than its rate pays. The fix adds paid days off, weekdays first. */
function findShortWeek(day, context) {
  const [firstShoot] = day.periodShoots;
  if (!firstShoot) {
    return null;
  }
  const freeDates = listDates(firstShoot.date, DAYS_PER_WEEK).filter(
    (date) => !listProductionShoots(firstShoot, date, context).some(isPayableShoot),
  );
  const dayCount = DAYS_PER_WEEK - freeDates.length;
  const paidDayCount = getPeriodUnit(firstShoot).dayCount;
  if (dayCount >= paidDayCount) {
    return null;
  }
  const idleDates = freeDates
    .sort((first, second) => isWeekend(first) - isWeekend(second))
    .slice(0, paidDayCount - dayCount);
  return {
    ruleId: 'short_week',
    days: listPeriodDays(day, context),
    facts: { dayCount },
    amountCents: sumIdleDayCents(day.periodShoots, idleDates),
    fixes: [{ action: 'addIdleDays', parameters: [firstShoot.id, idleDates] }],
  };
}

const RULES = [findForcedCall, findDayType, findRateBelowScale, findShortWeek];

export function findMissingPay(day, context) {
  const { contractType, isCanceled } = day.shoot;
  if (!isUnionContract(contractType) || isCanceled || !context.isWorked(day)) {
    return null;
  }
  const findings = RULES.flatMap((rule) => rule(day, context) ?? []);
  // The basis is read last, so that a day without findings is not priced.
  return findings.length > 0 && getDayPay(day).basis !== 'invalid' ? findings : null;
}
