import { weakMapMemoize } from 'reselect';

import { planPaycheckChange } from './payChange';
import { zPaycheck } from '../../api/schemas';
import { addDays } from '../dates';
import { getMaxItemCount, MAX_AMOUNT_CENTS } from '../limits';
import { isReimbursement } from '../payments/incomeKinds';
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

/** Finds wages that are assumed to contain their days' per diem, although that amount arrived alone. */
export function findRepeatedReimbursement({ payment, days, production, reimbursedCents }, context) {
  if (days.length === 0 || reimbursedCents === 0 || payment.reimbursedCents !== null) {
    return null;
  }
  const firstDate = addDays(days[0].shoot.date, -MAX_DATE_DIFFERENCE_DAYS);
  const lastDate = addDays(payment.receivedDate, MAX_DATE_DIFFERENCE_DAYS);
  const otherPayment = listReimbursementPayments(context.payments).find(
    ({ receivedCents, receivedDate, productionId }) =>
      receivedCents === reimbursedCents &&
      (productionId ?? production.id) === production.id &&
      receivedDate >= firstDate &&
      receivedDate <= lastDate,
  );
  return (
    otherPayment && {
      ruleId: 'repeated_reimbursement',
      days,
      payment,
      otherPayment,
      facts: { otherPaymentId: otherPayment.id, reimbursedCents },
      amountCents: -reimbursedCents,
      fixes: [{ action: 'savePayment', parameters: [{ id: payment.id, reimbursedCents: 0 }] }],
    }
  );
}
