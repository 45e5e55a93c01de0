import { hasEarnings } from '../../domain/payments/owedPay';
import { getPaycheckStatus } from '../../domain/payments/paycheckStatus';
import { findOpenShortfall } from '../../domain/payments/shortfall';

export const STATUS_STYLES = {
  uncalculated: { tone: 'primary', icon: 'calculator-outline' },
  expected: { tone: 'info', icon: 'time-outline' },
  overdue: { tone: 'error', icon: 'alert' },
  paid: { tone: 'success', icon: 'checkmark' },
  short: { tone: 'primary', icon: 'remove' },
  canceled: { tone: 'neutral', icon: 'close' },
};

/** Returns the key of `STATUS_STYLES` that a shoot row is displayed with. */
export function getPaymentStatus(row, today) {
  if (!row.paycheck) {
    return 'uncalculated';
  }
  if (!hasEarnings(row)) {
    return 'canceled';
  }
  return findOpenShortfall(row) ? 'short' : getPaycheckStatus(row.paycheck, row.payment, today);
}
