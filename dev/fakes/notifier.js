import { appendItem } from './deviceStore';
import { createFakePermission } from './permissions';
import { createBufferedEmitter } from '../../src/services/createBufferedEmitter';

export function isDelivered(notification) {
  return notification.deliveryTimestamp <= Date.now();
}

export function isDisplayed(notification) {
  return isDelivered(notification) && !notification.isCanceled;
}

/**
 * Records notifications. A delivered one stays in the list after `cancel`, with `isCanceled`
 * set, so that the list counts every time the user was alerted.
 */
export function createFakeNotifier(deviceStore) {
  const openEmitter = createBufferedEmitter();
  let handlePress = null;

  function cancelMatching(isMatch) {
    deviceStore.setState(({ notifications }) => ({
      notifications: notifications
        .filter((notification) => !isMatch(notification) || isDelivered(notification))
        .map((notification) =>
          isMatch(notification) ? { ...notification, isCanceled: true } : notification,
        ),
    }));
  }

  const cancel = async (id) => cancelMatching((notification) => notification.id === id);

  /** Presses a button of `notification`, or its body if `buttonId` is null. Either removes it. */
  async function simulatePress({ id, pressData }, buttonId) {
    await cancel(id);
    if (buttonId === null) {
      openEmitter.emit(id);
    }
    if (pressData) {
      await handlePress({ ...pressData, notificationId: id, buttonId });
    }
  }

  return {
    ...createFakePermission(deviceStore, 'notifications'),
    getExactAlarmPermission: createFakePermission(deviceStore, 'exactAlarms').getPermission,
    async openExactAlarmSettings() {
      appendItem(deviceStore, 'openedLinks', { type: 'alarmSettings' });
    },
    async schedule(id, date, { title, body, isExact, category, pressData }) {
      cancelMatching((notification) => notification.id === id);
      const deliveryTimestamp = Math.max(date.getTime(), Date.now());
      appendItem(deviceStore, 'notifications', {
        id,
        title,
        body,
        isExact,
        category,
        pressData,
        deliveryTimestamp,
        isCanceled: false,
      });
    },
    async listScheduledIds() {
      const { notifications } = deviceStore.getState();
      return notifications.filter((notification) => !isDelivered(notification)).map(({ id }) => id);
    },
    async listDisplayedIds() {
      const { notifications } = deviceStore.getState();
      return notifications.filter(isDisplayed).map(({ id }) => id);
    },
    setPressHandler(handler) {
      handlePress = handler;
    },
    cancel,
    cancelAll: async () => cancelMatching(() => true),
    onOpen: openEmitter.subscribe,
    simulatePress,
    simulateOpen: openEmitter.emit,
  };
}
