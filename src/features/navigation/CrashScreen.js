import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { StorageWriteError } from '../../store/StorageWriteError';

/** The root error boundary's screen. `retry` renders the app again. */
export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  const messageName = error instanceof StorageWriteError ? 'storageFull' : 'message';
  return (
    <CenteredScreen>
      <EmptyState
        icon="warning-outline"
        tone="error"
        title={t('navigation.crash.title')}
        message={t(`navigation.crash.${messageName}`)}
        actionLabel={t('navigation.crash.action')}
        onAction={retry}
      />
    </CenteredScreen>
  );
}
