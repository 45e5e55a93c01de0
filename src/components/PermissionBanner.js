import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { useServices } from '../context/ServicesContext';

/** Explains a denied permission and links to the system settings. */
export function PermissionBanner({ icon, title, message }) {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Banner
      tone="primary"
      icon={icon}
      title={title}
      message={message}
      actions={[{ label: t('common.openSettings'), onPress: () => links.openSettings() }]}
    />
  );
}
