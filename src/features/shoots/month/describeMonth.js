import { formatCompactMoney, formatMoney, formatWholeDollars } from '../../../domain/money';
import { getDayPay } from '../../../domain/pay/dayPay';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { summarizeDays } from '../summarizeDays';

// `groups` is `{ workedDays, bookedDays, heldDays }`: three lists of Days.

/** Returns `groups` with only the Days of a date or a 'YYYY-MM' month. */
export function filterDayGroups({ workedDays, bookedDays, heldDays }, dateOrMonth) {
  const isInPeriod = ({ shoot }) => shoot.date.startsWith(dateOrMonth);
  return {
    workedDays: workedDays.filter(isInPeriod),
    bookedDays: bookedDays.filter(isInPeriod),
    heldDays: heldDays.filter(isInPeriod),
  };
}

function getAmountKind({ workedDays, bookedDays }) {
  if (bookedDays.length === 0) {
    return 'worked';
  }
  return workedDays.length === 0 ? 'booked' : 'mixed';
}

/** "8 days · $3,093 worked and booked" */
export function describeMonthGross(groups) {
  const { dateCount, grossCents } = summarizeDays([...groups.workedDays, ...groups.bookedDays]);
  if (dateCount === 0) {
    return i18n.t('shoots.month.nothingBooked');
  }
  return joinDetails([
    i18n.t('common.dayCount', { count: dateCount }),
    i18n.t(`shoots.month.amounts.${getAmountKind(groups)}`, {
      amount: formatWholeDollars(grossCents),
    }),
  ]);
}

function describeDays(days, kind) {
  return days.map((day) =>
    i18n.t(`shoots.month.cells.${kind}`, {
      title: day.production.title,
      amount: formatMoney(getDayPay(day).grossCents),
    }),
  );
}

/** Returns the `DateCell` props for the groups of one date. */
export function describeDateCell({ workedDays, bookedDays, heldDays }) {
  const isDashed = heldDays.length > 0;
  const description = [
    ...describeDays(workedDays, 'worked'),
    ...describeDays(bookedDays, 'booked'),
    ...describeDays(heldDays, 'held'),
  ].join(', ');
  const { dateCount, grossCents } = summarizeDays([...workedDays, ...bookedDays]);
  if (dateCount === 0) {
    return { isDashed, description, caption: isDashed ? i18n.t('shoots.month.hold') : undefined };
  }
  const tone = bookedDays.length > 0 ? 'primary' : 'info';
  return { isDashed, description, tone, caption: formatCompactMoney(grossCents) };
}
