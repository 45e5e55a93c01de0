import { createDemoId } from './createDemoId';
import { DEAL_PRODUCTIONS, PRODUCTIONS } from './productions';
import { HOURS, PAY_ITEMS, ROLES } from './workdays';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '../../src/domain/dates';

const {
  harborLights,
  nightDesk,
  paperMoons,
  theLongTake,
  glassHarbor,
  secondShift,
  canyonCounty,
  cafeNino,
  crosstownLocal,
  lastBusHome,
} = PRODUCTIONS;
const { short, regular, long, early, evening, lateMeal, overnight, longOvernight } = HOURS;
const { principal, unionPrincipal, standIn, stunt, background, nonUnionBackground } = ROLES;

const WEEKS_PER_YEAR = 52;
// The earlier year omits every sixth job, so that the two years' totals differ.
const OMITTED_JOB_INTERVAL = 6;
const NO_TIMES = {};
const ON_HOLD = { isTentative: true };
const SMOKY_NIGHT = { ...longOvernight, ...PAY_ITEMS.smoke };
const WEEKLY_STUNT = { ...stunt, rateUnit: 'weekly', rateCents: 500000 };
const COMMERCIAL_PRINCIPAL = { ...unionPrincipal, contractType: 'sag_aftra_commercial' };
const THREE_DAY_PRINCIPAL = { ...unionPrincipal, rateUnit: 'three_day', rateCents: 360000 };
const PER_DIEM = { reimbursements: [{ id: 'per_diem', label: 'Per diem', amountCents: 7500 }] };

// A job is [start, production, role, the shoot fields of each consecutive day, state of its check].
// It starts `days` from today, or on the Monday `weeks` from this one. The offsets keep each check's
// status, and keep the dates apart, on any weekday.
const NAMED_JOBS = {
  weeklyContract: [
    { weeks: -17 },
    theLongTake,
    WEEKLY_STUNT,
    [long, regular, long, early, long],
    'paid',
  ],
  commercial: [
    { weeks: -16 },
    DEAL_PRODUCTIONS.commercial,
    COMMERCIAL_PRINCIPAL,
    [regular],
    'paid',
  ],
  threeDay: [
    { weeks: -11 },
    DEAL_PRODUCTIONS.threeDay,
    THREE_DAY_PRINCIPAL,
    [long, regular, short].map((hours) => ({ ...hours, paycheck: PER_DIEM })),
    'paid',
  ],
  flatFee: [{ weeks: -9 }, lastBusHome, ROLES.flatPrincipal, [NO_TIMES, NO_TIMES], 'paid'],
  settledWeek: [{ weeks: -7 }, nightDesk, standIn, [regular, lateMeal, long], 'settled'],
  longOverdue: [{ weeks: -6 }, glassHarbor, principal, [long]],
  paidStunt: [{ weeks: -5 }, theLongTake, stunt, [regular], 'paid'],
  overdueWeek: [{ weeks: -4 }, nightDesk, standIn, [early, regular, long, regular, evening]],
  paidBackground: [
    { weeks: -3 },
    paperMoons,
    background,
    [{ ...long, ...PAY_ITEMS.formalWear }],
    'paid',
  ],
  nonUnion: [{ days: -19 }, canyonCounty, nonUnionBackground, [long], 'paid'],
  underpaid: [{ days: -14 }, nightDesk, standIn, [lateMeal], 'short'],
  paidPrincipal: [{ days: -12 }, paperMoons, principal, [overnight], 'paid'],
  invoiced: [{ days: -10 }, DEAL_PRODUCTIONS.invoiced, ROLES.flatPrincipal, [short]],
  expectedNight: [{ days: -7 }, secondShift, background, [SMOKY_NIGHT]],
  expectedStunt: [{ days: -5 }, theLongTake, stunt, [evening]],
  forcedCall: [{ days: -4 }, theLongTake, stunt, [early]],
  needsTimes: [{ days: -2 }, canyonCounty, nonUnionBackground, [{ callTime: '07:30' }]],
  today: [{ days: 0 }, harborLights, principal, [NO_TIMES]],
  nextBooking: [{ days: 3 }, nightDesk, standIn, [{ callTime: '16:00' }]],
  noCallTime: [{ days: 4 }, nightDesk, standIn, [NO_TIMES]],
  multiDay: [
    { weeks: 2 },
    canyonCounty,
    nonUnionBackground,
    [{ callTime: '06:30' }, NO_TIMES, NO_TIMES],
  ],
  hold: [{ weeks: 3 }, secondShift, background, [ON_HOLD, ON_HOLD]],
};

// [weeks from this one, production, role, the shoot fields of each consecutive day from Monday]
const PAID_WEEKS = [
  [-52, nightDesk, standIn, [regular, long, regular]],
  [-50, cafeNino, principal, [{ ...regular, ...PAY_ITEMS.fitting }, long]],
  [-48, nightDesk, standIn, [regular, lateMeal, long]],
  [-46, secondShift, ROLES.hourlyBackground, [regular, long]],
  [-44, theLongTake, stunt, [{ ...regular, ...PAY_ITEMS.stunt }]],
  [-42, nightDesk, standIn, [early, regular, long, overnight]],
  [-40, cafeNino, principal, [short, overnight]],
  [-38, paperMoons, background, [{ ...regular, ...PAY_ITEMS.car }, HOURS.goldenTime]],
  [-36, nightDesk, unionPrincipal, [regular]],
  [-34, nightDesk, standIn, [regular, long, regular]],
  [-32, cafeNino, principal, [long]],
  [-29, crosstownLocal, ROLES.newYorkBackground, [regular, long, SMOKY_NIGHT]],
  [-27, theLongTake, stunt, [short]],
  [-25, secondShift, ROLES.hourlyBackground, [long, short, regular]],
  [-23, paperMoons, principal, [regular, long]],
  [
    -21,
    nightDesk,
    standIn,
    [early, long, regular, lateMeal, long, { ...short, ...PAY_ITEMS.sixthDay }],
  ],
  [-19, canyonCounty, nonUnionBackground, [regular, { ...long, ...PAY_ITEMS.car }]],
  [-15, theLongTake, stunt, [long, { ...lateMeal, ...PAY_ITEMS.forcedCall }]],
  [-14, nightDesk, standIn, [regular, long]],
  [-12, glassHarbor, principal, [regular, short]],
  [-10, nightDesk, standIn, [long, regular, overnight]],
  [-8, harborLights, principal, [regular, long]],
];

const EARLIER_PAID_WEEKS = PAID_WEEKS.filter(
  (_job, index) => index % OMITTED_JOB_INTERVAL !== 0,
).map(([weeks, ...terms]) => [weeks - WEEKS_PER_YEAR, ...terms]);

const BOOKED_WEEKS = [
  [4, paperMoons, unionPrincipal, [{ callTime: '08:00' }, { callTime: '08:00', isCanceled: true }]],
  [5, harborLights, principal, [{ callTime: '07:00' }, { callTime: '10:00' }]],
  [6, theLongTake, stunt, [{ callTime: '06:00' }]],
  [8, nightDesk, standIn, [{ callTime: '07:00' }]],
];

const JOBS = [
  ...[...EARLIER_PAID_WEEKS, ...PAID_WEEKS].map(([weeks, ...terms]) => [
    weeks,
    [{ weeks }, ...terms, 'paid'],
  ]),
  ...Object.entries(NAMED_JOBS),
  ...BOOKED_WEEKS.map(([weeks, ...terms]) => [weeks, [{ weeks }, ...terms]]),
];

function createShootId(jobKey, dayIndex) {
  return createDemoId('shoot', jobKey, dayIndex);
}

/** The id of each named job's first day. */
export const SHOOT_IDS = Object.fromEntries(
  Object.keys(NAMED_JOBS).map((key) => [key, createShootId(key, 0)]),
);

function getStartDate({ days, weeks }, today) {
  return weeks === undefined
    ? addDays(today, days)
    : addDays(getWeekStart(today), weeks * DAYS_PER_WEEK);
}

/**
 * Returns `{ key, production, checkState, shootFields }` for each job, from two years ago to eight
 * weeks ahead. `shootFields` has one item per day, whose optional `paycheck` has that record's fields.
 */
export function buildSchedule(today) {
  return JOBS.map(([key, [start, production, role, days, checkState]]) => ({
    key,
    production,
    checkState,
    shootFields: days.map((day, dayIndex) => ({
      id: createShootId(key, dayIndex),
      date: addDays(getStartDate(start, today), dayIndex),
      ...role,
      ...day,
    })),
  }));
}
