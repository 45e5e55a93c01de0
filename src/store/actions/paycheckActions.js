import { setCheckDueDate } from './paymentActions';
import { saveShoot, updateShoot } from './shootActions';
import { deriveId } from '../../domain/derivedId';
import { confirmPlannedTimes } from '../../domain/times/plannedTimes';
import { isFutureShoot } from '../../domain/times/shootTimes';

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
 * Saves the calculator's input. On or after the shoot's date, that confirms its planned times.
 * @param {object} [edits.shootChanges] The changed Shoot fields.
 * @param {object} [edits.paycheckChanges] The changed Paycheck fields.
 * @param {{ shootIds: string[], expectedDate: string }} [edits.checkChanges] A new expected date
 *   for the days of the shoot's check.
 */
export function savePaycheck(transaction, shootId, edits = {}) {
  const { shootChanges, paycheckChanges, checkChanges } = edits;
  const shoot = updateShoot(transaction, shootId, shootChanges);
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
  // A day that was added before and then moved still holds that id.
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
