import { calculateDistanceMiles } from '../../../../src/domain/zone/studioZone';
import losAngeles from '../../../../src/features/zone/maps/losAngeles.json';
import {
  projectCoordinates,
  unprojectPoint,
} from '../../../../src/features/zone/mapView/projection';
import { LOS_ANGELES_CENTER, OXNARD } from '../support';

describe('projectCoordinates', () => {
  test('preserves the great-circle distance from the origin', () => {
    const { x, y } = projectCoordinates(OXNARD, LOS_ANGELES_CENTER);

    expect(Math.hypot(x, y)).toBeCloseTo(calculateDistanceMiles(LOS_ANGELES_CENTER, OXNARD), 6);
  });

  test('agrees with the projection of the generated maps', () => {
    const sanDiego = losAngeles.cities.find(({ name }) => name === 'San Diego');

    const { x, y } = projectCoordinates({ lat: 32.7157, lng: -117.1647 }, losAngeles.center);

    expect(Math.hypot(x - sanDiego.x, y - sanDiego.y)).toBeLessThan(0.1);
  });
});

describe('unprojectPoint', () => {
  test('inverts projectCoordinates', () => {
    const point = projectCoordinates(OXNARD, LOS_ANGELES_CENTER);

    expect(unprojectPoint(point, LOS_ANGELES_CENTER)).toEqual({
      lat: expect.closeTo(OXNARD.lat, 6),
      lng: expect.closeTo(OXNARD.lng, 6),
    });
  });

  test('wraps a longitude beyond the antimeridian', () => {
    const { lng } = unprojectPoint({ x: 69.1, y: 0 }, { lat: 0, lng: 179.5 });

    expect(lng).toBeCloseTo(-179.5);
  });
});
