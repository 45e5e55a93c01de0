import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '../../../common/export/ExportSheet';
import { useProAccess } from '../../../common/subscription/useProAccess';
import { IconButton } from '../../../components/IconButton';

export function ExportButton() {
  const { t } = useTranslation();
  const { requirePro } = useProAccess();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('csvExport.title')}
        onPress={() => setIsSheetOpen(requirePro())}
      />
      {isSheetOpen && <ExportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
