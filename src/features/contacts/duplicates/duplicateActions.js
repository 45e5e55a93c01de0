import { mergeContacts } from '../../../domain/contacts/mergeContacts';

/**
 * Returns the id that a merge keeps and the id that it deletes. Every device makes the same choice,
 * so two offline merges of one pair cannot each delete the contact that the other kept.
 */
export function getMergeIds(contactIds) {
  const [keptId, deletedId] = [...contactIds].sort();
  return { keptId, deletedId };
}

/** Stages the merge of the latest versions of two contacts, with the `options` of mergeContacts. */
export function saveMerge(transaction, [targetId, sourceId], options) {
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

/** Stages "Keep both" on each contact, so the choice outlives a later merge of either one. */
export function markDistinct(transaction, [firstId, secondId]) {
  addDistinctId(transaction, firstId, secondId);
  addDistinctId(transaction, secondId, firstId);
}
