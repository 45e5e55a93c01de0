import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CancellationSheet } from './CancellationSheet';
import { DeletionSheet } from './DeletionSheet';
import { ADD_SHOOT_HREF } from '../../../common/navigation/destinations';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { useOpenSheet } from '../../../components/overlay/SheetProvider';
import { useSave } from '../../../components/overlay/useSave';
import { RowGroup } from '../../../components/RowGroup';
import { isBookedShoot } from '../../../domain/pay/cancellation';
import { isOnHold } from '../../../domain/shoots/holds';
import { useActions } from '../../../hooks/useActions';

/** Books again, cancels or deletes a Day. Calls `onCanceled` after a cancellation or a release. */
export function ShootMenuSheet({ day, onCanceled, onDelete, onClose }) {
  const { t } = useTranslation();
  const { releaseHold } = useActions();
  const saveChange = useSave();
  const openSheet = useOpenSheet();
  const { shoot, production } = day;

  function bookAgain() {
    onClose();
    router.navigate(`${ADD_SHOOT_HREF}?productionId=${production.id}`);
  }

  async function releaseDay() {
    onClose();
    if (await saveChange(() => releaseHold([shoot.id]))) {
      onCanceled();
    }
  }

  return (
    <Sheet title={production.title} onClose={onClose}>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="repeat-outline" tone="primary" />}
          title={t('shoots.detail.bookAgain')}
          onPress={bookAgain}
        />
        {isOnHold(shoot) && (
          <ListRow
            leading={<IconCircle icon="close-circle-outline" />}
            title={t('shoots.hold.releaseDay')}
            onPress={releaseDay}
          />
        )}
        {isBookedShoot(shoot) && (
          <ListRow
            leading={<IconCircle icon="close-circle-outline" />}
            title={t('shoots.detail.cancel')}
            onPress={() => openSheet(CancellationSheet, { day, onSaved: onCanceled })}
          />
        )}
        <ListRow
          leading={<IconCircle icon="trash-outline" tone="error" />}
          title={t('shoots.detail.delete')}
          titleColor="onErrorContainer"
          onPress={() => openSheet(DeletionSheet, { day, onDelete })}
        />
      </RowGroup>
    </Sheet>
  );
}
