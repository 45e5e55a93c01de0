import { getCurrentPositionAsync } from 'expo-location';

import { location } from '../../src/services/location';

jest.mock('expo-location');

function setPosition({ accuracy }) {
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 34.17, longitude: -119.11, accuracy },
  });
}

describe('location.getCurrentCoordinates', () => {
  test('returns the coordinates of a precise position', async () => {
    setPosition({ accuracy: 20 });

    expect(await location.getCurrentCoordinates()).toEqual({ lat: 34.17, lng: -119.11 });
  });

  test('rejects an approximate position', async () => {
    setPosition({ accuracy: 2000 });

    await expect(location.getCurrentCoordinates()).rejects.toThrow('received 2000 m');
  });
});
