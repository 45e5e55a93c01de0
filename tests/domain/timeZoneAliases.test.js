import { getDateInZone, getTimestamp, isKnownTimeZone } from '../../src/domain/dates';
import { getDayPay } from '../../src/domain/pay/dayPay';
import { buildShoot, buildWrappedShoot } from '../support/factories';

const { DateTimeFormat } = Intl;
const ACCEPTED_TIME_ZONES = [
  'America/Indiana/Indianapolis',
  'America/Los_Angeles',
  'America/New_York',
  'America/Phoenix',
  'America/Toronto',
  'Asia/Calcutta',
  'UTC',
];

beforeAll(() => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone && !ACCEPTED_TIME_ZONES.includes(options.timeZone)) {
      throw new RangeError(`Unsupported timeZone ${options.timeZone}`);
    }
    return new DateTimeFormat(locale, options);
  });
});

describe('with an Intl that rejects aliases', () => {
  test.each([
    { timeZone: 'US/Pacific', offset: '-07:00' },
    { timeZone: 'US/Eastern', offset: '-04:00' },
    { timeZone: 'US/Arizona', offset: '-07:00' },
    { timeZone: 'EST5EDT', offset: '-04:00' },
    { timeZone: 'Canada/Eastern', offset: '-04:00' },
    { timeZone: 'America/Indianapolis', offset: '-04:00' },
    { timeZone: 'Asia/Kolkata', offset: '+05:30' },
    { timeZone: 'Etc/UTC', offset: 'Z' },
  ])('getTimestamp reads a July time in $timeZone at offset $offset', ({ timeZone, offset }) => {
    expect(getTimestamp('2026-07-01', '07:00', timeZone)).toBe(
      Date.parse(`2026-07-01T07:00${offset}`),
    );
  });

  test('getDateInZone returns the local date in US/Pacific', () => {
    expect(getDateInZone(Date.parse('2027-01-20T07:59Z'), 'US/Pacific')).toBe('2027-01-19');
  });

  test('getDayPay pays the overtime of a day in US/Pacific', () => {
    const shoot = buildWrappedShoot({ timeZone: 'US/Pacific' });

    expect(getDayPay({ shoot })).toMatchObject({ basis: 'actual', grossCents: 175000 });
  });

  test('getDayPay counts the repeated hour of a night in US/Pacific', () => {
    const times = { date: '2026-10-31', callTime: '20:00', wrapTime: '04:00', wrapsNextDay: true };
    const shoot = buildShoot({ ...times, mealBreaks: [], timeZone: 'US/Pacific' });

    expect(getDayPay({ shoot }).workedMinutes).toBe(9 * 60);
  });

  test('isKnownTimeZone returns false for a rejected name that is not listed', () => {
    expect(isKnownTimeZone('Navajo')).toBe(false);
  });
});
