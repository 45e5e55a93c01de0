import { TimesSheet } from './TimesSheet';
import { getShootStatus } from '../../domain/shoots/shootStatus';
import { useActions } from '../../hooks/useActions';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useRetainedSelector } from '../forms/useRecordForm';

/**
 * Edits and saves a shoot's times. Once the day is over, saving also confirms planned ones.
 * @param {object} [props.draftTimes] Unsaved times to start from. Saving then always confirms.
 */
export function DayTimesSheet({
  shoot: initialShoot,
  draftTimes,
  isWrapRequired = false,
  onClose,
}) {
  const { saveTimesEdit } = useActions();
  const shoot = useRetainedSelector((state) => state.shoots[initialShoot.id]) ?? initialShoot;
  const status = useClockSelector((_state, clock) => getShootStatus(shoot, clock));
  const isConfirmed = isWrapRequired || draftTimes !== undefined || status === 'wrapped';

  function saveTimes(changes) {
    const edit = {
      collection: 'shoots',
      initialRecord: shoot,
      fields: { ...draftTimes, ...changes },
    };
    return saveTimesEdit(edit, { isConfirmed });
  }

  return (
    <TimesSheet
      shoot={{ ...shoot, ...draftTimes }}
      isWrapRequired={isWrapRequired}
      isConfirming={isConfirmed}
      onSave={saveTimes}
      onClose={onClose}
    />
  );
}
