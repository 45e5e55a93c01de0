import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatShortDate } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { i18n } from '../../i18n';

function describeItem({ type, row, payrollDelay }) {
  const date = formatShortDate(row.shoot.date);
  if (type === 'worked') {
    return i18n.t('forecast.workedOn', { date });
  }
  return payrollDelay.source === 'history'
    ? i18n.t('forecast.usualDelay', { date, count: payrollDelay.delayDays })
    : i18n.t('forecast.bookedFor', { date });
}

function openItem({ type, row }) {
  router.navigate(type === 'worked' ? `/paycheck/${row.shoot.id}` : `/shoot/${row.shoot.id}`);
}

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
          <ListRow
            key={item.row.shoot.id}
            leading={
              <DateTile
                date={item.expectedDate}
                tone={item.type === 'booked' ? 'primary' : 'neutral'}
              />
            }
            title={item.row.production.title}
            subtitle={describeItem(item)}
            trailing={<RowAmount amountCents={item.amountCents} />}
            onPress={() => openItem(item)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
