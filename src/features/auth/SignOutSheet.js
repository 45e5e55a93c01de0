import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { i18n } from '../../i18n';
import { useSignOut } from '../../shared/account/useSignOut';

/** Returns "3 changes and 1 file", or undefined when everything is backed up. */
function describeUnsyncedItems({ pendingCount, rejectedEntries, waitingFileIds, failedFileIds }) {
  const counts = {
    changes: pendingCount + rejectedEntries.length,
    files: waitingFileIds.length + failedFileIds.length,
  };
  const [first, second] = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => i18n.t(`auth.signOut.${kind}`, { count }));
  return second ? i18n.t('auth.signOut.bothKinds', { first, second }) : first;
}

/** Confirms signing out. Its warning follows the backup, which may finish while it is open. */
export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const unsyncedItems = describeUnsyncedItems(useSyncStatus());
  const signOut = useSignOut();

  function confirmSignOut() {
    onClose();
    signOut();
  }

  function openBackup() {
    onClose();
    router.navigate('/backup');
  }

  return (
    <Sheet title={t('auth.signOut.title')} onClose={onClose}>
      {unsyncedItems ? (
        <>
          <Banner
            tone="error"
            icon="warning"
            title={t('auth.signOut.warningTitle', { items: unsyncedItems })}
            message={t('auth.signOut.warningMessage')}
          />
          <Button label={t('auth.signOut.backUp')} onPress={openBackup} />
        </>
      ) : (
        <AppText color="onSurfaceVariant">{t('auth.signOut.message')}</AppText>
      )}
      <Button
        variant="danger"
        label={unsyncedItems ? t('auth.signOut.confirmLoss') : t('auth.signOut.action')}
        onPress={confirmSignOut}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
