import { addDerivedShoot, updateShoot } from './shootActions';
import { findShootOnDate, pickNextDayFields } from '../../domain/clock/nextCall';
import { markMealQuestion } from '../../domain/pay/mealQuestion';
import { replaceMealAnswers } from '../../domain/review/answers';
import { selectProductionShoots } from '../selectors';

/**
 * Saves `changes` to a wrapped shoot's times. Unlike `updateShoot`, it keeps the meal question open
 * for each mealless interval whose `startMinute` is not in `answeredMinutes`.
 */
export function saveWrapTimes(transaction, shootId, changes, answeredMinutes) {
  const shoot = updateShoot(transaction, shootId, changes);
  const savedShoot = transaction.saveRecord('shoots', markMealQuestion(shoot, answeredMinutes));
  const paycheck = transaction.getRecord('paychecks', shootId);
  const answers = replaceMealAnswers({ shoot: savedShoot, paycheck }, answeredMinutes);
  if (paycheck || answers.length > 0) {
    transaction.saveRecord('paychecks', { id: shootId, dismissedSuggestions: answers });
  }
  return savedShoot;
}

/** Sets the call of the day on `date` of a shoot's production, booking it if needed. Returns it. */
export function saveNextCall(transaction, shootId, { date, callTime }) {
  const shoot = transaction.requireRecord('shoots', shootId);
  const productionShoots = selectProductionShoots(transaction.state, shoot.productionId);
  const nextShoot = findShootOnDate(productionShoots, date);
  if (nextShoot) {
    return updateShoot(transaction, nextShoot.id, { callTime, isTentative: false });
  }
  const fields = pickNextDayFields(shoot, productionShoots);
  return addDerivedShoot(transaction, 'next_day', { ...fields, date, callTime });
}
