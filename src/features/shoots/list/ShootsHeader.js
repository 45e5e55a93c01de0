import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchInput } from '../../../components/form/SearchInput';
import { IconButton } from '../../../components/IconButton';
import { TabHeader } from '../../../components/layout/TabHeader';
import { SearchButton } from '../../../components/SearchButton';
import { spacing } from '../../../theme';

const VIEW_ICONS = { list: 'list-outline', month: 'calendar-outline' };

/** @param {{ view: 'list' | 'month', query: ?string }} props A null `query` closes the search. */
export function ShootsHeader({ view, query, onChangeView, onChangeQuery }) {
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
