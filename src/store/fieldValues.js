// A merge decides one value at a time: a field, a field group or a list item. Each has a key, such
// as `notes`, `rateCents` for the rate's group, or `mealBreaks.lunch`.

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

// A default rate is identified by its role, and an item of an id list by its value.
function indexItems(field, items) {
  return new Map(items.map((item) => [`${field}.${item.id ?? item.roleType ?? item}`, item]));
}

/** Returns what the actor entered in `record`, or in some of its fields, by key. */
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

export function listKeys(...objects) {
  return [...new Set(objects.flatMap(Object.keys))];
}

function copyItems(targetItems, sourceItems, keys) {
  const isWholeList = [...targetItems.keys()].every((key) => keys.has(key));
  const orderedKeys = new Set([...(isWholeList ? [] : targetItems.keys()), ...sourceItems.keys()]);
  return [...orderedKeys].flatMap(
    (key) => (keys.has(key) ? sourceItems : targetItems).get(key) ?? [],
  );
}

/**
 * Returns `target` with the values of `source` for `keys`, calculated fields included. A list item
 * that `source` lacks is removed.
 * @param {Set<string>} options.keys
 */
export function copyValues(collection, { target, source, keys }) {
  const pairs = listDataFields(source).map((field) => {
    if (Array.isArray(source[field])) {
      const [targetItems, sourceItems] = [target, source].map((record) =>
        indexItems(field, record[field]),
      );
      return [field, copyItems(targetItems, sourceItems, keys)];
    }
    return [field, keys.has(getFieldGroup(collection, field)[0]) ? source[field] : target[field]];
  });
  return { ...target, ...Object.fromEntries(pairs) };
}
