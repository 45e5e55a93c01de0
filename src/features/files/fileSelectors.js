import { compareStrings } from '../../domain/collections';
import { buildSearchText, createSearchMatcher } from '../../domain/text';
import { selectShootAttachments } from '../../store/selectors';
import { createSelector, selectArgument } from '../../store/selectors/createSelector';

function sortNewestFirst(attachments) {
  return [...attachments].sort((first, second) =>
    compareStrings(second.createdAt, first.createdAt),
  );
}

export const selectAttachments = createSelector([(state) => state.attachments], (attachments) =>
  sortNewestFirst(Object.values(attachments)),
);

export const selectSortedShootAttachments = createSelector(
  [selectShootAttachments],
  sortNewestFirst,
);

const selectSearchTexts = createSelector(
  [selectAttachments, (state) => state.shoots, (state) => state.productions],
  (attachments, shoots, productions) =>
    attachments.map(({ name, shootId }) =>
      buildSearchText([name, productions[shoots[shootId]?.productionId]?.title]),
    ),
);

/** `(state, query)`: the attachments whose name or production matches. */
export const selectMatchingAttachments = createSelector(
  [
    selectAttachments,
    (state, query) => (query === '' ? null : selectSearchTexts(state)),
    selectArgument,
  ],
  (attachments, searchTexts, query) => {
    const matchesQuery = createSearchMatcher(query);
    return attachments.filter(
      (attachment, index) => !searchTexts || matchesQuery(searchTexts[index]),
    );
  },
);
