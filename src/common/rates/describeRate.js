import { formatMoney, formatShortMoney } from '../../domain/money';
import { i18n } from '../../i18n';

function translateRate(keyPrefix, { rateUnit, guaranteedHours }, amount) {
  const unit = rateUnit === 'daily' && guaranteedHours !== null ? 'guaranteed' : rateUnit;
  return i18n.t(`${keyPrefix}.${unit}`, { amount, count: guaranteedHours ?? undefined });
}

/** "$1,283.00 a day", "$187.00 for 10 hours", "$100.00 flat" */
export function describeRate(rate) {
  return translateRate('editor.rate.amount', rate, formatMoney(rate.rateCents));
}

/** "$1,283", "$187/10", "$25/hr" */
export function formatRateQuote(rate) {
  return translateRate('editor.rate.quote', rate, formatShortMoney(rate.rateCents));
}
