// `alertLog` holds an AlertEntry (src/store/alertLog.js) by shoot id.
import { compareStrings, groupBy } from '../collections';
import { addDays, getClockTimeInZone, getDateInZone, getTimestamp } from '../dates';

const ALERT_TIME = '09:00';
const MAX_SEPARATE_ALERT_COUNT = 3;
const SUMMARY_ID_PREFIX = 'summary_';

/** Returns true for a summary alert's id. Any other alert has the id of its check's first shoot. */
export function isSummaryNotificationId(notificationId) {
  return notificationId.startsWith(SUMMARY_ID_PREFIX);
}

function isDelivered({ scheduledAt }, now) {
  return scheduledAt === null || scheduledAt <= now;
}

/** Returns the latest overdue date for which any of `entries` was delivered, or null. */
function findAlertedDate(entries, now) {
  const dates = entries.map((entry) =>
    isDelivered(entry, now) ? entry.overdueDate : entry.alertedDate,
  );
  return dates.filter(Boolean).sort().at(-1) ?? null;
}

function buildDeliveredEntry(overdueDate, notificationId = null) {
  return { notificationId, scheduledAt: null, overdueDate };
}

/** Returns the log of a device whose notifications were all canceled at the timestamp `now`. */
export function clearAlertLog(alertLog, now) {
  return Object.fromEntries(
    Object.entries(alertLog).flatMap(([shootId, entry]) => {
      const alertedDate = findAlertedDate([entry], now);
      return alertedDate ? [[shootId, buildDeliveredEntry(alertedDate)]] : [];
    }),
  );
}

/** Returns the ids of the alerts that are delivered and not yet removed. */
export function listShownAlertIds(alertLog, now) {
  return Object.values(alertLog)
    .filter((entry) => isDelivered(entry, now))
    .flatMap(({ notificationId }) => notificationId ?? []);
}

function listShootIds(check) {
  return check.days.map(({ shoot }) => shoot.id);
}

/** Returns the latest date whose alert time has passed. */
function getLastAlertDate(now, timeZone) {
  const today = getDateInZone(now, timeZone);
  return getClockTimeInZone(now, timeZone) >= ALERT_TIME ? today : addDays(today, -1);
}

function buildAlerts(checks, timestamp, maxSeparateCount) {
  if (checks.length > maxSeparateCount) {
    return [{ id: `${SUMMARY_ID_PREFIX}${timestamp}`, timestamp, checks }];
  }
  return checks.map((check) => ({ id: listShootIds(check)[0], timestamp, checks: [check] }));
}

function buildFutureAlerts(checks, { timeZone, maxCount }) {
  return [...groupBy(checks, (check) => check.overdueDate)]
    .sort(([firstDate], [secondDate]) => compareStrings(firstDate, secondDate))
    .slice(0, maxCount)
    .flatMap(([date, dateChecks]) =>
      buildAlerts(dateChecks, getTimestamp(date, ALERT_TIME, timeZone), MAX_SEPARATE_ALERT_COUNT),
    )
    .slice(0, maxCount);
}

/**
 * Plans one alert for each ExpectedCheck that has had none on this device: at 09:00 on its overdue
 * date, or at `now` if that has passed. A check that is postponed alerts again on its new date.
 * @param {object} options
 * @param {number} options.maxCount The most alerts to schedule ahead.
 * @param {boolean} [options.mutesNewChecks] If true, an overdue check with no log entry gets no
 *   alert and is logged as delivered.
 * @returns {{ alerts: { id: string, timestamp: number, checks: object[] }[], alertLog: object }}
 *   Every alert that is still to be delivered, and the log once they are scheduled.
 */
export function planOverdueAlerts(checks, alertLog, options) {
  const { now, timeZone, mutesNewChecks = false } = options;
  const lastAlertDate = getLastAlertDate(now, timeZone);
  const nextLog = clearAlertLog(alertLog, now);
  const listEntries = (check) => listShootIds(check).flatMap((id) => alertLog[id] ?? []);
  function setEntries(check, entry) {
    for (const shootId of listShootIds(check)) {
      nextLog[shootId] = entry;
    }
  }

  const pastChecks = [];
  const futureChecks = [];
  for (const check of checks) {
    const entries = listEntries(check);
    const alertedDate = findAlertedDate(entries, now);
    const isNewDate = alertedDate === null || check.overdueDate > alertedDate;
    if (isNewDate && check.overdueDate > lastAlertDate) {
      futureChecks.push(check);
    } else if (alertedDate) {
      const shownEntry = entries.find((entry) => isDelivered(entry, now));
      const notificationId = check.status === 'overdue' ? shownEntry?.notificationId : null;
      setEntries(check, buildDeliveredEntry(alertedDate, notificationId));
    } else if (mutesNewChecks && entries.length === 0) {
      setEntries(check, buildDeliveredEntry(check.overdueDate));
    } else {
      pastChecks.push(check);
    }
  }

  const alerts = [...buildAlerts(pastChecks, now, 1), ...buildFutureAlerts(futureChecks, options)];
  for (const { id, timestamp, checks: alertChecks } of alerts) {
    for (const check of alertChecks) {
      setEntries(check, {
        notificationId: id,
        scheduledAt: timestamp > now ? timestamp : null,
        overdueDate: check.overdueDate,
        alertedDate: findAlertedDate(listEntries(check), now),
      });
    }
  }
  return { alerts, alertLog: nextLog };
}
