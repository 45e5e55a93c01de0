import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeDateAndRole } from '../../../common/shoots/describeShoot';
import { ShootPickerSheet } from '../../../common/shoots/ShootPickerSheet';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectDay } from '../../../store/selectors';

/** Edits the nullable `shootId`. */
export function ShootField({ control }) {
  const { t } = useTranslation();
  const today = useToday();
  const { field } = useController({ control, name: 'shootId' });
  const day = useStore((state) => selectDay(state, field.value));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function linkShoot(shootId) {
    field.onChange(shootId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon={day ? 'film-outline' : 'link-outline'} tone="primary" />}
          title={day ? day.production.title : t('files.link.title')}
          subtitle={day && describeDateAndRole(day.shoot, today)}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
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
