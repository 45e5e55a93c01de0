import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatedShootRow } from '../../../common/shoots/DatedShootRow';
import { ShootPickerSheet } from '../../../common/shoots/ShootPickerSheet';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useSave } from '../../../components/overlay/useSave';
import { TextButton } from '../../../components/TextButton';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectDay } from '../../../store/selectors';

export function ShootLink({ attachment }) {
  const { t } = useTranslation();
  const { updateRecord } = useActions();
  const saveChange = useSave();
  const day = useStore((state) => selectDay(state, attachment.shootId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  async function linkShoot(shootId) {
    if (await saveChange(() => updateRecord('attachments', attachment.id, { shootId }))) {
      setIsSheetOpen(false);
    }
  }

  return (
    <>
      {day ? (
        <DatedShootRow
          day={day}
          actions={
            <TextButton
              label={t('files.link.change')}
              aria-label={t('files.link.changeLabel')}
              onPress={openSheet}
            />
          }
          onPress={() => router.navigate(`/shoot/${day.shoot.id}`)}
        />
      ) : (
        <ListRow
          leading={<IconCircle icon="link-outline" tone="primary" />}
          title={t('files.link.title')}
          subtitle={t('files.link.hint')}
          hasChevron
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <ShootPickerSheet
          linkedId={day?.shoot.id ?? null}
          onSelect={linkShoot}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
