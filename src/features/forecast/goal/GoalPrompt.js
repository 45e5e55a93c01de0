import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EqualRow } from '../../../components/layout/EqualRow';
import { formatMonth } from '../../../domain/dateFormat';
import { formatShortMoney } from '../../../domain/money';
import { joinDetails } from '../../../i18n/joinDetails';

/** Asks for a goal in a month that has none, and offers the previous one. */
export function GoalPrompt({ summary, onEdit, onKeep }) {
  const { t } = useTranslation();
  const { month, earnedCents, bookedCents, suggestedTargetCents } = summary;
  return (
    <>
      <View>
        <AppText role="heading" variant="sectionTitle">
          {t('forecast.goal.title', { month: formatMonth(month) })}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {joinDetails([
            t('forecast.goal.earned', { earned: formatShortMoney(earnedCents) }),
            summary.isEarnedEstimated && t('forecast.goal.includesEstimates'),
            bookedCents > 0 && t('forecast.goal.booked', { booked: formatShortMoney(bookedCents) }),
          ])}
        </AppText>
      </View>
      <EqualRow>
        <Button variant="secondary" label={t('forecast.goal.set')} onPress={onEdit} />
        {suggestedTargetCents !== null && (
          <Button
            label={t('forecast.goal.keep', { target: formatShortMoney(suggestedTargetCents) })}
            onPress={onKeep}
          />
        )}
      </EqualRow>
    </>
  );
}
