import { calculateLine } from './support';
import { buildAdjustment } from '../../support/factories';

const UNION = { contractType: 'sag_aftra' };

describe('the fitting line', () => {
  test.each([
    { name: 'below the minimum', shoot: { fittingMinutes: 20 }, expected: 60 },
    { name: 'of a union performer', shoot: { ...UNION, fittingMinutes: 61 }, expected: 75 },
    {
      name: 'of union background',
      shoot: { ...UNION, roleType: 'background', fittingMinutes: 121 },
      expected: 150,
    },
    {
      name: 'that is not hourly',
      shoot: { fittingMinutes: 200, payRules: { fittingHourly: false } },
      expected: 60,
    },
  ])('pays $expected minutes for a fitting $name', ({ shoot, expected }) => {
    expect(calculateLine('fitting', shoot).quantities.minutes).toBe(expected);
  });

  test('uses the day rate without adjustments or the day factor', () => {
    const shoot = { fittingMinutes: 60, dayType: 'holiday', adjustments: [buildAdjustment()] };

    expect(calculateLine('fitting', shoot).amountCents).toBe(12500);
  });
});

describe('the mileage line', () => {
  test('pays the round trip for tenths of a mile', () => {
    expect(calculateLine('mileage', { inZone: false, milesOutside: 4.1 }).amountCents).toBe(246);
  });

  test.each([true, null])('is omitted when inZone is %s', (inZone) => {
    expect(calculateLine('mileage', { inZone, milesOutside: 12 })).toBeUndefined();
  });
});

describe('an adjustment line on a sixth day', () => {
  test.each([
    { isBaseRateAdjustment: true, expected: 938 },
    { isBaseRateAdjustment: false, expected: 625 },
  ])(
    'is $expected cents when isBaseRateAdjustment is $isBaseRateAdjustment',
    ({ isBaseRateAdjustment, expected }) => {
      const adjustments = [
        buildAdjustment({ id: 'wet', label: 'Wet', amountCents: 625, isBaseRateAdjustment }),
      ];

      expect(calculateLine('adjustment_wet', { dayType: 'sixth_day', adjustments })).toMatchObject({
        label: 'Wet',
        amountCents: expected,
      });
    },
  );
});

describe('the forced call line', () => {
  test('pays the adjusted rate when it is below the cap', () => {
    const adjustments = [buildAdjustment({ amountCents: 10000 })];
    const shoot = { ...UNION, isForcedCall: true, rateCents: 50000, adjustments };

    expect(calculateLine('forced_call', shoot).amountCents).toBe(60000);
  });

  test('is omitted when the contract has no cap', () => {
    expect(calculateLine('forced_call', { isForcedCall: true })).toBeUndefined();
  });
});
