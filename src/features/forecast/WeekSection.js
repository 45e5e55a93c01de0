import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatShortDate } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { getDayPay } from '../../domain/pay/dayPay';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { formatWorkDates } from '../../shared/payments/describeCheck';
import { selectPayrollDelay } from '../../store/selectors';

/** Lists the payments of one week of `buildForecast`. */
export function WeekSection({ week }) {
  const { t } = useTranslation();
  const title = t('forecast.week', { date: formatShortDate(week.startDate) });

  if (week.items.length === 0) {
    return (
      <Section title={title}>
        <Card>
          <AppText color="onSurfaceVariant">{t('forecast.emptyWeek')}</AppText>
        </Card>
      </Section>
    );
  }
  return (
    <Section title={title} caption={formatMoney(week.totalCents)}>
      <RowGroup>
        {week.items.map((item) => (
          <ForecastRow key={item.check.days[0].shoot.id} {...item} />
        ))}
      </RowGroup>
    </Section>
  );
}

function describeEstimate(days) {
  const hasPlannedDay = days.some((day) => getDayPay(day).basis === 'planned');
  return hasPlannedDay ? i18n.t('forecast.plannedTimes') : i18n.t('forecast.baseRate');
}

function ForecastRow({ type, check }) {
  const { t } = useTranslation();
  const today = useToday();
  const { days, production, isEstimate } = check;
  const delay = useStore((state) => selectPayrollDelay(state, production, today));
  const isBooked = type === 'booked';
  const date = formatWorkDates(days, today);
  const shootId = days[0].shoot.id;
  return (
    <ListRow
      leading={<DateTile date={check.expectedDate} tone={isBooked ? 'primary' : 'neutral'} />}
      title={production.title}
      subtitle={joinDetails([
        isBooked ? t('forecast.bookedFor', { date }) : t('forecast.workedOn', { date }),
        isEstimate && describeEstimate(days),
        isBooked &&
          delay.source === 'history' &&
          t('forecast.usualDelay', { count: delay.delayDays }),
      ])}
      trailing={
        <RowAmount amountCents={check.grossCents}>
          {isEstimate && <Badge label={t('forecast.estimate')} />}
        </RowAmount>
      }
      onPress={() => router.navigate(isBooked ? `/shoot/${shootId}` : `/paycheck/${shootId}`)}
    />
  );
}
