import { updateShoot } from './shootActions';
import { calculatePaycheck, resolveTaxRatePct } from '../../domain/payments/paycheck';
import { selectDelayDays, selectProfile } from '../selectors';

/**
 * Creates or updates the one paycheck of a wrapped shoot, and returns it.
 * @param {object} [edits.shootChanges] Shoot fields that were changed in the calculator.
 * @param {object[]} [edits.payLines] Lines with the actor's edits; by default the saved ones.
 * @param {string} [edits.expectedDate] Counts as the actor's own if it differs from the paycheck's.
 */
export function savePaycheck(transaction, shootId, { shootChanges, payLines, expectedDate } = {}) {
  const { state } = transaction;
  const shoot = updateShoot(transaction, shootId, shootChanges);
  const savedPaycheck = transaction.getRecord('paychecks', shootId);
  const payment = transaction.getRecord('paycheckPayments', shootId);
  const taxRatePct = resolveTaxRatePct({ paycheck: savedPaycheck, payment }, selectProfile(state));
  const production = transaction.getRecord('productions', shoot.productionId);
  const delayDays = savedPaycheck ? undefined : selectDelayDays(state, production);

  const paycheck = calculatePaycheck(shoot, { taxRatePct, savedPaycheck, payLines, delayDays });
  const isDateEdited = expectedDate && expectedDate !== paycheck.expectedDate;
  return transaction.saveRecord(
    'paychecks',
    isDateEdited ? { ...paycheck, expectedDate, isExpectedDateEdited: true } : paycheck,
  );
}
