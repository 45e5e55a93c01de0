import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { BackUpButton } from './BackUpButton';
import { BackupProblems } from './BackupProblems';
import { UploadRow } from './UploadRow';
import { useBackupSummary } from './useBackupSummary';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { useServices } from '../../../context/ServicesContext';
import { formatClockTime, formatShortDate } from '../../../domain/dateFormat';
import { getClockTimeInZone, getDateInZone } from '../../../domain/dates';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useToday } from '../../../hooks/useToday';
import { i18n } from '../../../i18n';
import { SettingValue } from '../SettingValue';

/** "Today, 5:42 PM" or "Jan 18, 9:05 AM" */
function describeInstant(instant, { today, timeZone }) {
  const timestamp = Date.parse(instant);
  const date = getDateInZone(timestamp, timeZone);
  return i18n.t('profile.backup.dateAndTime', {
    date: date === today ? i18n.t('profile.backup.today') : formatShortDate(date, today),
    time: formatClockTime(getClockTimeInZone(timestamp, timeZone)),
  });
}

export function BackupScreen() {
  const { t } = useTranslation();
  const { getTimeZone } = useServices();
  const { syncNow } = useSync();
  const today = useToday();
  const summary = useBackupSummary();
  const { lastSyncedAt, pendingCount, waitingFileIds } = useSyncStatus();
  const lastBackup =
    lastSyncedAt && describeInstant(lastSyncedAt, { today, timeZone: getTimeZone() });
  const hasWaitingFiles = waitingFileIds.length > 0;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('profile.backup.title')} />}
      footer={<BackUpButton />}
      onRefresh={syncNow}
    >
      <EmptyState {...summary} />
      <BackupProblems />
      <RowGroup>
        <ListRow
          title={t('profile.backup.lastBackup')}
          trailing={<SettingValue value={lastBackup} fallback={t('profile.backup.never')} />}
        />
        <ListRow
          title={t('profile.backup.changesWaiting')}
          trailing={<SettingValue value={pendingCount} fallback={t('profile.backup.none')} />}
        />
        <ListRow
          title={t('profile.backup.filesWaiting')}
          trailing={
            <SettingValue value={waitingFileIds.length} fallback={t('profile.backup.none')} />
          }
          hasChevron={hasWaitingFiles}
          onPress={hasWaitingFiles ? () => router.navigate('/files') : undefined}
        />
      </RowGroup>
      <RunningUploads />
    </ScrollScreen>
  );
}

function RunningUploads() {
  const { t } = useTranslation();
  const fileIds = useStore(useShallow((state) => Object.keys(state.uploadProgress)));
  if (fileIds.length === 0) {
    return null;
  }
  return (
    <Section title={t('files.upload.titles.uploading')}>
      <RowGroup>
        {fileIds.map((fileId) => (
          <UploadRow key={fileId} fileId={fileId} />
        ))}
      </RowGroup>
    </Section>
  );
}
