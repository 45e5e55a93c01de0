import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { goBack } from '../../components/layout/goBack';
import { TextButton } from '../../components/TextButton';
import { StorageWriteError } from '../../store/StorageWriteError';

/** Shows a load or render `error`, with a button that calls `retry`. */
export function CrashScreen({ error, retry, children }) {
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
      {children}
    </CenteredScreen>
  );
}

/** Replaces one screen, so that the tabs and every other screen keep working. */
export function ScreenErrorBoundary({ error, retry }) {
  const { t } = useTranslation();
  const isTab = useNavigation().getState().type === 'tab';
  return (
    <CrashScreen error={error} retry={retry}>
      {!isTab && <TextButton label={t('navigation.crash.back')} onPress={goBack} />}
    </CrashScreen>
  );
}
