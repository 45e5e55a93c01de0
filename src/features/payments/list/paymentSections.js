import { getDisplayStatus } from '../../../common/payments/describeCheck';
import { groupBy, sumBy } from '../../../domain/collections';
import { formatMonth } from '../../../domain/dateFormat';
import { getMonth } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { i18n } from '../../../i18n';
import {
  selectDatedPayments,
  selectExpectedChecks,
  selectShortChecks,
} from '../../../store/selectors';
import { createSelector, selectToday } from '../../../store/selectors/createSelector';

/**
 * @typedef {object} PaymentItem One list row. A short check has a 'short' and a 'paid' row.
 * @property {string} key
 * @property {'overdue' | 'short' | 'expected' | 'paid'} type
 * @property {object} [check] Absent when paid, so that only a visible row is priced.
 * @property {object} [payment] Present when short or paid.
 */

/** Returns true if the PaymentItem is a row of a received check. */
export function isReceivedItem({ type }) {
  return type === 'short' || type === 'paid';
}

const selectReceivedSections = createSelector(
  [selectDatedPayments, selectToday],
  (payments, today) => {
    const items = payments
      .map((payment) => ({ key: `paid_${payment.id}`, type: 'paid', payment }))
      .reverse();
    const itemsByMonth = groupBy(items, ({ payment }) => getMonth(payment.receivedDate));
    return [...itemsByMonth].map(([month, monthItems]) => ({
      key: month,
      title: i18n.t('payments.list.receivedIn', { month: formatMonth(month, today) }),
      items: monthItems,
    }));
  },
);

function buildExpectedItem(check) {
  return { key: check.id, type: check.status, check };
}

function buildShortItem(check) {
  return { key: `short_${check.payment.id}`, type: 'short', check, payment: check.payment };
}

/** `(state, clock)`: the list's `{ key, title, items }` sections, some of which may be empty. */
export const selectPaymentSections = createSelector(
  [selectExpectedChecks, selectShortChecks, selectReceivedSections],
  (expectedChecks, shortChecks, receivedSections) => {
    const listItems = (status) =>
      expectedChecks.filter((check) => getDisplayStatus(check) === status).map(buildExpectedItem);
    return [
      {
        key: 'overdueAndShort',
        title: i18n.t('payments.list.overdueAndShortTitle'),
        items: [...listItems('overdue'), ...shortChecks.map(buildShortItem)],
      },
      {
        key: 'delayed',
        title: i18n.t('payments.list.delayedTitle'),
        items: listItems('delayed'),
      },
      {
        key: 'expected',
        title: i18n.t('payments.list.expectedTitle'),
        items: listItems('expected'),
      },
      ...receivedSections,
    ];
  },
);

function getItemAmount({ type, check, payment }, ledger) {
  if (type === 'paid') {
    const { depositCents, isReceivedEstimated } = ledger.getCheck(payment);
    return { amountCents: depositCents, isEstimate: isReceivedEstimated };
  }
  const amountCents = type === 'short' ? check.shortfallCents : check.grossCents;
  return { amountCents, isEstimate: check.isEstimate };
}

/** Returns the sum of the amounts that the rows of `items` show, marked if one is an estimate. */
export function formatSectionTotal(items, ledger) {
  const amounts = items.map((item) => getItemAmount(item, ledger));
  const amount = formatMoney(sumBy(amounts, ({ amountCents }) => amountCents));
  return amounts.some(({ isEstimate }) => isEstimate)
    ? i18n.t('payments.about', { amount })
    : amount;
}
