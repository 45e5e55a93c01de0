import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkShootSheet } from './LinkShootSheet';
import { ShootDayRow } from './ShootDayRow';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useSave } from '../../../components/overlay/useSave';
import { RowGroup } from '../../../components/RowGroup';
import { TextButton } from '../../../components/TextButton';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectDay } from '../../../store/selectors';

export function ShootLink({ attachment }) {
  const { t } = useTranslation();
  const { updateRecord } = useActions();
  const saveChange = useSave();
  const row = useStore((state) => selectDay(state, attachment.shootId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  async function linkShoot(shootId) {
    if (await saveChange(() => updateRecord('attachments', attachment.id, { shootId }))) {
      setIsSheetOpen(false);
    }
  }

  return (
    <>
      <RowGroup>
        {row ? (
          <ShootDayRow
            row={row}
            actions={
              <TextButton
                label={t('files.link.change')}
                aria-label={t('files.link.changeLabel')}
                onPress={openSheet}
              />
            }
            onPress={() => router.navigate(`/shoot/${row.shoot.id}`)}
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
      </RowGroup>
      {isSheetOpen && (
        <LinkShootSheet
          linkedId={attachment.shootId}
          onSelect={linkShoot}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
