import { describePayLine } from '../../src/common/pay/describePayLine';
import { calculatePay } from '../../src/domain/pay/calculatePay';
import { getDayPay } from '../../src/domain/pay/dayPay';
import { buildAdjustment, buildMealBreak, buildDay, buildWrappedShoot } from '../support/factories';

const UNION_BACKGROUND = { contractType: 'sag_aftra', roleType: 'background', rateCents: 22400 };
const NON_UNION = { contractType: 'non_union', rateCents: 18700, guaranteedHours: 10 };
const WEEKLY = { contractType: 'sag_aftra', rateUnit: 'weekly', rateCents: 478500 };

function describeCalculatedLine(lineId, shootFields) {
  const { payLines } = calculatePay(buildWrappedShoot(shootFields));
  const { title, caption } = describePayLine(payLines.find(({ id }) => id === lineId));
  return { title, caption: caption.replaceAll('\u00a0', ' ') };
}

describe('describePayLine', () => {
  test.each([
    { lineId: 'base', shoot: {}, title: 'Day rate', caption: '8 hours' },
    {
      lineId: 'base',
      shoot: { dayType: 'sixth_day' },
      title: 'Day rate (sixth day)',
      caption: '$1,000.00 × 1.5',
    },
    {
      lineId: 'base',
      shoot: { rateUnit: 'hourly', rateCents: 2150 },
      title: 'Hourly pay',
      caption: '8 h × $21.50',
    },
    { lineId: 'overtime', shoot: {}, title: 'Overtime', caption: '4 h × $125.00 × 1.5' },
    {
      lineId: 'double_time',
      shoot: { wrapTime: '21:00' },
      title: 'Double time',
      caption: '1.5 h × $125.00 × 2',
    },
    {
      lineId: 'golden_time',
      shoot: { ...UNION_BACKGROUND, wrapTime: '23:06' },
      title: 'Golden time',
      caption: '1 h × $224.00',
    },
    {
      lineId: 'night_premium',
      shoot: { wrapTime: '21:00' },
      title: 'Night premium',
      caption: '1 h × $125.00 × 10%',
    },
    {
      lineId: 'fitting',
      shoot: { fittingMinutes: 60 },
      title: 'Fitting',
      caption: '1 h × $125.00',
    },
    {
      lineId: 'mileage',
      shoot: { inZone: false, milesOutside: 12 },
      title: 'Mileage',
      caption: '12.0 mi × 2 × $0.30',
    },
    {
      lineId: 'adjustment_smoke',
      shoot: { adjustments: [buildAdjustment()], dayType: 'holiday' },
      title: 'Smoke',
      caption: '$14.00 × 2',
    },
    {
      lineId: 'forced_call',
      shoot: { contractType: 'sag_aftra', isForcedCall: true },
      title: 'Forced call',
      caption: 'A day’s pay, up to $900',
    },
    { lineId: 'base', shoot: NON_UNION, title: 'Day rate', caption: '10 hours' },
    {
      lineId: 'base',
      shoot: { contractType: 'sag_aftra', rateUnit: 'three_day', rateCents: 325200 },
      title: 'Three-day rate',
      caption: '$3,252.00 ÷ 3',
    },
    {
      lineId: 'base',
      shoot: { contractType: 'sag_aftra_commercial', date: '2027-01-09' },
      title: 'Day rate (weekend)',
      caption: '$1,000.00 × 2',
    },
    { lineId: 'overtime', shoot: NON_UNION, title: 'Overtime', caption: '2 h × $18.70 × 1.5' },
    {
      lineId: 'overtime',
      shoot: { ...NON_UNION, rateCents: 10000, guaranteedHours: 9 },
      title: 'Overtime',
      caption: '3 h × $11.1111 × 1.5',
    },
    {
      lineId: 'base',
      shoot: { ...NON_UNION, rateCents: 10000, guaranteedHours: 4 },
      title: 'Day rate',
      caption: '$100.00 + 4 h × $25.00',
    },
    {
      lineId: 'base',
      shoot: { rateUnit: 'flat' },
      title: 'Flat fee',
      caption: 'However long the day runs',
    },
    {
      lineId: 'base',
      shoot: { workType: 'travel' },
      title: 'Travel day',
      caption: 'One day’s rate',
    },
    { lineId: 'base', shoot: WEEKLY, title: 'Weekly rate', caption: '$4,785.00 ÷ 5' },
    {
      lineId: 'travel_overtime',
      shoot: { ...WEEKLY, travelMinutes: 60 },
      title: 'Travel time',
      caption: '1 h × $108.75 × 1.5',
    },
    {
      lineId: 'meal_premium',
      shoot: { contractType: 'non_union_california', mealBreaks: [] },
      title: 'Meal premium',
      caption: 'For a late or missed meal: 1 h × $125.00',
    },
    {
      lineId: 'cancellation',
      shoot: { isCanceled: true, cancellationPayPct: 50 },
      title: 'Cancellation pay',
      caption: '$1,000.00 × 50%',
    },
    {
      lineId: 'overtime',
      shoot: { ...WEEKLY, weekTotals: { earlierMinutes: 2400 } },
      title: 'Overtime past 44 hours',
      caption: '6 h × $108.75 × 1.5',
    },
  ])('describes $lineId as $caption', ({ lineId, shoot, title, caption }) => {
    expect(describeCalculatedLine(lineId, shoot)).toEqual({ title, caption });
  });

  test('states minutes when decimal hours would be rounded', () => {
    const { caption } = describeCalculatedLine('overtime', { wrapTime: '16:40' });

    expect(caption).toBe('1 h 10 min × $125.00 × 1.5');
  });

  test('keeps the fraction of a cent in an hourly rate', () => {
    const { caption } = describeCalculatedLine('overtime', { rateCents: 21700 });

    expect(caption).toBe('4 h × $27.125 × 1.5');
  });

  test('names the interval after a meal as the cause of its penalties', () => {
    const mealBreaks = [buildMealBreak('12:00', '12:30')];

    expect(describeCalculatedLine('meal_penalty_1', { mealBreaks })).toEqual({
      title: '2 meal penalties',
      caption: '7 h after your meal without a break: $25 + $35',
    });
  });

  test('groups the repeated steps of a penalty from call', () => {
    const shoot = { mealBreaks: [], wrapTime: '15:30' };

    expect(describeCalculatedLine('meal_penalty_0', shoot).caption).toBe(
      '8 h 30 min after call without a meal: $25 + $35 + 3 × $50',
    );
  });

  test('puts the night premium of each overtime factor on its own line', () => {
    const shoot = {
      ...UNION_BACKGROUND,
      contractType: 'sag_aftra_new_york',
      callTime: '12:30',
      wrapTime: '22:00',
    };

    expect(describeCalculatedLine('night_premium', shoot).caption).toBe(
      '1 h × $28.00 × 10%\n+ 1 h × $28.00 × 10% × 1.5',
    );
  });

  test.each([
    { wrapTime: '19:30', title: 'Meal penalties', caption: 'No longer due under the pay rules' },
    { wrapTime: '20:30', title: '2 meal penalties', caption: 'For the whole day' },
  ])(
    'describes overridden penalties as $caption for a $wrapTime wrap',
    ({ wrapTime, ...expected }) => {
      const lineOverrides = [{ id: 'meal_penalty', amountCents: 11000 }];
      const { payLines } = getDayPay(
        buildDay({ shoot: { wrapTime }, paycheck: { lineOverrides } }),
      );

      expect(describePayLine(payLines.find((line) => line.isEdited))).toEqual(expected);
    },
  );
});
