import { getMergeIds, mergeContacts } from '../../domain/contacts/mergeContacts';

/** Merges the latest versions of two contacts, with the `options` of mergeContacts. */
export function saveContactMerge(transaction, [targetId, sourceId], options) {
  const { contact, error } = mergeContacts(
    transaction.requireRecord('contacts', targetId),
    transaction.requireRecord('contacts', sourceId),
    options,
  );
  if (error) {
    throw new Error(`Cannot merge sourceId=${sourceId} into targetId=${targetId}: ${error}`);
  }
  const { keptId, deletedId } = getMergeIds([targetId, sourceId]);
  transaction.saveRecord('contacts', { ...contact, id: keptId });
  transaction.deleteRecord('contacts', deletedId);
}

function addDistinctId(transaction, contactId, distinctId) {
  const { distinctContactIds } = transaction.requireRecord('contacts', contactId);
  transaction.updateRecord('contacts', contactId, {
    distinctContactIds: [...new Set([...distinctContactIds, distinctId])],
  });
}

/** Marks two contacts as not duplicates. Both store it, so it survives a merge of either one. */
export function markContactsDistinct(transaction, [firstId, secondId]) {
  addDistinctId(transaction, firstId, secondId);
  addDistinctId(transaction, secondId, firstId);
}

/** Restores the contact if it was deleted while the link sheet was open. */
export function setProductionLink(transaction, { contactId, productionId, isLinked }) {
  const { productionIds } = transaction.restoreRecord('contacts', { id: contactId });
  const otherIds = productionIds.filter((id) => id !== productionId);
  transaction.updateRecord('contacts', contactId, {
    productionIds: isLinked ? [...otherIds, productionId] : otherIds,
  });
}
