import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayTimesSheet } from './DayTimesSheet';
import { getCheckInTime } from './getCheckInTime';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { getCurrentClockMinute } from '../../../domain/clock/currentMinute';
import { formatClockTime } from '../../../domain/dateFormat';
import { getWrapClockMinute, listMealIntervals } from '../../../domain/shoots/shootTimes';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useStore } from '../../../hooks/useStore';
import { selectShootRow } from '../../../store/selectors';
import { FigureRow } from '../FigureRow';

const NO_MEAL = { name: 'meal', time: null, isPast: false };

function listDayTimes(shoot, now) {
  const { callTime, wrapTime } = shoot;
  const clockMinute = getCurrentClockMinute(shoot, now);
  const meals = listMealIntervals(shoot).map(({ mealBreak, startMinute }) => ({
    name: mealBreak.isPaid ? 'breakfast' : 'meal',
    time: mealBreak.start,
    isPast: startMinute <= clockMinute,
  }));
  return [
    { name: 'checkIn', time: getCheckInTime(shoot), isPast: shoot.checkInAt !== null },
    { name: 'call', time: callTime, isPast: clockMinute >= 0 },
    ...(meals.length > 0 ? meals : [NO_MEAL]),
    {
      name: shoot.wrapsNextDay ? 'wrapNextDay' : 'wrap',
      time: wrapTime,
      isPast: wrapTime !== null && getWrapClockMinute(shoot) <= clockMinute,
    },
  ];
}

/** A shoot's check-in, call, meals and wrap. Pressing the card edits them. */
export function DayTimesCard({ shootId }) {
  const shoot = useStore((state) => selectShootRow(state, shootId)?.shoot);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!shoot) {
    return null;
  }
  return (
    <>
      <DayTimesButton shoot={shoot} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <DayTimesSheet shoot={shoot} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function DayTimesButton({ shoot, onPress }) {
  const { t } = useTranslation();
  const figures = listDayTimes(shoot, useCurrentMinute()).map(({ name, time, isPast }) => ({
    label: t(`payClock.times.${name}`),
    value: time ? formatClockTime(time) : t('payClock.times.noTime'),
    spokenValue: time ? formatClockTime(time) : t('common.notSet'),
    icon: isPast ? (
      <Icon name="checkmark-circle" color="primary" />
    ) : (
      <Icon name="ellipse-outline" color="onSurfaceVariant" />
    ),
  }));
  const times = figures
    .map(({ label, spokenValue }) => t('payClock.times.labeledTime', { label, time: spokenValue }))
    .join(', ');
  return (
    <Card aria-label={t('payClock.times.editLabel', { times })} onPress={onPress}>
      <FigureRow figures={figures} />
    </Card>
  );
}
