import { joinDetails } from '../../i18n/joinDetails';

/** "2027 · Tidewater Pictures · Meridian Payroll", without the missing parts. */
export function describeProduction({ year, studio, payrollCompany }) {
  return joinDetails([year, studio, payrollCompany]);
}
