import { buildSchedule, SHOOT_IDS } from './schedule';
import { sumBy } from '../../src/domain/collections';
import { getClockTimeInZone, getTimestamp, MS_PER_MINUTE } from '../../src/domain/dates';
import { buildPayRules } from '../../src/domain/pay/payRules';
import { calculateTakeHome } from '../../src/domain/pay/takeHome';
import { calculatePaycheck } from '../../src/domain/payments/paycheck';
import { getDefaultMealBreak } from '../../src/domain/shoots/shootDefaults';
import { calculateZoneFields, listStudioZones } from '../../src/domain/zone/studioZone';

export const TAX_RATE_PCT = 25;

const CHECK_IN_LEAD_MINUTES = 12;
// Today's call depends on the time of seeding, so that the shoot is in progress at any hour.
const TODAY_CALL_TIMES = [
  { seededFrom: '00:00', callTime: '00:00' },
  { seededFrom: '05:00', callTime: '04:30' },
  { seededFrom: '08:00', callTime: '07:00' },
  { seededFrom: '20:00', callTime: '11:00' },
];

const SHOOT_DEFAULTS = {
  wrapTime: null,
  wrapsNextDay: false,
  checkInAt: null,
  mealBreaks: [],
  rateUnit: 'daily',
  isCanceled: false,
  dayType: 'regular',
  isForcedCall: false,
  fittingMinutes: 0,
  adjustments: [],
};

function buildInProgressFields({ now, today, timeZone }) {
  const clockTime = getClockTimeInZone(now, timeZone);
  const { callTime } = TODAY_CALL_TIMES.findLast(({ seededFrom }) => seededFrom <= clockTime);
  const mealBreak = getDefaultMealBreak({ callTime, mealBreaks: [] });
  const checkInTimestamp =
    getTimestamp(today, callTime, timeZone) - CHECK_IN_LEAD_MINUTES * MS_PER_MINUTE;
  return {
    callTime,
    checkInAt: new Date(checkInTimestamp).toISOString(),
    mealBreaks: mealBreak.end <= clockTime ? [mealBreak] : [],
  };
}

function buildShoot({ production, fields }, rates, clock) {
  const payRules = buildPayRules(rates, fields);
  return {
    ...SHOOT_DEFAULTS,
    productionId: production.id,
    timeZone: clock.timeZone,
    payRules,
    rateCents: payRules.scaleRateCents,
    ...production.location,
    ...calculateZoneFields(production.location, listStudioZones(rates, fields.contractType)),
    ...fields,
    ...(fields.id === SHOOT_IDS.today && buildInProgressFields(clock)),
  };
}

/** A short check's stub omits the meal penalties. */
function buildPayment(paycheck, isShort) {
  const omittedLines = isShort
    ? paycheck.payLines.filter((line) => line.kind === 'meal_penalty')
    : [];
  const payStubGrossCents = paycheck.grossCents - sumBy(omittedLines, (line) => line.amountCents);
  return {
    id: paycheck.id,
    receivedDate: paycheck.expectedDate,
    receivedCents: calculateTakeHome(payStubGrossCents, TAX_RATE_PCT).takeHomeCents,
    payStubGrossCents,
    isShortfallDismissed: false,
  };
}

/** @param {{ now: number, today: string, timeZone: string }} clock */
export function buildShootRecords(rates, clock) {
  const records = { shoots: [], paychecks: [], paycheckPayments: [] };
  for (const booking of buildSchedule(clock.today)) {
    const { production, checkState } = booking;
    const shoot = buildShoot(booking, rates, clock);
    records.shoots.push(shoot);
    if (checkState) {
      const { delayDays } = production.payroll;
      const paycheck = calculatePaycheck(shoot, { taxRatePct: TAX_RATE_PCT, delayDays });
      records.paychecks.push(paycheck);
      if (checkState !== 'unpaid') {
        records.paycheckPayments.push(buildPayment(paycheck, checkState === 'short'));
      }
    }
  }
  return records;
}
