import { useStore } from 'zustand';

import { useServices } from '../../src/context/ServicesContext';

/** Returns `[value, setValue]` for one field of dev/fakes/deviceStore.js. */
export function useDeviceField(name) {
  const { deviceStore } = useServices();
  const value = useStore(deviceStore, (state) => state[name]);
  return [value, (nextValue) => deviceStore.setState({ [name]: nextValue })];
}
