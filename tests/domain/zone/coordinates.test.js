import { formatCoordinates, parseCoordinates } from '../../../src/domain/zone/coordinates';

describe('parseCoordinates', () => {
  test.each([
    '34.17, -119.11',
    '34.17 -119.11',
    '34.17,-119.11',
    '34.17° N, 119.11° W',
    '34.17n 119.11w',
    '119.11 W, 34.17 N',
    ' (34.17, −119.11)\n',
    '34,17; -119,11',
    '34,17° N, 119,11° W',
    `34°10'12.0"N 119°06'36.0"W`,
    '34° 10′ 12″ N, 119° 6′ 36″ W',
    `34°10'12''N 119°06'36''W`,
    'N34.17 W119.11',
    'n 34.17°, w 119.11°',
    'W119.11 N34.17',
    `N34°10'12" W119°6'36"`,
    'N 34° 10.200 W 119° 06.600',
    '３４．１７，－１１９．１１',
  ])('parses %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ coordinates: { lat: 34.17, lng: -119.11 } });
  });

  test('parses whole degrees with leading hemispheres', () => {
    expect(parseCoordinates('N34° W118°')).toEqual({ coordinates: { lat: 34, lng: -118 } });
  });

  test.each([
    '',
    '34.17',
    '34,17',
    'Oxnard',
    '1, 2, 3',
    '1e1, 5',
    '34 N, 35 S',
    'N34 S35',
    'N34 W118 E',
    'New York',
    '-34 N, 119 W',
    `34°70' N, 119°0' W`,
  ])('returns invalid_coordinates for %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ error: 'invalid_coordinates' });
  });

  test.each([
    { text: '91, -119.11', error: 'latitude_out_of_range' },
    { text: '34.17, -181', error: 'longitude_out_of_range' },
  ])('returns $error for $text', ({ text, error }) => {
    expect(parseCoordinates(text)).toEqual({ error });
  });
});

describe('formatCoordinates', () => {
  test('keeps at most six decimal digits', () => {
    expect(formatCoordinates({ lat: 34.17, lng: -119.123456789 })).toBe('34.17, -119.123457');
  });
});
