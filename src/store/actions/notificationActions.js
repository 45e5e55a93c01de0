import { applyClockTap } from './clockActions';
import { countActualMeals } from '../../domain/clock/reminders';

/** The error code of each button that means that its result is already saved. */
const REPEATED_PRESS_CODES = {
  startMeal: 'meal_in_progress',
  endMeal: 'no_meal_in_progress',
  wrapShoot: 'already_wrapped',
};

/** Returns true if `shoot` moved to another date, or has other meals than a meal button was for. */
function isStaleButton(shoot, { buttonId, date, mealCount }) {
  const isRepeatedStart =
    buttonId === 'startMeal' &&
    shoot.mealBreaks.some(({ isPlanned, end }) => !isPlanned && end === null);
  const hasOtherMeals = countActualMeals(shoot) !== mealCount && !isRepeatedStart;
  return shoot.date !== date || (buttonId !== 'wrapShoot' && hasOtherMeals);
}

/**
 * Applies a notification's button with `applyClockTap`, unless the button is stale.
 * @param {object} press `userId`, `shootId`, `date` and `mealCount` are the values with which the
 *   notification was scheduled.
 * @param {'startMeal' | 'endMeal' | 'wrapShoot'} press.buttonId
 * @returns {?string} Null if the press is saved, by this call or an earlier one. Otherwise
 *   'stale_button' or an error code of `applyClockTap`.
 */
export function applyNotificationPress(transaction, press) {
  const shoot = transaction.getRecord('shoots', press.shootId);
  if (shoot && isStaleButton(shoot, press)) {
    return 'stale_button';
  }
  const { errorCode = null } = applyClockTap(transaction, press.shootId, press.buttonId);
  return errorCode === REPEATED_PRESS_CODES[press.buttonId] ? null : errorCode;
}
