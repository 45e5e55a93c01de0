import { assertPermissionGranted, createFakePermission } from './permissions';

export function createFakeLocation(deviceStore) {
  return {
    ...createFakePermission(deviceStore, 'location'),
    async getCurrentCoordinates() {
      assertPermissionGranted(deviceStore, 'location');
      return deviceStore.getState().coordinates;
    },
  };
}
