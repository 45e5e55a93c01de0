import { buildDraftEdit, replayEdits } from './recordEdits';
import { pickChangedFields } from '../domain/collections';
import { pickShootTimes } from '../domain/times/shootTimes';
import { validateShootTimes } from '../domain/times/timeValidation';

/**
 * @typedef {object} FormEdit One submission of a form, from `buildEdit` of `useRecordForm`.
 * @property {string} collection
 * @property {object} initialRecord The record when the form opened, or a new record's first fields.
 * @property {object} fields The form's output, including the fields that the actor did not change.
 */

// The records of these collections are hidden while the shoot with their `shootId` is deleted.
const SHOOT_CHILD_COLLECTIONS = ['wardrobeItems', 'followUps'];

export function isNewRecord(record) {
  return record.updatedAt === undefined;
}

/** Returns `changes`, plus all the times of `formShoot` if a changed time makes the merge invalid. */
function resolveTimeConflict(changes, formShoot, latestShoot) {
  const times = pickShootTimes(formShoot);
  const hasConflict =
    Object.keys(times).some((name) => name in changes) &&
    validateShootTimes({ ...latestShoot, ...changes }).length > 0;
  return hasConflict ? { ...changes, ...times } : changes;
}

/**
 * Returns the changes that apply a FormEdit to `latestRecord`. Field groups and lists merge as they
 * do in a sync, and the form wins a conflict.
 */
export function getFormChanges({ collection, initialRecord, fields }, latestRecord) {
  const draftEdit = buildDraftEdit(collection, initialRecord, fields);
  const changes = pickChangedFields(
    replayEdits(collection, latestRecord, [draftEdit]),
    latestRecord,
  );
  return collection === 'shoots'
    ? resolveTimeConflict(changes, { ...initialRecord, ...fields }, latestRecord)
    : changes;
}

/**
 * The first step of every action that saves a FormEdit. Restores the record and its shoot if they
 * were deleted while the form was open, and returns the fields to save: `id` and the changes, or
 * all of a new record.
 */
export function prepareFormEdit(transaction, edit) {
  const { collection, initialRecord, fields } = edit;
  if (SHOOT_CHILD_COLLECTIONS.includes(collection)) {
    transaction.restoreRecord('shoots', { id: initialRecord.shootId });
  }
  if (isNewRecord(initialRecord)) {
    // A new commission belongs to the payment whose screen offered it.
    if (collection === 'expenses' && initialRecord.paymentId) {
      transaction.restoreRecord('payments', { id: initialRecord.paymentId });
    }
    return { ...initialRecord, ...fields };
  }
  // Deleting an attachment also deletes its file, so the record cannot be restored.
  const latestRecord =
    collection === 'attachments'
      ? transaction.requireRecord(collection, initialRecord.id)
      : transaction.restoreRecord(collection, initialRecord);
  return { ...getFormChanges(edit, latestRecord), id: latestRecord.id };
}
