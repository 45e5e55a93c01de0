import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { TabHeader } from './TabHeader';
import { SearchInput } from '../form/SearchInput';

/** A `TabHeader` whose first button opens a search field. `query` is null while it is closed. */
export function SearchHeader({ title, action, label, placeholder, query, onChangeQuery }) {
  const { t } = useTranslation();
  const isOpen = query !== null;
  const buttons = (
    <>
      <IconButton
        icon={isOpen ? 'close' : 'search-outline'}
        label={isOpen ? t('common.closeSearch') : label}
        onPress={() => onChangeQuery(isOpen ? null : '')}
      />
      {action}
    </>
  );
  return (
    <View>
      <TabHeader title={title} action={buttons} />
      {isOpen && (
        <View style={styles.search}>
          <SearchInput
            label={label}
            placeholder={placeholder}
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
