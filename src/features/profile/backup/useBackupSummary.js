import { useTranslation } from 'react-i18next';

import { useSession } from '../../../hooks/useSession';
import { useStore } from '../../../hooks/useStore';
import { selectBackupState } from '../../../store/selectors';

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
