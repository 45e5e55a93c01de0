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
import { formatMonth } from '../../domain/dateFormat';
import { formatShortMoney, formatWholeDollars } from '../../domain/money';
import { spacing } from '../../theme';

function openForecast() {
  router.navigate(DESTINATIONS.forecast.href);
}

/** Replaces the card in a month without a goal, earnings or bookings. */
export function GoalPromptRow({ month }) {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<IconCircle icon="flag-outline" tone="primary" />}
      title={t('home.goal.promptTitle', { month: formatMonth(month) })}
      subtitle={t('home.goal.promptMessage')}
      hasChevron
      onPress={openForecast}
    />
  );
}

/** @param {{ summary: object }} props The result of `selectGoalSummary`. */
export function GoalSummaryCard({ summary }) {
  const { t } = useTranslation();
  const { month, earnedCents, bookedCents, targetCents, progress } = summary;
  const titleKey = progress ? 'forecast.goal.title' : 'forecast.goal.earnedTitle';
  const messages = [
    progress?.milestone && describeMilestone(progress),
    bookedCents > 0 &&
      t('home.goal.booked', { amount: formatWholeDollars(earnedCents + bookedCents) }),
  ].filter(Boolean);
  return (
    <Card onPress={openForecast} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.title}>
          {t(titleKey, { month: formatMonth(month) })}
        </AppText>
        <AppText variant="amount">
          {formatShortMoney(earnedCents)}
          {progress && (
            <Caption>
              {' '}
              {t('forecast.goal.ofTarget', { target: formatShortMoney(targetCents) })}
            </Caption>
          )}
        </AppText>
        {summary.isEarnedEstimated && (
          <Caption style={styles.subtitle}>{t('forecast.goal.includesEstimates')}</Caption>
        )}
      </View>
      {progress && (
        <ProgressBar
          label={t('forecast.goal.percentLabel', { percent: progress.progressPct })}
          percent={progress.progressPct}
          pendingPercent={progress.bookedPct}
        />
      )}
      {messages.length > 0 && <Caption>{messages.join('\n')}</Caption>}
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
  subtitle: { width: '100%' },
});
