import isEqual from 'lodash.isequal';

/**
 * @typedef {object} Edit One save of one record.
 * @property {string} editedAt
 * @property {Record<string, { from: any, to: any }>} changes By field. Groups are complete. It is
 *   empty for `createRecordIfAbsent`.
 */

const VERSION_FIELDS = ['id', 'updatedAt', 'changedAtByField'];
// An unsaved edit is newer than every stored version of its record.
const DRAFT_EDITED_AT = '9999-12-31T00:00:00.000Z';

// Fields that are meaningful only together, so a merge takes all of them from one device.
const FIELD_GROUPS = {
  shoots: [
    ['callTime', 'isCallSecondOccurrence'],
    ['wrapTime', 'wrapsNextDay', 'isWrapSecondOccurrence', 'isWrapPlanned'],
    ['rateCents', 'rateUnit', 'guaranteedHours'],
    ['lat', 'lng', 'inZone', 'milesOutside'],
    ['contractType', 'roleType', 'ruleOverrides', 'payRules'],
    ['isCanceled', 'cancellationPayPct'],
  ],
  paychecks: [['dismissedShortfallCents', 'dismissedPaymentId']],
  expenses: [['category', 'amountCents', 'miles']],
};

// The app calculates these from the rest of their group. They never decide a conflict.
const CALCULATED_FIELDS = ['inZone', 'milesOutside', 'payRules'];

export function isEnteredField(field) {
  return !CALCULATED_FIELDS.includes(field);
}

function getFieldGroup(collection, field) {
  return FIELD_GROUPS[collection]?.find((group) => group.includes(field)) ?? [field];
}

export function listChangedFields(previousRecord, record) {
  return Object.keys(record).filter(
    (field) => !VERSION_FIELDS.includes(field) && !isEqual(previousRecord[field], record[field]),
  );
}

/** Returns the `changes` of the Edit that turns `previousRecord` into `record`. */
export function buildChanges(collection, previousRecord, record) {
  return Object.fromEntries(
    listChangedFields(previousRecord, record)
      .flatMap((field) => getFieldGroup(collection, field))
      .map((field) => [field, { from: previousRecord[field], to: record[field] }]),
  );
}

/** Returns `timestamp` as an instant, or 1 ms after `record.updatedAt` if that is later. */
export function getNextUpdatedAt(record, timestamp) {
  const earliestTimestamp = record ? Date.parse(record.updatedAt) + 1 : timestamp;
  return new Date(Math.max(timestamp, earliestTimestamp)).toISOString();
}

// A default rate is identified by its role, and an item of an id list by its value.
function getItemKey(item) {
  return item.id ?? item.roleType ?? item;
}

function applyListChange(items, { from, to }, isNewer) {
  const findItem = (list, key) => list.find((item) => getItemKey(item) === key);
  const keys = new Set([...items, ...to].map(getItemKey));
  return [...keys].flatMap((key) => {
    const [item, fromItem, toItem] = [items, from, to].map((list) => findItem(list, key));
    const isApplied = isEqual(item, fromItem) || (isNewer && !isEqual(fromItem, toItem));
    return (isApplied ? toItem : item) ?? [];
  });
}

function resolveField(record, field, { collection, changes, isNewer }) {
  const { to } = changes[field];
  const enteredFields = getFieldGroup(collection, field).filter(isEnteredField);
  if (enteredFields.every((name) => isEqual(record[name], changes[name].from))) {
    return to;
  }
  if (Array.isArray(to)) {
    return applyListChange(record[field], changes[field], isNewer);
  }
  const isEntered = enteredFields.some((name) => !isEqual(changes[name].from, changes[name].to));
  return isNewer && isEntered ? to : record[field];
}

/** A deletion conflicts with every edit of its record, and the newer of the two wins. */
function resolveDeletedAt({ deletedAt }, { editedAt, changes, isNewer }) {
  if (changes.deletedAt?.to) {
    return isNewer ? changes.deletedAt.to : deletedAt;
  }
  return deletedAt !== null && deletedAt >= editedAt ? deletedAt : null;
}

/**
 * Applies `edits` in order to a version of the record that they were not made on. A field takes its
 * new value if it still has the old one, or if the edit is newer than `serverRecord`.
 * @param {object} [editedRecord] The edits' own result, which replaces a record that they recreate.
 */
export function replayEdits(collection, serverRecord, edits, editedRecord) {
  return edits.reduce((record, { editedAt, changes }) => {
    const isNewer = editedAt > serverRecord.updatedAt;
    const fieldPairs = Object.keys(changes).map((field) => [
      field,
      resolveField(record, field, { collection, changes, isNewer }),
    ]);
    const deletedAt = resolveDeletedAt(record, { editedAt, changes, isNewer });
    const isRecreated = fieldPairs.length === 0 && deletedAt !== record.deletedAt;
    const fields = isRecreated ? editedRecord : Object.fromEntries(fieldPairs);
    return { ...record, ...fields, deletedAt };
  }, serverRecord);
}

/** Returns the unsaved Edit that sets `fields` on `record`. */
export function buildDraftEdit(collection, record, fields) {
  const changes = buildChanges(collection, record, { ...record, ...fields });
  return { editedAt: DRAFT_EDITED_AT, changes };
}
