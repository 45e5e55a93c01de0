import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeMilestone } from '../../common/goals/describeMilestone';
import { DESTINATIONS } from '../../common/navigation/destinations';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { formatMonth } from '../../domain/dateFormat';
import { formatShortMoney, formatWholeDollars } from '../../domain/money';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectGoalSummary } from '../../store/selectors';
import { spacing } from '../../theme';

function openForecast() {
  router.navigate(DESTINATIONS.forecast.href);
}

/** Replaces the card in a month without a goal, earnings or bookings. */
function GoalPrompt({ month }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="flag-outline" tone="primary" />}
        title={t('home.goal.promptTitle', { month: formatMonth(month) })}
        subtitle={t('home.goal.promptMessage')}
        hasChevron
        onPress={openForecast}
      />
    </RowGroup>
  );
}

export function GoalSummaryCard() {
  const { t } = useTranslation();
  const summary = useClockSelector(selectGoalSummary);
  const { month, earnedCents, bookedCents, targetCents, progress } = summary;
  const messages = [
    t(summary.isEarnedEstimated ? 'home.goal.estimatedBasis' : 'home.goal.basis'),
    summary.hasDaylessIncome && t('home.goal.daylessIncome'),
    bookedCents > 0 &&
      t('home.goal.booked', { amount: formatWholeDollars(earnedCents + bookedCents) }),
    progress?.milestone && describeMilestone(progress),
  ].filter(Boolean);

  if (!progress && earnedCents + bookedCents === 0) {
    return <GoalPrompt month={month} />;
  }
  return (
    <Card onPress={openForecast} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.title}>
          {t('home.goal.title', { month: formatMonth(month) })}
        </AppText>
        <AppText variant="amount">
          {formatShortMoney(earnedCents)}
          {progress && (
            <Caption> {t('common.ofTarget', { target: formatShortMoney(targetCents) })}</Caption>
          )}
        </AppText>
      </View>
      {progress && (
        <ProgressBar
          label={t('forecast.goal.percentLabel', { percent: progress.progressPct })}
          percent={progress.progressPct}
          pendingPercent={progress.bookedPct}
        />
      )}
      <Caption>{messages.join(' ')}</Caption>
      {!progress && (
        <AppText variant="captionStrong" color="onPrimaryContainer">
          {t('forecast.goal.prompt')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { flexGrow: 1 },
});
