import { setCheckDueDate } from './paymentActions';
import { saveShoot, updateShoot } from './shootActions';
import { deriveId } from '../../domain/derivedId';
import { confirmPlannedTimes } from '../../domain/times/plannedTimes';
import { isFutureShoot } from '../../domain/times/shootTimes';
import { prepareFormEdit } from '../formEdits';

const IDLE_DAY_FIELDS = [
  'productionId',
  'roleType',
  'contractType',
  'ruleOverrides',
  'rateCents',
  'rateUnit',
  'timeZone',
  'workState',
];

/**
 * Saves the pay editor's input. On or after the shoot's date, it also confirms the planned times.
 * @param {object} [edits.shootEdit] The FormEdit of the shoot.
 * @param {object} [edits.paycheckChanges] The changed Paycheck fields.
 * @param {{ shootIds: string[], expectedDate: string }} [edits.checkChanges] A new expected date
 *   for the days of the shoot's check.
 */
export function savePaycheck(transaction, shootId, edits = {}) {
  const { shootEdit, paycheckChanges, checkChanges } = edits;
  const shoot = shootEdit
    ? saveShoot(transaction, prepareFormEdit(transaction, shootEdit))
    : transaction.requireRecord('shoots', shootId);
  if (!isFutureShoot(shoot, transaction.now)) {
    transaction.updateRecord('shoots', shootId, confirmPlannedTimes(shoot));
  }
  transaction.saveRecord('paychecks', { ...paycheckChanges, id: shootId });
  if (checkChanges) {
    const { shootIds, expectedDate } = checkChanges;
    setCheckDueDate(transaction, shootIds, { expectedDate });
  }
}

/** The id is derived, so two devices that accept the same suggestion add the same day. */
function addIdleDay(transaction, shoot, date) {
  const fields = Object.fromEntries(IDLE_DAY_FIELDS.map((field) => [field, shoot[field]]));
  const derivedId = deriveId('idle_day', shoot.productionId, date);
  // `derivedId` is in use if such a day was added earlier and then moved to another date.
  const id = transaction.getRecord('shoots', derivedId) ? transaction.createId() : derivedId;
  saveShoot(transaction, { ...fields, id, date, workType: 'idle' });
}

/** Applies a PaySuggestion of the shoot with `shootId`. */
export function acceptPaySuggestion(transaction, shootId, { shootIds, changes, idleDates }) {
  const shoot = transaction.requireRecord('shoots', shootId);
  shootIds.forEach((id) => updateShoot(transaction, id, changes));
  idleDates.forEach((date) => addIdleDay(transaction, shoot, date));
}

export function dismissPaySuggestion(transaction, shootId, suggestionId) {
  const dismissedIds = new Set(transaction.getRecord('paychecks', shootId)?.dismissedSuggestions);
  const dismissedSuggestions = [...dismissedIds.add(suggestionId)];
  transaction.saveRecord('paychecks', { id: shootId, dismissedSuggestions });
}
