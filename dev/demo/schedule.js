import { createDemoId } from './createDemoId';
import { PRODUCTIONS } from './productions';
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
} = PRODUCTIONS;
const { short, regular, long, early, lateMeal, overnight, longOvernight, goldenTime } = HOURS;

// [days from today, production, role, other shoot fields, state of the check (default: none)]
const RECENT_DAYS = {
  longOverdue: [-42, glassHarbor, ROLES.principal, long, 'unpaid'],
  newlyOverdue: [-33, secondShift, ROLES.hourlyBackground, long, 'unpaid'],
  paidStunt: [-26, theLongTake, ROLES.stunt, regular, 'paid'],
  paidStandIn: [-22, nightDesk, ROLES.standIn, long, 'paid'],
  paidBackground: [-15, paperMoons, ROLES.background, { ...long, ...PAY_ITEMS.formalWear }, 'paid'],
  underpaid: [-14, nightDesk, ROLES.standIn, lateMeal, 'short'],
  paidPrincipal: [-12, paperMoons, ROLES.principal, overnight, 'paid'],
  expectedNight: [
    -6,
    nightDesk,
    ROLES.background,
    { ...longOvernight, ...PAY_ITEMS.smoke },
    'unpaid',
  ],
  expectedStunt: [-4, theLongTake, ROLES.stunt, early, 'unpaid'],
  uncalculated: [-2, canyonCounty, ROLES.background, regular],
  today: [0, harborLights, ROLES.principal, { fittingMinutes: 60 }],
  nextBooking: [3, nightDesk, ROLES.standIn, { callTime: '16:00' }],
};

// [weeks from this one, production, role, shoot fields of each consecutive day from Monday]
const PAID_WEEKS = [
  [-52, nightDesk, ROLES.standIn, [regular, long, regular]],
  [-50, cafeNino, ROLES.principal, [{ ...regular, ...PAY_ITEMS.fitting }, long]],
  [-48, nightDesk, ROLES.standIn, [long, lateMeal, regular]],
  [-46, secondShift, ROLES.hourlyBackground, [regular, long]],
  [-44, canyonCounty, ROLES.stunt, [{ ...regular, ...PAY_ITEMS.stunt }]],
  [-42, nightDesk, ROLES.standIn, [early, regular, long, overnight]],
  [-40, cafeNino, ROLES.principal, [short, overnight]],
  [-38, canyonCounty, ROLES.background, [{ ...long, ...PAY_ITEMS.car }, goldenTime]],
  [-36, nightDesk, ROLES.unionPrincipal, [regular]],
  [-34, nightDesk, ROLES.standIn, [regular, long, long]],
  [-32, cafeNino, ROLES.principal, [long]],
  [
    -29,
    crosstownLocal,
    ROLES.newYorkBackground,
    [regular, long, { ...longOvernight, ...PAY_ITEMS.smoke }],
  ],
  [-27, canyonCounty, ROLES.stunt, [short]],
  [-25, secondShift, ROLES.hourlyBackground, [long, short, regular]],
  [-23, paperMoons, ROLES.principal, [regular, long]],
  [
    -21,
    nightDesk,
    ROLES.standIn,
    [early, long, regular, long, lateMeal, { ...short, ...PAY_ITEMS.sixthDay }],
  ],
  [-19, canyonCounty, ROLES.background, [regular, { ...long, ...PAY_ITEMS.car }]],
  [-16, theLongTake, ROLES.stunt, [long, { ...lateMeal, ...PAY_ITEMS.forcedCall }]],
  [-14, nightDesk, ROLES.standIn, [regular, long]],
  [-12, glassHarbor, ROLES.principal, [regular, short]],
  [-10, nightDesk, ROLES.standIn, [long, regular, overnight]],
  [-8, harborLights, ROLES.principal, [regular, long]],
];

const BOOKED_WEEKS = [
  [2, theLongTake, ROLES.stunt, [{ callTime: '06:00' }]],
  [
    3,
    nightDesk,
    ROLES.standIn,
    [{ callTime: '07:00' }, { callTime: '08:00' }, { callTime: '09:30' }],
  ],
  [
    4,
    paperMoons,
    ROLES.unionPrincipal,
    [{ callTime: '08:00' }, { callTime: '08:00', isCanceled: true }],
  ],
  [5, harborLights, ROLES.principal, [{ callTime: '07:00' }, { callTime: '10:00' }]],
  [6, canyonCounty, ROLES.background, [{ callTime: '06:30' }]],
  [8, nightDesk, ROLES.standIn, [{ callTime: '07:00' }]],
];

export const SHOOT_IDS = Object.fromEntries(
  Object.keys(RECENT_DAYS).map((key) => [key, createDemoId('shoot', key)]),
);

function expandWeeks(weeks, today, checkState) {
  return weeks.flatMap(([weekOffset, production, role, days]) =>
    days.map((day, dayIndex) => {
      const id = createDemoId('shoot', weekOffset, dayIndex);
      const date = addDays(getWeekStart(today), weekOffset * DAYS_PER_WEEK + dayIndex);
      return { production, checkState, fields: { id, date, ...role, ...day } };
    }),
  );
}

/** Returns `{ production, checkState, fields }` for each shoot, from a year ago to eight weeks ahead. */
export function buildSchedule(today) {
  const recentDays = Object.entries(RECENT_DAYS).map(
    ([key, [dayOffset, production, role, day, checkState]]) => ({
      production,
      checkState,
      fields: { id: SHOOT_IDS[key], date: addDays(today, dayOffset), ...role, ...day },
    }),
  );
  return [
    ...expandWeeks(PAID_WEEKS, today, 'paid'),
    ...recentDays,
    ...expandWeeks(BOOKED_WEEKS, today),
  ];
}
