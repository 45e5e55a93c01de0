import { useTranslation } from 'react-i18next';

import { UPGRADE_REQUIRED_CODE } from '../../../api/ApiError';
import { useSession } from '../../../hooks/useSession';
import { useStore } from '../../../hooks/useStore';
import {
  selectFailedFileIds,
  selectLocalFiles,
  selectRejectedEntries,
  selectWaitingFileIds,
} from '../../../store/selectors';

const STATE_ICONS = {
  complete: { icon: 'cloud-done-outline', tone: 'success' },
  running: { icon: 'cloud-upload-outline', tone: 'info' },
  offline: { icon: 'cloud-offline-outline', tone: 'primary' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'primary' },
  delayed: { icon: 'time-outline', tone: 'primary' },
  outdated: { icon: 'arrow-up-circle-outline', tone: 'error' },
  storage_full: { icon: 'alert', tone: 'error' },
  incomplete: { icon: 'alert', tone: 'error' },
};
const STATES_THAT_NEED_NETWORK = ['running', 'unreachable', 'delayed'];

function isAwaitingRetry(state, fileId) {
  return selectLocalFiles(state)[fileId].errorCode !== null && !(fileId in state.uploadProgress);
}

/** Returns the one state of the records and the files: a key of `STATE_ICONS` except 'offline'. */
export function selectBackupState(state) {
  const { syncError, pendingCount } = state;
  const waitingFileIds = selectWaitingFileIds(state);
  if (syncError?.code === UPGRADE_REQUIRED_CODE) {
    return 'outdated';
  }
  if (syncError?.name === 'StorageWriteError') {
    return 'storage_full';
  }
  if (selectRejectedEntries(state).length + selectFailedFileIds(state).length > 0) {
    return 'incomplete';
  }
  if (pendingCount + waitingFileIds.length === 0) {
    return 'complete';
  }
  if (syncError) {
    return 'unreachable';
  }
  const isIdle = pendingCount === 0 && waitingFileIds.every((id) => isAwaitingRetry(state, id));
  return isIdle ? 'delayed' : 'running';
}

/** Returns the state of the backup as `{ icon, tone, title, message }`. */
export function useBackupSummary() {
  const { t } = useTranslation();
  const isOnline = useSession((session) => session.isOnline);
  const backupState = useStore(selectBackupState);
  const isWaitingForNetwork = !isOnline && STATES_THAT_NEED_NETWORK.includes(backupState);
  const shownState = isWaitingForNetwork ? 'offline' : backupState;
  return {
    ...STATE_ICONS[shownState],
    title: t(`profile.backup.states.${shownState}.title`),
    message: t(`profile.backup.states.${shownState}.message`),
  };
}
