import { createDayMatcher } from '../../src/common/shoots/shootSearch';
import { buildDay } from '../support/factories';

const DAYS = ['2026-01-05', '2026-12-15', '2027-01-05', '2027-01-15', '2027-05-09'].map((date) =>
  buildDay({ shoot: { date, locationLabel: 'Stage 5' } }),
);

describe('createDayMatcher', () => {
  test.each([
    { query: 'dec', expectedDates: ['2026-12-15'] },
    { query: 'jan 5', expectedDates: ['2026-01-05', '2027-01-05'] },
    { query: 'January 5th', expectedDates: ['2026-01-05', '2027-01-05'] },
    { query: 'Tue, Jan 5, 2027', expectedDates: ['2027-01-05'] },
    { query: 'Jan 15–18', expectedDates: ['2027-01-15'] },
    { query: '1/5/2026', expectedDates: ['2026-01-05'] },
    { query: 'harbor stage 5 jan 15', expectedDates: ['2027-01-15'] },
    { query: '15 dec', expectedDates: ['2026-12-15'] },
    { query: '5 dec', expectedDates: [] },
    { query: 'stage 5 dec 15', expectedDates: ['2026-12-15'] },
    { query: '2026-12-15', expectedDates: ['2026-12-15'] },
    { query: '2027-01', expectedDates: ['2027-01-05', '2027-01-15'] },
    { query: '12/2026', expectedDates: ['2026-12-15'] },
    { query: '1/5/27', expectedDates: ['2027-01-05'] },
    { query: 'friday', expectedDates: ['2027-01-15'] },
    { query: 'may 20', expectedDates: [] },
    { query: 'western jan 5', expectedDates: [] },
  ])('finds $expectedDates for "$query"', ({ query, expectedDates }) => {
    const dates = DAYS.filter(createDayMatcher(query)).map(({ shoot }) => shoot.date);

    expect(dates).toEqual(expectedDates);
  });

  test('finds a day by its kind', () => {
    const fitting = buildDay({ shoot: { workType: 'fitting' } });

    expect([...DAYS, fitting].filter(createDayMatcher('fitting'))).toEqual([fitting]);
  });

  test('finds a title that reads like a date', () => {
    const day = buildDay({ production: { title: 'September 5' } });

    expect(createDayMatcher('september 5')(day)).toBe(true);
  });
});
