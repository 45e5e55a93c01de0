import { formatShortDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { i18n } from '../../../i18n';

// Unrecorded overtime can triple a guarantee. A misplaced decimal point multiplies it by more.
const MAX_PLAUSIBLE_PAY_MULTIPLE = 4;

function buildQuestion(key, values) {
  return {
    title: i18n.t(`payments.form.warnings.${key}.title`, values),
    message: i18n.t(`payments.form.warnings.${key}.message`, values),
    confirmLabel: i18n.t('payments.form.saveAnyway'),
    confirmVariant: 'secondary',
    cancelLabel: i18n.t('common.discard.cancel'),
    cancelVariant: 'primary',
  };
}

function findAmountQuestion({ payment: { payStubGrossCents, receivedCents }, dueCents }) {
  const largestCents = Math.max(payStubGrossCents ?? 0, receivedCents ?? 0);
  if (dueCents > 0 && largestCents > dueCents * MAX_PLAUSIBLE_PAY_MULTIPLE) {
    return buildQuestion('farAbovePay', {
      amount: formatMoney(largestCents),
      due: formatMoney(dueCents),
    });
  }
  const hasGross = payStubGrossCents !== null || dueCents > 0;
  const grossCents = payStubGrossCents ?? dueCents;
  if (hasGross && receivedCents !== null && receivedCents > grossCents) {
    return buildQuestion('aboveGross', {
      received: formatMoney(receivedCents),
      gross: formatMoney(grossCents),
    });
  }
  return null;
}

/** Returns the `useConfirm` questions to ask before the draft ReceivedCheck is saved. */
export function listSaveQuestions(check, similarPayments, today) {
  const date = similarPayments.at(-1)?.receivedDate;
  return [
    findAmountQuestion(check),
    date && buildQuestion('duplicate', { date: formatShortDate(date, today) }),
  ].filter(Boolean);
}
