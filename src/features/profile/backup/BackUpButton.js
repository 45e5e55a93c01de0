import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useToast } from '../../../components/overlay/ToastProvider';
import { useSession } from '../../../hooks/useSession';
import { selectFailedFileIds, selectRejectedEntries } from '../../../store/selectors';

/** Sends everything at once, failed uploads and rejected records included. */
export function BackUpButton() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { store, sync } = useSession((session) => session.userScope);
  const [isRunning, setIsRunning] = useState(false);

  async function runBackup() {
    await Promise.all(selectFailedFileIds(store.getState()).map((id) => sync.retryUpload(id)));
    const hasSynced = await sync.syncNow();
    return hasSynced && selectRejectedEntries(store.getState()).length === 0;
  }

  async function handlePress() {
    setIsRunning(true);
    const hasSucceeded = await runBackup().catch(() => false);
    setIsRunning(false);
    if (hasSucceeded) {
      showToast(t('profile.backup.succeeded'));
    } else {
      showToast(t('profile.backup.failed'), 'error');
    }
  }

  return (
    <Button
      icon="cloud-upload-outline"
      label={t('profile.backup.backUpNow')}
      isLoading={isRunning}
      onPress={handlePress}
    />
  );
}
