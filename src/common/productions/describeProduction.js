import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';

/** "Invoice, net 30", or null for an `invoiceNetDays` of null. It may be a form's text. */
export function describeInvoiceTerms(invoiceNetDays) {
  return invoiceNetDays === null
    ? null
    : i18n.t('production.paidBy.terms', { netDays: invoiceNetDays });
}

/** "2027 · Tidewater Pictures · Meridian Payroll", without the missing parts. */
export function describeProduction({ year, studio, payrollCompany }) {
  return joinDetails([year, studio, payrollCompany]);
}
