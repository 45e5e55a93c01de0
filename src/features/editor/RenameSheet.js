import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';

/** Asks whether a new title applies to every shoot of the production or only to the edited one. */
export function RenameSheet({ savedTitle, newTitle, shootCount, onSelect, onClose }) {
  const { t } = useTranslation();

  function selectScope(renamesProduction) {
    onClose();
    onSelect({ renamesProduction });
  }

  return (
    <Sheet title={t('shoots.rename.title')} onClose={onClose}>
      <AppText color="onSurfaceVariant">
        {t('shoots.rename.message', { savedTitle, newTitle })}
      </AppText>
      <Button
        label={t('shoots.rename.allShoots', { shootCount })}
        onPress={() => selectScope(true)}
      />
      <Button
        variant="secondary"
        label={t('shoots.rename.thisShoot')}
        onPress={() => selectScope(false)}
      />
    </Sheet>
  );
}
