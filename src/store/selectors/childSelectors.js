import { createSelector } from './createSelector';
import { groupBy } from '../../domain/collections';

const NO_CHILDREN = [];

/** Creates `(state, parentId) => records`, backed by one index per version of the collection. */
function createChildSelector(collection, parentField) {
  const selectIndex = createSelector([(state) => state[collection]], (records) =>
    groupBy(Object.values(records), (record) => record[parentField]),
  );
  return (state, parentId) => selectIndex(state).get(parentId) ?? NO_CHILDREN;
}

/** A deleted shoot keeps its children, which are hidden until an edit restores it. */
function createShootChildSelector(collection) {
  const selectChildren = createChildSelector(collection, 'shootId');
  return (state, shootId) => (state.shoots[shootId] ? selectChildren(state, shootId) : NO_CHILDREN);
}

export const selectShootAttachments = createShootChildSelector('attachments');
export const selectShootWardrobeItems = createShootChildSelector('wardrobeItems');
export const selectShootFollowUps = createChildSelector('followUps', 'shootId');
export const selectPaymentAttachments = createChildSelector('attachments', 'paymentId');
