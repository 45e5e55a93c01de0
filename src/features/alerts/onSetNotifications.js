import isEqual from 'lodash.isequal';

import { selectDeviceValues } from '../../store/selectors';

// The device value that holds the last scheduled `{ timestamp, content }` by notification id. A
// logged notification whose time has passed, and that is neither shown nor pending, was dismissed.
const ON_SET_LOG = 'onSetNotifications';

/** Makes the next reconciliation show the notification `id` even if it is no longer displayed. */
export function clearOnSetEntry(actions, id) {
  return actions.setDeviceValue(ON_SET_LOG, id, null);
}

/**
 * Schedules or updates each on-set notification, except one that the actor dismissed.
 * @param {{ id: string, timestamp: number, content: object, isPaused: boolean }[]} notifications
 *   `isPaused` removes one until its shoot's "Still on set?" is answered.
 * @param {object} context See `applyNotificationPlan`.
 */
export async function applyOnSetNotifications(notifications, context) {
  const { store, actions, scheduler, now, displayedIds, pendingIds } = context;
  const log = selectDeviceValues(store.getState(), ON_SET_LOG);
  const retainedIds = new Set();
  for (const { id, timestamp, content, isPaused } of notifications) {
    const isDisplayed = displayedIds.includes(id);
    const wasDelivered = log[id]?.timestamp <= now && !pendingIds.includes(id);
    const isDismissed = timestamp <= now && wasDelivered && !isDisplayed;
    const isCurrent = isDisplayed && timestamp <= now && isEqual(log[id], { timestamp, content });
    if (isPaused && !isDismissed) {
      await scheduler.cancel(id);
      continue;
    }
    retainedIds.add(id);
    if (!isDismissed && !isCurrent) {
      await scheduler.schedule({ id, timestamp, content }, context);
      if (!isEqual(log[id], { timestamp, content })) {
        await actions.setDeviceValue(ON_SET_LOG, id, { timestamp, content });
      }
    }
  }
  for (const id of Object.keys(log).filter((loggedId) => !retainedIds.has(loggedId))) {
    await clearOnSetEntry(actions, id);
  }
}
