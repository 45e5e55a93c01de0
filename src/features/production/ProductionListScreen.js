import { useTranslation } from 'react-i18next';

import { PRODUCTION_LISTS } from './productionLists';
import { NotFoundScreen } from '../../common/navigation/NotFoundScreen';
import { EmptyState } from '../../components/EmptyState';
import { CardList } from '../../components/layout/CardList';
import { ListScreen } from '../../components/layout/ListScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';

export function ProductionListScreen({ productionId, listName }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const list = Object.keys(PRODUCTION_LISTS).includes(listName) ? PRODUCTION_LISTS[listName] : null;
  const production = useStore((state) => state.productions[productionId]);
  const items = useStore((state) => list?.selectItems(state, productionId));

  if (!production || !list) {
    return <NotFoundScreen />;
  }
  return (
    <ListScreen
      header={
        <ScreenHeader title={t(`production.lists.${listName}.title`)} subtitle={production.title} />
      }
    >
      <CardList
        sections={[{ key: listName, items }]}
        getItemKey={(item) => item.id}
        renderItem={list.renderItem}
        emptyState={
          <EmptyState
            icon={list.icon}
            title={t(`production.lists.${listName}.emptyTitle`)}
            message={t(`production.lists.${listName}.emptyMessage`)}
          />
        }
        onRefresh={syncNow}
      />
    </ListScreen>
  );
}
