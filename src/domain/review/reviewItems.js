import { isAnswered } from './answers';
import { findConsecutiveEmployment } from './consecutiveEmployment';
import {
  findDuplicateBumps,
  findDuplicateDays,
  findDuplicateReimbursements,
} from './duplicateRules';
import { findUndividedJobFee } from './jobFeeRules';
import { findMissingPay } from './missingPayRules';
import { PAYMENT_RULES } from './paymentRules';
import { findDuplicateTitle } from './productionRules';
import { findPrepaidReimbursement, findReimbursementLines } from './reimbursementRules';
import { findMissingTimes, findPassedHold, findUnansweredMeal } from './scheduleRules';
import { findStaleDayType, findStaleForcedCall, findStaleOverrides } from './stalePayRules';
import { compareStrings } from '../collections';

/**
 * @typedef {object} Finding What a rule returns: null, one Finding or a list of them.
 * @property {string} ruleId Selects the text. It is part of each stored answer, so it never changes.
 * @property {object[]} days The Days concerned, in date order. Empty only with `payment`.
 * @property {object} [payment] The payment concerned.
 * @property {object} [otherPayment] A second payment, whose page also shows the item.
 * @property {object} facts JSON values. If one changes, an answered question returns.
 * @property {?number} [amountCents] What the fix adds or removes. Without a fix, the amount in doubt.
 * @property {{ action: string, parameters: any[] }[]} [fixes] One for each choice: see FIX_ACTIONS.
 *
 * @typedef {Finding & { id: string }} ReviewItem Equal findings of several records are one item.
 *
 * @typedef {object} ReviewContext What every rule takes as its second parameter.
 * @property {string} today
 * @property {object} rates
 * @property {object} ledger
 * @property {object[]} days Every Day, in date order.
 * @property {Map<string, object[]>} daysByProductionId
 * @property {(day: object) => boolean} isWorked True for a Day whose pay is earned.
 * @property {Set<object>} daysNeedingTimes
 * @property {object[]} payments Every dated payment, by received date.
 */

/** Each rule takes `(day, context)`. */
const DAY_RULES = [
  findMissingTimes,
  findUnansweredMeal,
  findPassedHold,
  findDuplicateDays,
  findDuplicateBumps,
  findStaleForcedCall,
  findStaleDayType,
  findStaleOverrides,
  findMissingPay,
  findConsecutiveEmployment,
  findUndividedJobFee,
  findReimbursementLines,
  findPrepaidReimbursement,
  findDuplicateReimbursements,
];

function applyRules(rules, subjects, context) {
  return subjects.flatMap((subject) => rules.flatMap((rule) => rule(subject, context) ?? []));
}

function buildItem(finding) {
  const { ruleId, days, payment, facts } = finding;
  const id = JSON.stringify([ruleId, payment?.id ?? days[0].shoot.id, facts]);
  return { payment: null, amountCents: null, fixes: [], ...finding, id };
}

function getItemDate({ days, payment }) {
  return payment?.receivedDate ?? days.at(-1).shoot.date;
}

/**
 * Returns the open ReviewItems of the given records, the latest first. No other record is evaluated.
 * @param {object[]} [subjects.days] Days, including canceled and future ones and holds.
 * @param {object[]} [subjects.checks] ReceivedChecks.
 * @param {object[]} [subjects.productions]
 * @param {ReviewContext} context
 */
export function listReviewItems({ days = [], checks = [], productions = [] }, context) {
  const items = [
    ...applyRules(DAY_RULES, days, context),
    ...applyRules(PAYMENT_RULES, checks, context),
    ...applyRules([findDuplicateTitle], productions, context),
  ].map(buildItem);
  return [...new Map(items.map((item) => [item.id, item])).values()]
    .filter((item) => !isAnswered(item))
    .sort((first, second) => compareStrings(getItemDate(second), getItemDate(first)));
}
