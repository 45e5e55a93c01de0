import { formatMoney, formatShortMoney } from '../../domain/money';
import { hasJobFee } from '../../domain/shoots/jobFee';
import { i18n } from '../../i18n';

function translateRate(keyPrefix, { rateUnit, guaranteedHours }, amount) {
  const unit = rateUnit === 'daily' && guaranteedHours !== null ? 'guaranteed' : rateUnit;
  return i18n.t(`${keyPrefix}.${unit}`, { amount, count: guaranteedHours ?? undefined });
}

/** "$1,283.00 a day", "$187.00 for 10 hours", "$100.00 flat", "$1,500.00 of a $4,500 fee" */
export function describeRate(rate) {
  if (hasJobFee(rate)) {
    return i18n.t('payRules.rate.jobFee.share', {
      amount: formatMoney(rate.rateCents),
      fee: formatShortMoney(rate.jobFeeCents),
    });
  }
  return translateRate('editor.rate.amount', rate, formatMoney(rate.rateCents));
}

/** "$1,283", "$187/10", "$25/hr" */
export function formatRateQuote(rate) {
  return translateRate('editor.rate.quote', rate, formatShortMoney(rate.rateCents));
}
