import { formatHours } from '../../domain/dateFormat';
import { requiresTimes } from '../../domain/pay/contracts';
import { getDayPay } from '../../domain/pay/dayPay';
import { i18n } from '../../i18n';

/** Returns the label of a Day's gross, which says when it is only an estimate or a guarantee. */
export function describePayTotal(day) {
  const { basis, workedMinutes } = getDayPay(day);
  if (day.shoot.isCanceled) {
    return i18n.t('pay.lines.cancellation');
  }
  if (basis === 'actual' && !requiresTimes(day.shoot)) {
    return i18n.t('pay.totals.untimed');
  }
  return i18n.t(`pay.totals.${basis}`, { hours: formatHours(workedMinutes) });
}
