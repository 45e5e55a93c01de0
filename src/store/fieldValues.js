// Splits a record into values, the units that a merge takes from one version or the other.
import isEqual from 'lodash.isequal';

/**
 * @typedef {string} ValueKey Identifies one value of a record:
 *   - a field by its name: 'notes'
 *   - a field group by its first field: 'rateCents'
 *   - a list item by its field and id: 'mealBreaks.lunch'
 */

const METADATA_FIELDS = ['id', 'updatedAt', 'deletedAt', 'changedAtByField'];

// Fields that are meaningful only together, so a merge takes all of them from one device.
const FIELD_GROUPS = {
  shoots: [
    ['callTime', 'isCallSecondOccurrence'],
    ['wrapTime', 'wrapsNextDay', 'isWrapSecondOccurrence', 'isWrapPlanned', 'timesBeforeWrap'],
    ['rateCents', 'rateUnit', 'guaranteedHours'],
    ['lat', 'lng', 'inZone', 'milesOutside'],
    ['contractType', 'roleType', 'budgetTierPct', 'ruleOverrides', 'payRules'],
    ['isCanceled', 'cancellationPayPct'],
  ],
  paychecks: [['dismissedShortfallCents', 'dismissedPaymentId']],
  profiles: [['healthPlanThresholdCents', 'healthPlanThresholdYear']],
  expenses: [['category', 'amountCents', 'miles']],
};

// The app calculates these from the rest of their group. They never decide a conflict.
const CALCULATED_FIELDS = ['inZone', 'milesOutside', 'payRules'];

export function isEnteredField(field) {
  return !CALCULATED_FIELDS.includes(field);
}

export function getFieldGroup(collection, field) {
  return FIELD_GROUPS[collection]?.find((group) => group.includes(field)) ?? [field];
}

function listDataFields(record) {
  return Object.keys(record).filter((field) => !METADATA_FIELDS.includes(field));
}

/** Returns a Map of `items` by ValueKey. A default rate's id is its role, and a string is its own. */
function indexItems(field, items) {
  return new Map(items.map((item) => [`${field}.${item.id ?? item.roleType ?? item}`, item]));
}

/**
 * Returns the values of `record` by ValueKey, without calculated fields, for comparison with those
 * of another version. `record` may be partial if its field groups are complete.
 */
export function getEnteredValues(collection, record) {
  return Object.fromEntries(
    listDataFields(record).flatMap((field) => {
      if (Array.isArray(record[field])) {
        return [...indexItems(field, record[field])];
      }
      const group = getFieldGroup(collection, field);
      return [[group[0], group.filter(isEnteredField).map((name) => record[name])]];
    }),
  );
}

export function listUniqueKeys(...objects) {
  return [...new Set(objects.flatMap(Object.keys))];
}

/** Returns the ValueKeys of the entered values that differ between two versions of a record. */
export function listChangedKeys(collection, previousRecord, record) {
  const previousValues = getEnteredValues(collection, previousRecord);
  const values = getEnteredValues(collection, record);
  return listUniqueKeys(previousValues, values).filter(
    (key) => !isEqual(previousValues[key], values[key]),
  );
}

/** Returns the list `field` of `copyValues`, in the source's order if every item is from `source`. */
function copyItems(field, { target, source, keys }) {
  const targetItems = indexItems(field, target[field]);
  const sourceItems = indexItems(field, source[field]);
  const isReplaced = [...targetItems.keys()].every((key) => keys.has(key));
  const orderedKeys = new Set([...(isReplaced ? [] : targetItems.keys()), ...sourceItems.keys()]);
  return [...orderedKeys].flatMap(
    (key) => (keys.has(key) ? sourceItems : targetItems).get(key) ?? [],
  );
}

/**
 * Returns `target` with the values of `source` for `keys`, including their groups' calculated
 * fields. A list item in `keys` that `source` lacks is removed.
 * @param {Set<ValueKey>} options.keys
 */
export function copyValues(collection, { target, source, keys }) {
  const pairs = listDataFields(source).map((field) => {
    if (Array.isArray(source[field])) {
      return [field, copyItems(field, { target, source, keys })];
    }
    const [key] = getFieldGroup(collection, field);
    return [field, keys.has(key) ? source[field] : target[field]];
  });
  return { ...target, ...Object.fromEntries(pairs) };
}
