import { prepareFormEdit } from '../formEdits';

/** Creates a record, or merges `fields` into the one with `fields.id`, and returns it. */
export function saveRecord(transaction, collection, fields) {
  return transaction.saveRecord(collection, fields);
}

/** Merges `changes` into the latest version of a live record and returns the result. */
export function updateRecord(transaction, collection, id, changes) {
  return transaction.updateRecord(collection, id, changes);
}

/** Saves a FormEdit, restoring its record if that was deleted, and returns the record. */
export function saveFormEdit(transaction, edit) {
  return transaction.saveRecord(edit.collection, prepareFormEdit(transaction, edit));
}

export function deleteRecord(transaction, collection, id) {
  transaction.deleteRecord(collection, id);
}

/** Stores a value that never syncs, such as `('calendarEventIds', shootId, id)`. Null deletes it. */
export function setDeviceValue(transaction, name, id, value) {
  transaction.setDeviceValue(name, id, value);
}
