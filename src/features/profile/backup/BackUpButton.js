import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useToast } from '../../../components/overlay/ToastProvider';
import { useSession } from '../../../hooks/useSession';
import { selectBackupState } from '../../../store/selectors';

/** Runs `backUpNow`, then shows the resulting backup state in a toast. */
export function BackUpButton() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { store, sync } = useSession((session) => session.userScope);
  const [isRunning, setIsRunning] = useState(false);

  async function handlePress() {
    setIsRunning(true);
    const backupState = await sync.backUpNow().then(
      () => selectBackupState(store.getState()),
      () => 'failed',
    );
    setIsRunning(false);
    if (backupState === 'complete') {
      showToast(t('profile.backup.succeeded'));
    } else if (backupState === 'incomplete' || backupState === 'delayed') {
      showToast(t('profile.backup.partlyFailed'), 'error');
    } else if (backupState !== 'running') {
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
