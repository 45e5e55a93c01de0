import { buildSchedule, SHOOT_IDS } from './schedule';
import { WARDROBE_ITEMS } from './wardrobeItems';
import { defineMeal } from './workdays';
import { getClockTimeInZone, getTimestamp, MS_PER_MINUTE } from '../../src/domain/dates';
import { isUnionContract } from '../../src/domain/pay/contracts';
import { findHoliday } from '../../src/domain/pay/holidays';
import { buildPayRules } from '../../src/domain/pay/payRules';
import { groupWeeklyPeriods } from '../../src/domain/pay/weeklyPeriods';
import { RECORD_DEFAULTS } from '../../src/domain/recordDefaults';
import { calculateZoneFields, listStudioZones } from '../../src/domain/zone/studioZone';

const CHECK_IN_LEAD_MINUTES = 12;
// Today's call depends on the time of seeding, so that the shoot is in progress at any hour.
const TODAY_TIMES = [
  { seededFrom: '00:00', callTime: '00:00', meal: ['06:00', '06:30'] },
  { seededFrom: '05:00', callTime: '04:30', meal: ['10:30', '11:00'] },
  { seededFrom: '08:00', callTime: '07:00', meal: ['13:00', '13:30'] },
  { seededFrom: '20:00', callTime: '11:00', meal: ['17:00', '17:30'] },
];

function buildInProgressFields({ now, today, timeZone }) {
  const clockTime = getClockTimeInZone(now, timeZone);
  const { callTime, meal } = TODAY_TIMES.findLast(({ seededFrom }) => seededFrom <= clockTime);
  const mealBreak = defineMeal(meal);
  const checkInTimestamp =
    getTimestamp(today, callTime, timeZone) - CHECK_IN_LEAD_MINUTES * MS_PER_MINUTE;
  return {
    callTime,
    checkInAt: new Date(checkInTimestamp).toISOString(),
    mealBreaks: mealBreak.end <= clockTime ? [mealBreak] : [],
  };
}

/** Returns true if holiday pay applies. Unmarked, each such day would be a review item. */
function isUnionHoliday({ date, contractType }) {
  return isUnionContract(contractType) && Boolean(findHoliday(date, contractType));
}

function buildShoot(fields, { production, rates, clock }) {
  const shoot = {
    ...RECORD_DEFAULTS.shoots,
    productionId: production.id,
    timeZone: clock.timeZone,
    rateUnit: 'daily',
    ...production.location,
    ...calculateZoneFields(production.location, listStudioZones(rates, fields.contractType)),
    ...fields,
    ...(isUnionHoliday(fields) && { dayType: 'holiday' }),
    ...(fields.id === SHOOT_IDS.today && buildInProgressFields(clock)),
  };
  const payRules = buildPayRules(rates, shoot);
  return { rateCents: payRules.scaleRateCents, ...shoot, payRules };
}

function buildPaycheck({ id, paycheck }) {
  return paycheck ? { ...RECORD_DEFAULTS.paychecks, id, ...paycheck } : null;
}

/**
 * Returns `{ key, production, checkState, days }` for each job. `days` can be passed to `getDayPay`.
 * @param {{ now: number, today: string, timeZone: string }} clock
 */
export function buildJobs(rates, clock) {
  return buildSchedule(clock.today).map(({ shootFields, ...job }) => {
    const { production } = job;
    const shoots = shootFields.map(({ paycheck: _paycheck, ...fields }) =>
      buildShoot(fields, { production, rates, clock }),
    );
    const periodsByShootId = groupWeeklyPeriods(shoots);
    const days = shoots.map((shoot, dayIndex) => ({
      shoot,
      paycheck: buildPaycheck(shootFields[dayIndex]),
      hasFitting: WARDROBE_ITEMS.some((item) => item.shootId === shoot.id && item.fitting),
      periodShoots: periodsByShootId.get(shoot.id) ?? [],
    }));
    return { ...job, days };
  });
}
