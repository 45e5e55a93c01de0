import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallTimePicker } from './CallTimePicker';
import { DirectionsButton } from './DirectionsButton';
import { formatDuration } from '../../common/pay/formatDuration';
import { describeCall, describeCallDate } from '../../common/shoots/describeShoot';
import { ShootTitleRow } from '../../common/shoots/ShootTitleRow';
import { CallTimeSheet } from '../../common/times/CallTimeSheet';
import { DayTimesSheet } from '../../common/times/DayTimesSheet';
import { useClockTransition } from '../../common/times/useClockTransition';
import { useTimeZoneLabel } from '../../common/times/useTimeZoneLabel';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { InverseCaption, KeyCard, KeyHeading } from '../../components/KeyCard';
import { EqualRow } from '../../components/layout/EqualRow';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { formatClockTime } from '../../domain/dateFormat';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../../domain/dates';
import { isBookedShoot } from '../../domain/pay/cancellation';
import { getDirectionsDestination } from '../../domain/shoots/directions';
import { getCheckInTime, getElapsedMinute } from '../../domain/times/shootTimes';
import { useClockValue } from '../../hooks/useClockValue';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { selectDays } from '../../store/selectors';
import { radius, sizes, spacing } from '../../theme';
import { TodayBadge } from '../clock/TodayBadge';

const MAX_NOTES_LINES = 2;

/**
 * A booked day before its call: the call time, Directions, and Check in or Change call.
 * @param {object} props
 * @param {boolean} [props.hasClock] The day's pay clock is open, so the actor can check in.
 * @param {boolean} [props.hasTitle] For use outside the shoot's own screen: the card then gives the
 *   production, date, role and notes, and links to the shoot.
 */
export function CallCard({ day, hasClock = false, hasTitle = false }) {
  const { t } = useTranslation();
  const { shoot } = day;
  const timeZoneLabel = useTimeZoneLabel(shoot);
  const openSheet = useOpenSheet();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const destination = getDirectionsDestination(shoot);
  const hasCall = shoot.callTime !== null;
  const labelKey = hasTitle ? 'shoots.call.nextLabel' : 'shoots.call.label';
  const editCall = () => (hasCall ? setIsPickerOpen(true) : openSheet(CallTimeSheet, { shoot }));

  const callButton = (
    <Button
      variant={hasCall || hasClock ? 'inverse' : 'primary'}
      icon="time-outline"
      label={t(hasCall ? 'shoots.call.change' : 'shoots.call.set')}
      onPress={editCall}
    />
  );

  return (
    <KeyCard role="group" aria-label={t(hasClock ? 'payClock.label' : labelKey)}>
      <ScheduleRow shoot={shoot} hasClock={hasClock} hasDate={hasTitle} />
      <View>
        <Touchable onPress={editCall} style={[styles.call, hasTitle && styles.callAboveTitle]}>
          <KeyHeading
            title={describeCall(shoot)}
            caption={joinDetails([timeZoneLabel, !hasTitle && shoot.locationLabel])}
          />
        </Touchable>
        {hasTitle && <ShootLink day={day} />}
      </View>
      {hasClock && !hasCall && callButton}
      <EqualRow>
        {destination !== null && <DirectionsButton variant="inverse" destination={destination} />}
        {hasClock ? <CheckInButton shoot={shoot} /> : callButton}
      </EqualRow>
      {isPickerOpen && <CallTimePicker shoot={shoot} onClose={() => setIsPickerOpen(false)} />}
    </KeyCard>
  );
}

/** "Day 2 of 3" within the production's week, or null if that week has one booked day. */
function describeDayNumber(shoot, days) {
  const weekStart = getWeekStart(shoot.date);
  const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
  const weekShoots = days
    .map((day) => day.shoot)
    .filter((other) => other.productionId === shoot.productionId && isBookedShoot(other))
    .filter(({ date }) => date >= weekStart && date < nextWeekStart);
  const dates = [...new Set(weekShoots.map(({ date }) => date))];
  if (dates.length <= 1) {
    return null;
  }
  const dayNumber = dates.filter((date) => date <= shoot.date).length;
  return i18n.t('shoots.call.dayNumber', { dayNumber, dayCount: dates.length });
}

function ScheduleRow({ shoot, hasClock, hasDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const days = useStore(selectDays);
  const minutesUntilCall = useClockValue((now) =>
    hasClock && shoot.callTime !== null ? -getElapsedMinute(shoot, now) : null,
  );
  const dayCount = countDaysBetween(today, shoot.date);
  const distance = dayCount > 1 ? t('shoots.call.inDays', { count: dayCount }) : null;
  const caption =
    minutesUntilCall === null
      ? (describeDayNumber(shoot, days) ?? (hasDate && distance))
      : t('shoots.call.countdown', { duration: formatDuration(minutesUntilCall) });

  return (
    <SpreadRow>
      {hasClock ? (
        <TodayBadge shoot={shoot} />
      ) : (
        <Badge tone="solid" label={(!hasDate && distance) || describeCallDate(shoot, today)} />
      )}
      <InverseCaption>{caption}</InverseCaption>
    </SpreadRow>
  );
}

function ShootLink({ day }) {
  const { shoot } = day;
  const { colors } = useTheme();

  return (
    <Touchable onPress={() => router.navigate(`/shoot/${shoot.id}`)} style={styles.link}>
      <ShootTitleRow day={day} titleVariant="bodyStrong" />
      {shoot.notes !== '' && (
        <View style={[styles.notes, { backgroundColor: colors.inverseContainer }]}>
          <AppText variant="caption" color="onSurfaceInverse" numberOfLines={MAX_NOTES_LINES}>
            {shoot.notes.replace(/\s+/g, ' ')}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

/** Records the check-in. Once it is recorded, the button shows its time and opens the day's times. */
function CheckInButton({ shoot }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const runTransition = useClockTransition(shoot);
  const checkInTime = getCheckInTime(shoot);

  if (checkInTime !== null) {
    return (
      <Button
        variant="inverse"
        label={t('payClock.checkedIn', { time: formatClockTime(checkInTime) })}
        onPress={() => openSheet(DayTimesSheet, { shoot })}
      />
    );
  }
  return (
    <Button
      icon="checkmark-circle-outline"
      label={t('payClock.actions.checkIn')}
      onPress={() =>
        shoot.callTime === null
          ? openSheet(CallTimeSheet, { shoot, isCheckIn: true })
          : runTransition('recordCheckIn')
      }
    />
  );
}

const styles = StyleSheet.create({
  call: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  // The touch target extends into the gap above, so that the title stays close to the time.
  callAboveTitle: { justifyContent: 'flex-end', marginTop: -spacing.md },
  link: { gap: spacing.sm },
  notes: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
