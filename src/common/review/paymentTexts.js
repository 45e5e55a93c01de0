import { CompareChecksSheet } from './CompareChecksSheet';
import { formatShortDate } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { i18n } from '../../i18n';

function translateRule({ ruleId }, key, values) {
  return i18n.t(`review.rules.${ruleId}.${key}`, values);
}

function describeDuplicateCheck(item, today) {
  const { payment, otherPayment, days, isPaidInFull } = item;
  const values = { date: formatShortDate(otherPayment.receivedDate, today), count: days.length };
  return {
    icon: 'copy-outline',
    tone: 'error',
    title: translateRule(item, 'title'),
    reason: translateRule(item, isPaidInFull ? 'paidInFull' : 'alike', values),
    dismissLabel: translateRule(item, 'dismiss'),
    link: {
      label: translateRule(item, 'compare'),
      Sheet: CompareChecksSheet,
      sheetProps: { payments: [otherPayment, payment] },
    },
  };
}

function describeUnlinkedRemainder(item, today) {
  return {
    icon: 'link-outline',
    tone: 'info',
    title: translateRule(item, 'title'),
    reason: translateRule(item, 'reason', {
      amount: formatMoney(item.facts.excessCents),
      date: formatShortDate(item.otherPayment.receivedDate, today),
    }),
    dismissLabel: translateRule(item, 'dismiss'),
    fixLabels: [translateRule(item, 'fix')],
  };
}

function describePartialPayment(item) {
  return {
    icon: 'pie-chart-outline',
    tone: 'primary',
    title: translateRule(item, 'title'),
    reason: translateRule(item, 'reason', {
      received: formatMoney(item.facts.receivedCents),
      gross: formatMoney(item.facts.grossCents),
    }),
    dismissLabel: translateRule(item, 'dismiss'),
    fixLabels: [translateRule(item, 'fix')],
  };
}

function describeRepeatedReimbursement(item, today) {
  return {
    icon: 'copy-outline',
    tone: 'primary',
    title: translateRule(item, 'title'),
    reason: translateRule(item, 'reason', {
      amount: formatMoney(item.facts.reimbursedCents),
      date: formatShortDate(item.otherPayment.receivedDate, today),
    }),
    dismissLabel: translateRule(item, 'dismiss'),
    fixLabels: [translateRule(item, 'fix')],
  };
}

function describeMissingReimbursement(item) {
  const productionId = item.days.at(-1).production.id;
  return {
    icon: 'receipt-outline',
    tone: 'primary',
    title: translateRule(item, 'title'),
    reason: translateRule(item, 'reason', { amount: formatMoney(item.amountCents) }),
    dismissLabel: translateRule(item, 'dismiss'),
    link: {
      label: translateRule(item, 'record'),
      href: `/payment/new?productionId=${productionId}&kind=reimbursement`,
    },
  };
}

function describeReimbursementLine(item) {
  const { label, amountCents } = item.facts;
  return {
    icon: 'receipt-outline',
    tone: 'info',
    title: translateRule(item, 'title'),
    reason: translateRule(item, 'reason', { label, amount: formatMoney(amountCents) }),
    dismissLabel: translateRule(item, 'dismiss'),
    fixLabels: [translateRule(item, 'fix')],
  };
}

/** By `ruleId`: see describeReviewItem.js. */
export const PAYMENT_TEXTS = {
  duplicate_check: describeDuplicateCheck,
  unlinked_remainder: describeUnlinkedRemainder,
  partial_payment: describePartialPayment,
  repeated_reimbursement: describeRepeatedReimbursement,
  missing_reimbursement: describeMissingReimbursement,
  duplicate_reimbursement: describeReimbursementLine,
  reimbursement_as_wages: describeReimbursementLine,
};
