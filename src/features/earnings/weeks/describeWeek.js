import { formatHours, formatWeekdayDate } from '../../../domain/dateFormat';
import { formatMoney, formatPlainMoney } from '../../../domain/money';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { markEstimate } from '../describeGroup';

/**
 * @typedef {object} ClaimFigure
 * @property {string} label
 * @property {string} value As the screen shows it.
 * @property {?string} text As a claim form takes it, or null if there is nothing to copy.
 */

/** "01/29/2027" */
function formatClaimDate(date) {
  const [year, month, day] = date.split('-');
  return `${month}/${day}/${year}`;
}

export function buildMoneyFigure(label, { grossCents, isGrossEstimated }) {
  return {
    label: markEstimate(label, isGrossEstimated),
    value: formatMoney(grossCents),
    text: formatPlainMoney(grossCents),
  };
}

/** Returns the ClaimFigure of a WorkSummary's hours. An incomplete sum cannot be copied. */
export function buildHoursFigure({ workedMinutes, hasUnknownHours, isGrossEstimated }) {
  const hours = formatHours(workedMinutes);
  const label = i18n.t('earnings.weeks.hours');
  if (hasUnknownHours) {
    const value = i18n.t(
      workedMinutes > 0 ? 'earnings.weeks.minimumHours' : 'earnings.weeks.unknown',
      { hours },
    );
    return { label, value, text: null };
  }
  return { label: markEstimate(label, isGrossEstimated), value: hours, text: hours };
}

export function buildLastDayFigure({ lastWorkDate }) {
  return {
    label: i18n.t('earnings.weeks.lastDay'),
    value: lastWorkDate ? formatWeekdayDate(lastWorkDate) : i18n.t('earnings.weeks.none'),
    text: lastWorkDate && formatClaimDate(lastWorkDate),
  };
}

/** "2 days · 21.5 hours", "1 day · needs times" or "No work", for a WorkSummary. */
export function describeWork({ shares, workDayCount, workedMinutes, hasUnknownHours }) {
  if (workDayCount === 0) {
    return i18n.t(shares.length > 0 ? 'earnings.weeks.paidWithoutWork' : 'earnings.weeks.noWork');
  }
  return joinDetails([
    i18n.t('common.dayCount', { count: workDayCount }),
    hasUnknownHours
      ? i18n.t('earnings.days.noTimes')
      : i18n.t('earnings.days.hours', { hours: formatHours(workedMinutes) }),
  ]);
}
