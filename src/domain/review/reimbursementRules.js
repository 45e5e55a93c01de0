import { weakMapMemoize } from 'reselect';

import { planPaycheckChange } from './payChange';
import { zPaycheck } from '../../api/schemas';
import { sumBy } from '../collections';
import { addDays } from '../dates';
import { getMaxItemCount, MAX_AMOUNT_CENTS } from '../limits';
import { isPaidDay } from '../payments/checkStatus';
import { getWorkWeekId } from '../payments/expectedChecks';
import { isReimbursement } from '../payments/incomeKinds';
import { isEarlierPayment } from '../payments/paymentOrder';
import { sumReimbursementCents } from '../payments/reimbursements';
import { normalizeText } from '../text';

const LABEL_PATTERN = /\bper[ -]?di[ea]m|\breimb/;
const MAX_ITEM_COUNT = getMaxItemCount(zPaycheck.shape.reimbursements);
// Per diem that is paid separately arrives up to this long before the work or after the check.
const MAX_DATE_DIFFERENCE_DAYS = 30;

/** Finds each custom line that is named like per diem or a reimbursement, and so counts as wages. */
export function findReimbursementLines(day) {
  const { paycheck, shoot } = day;
  if (!paycheck || shoot.isCanceled || paycheck.reimbursements.length >= MAX_ITEM_COUNT) {
    return null;
  }
  const { customLines, reimbursements } = paycheck;
  return customLines
    .filter(
      ({ label, amountCents }) =>
        amountCents > 0 &&
        amountCents <= MAX_AMOUNT_CENTS &&
        LABEL_PATTERN.test(normalizeText(label)),
    )
    .map((line) => ({
      ruleId: 'reimbursement_as_wages',
      facts: line,
      ...planPaycheckChange(day, {
        customLines: customLines.filter((other) => other !== line),
        reimbursements: [...reimbursements.filter(({ id }) => id !== line.id), line],
      }),
    }));
}

const listReimbursementPayments = weakMapMemoize((payments) => payments.filter(isReimbursement));

function getFirstDate({ days }) {
  return addDays(days[0].shoot.date, -MAX_DATE_DIFFERENCE_DAYS);
}

/** Returns the reimbursement payments that may belong to a check, by their production and date. */
function listSeparatePayments(check, { payments }) {
  const { production } = check;
  const firstDate = getFirstDate(check);
  return listReimbursementPayments(payments).filter(
    ({ receivedDate, productionId }) =>
      (productionId ?? production.id) === production.id && receivedDate >= firstDate,
  );
}

/** Returns the per diem of a check's days that it lacks. Negative if it contains more. */
function getOmittedCents({ dueReimbursementCents, reimbursedCents }) {
  return dueReimbursementCents - reimbursedCents;
}

/** Returns the other checks of a check's production, from `getFirstDate` on. */
function listOtherChecks(check, { daysByProductionId, ledger }) {
  const firstDate = getFirstDate(check);
  const payments = daysByProductionId.get(check.production.id).flatMap((day) => day.payments);
  return [...new Set(payments)]
    .filter(({ id, receivedDate }) => id !== check.payment?.id && receivedDate >= firstDate)
    .map(ledger.getCheck);
}

/** Returns the per diem that arrived outside `check`, less what `otherChecks` left out. */
function sumSpareCents(check, otherChecks, context) {
  return (
    sumBy(listSeparatePayments(check, context), ({ receivedCents }) => receivedCents ?? 0) -
    sumBy(otherChecks, getOmittedCents)
  );
}

/**
 * Finds per diem that a check left out and that has not arrived, alone or in another check. What
 * arrives settles the production's earliest check first.
 */
export function findMissingReimbursement(check, context) {
  const { payment, days } = check;
  const omittedCents = getOmittedCents(check);
  if (omittedCents <= 0) {
    return null;
  }
  const otherChecks = listOtherChecks(check, context).filter(
    (other) => isEarlierPayment(other.payment, payment) || getOmittedCents(other) < 0,
  );
  const arrivedCents = sumSpareCents(check, otherChecks, context);
  const missingCents = omittedCents - Math.max(0, arrivedCents);
  return missingCents > 0
    ? {
        ruleId: 'missing_reimbursement',
        days,
        payment,
        facts: { missingCents },
        amountCents: missingCents,
      }
    : null;
}

/**
 * Returns a separate payment of `amountCents` that arrived by `lastDate`, or null if there is none
 * or it is the per diem that another check left out.
 */
function findSparePayment(check, amountCents, lastDate, context) {
  const payment = listSeparatePayments(check, context).find(
    ({ receivedCents, receivedDate }) => receivedCents === amountCents && receivedDate <= lastDate,
  );
  const isSpare =
    payment && sumSpareCents(check, listOtherChecks(check, context), context) >= amountCents;
  return isSpare ? payment : null;
}

/** Finds wages that are assumed to contain their days' per diem, although that amount arrived alone. */
export function findRepeatedReimbursement(check, context) {
  const { payment, days, reimbursedCents } = check;
  if (days.length === 0 || reimbursedCents === 0 || payment.reimbursedCents !== null) {
    return null;
  }
  const lastDate = addDays(payment.receivedDate, MAX_DATE_DIFFERENCE_DAYS);
  const otherPayment = findSparePayment(check, reimbursedCents, lastDate, context);
  if (!otherPayment) {
    return null;
  }
  return {
    ruleId: 'repeated_reimbursement',
    days,
    payment,
    otherPayment,
    facts: { otherPaymentId: otherPayment.id, reimbursedCents },
    amountCents: -reimbursedCents,
    fixes: [{ action: 'savePayment', parameters: [{ id: payment.id, reimbursedCents: 0 }] }],
  };
}

/** Finds an unpaid week whose days still list per diem that has already arrived alone. */
export function findPrepaidReimbursement(day, context) {
  const isUnpaid = (other) => !isPaidDay(other) && sumReimbursementCents([other]) > 0;
  if (!isUnpaid(day)) {
    return null;
  }
  const { production } = day;
  const weekId = getWorkWeekId(day);
  const days = context.daysByProductionId
    .get(production.id)
    .filter((other) => isUnpaid(other) && getWorkWeekId(other) === weekId);
  const check = { production, days };
  const reimbursedCents = sumReimbursementCents(days);
  const otherPayment = findSparePayment(check, reimbursedCents, context.today, context);
  if (!otherPayment) {
    return null;
  }
  const edits = days.map(({ shoot }) => ({
    shootId: shoot.id,
    paycheckChanges: { reimbursements: [] },
  }));
  return {
    ruleId: 'prepaid_reimbursement',
    days,
    otherPayment,
    facts: { otherPaymentId: otherPayment.id, reimbursedCents },
    amountCents: -reimbursedCents,
    fixes: [{ action: 'editDays', parameters: [edits] }],
  };
}
