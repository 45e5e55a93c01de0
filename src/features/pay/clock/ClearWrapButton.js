import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useSave } from '../../../components/overlay/useSave';
import { getShootTimestamp, getWrapClockMinute } from '../../../domain/shoots/shootTimes';
import { useActions } from '../../../hooks/useActions';
import { getCurrentMinute, useClockValue } from '../../../hooks/useClockValue';

/** A wrap time in the future is an estimate. Clearing it lets the pay clock run. */
export function ClearWrapButton({ shoot }) {
  const { t } = useTranslation();
  const { updateShoot } = useActions();
  const saveChange = useSave();
  const wrapTimestamp = getShootTimestamp(shoot, getWrapClockMinute(shoot));
  const isEstimate = useClockValue(() => getCurrentMinute() < wrapTimestamp);

  function clearWrapTime() {
    saveChange(() => updateShoot(shoot.id, { wrapTime: null, wrapsNextDay: false }));
  }

  if (!isEstimate) {
    return null;
  }
  return (
    <Button variant="inverse" label={t('payClock.actions.clearWrap')} onPress={clearWrapTime} />
  );
}
