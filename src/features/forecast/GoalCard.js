import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GoalSheet } from './GoalSheet';
import { describeMilestone } from '../../common/goals/describeMilestone';
import { useProAccess } from '../../common/subscription/useProAccess';
import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/chart/ProgressRing';
import { EditButton } from '../../components/EditButton';
import { EqualRow } from '../../components/layout/EqualRow';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { useSave } from '../../components/overlay/useSave';
import { SectionHeader } from '../../components/SectionHeader';
import { formatMonth } from '../../domain/dateFormat';
import { formatShortMoney } from '../../domain/money';
import { useActions } from '../../hooks/useActions';
import { useClockSelector } from '../../hooks/useClockSelector';
import { joinDetails } from '../../i18n/joinDetails';
import { selectGoalSummary } from '../../store/selectors';
import { spacing } from '../../theme';

/** The current month's goal. It stays readable without Pro. */
export function GoalCard() {
  const summary = useClockSelector(selectGoalSummary);
  const { saveRecord } = useActions();
  const { requirePro } = useProAccess();
  const saveChange = useSave();
  const [isEditing, setIsEditing] = useState(false);

  function openEditor() {
    setIsEditing(requirePro());
  }

  function acceptSuggestedTarget() {
    if (requirePro()) {
      saveChange(() =>
        saveRecord('goals', { id: summary.month, targetCents: summary.suggestedTargetCents }),
      );
    }
  }

  return (
    <Card>
      {summary.progress ? (
        <GoalProgress summary={summary} onEdit={openEditor} />
      ) : (
        <GoalPrompt
          summary={summary}
          onEdit={openEditor}
          onAcceptSuggestion={acceptSuggestedTarget}
        />
      )}
      {isEditing && <GoalSheet month={summary.month} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const MIN_DETAILS_WIDTH = 120;

function GoalProgress({ summary, onEdit }) {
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
          <Caption>
            {t('forecast.goal.progress', {
              earned: formatShortMoney(earnedCents),
              target: formatShortMoney(targetCents),
            })}
          </Caption>
          <Caption>{t('forecast.goal.basis')}</Caption>
          {summary.isEarnedEstimated && <Caption>{t('forecast.goal.includesEstimates')}</Caption>}
          {bookedCents > 0 && (
            <Caption>
              {t('forecast.goal.booked', { booked: formatShortMoney(bookedCents) })}
            </Caption>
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

/** Asks for a goal in a month that has none, and offers the previous one. */
function GoalPrompt({ summary, onEdit, onAcceptSuggestion }) {
  const { t } = useTranslation();
  const { month, earnedCents, bookedCents, suggestedTargetCents } = summary;
  return (
    <>
      <View>
        <AppText role="heading" variant="sectionTitle">
          {t('forecast.goal.title', { month: formatMonth(month) })}
        </AppText>
        <Caption>
          {joinDetails([
            t('forecast.goal.earned', { earned: formatShortMoney(earnedCents) }),
            summary.isEarnedEstimated && t('forecast.goal.includesEstimates'),
            bookedCents > 0 && t('forecast.goal.booked', { booked: formatShortMoney(bookedCents) }),
          ])}
        </Caption>
      </View>
      <EqualRow>
        <Button variant="secondary" label={t('forecast.goal.set')} onPress={onEdit} />
        {suggestedTargetCents !== null && (
          <Button
            label={t('forecast.goal.acceptSuggestion', {
              target: formatShortMoney(suggestedTargetCents),
            })}
            onPress={onAcceptSuggestion}
          />
        )}
      </EqualRow>
    </>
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
