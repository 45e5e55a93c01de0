import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatWorkDates } from '../../common/payments/describeCheck';
import { STATUS_STYLES } from '../../common/payments/paymentStatus';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { sumBy } from '../../domain/collections';
import { formatHours } from '../../domain/dateFormat';
import { getDayPay, sumGrossCents } from '../../domain/pay/dayPay';
import { isEstimatedDay } from '../../domain/payments/expectedChecks';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { selectDayPaymentStatus } from '../../store/selectors';

// A week shows the first of these that one of its days has.
const STATUSES_BY_URGENCY = ['overdue', 'short', 'expected', 'paid', 'booked', 'hold'];

function selectDayStatus(state, clock, { shoot }) {
  return selectDayPaymentStatus(state, clock, shoot.id) ?? (shoot.isTentative ? 'hold' : 'booked');
}

function describeDayCounts(workedDays, statuses) {
  const hasOneStatus = new Set(statuses).size === 1;
  if (hasOneStatus || workedDays.length === statuses.length) {
    const minutes = sumBy(workedDays, (day) => getDayPay(day).workedMinutes);
    return joinDetails([
      i18n.t('payments.dayCount', { count: statuses.length }),
      minutes > 0 && i18n.t('payments.hours', { hours: formatHours(minutes) }),
    ]);
  }
  const dayCounts = {
    worked: workedDays.length,
    booked: statuses.filter((status) => status === 'booked').length,
    hold: statuses.filter((status) => status === 'hold').length,
  };
  return Object.entries(dayCounts)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => i18n.t(`production.dayCounts.${key}`, { count }))
    .join(', ');
}

/** One week with the gross of the days worked so far. It opens its check, or else its first day. */
export function WeekRow({ week: { days } }) {
  const { t } = useTranslation();
  const today = useToday();
  // Joined, because the selector must return the same value for the same state.
  const statuses = useClockSelector((state, clock) =>
    days.map((day) => selectDayStatus(state, clock, day)).join(),
  ).split(',');
  const status = STATUSES_BY_URGENCY.find((candidate) => statuses.includes(candidate));
  const { shoot } = days[statuses.indexOf(status)];
  const workedDays = days.filter((day, index) => statuses[index] in STATUS_STYLES);
  const hasCheck = workedDays.length > 0;

  return (
    <ListRow
      title={formatWorkDates(days, today)}
      subtitle={joinDetails([
        describeDayCounts(workedDays, statuses),
        workedDays.some(isEstimatedDay) && t('payments.estimated'),
      ])}
      trailing={
        hasCheck ? (
          <RowAmount amountCents={sumGrossCents(workedDays)}>
            <Badge tone={STATUS_STYLES[status].tone} label={t(`payments.status.${status}`)} />
          </RowAmount>
        ) : (
          <Badge label={t(`production.statuses.${status}`)} />
        )
      }
      onPress={() => router.navigate(`/${hasCheck ? 'paycheck' : 'shoot'}/${shoot.id}`)}
    />
  );
}
