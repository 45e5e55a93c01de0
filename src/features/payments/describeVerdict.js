import { describeCause } from './describeCause';
import { formatMoney } from '../../domain/money';
import { isUntaxed } from '../../domain/payments/allocation';
import { isEstimatedDay } from '../../domain/payments/expectedChecks';
import { findShortfallCauses } from '../../domain/payments/shortfallCauses';
import { i18n } from '../../i18n';

function describeCauses({ allocations, shortfallCents }) {
  const dayCount = allocations.length;
  const causes = findShortfallCauses(allocations, shortfallCents)
    .map((cause) => describeCause(cause, { dayCount, pronoun: 'your' }))
    .join(i18n.t('payments.shortfall.causeSeparator'));
  return causes
    ? i18n.t('payments.shortfall.match', { causes, count: dayCount })
    : i18n.t('payments.shortfall.noMatch');
}

function describeOutcome(check, difference) {
  if (check.shortfallCents > 0) {
    return check.isGrossEstimated
      ? i18n.t('payments.verdict.partial', { amount: formatMoney(check.grossCents) })
      : describeCauses(check);
  }
  if (check.dismissedCents > 0) {
    return i18n.t('payments.verdict.dismissed', { amount: formatMoney(check.dismissedCents) });
  }
  if (check.verdict === 'unchecked' && check.isCompared) {
    return i18n.t('payments.verdict.earlierUnchecked');
  }
  if (check.verdict === 'unchecked' && isUntaxed(check.payment)) {
    return i18n.t('payments.verdict.uncheckedUntaxed');
  }
  if (check.verdict === 'correct' && check.reimbursedCents < check.dueReimbursementCents) {
    return i18n.t('payments.verdict.correctWages');
  }
  return check.verdict === 'short'
    ? i18n.t('payments.verdict.continued', { amount: difference })
    : i18n.t(`payments.verdict.${check.verdict}`);
}

/**
 * Says how the stub of a ReceivedCheck with days compares with their pay.
 * @returns {{ title: ?string, sentences: string[] }} `title` is null when a stub is missing.
 */
export function describeVerdict(check) {
  const amount = formatMoney(Math.abs(check.dueCents - check.grossCents));
  const isChecked = check.verdict !== 'unchecked';
  const sentences = [describeOutcome(check, amount)];
  if (isChecked && check.days.some(isEstimatedDay)) {
    sentences.push(i18n.t('payments.verdict.estimate'));
  }
  const titleKey = check.isGrossEstimated && check.verdict === 'short' ? 'partial' : check.verdict;
  const title = isChecked ? i18n.t(`payments.verdict.titles.${titleKey}`, { amount }) : null;
  return { title, sentences };
}
