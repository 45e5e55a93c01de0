import { useTranslation } from 'react-i18next';

import { ReviewEntryContent } from '../../common/review/ReviewEntryContent';
import { useReviewEntries } from '../../common/review/useReviewEntries';
import { EmptyState } from '../../components/EmptyState';
import { CardList } from '../../components/layout/CardList';
import { DestinationHeader } from '../../components/layout/DestinationHeader';
import { ListScreen } from '../../components/layout/ListScreen';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useSync } from '../../hooks/useSync';
import { selectReviewItems } from '../../store/selectors';

export function ReviewScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const items = useClockSelector(selectReviewItems);
  const { entries, handlers } = useReviewEntries(items);
  const emptyState = (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={t('review.empty.title')}
      message={t('review.empty.message')}
    />
  );

  return (
    <ListScreen
      header={<DestinationHeader title={t('review.title')} subtitle={t('review.subtitle')} />}
    >
      <CardList
        sections={entries.map((entry) => ({ key: entry.item.id, items: [entry] }))}
        getItemKey={({ item }) => item.id}
        renderItem={(entry) => <ReviewEntryContent entry={entry} {...handlers} />}
        emptyState={emptyState}
        onRefresh={syncNow}
      />
    </ListScreen>
  );
}
