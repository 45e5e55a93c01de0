import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ADD_SHOOT_HREF } from '../../common/navigation/destinations';
import { openPayments } from '../../common/payments/openPayments';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/chart/BarChart';
import { LegendItem } from '../../components/chart/LegendItem';
import { EmptyState } from '../../components/EmptyState';
import { KeyAmount } from '../../components/KeyCard';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { TextButton } from '../../components/TextButton';
import { formatShortDate } from '../../domain/dateFormat';
import { DAYS_PER_WEEK, getDayOfMonth } from '../../domain/dates';
import { formatWholeDollars } from '../../domain/money';
import { i18n } from '../../i18n';
import { sizes, spacing } from '../../theme';

const CHART_HEIGHT = 150;
const WIDE_CHART_HEIGHT = 260;

function describeWeek(week, index) {
  const date = formatShortDate(week.startDate);
  const dayOfMonth = getDayOfMonth(week.startDate);
  const startsMonth = index === 0 || dayOfMonth <= DAYS_PER_WEEK;
  return {
    key: week.startDate,
    axisLabel: startsMonth ? date : String(dayOfMonth),
    description: i18n.t('forecast.bar', {
      date,
      worked: formatWholeDollars(week.workedCents),
      booked: formatWholeDollars(week.bookedCents),
    }),
    totalCents: week.totalCents,
    solidCents: week.workedCents,
  };
}

/** `selectedWeek` is undefined when no week has a payment. */
export function ForecastCard({ forecast, selectedWeek, onSelectWeek }) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoints();
  const overdueLink = forecast.overdueCents > 0 && (
    <TextButton
      color="onErrorContainer"
      label={t('forecast.overdue', { amount: formatWholeDollars(forecast.overdueCents) })}
      onPress={() => openPayments('overdue')}
    />
  );

  if (!selectedWeek) {
    return (
      <Card>
        <EmptyState
          icon="bar-chart-outline"
          title={t('forecast.empty.title')}
          message={t('forecast.empty.message')}
          actionLabel={t('forecast.empty.action')}
          onAction={() => router.navigate(ADD_SHOOT_HREF)}
        />
        {overdueLink}
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View accessible>
        <Caption>{t('forecast.total', { weekCount: forecast.weeks.length })}</Caption>
        <KeyAmount color="onSurface">
          {forecast.isEstimate && <AppText variant="sectionTitle">{t('forecast.about')} </AppText>}
          {formatWholeDollars(forecast.totalCents)}
        </KeyAmount>
      </View>
      <BarChart
        label={t('forecast.chart')}
        bars={forecast.weeks.map(describeWeek)}
        height={isWide ? WIDE_CHART_HEIGHT : CHART_HEIGHT}
        selectedKey={selectedWeek.startDate}
        onSelect={onSelectWeek}
      />
      <View style={styles.footer}>
        <View style={styles.legend}>
          <LegendItem color="primary" label={t('forecast.worked')} />
          <LegendItem color="chartPrimaryMuted" label={t('forecast.booked')} />
        </View>
        {overdueLink}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  legend: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
});
