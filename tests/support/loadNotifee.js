import { NativeModules } from 'react-native';

import { fakeNotifeeModule } from './fakeNotifeeModule';

/** Loads Notifee's JavaScript over a fake native module, so that it validates every argument. */
export function loadNotifee() {
  NativeModules.NotifeeApiModule = fakeNotifeeModule;
  const notifeeModule = jest.requireActual('@notifee/react-native');
  const notifee = notifeeModule.default;
  Object.keys(notifee)
    .filter((name) => typeof notifee[name] === 'function')
    .forEach((name) => jest.spyOn(notifee, name));
  return notifeeModule;
}
