import { buildStandInWeek, buildWorkedDay } from './support';
import { buildExpectedChecks } from '../../../src/domain/payments/expectedChecks';
import { buildDay } from '../../support/factories';

function buildChecks(days, today = '2027-01-19') {
  return buildExpectedChecks(days, { delaySamples: new Map(), today });
}

describe('buildExpectedChecks', () => {
  test('makes one check of a week, expected 7 days after its last day', () => {
    expect(buildChecks(buildStandInWeek())).toMatchObject([
      { grossCents: 248125, expectedDate: '2027-01-15', overdueDate: '2027-01-30' },
    ]);
  });

  test('starts a new check on Monday', () => {
    const days = ['2027-01-04', '2027-01-10', '2027-01-11'].map((date) => buildWorkedDay(date));

    expect(buildChecks(days).map((check) => check.days.length)).toEqual([2, 1]);
  });

  test('keeps two productions of one week apart', () => {
    expect(buildChecks([buildWorkedDay('2027-01-11'), buildDay()])).toHaveLength(2);
  });

  test.each([
    { today: '2027-01-29', status: 'expected', daysLate: 0 },
    { today: '2027-01-30', status: 'overdue', daysLate: 1 },
  ])('is $status on $today', ({ today, ...expected }) => {
    expect(buildChecks(buildStandInWeek(), today)).toMatchObject([expected]);
  });

  test('applies the due days of one day to the whole check', () => {
    const days = [
      buildWorkedDay('2027-01-04'),
      buildWorkedDay('2027-01-05', { paycheck: { dueDays: 0 } }),
    ];

    expect(buildChecks(days)).toMatchObject([{ status: 'overdue', overdueDate: '2027-01-13' }]);
  });

  test.each([
    { date: '2027-01-12', expectedDate: '2027-01-12' },
    { date: '2027-01-13', expectedDate: '2027-01-20' },
  ])(
    'expects a shoot on $date by $expectedDate when January 12 was set by hand',
    ({ date, expectedDate }) => {
      const day = buildWorkedDay(date, { paycheck: { expectedDate: '2027-01-12' } });

      expect(buildChecks([day])).toMatchObject([{ expectedDate }]);
    },
  );

  test.each([
    { name: 'a day without a date', paycheck: null },
    { name: 'a day with an earlier date', paycheck: { expectedDate: '2027-01-12' } },
  ])('keeps the dates set by hand after adding $name', ({ paycheck }) => {
    const days = [
      buildWorkedDay('2027-01-04', { paycheck: { expectedDate: '2027-02-10', dueDays: 20 } }),
      buildWorkedDay('2027-01-05', { paycheck }),
    ];

    expect(buildChecks(days, '2027-02-01')).toMatchObject([
      { status: 'expected', expectedDate: '2027-02-10', overdueDate: '2027-03-03' },
    ]);
  });

  test.each([
    { today: '2027-01-15', isDelayed: false },
    { today: '2027-01-16', isDelayed: true },
    { today: '2027-01-30', isDelayed: false },
  ])('sets isDelayed to $isDelayed on $today', ({ today, isDelayed }) => {
    expect(buildChecks(buildStandInWeek(), today)).toMatchObject([{ isDelayed }]);
  });

  test('estimates a day without a wrap at its guarantee', () => {
    const day = buildWorkedDay('2027-01-04', { wrapTime: null });

    expect(buildChecks([day])).toMatchObject([{ grossCents: 100000, isEstimate: true }]);
  });
});
