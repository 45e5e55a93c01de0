import { useState } from 'react';

import { findMealOffer } from '../../domain/clock/mealOffer';
import { listMeallessIntervals } from '../../domain/pay/mealQuestion';
import { listAnsweredMealMinutes } from '../../domain/review/answers';
import { useActions } from '../../hooks/useActions';

/**
 * @typedef {object} MealQuestion
 * @property {{ startMinute: number, endMinute: number }} interval
 * @property {?object} offer The meal break of `findMealOffer`.
 * @property {?('offer' | 'other' | 'none')} choice
 * @property {?string} mealId The meal that the answer added.
 */

function getStartMinute({ interval }) {
  return interval.startMinute;
}

function isWithin(answer, { interval }) {
  const startMinute = getStartMinute(answer);
  return startMinute >= interval.startMinute && startMinute < interval.endMinute;
}

function isAnswered({ choice, mealId }) {
  return choice === 'none' || mealId !== null;
}

/** Returns the `answers` whose meal still exists, and a question for each other mealless interval. */
function listQuestions(day, answers, productionShoots) {
  const { shoot } = day;
  const answeredMinutes = listAnsweredMealMinutes(day);
  const mealAnswers = answers.filter(({ mealId }) =>
    shoot.mealBreaks.some(({ id }) => id === mealId),
  );
  const otherQuestions = listMeallessIntervals(shoot)
    .filter(({ startMinute }) => !mealAnswers.map(getStartMinute).includes(startMinute))
    .map((interval) => {
      const answer = answers.find(
        (other) => other.mealId === null && getStartMinute(other) === interval.startMinute,
      );
      const choice =
        answer?.choice ?? (answeredMinutes.includes(interval.startMinute) ? 'none' : null);
      const offer = findMealOffer(shoot, interval, productionShoots);
      return { interval, offer, choice, mealId: null };
    });
  return [...mealAnswers, ...otherQuestions].sort(
    (first, second) => getStartMinute(first) - getStartMinute(second),
  );
}

/**
 * Returns a wrapped Day's MealQuestions in order, and the functions that save its times at once.
 * An answered question stays listed while the caller is mounted, so that its answer can be changed.
 */
export function useWrapTimes(day, productionShoots) {
  const { shoot } = day;
  const { saveWrapTimes } = useActions();
  const [answers, setAnswers] = useState([]);
  const questions = listQuestions(day, answers, productionShoots);

  function saveTimes(changes, currentQuestions) {
    const answeredMinutes = currentQuestions.filter(isAnswered).map(getStartMinute);
    return saveWrapTimes(shoot.id, changes, answeredMinutes);
  }

  /** Returns the meals without those that `question` and the questions within its interval added. */
  function listOtherMeals(question) {
    const mealIds = questions
      .filter((other) => isWithin(other, question))
      .map(({ mealId }) => mealId);
    return shoot.mealBreaks.filter(({ id }) => !mealIds.includes(id));
  }

  /** Replaces the answer to `question`. The choice 'other' is no answer until it has a `mealBreak`. */
  async function saveAnswer(question, choice, mealBreak) {
    const newAnswers = [
      ...questions.filter((other) => other.choice !== null && !isWithin(other, question)),
      { ...question, choice, mealId: mealBreak?.id ?? null },
    ];
    const mealBreaks = [...listOtherMeals(question), mealBreak].filter(Boolean);
    await saveTimes({ mealBreaks }, newAnswers);
    setAnswers(newAnswers);
  }

  return {
    questions,
    listOtherMeals,
    saveAnswer,
    saveTimes: (changes) => saveTimes(changes, questions),
  };
}
