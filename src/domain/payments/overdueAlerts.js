import isEqual from 'lodash.isequal';

import { isOwed } from './owedPay';
import { getOverdueDate } from './paycheckStatus';
import { compareStrings, groupBy } from '../collections';
import { addDays, getClockTimeInZone, getDateInZone, getTimestamp } from '../dates';

const ALERT_TIME = '09:00';
const MAX_SEPARATE_ALERT_COUNT = 3;
// iOS keeps only 64 pending notifications.
const MAX_NOTIFICATION_COUNT = 50;
const SUMMARY_ID_PREFIX = 'summary_';

/**
 * What one device stores about a paycheck's alert, which counts as delivered once
 * `alertScheduledAt` is past. `notificationId` is null after the notification is removed.
 * @typedef {{ alertScheduledAt: string, overdueDate: string, notificationId: ?string }} Alert
 */

/** A notification id that is not a summary's is a paycheck id. */
export function isSummaryNotificationId(notificationId) {
  return notificationId.startsWith(SUMMARY_ID_PREFIX);
}

/** Returns the latest date whose alert time has passed. */
function getLastAlertDate(now, timeZone) {
  const today = getDateInZone(now, timeZone);
  return getClockTimeInZone(now, timeZone) >= ALERT_TIME ? today : addDays(today, -1);
}

/** Separates the stored alerts that stay from the paychecks whose alert is still to come. */
function partitionAlerts(rows, storedAlerts, { now, lastAlertDate }) {
  const keptAlerts = {};
  const pendingPaychecks = [];
  for (const row of rows.filter(({ paycheck }) => paycheck)) {
    const { id } = row.paycheck;
    const alert = storedAlerts[id];
    const isDelivered = Boolean(alert) && Date.parse(alert.alertScheduledAt) <= now;
    if (!isOwed(row)) {
      // Kept so that undoing a payment or a cancellation does not alert again.
      if (isDelivered) {
        keptAlerts[id] = { ...alert, notificationId: null };
      }
      continue;
    }
    const overdueDate = getOverdueDate(row.paycheck);
    const isPast = overdueDate <= lastAlertDate;
    const isSameDate = alert?.overdueDate === overdueDate;
    const isKept = isPast ? isDelivered || isSameDate : isDelivered && isSameDate;
    if (isKept) {
      keptAlerts[id] = alert;
    } else {
      pendingPaychecks.push({ id, overdueDate, isPast });
    }
  }
  return { keptAlerts, pendingPaychecks };
}

function buildNotifications(pendingPaychecks, { now, timeZone }) {
  const earliestFirst = [...pendingPaychecks].sort((first, second) =>
    compareStrings(first.overdueDate, second.overdueDate),
  );
  const groups = groupBy(earliestFirst, ({ isPast, overdueDate }) => (isPast ? null : overdueDate));
  return [...groups]
    .slice(0, MAX_NOTIFICATION_COUNT)
    .flatMap(([date, paychecks]) => {
      const timestamp = date === null ? now : getTimestamp(date, ALERT_TIME, timeZone);
      const paycheckIds = paychecks.map(({ id }) => id);
      if (paycheckIds.length > MAX_SEPARATE_ALERT_COUNT) {
        return [{ id: `${SUMMARY_ID_PREFIX}${timestamp}`, timestamp, paycheckIds }];
      }
      return paycheckIds.map((id) => ({ id, timestamp, paycheckIds: [id] }));
    })
    .slice(0, MAX_NOTIFICATION_COUNT);
}

function buildAlerts(notifications, pendingPaychecks) {
  const overdueDates = new Map(pendingPaychecks.map(({ id, overdueDate }) => [id, overdueDate]));
  const alerts = {};
  for (const { id: notificationId, timestamp, paycheckIds } of notifications) {
    const alertScheduledAt = new Date(timestamp).toISOString();
    for (const id of paycheckIds) {
      alerts[id] = { alertScheduledAt, overdueDate: overdueDates.get(id), notificationId };
    }
  }
  return alerts;
}

function collectNotificationIds(alerts) {
  return new Set(alerts.map((alert) => alert?.notificationId).filter(Boolean));
}

/**
 * Plans the notifier calls that bring a device's overdue alerts up to date. Planning again after
 * applying the result yields no change.
 * @param {{ shoot, paycheck, payment }[]} rows Every shoot of the account.
 * @param {Object<string, Alert>} storedAlerts By paycheck id.
 * @param {{ now: number, timeZone: string, reschedulesAll?: boolean }} options
 *   `reschedulesAll` schedules the unchanged pending notifications again.
 * @returns {{
 *   notifications: { id: string, timestamp: number, paycheckIds: string[] }[],
 *   canceledIds: string[],
 *   alertChanges: Object<string, ?Alert>,
 * }} What to schedule, what to cancel, and what to store (null deletes).
 */
export function planOverdueAlerts(rows, storedAlerts, { now, timeZone, reschedulesAll = false }) {
  const lastAlertDate = getLastAlertDate(now, timeZone);
  const { keptAlerts, pendingPaychecks } = partitionAlerts(rows, storedAlerts, {
    now,
    lastAlertDate,
  });
  const notifications = buildNotifications(pendingPaychecks, { now, timeZone });
  const alerts = { ...keptAlerts, ...buildAlerts(notifications, pendingPaychecks) };

  const changedIds = Object.keys({ ...storedAlerts, ...alerts }).filter(
    (id) => !isEqual(storedAlerts[id], alerts[id]),
  );
  const affectedIds = collectNotificationIds(
    changedIds.flatMap((id) => [storedAlerts[id], alerts[id]]),
  );
  const activeIds = collectNotificationIds(Object.values(alerts));
  return {
    notifications: notifications.filter(({ id }) => reschedulesAll || affectedIds.has(id)),
    canceledIds: [...affectedIds].filter((id) => !activeIds.has(id)),
    alertChanges: Object.fromEntries(changedIds.map((id) => [id, alerts[id] ?? null])),
  };
}
