// A row is a shoot joined with its records: `{ shoot, production, paycheck, payment }`. The last
// two may be null.
import { countDaysLate, isPaid } from './paycheckStatus';
import { sumBy } from '../collections';

/** True when the row has an unpaid paycheck and its shoot is not canceled. */
export function isOwed({ shoot, paycheck, payment }) {
  return Boolean(paycheck) && !shoot.isCanceled && !isPaid(payment);
}

/** True when the row's paycheck is owed or paid. A canceled shoot counts only if it was paid. */
export function hasEarnings({ shoot, paycheck, payment }) {
  return Boolean(paycheck) && (!shoot.isCanceled || isPaid(payment));
}

export function sumGrossCents(rows) {
  return sumBy(rows, ({ paycheck }) => paycheck.grossCents);
}

/** Returns the gross that is owed, in all and by status. */
export function summarizeOwedPay(rows, today) {
  const owedRows = rows.filter(isOwed);
  const overdueRows = owedRows.filter(({ paycheck }) => countDaysLate(paycheck, today) > 0);
  const totalCents = sumGrossCents(owedRows);
  const overdueCents = sumGrossCents(overdueRows);
  return { totalCents, overdueCents, expectedCents: totalCents - overdueCents };
}
