import {
  formatClockRange,
  formatClockTime,
  formatFullDate,
  formatHours,
  formatLongDate,
  formatMonth,
  formatShortDate,
  formatShortMonth,
  formatWeekdayDate,
  splitDuration,
} from '../../src/domain/dateFormat';

describe('date and time formats', () => {
  test.each([
    { format: formatLongDate, value: '2027-01-19', expected: 'Tue, Jan 19, 2027' },
    { format: formatFullDate, value: '2027-01-24', expected: 'Sunday, January 24' },
    { format: formatWeekdayDate, value: '2027-01-19', expected: 'Tue, Jan 19' },
    { format: formatShortDate, value: '2027-12-01', expected: 'Dec 1' },
    { format: formatShortMonth, value: '2027-09', expected: 'Sep' },
    { format: formatClockTime, value: '00:05', expected: '12:05\u00a0AM' },
    { format: formatClockTime, value: '12:00', expected: '12:00\u00a0PM' },
    { format: formatClockTime, value: '19:30', expected: '7:30\u00a0PM' },
    { format: formatHours, value: 720, expected: '12.0' },
    { format: formatHours, value: 490, expected: '8.17' },
  ])('$format.name formats $value as $expected', ({ format, value, expected }) => {
    expect(format(value)).toBe(expected);
  });

  test.each([
    { format: formatShortDate, today: '2026-01-02', expected: 'Dec 30' },
    { format: formatShortDate, today: '2027-01-02', expected: 'Dec 30, 2026' },
    { format: formatMonth, today: '2026-01-02', expected: 'December' },
    { format: formatMonth, today: '2027-01-02', expected: 'December 2026' },
  ])('$format.name returns $expected when today is $today', ({ format, today, expected }) => {
    expect(format('2026-12-30', today)).toBe(expected);
  });

  test('formatClockRange states a shared meridiem once', () => {
    expect(formatClockRange('13:00', '13:30')).toBe('1:00 – 1:30\u00a0PM');
  });

  test('formatClockRange states both meridiems across midnight', () => {
    expect(formatClockRange('23:45', '00:15')).toBe('11:45\u00a0PM – 12:15\u00a0AM');
  });

  test('splitDuration returns hours and remaining minutes', () => {
    expect(splitDuration(612)).toEqual({ hours: 10, minutes: 12 });
  });
});
