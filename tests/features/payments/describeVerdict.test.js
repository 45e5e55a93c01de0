import { sumGrossCents } from '../../../src/domain/pay/dayPay';
import { describeVerdict } from '../../../src/features/payments/describeVerdict';
import { buildWeeklyShoots } from '../../domain/pay/support';
import {
  buildReceivedCheck,
  buildStandInWeek,
  buildWorkedDay,
  PRODUCTION,
} from '../../domain/payments/support';
import { buildAdjustment, buildMealBreak } from '../../support/factories';

const SMOKE_BUMP = { adjustments: [buildAdjustment({ amountCents: 8000 })] };
const TWO_PENALTIES = { wrapTime: '15:30', mealBreaks: [buildMealBreak('14:00', '14:30')] };
// 14 hours: $750.00 of overtime and $500.00 of double time.
const DOUBLE_TIME = {
  callTime: '06:00',
  wrapTime: '20:00',
  mealBreaks: [
    buildMealBreak('11:00', '11:30', { isPaid: true }),
    buildMealBreak('16:00', '16:30', { isPaid: true }),
  ],
};

// 17.5 hours at $231 and a $14 bump: two started hours of golden time.
const GOLDEN_TIME = {
  contractType: 'sag_aftra',
  roleType: 'background',
  rateCents: 23100,
  adjustments: [buildAdjustment({ amountCents: 1400 })],
  callTime: '06:00',
  wrapTime: '23:30',
  mealBreaks: [buildMealBreak('12:00', '12:30'), buildMealBreak('18:00', '18:30')],
};
// Penalties of $25, $35 and $50 before the meal, and $25 after it.
const FOUR_PENALTIES = { wrapTime: '21:30', mealBreaks: [buildMealBreak('14:30', '15:00')] };

function describeShortfall(days, shortfallCents) {
  const payStubGrossCents = sumGrossCents(days) - shortfallCents;
  return describeVerdict(buildReceivedCheck(days, { payStubGrossCents })).sentences.join(' ');
}

describe('describeVerdict', () => {
  test.each([
    { shoot: TWO_PENALTIES, shortfallCents: 3500, causes: 'your $35 meal penalty' },
    { shoot: TWO_PENALTIES, shortfallCents: 2500, causes: 'your $25 meal penalty' },
    { shoot: TWO_PENALTIES, shortfallCents: 6000, causes: 'your 2 meal penalties' },
    { shoot: {}, shortfallCents: 75003, causes: 'your overtime' },
    { shoot: DOUBLE_TIME, shortfallCents: 50000, causes: 'your double time' },
    { shoot: DOUBLE_TIME, shortfallCents: 125000, causes: 'your overtime' },
    { shoot: DOUBLE_TIME, shortfallCents: 12500, causes: 'your double time paid at 1.5×' },
    { shoot: SMOKE_BUMP, shortfallCents: 8000, causes: 'your “Smoke” line' },
    { shoot: SMOKE_BUMP, shortfallCents: 14000, causes: 'your “Smoke” line' },
    {
      shoot: SMOKE_BUMP,
      shortfallCents: 6000,
      causes: 'your “Smoke” bump left out of the overtime rate',
    },
    { shoot: {}, shortfallCents: 5625, causes: 'your wrap recorded 18 minutes early' },
    { shoot: GOLDEN_TIME, shortfallCents: 24500, causes: 'your wrap recorded too early' },
    {
      shoot: { ...GOLDEN_TIME, adjustments: [] },
      shortfallCents: 23100,
      causes: 'your day rate, or your wrap recorded too early',
    },
    { shoot: FOUR_PENALTIES, shortfallCents: 5000, causes: 'your meal penalties' },
    { shoot: { dayType: 'holiday' }, shortfallCents: 200000, causes: 'your day rate (holiday)' },
    {
      shoot: { callTime: '15:30', wrapTime: '00:00', wrapsNextDay: true, mealBreaks: [] },
      shortfallCents: 5000,
      causes: 'your $50 meal penalty, or your night premium',
    },
  ])('explains $shortfallCents cents as $causes', ({ shoot, shortfallCents, causes }) => {
    const days = [buildWorkedDay('2027-01-12', shoot)];

    expect(describeShortfall(days, shortfallCents)).toBe(`That matches ${causes}.`);
  });

  test.each([
    { shortfallCents: 13500, causes: 'one day’s double time' },
    { shortfallCents: 1750, causes: 'the 2 meal penalties on Thu, Jan 7' },
    { shortfallCents: 64125, causes: 'the whole pay on Wed, Jan 6' },
    { shortfallCents: 15188, causes: 'the double time paid at 1.5× on all days together' },
    // Five days of $101.25 at 1.5×, and $607.50 at 2×.
    { shortfallCents: 111375, causes: 'the overtime on all days together' },
  ])('explains $shortfallCents cents of a week as $causes', ({ shortfallCents, causes }) => {
    expect(describeShortfall(buildStandInWeek(), shortfallCents)).toBe(`That equals ${causes}.`);
  });

  test('lists a cause on every day beside a cause on one day', () => {
    const car = buildAdjustment({ label: 'Car', amountCents: 3000, isBaseRateAdjustment: false });
    const days = [
      buildWorkedDay('2027-01-11', { ...TWO_PENALTIES, adjustments: [car] }),
      buildWorkedDay('2027-01-12', { adjustments: [car] }),
    ];

    expect(describeShortfall(days, 6000)).toBe(
      'That equals the 2 meal penalties on Mon, Jan 11, or the “Car” line on all days together.',
    );
  });

  test("finds a bump left out of a whole weekly period's overtime rate", () => {
    const adjustments = [buildAdjustment({ label: 'Fall', amountCents: 49500 })];
    const days = buildWeeklyShoots([{}, { adjustments }, {}, {}, {}]).map((shoot) =>
      buildWorkedDay(shoot.date, { ...shoot, productionId: PRODUCTION.id }),
    );

    const check = buildReceivedCheck(days, { payStubGrossCents: 685125 + 49500 });

    expect(describeVerdict(check).sentences).toEqual([
      'That equals the “Fall” bump left out of the overtime rate on Tue, Jan 5.',
    ]);
  });

  test('names no day type for the day rates of days of different types', () => {
    const days = [
      buildWorkedDay('2027-01-18', { dayType: 'holiday' }),
      buildWorkedDay('2027-01-19'),
    ];

    expect(describeShortfall(days, 300000)).toContain('the day rate on all days together');
  });

  test('names no cause when none fits', () => {
    expect(describeShortfall([buildWorkedDay('2027-01-12')], 4242)).toBe(
      'Compare your check with the pay breakdown.',
    );
  });

  test('says that a day without a wrap is compared with an estimate', () => {
    const days = [buildWorkedDay('2027-01-12', { wrapTime: null })];

    expect(describeShortfall(days, 0)).toContain('Some of that pay is an estimate');
  });

  test('states an overpayment', () => {
    const check = buildReceivedCheck(buildStandInWeek(), { payStubGrossCents: 251725 });

    expect(describeVerdict(check).title).toBe('$36.00 more than you worked out');
  });
});
