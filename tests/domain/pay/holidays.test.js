import { addDays } from '../../../src/domain/dates';
import { addBusinessDays, countBusinessDays, findHoliday } from '../../../src/domain/pay/holidays';

describe('findHoliday', () => {
  test('finds the holidays of 2027, each moved off a weekend', () => {
    const dates = Array.from({ length: 365 }, (_item, index) => addDays('2027-01-01', index));

    const holidays = dates
      .filter((date) => findHoliday(date))
      .map((date) => [date.slice(5), findHoliday(date)]);

    expect(Object.fromEntries(holidays)).toEqual({
      '01-01': 'new_years_day',
      '01-18': 'martin_luther_king_day',
      '02-15': 'presidents_day',
      '03-26': 'good_friday',
      '05-31': 'memorial_day',
      '06-18': 'juneteenth',
      '07-05': 'independence_day',
      '09-06': 'labor_day',
      '11-25': 'thanksgiving',
      '11-26': 'day_after_thanksgiving',
      '12-24': 'christmas',
      '12-31': 'new_years_day',
    });
  });

  test.each(['2008-03-21', '2024-03-29', '2025-04-18', '2026-04-03', '2038-04-23', '2049-04-16'])(
    'finds Good Friday on %s',
    (date) => {
      expect(findHoliday(date)).toBe('good_friday');
    },
  );
});

describe('addBusinessDays', () => {
  test('skips a weekend and a holiday', () => {
    expect(addBusinessDays('2027-01-12', 5)).toBe('2027-01-20');
  });
});

describe('countBusinessDays', () => {
  test('counts the last date but not the first', () => {
    expect(countBusinessDays('2027-01-11', '2027-01-22')).toBe(8);
  });

  test('returns 0 when throughDate is earlier', () => {
    expect(countBusinessDays('2027-01-22', '2027-01-11')).toBe(0);
  });
});
