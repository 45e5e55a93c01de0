import { extractAddress } from './addresses';
import { getCaselessKey, getEmailKey, getPhoneKey } from './contactKeys';
import { MAX_NOTE_LENGTH } from '../limits';
import { RECORD_DEFAULTS } from '../recordDefaults';

// The fields for which the actor chooses a value when the two contacts differ.
const SINGLE_VALUE_FIELDS = ['name', 'category', 'phone', 'email', 'company'];
const PAYROLL_RECIPIENT_FIELDS = ['category', 'email'];
const PHONE_FORMATTING_PATTERN = /[\d\s()+.,-]|ext|x/gi;

function isBlank(value) {
  return getCaselessKey(value) === '';
}

function getComparisonKey(field, value, regionCode) {
  if (field === 'email') {
    return getEmailKey(value);
  }
  if (field !== 'phone') {
    return getCaselessKey(value);
  }
  // Includes any text beside the number, so "555-0142 after 6" differs from "555-0142".
  return (
    getPhoneKey(value, regionCode) + getCaselessKey(value.replace(PHONE_FORMATTING_PATTERN, ''))
  );
}

function mergeUnique(firstValues, secondValues) {
  return [...new Set([...firstValues, ...secondValues])];
}

/** Joins two lists. Any other field takes `sourceValue` only if `targetValue` is its default. */
function mergeField(field, targetValue, sourceValue) {
  if (Array.isArray(targetValue)) {
    return mergeUnique(targetValue, sourceValue);
  }
  const isDefault = (targetValue ?? null) === (RECORD_DEFAULTS.contacts[field] ?? null);
  return isDefault ? sourceValue : targetValue;
}

/** Returns `{ field, targetValue, sourceValue }` where both contacts have different values. */
export function listMergeConflicts(target, source, regionCode) {
  return SINGLE_VALUE_FIELDS.map((field) => ({
    field,
    targetValue: target[field],
    sourceValue: source[field],
  }))
    .filter(({ targetValue, sourceValue }) => !isBlank(targetValue) && !isBlank(sourceValue))
    .filter(
      ({ field, targetValue, sourceValue }) =>
        getComparisonKey(field, targetValue, regionCode) !==
        getComparisonKey(field, sourceValue, regionCode),
    );
}

/**
 * Returns whose value wins a conflict by default: the target's, except that a payroll contact
 * stays the recipient of the payroll email.
 */
export function getDefaultChoice(field, target, source) {
  const isOnlySourcePayroll = source.category === 'payroll' && target.category !== 'payroll';
  return isOnlySourcePayroll && PAYROLL_RECIPIENT_FIELDS.includes(field) ? 'source' : 'target';
}

/**
 * Merges `source` into `target`, which keeps its id. Each value that loses a conflict is appended
 * to the notes; the merge is rejected, never truncated, when they would not fit.
 * @param {Object<string, 'target' | 'source'>} options.choices By field; see `getDefaultChoice`.
 * @param {(field: string, value: string) => string} options.formatNote Formats an unchosen value.
 * @returns {{ contact: object } | { error: 'notes_too_long' }}
 */
export function mergeContacts(target, source, { choices = {}, formatNote, regionCode }) {
  const contact = { ...target };
  for (const field of Object.keys(source)) {
    contact[field] = mergeField(field, target[field], source[field]);
  }
  contact.distinctContactIds = contact.distinctContactIds.filter(
    (id) => id !== target.id && id !== source.id,
  );
  for (const field of SINGLE_VALUE_FIELDS) {
    if (isBlank(target[field])) {
      contact[field] = source[field];
    }
  }
  const noteLines = mergeUnique([target.notes.trim()], [source.notes.trim()]).filter(Boolean);
  for (const { field, targetValue, sourceValue } of listMergeConflicts(
    target,
    source,
    regionCode,
  )) {
    const isSourceChosen = (choices[field] ?? getDefaultChoice(field, target, source)) === 'source';
    contact[field] = isSourceChosen ? sourceValue : targetValue;
    noteLines.push(formatNote(field, isSourceChosen ? targetValue : sourceValue));
  }
  contact.email &&= extractAddress(contact.email);
  contact.notes = noteLines.join('\n');
  return contact.notes.length > MAX_NOTE_LENGTH ? { error: 'notes_too_long' } : { contact };
}

/** Orders the contact with more productions first, and otherwise the one saved earlier. */
export function compareMergePriority(first, second) {
  return (
    second.productionIds.length - first.productionIds.length ||
    Date.parse(first.updatedAt) - Date.parse(second.updatedAt)
  );
}

/**
 * Returns the id that a merge keeps and the id that it deletes. Every device makes the same choice,
 * so two offline merges of one pair cannot each delete the contact that the other kept.
 */
export function getMergeIds(contactIds) {
  const [keptId, deletedId] = [...contactIds].sort();
  return { keptId, deletedId };
}
