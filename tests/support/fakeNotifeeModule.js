import { Platform } from 'react-native';

import { getClockTimeInZone, getDateInZone, getTimestamp } from '../../src/domain/dates';

const triggersById = new Map();
const displayedById = new Map();
let categories = [];
let timeZone = 'America/Los_Angeles';

/** iOS keeps a trigger's local date and time without a zone (NotifeeCoreUtil.m). */
function getDeliveryTimestamp({ timestamp, date, clockTime }) {
  return Platform.OS === 'ios' ? getTimestamp(date, clockTime, timeZone) : timestamp;
}

function deliverDueTriggers() {
  for (const [id, trigger] of triggersById) {
    if (getDeliveryTimestamp(trigger) <= Date.now()) {
      triggersById.delete(id);
      displayedById.set(id, trigger.notification);
    }
  }
}

function cancelNotification(id) {
  deliverDueTriggers();
  triggersById.delete(id);
  displayedById.delete(id);
}

/** The operating system's side of `fakeNotifeeModule`. */
export const notificationCenter = {
  reset() {
    triggersById.clear();
    displayedById.clear();
    categories = [];
    timeZone = 'America/Los_Angeles';
  },
  getTimeZone: () => timeZone,
  setTimeZone(nextTimeZone) {
    timeZone = nextTimeZone;
  },
  listDisplayed() {
    deliverDueTriggers();
    return [...displayedById.values()];
  },
  /** Returns the delivery timestamp of the pending notification `title`, or undefined. */
  findDeliveryTimestamp(title) {
    deliverDueTriggers();
    const trigger = [...triggersById.values()].find((item) => item.notification.title === title);
    return trigger && getDeliveryTimestamp(trigger);
  },
  /** Returns the `{ id, title }` of each button that the system draws on `notification`. */
  listButtons({ ios, android }) {
    return Platform.OS === 'ios'
      ? (categories.find(({ id }) => id === ios.categoryId)?.actions ?? [])
      : (android.actions ?? []).map(({ title, pressAction }) => ({ id: pressAction.id, title }));
  },
  removeDisplayed: (id) => displayedById.delete(id),
};

export const fakeNotifeeModule = {
  addListener() {},
  removeListeners() {},
  async createChannel() {},
  getInitialNotification: async () => null,
  getNotificationSettings: async () => ({ authorizationStatus: 1, android: { alarm: 1 } }),
  async setNotificationCategories(nextCategories) {
    categories = nextCategories;
  },
  async displayNotification(notification) {
    displayedById.set(notification.id, notification);
  },
  async createTriggerNotification(notification, { timestamp }) {
    const date = getDateInZone(timestamp, timeZone);
    const clockTime = getClockTimeInZone(timestamp, timeZone);
    triggersById.set(notification.id, { notification, timestamp, date, clockTime });
  },
  async getTriggerNotificationIds() {
    deliverDueTriggers();
    return [...triggersById.keys()];
  },
  getDisplayedNotifications: async () =>
    notificationCenter
      .listDisplayed()
      .map((notification) => ({ id: notification.id, notification })),
  cancelNotification: async (id) => cancelNotification(id),
  cancelTriggerNotification: async (id) => triggersById.delete(id),
  // Android's method for one or several ids. `type` 2 selects only triggers.
  cancelAllNotificationsWithIds: async (ids, type) =>
    ids.forEach((id) => (type === 2 ? triggersById.delete(id) : cancelNotification(id))),
  async cancelAllNotifications() {
    triggersById.clear();
    displayedById.clear();
  },
};
