import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { ProgressBar } from '../../components/ProgressBar';
import { useSession } from '../../hooks/useSession';
import { useSync } from '../../hooks/useSync';
import { useSyncStatus } from '../../hooks/useSyncStatus';

const PERCENT_PER_WHOLE = 100;

export function FirstSyncScreen() {
  const { t } = useTranslation();
  const { progress, error } = useSyncStatus();
  const { syncNow } = useSync();
  const isOnline = useSession((session) => session.isOnline);

  if (error || !isOnline) {
    return (
      <CenteredScreen>
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('navigation.firstSync.errorTitle')}
          message={t('navigation.firstSync.errorMessage')}
          actionLabel={t('common.retry')}
          onAction={() => syncNow()}
        />
      </CenteredScreen>
    );
  }
  return (
    <CenteredScreen>
      <EmptyState
        icon="cloud-download-outline"
        title={t('navigation.firstSync.title')}
        message={t('navigation.firstSync.message')}
      />
      <View style={styles.progress}>
        <ProgressBar
          label={t('navigation.firstSync.progressLabel')}
          percent={progress * PERCENT_PER_WHOLE}
        />
      </View>
    </CenteredScreen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 220 },
});
