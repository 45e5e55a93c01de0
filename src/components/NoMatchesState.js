import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** Shown when a search or filter hides every row. `onReset` clears both. */
export function NoMatchesState({ onReset }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}
      actionLabel={t('common.noMatches.action')}
      onAction={onReset}
    />
  );
}
