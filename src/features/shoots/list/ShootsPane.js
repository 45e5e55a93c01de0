import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShootList } from './ShootList';
import { SearchInput } from '../../../components/form/SearchInput';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { useSave } from '../../../components/overlay/useSave';
import { SearchButton } from '../../../components/SearchButton';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectDeviceValues } from '../../../store/selectors';
import { spacing } from '../../../theme';
import { MonthView } from '../month/MonthView';

const VIEW_ICONS = { list: 'list-outline', month: 'calendar-outline' };
const VIEW_SETTING = { name: 'views', id: 'shoots' };

function selectShootsView(state) {
  return selectDeviceValues(state, VIEW_SETTING.name)[VIEW_SETTING.id] ?? 'list';
}

/** Renders the device's saved view, list or month. A search forces the list. */
export function ShootsPane({ selectedId, onSelect }) {
  const { setDeviceValue } = useActions();
  const saveChange = useSave();
  const savedView = useStore(selectShootsView);
  const [query, setQuery] = useState(null);
  const view = query !== null ? 'list' : savedView;

  function changeView(newView) {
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
          query={query?.trim() ?? ''}
          selectedId={selectedId}
          onClearQuery={() => setQuery(query === null ? null : '')}
          onSelect={onSelect}
        />
      )}
    </ListScreen>
  );
}

/** @param {{ view: 'list' | 'month', query: ?string }} props A null `query` closes the search. */
function ShootsHeader({ view, query, onChangeView, onChangeQuery }) {
  const { t } = useTranslation();
  const isSearchOpen = query !== null;
  const otherView = view === 'month' ? 'list' : 'month';

  const buttons = (
    <>
      <SearchButton
        label={t('shoots.list.search')}
        isOpen={isSearchOpen}
        onPress={() => onChangeQuery(isSearchOpen ? null : '')}
      />
      {!isSearchOpen && (
        <IconButton
          icon={VIEW_ICONS[otherView]}
          label={t(`shoots.list.views.${otherView}`)}
          onPress={() => onChangeView(otherView)}
        />
      )}
    </>
  );

  return (
    <View>
      <TabHeader title={t('shoots.list.title')} action={buttons} />
      {isSearchOpen && (
        <View style={styles.search}>
          <SearchInput
            label={t('shoots.list.search')}
            placeholder={t('shoots.list.searchPlaceholder')}
            autoFocus
            value={query}
            onChangeText={onChangeQuery}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
