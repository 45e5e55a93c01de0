import { groupHolds } from '../../../src/domain/shoots/holds';
import { buildProduction, buildShoot } from '../../support/factories';

const TODAY = '2027-01-19';
const NIGHT_DESK = buildProduction({ title: 'Night Desk' });

function buildHeldDay(date, { production = NIGHT_DESK, ...fields } = {}) {
  return { production, shoot: buildShoot({ date, isTentative: true, ...fields }) };
}

function listHoldDates(days) {
  return groupHolds(days, TODAY).map((hold) => hold.days.map(({ shoot }) => shoot.date));
}

describe('groupHolds', () => {
  test('joins days that are a week apart', () => {
    const days = [buildHeldDay('2027-02-01'), buildHeldDay('2027-02-08')];

    expect(listHoldDates(days)).toEqual([['2027-02-01', '2027-02-08']]);
  });

  test('separates days that are over a week apart', () => {
    const days = [buildHeldDay('2027-02-01'), buildHeldDay('2027-02-09')];

    expect(listHoldDates(days)).toEqual([['2027-02-01'], ['2027-02-09']]);
  });

  test('separates productions whose days alternate', () => {
    const days = [
      buildHeldDay('2027-02-01'),
      buildHeldDay('2027-02-02', { production: buildProduction() }),
      buildHeldDay('2027-02-03'),
    ];

    expect(listHoldDates(days)).toEqual([['2027-02-01', '2027-02-03'], ['2027-02-02']]);
  });

  test('omits booked and released days', () => {
    const days = [
      buildHeldDay('2027-02-01', { isTentative: false }),
      buildHeldDay('2027-02-02', { isCanceled: true }),
    ];

    expect(listHoldDates(days)).toEqual([]);
  });

  test('separates the passed days of a hold from today and later', () => {
    const days = ['2027-01-18', TODAY, '2027-01-20'].map((date) => buildHeldDay(date));

    expect(groupHolds(days, TODAY)).toMatchObject([
      { isPassed: true, days: [days[0]] },
      { isPassed: false, days: [days[1], days[2]] },
    ]);
  });
});
