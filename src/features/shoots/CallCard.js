import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DirectionsButton } from './DirectionsButton';
import {
  describeCall,
  describeCallDate,
  describeRoleAndLocation,
} from '../../common/shoots/describeShoot';
import { CallTimeSheet } from '../../common/times/CallTimeSheet';
import { useTimeZoneLabel } from '../../common/times/useTimeZoneLabel';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { KeyCard, KeyHeading } from '../../components/KeyCard';
import { EqualRow } from '../../components/layout/EqualRow';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { Touchable } from '../../components/Touchable';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../../domain/dates';
import { isBookedShoot } from '../../domain/pay/cancellation';
import { getDirectionsDestination } from '../../domain/shoots/directions';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { selectProductionShoots } from '../../store/selectors';
import { spacing } from '../../theme';

/** "Day 2 of 3 this week" for a production's week of several days, else "In 3 days". */
function describeSchedule(shoot, productionShoots, today) {
  const weekStart = getWeekStart(shoot.date);
  const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
  const weekShoots = productionShoots.filter(
    (other) => other.date >= weekStart && other.date < nextWeekStart && isBookedShoot(other),
  );
  if (weekShoots.length <= 1) {
    return i18n.t('shoots.call.inDays', { count: countDaysBetween(today, shoot.date) });
  }
  return i18n.t(weekStart <= today ? 'shoots.call.dayOfThisWeek' : 'shoots.call.dayOfLaterWeek', {
    dayNumber: weekShoots.filter(({ date }) => date <= shoot.date).length,
    dayCount: weekShoots.length,
  });
}

/**
 * A booked day's date and call, with directions. It asks for a missing call time.
 * @param {{ hasTitle?: boolean }} props For use outside the shoot's own screen: the card then names
 *   the production and links to the shoot.
 */
export function CallCard({ day: { shoot, production }, hasTitle = false }) {
  const { t } = useTranslation();
  const today = useToday();
  const timeZoneLabel = useTimeZoneLabel(shoot);
  const productionShoots = useStore((state) => selectProductionShoots(state, production.id));
  const openSheet = useOpenSheet();
  const destination = getDirectionsDestination(shoot);
  const needsCall = shoot.callTime === null;

  return (
    <KeyCard role="group" aria-label={t(hasTitle ? 'shoots.call.nextLabel' : 'shoots.call.label')}>
      <SpreadRow>
        <Badge tone="solid" label={describeCallDate(shoot, today)} />
        <AppText variant="caption" color="onSurfaceInverseVariant">
          {describeSchedule(shoot, productionShoots, today)}
        </AppText>
      </SpreadRow>
      {hasTitle ? (
        <Touchable onPress={() => router.navigate(`/shoot/${shoot.id}`)} style={styles.link}>
          <KeyHeading
            title={production.title}
            caption={joinDetails([
              describeRoleAndLocation(shoot),
              needsCall && t('shoots.row.noCall'),
            ])}
          />
          {!needsCall && (
            <AppText variant="sectionTitle" color="inverseAccent">
              {joinDetails([describeCall(shoot), timeZoneLabel])}
            </AppText>
          )}
        </Touchable>
      ) : (
        <KeyHeading
          title={describeCall(shoot)}
          caption={joinDetails([timeZoneLabel, describeRoleAndLocation(shoot)])}
        />
      )}
      {(destination !== null || needsCall) && (
        <EqualRow>
          {destination !== null && <DirectionsButton variant="inverse" destination={destination} />}
          {needsCall && (
            <Button
              icon="time-outline"
              label={t('shoots.call.set')}
              onPress={() => openSheet(CallTimeSheet, { shoot })}
            />
          )}
        </EqualRow>
      )}
    </KeyCard>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.sm },
});
