import { findMealOffer } from '../../../src/domain/clock/mealOffer';
import { buildMealBreak, buildShoot } from '../../support/factories';

const SHOOT = buildShoot({ wrapTime: '19:00' });
const WHOLE_DAY = { startMinute: 0, endMinute: 720 };

function buildEarlierShoot(callTime, start, end) {
  return buildShoot({ callTime, mealBreaks: [buildMealBreak(start, end)] });
}

describe('findMealOffer for a 07:00 call', () => {
  test('prefers the planned meal that Wrap replaced', () => {
    const mealBreaks = [buildMealBreak('12:00', '12:30', { isPlanned: true })];
    const shoot = { ...SHOOT, timesBeforeWrap: { mealBreaks } };

    const offer = findMealOffer(shoot, WHOLE_DAY, [buildEarlierShoot('07:00', '13:00', '14:00')]);

    expect(offer).toMatchObject({ start: '12:00', end: '12:30', isPlanned: false });
  });

  test('uses the median delay and length of the production’s meals', () => {
    const productionShoots = [
      buildEarlierShoot('09:00', '17:00', '18:00'),
      buildEarlierShoot('08:00', '13:30', '14:00'),
      buildEarlierShoot('18:00', '23:00', '23:30'),
    ];

    expect(findMealOffer(SHOOT, WHOLE_DAY, productionShoots)).toMatchObject({
      start: '12:30',
      end: '13:00',
    });
  });

  test('returns null if the usual meal does not fit', () => {
    expect(findMealOffer(SHOOT, { startMinute: 0, endMinute: 390 }, [])).toBeNull();
  });
});
