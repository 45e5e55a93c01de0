import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildDataExport } from './buildDataExport';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';

export function JsonExportRow() {
  const { t } = useTranslation();
  const { appVersion, sharing } = useServices();
  const showToast = useToast();
  const today = useToday();
  const account = useSession((session) => session.account);
  const store = useSession((session) => session.userScope.store);
  const [isSharing, setIsSharing] = useState(false);

  function shareData() {
    setIsSharing(true);
    sharing
      .shareFile(buildDataExport(store.getState(), { account, appVersion, today }))
      .catch(() => showToast(t('profile.data.exportFailed'), 'error'))
      .finally(() => setIsSharing(false));
  }

  return (
    <ListRow
      leading={<IconCircle icon="download-outline" />}
      title={t('profile.data.json')}
      subtitle={t('profile.data.jsonCaption')}
      isDisabled={isSharing}
      onPress={shareData}
    />
  );
}
