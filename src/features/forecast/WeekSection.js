import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatWorkDates, getCheckHref } from '../../common/payments/describeCheck';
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
  const amount = formatMoney(week.totalCents);
  return (
    <Section title={title} caption={week.isEstimate ? t('payments.about', { amount }) : amount}>
      <RowGroup>
        {week.items.map((item) => (
          <ForecastRow key={item.check.id} {...item} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Returns the assumption behind a check's amount or expected date, or null if there is none. */
function describeBasis({ days, isEstimate }, historicalDelayDays) {
  if (days.some((day) => getDayPay(day).basis === 'planned')) {
    return i18n.t('forecast.plannedTimes');
  }
  if (days.some((day) => getDayPay(day).basis === 'meal_unanswered')) {
    return i18n.t('payments.days.bases.meal_unanswered');
  }
  if (historicalDelayDays !== null) {
    return i18n.t('forecast.historicalDelay', { count: historicalDelayDays });
  }
  return isEstimate ? i18n.t('forecast.baseRate') : null;
}

function describeDays({ days }, owedCheck, today) {
  const date = formatWorkDates(days, today);
  const workedCount = owedCheck?.days.length ?? 0;
  if (days.every(({ shoot }) => shoot.isCanceled)) {
    return i18n.t('forecast.canceledOn', { date });
  }
  if (workedCount === 0) {
    return i18n.t('forecast.bookedFor', { date });
  }
  return workedCount === days.length
    ? i18n.t('forecast.workedOn', { date })
    : i18n.t('forecast.partlyWorked', { date, workedCount, dayCount: days.length });
}

function ForecastRow({ check, owedCheck }) {
  const { t } = useTranslation();
  const today = useToday();
  const { days, production, isEstimate } = check;
  const delay = useStore((state) => selectPayrollDelay(state, production, today));
  const isBooked = owedCheck === null;
  const shootId = days[0].shoot.id;
  const captionLines = [
    describeDays(check, owedCheck, today),
    describeBasis(check, isBooked && delay.source === 'history' ? delay.delayDays : null),
  ];
  return (
    <ListRow
      leading={<DateTile date={check.expectedDate} tone={isBooked ? 'primary' : 'neutral'} />}
      title={production.title}
      subtitle={captionLines.filter(Boolean).join('\n')}
      trailing={
        <RowAmount amountCents={check.grossCents}>
          {isEstimate && <Badge label={t('forecast.estimate')} />}
        </RowAmount>
      }
      onPress={() => router.navigate(isBooked ? `/shoot/${shootId}` : getCheckHref(owedCheck))}
    />
  );
}
