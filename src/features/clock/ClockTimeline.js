import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../common/pay/formatDuration';
import { InverseCaption } from '../../components/KeyCard';
import { SegmentBar } from '../../components/SegmentBar';
import { countMealPenalties } from '../../domain/pay/mealPenalties';
import { countIntervalMinutes, sumIntervalMinutes } from '../../domain/times/intervals';
import { i18n } from '../../i18n';
import { spacing } from '../../theme';

const TRACK_COLOR = 'inverseContainer';
const TIER_COLORS = {
  straight_time: 'chartNeutral',
  overtime: 'primary',
  double_time: 'inverseAccent',
  golden_time: 'chartPrimaryMuted',
  meal: TRACK_COLOR,
};

function describeSegment(segment) {
  return i18n.t('payClock.timelineSegment', {
    tier: i18n.t(`payClock.tiers.${segment.tier}`),
    duration: formatDuration(countIntervalMinutes(segment)),
  });
}

function describeNextEvent({ timeline: { nextEvent }, mealMinutes, pay }) {
  if (mealMinutes !== null) {
    return i18n.t('payClock.mealLength', { duration: formatDuration(mealMinutes) });
  }
  if (nextEvent === null) {
    return i18n.t('payClock.lastTier');
  }
  const duration = formatDuration(nextEvent.minutes);
  if (nextEvent.type !== 'meal_penalty') {
    const tier = i18n.t(`payClock.tiers.${nextEvent.type}`);
    return i18n.t('payClock.nextTier', { tier, duration });
  }
  const count = countMealPenalties(pay.payLines);
  return count === 0
    ? i18n.t('payClock.firstPenalty', { duration })
    : i18n.t('payClock.nextPenalty', { count, duration });
}

/** The day's tiers and meals as a bar, above the time to the next penalty or tier. */
export function ClockTimeline({ payClock }) {
  const { t } = useTranslation();
  const { segments, totalMinutes } = payClock.timeline;
  const barSegments = [
    ...segments.map((segment) => ({
      value: countIntervalMinutes(segment),
      color: TIER_COLORS[segment.tier],
    })),
    { value: totalMinutes - sumIntervalMinutes(segments), color: TRACK_COLOR },
  ];
  return (
    <View style={styles.timeline}>
      <SegmentBar
        label={t('payClock.timeline', { segments: segments.map(describeSegment).join(', ') })}
        segments={barSegments}
      />
      <InverseCaption>{describeNextEvent(payClock)}</InverseCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.xs + spacing.xxs },
});
