import { calculatePay } from '../../../src/domain/pay/calculatePay';
import { buildMealBreak, buildShoot } from '../../support/factories';

const OVERNIGHT = { callTime: '22:00', wrapTime: '04:00', wrapsNextDay: true };
const LONG_MEAL = { wrapTime: '15:00', mealBreaks: [buildMealBreak('12:00', '13:30')] };

describe('calculatePay', () => {
  test.each([
    { name: 'a 90-minute meal under standard rules', shoot: LONG_MEAL, expected: 390 },
    {
      name: 'a 90-minute meal of which 60 are unpaid',
      shoot: { ...LONG_MEAL, contractType: 'sag_aftra' },
      expected: 420,
    },
    {
      name: 'a paid meal',
      shoot: {
        wrapTime: '12:00',
        mealBreaks: [buildMealBreak('07:30', '07:45', { isPaid: true })],
      },
      expected: 300,
    },
    {
      name: 'a union day, before rounding',
      shoot: { contractType: 'sag_aftra', wrapTime: '12:01' },
      expected: 301,
    },
    {
      name: 'a meal after midnight',
      shoot: { ...OVERNIGHT, mealBreaks: [buildMealBreak('01:00', '01:30')] },
      expected: 330,
    },
    {
      name: 'a 24-hour day that ends with a meal',
      shoot: {
        wrapTime: '07:00',
        wrapsNextDay: true,
        mealBreaks: [buildMealBreak('06:30', '07:00')],
      },
      expected: 1410,
    },
    { name: 'clocks going back', shoot: { ...OVERNIGHT, date: '2027-11-06' }, expected: 420 },
    { name: 'clocks going forward', shoot: { ...OVERNIGHT, date: '2027-03-13' }, expected: 300 },
    {
      name: 'clocks going back in Auckland',
      shoot: { ...OVERNIGHT, date: '2027-04-03', timeZone: 'Pacific/Auckland' },
      expected: 420,
    },
    {
      name: 'a zone with no clock change',
      shoot: { ...OVERNIGHT, date: '2027-03-13', timeZone: 'America/Phoenix' },
      expected: 360,
    },
    {
      name: 'a wrap at a repeated time',
      shoot: { ...OVERNIGHT, date: '2027-11-06', wrapTime: '01:30' },
      expected: 210,
    },
    {
      name: 'a wrap at a skipped time',
      shoot: { ...OVERNIGHT, date: '2027-03-13', wrapTime: '02:30' },
      expected: 270,
    },
  ])('counts $expected worked minutes for $name', ({ shoot, expected }) => {
    expect(calculatePay(buildShoot(shoot)).workedMinutes).toBe(expected);
  });

  test.each([null, '06:00'])('throws for the wrapTime %s', (wrapTime) => {
    expect(() => calculatePay(buildShoot({ wrapTime }))).toThrow(`received ${wrapTime}`);
  });

  test.each([0, 12.5])('throws for the rateCents %s', (rateCents) => {
    expect(() => calculatePay(buildShoot({ wrapTime: '12:00', rateCents }))).toThrow(
      `rateCents must be a positive integer, received ${rateCents}`,
    );
  });
});
