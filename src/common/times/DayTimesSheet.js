import { TimesSheet } from './TimesSheet';
import { getShootStatus } from '../../domain/shoots/shootStatus';
import { useActions } from '../../hooks/useActions';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useRetainedSelector } from '../forms/useRecordForm';

/** Edits and saves a shoot's times. Once the day is over, saving also confirms planned ones. */
export function DayTimesSheet({ shoot: initialShoot, isWrapRequired = false, onClose }) {
  const { saveTimesEdit } = useActions();
  const shoot = useRetainedSelector((state) => state.shoots[initialShoot.id]) ?? initialShoot;
  const status = useClockSelector((_state, clock) => getShootStatus(shoot, clock));

  function saveTimes(fields) {
    const edit = { collection: 'shoots', initialRecord: shoot, fields };
    return saveTimesEdit(edit, { isConfirmed: isWrapRequired || status === 'wrapped' });
  }

  return (
    <TimesSheet
      shoot={shoot}
      isWrapRequired={isWrapRequired}
      onSave={saveTimes}
      onClose={onClose}
    />
  );
}
