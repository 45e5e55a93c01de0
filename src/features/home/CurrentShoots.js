import { NextCallRow } from './NextCallRow';
import { NoShootCard } from './NoShootCard';
import { useClockSelector } from '../../hooks/useClockSelector';
import {
  selectDaysWrappedToday,
  selectNextCallDay,
  selectOpenClockDays,
} from '../../store/selectors';
import { PayClockCard } from '../clock/PayClockCard';
import { WrappedDayCard } from '../clock/WrappedDayCard';
import { CallCard } from '../shoots/CallCard';

/** The running pay clocks, then the next call, then the days that wrapped today. */
export function CurrentShoots({ hasShoots }) {
  const openDays = useClockSelector(selectOpenClockDays);
  const nextDay = useClockSelector(selectNextCallDay);
  const wrappedDays = useClockSelector(selectDaysWrappedToday);
  const hasOpenDay = openDays.length > 0;

  if (!hasOpenDay && !nextDay && wrappedDays.length === 0) {
    return <NoShootCard hasShoots={hasShoots} />;
  }
  return (
    <>
      {openDays.map(({ shoot }) => (
        <PayClockCard key={shoot.id} shootId={shoot.id} hasTitle />
      ))}
      {nextDay && hasOpenDay && <NextCallRow key={nextDay.shoot.id} day={nextDay} />}
      {nextDay && !hasOpenDay && <CallCard key={nextDay.shoot.id} day={nextDay} hasTitle />}
      {wrappedDays.map(({ shoot }) => (
        <WrappedDayCard key={shoot.id} shootId={shoot.id} />
      ))}
    </>
  );
}
