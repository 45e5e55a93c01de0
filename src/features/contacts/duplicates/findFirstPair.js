import { findDuplicates } from '../../../domain/contacts/duplicates';
import { compareMergePriority } from '../../../domain/contacts/mergeContacts';
import { i18n } from '../../../i18n';

/** Returns `{ contactIds: [targetId, sourceId], message }`, or null. */
export function findFirstPair(contacts, duplicateIndex) {
  const contact = contacts.find(
    (candidate) => findDuplicates(candidate, duplicateIndex).length > 0,
  );
  if (!contact) {
    return null;
  }
  const [duplicate] = findDuplicates(contact, duplicateIndex);
  const [target, source] = [contact, duplicate.contact].sort(compareMergePriority);
  const messageKey = target.name === source.name ? 'sameNameMessage' : 'message';
  return {
    contactIds: [target.id, source.id],
    message: i18n.t(`contacts.duplicates.${messageKey}`, {
      firstName: target.name,
      secondName: source.name,
      reason: i18n.t(`contacts.duplicates.reasons.${duplicate.reasons[0]}`),
    }),
  };
}
