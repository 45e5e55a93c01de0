import { lruMemoize } from 'reselect';

import { NextShootCard } from './NextShootCard';
import { NoShootCard } from './NoShootCard';
import { isTodayShoot } from '../../domain/shoots/shootStatus';
import { getCurrentMinute, useClockValue } from '../../hooks/useClockValue';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectShootRows } from '../../store/selectors';
import { hasSameItems } from '../../store/selectors/createSelector';
import { PayClockCard } from '../pay/clock/PayClockCard';

// The result keeps its identity from minute to minute, so a tick renders only the pay clock.
const listTodayShootIds = lruMemoize(
  (rows, today, now) =>
    rows.filter(({ shoot }) => isTodayShoot(shoot, { today, now })).map(({ shoot }) => shoot.id),
  { resultEqualityCheck: hasSameItems },
);

/** A pay clock for each of today's shoots, or else the next booking. */
export function CurrentShoots() {
  const today = useToday();
  const rows = useStore(selectShootRows);
  const todayShootIds = useClockValue(() => listTodayShootIds(rows, today, getCurrentMinute()));

  if (todayShootIds.length > 0) {
    return todayShootIds.map((shootId) => (
      <PayClockCard key={shootId} shootId={shootId} hasTitle />
    ));
  }
  const nextRow = rows.find(({ shoot }) => shoot.date > today && !shoot.isCanceled);
  return nextRow ? (
    <NextShootCard row={nextRow} today={today} />
  ) : (
    <NoShootCard hasPastShoots={rows.length > 0} />
  );
}
