import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { formatMonth } from '../../domain/dateFormat';
import { formatShortMoney } from '../../domain/money';
import { spacing } from '../../theme';
import { describeMilestone } from '../forecast/goal/describeMilestone';
import { useGoalSummary } from '../forecast/goal/useGoalSummary';

export function GoalSummaryCard() {
  const { t } = useTranslation();
  const { month, earnedCents, targetCents, progress } = useGoalSummary();
  const titleKey = progress ? 'forecast.goal.title' : 'forecast.goal.earnedTitle';
  return (
    <Card onPress={() => router.navigate('/forecast')} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.title}>
          {t(titleKey, { month: formatMonth(month) })}
        </AppText>
        <AppText variant="amount">
          {formatShortMoney(earnedCents)}
          {progress && (
            <AppText variant="caption" color="onSurfaceVariant">
              {' '}
              {t('forecast.goal.ofTarget', { target: formatShortMoney(targetCents) })}
            </AppText>
          )}
        </AppText>
      </View>
      {progress ? (
        <ProgressBar
          label={t('forecast.goal.percentLabel', { percent: progress.progressPct })}
          percent={progress.progressPct}
        />
      ) : (
        <AppText variant="captionStrong" color="onPrimaryContainer">
          {t('forecast.goal.prompt')}
        </AppText>
      )}
      {progress?.milestone ? (
        <AppText variant="caption" color="onSurfaceVariant">
          {describeMilestone(progress)}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { flexGrow: 1 },
});
