import { buildScene } from '../../../../src/features/zone/mapView/scene';
import { RATES } from '../../../support/rates';
import { ATLANTA_ZONE, LOS_ANGELES_CENTER, SENOIA } from '../support';

describe('buildScene', () => {
  test.each(RATES.studioZones.filter(({ contractType }) => contractType === 'standard'))(
    'uses a bundled map centered on $id',
    (zone) => {
      expect(buildScene(zone, null).region.center).toEqual({ lat: zone.lat, lng: zone.lng });
    },
  );

  test('uses the bundled map that contains a custom zone', () => {
    const sanDiegoZone = { lat: 32.7157, lng: -117.1647, radiusMiles: 30 };

    expect(buildScene(sanDiegoZone, null).region.center).toEqual(LOS_ANGELES_CENTER);
  });

  test('has no region for a custom zone outside the bundled maps', () => {
    expect(buildScene(ATLANTA_ZONE, SENOIA).region).toBeNull();
  });
});
