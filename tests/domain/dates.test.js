import { Settings } from 'luxon';

import {
  addClockMinutes,
  addDays,
  addMonths,
  countClockMinutes,
  countDaysBetween,
  getClockTimeInZone,
  getDateInZone,
  getTimestamp,
  getWeekStart,
  isNearOffsetChange,
} from '../../src/domain/dates';

const LOS_ANGELES = 'America/Los_Angeles';

describe('calendar arithmetic', () => {
  test('addDays includes a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  test('countDaysBetween counts whole days across a clock change', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  test('addMonths subtracts across a year boundary', () => {
    expect(addMonths('2027-01', -2)).toBe('2026-11');
  });

  test.each(['2027-01-18', '2027-01-24'])('getWeekStart returns the Monday for %s', (date) => {
    expect(getWeekStart(date)).toBe('2027-01-18');
  });
});

describe('clock arithmetic', () => {
  test('addClockMinutes adds across midnight', () => {
    expect(addClockMinutes('23:45', 30)).toBe('00:15');
  });

  test('addClockMinutes subtracts across midnight', () => {
    expect(addClockMinutes('00:15', -30)).toBe('23:45');
  });

  test('countClockMinutes counts across midnight', () => {
    expect(countClockMinutes('23:45', '00:15')).toBe(30);
  });
});

describe('time zones', () => {
  test('getDateInZone returns the local date when UTC is a day ahead', () => {
    expect(getDateInZone(Date.parse('2027-01-13T07:59Z'), LOS_ANGELES)).toBe('2027-01-12');
  });

  test('getClockTimeInZone returns 00:00 at local midnight', () => {
    expect(getClockTimeInZone(Date.parse('2027-01-13T08:00Z'), LOS_ANGELES)).toBe('00:00');
  });

  test.each(['2027-01-15', '2027-07-15'])(
    'getTimestamp resolves a repeated time to its first occurrence when today is %s',
    (today) => {
      jest.setSystemTime(Date.parse(today));
      Settings.resetCaches();

      expect(getTimestamp('2027-11-07', '01:30', LOS_ANGELES)).toBe(
        Date.parse('2027-11-07T01:30-07:00'),
      );
    },
  );

  test('getTimestamp moves a skipped time forward an hour', () => {
    expect(getTimestamp('2027-03-14', '02:30', LOS_ANGELES)).toBe(
      Date.parse('2027-03-14T03:30-07:00'),
    );
  });

  test('getTimestamp throws for an unknown zone', () => {
    expect(() => getTimestamp('2027-01-12', '07:00', 'Nowhere/City')).toThrow('Nowhere/City');
  });
});

describe('isNearOffsetChange', () => {
  test('is true only from two days before each transition through the day after it', () => {
    const dates = Array.from({ length: 365 }, (_date, index) => addDays('2027-01-01', index));

    expect(dates.filter((date) => isNearOffsetChange(date, 'America/Los_Angeles'))).toEqual([
      ...['2027-03-12', '2027-03-13', '2027-03-14', '2027-03-15'],
      ...['2027-11-05', '2027-11-06', '2027-11-07', '2027-11-08'],
    ]);
  });

  test('does not reuse the offsets of another zone', () => {
    isNearOffsetChange('2027-03-14', 'America/Denver');

    expect(isNearOffsetChange('2027-03-14', 'America/Phoenix')).toBe(false);
  });
});
