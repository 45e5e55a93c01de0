import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { describeRejectedEntry } from './describeRejectedEntry';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { TextButton } from '../../../components/TextButton';
import { useStore } from '../../../hooks/useStore';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useUpload } from '../../files/useUpload';

const MAX_ROW_COUNT = 30;

/** Lists the failed uploads and the records that the server rejected, each with its reason. */
export function BackupProblems() {
  const { t } = useTranslation();
  const { failedFileIds, rejectedEntries } = useSyncStatus();
  const rows = [
    ...failedFileIds.map((fileId) => <FailedFileRow key={fileId} fileId={fileId} />),
    ...rejectedEntries.map((entry) => (
      <RejectedEntryRow key={`${entry.collection}/${entry.record.id}`} entry={entry} />
    )),
  ];
  const hiddenCount = rows.length - MAX_ROW_COUNT;

  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('profile.backup.problems')}>
      <RowGroup>
        {rows.slice(0, MAX_ROW_COUNT)}
        {hiddenCount > 0 && (
          <ListRow title={t('profile.backup.moreProblems', { count: hiddenCount })} />
        )}
      </RowGroup>
    </Section>
  );
}

function FailedFileRow({ fileId }) {
  const { t } = useTranslation();
  const { failureReason, retryUpload } = useUpload(fileId);
  const attachment = useStore((state) => state.attachments[fileId]);
  const name = attachment?.name ?? t('profile.photo.title');
  return (
    <ListRow
      title={name}
      subtitle={failureReason}
      onPress={() => router.navigate(attachment ? `/file/${fileId}` : '/profile')}
      actions={
        <TextButton
          label={t('common.retry')}
          aria-label={t('profile.backup.retryLabel', { name })}
          onPress={retryUpload}
        />
      }
    />
  );
}

function RejectedEntryRow({ entry }) {
  const { title, reason, href } = useStore(
    useShallow((state) => describeRejectedEntry(state, entry)),
  );
  return (
    <ListRow
      title={title}
      subtitle={reason}
      hasChevron={href !== null}
      onPress={href ? () => router.navigate(href) : undefined}
    />
  );
}
