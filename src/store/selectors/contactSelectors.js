import { createSelector, selectArgument } from './createSelector';
import { compareStrings } from '../../domain/collections';
import { normalizeText } from '../../domain/text';

export const selectSortedContacts = createSelector([(state) => state.contacts], (contacts) =>
  Object.values(contacts)
    .map((contact) => ({ contact, sortKey: normalizeText(contact.name) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ contact }) => contact),
);

/** `(state, productionId)`: the linked contacts, by name. */
export const selectProductionContacts = createSelector(
  [selectSortedContacts, selectArgument],
  (contacts, productionId) =>
    contacts.filter((contact) => contact.productionIds.includes(productionId)),
);

/** Returns the production's first payroll contact, by name, that has an email address, or null. */
export function selectPayrollContact(state, productionId) {
  const contacts = selectProductionContacts(state, productionId);
  return contacts.find(({ category, email }) => category === 'payroll' && email) ?? null;
}
