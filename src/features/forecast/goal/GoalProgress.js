import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeMilestone } from './describeMilestone';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ProgressRing } from '../../../components/chart/ProgressRing';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { formatMonth } from '../../../domain/dateFormat';
import { formatShortMoney } from '../../../domain/money';
import { spacing } from '../../../theme';

export function GoalProgress({ summary, onEdit }) {
  const { t } = useTranslation();
  const { month, earnedCents, targetCents, progress } = summary;
  const percent = progress.progressPct;
  return (
    <View style={styles.row}>
      <ProgressRing
        percent={percent}
        text={t('forecast.goal.percent', { percent })}
        label={t('forecast.goal.percentLabel', { percent })}
      />
      <View style={styles.details}>
        <SectionHeader
          title={t('forecast.goal.title', { month: formatMonth(month) })}
          action={
            <TextButton
              label={t('common.edit')}
              aria-label={t('forecast.goal.edit')}
              onPress={onEdit}
            />
          }
        />
        <AppText variant="caption" color="onSurfaceVariant" style={styles.amounts}>
          {t('forecast.goal.progress', {
            earned: formatShortMoney(earnedCents),
            target: formatShortMoney(targetCents),
          })}
        </AppText>
        {progress.milestone !== null && (
          <Badge
            tone="success"
            icon="sparkles"
            label={describeMilestone(progress)}
            style={styles.milestone}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  amounts: { marginTop: -spacing.sm, marginBottom: spacing.sm },
  milestone: { alignSelf: 'flex-start' },
});
