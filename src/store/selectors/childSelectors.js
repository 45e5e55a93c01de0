import { createSelector } from './createSelector';
import { groupBy } from '../../domain/collections';

const NO_CHILDREN = [];

/** Creates `(state, parentId) => records`, backed by one index per version of the collection. */
function createChildSelector(collection, parentField) {
  const selectIndex = createSelector([(state) => state[collection]], (records) =>
    groupBy(Object.values(records), (record) => record[parentField]),
  );
  return (state, shootId) =>
    (state.shoots[shootId] && selectIndex(state).get(shootId)) ?? NO_CHILDREN;
}

export const selectShootAttachments = createChildSelector('attachments', 'shootId');
export const selectShootWardrobeItems = createChildSelector('wardrobeItems', 'shootId');
export const selectShootFollowUps = createChildSelector('followUps', 'shootId');
