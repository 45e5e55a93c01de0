import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlay/ToastProvider';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';
import { getCameraService } from '../files/getCameraService';

const STATUS_TONES = { granted: 'success', denied: 'error', undetermined: 'neutral' };

export function PermissionsSection() {
  const { t } = useTranslation();
  const { notifier, filePicker, calendar, location, links } = useServices();
  const camera = getCameraService(filePicker);
  return (
    <Section
      title={t('profile.permissions.title')}
      action={<TextButton label={t('common.openSettings')} onPress={() => links.openSettings()} />}
    >
      <RowGroup>
        <PermissionRow name="notifications" service={notifier} />
        <PermissionRow name="camera" service={camera} />
        <PermissionRow name="calendar" service={calendar} />
        <PermissionRow name="location" service={location} />
      </RowGroup>
    </Section>
  );
}

function PermissionRow({ name, service }) {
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
