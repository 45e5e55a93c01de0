import { useTranslation } from 'react-i18next';

import { openPlanSheet } from './openPlanSheet';
import { EmptyState } from '../../components/EmptyState';

/** Replaces a Pro feature's content for an actor without Pro. */
export function ProLockedState({ title, message }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={title}
      message={message}
      actionLabel={t('subscription.seePlans')}
      onAction={openPlanSheet}
    />
  );
}
