// "It's right" is stored as a UUID derived from the item's rule and facts: in its payment's
// `distinctPaymentIds`, or without a payment in `dismissedSuggestions` of its first day's paycheck.
import { zPaycheck, zPayment } from '../../api/schemas';
import { deriveId } from '../derivedId';
import { getMaxItemCount } from '../limits';
import { listMeallessIntervals } from '../pay/mealQuestion';

const MAX_DAY_ANSWER_COUNT = getMaxItemCount(zPaycheck.shape.dismissedSuggestions);
const MAX_PAYMENT_ANSWER_COUNT = getMaxItemCount(zPayment.shape.distinctPaymentIds);

function getAnswerKey({ ruleId, facts }) {
  return deriveId('review', ruleId, facts);
}

function listDayAnswers({ paycheck }) {
  return paycheck?.dismissedSuggestions ?? [];
}

/** Format 2 stored a bare `ruleId`, which answers that rule whatever its facts. */
export function isAnswered(item) {
  const answers = item.payment?.distinctPaymentIds ?? item.days.flatMap(listDayAnswers);
  return (
    answers.length > 0 && (answers.includes(item.ruleId) || answers.includes(getAnswerKey(item)))
  );
}

/** Returns the record fields that store "It's right" for `item`. A full list drops its oldest. */
export function buildAnswer(item) {
  const { payment, days } = item;
  const appendKey = (answers, maxCount) => [...answers, getAnswerKey(item)].slice(-maxCount);
  if (payment) {
    const distinctPaymentIds = appendKey(payment.distinctPaymentIds, MAX_PAYMENT_ANSWER_COUNT);
    return { collection: 'payments', fields: { id: payment.id, distinctPaymentIds } };
  }
  const dismissedSuggestions = appendKey(listDayAnswers(days[0]), MAX_DAY_ANSWER_COUNT);
  return { collection: 'paychecks', fields: { id: days[0].shoot.id, dismissedSuggestions } };
}

function getMealAnswerKey(startMinute) {
  return getAnswerKey({ ruleId: 'unanswered_meal', facts: { startMinute } });
}

/** Returns the `startMinute` of each mealless interval of a Day that the actor has answered. */
export function listAnsweredMealMinutes(day) {
  const answers = listDayAnswers(day);
  return listMeallessIntervals(day.shoot)
    .map(({ startMinute }) => startMinute)
    .filter((minute) => !day.shoot.isMealUnanswered || answers.includes(getMealAnswerKey(minute)));
}

/**
 * Returns a Day's `dismissedSuggestions` with `answeredMinutes` as its meal answers. They are stored
 * only while another interval keeps `isMealUnanswered` true.
 */
export function replaceMealAnswers(day, answeredMinutes) {
  const minutes = listMeallessIntervals(day.shoot).map(({ startMinute }) => startMinute);
  const mealKeys = minutes.map(getMealAnswerKey);
  const answeredKeys = mealKeys.filter(
    (_key, index) => day.shoot.isMealUnanswered && answeredMinutes.includes(minutes[index]),
  );
  const otherKeys = listDayAnswers(day).filter((key) => !mealKeys.includes(key));
  return [...otherKeys, ...answeredKeys].slice(-MAX_DAY_ANSWER_COUNT);
}
