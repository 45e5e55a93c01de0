import { resolveTimeZone } from '../../../src/domain/shoots/shootLocation';

const SHOOT = { lat: 34.18, lng: -118.31, timeZone: 'America/Los_Angeles' };

describe('resolveTimeZone', () => {
  test.each([
    { location: 'in Manhattan', pin: { lat: 40.77, lng: -73.98 }, expected: 'America/New_York' },
    { location: 'at sea', pin: { lat: 34, lng: -140 }, expected: 'America/Los_Angeles' },
  ])('returns $expected for a pin moved $location', ({ pin, expected }) => {
    expect(resolveTimeZone(pin, SHOOT)).toBe(expected);
  });
});
