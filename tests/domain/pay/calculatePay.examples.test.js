import { calculateCentsByKind } from './support';
import { buildAdjustment, buildMealBreak } from '../../support/factories';

const STANDARD_EXAMPLES = [
  {
    name: 'a 12-hour day with a meal at exactly 6 hours',
    shoot: { wrapTime: '19:30', mealBreaks: [buildMealBreak('13:00', '13:30')] },
    expected: { base: 100000, overtime: 75000, gross: 175000 },
  },
  {
    name: '7 hours of work after the meal',
    shoot: { wrapTime: '19:30', mealBreaks: [buildMealBreak('12:00', '12:30')] },
    expected: { base: 100000, overtime: 75000, meal_penalty: 6000, gross: 181000 },
  },
  {
    name: 'a meal one minute late',
    shoot: { wrapTime: '19:30', mealBreaks: [buildMealBreak('13:01', '13:31')] },
    expected: { base: 100000, overtime: 75000, meal_penalty: 2500, gross: 177500 },
  },
  {
    name: 'a 3-hour day',
    shoot: { callTime: '09:00', wrapTime: '12:00' },
    expected: { base: 100000, gross: 100000 },
  },
  {
    name: '10 minutes of overtime',
    shoot: { wrapTime: '15:40', mealBreaks: [buildMealBreak('12:00', '12:30')] },
    expected: { base: 100000, overtime: 3125, gross: 103125 },
  },
  {
    name: 'a 14-hour day with two meals',
    shoot: {
      wrapTime: '22:00',
      mealBreaks: [buildMealBreak('13:00', '13:30'), buildMealBreak('19:30', '20:00')],
    },
    expected: { base: 100000, overtime: 125000, night_premium: 2500, gross: 227500 },
  },
  {
    name: 'a night with a meal across midnight',
    shoot: {
      callTime: '18:00',
      wrapTime: '03:00',
      wrapsNextDay: true,
      mealBreaks: [buildMealBreak('23:45', '00:15')],
    },
    expected: { base: 100000, overtime: 9375, night_premium: 8125, gross: 117500 },
  },
  {
    name: 'a night on which the clocks go forward',
    shoot: {
      date: '2027-03-13',
      callTime: '18:00',
      wrapTime: '06:00',
      wrapsNextDay: true,
      mealBreaks: [buildMealBreak('23:00', '23:30')],
    },
    expected: { base: 100000, overtime: 46875, night_premium: 10625, gross: 157500 },
  },
  {
    name: 'a 12-hour background day',
    shoot: {
      roleType: 'background',
      rateCents: 21700,
      wrapTime: '19:30',
      mealBreaks: [buildMealBreak('13:00', '13:30')],
    },
    expected: { base: 21700, overtime: 16275, gross: 37975 },
  },
  {
    name: 'an hourly rate whose overtime ends in half a cent',
    shoot: {
      roleType: 'background',
      rateCents: 2150,
      rateUnit: 'hourly',
      callTime: '08:00',
      wrapTime: '17:00',
      mealBreaks: [buildMealBreak('12:00', '12:30')],
    },
    expected: { base: 17200, overtime: 1613, gross: 18813 },
  },
  {
    name: 'a day with no meal, a fitting and mileage',
    shoot: {
      roleType: 'background',
      rateCents: 20000,
      callTime: '08:00',
      wrapTime: '16:00',
      fittingMinutes: 90,
      inZone: false,
      milesOutside: 12,
    },
    expected: { base: 20000, meal_penalty: 4250, fitting: 3750, mileage: 720, gross: 28720 },
  },
];

const HOUR_LUNCH = [buildMealBreak('12:00', '13:00')];
const LATE_LUNCH = buildMealBreak('13:45', '14:15');

const UNION_EXAMPLES = [
  {
    name: 'a 12-hour stunt day',
    shoot: { roleType: 'stunt', rateCents: 128300, wrapTime: '19:00', mealBreaks: HOUR_LUNCH },
    expected: { base: 128300, overtime: 112263, gross: 240563 },
  },
  {
    name: 'one minute of overtime with a stunt adjustment',
    shoot: {
      roleType: 'stunt',
      rateCents: 128300,
      wrapTime: '15:01',
      mealBreaks: HOUR_LUNCH,
      adjustments: [buildAdjustment({ amountCents: 30000 })],
    },
    expected: { base: 128300, overtime: 2968, adjustment: 30000, gross: 161268 },
  },
  {
    name: 'a sixth day with a forced call',
    shoot: {
      rateCents: 128300,
      dayType: 'sixth_day',
      isForcedCall: true,
      wrapTime: '14:00',
      mealBreaks: [buildMealBreak('11:00', '11:30')],
    },
    expected: { base: 192450, other: 90000, gross: 282450 },
  },
  {
    name: 'a rate above the overtime cap',
    shoot: { rateCents: 300000, wrapTime: '19:00', mealBreaks: HOUR_LUNCH },
    expected: { base: 300000, overtime: 192450, gross: 492450 },
  },
  {
    name: 'two started hours of golden time',
    shoot: {
      roleType: 'background',
      rateCents: 22400,
      wrapTime: '23:06',
      mealBreaks: [buildMealBreak('12:00', '12:30'), buildMealBreak('18:30', '19:00')],
    },
    expected: { base: 22400, overtime: 81200, gross: 103600 },
  },
  {
    name: 'a stand-in with a late meal',
    shoot: { roleType: 'stand_in', rateCents: 26200, wrapTime: '17:00', mealBreaks: [LATE_LUNCH] },
    expected: { base: 26200, overtime: 13100, meal_penalty: 4250, gross: 43550 },
  },
  {
    name: 'a stand-in with a paid breakfast before a late meal',
    shoot: {
      roleType: 'stand_in',
      rateCents: 26200,
      wrapTime: '17:00',
      mealBreaks: [LATE_LUNCH, buildMealBreak('07:30', '07:45', { isPaid: true })],
    },
    expected: { base: 26200, overtime: 13100, gross: 39300 },
  },
  {
    name: 'a New York background night with smoke',
    shoot: {
      contractType: 'sag_aftra_new_york',
      roleType: 'background',
      rateCents: 22400,
      callTime: '16:00',
      wrapTime: '05:00',
      wrapsNextDay: true,
      mealBreaks: [buildMealBreak('22:00', '22:30')],
      adjustments: [buildAdjustment({ amountCents: 1400 })],
    },
    expected: {
      base: 22400,
      overtime: 23800,
      meal_penalty: 750,
      night_premium: 5727,
      adjustment: 1400,
      gross: 54077,
    },
  },
];

describe('calculatePay', () => {
  test.each(STANDARD_EXAMPLES)('pays $name under the standard rules', ({ shoot, expected }) => {
    expect(calculateCentsByKind(shoot)).toEqual(expected);
  });

  test.each(UNION_EXAMPLES)('pays $name under union rules', ({ shoot, expected }) => {
    const unionShoot = { contractType: 'sag_aftra', callTime: '06:00', ...shoot };

    expect(calculateCentsByKind(unionShoot)).toEqual(expected);
  });
});
