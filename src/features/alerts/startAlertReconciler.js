import isEqual from 'lodash.isequal';

import { saveAlerts, savePermissionStatus, selectStoredAlerts } from './alertState';
import { describeAlert } from './describeAlert';
import { planOverdueAlerts } from '../../domain/payments/overdueAlerts';
import { selectIsPullIncomplete, selectDay, selectDays } from '../../store/selectors';
import { createRetryingTask } from '../../sync/createRetryingTask';
import { selectOwedRows } from '../payments/paymentSelectors';

/** True when an edit, such as a new title or amount, made a scheduled notification's text stale. */
function hasAlertTextChanged(plannedRows, state) {
  return plannedRows.some((plannedRow) => {
    const row = selectDay(state, plannedRow.shoot.id);
    const isEdited = row !== plannedRow && Boolean(row?.paycheck);
    return isEdited && !isEqual(describeAlert([row]), describeAlert([plannedRow]));
  });
}

/**
 * Keeps the device's notifications equal to the plan for the store's paychecks.
 * @param {() => void} options.onFailure Called for a failed run, but not for its failed retries.
 * @returns {() => void} Stops the reconciler.
 */
export function startAlertReconciler({ store, actions, services, onFailure }) {
  const { notifier, appState, getTimeZone } = services;
  const task = createRetryingTask(runReconciliation, () => true);
  // The owed rows of the last applied plan.
  let plannedRows = null;
  let isDeferred = false;
  let isStopped = false;
  let hasFailed = false;

  async function resolvePermission() {
    const currentStatus = await notifier.getPermission();
    const shouldPrompt =
      currentStatus === 'undetermined' && selectOwedRows(store.getState()).length > 0;
    const status = shouldPrompt ? await notifier.requestPermission() : currentStatus;
    await actions.runTransaction((transaction) => savePermissionStatus(transaction, status));
    return status;
  }

  // A payment can arrive a page after its paycheck, or with the sync that runs at launch.
  function shouldDefer(state) {
    return selectIsPullIncomplete(state) || (plannedRows === null && state.isSyncing);
  }

  function storeAlerts(alertEntries) {
    return actions.runTransaction((transaction) => saveAlerts(transaction, alertEntries));
  }

  async function scheduleNotifications(notifications, state) {
    for (const [index, { id, timestamp, paycheckIds }] of notifications.entries()) {
      if (isStopped) {
        return;
      }
      const rows = paycheckIds.map((paycheckId) => selectDay(state, paycheckId));
      try {
        await notifier.schedule(id, new Date(timestamp), describeAlert(rows));
      } catch (error) {
        // Without the rollback, the unscheduled alerts would count as delivered.
        const unscheduledIds = notifications.slice(index).flatMap((item) => item.paycheckIds);
        const previousAlerts = selectStoredAlerts(state);
        await storeAlerts(
          unscheduledIds.map((paycheckId) => [paycheckId, previousAlerts[paycheckId] ?? null]),
        );
        throw error;
      }
    }
  }

  async function reconcileAlerts() {
    if ((await resolvePermission()) !== 'granted') {
      return;
    }
    const state = store.getState();
    isDeferred = shouldDefer(state);
    if (isDeferred) {
      return;
    }

    const plan = planOverdueAlerts(selectDays(state), selectStoredAlerts(state), {
      now: Date.now(),
      timeZone: getTimeZone(),
      reschedulesAll: plannedRows === null || hasAlertTextChanged(plannedRows, state),
    });
    await Promise.all(plan.canceledIds.map((id) => notifier.cancel(id)));
    // Stored before scheduling, so that a failed write cannot repeat an immediate alert.
    await storeAlerts(Object.entries(plan.alertChanges));
    await scheduleNotifications(plan.notifications, state);
    plannedRows = selectOwedRows(state);
  }

  async function runReconciliation() {
    isDeferred = false;
    try {
      await reconcileAlerts();
      hasFailed = false;
    } catch (error) {
      if (!hasFailed && !isStopped) {
        onFailure();
      }
      hasFailed = true;
      throw error;
    }
  }

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (isDeferred || state.shootRows !== previousState.shootRows) {
      task.requestRun();
    }
  });
  // The permission and the time zone can change in the background.
  const unsubscribeFromForeground = appState.onForeground(task.requestRun);
  task.requestRun();

  return function stopReconciler() {
    isStopped = true;
    task.stop();
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}
