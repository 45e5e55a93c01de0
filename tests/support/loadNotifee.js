import { NativeModules } from 'react-native';

const NATIVE_METHOD_NAMES = [
  'addListener',
  'cancelAllNotificationsWithIds',
  'cancelTriggerNotification',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'removeListeners',
];

/** Loads Notifee's JavaScript over a fake native module, so that it validates every argument. */
export function loadNotifee() {
  NativeModules.NotifeeApiModule = Object.fromEntries(
    NATIVE_METHOD_NAMES.map((name) => [name, async () => {}]),
  );
  const notifeeModule = jest.requireActual('@notifee/react-native');
  const notifee = notifeeModule.default;
  Object.keys(notifee)
    .filter((name) => typeof notifee[name] === 'function')
    .forEach((name) => jest.spyOn(notifee, name));
  return notifeeModule;
}
