// Asks whether a day performer is paid for the free weekdays between two work days.
import { weakMapMemoize } from 'reselect';

import { isAnswered } from './answers';
import { isConsecutiveWork } from './workSequence';
import { sumBy } from '../collections';
import { addDays, countDaysBetween, isWeekend, listDates } from '../dates';
import { isPayableShoot } from '../pay/cancellation';
import { getContractTerms, isPerformer } from '../pay/contracts';

const MAX_DAYS_APART = 14;
// Older gaps are left out, because a day added to one would be an overdue check from years ago.
const MAX_GAP_AGE_DAYS = 366;

function isDayPerformerShoot({ contractType, roleType, rateUnit }) {
  return (
    rateUnit === 'daily' &&
    isPerformer(roleType) &&
    getContractTerms(contractType).hasConsecutiveEmployment
  );
}

function listFreeWeekdays([{ shoot: earlierShoot }, { shoot: laterShoot }], paidDates) {
  const daysApart = countDaysBetween(earlierShoot.date, laterShoot.date);
  const isGap =
    daysApart <= MAX_DAYS_APART && [earlierShoot, laterShoot].every(isDayPerformerShoot);
  return listDates(earlierShoot.date, isGap ? daysApart : 0).filter(
    (date) => !paidDates.has(date) && !isWeekend(date),
  );
}

/** Returns `{ days, dates }` for each pair of successive work days with free weekdays between. */
function listGaps(productionDays, { isWorked, today }) {
  const startDate = addDays(today, -MAX_GAP_AGE_DAYS);
  const recentDays = productionDays.filter(
    ({ shoot }) => shoot.date >= startDate && isPayableShoot(shoot),
  );
  const paidDates = new Set(recentDays.map(({ shoot }) => shoot.date));
  const workDays = recentDays.filter((day) => isConsecutiveWork(day.shoot) && isWorked(day));
  return workDays
    .slice(1)
    .map((day, index) => [workDays[index], day])
    .map((days) => ({ days, dates: listFreeWeekdays(days, paidDates) }))
    .filter(({ dates }) => dates.length > 0);
}

// Memoized, because every day of the production shares this one Finding.
const findProductionGaps = weakMapMemoize((productionDays, context) => {
  // Without facts, an answer on any of the production's days covers all its later gaps.
  const question = { ruleId: 'consecutive_employment', facts: {} };
  const gaps = listGaps(productionDays, context);
  if (gaps.length === 0 || isAnswered({ ...question, days: productionDays })) {
    return null;
  }
  const idleGaps = gaps.map(({ days, dates }) => ({ shootId: days[0].shoot.id, dates }));
  return {
    ...question,
    days: [...new Set(gaps.flatMap(({ days }) => days))],
    dates: gaps.flatMap(({ dates }) => dates),
    amountCents: sumBy(gaps, ({ days, dates }) => dates.length * days[0].shoot.rateCents),
    fixes: [{ action: 'addIdleGaps', parameters: [idleGaps] }],
  };
});

export function findConsecutiveEmployment(day, context) {
  if (!isDayPerformerShoot(day.shoot)) {
    return null;
  }
  const finding = findProductionGaps(context.daysByProductionId.get(day.production.id), context);
  return finding?.days.includes(day) ? finding : null;
}
