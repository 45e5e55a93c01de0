import { NextShootCard } from './NextShootCard';
import { NoShootCard } from './NoShootCard';
import { isTodayShoot } from '../../domain/shoots/shootStatus';
import { useClockFilter } from '../../hooks/useClockFilter';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectDays } from '../../store/selectors';
import { PayClockCard } from '../clock/PayClockCard';

/** A pay clock for each of today's shoots, or else the next booking. */
export function CurrentShoots() {
  const today = useToday();
  const rows = useStore(selectDays);
  const todayRows = useClockFilter(rows, isTodayShoot);

  if (todayRows.length > 0) {
    return todayRows.map(({ shoot }) => (
      <PayClockCard key={shoot.id} shootId={shoot.id} hasTitle />
    ));
  }
  const nextRow = rows.find(({ shoot }) => shoot.date > today && !shoot.isCanceled);
  return nextRow ? (
    <NextShootCard row={nextRow} today={today} />
  ) : (
    <NoShootCard hasPastShoots={rows.length > 0} />
  );
}
