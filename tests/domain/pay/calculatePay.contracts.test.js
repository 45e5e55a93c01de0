import { calculateCentsByKind } from './support';
import { buildAdjustment, buildMealBreak } from '../../support/factories';

const NON_UNION = { contractType: 'non_union', roleType: 'background' };
const CALIFORNIA = { contractType: 'non_union_california', roleType: 'background' };
const STUNT = { contractType: 'sag_aftra', roleType: 'stunt', rateCents: 128300 };
const TEN_HOUR_QUOTE = { rateCents: 18700, guaranteedHours: 10 };
const ALLOWANCES = { adjustments: [buildAdjustment()], inZone: false, milesOutside: 10 };

function buildTimes(callTime, wrapTime, mealTimes) {
  const mealBreaks = mealTimes ? [buildMealBreak(...mealTimes)] : [];
  return { callTime, wrapTime, wrapsNextDay: wrapTime < callTime, mealBreaks };
}

const TWELVE_HOURS = buildTimes('07:00', '19:30', ['13:00', '13:30']);

const NON_UNION_EXAMPLES = [
  {
    name: '12 hours at 64/8',
    shoot: { ...NON_UNION, rateCents: 6400, ...buildTimes('07:00', '20:00', ['13:00', '14:00']) },
    expected: { base: 6400, overtime: 4800, gross: 11200 },
  },
  {
    name: '10 hours at 187/10',
    shoot: { ...NON_UNION, ...TEN_HOUR_QUOTE, ...buildTimes('07:00', '17:30', ['13:00', '13:30']) },
    expected: { base: 18700, gross: 18700 },
  },
  {
    name: 'a 13-hour night at 187/10',
    shoot: { ...NON_UNION, ...TEN_HOUR_QUOTE, ...buildTimes('16:00', '05:30', ['23:30', '00:00']) },
    expected: { base: 18700, overtime: 7650, gross: 26350 },
  },
  {
    name: '13 hours at 154/12 on a fourteenth of the rate',
    shoot: { ...NON_UNION, rateCents: 15400, guaranteedHours: 12, ...buildTimes('07:00', '20:00') },
    expected: { base: 15400, overtime: 1650, gross: 17050 },
  },
  {
    name: '13 hours at 187/10 when the rate does not include overtime',
    shoot: {
      ...NON_UNION,
      ...TEN_HOUR_QUOTE,
      ...buildTimes('07:00', '20:00'),
      ruleOverrides: { guaranteeIncludesOvertime: false },
    },
    expected: { base: 18700, overtime: 8415, gross: 27115 },
  },
  {
    name: "a principal's 13 hours at 187/10 on a tenth of the rate",
    shoot: {
      ...NON_UNION,
      ...TEN_HOUR_QUOTE,
      ...buildTimes('07:00', '20:00'),
      roleType: 'principal',
    },
    expected: { base: 18700, overtime: 8415, gross: 27115 },
  },
  {
    name: '7 hours without a meal at 154/12',
    shoot: { ...NON_UNION, rateCents: 15400, guaranteedHours: 12, ...buildTimes('07:00', '14:00') },
    expected: { base: 15400, gross: 15400 },
  },
  {
    name: '6 hours at 100/4',
    shoot: { ...NON_UNION, rateCents: 10000, guaranteedHours: 4, ...buildTimes('07:00', '13:00') },
    expected: { base: 15000, gross: 15000 },
  },
  {
    name: '12 hours at 100/4',
    shoot: { ...NON_UNION, rateCents: 10000, guaranteedHours: 4, ...TWELVE_HOURS },
    expected: { base: 20000, overtime: 15000, gross: 35000 },
  },
  {
    name: 'overtime on the adjusted rate and a fitting on the plain one, without mileage',
    shoot: { ...NON_UNION, ...TEN_HOUR_QUOTE, ...TWELVE_HOURS, ...ALLOWANCES, fittingMinutes: 60 },
    expected: { base: 18700, overtime: 5482, fitting: 1700, adjustment: 1400, gross: 27282 },
  },
  {
    name: '12 hours at 187/10 in California',
    shoot: { ...CALIFORNIA, ...TEN_HOUR_QUOTE, ...TWELVE_HOURS },
    expected: { base: 18700, overtime: 6800, gross: 25500 },
  },
  {
    name: '11 hours with a late meal at 144/8 in California',
    shoot: { ...CALIFORNIA, rateCents: 14400, ...buildTimes('07:00', '18:30', ['14:00', '14:30']) },
    expected: { base: 14400, overtime: 9000, meal_penalty: 1800, gross: 25200 },
  },
  {
    name: "13 hours at background's 300/12 in California, which divides by 15",
    shoot: {
      ...CALIFORNIA,
      rateCents: 30000,
      guaranteedHours: 12,
      ...buildTimes('07:00', '20:00'),
    },
    expected: { base: 30000, overtime: 4000, meal_penalty: 2000, gross: 36000 },
  },
];

const UNION_EXAMPLES = [
  {
    name: '90 minutes of travel at 1.5 times the rate',
    shoot: { ...STUNT, ...buildTimes('06:00', '18:30', ['12:00', '12:30']), travelMinutes: 90 },
    expected: { base: 128300, overtime: 100235, gross: 228535 },
  },
  {
    name: 'no more travel time than there is double time',
    shoot: { ...STUNT, ...TWELVE_HOURS, rateCents: 160000, travelMinutes: 300 },
    expected: { base: 160000, overtime: 120000, gross: 280000 },
  },
  {
    name: 'travel time at the day factor on a holiday',
    shoot: { ...STUNT, ...TWELVE_HOURS, rateCents: 160000, travelMinutes: 60, dayType: 'holiday' },
    expected: { base: 320000, overtime: 160000, gross: 480000 },
  },
  {
    name: '15 minutes of changing out without a meal penalty',
    shoot: { ...STUNT, ...TWELVE_HOURS, wrapTime: '19:45', changeOutMinutes: 15 },
    expected: { base: 128300, overtime: 121886, gross: 250186 },
  },
  {
    name: '18 minutes of changing out with a meal penalty',
    shoot: { ...STUNT, ...TWELVE_HOURS, wrapTime: '19:45', changeOutMinutes: 18 },
    expected: { base: 128300, overtime: 121886, meal_penalty: 2500, gross: 252686 },
  },
  {
    name: '12 low-budget hours without double time',
    shoot: {
      contractType: 'sag_aftra_low_budget',
      rateCents: 83400,
      ...buildTimes('06:00', '19:00', ['12:00', '13:00']),
    },
    expected: { base: 83400, overtime: 62550, gross: 145950 },
  },
];

const OTHER_DAY_EXAMPLES = [
  {
    name: 'a 16-hour holiday at a flat $100',
    shoot: {
      rateUnit: 'flat',
      rateCents: 10000,
      dayType: 'holiday',
      ...buildTimes('07:00', '23:00'),
    },
    expected: { base: 10000, gross: 10000 },
  },
  {
    name: 'a flat fee with allowances and no times',
    shoot: { rateUnit: 'flat', rateCents: 10000, callTime: null, ...ALLOWANCES },
    expected: { base: 10000, mileage: 600, adjustment: 1400, gross: 12000 },
  },
  {
    name: 'a travel day as 8 hours of an hourly rate',
    shoot: { workType: 'travel', rateUnit: 'hourly', rateCents: 2500, ...TWELVE_HOURS },
    expected: { base: 20000, gross: 20000 },
  },
  {
    name: 'a paid day off as a fifth of a weekly rate',
    shoot: { ...STUNT, workType: 'idle', rateUnit: 'weekly', rateCents: 478500 },
    expected: { base: 95700, gross: 95700 },
  },
  {
    name: 'a fitting without times at its minimum',
    shoot: { workType: 'fitting' },
    expected: { fitting: 12500, gross: 12500 },
  },
  {
    name: 'a fitting from call to wrap',
    shoot: { workType: 'fitting', ...buildTimes('10:00', '12:30') },
    expected: { fitting: 31250, gross: 31250 },
  },
  {
    name: 'a fitting for its typed duration',
    shoot: { workType: 'fitting', fittingMinutes: 90, ...buildTimes('10:00', '12:30') },
    expected: { fitting: 18750, gross: 18750 },
  },
  {
    name: 'half of the rate and nothing else for a day canceled at 50%',
    shoot: { isCanceled: true, cancellationPayPct: 50, ...TWELVE_HOURS, ...ALLOWANCES },
    expected: { base: 50000, gross: 50000 },
  },
  {
    name: 'nothing for a day canceled without pay',
    shoot: { isCanceled: true },
    expected: { gross: 0 },
  },
];

const OVERRIDE_EXAMPLES = [
  {
    name: 'each hour before a later overtime threshold at an hourly rate',
    shoot: {
      rateUnit: 'hourly',
      rateCents: 2000,
      ruleOverrides: { overtimeAfterHours: 10 },
      ...TWELVE_HOURS,
    },
    expected: { base: 20000, overtime: 6000, gross: 26000 },
  },
  {
    name: 'no hour twice after an earlier overtime threshold at an hourly rate',
    shoot: {
      rateUnit: 'hourly',
      rateCents: 2000,
      ruleOverrides: { overtimeAfterHours: 6 },
      ...TWELVE_HOURS,
    },
    expected: { base: 12000, overtime: 18000, gross: 30000 },
  },
  {
    name: 'no double time before the overtime threshold',
    shoot: { ruleOverrides: { overtimeAfterHours: 11, doubleAfterHours: 10 }, ...TWELVE_HOURS },
    expected: { base: 137500, overtime: 25000, gross: 162500 },
  },
];

describe.each([
  { topic: 'a non-union contract', examples: NON_UNION_EXAMPLES },
  { topic: 'a union performer', examples: UNION_EXAMPLES },
  { topic: 'a day that is not an ordinary shoot', examples: OTHER_DAY_EXAMPLES },
  { topic: 'ruleOverrides', examples: OVERRIDE_EXAMPLES },
])('calculatePay for $topic', ({ examples }) => {
  test.each(examples)('pays $name', ({ shoot, expected }) => {
    expect(calculateCentsByKind(shoot)).toEqual(expected);
  });
});
