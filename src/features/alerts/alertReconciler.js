import { weakMapMemoize } from 'reselect';

import { resolvePermission } from './alertPermission';
import { applyNotificationPlan, saveAlertLog, selectPlanInputs } from './applyNotificationPlan';
import { clearOnSetEntry } from './onSetNotifications';
import { buildReminderId, planReminders } from '../../domain/clock/reminders';
import { clearAlertLog } from '../../domain/payments/overdueAlerts';
import { getClock, subscribeToMinutes } from '../../hooks/useClockValue';
import { readAlertLog } from '../../store/alertLog';
import { createSerialQueue } from '../../store/createSerialQueue';
import { selectIsPullIncomplete, selectIsReady } from '../../store/selectors';
import { createRetryingTask } from '../../sync/createRetryingTask';

// Serializes operations per notifier, so that a sign-out's cancellation follows a run in progress.
const getNotifierQueue = weakMapMemoize(() => createSerialQueue());

/** Removes every alert and reminder. An alert that was not delivered is planned again at sign-in. */
export function cancelNotifications({ notifier, storage }) {
  return getNotifierQueue(notifier)(async () => {
    await notifier.cancelAll();
    const alertLog = await readAlertLog(storage);
    await saveAlertLog(storage, clearAlertLog(alertLog, Date.now()), alertLog);
  });
}

/** Updates the notifications once, and restores the on-set notification that a press removed. */
export function reconcileAfterPress({ store, actions, services }, shootId) {
  return getNotifierQueue(services.notifier)(async () => {
    if (selectIsReady(store.getState())) {
      await clearOnSetEntry(actions, buildReminderId('onSet', shootId));
      const inputs = selectPlanInputs(store.getState(), getClock(services.getTimeZone));
      await applyNotificationPlan(inputs, { store, actions, services });
    }
  });
}

/**
 * Keeps the device's notifications equal to the overdue alerts and reminders of the store's days.
 * @param {() => void} options.onFailure Called for a failed run, but not for its failed retries.
 * @returns {() => void} Stops the reconciler.
 */
export function startAlertReconciler({ store, actions, services, onFailure }) {
  const { notifier, appState, getTimeZone } = services;
  const task = createRetryingTask(runReconciliation, () => true);
  let plannedInputs = null;
  let hasPlanned = false;
  let plannedTimeZone = getTimeZone();
  let isStopped = false;
  let hasFailed = false;

  /** Returns null during the launch sync or a partial pull, when payments may be missing. */
  function findPlanInputs() {
    const state = store.getState();
    const isDeferred =
      !selectIsReady(state) || selectIsPullIncomplete(state) || (!hasPlanned && state.isSyncing);
    return isDeferred || isStopped ? null : selectPlanInputs(state, getClock(getTimeZone));
  }

  function listReminders({ upcomingDays, profile }) {
    return planReminders(upcomingDays, profile, { now: Date.now(), timeZone: getTimeZone() });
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
    plannedTimeZone = getTimeZone();
    hasPlanned ||= inputs !== null;
    if (inputs && isGranted) {
      await applyNotificationPlan(inputs, { store, actions, services });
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

  function handleMinute() {
    if (getTimeZone() === plannedTimeZone) {
      runIfInputsChanged();
    } else {
      task.requestRun();
    }
  }

  const unsubscribeFunctions = [
    store.subscribe(runIfInputsChanged),
    subscribeToMinutes(appState, handleMinute),
    // The permissions can change in the background.
    appState.onForeground(task.requestRun),
  ];
  task.requestRun();

  return function stopReconciler() {
    isStopped = true;
    task.disposeTask();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
