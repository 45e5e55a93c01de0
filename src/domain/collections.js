import isEqual from 'lodash.isequal';

export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns a Map from each key to its items, in input order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns `calculate` with one cached result for each immutable object that it is called with. */
export function memoizeByIdentity(calculate) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) {
      results.set(object, calculate(object));
    }
    return results.get(object);
  };
}

/** Ascending comparator for dates, months and clock times; `localeCompare` is slow on Hermes. */
export function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Returns the `fields` that differ from `initialFields`, so a save keeps another device's edits. */
export function pickChangedFields(fields, initialFields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !isEqual(value, initialFields[name])),
  );
}
