/** Returns the operations on the list `record[field]`, which pass the result to `changeRecord`. */
export function createListEditor(record, field, changeRecord) {
  const items = record[field];

  /** Replaces the item with the same id, or appends it. */
  function setItem(newItem) {
    const itemsById = new Map(items.map((item) => [item.id, item]));
    return changeRecord({ [field]: [...itemsById.set(newItem.id, newItem).values()] });
  }

  function removeItem(itemId) {
    return changeRecord({ [field]: items.filter(({ id }) => id !== itemId) });
  }

  return { items, setItem, removeItem };
}
