import { useState } from 'react';

import { ShootList } from './ShootList';
import { ShootsHeader } from './ShootsHeader';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useSave } from '../../../components/overlay/useSave';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectDeviceValues } from '../../../store/selectors';
import { MonthView } from '../month/MonthView';

const VIEW_SETTING = { name: 'views', id: 'shoots' };

function selectShootsView(state) {
  return selectDeviceValues(state, VIEW_SETTING.name)[VIEW_SETTING.id] ?? 'list';
}

/** Renders the device's saved view, list or month. A search or `initialFilter` forces the list. */
export function ShootsPane({ initialFilter, selectedId, onSelect }) {
  const { setDeviceValue } = useActions();
  const saveChange = useSave();
  const savedView = useStore(selectShootsView);
  const [isFilteredByLink, setIsFilteredByLink] = useState(initialFilter !== undefined);
  const [query, setQuery] = useState(null);
  const view = query !== null || isFilteredByLink ? 'list' : savedView;

  function changeView(newView) {
    setIsFilteredByLink(false);
    return saveChange(() => setDeviceValue(VIEW_SETTING.name, VIEW_SETTING.id, newView));
  }

  return (
    <ListScreen
      header={
        <ShootsHeader
          view={view}
          query={query}
          onChangeView={changeView}
          onChangeQuery={setQuery}
        />
      }
    >
      {view === 'month' ? (
        <MonthView onSelect={onSelect} />
      ) : (
        <ShootList
          initialFilter={isFilteredByLink ? initialFilter : undefined}
          query={query?.trim() ?? ''}
          selectedId={selectedId}
          onClearQuery={() => setQuery(query === null ? null : '')}
          onSelect={onSelect}
        />
      )}
    </ListScreen>
  );
}
