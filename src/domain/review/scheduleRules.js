import { listAnsweredMealMinutes } from './answers';
import { findMealOffer } from '../clock/mealOffer';
import { countDaysBetween, DAYS_PER_WEEK } from '../dates';
import { applyShootChanges, getDayPay, sumGrossCents } from '../pay/dayPay';
import { listMeallessIntervals } from '../pay/mealQuestion';
import { groupHolds, isOnHold } from '../shoots/holds';

function listShootIds(days) {
  return days.map(({ shoot }) => shoot.id);
}

/** Splits `sortedDays` into groups of at most 7 consecutive dates, and returns the one with `day`. */
function findWeek(sortedDays, day) {
  let week = [];
  for (const other of sortedDays) {
    if (
      week.length > 0 &&
      countDaysBetween(week[0].shoot.date, other.shoot.date) >= DAYS_PER_WEEK
    ) {
      if (week.includes(day)) {
        break;
      }
      week = [];
    }
    week.push(other);
  }
  return week;
}

/** Finds a day that needs times. Those of one production and week without any share one Finding. */
export function findMissingTimes(day, { daysByProductionId, daysNeedingTimes }) {
  if (!daysNeedingTimes.has(day)) {
    return null;
  }
  const isUntimed = (other) =>
    daysNeedingTimes.has(other) && getDayPay(other).basis === 'guarantee';
  const days = isUntimed(day)
    ? findWeek(daysByProductionId.get(day.production.id).filter(isUntimed), day)
    : [day];
  const facts = { basis: getDayPay(day).basis, shootIds: listShootIds(days) };
  return { ruleId: 'missing_times', days, facts };
}

/** Finds an open meal question. With several mealless intervals it has no fixes: the wrap sheet asks. */
export function findUnansweredMeal(day, { daysByProductionId }) {
  const { shoot } = day;
  if (!shoot.isMealUnanswered || getDayPay(day).basis !== 'meal_unanswered') {
    return null;
  }
  const answeredMinutes = listAnsweredMealMinutes(day);
  const meallessIntervals = listMeallessIntervals(shoot);
  const openIntervals = meallessIntervals.filter(
    ({ startMinute }) => !answeredMinutes.includes(startMinute),
  );
  // Two devices can each answer one interval. The question then stays open for all of them.
  const intervals = openIntervals.length > 0 ? openIntervals : meallessIntervals;
  const [interval] = intervals;
  const productionShoots = daysByProductionId.get(day.production.id).map((other) => other.shoot);
  const offer =
    intervals.length === 1 ? findMealOffer(shoot, interval, productionShoots.reverse()) : null;
  const buildFix = (changes) => ({
    action: 'saveWrapTimes',
    parameters: [shoot.id, changes, [...answeredMinutes, interval.startMinute]],
  });
  const fixes = [buildFix({}), offer && buildFix({ mealBreaks: [...shoot.mealBreaks, offer] })];
  const [penalizedDay] = applyShootChanges([day], [shoot.id], { isMealUnanswered: false });
  return {
    ruleId: 'unanswered_meal',
    days: [day],
    facts: { intervals, offer: offer && { start: offer.start, end: offer.end } },
    amountCents: getDayPay(penalizedDay).grossCents - getDayPay(day).grossCents,
    fixes: intervals.length === 1 ? fixes.filter(Boolean) : [],
  };
}

export function findPassedHold(day, { daysByProductionId, today }) {
  if (!isOnHold(day.shoot) || day.shoot.date >= today) {
    return null;
  }
  const holds = groupHolds(daysByProductionId.get(day.production.id), today);
  const { days } = holds.find((hold) => hold.days.includes(day));
  const shootIds = listShootIds(days);
  return {
    ruleId: 'passed_hold',
    days,
    facts: { shootIds },
    amountCents: sumGrossCents(days),
    fixes: [
      { action: 'releaseHold', parameters: [shootIds] },
      { action: 'bookHold', parameters: [shootIds] },
    ],
  };
}
