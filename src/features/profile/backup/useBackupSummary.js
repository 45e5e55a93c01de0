import { useTranslation } from 'react-i18next';

import { UPGRADE_REQUIRED_CODE } from '../../../api/ApiError';
import { useSession } from '../../../hooks/useSession';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

const STATE_ICONS = {
  complete: { icon: 'cloud-done-outline', tone: 'success' },
  running: { icon: 'cloud-upload-outline', tone: 'info' },
  offline: { icon: 'cloud-offline-outline', tone: 'primary' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'primary' },
  outdated: { icon: 'arrow-up-circle-outline', tone: 'error' },
  storage_full: { icon: 'alert', tone: 'error' },
  incomplete: { icon: 'alert', tone: 'error' },
};

function getBackupState(syncStatus, isOnline) {
  const { error, pendingCount, rejectedEntries, waitingFileIds, failedFileIds } = syncStatus;
  if (error?.code === UPGRADE_REQUIRED_CODE) {
    return 'outdated';
  }
  if (error?.name === 'StorageWriteError') {
    return 'storage_full';
  }
  if (rejectedEntries.length + failedFileIds.length > 0) {
    return 'incomplete';
  }
  if (pendingCount + waitingFileIds.length === 0) {
    return 'complete';
  }
  if (!isOnline) {
    return 'offline';
  }
  return error ? 'unreachable' : 'running';
}

/** Returns the state of the backup as `{ icon, tone, title, message }`. */
export function useBackupSummary() {
  const { t } = useTranslation();
  const isOnline = useSession((session) => session.isOnline);
  const state = getBackupState(useSyncStatus(), isOnline);
  return {
    ...STATE_ICONS[state],
    title: t(`profile.backup.states.${state}.title`),
    message: t(`profile.backup.states.${state}.message`),
  };
}
