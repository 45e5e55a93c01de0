import { isPaid } from './paycheckStatus';
import { DEFAULT_DELAY_DAYS } from './payrollDelay';
import { addDays } from '../dates';
import { calculatePay } from '../pay/calculatePay';
import { applyPayEdits } from '../pay/payEdits';
import { calculateTakeHome } from '../pay/takeHome';

const DEFAULT_DUE_DAYS = 14;

/** Returns `paycheck` with its take-home estimated at `taxRatePct`. */
export function applyTaxRate(paycheck, taxRatePct) {
  const { takeHomeCents } = calculateTakeHome(paycheck.grossCents, taxRatePct);
  return { ...paycheck, taxRatePct, takeHomeCents };
}

/** A paid paycheck keeps its own tax rate; any other follows the profile's. */
export function resolveTaxRatePct({ paycheck, payment }, profile) {
  return paycheck && isPaid(payment) ? paycheck.taxRatePct : profile.taxRatePct;
}

/**
 * Returns the Paycheck of a wrapped shoot; the store sets `updatedAt`.
 * @param {object} [options.savedPaycheck] The shoot's existing paycheck, whose dates are kept.
 * @param {object[]} [options.payLines] Lines with the actor's edits; by default the saved ones.
 * @param {number} [options.delayDays] Days from the shoot to a new paycheck's expected date.
 */
export function calculatePaycheck(
  shoot,
  { taxRatePct, savedPaycheck, payLines, delayDays = DEFAULT_DELAY_DAYS },
) {
  const paycheck = {
    id: shoot.id,
    expectedDate: addDays(shoot.date, delayDays),
    isExpectedDateEdited: false,
    dueDays: DEFAULT_DUE_DAYS,
    ...savedPaycheck,
    ...applyPayEdits(calculatePay(shoot), payLines ?? savedPaycheck?.payLines ?? []),
    deletedAt: null,
  };
  return applyTaxRate(paycheck, taxRatePct);
}

/**
 * Returns `paycheck` after its shoot changed from `savedShoot` to `shoot`. A paid paycheck does not
 * change, and the amounts stay while the shoot has no wrap time. An expected date that the actor
 * has not edited follows a change of date or production.
 */
export function recalculatePaycheck(
  paycheck,
  { shoot, savedShoot, payment, delayDays = DEFAULT_DELAY_DAYS },
) {
  if (isPaid(payment)) {
    return paycheck;
  }
  const isRebooked =
    shoot.date !== savedShoot.date || shoot.productionId !== savedShoot.productionId;
  const savedPaycheck =
    isRebooked && !paycheck.isExpectedDateEdited
      ? { ...paycheck, expectedDate: addDays(shoot.date, delayDays) }
      : paycheck;
  if (shoot.wrapTime === null) {
    return savedPaycheck;
  }
  return calculatePaycheck(shoot, { savedPaycheck, taxRatePct: paycheck.taxRatePct });
}
