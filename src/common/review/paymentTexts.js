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

/** Returns the texts of an item that has one fix. `values` complete its reason. */
function describeQuestion(item, values) {
  return {
    title: translateRule(item, 'title'),
    reason: translateRule(item, 'reason', values),
    dismissLabel: translateRule(item, 'dismiss'),
    fixLabels: [translateRule(item, 'fix')],
  };
}

function describeUnlinkedRemainder(item, today) {
  const amount = formatMoney(item.facts.excessCents);
  const date = formatShortDate(item.otherPayment.receivedDate, today);
  return { icon: 'link-outline', tone: 'info', ...describeQuestion(item, { amount, date }) };
}

function describePartialPayment(item) {
  const { receivedCents, grossCents } = item.facts;
  const values = { received: formatMoney(receivedCents), gross: formatMoney(grossCents) };
  return { icon: 'pie-chart-outline', tone: 'primary', ...describeQuestion(item, values) };
}

function describeRepeatedReimbursement(item, today) {
  const amount = formatMoney(item.facts.reimbursedCents);
  const date = formatShortDate(item.otherPayment.receivedDate, today);
  return { icon: 'copy-outline', tone: 'primary', ...describeQuestion(item, { amount, date }) };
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
  const values = { label: item.facts.label, amount: formatMoney(item.facts.amountCents) };
  return { icon: 'receipt-outline', tone: 'info', ...describeQuestion(item, values) };
}

/** By `ruleId`: see describeReviewItem.js. */
export const PAYMENT_TEXTS = {
  duplicate_check: describeDuplicateCheck,
  unlinked_remainder: describeUnlinkedRemainder,
  partial_payment: describePartialPayment,
  repeated_reimbursement: describeRepeatedReimbursement,
  prepaid_reimbursement: describeRepeatedReimbursement,
  missing_reimbursement: describeMissingReimbursement,
  duplicate_reimbursement: describeReimbursementLine,
  reimbursement_as_wages: describeReimbursementLine,
};
