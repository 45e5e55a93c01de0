/** Creates a record, or merges `fields` into the one with `fields.id`, and returns it. */
export function saveRecord(transaction, collection, fields) {
  return transaction.saveRecord(collection, fields);
}

/** Merges `changes` into the latest version of a live record and returns the result. */
export function updateRecord(transaction, collection, id, changes) {
  return transaction.updateRecord(collection, id, changes);
}

export function deleteRecord(transaction, collection, id) {
  transaction.deleteRecord(collection, id);
}

/** Stores a value that never syncs, such as `('calendarEventIds', shootId, id)`. Null deletes it. */
export function setDeviceValue(transaction, name, id, value) {
  transaction.setDeviceValue(name, id, value);
}
