import { formatDateRange } from '../../common/payments/describeCheck';
import { formatOtherTimeZone } from '../../common/times/useTimeZoneLabel';
import { LONG_DAY_MINUTES } from '../../domain/clock/payClock';
import { EVENING_REMINDER_TIME, MEAL_REMINDER_LEAD_MINUTES } from '../../domain/clock/reminders';
import { sumBy } from '../../domain/collections';
import { formatClockTime } from '../../domain/dateFormat';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { getLocalTime } from '../../domain/times/shootTimes';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';

/** The values that the reminders' strings interpolate. */
export const REMINDER_VALUES = {
  eveningTime: formatClockTime(EVENING_REMINDER_TIME),
  leadMinutes: MEAL_REMINDER_LEAD_MINUTES,
  hours: LONG_DAY_MINUTES / MINUTES_PER_HOUR,
};

/** Returns the notifier's content for an alert of `planOverdueAlerts`. */
export function describeAlert({ checks }) {
  const total = formatMoney(sumBy(checks, (check) => check.grossCents));
  const isEstimate = checks.some((check) => check.isEstimate);
  const amount = isEstimate ? i18n.t('alerts.overdue.estimate', { amount: total }) : total;
  if (checks.length > 1) {
    return {
      title: i18n.t('alerts.overdue.summaryTitle', { checkCount: checks.length }),
      body: i18n.t('alerts.overdue.summaryBody', { amount }),
    };
  }
  const [{ days, production, overdueDate }] = checks;
  const dates = formatDateRange(days, overdueDate);
  return {
    title: i18n.t('alerts.overdue.title', { title: production.title }),
    body: i18n.t('alerts.overdue.body', { amount, dates }),
  };
}

function describeCall({ callTime, timeZone, locationLabel }, deviceTimeZone) {
  if (callTime === null) {
    return i18n.t('alerts.reminders.evening.missingCall');
  }
  return joinDetails([
    i18n.t('alerts.reminders.evening.call', { time: formatClockTime(callTime) }),
    formatOtherTimeZone(timeZone, deviceTimeZone),
    locationLabel,
  ]);
}

function describeReminderBody({ type, timestamp, day }, values, deviceTimeZone) {
  if (type === 'evening') {
    return describeCall(day.shoot, deviceTimeZone);
  }
  if (type === 'wrap') {
    return i18n.t('alerts.reminders.wrap.body', values);
  }
  const deadline = getLocalTime(day.shoot, timestamp + MEAL_REMINDER_LEAD_MINUTES * MS_PER_MINUTE);
  const time = formatClockTime(deadline.clockTime);
  return i18n.t('alerts.reminders.meal.body', { ...values, time });
}

/** Returns the notifier's content for a reminder of `planReminders`. */
export function describeReminder(reminder, deviceTimeZone) {
  const values = { ...REMINDER_VALUES, title: reminder.day.production.title };
  return {
    channel: 'reminder',
    title: i18n.t(`alerts.reminders.${reminder.type}.title`, values),
    body: describeReminderBody(reminder, values, deviceTimeZone),
  };
}
