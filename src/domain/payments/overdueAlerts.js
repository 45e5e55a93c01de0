// `alertLog` holds an AlertEntry (src/store/alertLog.js) by shoot id.
import { compareStrings, groupBy } from '../collections';
import { addDays, getClockTimeInZone, getDateInZone, getTimestamp } from '../dates';

const ALERT_TIME = '09:00';
const MAX_SEPARATE_ALERT_COUNT = 3;
const SUMMARY_ID_PREFIX = 'summary_';
const REMOVED_ENTRY = { notificationId: null, scheduledAt: null };

/** The id of an alert that is not a summary is that of its check's first shoot. */
export function isSummaryNotificationId(notificationId) {
  return notificationId.startsWith(SUMMARY_ID_PREFIX);
}

function isDelivered(entry, now) {
  return Boolean(entry) && (entry.scheduledAt === null || entry.scheduledAt <= now);
}

/** Returns the log of a device whose notifications were all canceled at the timestamp `now`. */
export function clearAlertLog(alertLog, now) {
  const deliveredIds = Object.keys(alertLog).filter((id) => isDelivered(alertLog[id], now));
  return Object.fromEntries(deliveredIds.map((id) => [id, REMOVED_ENTRY]));
}

/** Returns the ids of the alerts that are scheduled or still shown. */
export function listAlertIds(alertLog) {
  return Object.values(alertLog).flatMap(({ notificationId }) => notificationId ?? []);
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
 * date, or at `now` if that has passed.
 * @param {object} options
 * @param {number} options.maxCount The most alerts to schedule ahead.
 * @param {boolean} [options.mutesNewChecks] Logs a check that is overdue when it is first seen as
 *   delivered, without an alert.
 * @returns {{ alerts: { id: string, timestamp: number, checks: object[] }[], alertLog: object }}
 *   Every alert that is still to be delivered, and the log once they are scheduled.
 */
export function planOverdueAlerts(checks, alertLog, options) {
  const { now, timeZone, mutesNewChecks = false } = options;
  const lastAlertDate = getLastAlertDate(now, timeZone);
  const nextLog = clearAlertLog(alertLog, now);
  function setEntries(check, entry) {
    for (const shootId of listShootIds(check)) {
      nextLog[shootId] = entry;
    }
  }

  const pastChecks = [];
  const futureChecks = [];
  for (const check of checks) {
    const entries = listShootIds(check).flatMap((shootId) => alertLog[shootId] ?? []);
    const deliveredEntry = entries.find((entry) => isDelivered(entry, now));
    if (deliveredEntry) {
      const notificationId = check.status === 'overdue' ? deliveredEntry.notificationId : null;
      setEntries(check, { notificationId, scheduledAt: null });
    } else if (check.overdueDate > lastAlertDate) {
      futureChecks.push(check);
    } else if (mutesNewChecks && entries.length === 0) {
      setEntries(check, REMOVED_ENTRY);
    } else {
      pastChecks.push(check);
    }
  }

  const alerts = [...buildAlerts(pastChecks, now, 1), ...buildFutureAlerts(futureChecks, options)];
  for (const { id, timestamp, checks: alertChecks } of alerts) {
    const entry = { notificationId: id, scheduledAt: timestamp > now ? timestamp : null };
    alertChecks.forEach((check) => setEntries(check, entry));
  }
  return { alerts, alertLog: nextLog };
}
