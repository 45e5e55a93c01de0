import { getCaselessKey, getNameKey, getPhoneKey } from './contactKeys';
import { groupBy } from '../collections';

// Parsing phone numbers dominates indexing. Records are immutable, so each is parsed once.
const entryCache = new WeakMap();

function buildEntries(contact, regionCode) {
  const nameKey = getNameKey(contact.name);
  const companyKey = getNameKey(contact.company);
  const valuesByReason = {
    phone: getPhoneKey(contact.phone, regionCode),
    email: getCaselessKey(contact.email),
    name_and_company: nameKey && companyKey && `${nameKey} ${companyKey}`,
  };
  return Object.entries(valuesByReason)
    .filter(([, value]) => value !== '')
    .map(([reason, value]) => ({ key: `${reason}:${value}`, reason, contact }));
}

function getCachedEntries(contact, regionCode) {
  const cached = entryCache.get(contact);
  if (cached && cached.regionCode === regionCode) return cached.entries;
  const entries = buildEntries(contact, regionCode);
  entryCache.set(contact, { regionCode, entries });
  return entries;
}

/** Indexes `contacts` for `findDuplicates`. `regionCode` is the device's country, or null. */
export function buildDuplicateIndex(contacts, regionCode) {
  const entries = contacts.flatMap((contact) => getCachedEntries(contact, regionCode));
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
  const matches = getCachedEntries(contact, regionCode)
    .flatMap(({ key }) => entriesByKey.get(key) ?? [])
    .filter(
      (match) => match.contact.id !== contact.id && !isMarkedDistinct(contact, match.contact),
    );
  return [...groupBy(matches, (match) => match.contact)].map(([duplicate, entries]) => ({
    contact: duplicate,
    reasons: entries.map((entry) => entry.reason),
  }));
}
