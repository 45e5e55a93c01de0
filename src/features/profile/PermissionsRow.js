import { useTranslation } from 'react-i18next';

import { getCameraService } from '../../common/files/getCameraService';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';
import { RowGroup } from '../../components/RowGroup';
import { SheetRow } from '../../components/SheetRow';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';

const STATUS_TONES = { granted: 'success', denied: 'error', undetermined: 'neutral' };

export function PermissionsRow() {
  const { t } = useTranslation();
  return (
    <SheetRow
      icon="shield-checkmark-outline"
      title={t('profile.permissions.title')}
      subtitle={t('profile.permissions.caption')}
      renderSheet={(closeSheet) => <PermissionsSheet onClose={closeSheet} />}
    />
  );
}

function PermissionsSheet({ onClose }) {
  const { t } = useTranslation();
  const { notifier, filePicker, calendar, location, links } = useServices();
  const camera = getCameraService(filePicker);
  return (
    <Sheet title={t('profile.permissions.title')} onClose={onClose}>
      <RowGroup>
        <StatusRow name="notifications" service={notifier} />
        <StatusRow name="camera" service={camera} />
        <StatusRow name="calendar" service={calendar} />
        <StatusRow name="location" service={location} />
      </RowGroup>
      <TextButton label={t('common.openSettings')} onPress={() => links.openSettings()} />
    </Sheet>
  );
}

function StatusRow({ name, service }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();
  const { status, requestPermission } = usePermission(service);

  function changePermission() {
    // iOS lists a permission in Settings only after the app has asked for it.
    const request = status === 'undetermined' ? requestPermission() : links.openSettings();
    request.catch(() => showToast(t('profile.permissions.failed'), 'error'));
  }

  return (
    <ListRow
      leading={<IconCircle icon={`${name}-outline`} />}
      title={t(`profile.permissions.${name}.title`)}
      subtitle={t(`profile.permissions.${name}.purpose`)}
      trailing={
        status !== null && (
          <Badge tone={STATUS_TONES[status]} label={t(`profile.permissions.statuses.${status}`)} />
        )
      }
      onPress={changePermission}
    />
  );
}
