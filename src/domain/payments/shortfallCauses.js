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

/** True when a missing kind is the same one line in all `mistakes`, which is a Cause of its own. */
function repeatsLineCause(mistakes) {
  const [{ soleLineKey }] = mistakes;
  return Boolean(soleLineKey) && mistakes.every((mistake) => mistake.soleLineKey === soleLineKey);
}

function findOneDayCauses(mistakeGroups, isMatch) {
  const isCause = (mistake) => isMatch(mistake.amountCents) && !repeatsLineCause([mistake]);
  return mistakeGroups
    .map((dayGroups) => dayGroups.flatMap((group) => group.find(isCause) ?? []))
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
    .filter((mistakes) => mistakes.length > 1 && !repeatsLineCause(mistakes))
    .filter((mistakes) => isMatch(sumBy(mistakes, ({ amountCents }) => amountCents)))
    .map((mistakes) => ({ mistakes, isOnEveryDay: true }));
}

/**
 * Returns every Cause that fits: a mistake on one day, or the same mistake on every day. When there
 * is none, an earlier wrap on one day can fit.
 * @param {{ day: object, dueCents: number }[]} balances What each day of the check was owed.
 * @returns {Cause[]}
 */
export function findShortfallCauses(balances, shortfallCents) {
  const toleranceCents = TOLERANCE_CENTS_PER_DAY * balances.length;
  const isMatch = (amountCents) => Math.abs(amountCents - shortfallCents) <= toleranceCents;
  const listOtherPeriodDays = ({ shoot, periodShoots }) =>
    balances
      .map(({ day }) => day)
      .filter((other) => other.shoot !== shoot && periodShoots.includes(other.shoot));

  const listItems = (day) => listItemMistakes(day, ...listOtherPeriodDays(day));
  const itemGroups = groupMistakes(balances, listItems, toleranceCents);
  const itemCauses = [
    ...findOneDayCauses(itemGroups, isMatch),
    ...findEveryDayCauses(itemGroups, isMatch),
  ];
  if (itemCauses.length > 0) {
    return itemCauses;
  }
  const minLossCents = shortfallCents - toleranceCents;
  const listEarlyWraps = (day) =>
    day.shoot.wrapTime === null ? [] : [findEarlyWrap(day, listOtherPeriodDays(day), minLossCents)];
  return findOneDayCauses(groupMistakes(balances, listEarlyWraps, toleranceCents), isMatch);
}
