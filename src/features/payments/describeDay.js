import { formatClockRange, formatHours } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { getDayPay } from '../../domain/pay/dayPay';
import { i18n } from '../../i18n';

/** True when the Day's pay was calculated with its call and wrap. */
export function hasPricedTimes(day) {
  const { callTime, wrapTime } = day.shoot;
  return callTime !== null && wrapTime !== null && getDayPay(day).workedMinutes > 0;
}

/** "7:00 AM – 7:30 PM", or null without `hasPricedTimes`. */
export function formatDayTimes(day) {
  return hasPricedTimes(day) ? formatClockRange(day.shoot.callTime, day.shoot.wrapTime) : null;
}

/** "12.0 hours", "Travel day" or "Flat fee"; null when required times are missing or invalid. */
export function describeWork(day) {
  const { workedMinutes, basis } = getDayPay(day);
  const { isCanceled, workType } = day.shoot;
  if (hasPricedTimes(day)) {
    return i18n.t('payments.hours', { hours: formatHours(workedMinutes) });
  }
  if (basis !== 'actual') {
    return null;
  }
  if (isCanceled) {
    return i18n.t('payments.days.canceled');
  }
  return i18n.t(workType === 'shoot' ? 'payments.days.untimed' : `common.workTypes.${workType}`);
}

/** Explains a `dueCents` that earlier checks have lowered; otherwise null. */
export function describeBalance({ day, dueCents }) {
  const { grossCents } = getDayPay(day);
  if (dueCents === grossCents) {
    return null;
  }
  return dueCents === 0
    ? i18n.t('payments.days.alreadyPaid')
    : i18n.t('payments.days.remainder', { amount: formatMoney(grossCents) });
}
