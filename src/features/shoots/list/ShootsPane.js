import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShootList } from './ShootList';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { SearchHeader } from '../../../components/layout/SearchHeader';
import { useSave } from '../../../components/overlay/useSave';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectDeviceValues } from '../../../store/selectors';
import { MonthView } from '../month/MonthView';

const VIEW_ICONS = { list: 'list-outline', month: 'calendar-outline' };
const VIEW_SETTING = { name: 'views', id: 'shoots' };

function selectShootsView(state) {
  return selectDeviceValues(state, VIEW_SETTING.name)[VIEW_SETTING.id] ?? 'list';
}

/** Renders the device's saved view, list or month. A search forces the list. */
export function ShootsPane({ selectedId, onSelect }) {
  const { t } = useTranslation();
  const { setDeviceValue } = useActions();
  const saveChange = useSave();
  const savedView = useStore(selectShootsView);
  const [query, setQuery] = useState(null);
  const view = query !== null ? 'list' : savedView;
  const otherView = view === 'month' ? 'list' : 'month';
  const viewButton = query === null && (
    <IconButton
      icon={VIEW_ICONS[otherView]}
      label={t(`shoots.list.views.${otherView}`)}
      onPress={() =>
        saveChange(() => setDeviceValue(VIEW_SETTING.name, VIEW_SETTING.id, otherView))
      }
    />
  );

  return (
    <ListScreen
      header={
        <SearchHeader
          title={t('shoots.list.title')}
          action={viewButton}
          label={t('shoots.list.search')}
          placeholder={t('shoots.list.searchPlaceholder')}
          query={query}
          onChangeQuery={setQuery}
        />
      }
    >
      {view === 'month' ? (
        <MonthView onSelect={onSelect} />
      ) : (
        <ShootList
          query={query?.trim() ?? ''}
          selectedId={selectedId}
          onClearQuery={() => setQuery(query === null ? null : '')}
          onSelect={onSelect}
        />
      )}
    </ListScreen>
  );
}
