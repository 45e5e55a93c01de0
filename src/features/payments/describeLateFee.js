import { formatShortMoney } from '../../domain/money';
import { i18n } from '../../i18n';

/** "12 business days × $3, up to $75", or the rule alone before the first of them. */
export function describeLateFee({ rule, businessDayCount }) {
  return i18n.t(businessDayCount > 0 ? 'payments.lateFee.arithmetic' : 'payments.lateFee.rate', {
    count: businessDayCount,
    rate: formatShortMoney(rule.centsPerBusinessDay),
    max: formatShortMoney(rule.maxCents),
  });
}
