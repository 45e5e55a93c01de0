import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { createPermission } from './permissions';

// An approximate location is off by a mile or more, which would change the mileage pay.
const MAX_ERROR_METERS = 500;

export const location = {
  ...createPermission({
    getResponse: getForegroundPermissionsAsync,
    requestResponse: requestForegroundPermissionsAsync,
  }),
  async getCurrentCoordinates() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    if (coords.accuracy > MAX_ERROR_METERS) {
      throw new Error(
        `Location accuracy must be within ${MAX_ERROR_METERS} m, received ${coords.accuracy} m`,
      );
    }
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
