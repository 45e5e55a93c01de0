import { useTranslation } from 'react-i18next';

import { openPlanSheet } from './openPlanSheet';
import { Banner } from '../../components/Banner';

/** Shown above data that an actor without Pro can read but not change. */
export function ReadOnlyBanner({ message }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="primary"
      icon="lock-closed"
      message={message}
      actions={[{ label: t('subscription.seePlans'), onPress: openPlanSheet }]}
    />
  );
}
