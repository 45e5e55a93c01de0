import { DayTotalCard } from './DayTotalCard';
import { isPayableShoot } from '../../../domain/pay/cancellation';
import { getDayPay } from '../../../domain/pay/dayPay';
import { isTodayShoot, isWorkedShoot } from '../../../domain/shoots/shootStatus';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { selectShootHold } from '../../../store/selectors';
import { DayTimesCard } from '../../clock/DayTimesCard';
import { PayClockCard } from '../../clock/PayClockCard';
import { CallCard } from '../CallCard';
import { HoldCard } from '../holds/HoldCard';

/** The first cards of a shoot's screen: its hold, pay clock, call or total. */
export function DayOverview({ day }) {
  const { shoot } = day;
  const hold = useClockSelector((state, clock) => selectShootHold(state, clock, shoot.id));
  const hasClock = useClockSelector((_state, clock) => isTodayShoot(shoot, clock));
  const isWorked = useClockSelector((_state, clock) => isWorkedShoot(shoot, clock));

  if (hold) {
    return <HoldCard hold={hold} />;
  }
  if (shoot.isCanceled) {
    return isPayableShoot(shoot) && <DayTotalCard day={day} />;
  }
  if (shoot.workType === 'idle' || (isWorked && !hasClock)) {
    return <DayTotalCard day={day} />;
  }
  const hasTimes = shoot.callTime !== null || getDayPay(day).basis === 'invalid';
  return (
    <>
      {hasClock ? <PayClockCard shootId={shoot.id} /> : <CallCard day={day} />}
      {(hasClock || hasTimes) && <DayTimesCard shootId={shoot.id} />}
    </>
  );
}
