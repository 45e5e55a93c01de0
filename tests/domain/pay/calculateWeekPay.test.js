import { buildWeeklyShoots } from './support';
import { calculateWeekPay } from '../../../src/domain/pay/calculateWeekPay';
import { buildAdjustment } from '../../support/factories';

const FIVE_DAYS = [{}, {}, {}, {}, {}];
const FIVE_DAY_GROSS_CENTS = [117450, 117450, 117450, 117450, 215325];

function listGrossCents(shoots) {
  return calculateWeekPay(shoots).map((pay) => pay.grossCents);
}

function findDoubleTimeCents(overrides) {
  const [{ payLines }] = calculateWeekPay(buildWeeklyShoots(overrides));
  return payLines.find(({ id }) => id === 'double_time')?.amountCents;
}

describe('calculateWeekPay', () => {
  test('pays the hours past 44 on the day where they fall', () => {
    expect(listGrossCents(buildWeeklyShoots(FIVE_DAYS))).toEqual(FIVE_DAY_GROSS_CENTS);
  });

  test('returns its results in date order', () => {
    expect(listGrossCents(buildWeeklyShoots(FIVE_DAYS).reverse())).toEqual(FIVE_DAY_GROSS_CENTS);
  });

  test('pays a sixth day at its factor, without weekly overtime', () => {
    const shoots = buildWeeklyShoots([...FIVE_DAYS, { dayType: 'sixth_day' }]);

    expect(listGrossCents(shoots).at(-1)).toBe(143550 + 21750);
  });

  test('starts a new period 7 days after the first day', () => {
    const shoots = buildWeeklyShoots([...FIVE_DAYS, { date: '2027-01-11' }]);

    expect(listGrossCents(shoots).at(-1)).toBe(117450);
  });

  test("does not count a travel day's hours", () => {
    const shoots = buildWeeklyShoots([{ workType: 'travel' }, {}, {}, {}, {}]);

    expect(listGrossCents(shoots)).toEqual([95700, 117450, 117450, 117450, 117450]);
  });

  test.each([
    { amountCents: 49500, expected: 24000 },
    { amountCents: 200000, expected: 25000 },
  ])(
    "pays $expected cents of double time after a later day's $amountCents-cent adjustment",
    ({ amountCents, expected }) => {
      const adjustments = [buildAdjustment({ amountCents })];

      expect(findDoubleTimeCents([{}, { adjustments }])).toBe(expected);
    },
  );

  test('starts double time after 10 hours under the low-budget contract too', () => {
    expect(findDoubleTimeCents([{ contractType: 'sag_aftra_low_budget' }])).toBe(21750);
  });

  test('follows an overridden doubleAfterHours', () => {
    expect(findDoubleTimeCents([{ ruleOverrides: { doubleAfterHours: 12 } }])).toBeUndefined();
  });
});
