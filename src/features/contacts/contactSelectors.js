import { buildDuplicateIndex } from '../../domain/contacts/duplicates';
import { buildSearchText, createSearchMatcher, normalizeText } from '../../domain/text';
import { i18n } from '../../i18n';
import { selectPastProductions, selectSortedContacts } from '../../store/selectors';
import { createSelector, selectArgument } from '../../store/selectors/createSelector';

const CATEGORY_NAMES = i18n.t('contacts.categories', { returnObjects: true });
const PHONE_QUERY_PATTERN = /^[\s(+]*\d[\d\s().-]*$/;
const NATIONAL_NUMBER_LENGTH = 10;

/** Returns the digits of `phone` without the calling code, so that all its formats compare equal. */
function getNationalDigits(phone) {
  return phone.replace(/\D/g, '').slice(-NATIONAL_NUMBER_LENGTH);
}

const selectSearchEntries = createSelector(
  [selectSortedContacts, (state) => state.productions],
  (contacts, productions) =>
    contacts.map((contact) => ({
      contact,
      searchText: buildSearchText([
        contact.name,
        CATEGORY_NAMES[contact.category],
        contact.company,
        contact.email,
        contact.phone,
        contact.notes,
        ...contact.productionIds.map((id) => productions[id]?.title),
      ]),
      phoneDigits: contact.phone?.replace(/\D/g, '') ?? '',
    })),
);

const selectSearchResults = createSelector(
  [selectSearchEntries, (state, query) => normalizeText(query)],
  (entries, query) => {
    const matchesQuery = createSearchMatcher(query);
    const queryDigits = PHONE_QUERY_PATTERN.test(query) ? getNationalDigits(query) : null;
    const matchesPhone = (digits) => queryDigits !== null && digits.includes(queryDigits);
    return entries
      .filter(
        ({ searchText, phoneDigits }) => matchesQuery(searchText) || matchesPhone(phoneDigits),
      )
      .map(({ contact }) => contact);
  },
);

export function selectHasContacts(state) {
  return selectSortedContacts(state).length > 0;
}

/** Returns the matches sorted by name. An empty `query` builds no search text. */
export function selectMatchingContacts(state, query) {
  return query === '' ? selectSortedContacts(state) : selectSearchResults(state, query);
}

/** `(state, productionIds)`: the entries of `selectPastProductions` with those ids. */
export const selectLinkedProductions = createSelector(
  [selectPastProductions, selectArgument],
  (entries, productionIds) =>
    entries.filter(({ production }) => productionIds.includes(production.id)),
);

/** `(state, query)`: the productions whose title matches, the latest first. */
export const selectMatchingProductions = createSelector(
  [selectPastProductions, selectArgument],
  (entries, query) => {
    const matchesQuery = createSearchMatcher(query);
    return entries
      .filter(({ searchText }) => matchesQuery(searchText))
      .map(({ production }) => production);
  },
);

export const selectDuplicateIndex = createSelector(
  [selectSortedContacts, selectArgument],
  buildDuplicateIndex,
);
