import { buildProductionDays, buildWeeklyShoots } from './support';
import { addDays } from '../../../src/domain/dates';
import { listPaySuggestions } from '../../../src/domain/pay/suggestions';
import { buildShoot } from '../../support/factories';
import { RATES } from '../../support/rates';

const LATE_WRAP = { wrapTime: '23:30' };

/** Returns consecutive 5-hour union days at scale from Monday, one for each of `overrides`. */
function buildUnionShoots(overrides, startDate = '2027-01-04') {
  const terms = { contractType: 'sag_aftra', rateCents: 128300, wrapTime: '12:00' };
  return overrides.map((fields, index) =>
    buildShoot({ ...terms, date: addDays(startDate, index), ...fields }),
  );
}

function listLastDaySuggestions(shoots, paychecks) {
  const days = buildProductionDays(shoots, paychecks);
  return listPaySuggestions(days.at(-1), days, RATES);
}

function getCentsById(shoots, paychecks) {
  const suggestions = listLastDaySuggestions(shoots, paychecks);
  return Object.fromEntries(suggestions.map(({ id, amountCents }) => [id, amountCents]));
}

describe('listPaySuggestions', () => {
  test.each([
    { name: '7.5 hours of rest', days: [LATE_WRAP, {}], expected: { forced_call: 90000 } },
    { name: 'a sixth day', days: Array(6).fill({}), expected: { sixth_day: 64150 } },
    { name: 'a seventh day', days: Array(7).fill({}), expected: { seventh_day: 128300 } },
    { name: 'a holiday', days: [{ date: '2027-01-18' }], expected: { holiday: 128300 } },
    { name: "last year's scale", days: [{ rateCents: 124600 }], expected: { below_scale: 3700 } },
  ])('suggests $expected for $name', ({ days, expected }) => {
    expect(getCentsById(buildUnionShoots(days))).toEqual(expected);
  });

  test.each([
    { name: 'exactly 12 hours of rest', days: [{ wrapTime: '19:00' }, {}] },
    { name: 'a forced call that is already added', days: [LATE_WRAP, { isForcedCall: true }] },
    {
      name: 'a short rest after a planned wrap',
      days: [{ ...LATE_WRAP, isWrapPlanned: true }, {}],
    },
    {
      name: 'a short rest after a canceled day',
      days: [{ ...LATE_WRAP, isCanceled: true, cancellationPayPct: 100 }, {}],
    },
    { name: "background's short rest", days: [LATE_WRAP, { roleType: 'background' }] },
    { name: 'six days with a paid day off', days: [{}, {}, { workType: 'idle' }, {}, {}, {}] },
    { name: 'an eighth day', days: Array(8).fill({}) },
    {
      name: 'a holiday under Standard rules',
      days: [{ date: '2027-01-18', contractType: 'standard' }],
    },
    { name: 'a flat fee below scale', days: [{ rateUnit: 'flat', rateCents: 10000 }] },
    { name: 'a holiday with invalid times', days: [{ date: '2027-01-18', wrapTime: '06:00' }] },
  ])('suggests nothing for $name', ({ days }) => {
    expect(getCentsById(buildUnionShoots(days))).toEqual({});
  });

  test('counts the rest in elapsed time when the clocks go forward', () => {
    const shoots = buildUnionShoots([{ wrapTime: '19:00' }, {}], '2027-03-13');

    expect(listLastDaySuggestions(shoots)).toMatchObject([{ values: { restMinutes: 660 } }]);
  });

  test('suggests only the holiday on a sixth day that is one', () => {
    const shoots = buildUnionShoots(Array(6).fill({}), '2027-01-13');

    expect(getCentsById(shoots)).toEqual({ holiday: 128300 });
  });

  test('omits a dismissed suggestion and keeps the others', () => {
    const shoots = buildUnionShoots([LATE_WRAP, { rateCents: 124600 }]);

    const centsById = getCentsById(shoots, { 1: { dismissedSuggestions: ['forced_call'] } });

    expect(centsById).toEqual({ below_scale: 3700 });
  });
});

describe('listPaySuggestions on a weekly rate', () => {
  test('suggests the missing days of a short period on its free weekdays', () => {
    const shoots = buildWeeklyShoots([{}, {}, { date: '2027-01-08' }]);

    expect(listLastDaySuggestions(shoots)).toMatchObject([
      { id: 'short_week', amountCents: 191400, idleDates: ['2027-01-06', '2027-01-07'] },
    ]);
  });

  test('counts a day that was canceled with pay toward the five', () => {
    const canceledDay = { isCanceled: true, cancellationPayPct: 100 };

    expect(getCentsById(buildWeeklyShoots([{}, {}, canceledDay, {}, {}]))).toEqual({});
  });

  test('omits a short period that was dismissed on another of its days', () => {
    const paychecks = { 0: { dismissedSuggestions: ['short_week'] } };

    expect(getCentsById(buildWeeklyShoots([{}, {}]), paychecks)).toEqual({});
  });

  test('suggests scale for the whole period', () => {
    const shoots = buildWeeklyShoots(Array(5).fill({ rateCents: 464600, wrapTime: '15:00' }));

    expect(getCentsById(shoots)).toEqual({ below_scale: 13900 });
  });
});
