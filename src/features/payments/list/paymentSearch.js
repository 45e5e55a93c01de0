import { isReceivedItem } from './paymentSections';
import {
  createDatedSearchMatcher,
  createDayMatcher,
  listDateSearchFields,
} from '../../../common/shoots/shootSearch';
import { getPayerName } from '../../../domain/payments/payers';
import { getPaymentProductionId } from '../../../domain/payments/paymentProduction';
import { buildSearchText } from '../../../domain/text';
import { i18n } from '../../../i18n';
import { selectDatedPayments, selectDaysById } from '../../../store/selectors';
import { createSelector, selectArgument } from '../../../store/selectors/createSelector';

const KIND_NAMES = i18n.t('payments.kinds', { returnObjects: true });

const selectSearchTexts = createSelector(
  [selectDatedPayments, (state) => state.productions, (state) => state.shoots],
  (payments, productions, shoots) =>
    new Map(
      payments.map((payment) => {
        const production = productions[getPaymentProductionId(payment, shoots)];
        const fields = [
          production?.title,
          getPayerName(payment, production),
          KIND_NAMES[payment.kind],
          payment.checkNumber,
          payment.note,
          ...listDateSearchFields(payment.receivedDate),
        ];
        return [payment.id, buildSearchText(fields)];
      }),
    ),
);

/** `(state, query)`: a predicate on PaymentItems, by their days, payment or shown date. */
export const selectItemMatcher = createSelector(
  [selectDaysById, selectSearchTexts, selectArgument],
  (daysById, searchTexts, query) => {
    const matchesDay = createDayMatcher(query);
    const matchesText = createDatedSearchMatcher(query);
    const matchesPayment = ({ id, shootIds, receivedDate }) =>
      shootIds.flatMap((shootId) => daysById.get(shootId) ?? []).some(matchesDay) ||
      matchesText(searchTexts.get(id), receivedDate);
    const matchesExpectedDate = ({ production, expectedDate }) =>
      matchesText(
        buildSearchText([production.title, ...listDateSearchFields(expectedDate)]),
        expectedDate,
      );
    return (item) =>
      isReceivedItem(item)
        ? matchesPayment(item.payment)
        : item.check.days.some(matchesDay) ||
          (item.type === 'expected' && matchesExpectedDate(item.check));
  },
);
