import { getEmailKey, getNameKey, getPhoneSuffixKey, isSamePhone } from './contactKeys';
import { groupBy, memoizeByIdentity } from '../collections';

function buildEntries(contact) {
  const nameKey = getNameKey(contact.name);
  const companyKey = getNameKey(contact.company);
  const valuesByReason = {
    // Parsing a number is slow, so the index holds suffixes and only their matches are compared.
    phone: getPhoneSuffixKey(contact.phone),
    email: getEmailKey(contact.email),
    name_and_company: nameKey && companyKey && `${nameKey} ${companyKey}`,
  };
  return Object.keys(valuesByReason)
    .filter((reason) => valuesByReason[reason] !== '')
    .map((reason) => ({ key: `${reason}:${valuesByReason[reason]}`, reason, contact }));
}

const getCachedEntries = memoizeByIdentity(buildEntries);

/** Indexes `contacts` for `findDuplicates`. `regionCode` is the device's country, or null. */
export function buildDuplicateIndex(contacts, regionCode) {
  const entries = contacts.flatMap(getCachedEntries);
  return { regionCode, entriesByKey: groupBy(entries, (entry) => entry.key) };
}

function isMarkedDistinct(contact, otherContact) {
  return (
    contact.distinctContactIds.includes(otherContact.id) ||
    otherContact.distinctContactIds.includes(contact.id)
  );
}

/**
 * Returns the other indexed contacts that match `contact`, except those the actor chose to keep.
 * @returns {{ contact: object, reasons: ('phone' | 'email' | 'name_and_company')[] }[]}
 */
export function findDuplicates(contact, { regionCode, entriesByKey }) {
  const matches = getCachedEntries(contact)
    .flatMap(({ key }) => entriesByKey.get(key) ?? [])
    .filter((match) => match.contact.id !== contact.id && !isMarkedDistinct(contact, match.contact))
    .filter(
      (match) =>
        match.reason !== 'phone' || isSamePhone(contact.phone, match.contact.phone, regionCode),
    );
  return [...groupBy(matches, (match) => match.contact)].map(([duplicate, entries]) => ({
    contact: duplicate,
    reasons: entries.map((entry) => entry.reason),
  }));
}
