import { formatDateRange } from '../../common/payments/describeCheck';
import { formatOtherTimeZone } from '../../common/times/useTimeZoneLabel';
import { LONG_DAY_MINUTES } from '../../domain/clock/payClock';
import {
  countActualMeals,
  EVENING_REMINDER_TIME,
  MEAL_REMINDER_LEAD_MINUTES,
} from '../../domain/clock/reminders';
import { sumBy } from '../../domain/collections';
import { formatClockTime } from '../../domain/dateFormat';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { getLocalTime, resolveShootTimes } from '../../domain/times/shootTimes';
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

/** Names only recorded clock times, so that the text stays true for as long as it is shown. */
function describeOnSet({ day: { shoot }, currentMealBreak }, deviceTimeZone) {
  const zoneName = formatOtherTimeZone(shoot.timeZone, deviceTimeZone);
  const describeTime = (key, clockTime) =>
    i18n.t(`alerts.reminders.onSet.${key}`, {
      time: [formatClockTime(clockTime), zoneName].filter(Boolean).join(' '),
    });
  const callText = describeTime('callBody', shoot.callTime);
  if (currentMealBreak) {
    return `${callText} ${describeTime('mealBody', currentMealBreak.start)}`;
  }
  const lastMeal = resolveShootTimes(shoot).meals.findLast(
    ({ mealBreak }) => !mealBreak.isPlanned && mealBreak.end !== null,
  );
  return lastMeal
    ? `${callText} ${describeTime('afterMealBody', lastMeal.mealBreak.end)}`
    : callText;
}

function describeReminderBody(reminder, values, deviceTimeZone) {
  const { type, timestamp, day } = reminder;
  if (type === 'onSet') {
    return describeOnSet(reminder, deviceTimeZone);
  }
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
export function describeReminder(reminder, { timeZone, userId }) {
  const {
    type,
    day: { shoot, production },
    currentMealBreak,
  } = reminder;
  const values = { ...REMINDER_VALUES, title: production.title };
  return {
    channel: type === 'onSet' ? 'onSet' : 'reminder',
    title: i18n.t(`alerts.reminders.${type}.title`, values),
    body: describeReminderBody(reminder, values, timeZone),
    ...(type !== 'evening' && {
      category: currentMealBreak ? 'meal' : 'working',
      pressData: {
        userId,
        shootId: shoot.id,
        date: shoot.date,
        mealCount: countActualMeals(shoot),
      },
    }),
  };
}

const UNSAVED_BODY_KEYS = {
  still_on_set_unanswered: 'lateBody',
  over_24_hours: 'lateBody',
  signed_out: 'signedOutBody',
  write_failed: 'failedBody',
};

/** Returns the notifier's content for a press on `buttonId` that was refused with `errorCode`. */
export function describeUnsavedPress(buttonId, errorCode) {
  return {
    channel: 'reminder',
    title: i18n.t('alerts.unsaved.title', { button: i18n.t(`alerts.buttons.${buttonId}`) }),
    body: i18n.t(`alerts.unsaved.${UNSAVED_BODY_KEYS[errorCode] ?? 'staleBody'}`),
  };
}
