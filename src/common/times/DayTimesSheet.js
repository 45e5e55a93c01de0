import { TimesSheet } from './TimesSheet';
import { getShootStatus } from '../../domain/shoots/shootStatus';
import { useActions } from '../../hooks/useActions';
import { useClockSelector } from '../../hooks/useClockSelector';

/** Edits and saves a shoot's times. Once the day is over, saving also confirms planned ones. */
export function DayTimesSheet({ shoot, asksForWrap = false, onClose }) {
  const { confirmShootTimes, updateShoot } = useActions();
  const status = useClockSelector((_state, clock) => getShootStatus(shoot, clock));
  const saveTimes = asksForWrap || status === 'wrapped' ? confirmShootTimes : updateShoot;
  return (
    <TimesSheet
      shoot={shoot}
      asksForWrap={asksForWrap}
      onSave={(changes) => saveTimes(shoot.id, changes)}
      onClose={onClose}
    />
  );
}
