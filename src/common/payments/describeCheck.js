import { formatMediumDate, formatShortDate, formatWeekdayDate } from '../../domain/dateFormat';
import { countDaysBetween, getDayOfMonth, getMonth, getYear } from '../../domain/dates';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';

const RECENT_DAY_COUNT = 120;

/** "Jan 4–8" or "Jan 28 – Feb 2". It has the year unless the optional `today` is in that year. */
export function formatDateSpan(startDate, endDate, today) {
  const year = getYear(endDate);
  if (getYear(startDate) !== year) {
    return `${formatMediumDate(startDate)} – ${formatMediumDate(endDate)}`;
  }
  const yearSuffix = today && getYear(today) === year ? '' : `, ${year}`;
  if (startDate === endDate) {
    return `${formatShortDate(startDate)}${yearSuffix}`;
  }
  return getMonth(startDate) === getMonth(endDate)
    ? `${formatShortDate(startDate)}–${getDayOfMonth(endDate)}${yearSuffix}`
    : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}${yearSuffix}`;
}

/** Applies `formatDateSpan` to at least one Day in date order. */
export function formatDateRange(days, today) {
  return formatDateSpan(days[0].shoot.date, days.at(-1).shoot.date, today);
}

/** Returns the date whose year is omitted: `date` if it is recent, else `today`. */
function getYearReferenceDate(date, today) {
  return Math.abs(countDaysBetween(date, today)) <= RECENT_DAY_COUNT ? date : today;
}

/** Like `formatDateRange`, for a narrow row: work within 120 days of `today` has no year. */
export function formatShortDateRange(days, today) {
  return formatDateRange(days, getYearReferenceDate(days.at(-1).shoot.date, today));
}

/** Like `formatDateSpan`, but without any year within 120 days of `today`: "Dec 27 – Jan 2". */
export function formatShortDateSpan(startDate, endDate, today) {
  const referenceDate = getYearReferenceDate(endDate, today);
  return referenceDate === endDate && getYear(startDate) !== getYear(endDate)
    ? `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`
    : formatDateSpan(startDate, endDate, referenceDate);
}

/** Like `formatShortDateRange`, but a single date without a year has its weekday: "Thu, Jan 28". */
export function formatWorkDates(days, today) {
  const { date } = days[0].shoot;
  const omitsYear = getYear(date) === getYear(getYearReferenceDate(date, today));
  return date === days.at(-1).shoot.date && omitsYear
    ? formatWeekdayDate(date)
    : formatShortDateRange(days, today);
}

/** "Jan 4–8 · 5 days" or "Thu, Jan 28" */
export function describeWorkDates(days, today) {
  const dayCount = days.length > 1 && i18n.t('payments.dayCount', { count: days.length });
  return joinDetails([formatWorkDates(days, today), dayCount]);
}

/** Returns the status that an ExpectedCheck shows: 'expected', 'delayed' or 'overdue'. */
export function getDisplayStatus({ status, isDelayed }) {
  return isDelayed ? 'delayed' : status;
}

/** Names a ReceivedCheck by its production, else its payer, else its kind. */
export function getCheckTitle({ production, payerName, payment }) {
  return production?.title ?? payerName ?? i18n.t(`payments.kinds.${payment.kind}`);
}

export function getPaymentHref({ id }) {
  return `/payment/${id}`;
}

/** Returns the route of an ExpectedCheck or a ReceivedCheck. */
export function getCheckHref({ type, payment, days }) {
  return type === 'received' ? getPaymentHref(payment) : `/paycheck/${days[0].shoot.id}`;
}
