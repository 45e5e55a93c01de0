// Sets of shoot fields that schedule.js combines. A role without `rateCents` is paid scale.
import { MEAL_BREAK_DEFAULTS } from '../../src/domain/recordDefaults';

export const ROLES = {
  principal: { roleType: 'principal', contractType: 'standard', rateCents: 100000 },
  unionPrincipal: { roleType: 'principal', contractType: 'sag_aftra' },
  standIn: { roleType: 'stand_in', contractType: 'sag_aftra' },
  stunt: { roleType: 'stunt', contractType: 'sag_aftra' },
  background: { roleType: 'background', contractType: 'sag_aftra' },
  newYorkBackground: {
    roleType: 'background',
    contractType: 'sag_aftra_new_york',
    timeZone: 'America/New_York',
  },
  nonUnionBackground: {
    roleType: 'background',
    contractType: 'non_union_california',
    rateCents: 18700,
    guaranteedHours: 10,
  },
  flatPrincipal: {
    roleType: 'principal',
    contractType: 'non_union',
    rateCents: 42500,
    rateUnit: 'flat',
  },
  hourlyBackground: {
    roleType: 'background',
    contractType: 'standard',
    rateCents: 3000,
    rateUnit: 'hourly',
  },
};

export function defineMeal([start, end]) {
  return { ...MEAL_BREAK_DEFAULTS, id: `meal_${start}`, start, end };
}

function defineHours(callTime, wrapTime, ...meals) {
  return {
    callTime,
    wrapTime,
    wrapsNextDay: wrapTime < callTime,
    mealBreaks: meals.map(defineMeal),
  };
}

export const HOURS = {
  short: defineHours('09:00', '17:15', ['13:00', '13:30']),
  regular: defineHours('07:30', '17:48', ['13:00', '14:00']),
  long: defineHours('07:00', '19:30', ['13:00', '13:30']),
  early: defineHours('06:00', '19:00', ['12:00', '13:00']),
  lateMeal: defineHours('06:00', '17:00', ['13:45', '14:15']),
  evening: defineHours('12:00', '22:30', ['17:30', '18:00']),
  overnight: defineHours('18:00', '03:00', ['23:45', '00:15']),
  longOvernight: defineHours('16:00', '05:00', ['22:00', '22:30']),
  goldenTime: defineHours('06:00', '23:06', ['12:00', '12:30'], ['18:30', '19:00']),
};

function defineAdjustment(id, label, amountCents, isBaseRateAdjustment) {
  return { adjustments: [{ id, label, amountCents, isBaseRateAdjustment }] };
}

export const PAY_ITEMS = {
  smoke: defineAdjustment('smoke', 'Smoke', 1400, true),
  stunt: defineAdjustment('stunt', 'Stunt adjustment', 30000, true),
  car: defineAdjustment('car', 'Car', 3750, false),
  formalWear: defineAdjustment('formal_wear', 'Formal wear', 1800, false),
  fitting: { fittingMinutes: 90 },
  forcedCall: { isForcedCall: true },
  sixthDay: { dayType: 'sixth_day' },
};
