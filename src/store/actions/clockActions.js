import { updateShoot } from './shootActions';
import {
  confirmStillOnSet,
  endMeal,
  recordCheckIn,
  startMeal,
  undoWrap,
  wrapShoot,
} from '../../domain/clock/clockTransitions';
import { confirmPlannedTimes } from '../../domain/times/plannedTimes';
import { prepareFormEdit } from '../formEdits';
import { selectStillOnSetTimestamp } from '../selectors';

const TRANSITIONS = { confirmStillOnSet, endMeal, recordCheckIn, startMeal, undoWrap, wrapShoot };
// These record the current time, so they are refused while "Still on set?" has no answer.
const TIMED_TRANSITION_NAMES = ['startMeal', 'endMeal', 'wrapShoot'];

/**
 * Saves the clock transition `name` of a shoot, or changes nothing if it does not apply, as with a
 * stale or repeated press on a notification.
 * @param {'recordCheckIn' | 'startMeal' | 'endMeal' | 'wrapShoot' | 'undoWrap' | 'confirmStillOnSet'} name
 * @returns {{ shoot: object } | { errorCode: string }} The codes are those of clockTransitions.js,
 *   shoot_deleted and still_on_set_unanswered.
 */
export function applyClockTap(transaction, shootId, name) {
  const { now } = transaction;
  const savedShoot = transaction.getRecord('shoots', shootId);
  if (!savedShoot) {
    return { errorCode: 'shoot_deleted' };
  }
  const { shoot, errorCode } = TRANSITIONS[name](savedShoot, now);
  if (errorCode) {
    return { errorCode };
  }
  const isUnanswered =
    TIMED_TRANSITION_NAMES.includes(name) &&
    now >= selectStillOnSetTimestamp(transaction.state, shootId);
  return isUnanswered
    ? { errorCode: 'still_on_set_unanswered' }
    : { shoot: transaction.saveRecord('shoots', shoot) };
}

/** Saves `changes`, and makes the planned times actual if `canConfirmTimes`. */
export function confirmShootTimes(transaction, shootId, changes) {
  const shoot = updateShoot(transaction, shootId, changes);
  return transaction.saveRecord('shoots', confirmPlannedTimes(shoot, transaction.now));
}

/** Saves the FormEdit of a times sheet. With `isConfirmed`, see `confirmShootTimes`. */
export function saveTimesEdit(transaction, edit, { isConfirmed = false } = {}) {
  const { id, ...changes } = prepareFormEdit(transaction, edit);
  return (isConfirmed ? confirmShootTimes : updateShoot)(transaction, id, changes);
}

/** Saves the FormEdit that sets a shoot's call time, and records the check-in. */
export function saveCallAndCheckIn(transaction, edit) {
  return applyClockTap(transaction, saveTimesEdit(transaction, edit).id, 'recordCheckIn');
}
