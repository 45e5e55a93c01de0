import {
  calculateDistanceMiles,
  calculateZoneFields,
  findNearestZone,
  listStudioZones,
} from '../../../src/domain/zone/studioZone';
import { RATES } from '../../support/rates';

const LOS_ANGELES = { lat: 34.0758, lng: -118.3766 };
const NEW_YORK = { lat: 40.7681, lng: -73.9819 };
const ATLANTA = { lat: 33.749, lng: -84.388 };
const MILES_PER_DEGREE = (3958.8 * Math.PI) / 180;
const STANDARD_ZONES = listStudioZones(RATES, 'standard');
const NO_ZONE = { inZone: null, milesOutside: null };

function moveNorth({ lat, lng }, miles) {
  return { lat: lat + miles / MILES_PER_DEGREE, lng };
}

describe('calculateDistanceMiles', () => {
  test('follows the great circle across the antimeridian', () => {
    const miles = calculateDistanceMiles({ lat: 45, lng: 135 }, { lat: 45, lng: -135 });

    expect(miles).toBeCloseTo(60 * MILES_PER_DEGREE);
  });
});

describe('calculateZoneFields', () => {
  test.each([
    { miles: 0, expected: { inZone: true, milesOutside: 0 } },
    { miles: 30.04, expected: { inZone: true, milesOutside: 0 } },
    { miles: 30.06, expected: { inZone: false, milesOutside: 0.1 } },
    { miles: 42, expected: { inZone: false, milesOutside: 12 } },
    { miles: 199.9, expected: { inZone: false, milesOutside: 169.9 } },
    { miles: 200.1, expected: NO_ZONE },
  ])('returns $expected at $miles miles from the center', ({ miles, expected }) => {
    expect(calculateZoneFields(moveNorth(LOS_ANGELES, miles), STANDARD_ZONES)).toEqual(expected);
  });

  test.each([
    { contractType: 'standard', expected: 0 },
    { contractType: 'sag_aftra', expected: 2 },
  ])(
    'is $expected miles outside at 10 miles from New York under $contractType',
    ({ contractType, expected }) => {
      const zones = listStudioZones(RATES, contractType);

      expect(calculateZoneFields(moveNorth(NEW_YORK, 10), zones).milesOutside).toBe(expected);
    },
  );

  test('returns nulls in Atlanta with no custom zone', () => {
    expect(calculateZoneFields(ATLANTA, STANDARD_ZONES)).toEqual(NO_ZONE);
  });

  test('returns nulls without coordinates', () => {
    expect(calculateZoneFields({ lat: null, lng: null }, STANDARD_ZONES)).toEqual(NO_ZONE);
  });

  test('measures from a custom zone', () => {
    const zones = listStudioZones(RATES, 'standard', [{ ...ATLANTA, radiusMiles: 25 }]);

    expect(calculateZoneFields(moveNorth(ATLANTA, 30), zones).milesOutside).toBe(5);
  });

  test('is inside a zone although the center of another is nearer', () => {
    const smallZone = { ...moveNorth(LOS_ANGELES, 35), radiusMiles: 2 };
    const zones = listStudioZones(RATES, 'standard', [smallZone]);

    expect(calculateZoneFields(moveNorth(LOS_ANGELES, 25), zones).inZone).toBe(true);
  });

  test('measures to the nearest boundary although the center of another zone is nearer', () => {
    const smallZone = { ...moveNorth(LOS_ANGELES, 50), radiusMiles: 5 };
    const zones = listStudioZones(RATES, 'standard', [smallZone]);

    expect(calculateZoneFields(moveNorth(LOS_ANGELES, 34), zones).milesOutside).toBe(4);
  });

  test('ignores the nearer boundary of a zone whose center is out of range', () => {
    const zones = [
      { ...moveNorth(ATLANTA, 205), radiusMiles: 200 },
      { ...moveNorth(ATLANTA, -50), radiusMiles: 30 },
    ];

    expect(calculateZoneFields(ATLANTA, zones).milesOutside).toBe(20);
  });
});

describe('findNearestZone', () => {
  test.each([
    { radiusMiles: 10, expected: 'los_angeles' },
    { radiusMiles: 30, expected: 'custom' },
    { radiusMiles: 40, expected: 'custom' },
  ])(
    'returns $expected inside a concentric custom zone of $radiusMiles miles',
    ({ radiusMiles, expected }) => {
      const zones = listStudioZones(RATES, 'standard', [
        { id: 'custom', ...LOS_ANGELES, radiusMiles },
      ]);

      expect(findNearestZone(LOS_ANGELES, zones).id).toBe(expected);
    },
  );
});
