import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DateTile } from '../../components/DateTile';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { countDaysBetween } from '../../domain/dates';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { selectExpectedRows } from '../payments/paymentSelectors';

const MAX_ROW_COUNT = 3;

function describeExpectedDate(expectedDate, today) {
  const dayCount = countDaysBetween(today, expectedDate);
  if (dayCount < 0) {
    return i18n.t('home.nextPayments.daysAgo', { count: -dayCount });
  }
  if (dayCount === 0) {
    return i18n.t('home.nextPayments.today');
  }
  if (dayCount === 1) {
    return i18n.t('home.nextPayments.tomorrow');
  }
  return i18n.t('home.nextPayments.inDays', { count: dayCount });
}

export function NextPayments() {
  const { t } = useTranslation();
  const today = useToday();
  const rows = useStore((state) => selectExpectedRows(state, today));
  const seeAllButton = (
    <TextButton
      label={t('home.nextPayments.seeAll')}
      onPress={() => router.navigate('/payments?filter=all')}
    />
  );

  return (
    <Section title={t('home.nextPayments.title')} action={rows.length > 0 && seeAllButton}>
      <RowGroup>
        {rows.slice(0, MAX_ROW_COUNT).map(({ production, paycheck }) => (
          <ListRow
            key={paycheck.id}
            leading={<DateTile date={paycheck.expectedDate} />}
            title={production.title}
            subtitle={describeExpectedDate(paycheck.expectedDate, today)}
            trailing={<RowAmount amountCents={paycheck.grossCents} />}
            onPress={() => router.navigate(`/paycheck/${paycheck.id}`)}
          />
        ))}
        {rows.length === 0 && (
          <ListRow
            leading={<IconCircle icon="wallet-outline" />}
            title={t('home.nextPayments.emptyTitle')}
            subtitle={t('home.nextPayments.emptyMessage')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
