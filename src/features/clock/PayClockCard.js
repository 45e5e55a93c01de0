import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayTotal } from './DayTotal';
import { RunningClock } from './RunningClock';
import { StillOnSet } from './StillOnSet';
import { TodayBadge } from './TodayBadge';
import { describeCall } from '../../common/shoots/describeShoot';
import { ShootTitleRow } from '../../common/shoots/ShootTitleRow';
import { useTimeZoneLabel } from '../../common/times/useTimeZoneLabel';
import { InverseCaption, KeyCard } from '../../components/KeyCard';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { Touchable } from '../../components/Touchable';
import { formatWeekdayDate } from '../../domain/dateFormat';
import { hasActualWrap } from '../../domain/times/plannedTimes';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { selectIsWrapInDoubt } from '../../store/selectors';
import { spacing } from '../../theme';

/**
 * The live pay of one of today's shoots.
 * @param {{ hasTitle?: boolean }} props For use outside the shoot's own screen: the card then names
 *   the production and links to the shoot.
 */
export function PayClockCard({ day, hasTitle = false }) {
  const { t } = useTranslation();
  return (
    <KeyCard role="group" aria-label={t('payClock.label')}>
      <ClockHeader day={day} hasTitle={hasTitle} />
      <ClockBody day={day} />
    </KeyCard>
  );
}

function ClockBody({ day }) {
  const { shoot } = day;
  const isWrapInDoubt = useClockSelector((state, clock) =>
    selectIsWrapInDoubt(state, clock, shoot.id),
  );
  if (hasActualWrap(shoot) || shoot.workType === 'idle') {
    return <DayTotal day={day} />;
  }
  return isWrapInDoubt ? <StillOnSet day={day} /> : <RunningClock day={day} />;
}

/** The status badge, and with `hasTitle` the call time and a link to the shoot. */
function ClockHeader({ day, hasTitle }) {
  const { shoot } = day;
  const today = useToday();
  const zoneLabel = useTimeZoneLabel(shoot);
  const callDetails = joinDetails([
    shoot.date !== today && formatWeekdayDate(shoot.date),
    hasTitle && shoot.callTime && describeCall(shoot),
    zoneLabel,
  ]);
  return (
    <View style={styles.header}>
      <SpreadRow>
        <TodayBadge shoot={shoot} />
        <InverseCaption>{callDetails}</InverseCaption>
      </SpreadRow>
      {hasTitle && (
        <Touchable onPress={() => router.navigate(`/shoot/${shoot.id}`)}>
          <ShootTitleRow day={day} titleVariant="sectionTitle" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: -spacing.xxs },
});
