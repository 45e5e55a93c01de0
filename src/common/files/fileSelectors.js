import { isPdf } from '../../domain/files';
import { getPaymentProductionId } from '../../domain/payments/paymentProduction';
import { buildSearchText, createSearchMatcher } from '../../domain/text';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { selectAttachments } from '../../store/selectors';
import { createSelector, selectArgument } from '../../store/selectors/createSelector';
import { getCheckTitle } from '../payments/describeCheck';

// Looked up once, because a search builds the caption of every file.
const PAYMENT_LABEL = i18n.t('files.check.linked');
const EXPENSE_LABEL = i18n.t('files.expense.linked');
const CATEGORY_NAMES = i18n.t('expenses.categories', { returnObjects: true });

/** "Check · Night Desk", or null if `paymentId` names no live payment. */
export function selectPaymentCaption({ payments, productions, shoots }, paymentId) {
  const payment = payments[paymentId];
  if (!payment) {
    return null;
  }
  const production = productions[getPaymentProductionId(payment, shoots)];
  const title = getCheckTitle({ payment, payerName: payment.payerName, production });
  return joinDetails([PAYMENT_LABEL, title]);
}

/** "Expense · Parking and tolls", or null if `expenseId` names no live expense. */
export function selectExpenseCaption({ expenses }, expenseId) {
  const expense = expenses[expenseId];
  if (!expense) {
    return null;
  }
  return joinDetails([EXPENSE_LABEL, CATEGORY_NAMES[expense.category]]);
}

const selectSearchTexts = createSelector(
  [
    selectAttachments,
    (state) => state.shoots,
    (state) => state.productions,
    (state) => state.payments,
    (state) => state.expenses,
  ],
  (attachments, shoots, productions, payments, expenses) => {
    // The plural names contain the singular ones, so either spelling matches.
    const kindNames = i18n.t('files.list.filters', { returnObjects: true });
    return attachments.map((attachment) =>
      buildSearchText([
        attachment.name,
        kindNames[attachment.kind],
        isPdf(attachment) ? kindNames.pdf : null,
        productions[shoots[attachment.shootId]?.productionId]?.title,
        selectPaymentCaption({ payments, productions, shoots }, attachment.paymentId),
        selectExpenseCaption({ expenses }, attachment.expenseId),
      ]),
    );
  },
);

/** `(state, query)`: the attachments whose name, kind, production, payment or expense matches. */
export const selectMatchingAttachments = createSelector(
  [
    selectAttachments,
    (state, query) => (query === '' ? null : selectSearchTexts(state)),
    selectArgument,
  ],
  (attachments, searchTexts, query) => {
    const matchesQuery = createSearchMatcher(query);
    return attachments.filter(
      (attachment, index) => !searchTexts || matchesQuery(searchTexts[index]),
    );
  },
);
