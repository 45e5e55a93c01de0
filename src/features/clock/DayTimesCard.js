import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayTimesSheet } from './DayTimesSheet';
import { Card } from '../../components/Card';
import { FigureGrid } from '../../components/FigureGrid';
import { Icon } from '../../components/Icon';
import { formatClockTime } from '../../domain/dateFormat';
import {
  getCallTimestamp,
  getCheckInTime,
  getShootTimestamp,
  getWrapClockMinute,
  listMealIntervals,
} from '../../domain/shoots/shootTimes';
import { useClockValue } from '../../hooks/useClockValue';
import { useStore } from '../../hooks/useStore';
import { selectDay } from '../../store/selectors';

const NO_MEAL = { name: 'meal', time: null };

/** A time is reached at its `timestamp`. A check-in has none: it is reached once it is set. */
function listDayTimes(shoot) {
  const { callTime, wrapTime } = shoot;
  const meals = listMealIntervals(shoot).map(({ mealBreak, startMinute }) => ({
    name: mealBreak.isPaid ? 'breakfast' : 'meal',
    time: mealBreak.start,
    timestamp: getShootTimestamp(shoot, startMinute),
  }));
  return [
    { name: 'checkIn', time: getCheckInTime(shoot) },
    { name: 'call', time: callTime, timestamp: getCallTimestamp(shoot) },
    ...(meals.length > 0 ? meals : [NO_MEAL]),
    {
      name: shoot.wrapsNextDay ? 'wrapNextDay' : 'wrap',
      time: wrapTime,
      timestamp: wrapTime && getShootTimestamp(shoot, getWrapClockMinute(shoot)),
    },
  ];
}

/** A shoot's check-in, call, meals and wrap. Pressing the card edits them. */
export function DayTimesCard({ shootId }) {
  const { t } = useTranslation();
  const shoot = useStore((state) => selectDay(state, shootId)?.shoot);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!shoot) {
    return null;
  }

  const figures = listDayTimes(shoot).map(({ name, time, timestamp }) => ({
    label: t(`payClock.times.${name}`),
    value: time ? formatClockTime(time) : t('common.notSet'),
    isMuted: time === null,
    icon: <ProgressIcon isSet={time !== null} timestamp={timestamp} />,
  }));
  const labeledTimes = figures.map(({ label, value }) =>
    t('payClock.times.labeledTime', { label, time: value }),
  );
  return (
    <>
      <Card
        aria-label={t('payClock.times.editLabel', { times: labeledTimes.join(', ') })}
        onPress={() => setIsSheetOpen(true)}
      >
        <FigureGrid figures={figures} isAccessible={false} />
      </Card>
      {isSheetOpen && <DayTimesSheet shoot={shoot} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function ProgressIcon({ isSet, timestamp = 0 }) {
  const isReached = useClockValue((now) => isSet && timestamp <= now);
  return isReached ? (
    <Icon name="checkmark-circle" color="primary" />
  ) : (
    <Icon name="ellipse-outline" color="onSurfaceVariant" />
  );
}
