import isEqual from 'lodash.isequal';
import { weakMapMemoize } from 'reselect';

import { resolvePermission } from './alertPermission';
import { describeAlert, describeReminder } from './describeNotification';
import { planReminders } from '../../domain/clock/reminders';
import { MS_PER_MINUTE } from '../../domain/dates';
import {
  clearAlertLog,
  listShownAlertIds,
  planOverdueAlerts,
} from '../../domain/payments/overdueAlerts';
import { getClock, subscribeToMinutes } from '../../hooks/useClockValue';
import { readAlertLog, writeAlertLog } from '../../store/alertLog';
import { createSerialQueue } from '../../store/createSerialQueue';
import {
  selectIsPullIncomplete,
  selectIsReady,
  selectProfile,
  selectStartedChecks,
  selectUpcomingDays,
} from '../../store/selectors';
import { createSelector } from '../../store/selectors/createSelector';
import { createRetryingTask } from '../../sync/createRetryingTask';

// iOS keeps only 64 pending notifications.
const MAX_NOTIFICATION_COUNT = 50;
// Overdue checks that are added less than this far apart, as by an import, share one alert.
const BATCH_TIMEOUT_MS = 15 * MS_PER_MINUTE;

// Serializes operations per notifier, so that a sign-out's cancellation follows a run in progress.
const getNotifierQueue = weakMapMemoize(() => createSerialQueue());

const selectPlanInputs = createSelector(
  [selectStartedChecks, selectUpcomingDays, (state) => selectProfile(state)],
  (checks, upcomingDays, profile) => ({ checks, upcomingDays, profile }),
);

/** Removes every alert and reminder. An alert that was not delivered is planned again at sign-in. */
export function cancelNotifications({ notifier, storage }) {
  return getNotifierQueue(notifier)(async () => {
    await notifier.cancelAll();
    const alertLog = await readAlertLog(storage);
    await saveAlertLog(storage, clearAlertLog(alertLog, Date.now()), alertLog);
  });
}

async function saveAlertLog(storage, alertLog, storedLog) {
  if (!isEqual(alertLog, storedLog)) {
    await writeAlertLog(storage, alertLog);
  }
}

/**
 * Keeps the device's notifications equal to the overdue alerts and reminders of the store's days.
 * @param {() => void} options.onFailure Called for a failed run, but not for its failed retries.
 * @returns {() => void} Stops the reconciler.
 */
export function startAlertReconciler({ store, actions, services, onFailure }) {
  const { notifier, storage, appState, getTimeZone } = services;
  const task = createRetryingTask(runReconciliation, () => true);
  // Notifications scheduled since launch, by id. Earlier ones are scheduled again, because the
  // system may have dropped them.
  const scheduledNotifications = new Map();
  let plannedInputs = null;
  let hasPlanned = false;
  let batchEndTimestamp = 0;
  let isStopped = false;
  let hasFailed = false;

  /** Returns null during the launch sync or a partial pull, when payments may be missing. */
  function findPlanInputs() {
    const state = store.getState();
    const isDeferred =
      !selectIsReady(state) || selectIsPullIncomplete(state) || (!hasPlanned && state.isSyncing);
    return isDeferred || isStopped ? null : selectPlanInputs(state, getClock(getTimeZone));
  }

  async function cancelObsoleteNotifications(plannedIds, { storedLog, alertLog, now }) {
    const scheduledIds = [...(await notifier.listScheduledIds()), ...scheduledNotifications.keys()];
    const obsoleteIds = new Set([
      ...scheduledIds.filter((id) => !plannedIds.includes(id)),
      ...listShownAlertIds(storedLog, now),
    ]);
    listShownAlertIds(alertLog, now).forEach((id) => obsoleteIds.delete(id));
    for (const id of obsoleteIds) {
      await notifier.cancel(id);
      scheduledNotifications.delete(id);
    }
  }

  async function scheduleNotification({ id, timestamp }, content) {
    if (!isEqual(scheduledNotifications.get(id), { timestamp, content })) {
      await notifier.schedule(id, new Date(timestamp), content);
      scheduledNotifications.set(id, { timestamp, content });
    }
  }

  function listReminders({ upcomingDays, profile }) {
    return planReminders(upcomingDays, profile, { now: Date.now(), timeZone: getTimeZone() });
  }

  async function applyPlan(inputs) {
    const storedLog = await readAlertLog(storage);
    const now = Date.now();
    const timeZone = getTimeZone();
    const reminders = listReminders(inputs);
    const { alerts, alertLog } = planOverdueAlerts(inputs.checks, storedLog, {
      now,
      timeZone,
      maxCount: MAX_NOTIFICATION_COUNT - reminders.length,
      mutesNewChecks: now < batchEndTimestamp,
    });
    const plannedIds = [...alerts, ...reminders].map(({ id }) => id);
    await cancelObsoleteNotifications(plannedIds, { storedLog, alertLog, now });

    // Saves the log before displaying an alert, so that a failed write cannot cause a duplicate.
    await saveAlertLog(storage, alertLog, storedLog);
    for (const alert of alerts.filter(({ timestamp }) => timestamp === now)) {
      await scheduleNotification(alert, describeAlert(alert)).catch(async (error) => {
        await writeAlertLog(storage, storedLog);
        throw error;
      });
    }
    const hasNewOverdueCheck = Object.entries(alertLog).some(
      ([shootId, { scheduledAt }]) => scheduledAt === null && !(shootId in storedLog),
    );
    if (hasNewOverdueCheck) {
      batchEndTimestamp = now + BATCH_TIMEOUT_MS;
    }

    // `isExact` is part of the compared content, so a permission change reschedules the reminders.
    const isExact = (await notifier.getExactAlarmPermission()) === 'granted';
    for (const reminder of reminders) {
      await scheduleNotification(reminder, { ...describeReminder(reminder, timeZone), isExact });
    }
    for (const alert of alerts.filter(({ timestamp }) => timestamp > now)) {
      await scheduleNotification(alert, describeAlert(alert));
    }
  }

  function isPermissionNeeded() {
    const inputs = findPlanInputs();
    return inputs !== null && (inputs.checks.length > 0 || listReminders(inputs).length > 0);
  }

  async function reconcileNotifications() {
    const isGranted = await resolvePermission({ notifier, actions, isPermissionNeeded });
    // Reads the inputs after the permission prompt, because the store can change while it is open.
    const inputs = findPlanInputs();
    plannedInputs = inputs;
    hasPlanned ||= inputs !== null;
    if (inputs && isGranted) {
      await applyPlan(inputs);
    }
  }

  async function runReconciliation() {
    try {
      await getNotifierQueue(notifier)(reconcileNotifications);
      hasFailed = false;
    } catch (error) {
      if (!hasFailed && !isStopped) {
        onFailure();
      }
      hasFailed = true;
      throw error;
    }
  }

  function runIfInputsChanged() {
    const inputs = findPlanInputs();
    if (inputs && inputs !== plannedInputs) {
      task.requestRun();
    }
  }

  const unsubscribeFunctions = [
    store.subscribe(runIfInputsChanged),
    subscribeToMinutes(appState, runIfInputsChanged),
    // The permissions and the time zone can change in the background.
    appState.onForeground(task.requestRun),
  ];
  task.requestRun();

  return function stopReconciler() {
    isStopped = true;
    task.disposeTask();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
