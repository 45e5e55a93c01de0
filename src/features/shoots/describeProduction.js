import { i18n } from '../../i18n';

/** "2027 · Tidewater Pictures · Meridian Payroll", without the missing parts. */
export function describeProduction({ year, studio, payrollCompany }) {
  return [year, studio, payrollCompany].filter(Boolean).join(i18n.t('shoots.separator'));
}
