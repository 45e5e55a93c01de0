import { FIX_ACTIONS } from './reviewFixes';
import { buildAnswer } from '../../domain/review/answers';
import { listChangedFields } from '../recordEdits';
import { listRecordReviewItems, selectReviewContext, selectReviewItems } from '../selectors';

/**
 * @typedef {object} RecordChange What an answer did to one record.
 * @property {string} collection
 * @property {?object} previousRecord Null if the answer created the record.
 * @property {object} record A tombstone if the answer deleted it.
 */

/** Returns the current version of `item`, or undefined if it is answered or its facts changed. */
function findOpenItem(state, { id, days, payment }, clock) {
  const recordIds = { shootIds: days.map(({ shoot }) => shoot.id), paymentId: payment?.id };
  const hasId = (item) => item.id === id;
  return (
    listRecordReviewItems(selectReviewContext(state, clock), recordIds).find(hasId) ??
    selectReviewItems(state, clock).find(hasId)
  );
}

/**
 * Answers a ReviewItem. Returns its RecordChanges, or null without a change if it is no longer open.
 * @param {string} options.today
 * @param {number} [options.fixIndex] An index into `item.fixes`. Without it, stores "It's right".
 */
export function answerReviewItem(transaction, item, { today, fixIndex }) {
  const { state, now } = transaction;
  const openItem = findOpenItem(state, item, { today, now });
  if (!openItem) {
    return null;
  }
  if (fixIndex === undefined) {
    const { collection, fields } = buildAnswer(openItem);
    transaction.saveRecord(collection, fields);
  } else {
    const { action, parameters } = openItem.fixes[fixIndex];
    FIX_ACTIONS[action](transaction, ...parameters);
  }
  return transaction.getChanges().entries.map(({ collection, record }) => ({
    collection,
    previousRecord: state[collection][record.id] ?? null,
    record,
  }));
}

function isUnchanged(transaction, { collection, record }) {
  const liveRecord = transaction.getRecord(collection, record.id);
  return record.deletedAt === null
    ? liveRecord !== null && listChangedFields(liveRecord, record).length === 0
    : liveRecord === null;
}

/** Reverts the RecordChanges of an answer. Returns false without a change if any was edited since. */
export function undoReviewAnswer(transaction, changes) {
  if (!changes.every((change) => isUnchanged(transaction, change))) {
    return false;
  }
  for (const { collection, previousRecord, record } of changes) {
    if (previousRecord) {
      transaction.saveRecord(collection, previousRecord);
    } else {
      transaction.deleteRecord(collection, record.id);
    }
  }
  return true;
}
