import { selectShootAttachments } from './childSelectors';
import { createSelector } from './createSelector';
import { compareStrings } from '../../domain/collections';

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
