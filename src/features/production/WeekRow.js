import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { selectWeekSummary } from './productionSelectors';
import { formatWorkDates } from '../../common/payments/describeCheck';
import { STATUS_STYLES } from '../../common/payments/paymentStatus';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { sumBy } from '../../domain/collections';
import { formatHours } from '../../domain/dateFormat';
import { isPayableShoot } from '../../domain/pay/cancellation';
import { getDayPay, sumGrossCents } from '../../domain/pay/dayPay';
import { isEstimatedDay } from '../../domain/payments/expectedChecks';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { selectOwedCheck } from '../../store/selectors';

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
    canceled: statuses.filter((status) => status === 'canceled').length,
    hold: statuses.filter((status) => status === 'hold').length,
  };
  return Object.entries(dayCounts)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => i18n.t(`production.dayCounts.${key}`, { count }))
    .join(', ');
}

/** Shows the gross of a week's worked days, or else of its booked days. Opens its check, or its first shoot if it has none. */
export function WeekRow({ week }) {
  const { t } = useTranslation();
  const today = useToday();
  const { statuses, workedDays, status, shoot } = useClockSelector((state, clock) =>
    selectWeekSummary(state, clock, week),
  );
  const isDelayed = useClockSelector(
    (state, clock) => selectOwedCheck(state, clock, shoot.id)?.isDelayed,
  );
  const checkStatus = isDelayed ? 'delayed' : status;
  const hasCheck = workedDays.length > 0;
  const pricedDays = hasCheck ? workedDays : week.days.filter((day) => isPayableShoot(day.shoot));
  const badge = hasCheck ? (
    <Badge tone={STATUS_STYLES[checkStatus].tone} label={t(`payments.status.${checkStatus}`)} />
  ) : (
    <Badge label={t(`production.statuses.${status}`)} />
  );

  return (
    <ListRow
      title={formatWorkDates(week.days, today)}
      subtitle={joinDetails([
        describeDayCounts(workedDays, statuses),
        pricedDays.some(isEstimatedDay) && t('payments.estimated'),
      ])}
      trailing={
        pricedDays.length > 0 ? (
          <RowAmount amountCents={sumGrossCents(pricedDays)}>{badge}</RowAmount>
        ) : (
          badge
        )
      }
      onPress={() => router.navigate(`/${hasCheck ? 'paycheck' : 'shoot'}/${shoot.id}`)}
    />
  );
}
