import { appendItem } from './deviceStore';
import { createFakePermission } from './permissions';
import { createBufferedEmitter } from '../../src/services/createBufferedEmitter';

export function isDelivered(notification) {
  return notification.deliveryTimestamp <= Date.now();
}

/**
 * Records notifications. A delivered one stays in the list after `cancel`, with `isCanceled`
 * set, so that the list counts every time the user was alerted.
 */
export function createFakeNotifier(deviceStore) {
  const openEmitter = createBufferedEmitter();

  function cancelMatching(isMatch) {
    deviceStore.setState(({ notifications }) => ({
      notifications: notifications
        .filter((notification) => !isMatch(notification) || isDelivered(notification))
        .map((notification) =>
          isMatch(notification) ? { ...notification, isCanceled: true } : notification,
        ),
    }));
  }

  return {
    ...createFakePermission(deviceStore, 'notifications'),
    getExactAlarmPermission: createFakePermission(deviceStore, 'exactAlarms').getPermission,
    async openExactAlarmSettings() {
      appendItem(deviceStore, 'openedLinks', { type: 'alarmSettings' });
    },
    async schedule(id, date, { title, body, isExact }) {
      cancelMatching((notification) => notification.id === id);
      const deliveryTimestamp = Math.max(date.getTime(), Date.now());
      appendItem(deviceStore, 'notifications', {
        id,
        title,
        body,
        isExact,
        deliveryTimestamp,
        isCanceled: false,
      });
    },
    async listScheduledIds() {
      const { notifications } = deviceStore.getState();
      return notifications.filter((notification) => !isDelivered(notification)).map(({ id }) => id);
    },
    cancel: async (id) => cancelMatching((notification) => notification.id === id),
    cancelAll: async () => cancelMatching(() => true),
    onOpen: openEmitter.subscribe,
    simulateOpen: openEmitter.emit,
  };
}
