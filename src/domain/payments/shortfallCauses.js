// Explains a shortfall by finding the payroll mistakes that lose the same amount. For example, a
// $1,750 stub for a $1,810 day is $60 short, which equals that day's meal penalties of $25 and $35.
import { findEarlyWrap, listItemMistakes } from './payrollMistakes';
import { groupBy, sumBy } from '../collections';
import { getDayPay } from '../pay/dayPay';

// A stub may differ by this much for each day, because payroll systems round differently.
export const TOLERANCE_CENTS_PER_DAY = 5;

/**
 * @typedef {object} Cause A payroll mistake that equals a shortfall.
 * @property {object[]} mistakes The Mistake, with its `day`, on each day where it fits.
 * @property {boolean} isOnEveryDay True if the sum of `mistakes` equals the shortfall, and false if
 *   each of them does.
 */

/**
 * Returns the mistakes that lose no more than their day was due, as nested arrays: one for each
 * mistake `key`, which holds one for each day.
 */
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

/** Returns true if 'kind' `mistakes` consist of one line, whose 'line' Cause already names it. */
function duplicatesLineCause(mistakes) {
  const [{ soleLineKey }] = mistakes;
  return Boolean(soleLineKey) && mistakes.every((mistake) => mistake.soleLineKey === soleLineKey);
}

function findOneDayCauses(mistakeGroups, equalsShortfall) {
  const isCause = (mistake) =>
    equalsShortfall(mistake.amountCents) && !duplicatesLineCause([mistake]);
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

function findEveryDayCauses(mistakeGroups, equalsShortfall) {
  return mistakeGroups
    .map((dayGroups) => dayGroups.map(findLargestMistake))
    .filter((mistakes) => mistakes.length > 1 && !duplicatesLineCause(mistakes))
    .filter((mistakes) => equalsShortfall(sumBy(mistakes, ({ amountCents }) => amountCents)))
    .map((mistakes) => ({ mistakes, isOnEveryDay: true }));
}

function hasSeveralGoldenHours(day) {
  const line = getDayPay(day).payLines.find(({ id }) => id === 'golden_time');
  return line !== undefined && line.quantities.hourCount > 1;
}

/**
 * Returns every Cause that fits: a mistake on one day, or the same mistake on every day. When there
 * is none, an earlier wrap on one day can fit. So can one that loses a part of the golden time,
 * because an hour of that equals the day rate.
 * @param {{ day: object, dueCents: number }[]} balances What each day of the check was owed.
 * @returns {Cause[]}
 */
export function findShortfallCauses(balances, shortfallCents) {
  const toleranceCents = TOLERANCE_CENTS_PER_DAY * balances.length;
  const equalsShortfall = (amountCents) => Math.abs(amountCents - shortfallCents) <= toleranceCents;
  const listOtherPeriodDays = ({ shoot, periodShoots }) =>
    balances
      .map(({ day }) => day)
      .filter((other) => other.shoot !== shoot && periodShoots.includes(other.shoot));

  const listItems = (day) => listItemMistakes(day, ...listOtherPeriodDays(day));
  const itemGroups = groupMistakes(balances, listItems, toleranceCents);
  const itemCauses = [
    ...findOneDayCauses(itemGroups, equalsShortfall),
    ...findEveryDayCauses(itemGroups, equalsShortfall),
  ];
  const lossRange = {
    minLossCents: shortfallCents - toleranceCents,
    maxLossCents: shortfallCents + toleranceCents,
  };
  const canHaveEarlyWrap = (day) =>
    day.shoot.wrapTime !== null && (itemCauses.length === 0 || hasSeveralGoldenHours(day));
  const listEarlyWraps = (day) =>
    canHaveEarlyWrap(day) ? [findEarlyWrap(day, listOtherPeriodDays(day), lossRange)] : [];
  const wrapGroups = groupMistakes(balances, listEarlyWraps, toleranceCents);
  return [...itemCauses, ...findOneDayCauses(wrapGroups, equalsShortfall)];
}
