import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { describeRejectedEntry } from './describeRejectedEntry';
import { UploadRow } from './UploadRow';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { useStore } from '../../../hooks/useStore';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

const MAX_ROW_COUNT = 30;

/** Lists the failed uploads and the records that the server rejected, each with its reason. */
export function BackupProblems() {
  const { t } = useTranslation();
  const { failedFileIds, rejectedEntries } = useSyncStatus();
  const rows = [
    ...failedFileIds.map((fileId) => <UploadRow key={fileId} fileId={fileId} />),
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
