import { formatShortDate } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { sumGrossCents } from '../../domain/payments/owedPay';
import { i18n } from '../../i18n';

/** Returns the `{ title, body }` of the notification for one shoot row, or a summary of several. */
export function describeAlert(rows) {
  const amount = formatMoney(sumGrossCents(rows));
  if (rows.length > 1) {
    return {
      title: i18n.t('payments.alerts.summaryTitle', { checkCount: rows.length }),
      body: i18n.t('payments.alerts.summaryBody', { amount }),
    };
  }
  const [{ shoot, production }] = rows;
  return {
    title: i18n.t('payments.alerts.title', { title: production.title }),
    body: i18n.t('payments.alerts.body', { amount, date: formatShortDate(shoot.date) }),
  };
}
