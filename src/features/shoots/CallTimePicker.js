import { useTranslation } from 'react-i18next';

import { CallTimeSheet } from '../../common/times/CallTimeSheet';
import { DayTimesSheet } from '../../common/times/DayTimesSheet';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { useSave } from '../../components/overlay/useSave';
import { useServices } from '../../context/ServicesContext';
import { planTimeEdit } from '../../domain/shoots/shootEdit';
import { getCallTimestamp } from '../../domain/times/shootTimes';
import { useActions } from '../../hooks/useActions';

/** The platform's picker for a shoot's call. A past, invalid or ambiguous call goes on to a sheet. */
export function CallTimePicker({ shoot, onClose }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { updateShoot } = useActions();
  const saveChange = useSave();
  const openSheet = useOpenSheet();

  function changeCall(callTime) {
    onClose();
    if (callTime === shoot.callTime) {
      return;
    }
    const { changes, needsConfirmation } = planTimeEdit(shoot, { callTime });
    if (getCallTimestamp({ ...shoot, callTime }) < Date.now()) {
      openSheet(CallTimeSheet, { shoot, draftCallTime: callTime });
    } else if (needsConfirmation) {
      openSheet(DayTimesSheet, { shoot, draftTimes: changes });
    } else {
      saveChange(() => updateShoot(shoot.id, changes));
    }
  }

  return (
    <DateTimePicker
      mode="time"
      label={t('times.call')}
      value={shoot.callTime}
      onConfirm={changeCall}
      onDismiss={onClose}
    />
  );
}
