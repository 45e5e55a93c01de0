import { findEarlyWrap, listItemMistakes } from './payrollMistakes';
import { groupBy, sumBy } from '../collections';

// Payroll systems round differently.
export const TOLERANCE_CENTS_PER_DAY = 5;

/**
 * @typedef {object} Cause A payroll mistake that equals a shortfall.
 * @property {object[]} mistakes The Mistake, with its `day`, on each day where it fits.
 * @property {boolean} isOnEveryDay Whether those mistakes fit together; otherwise each fits alone.
 */

/** Groups the mistakes that each day's balance leaves room for by key, and then by day. */
function groupMistakes(balances, listMistakes, toleranceCents) {
  const mistakes = balances.flatMap(({ day, dueCents }) =>
    listMistakes(day)
      .filter(({ amountCents }) => amountCents > 0 && amountCents <= dueCents + toleranceCents)
      .map((mistake) => ({ ...mistake, day })),
  );
  return [...groupBy(mistakes, ({ key }) => key).values()].map((keyMistakes) => [
    ...groupBy(keyMistakes, ({ day }) => day).values(),
  ]);
}

function findOneDayCauses(mistakeGroups, isMatch) {
  return mistakeGroups
    .map((dayGroups) =>
      dayGroups.flatMap((group) => group.find(({ amountCents }) => isMatch(amountCents)) ?? []),
    )
    .filter((mistakes) => mistakes.length > 0)
    .map((mistakes) => ({ mistakes, isOnEveryDay: false }));
}

function findLargestMistake(mistakes) {
  return mistakes.reduce((largest, mistake) =>
    mistake.amountCents > largest.amountCents ? mistake : largest,
  );
}

function findEveryDayCauses(mistakeGroups, isMatch) {
  return mistakeGroups
    .map((dayGroups) => dayGroups.map(findLargestMistake))
    .filter((mistakes) => isMatch(sumBy(mistakes, ({ amountCents }) => amountCents)))
    .map((mistakes) => ({ mistakes, isOnEveryDay: true }));
}

/**
 * Returns every Cause of the simplest sort that fits: a mistake on one day, else the same mistake on
 * every day, else an earlier wrap on one day.
 * @param {{ day: object, dueCents: number }[]} balances What each day of the check was owed.
 * @returns {Cause[]}
 */
export function findShortfallCauses(balances, shortfallCents) {
  const toleranceCents = TOLERANCE_CENTS_PER_DAY * balances.length;
  const isMatch = (amountCents) => Math.abs(amountCents - shortfallCents) <= toleranceCents;
  const itemGroups = groupMistakes(balances, listItemMistakes, toleranceCents);

  const oneDayCauses = findOneDayCauses(itemGroups, isMatch);
  if (oneDayCauses.length > 0) {
    return oneDayCauses;
  }
  const everyDayCauses = findEveryDayCauses(itemGroups, isMatch);
  if (everyDayCauses.length > 0) {
    return everyDayCauses;
  }
  const listEarlyWraps = (day) =>
    day.shoot.wrapTime === null ? [] : [findEarlyWrap(day, shortfallCents - toleranceCents)];
  return findOneDayCauses(groupMistakes(balances, listEarlyWraps, toleranceCents), isMatch);
}
