import { addDays } from '../../../src/domain/dates';
import { createLedger } from '../../../src/domain/payments/ledger';
import { selectDaysById } from '../../../src/store/selectors';
import {
  buildDay,
  buildMealBreak,
  buildPayment,
  buildProduction,
  buildRecords,
} from '../../support/factories';

export const PRODUCTION = buildProduction({
  title: 'Night Desk',
  payrollCompany: 'Marquee Payroll',
});

/** A $1,750.00 day of `PRODUCTION`: $1,000.00 and four hours of overtime. */
export function buildWorkedDay(date, { paycheck = {}, ...shoot } = {}) {
  return {
    ...buildDay({ production: PRODUCTION, shoot: { date, ...shoot }, paycheck }),
    production: PRODUCTION,
  };
}

/** Five days at $270: $506.25, $371.25, $641.25, $523.75 and $438.75, $2,481.25 in all. */
export function buildStandInWeek(mondayDate = '2027-01-04') {
  const workdays = [
    { callTime: '07:00', wrapTime: '19:30', meals: [['13:00', '13:30']] },
    { callTime: '07:00', wrapTime: '17:30', meals: [['13:00', '13:30']] },
    {
      callTime: '05:00',
      wrapTime: '20:00',
      meals: [
        ['11:00', '11:30'],
        ['17:00', '17:30'],
      ],
    },
    { callTime: '07:00', wrapTime: '19:30', meals: [['14:00', '14:30']] },
    { callTime: '07:00', wrapTime: '18:30', meals: [['13:00', '13:30']] },
  ];
  return workdays.map(({ meals, ...times }, dayIndex) =>
    buildWorkedDay(addDays(mondayDate, dayIndex), {
      roleType: 'stand_in',
      contractType: 'sag_aftra',
      rateCents: 27000,
      mealBreaks: meals.map(([start, end]) => buildMealBreak(start, end)),
      ...times,
    }),
  );
}

/** A payment for `days` with neither amount. */
export function buildPaymentFor(days, overrides) {
  return buildPayment({
    productionId: days[0]?.production.id ?? null,
    shootIds: days.map(({ shoot }) => shoot.id),
    receivedCents: null,
    ...overrides,
  });
}

/** Returns the tables that the day and payment selectors read. */
export function buildState(days, payments) {
  const tables = Object.entries({ ...buildRecords(days), payments, wardrobeItems: [] });
  return Object.fromEntries(
    tables.map(([name, records]) => [
      name,
      Object.fromEntries(records.map((record) => [record.id, record])),
    ]),
  );
}

/** Returns the ledger of `days` joined with `payments`, as the store joins them. */
export function buildLedger(days, payments) {
  const state = buildState(days, payments);
  return createLedger(selectDaysById(state), state.productions);
}

/** Returns the ReceivedCheck of the only payment for `days`. */
export function buildReceivedCheck(days, paymentFields) {
  const payment = buildPaymentFor(days, paymentFields);
  return buildLedger(days, [payment]).getCheck(payment);
}
