import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { useServices } from '../../context/ServicesContext';

export function CalendarDeniedSheet({ onClose }) {
  const { t } = useTranslation();
  const { links } = useServices();

  function openSettings() {
    onClose();
    links.openSettings();
  }

  return (
    <Sheet title={t('calendar.deniedTitle')} onClose={onClose}>
      <AppText color="onSurfaceVariant">{t('calendar.deniedMessage')}</AppText>
      <Button label={t('common.openSettings')} onPress={openSettings} />
    </Sheet>
  );
}
