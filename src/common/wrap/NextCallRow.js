import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useSave } from '../../components/overlay/useSave';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { findShootOnDate, resolveNextCallDate } from '../../domain/clock/nextCall';
import { formatClockTime, formatWeekdayDate } from '../../domain/dateFormat';
import { addDays } from '../../domain/dates';
import { validateShootTimes } from '../../domain/times/timeValidation';
import { useActions } from '../../hooks/useActions';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { DayTimesSheet } from '../times/DayTimesSheet';

function describeDate(date, today) {
  if (date === today || date === addDays(today, 1)) {
    return i18n.t(date === today ? 'wrap.nextCall.today' : 'wrap.nextCall.tomorrow');
  }
  return i18n.t('wrap.nextCall.later', { date: formatWeekdayDate(date, today) });
}

/**
 * Sets the call on `date` of the production of the wrapped `shoot`, and books that day if needed.
 * @param {string[]} props.initialShootIds A day that is not among them was booked here, and can be removed.
 */
export function NextCallRow({ shoot, date, productionShoots, initialShootIds, openSheet }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { deleteShoot, saveNextCall } = useActions();
  const saveChange = useSave();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nextShoot = findShootOnDate(productionShoots, date);
  const isNew = nextShoot !== null && !initialShootIds.includes(nextShoot.id);
  const title = describeDate(date, today);

  function saveCall(callTime) {
    setIsPickerOpen(false);
    const callDate = resolveNextCallDate(shoot, date, callTime);
    const bookedShoot = findShootOnDate(productionShoots, callDate);
    // A later call can contradict the times that are planned for that day.
    if (bookedShoot && validateShootTimes({ ...bookedShoot, callTime }).length > 0) {
      openSheet(DayTimesSheet, { shoot: bookedShoot, draftTimes: { callTime } });
    } else {
      saveChange(() => saveNextCall(shoot.id, { date: callDate, callTime }));
    }
  }

  const removeButton = isNew && (
    <TextButton
      label={t('wrap.nextCall.remove')}
      aria-label={t('wrap.nextCall.removeLabel')}
      onPress={() => saveChange(() => deleteShoot(nextShoot.id))}
    />
  );

  return (
    <>
      <ListRow
        leading={<IconCircle icon="alarm-outline" tone="info" />}
        title={title}
        subtitle={joinDetails([
          nextShoot?.callTime ? formatClockTime(nextShoot.callTime) : t('common.notSet'),
          nextShoot?.isTentative && t('wrap.nextCall.onHold'),
          isNew && t('wrap.nextCall.booked'),
        ])}
        hasChevron={!isNew}
        actions={removeButton}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          label={title}
          value={nextShoot?.callTime ?? shoot.callTime}
          onConfirm={saveCall}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
