import isEqual from 'lodash.isequal';
import { weakMapMemoize } from 'reselect';

import { describeAlert, describeReminder } from './describeNotification';
import { applyOnSetNotifications } from './onSetNotifications';
import { findReminderShootId, planReminders } from '../../domain/clock/reminders';
import { MS_PER_MINUTE } from '../../domain/dates';
import { listShownAlertIds, planOverdueAlerts } from '../../domain/payments/overdueAlerts';
import { readAlertLog, writeAlertLog } from '../../store/alertLog';
import {
  selectIsPullIncomplete,
  selectIsWrapInDoubt,
  selectOpenClockDays,
  selectProfile,
  selectStartedChecks,
  selectUpcomingDays,
} from '../../store/selectors';
import {
  createListSelector,
  createSelector,
  selectArgument,
} from '../../store/selectors/createSelector';

// iOS keeps only 64 pending notifications.
const MAX_NOTIFICATION_COUNT = 50;
// Overdue checks that are added less than this far apart, as by an import, share one alert.
const BATCH_TIMEOUT_MS = 15 * MS_PER_MINUTE;

const selectDaysWithWrapInDoubt = createListSelector(
  [selectOpenClockDays, (state) => state, selectArgument],
  (days, state, clock) => days.filter(({ shoot }) => selectIsWrapInDoubt(state, clock, shoot.id)),
);

/** `(state, clock)`: the result keeps its identity until the notifications can differ. */
export const selectPlanInputs = createSelector(
  [
    selectStartedChecks,
    selectUpcomingDays,
    selectDaysWithWrapInDoubt,
    (state) => selectProfile(state),
  ],
  (checks, upcomingDays, daysWithWrapInDoubt, profile) => ({
    checks: profile.isOverdueAlertEnabled ? checks : [],
    upcomingDays,
    daysWithWrapInDoubt,
    profile,
  }),
);

/**
 * Returns the scheduler of one open store, which skips a trigger that it has already created. A new
 * store creates every trigger again, because the system may have dropped some.
 */
const getScheduler = weakMapMemoize((_store, notifier) => {
  const triggersById = new Map();

  async function cancel(id) {
    await notifier.cancel(id);
    triggersById.delete(id);
  }

  async function schedule({ id, timestamp, content }, { now, timeZone, displayedIds }) {
    // iOS stores a trigger as local time without a zone, so each zone needs its own trigger.
    const trigger = { timestamp, content, timeZone };
    if (timestamp > now && displayedIds.includes(id)) {
      await cancel(id);
    }
    if (timestamp <= now || !isEqual(triggersById.get(id), trigger)) {
      await notifier.schedule(id, new Date(timestamp), content);
      triggersById.set(id, trigger);
    }
  }

  return { cancel, schedule, batchEndTimestamp: 0 };
});

export async function saveAlertLog(storage, alertLog, storedLog) {
  if (!isEqual(alertLog, storedLog)) {
    await writeAlertLog(storage, alertLog);
  }
}

async function applyReminders(reminders, { daysWithWrapInDoubt }, context) {
  const { store, services, scheduler, timeZone, displayedIds, pendingIds } = context;
  const obsoleteIds = [...displayedIds, ...pendingIds].filter(
    (id) => findReminderShootId(id) && !reminders.some((reminder) => reminder.id === id),
  );
  for (const id of obsoleteIds) {
    await scheduler.cancel(id);
  }

  // `isExact` is part of the compared content, so a permission change reschedules the reminders.
  const isExact = (await services.notifier.getExactAlarmPermission()) === 'granted';
  const { userId } = store.getState();
  const notifications = reminders.map((reminder) => ({
    ...reminder,
    content: { ...describeReminder(reminder, { timeZone, userId }), isExact },
    isPaused: daysWithWrapInDoubt.includes(reminder.day),
  }));
  await applyOnSetNotifications(
    notifications.filter(({ type }) => type === 'onSet'),
    context,
  );
  for (const notification of notifications.filter(({ type }) => type !== 'onSet')) {
    await scheduler.schedule(notification, context);
  }
}

async function applyOverdueAlerts(checks, maxCount, context) {
  const { services, scheduler, now, timeZone, pendingIds } = context;
  const { storage } = services;
  const storedLog = await readAlertLog(storage);
  const { alerts, alertLog } = planOverdueAlerts(checks, storedLog, {
    now,
    timeZone,
    maxCount,
    mutesNewChecks: now < scheduler.batchEndTimestamp,
  });
  const scheduleAlert = (alert) =>
    scheduler.schedule({ ...alert, content: describeAlert(alert) }, context);

  const obsoleteIds = new Set([
    ...pendingIds.filter(
      (id) => !findReminderShootId(id) && !alerts.some((alert) => alert.id === id),
    ),
    ...listShownAlertIds(storedLog, now),
  ]);
  listShownAlertIds(alertLog, now).forEach((id) => obsoleteIds.delete(id));
  for (const id of obsoleteIds) {
    await scheduler.cancel(id);
  }

  // Saves the log before displaying an alert, so that a failed write cannot cause a duplicate.
  await saveAlertLog(storage, alertLog, storedLog);
  for (const alert of alerts.filter(({ timestamp }) => timestamp === now)) {
    await scheduleAlert(alert).catch(async (error) => {
      await writeAlertLog(storage, storedLog);
      throw error;
    });
  }
  const hasNewOverdueCheck = Object.entries(alertLog).some(
    ([shootId, { scheduledAt }]) => scheduledAt === null && !(shootId in storedLog),
  );
  if (hasNewOverdueCheck) {
    scheduler.batchEndTimestamp = now + BATCH_TIMEOUT_MS;
  }
  for (const alert of alerts.filter(({ timestamp }) => timestamp > now)) {
    await scheduleAlert(alert);
  }
}

/** Makes the device's notifications equal to the plan for `inputs`, a result of `selectPlanInputs`. */
export async function applyNotificationPlan(inputs, { store, actions, services }) {
  const { notifier } = services;
  const now = Date.now();
  const timeZone = services.getTimeZone();
  // Read in this order, so that a notification delivered between the two reads is in a list.
  const pendingIds = await notifier.listScheduledIds();
  const displayedIds = await notifier.listDisplayedIds();
  const scheduler = getScheduler(store, notifier);
  const context = { store, actions, services, scheduler, now, timeZone, pendingIds, displayedIds };
  const reminders = planReminders(inputs.upcomingDays, inputs.profile, { now, timeZone });
  await applyReminders(reminders, inputs, context);
  // A check's payment can arrive a page after its shoot.
  if (!selectIsPullIncomplete(store.getState())) {
    await applyOverdueAlerts(inputs.checks, MAX_NOTIFICATION_COUNT - reminders.length, context);
  }
}
