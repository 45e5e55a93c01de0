import { getDirectionsDestination } from '../../../src/domain/shoots/directions';

const PIN = { lat: 34.1536, lng: -118.3371 };
const NO_PIN = { lat: null, lng: null };

describe('getDirectionsDestination', () => {
  test.each([
    { locationLabel: '4000 Warner Blvd', ...PIN, expected: '4000 Warner Blvd' },
    { locationLabel: 'Stage E, 34-12 36th St', ...PIN, expected: 'Stage E, 34-12 36th St' },
    { locationLabel: 'Stage 14, Burbank', ...PIN, expected: '34.1536,-118.3371' },
    { locationLabel: '', ...PIN, expected: '34.1536,-118.3371' },
    { locationLabel: 'Oxnard', ...NO_PIN, expected: 'Oxnard' },
    { locationLabel: '', ...NO_PIN, expected: null },
  ])('returns $expected for "$locationLabel" with lat $lat', ({ expected, ...shoot }) => {
    expect(getDirectionsDestination(shoot)).toBe(expected);
  });
});
