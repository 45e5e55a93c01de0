import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachSheet } from '../../common/files/AttachSheet';
import { FileRow } from '../../common/files/FileRow';
import { selectMatchingAttachments } from '../../common/files/fileSelectors';
import { ChipGroup } from '../../components/ChipGroup';
import { ChipScroller } from '../../components/ChipScroller';
import { EmptyState } from '../../components/EmptyState';
import { SearchInput } from '../../components/form/SearchInput';
import { IconButton } from '../../components/IconButton';
import { CardList } from '../../components/layout/CardList';
import { DestinationHeader } from '../../components/layout/DestinationHeader';
import { ListScreen } from '../../components/layout/ListScreen';
import { NoMatchesState } from '../../components/NoMatchesState';
import { ATTACHMENT_KINDS, getDefaultKind, matchesKind } from '../../domain/files';
import { useClockValue } from '../../hooks/useClockValue';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { translateOptions } from '../../i18n/translateOptions';
import { selectAttachments } from '../../store/selectors';

const FILTERS = ['all', ...ATTACHMENT_KINDS];

export function FilesScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const [filter, setFilter] = useState('all');
  const [query, setQuery] = useState('');
  const [isAttaching, setIsAttaching] = useState(false);
  const [latestAttachment] = useStore(selectAttachments);
  const hasFiles = latestAttachment !== undefined;
  const defaultKind = useClockValue((now) => getDefaultKind(latestAttachment, 'receipt', now));
  const matches = useStore((state) => selectMatchingAttachments(state, query));
  const items = matches.filter((attachment) => filter === 'all' || matchesKind(attachment, filter));
  const openSheet = () => setIsAttaching(true);

  function resetFilters() {
    setFilter('all');
    setQuery('');
  }

  const attachButton = (
    <IconButton icon="add" tone="solid" label={t('files.attach.title')} onPress={openSheet} />
  );
  const filters = (
    <>
      <SearchInput label={t('files.list.search')} value={query} onChangeText={setQuery} />
      <ChipScroller>
        <ChipGroup
          label={t('files.list.filterLabel')}
          options={translateOptions('files.list.filters', FILTERS)}
          value={filter}
          onChange={setFilter}
        />
      </ChipScroller>
    </>
  );
  const noFilesState = (
    <EmptyState
      icon="folder-open-outline"
      title={t('files.list.emptyTitle')}
      message={t('files.list.emptyMessage')}
      actionLabel={t('files.attach.title')}
      onAction={openSheet}
    />
  );

  return (
    <ListScreen
      header={<DestinationHeader title={t('files.title')} action={hasFiles && attachButton} />}
    >
      <CardList
        header={hasFiles && filters}
        sections={[{ key: 'files', items }]}
        getItemKey={(attachment) => attachment.id}
        renderItem={(attachment) => <FileRow attachment={attachment} showsOwner />}
        emptyState={hasFiles ? <NoMatchesState onReset={resetFilters} /> : noFilesState}
        onRefresh={syncNow}
      />
      {isAttaching && (
        <AttachSheet
          defaultKind={filter === 'all' ? defaultKind : filter}
          onImported={resetFilters}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </ListScreen>
  );
}
