import { parseCoordinates } from '../../../src/domain/zone/coordinates';

const GOOGLE = 'https://www.google.com/maps';
const APPLE = 'https://maps.apple.com';

// The set is at 34.1, -118.3. Any other pair is a view's center, an origin or an earlier search.
describe('parseCoordinates with a link', () => {
  test.each([
    'https://maps.google.com/?q=34.1,-118.3',
    'https://maps.google.com?q=34.1000000,-118.3000000&entry=gps&g_st=ic',
    'maps.google.com/maps?q=loc:34.1+-118.3',
    'https://maps.google.com/?q=34.1, -118.3',
    'https://maps.google.com/maps?ll=35,-119&q=34.1,-118.3+(Base+camp)',
    'https://maps.google.co.uk/maps?q=Crew+parking@34.1,-118.3',
    'https://maps.google.com/?q=N34.1+W118.3',
    'https://maps.google.com/?saddr=35,-119&daddr=34.1,-118.3',
    'HTTPS://MAPS.GOOGLE.COM/?Q=34.1,-118.3',
    `${GOOGLE}/@34.1,-118.3,15z`,
    `${GOOGLE}/@?api=1&map_action=pano&viewpoint=34.1%2C-118.3`,
    `${GOOGLE}/search/?api=1&query=34.1%2C-118.3`,
    `${GOOGLE}/search/34.1,+-118.3?entry=tts`,
    `${GOOGLE}/place/34%C2%B006'00.0%22N+118%C2%B018'00.0%22W/@35,-119,17z`,
    `${GOOGLE}/place/Stage+4/@35,-119,17z/data=!4m6!3m5!1s0x80:0x1f!8m2!3d34.1!4d-118.3!16s%2Fg`,
    `${GOOGLE}/place/Stage+4/data=!4m14!1m7!8m2!3d35!4d-119!3m5!8m2!3d34.1!4d-118.3`,
    `${GOOGLE}/dir/35,-119/34.1,-118.3/@34.5,-118.6,9z/data=!3m1!4b1`,
    `${GOOGLE}/dir//34.1,-118.3`,
    `${GOOGLE}/dir/?api=1&origin=35,-119&destination=34.1,-118.3`,
    `${GOOGLE}/dir/Home/Set/@34.5,-118.6,9z/data=!1s0x1!2m2!1d-119!2d35!1s0x2!2m2!1d-118.3!2d34.1`,
    `${GOOGLE}/embed?pb=!1m18!1m12!1m3!1d3303.6!2d-118.3!3d34.1!2m3`,
    `${APPLE}/?ll=34.1,-118.3`,
    `${APPLE}/?address=100%20Main%20St,%20CA&auid=12&ll=34.100000,-118.300000&q=Dropped%20Pin`,
    `${APPLE}/?q=34.1,-118.3&sll=35,-119`,
    `${APPLE}/?ll=34.1,-118.3&q=Caf%C3%`,
    `${APPLE}/place?address=100%20Main%20St&coordinate=34.1%2C-118.3&name=Marked%20Location`,
    `${APPLE}/frame?center=34.1%2C-118.3&span=0.01%2C0.02`,
    `${APPLE}/directions?source=35,-119&destination=34.1,-118.3`,
    'maps://?ll=34.1,-118.3',
    'geo:34.1,-118.3?z=17',
    'geo:0,0?q=34.1,-118.3(Set)',
    `Dropped Pin\n${APPLE}/?ll=34.1,-118.3\n`,
    `Park here: ${APPLE}/?ll=34.1,-118.3. Call is at 6.`,
    `Lot B (${APPLE}/?ll=34.1,-118.3)`,
    `34°06'00.0"N 118°18'00.0"W\nhttps://maps.app.goo.gl/Ab12`,
  ])('returns the set for %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ coordinates: { lat: 34.1, lng: -118.3 } });
  });

  test('reads the comma between whole degrees as a separator', () => {
    expect(parseCoordinates(`${APPLE}/?ll=48,2`)).toEqual({ coordinates: { lat: 48, lng: 2 } });
  });

  test.each([
    'https://maps.app.goo.gl/Ab12?g_st=ic',
    'goo.gl/maps/Ab12',
    'https://share.google/Ab12',
    'Stage 4\nhttps://maps.apple/p/Ab12.cD',
  ])('returns short_link for %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ error: 'short_link' });
  });

  test.each([
    'https://maps.google.com/?q=100+Main+St,+Burbank',
    'https://maps.google.com/?cid=2131295845',
    `${APPLE}/place?place-id=I1E409`,
    `${APPLE}/?q=Coffee&sll=35,-119`,
    `${APPLE}/?saddr=35,-119&daddr=Stage+4&ll=35,-119`,
    `${GOOGLE}/dir/35,-119/Stage+4/@34.5,-118.6,9z`,
    `${GOOGLE}/dir/35,-119//@35,-119,9z`,
    `${GOOGLE}/dir/Home/Set/data=!1s0x1!2m2!1d-119!2d35!1m2!1m1!1s0x2`,
    'geo:0,0?q=Stage+4',
  ])('returns link_without_coordinates for %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ error: 'link_without_coordinates' });
  });

  test('returns latitude_out_of_range for swapped coordinates', () => {
    expect(parseCoordinates(`${APPLE}/?ll=-118.3,34.1`)).toEqual({
      error: 'latitude_out_of_range',
    });
  });
});
