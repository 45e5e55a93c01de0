import { readJsonValue } from './storageValues';

/**
 * The stored state of one shoot's overdue alert.
 * @typedef {object} AlertEntry
 * @property {?string} notificationId Null once the notification is removed.
 * @property {?number} scheduledAt A timestamp, or null once it is known to be delivered.
 * @property {string} overdueDate The date that the alert is for.
 * @property {?string} [alertedDate] The previous alert's `overdueDate`, if the check was postponed.
 */

// Outside every account's keys, so that signing out and in does not repeat an alert. It holds only
// ids and dates.
export const ALERT_LOG_KEY = 'alertLog';

/** @returns {Promise<Object<string, AlertEntry>>} By shoot id. */
export async function readAlertLog(storage) {
  return (await readJsonValue(storage, ALERT_LOG_KEY)) ?? {};
}

export function writeAlertLog(storage, alertLog) {
  return storage.setMany({ [ALERT_LOG_KEY]: JSON.stringify(alertLog) });
}

export function deleteAlertLog(storage) {
  return storage.removeMany([ALERT_LOG_KEY]);
}
