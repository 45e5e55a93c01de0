import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { CenteredScreen } from '../../components/layout/CenteredScreen';

/** The root error boundary's screen. `retry` renders the app again. */
export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <EmptyState
        icon="warning-outline"
        tone="error"
        title={t('navigation.crash.title')}
        message={t('navigation.crash.message')}
        actionLabel={t('navigation.crash.action')}
        onAction={retry}
      />
    </CenteredScreen>
  );
}
