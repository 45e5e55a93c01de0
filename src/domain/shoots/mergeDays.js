// Combines two records of one day. The day that stays takes what only its duplicate has.
import isEqual from 'lodash.isequal';

import { sumBy } from '../collections';
import { MAX_NOTE_LENGTH } from '../limits';
import { RECORD_DEFAULTS } from '../recordDefaults';
import { normalizeText, truncateText } from '../text';
import { pickShootTimes } from '../times/shootTimes';
import { validateShootTimes } from '../times/timeValidation';

// The fields of a group are taken together, and only if the day that stays has set none of them.
const SHOOT_FIELD_GROUPS = [
  ['locationLabel'],
  ['lat', 'lng', 'inZone', 'milesOutside'],
  ['workState'],
  ['dayType'],
  ['isForcedCall'],
  ['fittingMinutes'],
];
const PAYCHECK_FIELD_GROUPS = [
  ['expectedDate'],
  ['dueDays'],
  ['invoiceNumber'],
  ['dismissedShortfallCents', 'dismissedPaymentId'],
];

function pickMissingFields(record, duplicate, fieldGroups, defaults) {
  const fields = fieldGroups
    .filter((group) => group.every((field) => isEqual(record[field], defaults[field])))
    .flat();
  return Object.fromEntries(fields.map((field) => [field, duplicate[field]]));
}

/** Adds the `duplicateItems` whose id and label are both new. An override has no label. */
function mergeItems(items, duplicateItems) {
  const getKey = ({ id, label = id }) => normalizeText(label);
  const isKnown = (item) =>
    items.some((other) => other.id === item.id || getKey(other) === getKey(item));
  return [...items, ...duplicateItems.filter((item) => !isKnown(item))];
}

/** Lists with equal totals are the same money: an import stores a day's total as one unnamed item. */
function mergeReimbursements(items, duplicateItems) {
  const sumCents = (list) => sumBy(list, (item) => item.amountCents);
  return sumCents(items) === sumCents(duplicateItems) ? items : mergeItems(items, duplicateItems);
}

function mergeNotes(notes, duplicateNotes) {
  const mergedNotes = notes.includes(duplicateNotes) ? notes : `${notes}\n\n${duplicateNotes}`;
  return truncateText(mergedNotes.trim(), MAX_NOTE_LENGTH);
}

/** Returns the duplicate's times if `shoot` has none, or its meals if `shoot` lacks only those. */
function pickMissingTimes(shoot, duplicate) {
  const mealFields = shoot.mealBreaks.length === 0 ? { mealBreaks: duplicate.mealBreaks } : {};
  const times =
    shoot.callTime === null
      ? { ...pickShootTimes(duplicate), isMealUnanswered: duplicate.isMealUnanswered }
      : mealFields;
  const isValid = validateShootTimes({ ...shoot, ...times }).length === 0;
  return isValid && duplicate.workType === shoot.workType ? times : {};
}

function mergeShoots(shoot, duplicate) {
  return {
    ...pickMissingFields(shoot, duplicate, SHOOT_FIELD_GROUPS, RECORD_DEFAULTS.shoots),
    ...pickMissingTimes(shoot, duplicate),
    adjustments: mergeItems(shoot.adjustments, duplicate.adjustments),
    notes: mergeNotes(shoot.notes, duplicate.notes),
  };
}

function mergePaychecks(day, duplicateDay) {
  const paycheck = day.paycheck ?? RECORD_DEFAULTS.paychecks;
  const duplicate = duplicateDay.paycheck;
  // An override of a flat fee or a paid day off is not the amount of another kind of day's line.
  const hasSameLines = ['workType', 'rateUnit'].every(
    (field) => day.shoot[field] === duplicateDay.shoot[field],
  );
  const duplicateOverrides = hasSameLines ? duplicate.lineOverrides : [];
  return {
    ...pickMissingFields(paycheck, duplicate, PAYCHECK_FIELD_GROUPS, RECORD_DEFAULTS.paychecks),
    customLines: mergeItems(paycheck.customLines, duplicate.customLines),
    reimbursements: mergeReimbursements(paycheck.reimbursements, duplicate.reimbursements),
    lineOverrides: mergeItems(paycheck.lineOverrides, duplicateOverrides),
  };
}

/** Returns the `shootChanges` and `paycheckChanges` that `day` takes from `duplicateDay`. */
export function planDayMerge(day, duplicateDay) {
  return {
    shootChanges: mergeShoots(day.shoot, duplicateDay.shoot),
    paycheckChanges: duplicateDay.paycheck ? mergePaychecks(day, duplicateDay) : undefined,
  };
}
