import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UPGRADE_REQUIRED_CODE } from '../../api/ApiError';
import { describeUnsyncedItems } from '../../common/account/describeUnsyncedItems';
import { useSignOut } from '../../common/account/useSignOut';
import { EmptyState } from '../../components/EmptyState';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { ProgressBar } from '../../components/ProgressBar';
import { TextButton } from '../../components/TextButton';
import { PERCENT } from '../../domain/arithmetic';
import { useSession } from '../../hooks/useSession';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function FirstSyncScreen() {
  const { t } = useTranslation();
  const { progress, error } = useSyncStatus();
  const { syncNow } = useSync();
  const isOnline = useSession((session) => session.isOnline);

  if (error || !isOnline) {
    const cause = error?.code === UPGRADE_REQUIRED_CODE ? 'outdated' : 'error';
    return (
      <CenteredScreen>
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t(`navigation.firstSync.${cause}Title`)}
          message={t(`navigation.firstSync.${cause}Message`)}
          actionLabel={t('common.retry')}
          onAction={() => syncNow()}
        />
        <SignOutButton />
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
        <ProgressBar label={t('navigation.firstSync.progressLabel')} percent={progress * PERCENT} />
      </View>
    </CenteredScreen>
  );
}

/** Hidden while signing out would discard work that is not backed up. */
function SignOutButton() {
  const { t } = useTranslation();
  const unsyncedItems = useStore(describeUnsyncedItems);
  const signOut = useSignOut();
  if (unsyncedItems) {
    return null;
  }
  return <TextButton color="onSurfaceVariant" label={t('auth.signOut.action')} onPress={signOut} />;
}

const styles = StyleSheet.create({
  progress: { width: 220 },
});
