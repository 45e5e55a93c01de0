import { parseJson } from '../api/parseJson';

/**
 * What a device remembers of a day's overdue alert.
 * @typedef {object} AlertEntry
 * @property {?string} notificationId Null once the notification is removed.
 * @property {?number} scheduledAt A timestamp, or null once it is known to be delivered.
 * @property {string} overdueDate The date that the alert is for.
 * @property {?string} [alertedDate] That of the previous alert, for a postponed check.
 */

// Outside every account's keys, so that signing out and in does not repeat an alert. It holds only
// ids and dates.
export const ALERT_LOG_KEY = 'alertLog';

/** @returns {Promise<Object<string, AlertEntry>>} By shoot id. */
export async function readAlertLog(storage) {
  const values = await storage.getMany([ALERT_LOG_KEY]);
  return parseJson(values[ALERT_LOG_KEY]) ?? {};
}

export function writeAlertLog(storage, alertLog) {
  return storage.setMany({ [ALERT_LOG_KEY]: JSON.stringify(alertLog) });
}

export function deleteAlertLog(storage) {
  return storage.removeMany([ALERT_LOG_KEY]);
}
