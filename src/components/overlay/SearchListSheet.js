import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from './Sheet';
import { AppText, Caption } from '../AppText';
import { SearchInput } from '../form/SearchInput';
import { NoMatchesState } from '../NoMatchesState';
import { RowGroup } from '../RowGroup';

const DEFAULT_MAX_ROW_COUNT = 6;

/**
 * A sheet with a searchable list. A sheet is not virtualized, so it renders at most `maxRowCount`
 * matches and reports how many are hidden.
 * @param {object} props
 * @param {?string} [props.searchLabel] Without it the sheet has no search field.
 * @param {(query: string) => object[]} props.listMatches Returns the items in display order.
 * @param {(item: object) => React.ReactElement} props.renderRow Returns a row with a `key`.
 * @param {string[]} [props.checkedIds] These items come first, and `maxRowCount` excludes them.
 * @param {string} [props.emptyMessage] Replaces the list when there is no item to search.
 */
export function SearchListSheet({ title, subtitle, header, footer, onClose, ...listProps }) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {header}
      <SearchList {...listProps} />
      {footer}
    </Sheet>
  );
}

function SearchList({
  searchLabel,
  initialQuery = '',
  listMatches,
  renderRow,
  maxRowCount = DEFAULT_MAX_ROW_COUNT,
  checkedIds = [],
  emptyMessage,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  // Updated only when the query changes, so that a row does not move when it is toggled.
  const [pinnedIds, setPinnedIds] = useState(() => new Set(checkedIds));
  const matches = listMatches(query);
  const visibleItems = [
    ...matches.filter(({ id }) => pinnedIds.has(id)),
    ...matches.filter(({ id }) => !pinnedIds.has(id)).slice(0, maxRowCount),
  ];
  const hiddenCount = matches.length - visibleItems.length;

  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    setPinnedIds(new Set([...pinnedIds, ...checkedIds]));
  }

  if (emptyMessage && query === '' && matches.length === 0) {
    return <AppText color="onSurfaceVariant">{emptyMessage}</AppText>;
  }
  return (
    <>
      {searchLabel && <SearchInput label={searchLabel} value={query} onChangeText={changeQuery} />}
      {matches.length > 0 ? (
        <RowGroup>{visibleItems.map(renderRow)}</RowGroup>
      ) : (
        <NoMatchesState onReset={() => changeQuery('')} />
      )}
      {hiddenCount > 0 && (
        <Caption align="center">{t('common.hiddenMatchCount', { count: hiddenCount })}</Caption>
      )}
    </>
  );
}
