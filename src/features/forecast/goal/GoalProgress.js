import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeMilestone } from './describeMilestone';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ProgressRing } from '../../../components/chart/ProgressRing';
import { EditButton } from '../../../components/EditButton';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatMonth } from '../../../domain/dateFormat';
import { formatShortMoney } from '../../../domain/money';
import { spacing } from '../../../theme';

const MIN_DETAILS_WIDTH = 120;

export function GoalProgress({ summary, onEdit }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { isCompact } = useBreakpoints();
  const { month, earnedCents, bookedCents, targetCents, progress } = summary;
  const percent = progress.progressPct;
  const header = (
    <SectionHeader
      title={t('forecast.goal.title', { month: formatMonth(month) })}
      action={<EditButton aria-label={t('forecast.goal.edit')} onPress={onEdit} />}
    />
  );

  return (
    <View style={styles.row}>
      {isCompact && <View style={styles.compactHeader}>{header}</View>}
      <ProgressRing
        percent={percent}
        text={t('forecast.goal.percent', { percent })}
        label={t('forecast.goal.percentLabel', { percent })}
      />
      <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
        {!isCompact && header}
        <View style={styles.amounts}>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('forecast.goal.progress', {
              earned: formatShortMoney(earnedCents),
              target: formatShortMoney(targetCents),
            })}
          </AppText>
          {summary.isEarnedEstimated && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t('forecast.goal.includesEstimates')}
            </AppText>
          )}
          {bookedCents > 0 && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t('forecast.goal.booked', { booked: formatShortMoney(bookedCents) })}
            </AppText>
          )}
        </View>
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
    gap: spacing.lg,
  },
  compactHeader: { width: '100%', marginTop: -spacing.sm },
  details: { flexGrow: 1, flexShrink: 1 },
  amounts: { marginTop: -spacing.sm, marginBottom: spacing.sm },
  milestone: { alignSelf: 'flex-start' },
});
