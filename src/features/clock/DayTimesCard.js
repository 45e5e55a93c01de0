import { useTranslation } from 'react-i18next';

import { DayTimesSheet } from '../../common/times/DayTimesSheet';
import { useTimeZoneLabel } from '../../common/times/useTimeZoneLabel';
import { Caption } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FigureGrid } from '../../components/FigureGrid';
import { Icon } from '../../components/Icon';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { formatClockTime } from '../../domain/dateFormat';
import { getDayPay } from '../../domain/pay/dayPay';
import { isDayNeedingTimes } from '../../domain/payments/checkStatus';
import { getCallTimestamp, getCheckInTime, resolveShootTimes } from '../../domain/times/shootTimes';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useClockValue } from '../../hooks/useClockValue';
import { useStore } from '../../hooks/useStore';
import { selectDay } from '../../store/selectors';

const NO_MEAL = { name: 'meal', time: null };

function listMealTimes(shoot) {
  const meals = shoot.callTime === null ? [] : resolveShootTimes(shoot).meals;
  const mealTimes = meals.map(({ mealBreak }) => ({
    name: mealBreak.isPaid ? 'breakfast' : 'meal',
    time: mealBreak.start,
    isPlanned: mealBreak.isPlanned,
  }));
  return mealTimes.length > 0 ? mealTimes : [NO_MEAL];
}

/** Returns the day's times in order. Only the call, which is never planned, has a `timestamp`. */
function listDayTimes(shoot) {
  const { callTime, wrapTime, wrapsNextDay, isWrapPlanned } = shoot;
  return [
    { name: 'checkIn', time: getCheckInTime(shoot) },
    { name: 'call', time: callTime, timestamp: callTime && getCallTimestamp(shoot) },
    ...listMealTimes(shoot),
    { name: wrapsNextDay ? 'wrapNextDay' : 'wrap', time: wrapTime, isPlanned: isWrapPlanned },
  ];
}

/** A shoot's check-in, call, meals and wrap, with a banner if they are missing or invalid. */
export function DayTimesCard({ shootId }) {
  const day = useStore((state) => selectDay(state, shootId));
  const openSheet = useOpenSheet();
  if (!day) {
    return null;
  }
  const { shoot } = day;
  const editTimes = () => openSheet(DayTimesSheet, { shoot });
  return (
    <>
      <TimesRequestBanner day={day} onPress={editTimes} />
      {shoot.workType !== 'idle' && <TimeFigures shoot={shoot} onPress={editTimes} />}
    </>
  );
}

function TimesRequestBanner({ day, onPress }) {
  const { t } = useTranslation();
  const isVisible = useClockSelector((_state, clock) => isDayNeedingTimes(day, clock));
  const { basis } = getDayPay(day);
  if (!isVisible) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="time-outline"
      title={t(`payClock.requests.${basis}.title`)}
      message={t(`payClock.requests.${basis}.message`)}
      actions={[{ label: t(`payClock.requests.${basis}.action`), onPress }]}
    />
  );
}

function TimeFigures({ shoot, onPress }) {
  const { t } = useTranslation();
  const zoneLabel = useTimeZoneLabel(shoot);
  const figures = listDayTimes(shoot).map(({ name, time, timestamp, isPlanned }) => ({
    label: t(`payClock.${isPlanned ? 'plannedTimes' : 'times'}.${name}`),
    value: time ? formatClockTime(time) : t('common.notSet'),
    isMuted: time === null || isPlanned,
    icon: <ProgressIcon isActual={time !== null && !isPlanned} timestamp={timestamp} />,
  }));
  const labeledTimes = figures.map(({ label, value }) =>
    t('payClock.times.labeledTime', { label, time: value }),
  );
  const zoneNotice = zoneLabel && t('times.zone.notice', { zone: zoneLabel });
  const times = [...labeledTimes, zoneNotice].filter(Boolean).join(', ');
  return (
    <Card aria-label={t('payClock.times.editLabel', { times })} onPress={onPress}>
      <FigureGrid figures={figures} isAccessible={false} />
      {zoneNotice !== null && <Caption align="center">{zoneNotice}</Caption>}
    </Card>
  );
}

function ProgressIcon({ isActual, timestamp = 0 }) {
  const isReached = useClockValue((now) => isActual && timestamp <= now);
  return isReached ? (
    <Icon name="checkmark-circle" color="primary" />
  ) : (
    <Icon name="ellipse-outline" color="onSurfaceVariant" />
  );
}
