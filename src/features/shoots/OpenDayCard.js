import { CallCard } from './CallCard';
import { isBeforeCall } from '../../domain/shoots/shootStatus';
import { useClockSelector } from '../../hooks/useClockSelector';
import { PayClockCard } from '../clock/PayClockCard';

/** The card of a Day whose pay clock is open: its call until that time, then the running clock. */
export function OpenDayCard({ day, hasTitle }) {
  const showsCall = useClockSelector((_state, clock) => isBeforeCall(day.shoot, clock));

  return showsCall ? (
    <CallCard day={day} hasClock hasTitle={hasTitle} />
  ) : (
    <PayClockCard day={day} hasTitle={hasTitle} />
  );
}
