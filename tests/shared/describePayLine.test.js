import { calculatePay } from '../../src/domain/pay/calculatePay';
import { describePayLine } from '../../src/shared/pay/describePayLine';
import {
  buildAdjustment,
  buildMealBreak,
  buildPayLine,
  buildWrappedShoot,
} from '../support/factories';

const UNION_BACKGROUND = { contractType: 'sag_aftra', roleType: 'background', rateCents: 22400 };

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
      title: 'Day rate',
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

  test('omits the arithmetic of an edited line whose rule no longer pays', () => {
    const line = buildPayLine({
      id: 'overtime',
      kind: 'overtime',
      isEdited: true,
      calculatedCents: 0,
    });

    expect(describePayLine(line).caption).toBe('No longer due under the pay rules');
  });
});
