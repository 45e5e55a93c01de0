import { updateShoot } from './shootActions';
import * as transitions from '../../domain/clock/clockTransitions';
import { confirmPlannedTimes } from '../../domain/times/plannedTimes';
import { getWrapTimestamp } from '../../domain/times/shootTimes';
import { prepareFormEdit } from '../formEdits';
import { selectDeviceValues } from '../selectors';

// A device value by shoot id: the meal that `endMeal` ended in the minute of the wrap. `undoWrap`
// must not reopen it, and the shoot record does not distinguish it from a meal that the wrap ended.
const MEALS_ENDED_IN_WRAP_MINUTE = 'mealsEndedInWrapMinute';

function saveTransition(transaction, shootId, transition) {
  const savedShoot = transaction.requireRecord('shoots', shootId);
  const { shoot, errorCode } = transition(savedShoot, transaction.now);
  if (errorCode) {
    throw new RangeError(`Clock transition failed for shootId=${shootId}: ${errorCode}`);
  }
  return transaction.saveRecord('shoots', shoot);
}

export function recordCheckIn(transaction, shootId) {
  return saveTransition(transaction, shootId, transitions.recordCheckIn);
}

export function startMeal(transaction, shootId) {
  return saveTransition(transaction, shootId, transitions.startMeal);
}

export function endMeal(transaction, shootId) {
  return saveTransition(transaction, shootId, transitions.endMeal);
}

export function wrapShoot(transaction, shootId) {
  const { mealBreaks } = transaction.requireRecord('shoots', shootId);
  const shoot = saveTransition(transaction, shootId, transitions.wrapShoot);
  const endedMeal = mealBreaks.find(({ end, isPlanned }) => end === shoot.wrapTime && !isPlanned);
  transaction.setDeviceValue(MEALS_ENDED_IN_WRAP_MINUTE, shootId, endedMeal?.id);
  return shoot;
}

export function undoWrap(transaction, shootId) {
  const endedMealIds = selectDeviceValues(transaction.state, MEALS_ENDED_IN_WRAP_MINUTE);
  return saveTransition(transaction, shootId, (shoot, now) =>
    transitions.undoWrap(shoot, now, { shouldReopenMeal: !(shootId in endedMealIds) }),
  );
}

/** Saves `changes`, and makes the planned times actual if the wrap has passed. */
export function confirmShootTimes(transaction, shootId, changes) {
  const shoot = updateShoot(transaction, shootId, changes);
  const hasWrapPassed = shoot.wrapTime !== null && getWrapTimestamp(shoot) <= transaction.now;
  return hasWrapPassed ? transaction.saveRecord('shoots', confirmPlannedTimes(shoot)) : shoot;
}

/** Saves the FormEdit of a times sheet. With `isConfirmed`, see `confirmShootTimes`. */
export function saveTimesEdit(transaction, edit, { isConfirmed = false } = {}) {
  const { id, ...changes } = prepareFormEdit(transaction, edit);
  return (isConfirmed ? confirmShootTimes : updateShoot)(transaction, id, changes);
}

/** Saves the FormEdit that sets a shoot's call time, and records the check-in. */
export function saveCallAndCheckIn(transaction, edit) {
  return recordCheckIn(transaction, saveTimesEdit(transaction, edit).id);
}
