import { getCalendars } from 'expo-localization';

import { getTimeZone } from '../../src/services/getTimeZone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function readTimeZones(deviceTimeZones) {
  return deviceTimeZones.map((timeZone) => {
    getCalendars.mockReturnValue([{ timeZone }]);
    return getTimeZone();
  });
}

describe('getTimeZone', () => {
  test('follows a change of the device time zone', () => {
    const timeZones = ['America/Los_Angeles', 'America/New_York'];

    expect(readTimeZones(timeZones)).toEqual(timeZones);
  });

  test('returns the canonical name of an alias', () => {
    expect(readTimeZones(['US/Central'])).toEqual(['America/Chicago']);
  });

  test('creates one default formatter for each new time zone', () => {
    jest.spyOn(Intl, 'DateTimeFormat');

    readTimeZones(['US/Pacific', 'US/Pacific', 'US/Eastern']);

    expect(Intl.DateTimeFormat.mock.calls).toEqual([[], []]);
  });
});
