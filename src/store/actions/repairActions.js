import { EMPTY_PRODUCTION } from './saveProduction';
import { updateShoot } from './shootActions';
import { applyTaxRate } from '../../domain/payments/paycheck';
import { isPaid } from '../../domain/payments/paycheckStatus';
import { selectProfile } from '../selectors';

/** A shoot without its production is hidden. Any version of the real production replaces this. */
function replaceMissingProduction(transaction, { productionId, date }) {
  if (!transaction.getLatestVersion('productions', productionId)) {
    transaction.saveRecord('productions', { ...EMPTY_PRODUCTION, id: productionId, title: date });
  }
}

/** An edit that is newer than a shoot's deletion restores the shoot, and so its pay too. */
function restoreDeletedPay(transaction, shoot) {
  for (const collection of ['paychecks', 'paycheckPayments']) {
    const record = transaction.getLatestVersion(collection, shoot.id);
    if (record?.deletedAt && Date.parse(record.updatedAt) < Date.parse(shoot.updatedAt)) {
      transaction.saveRecord(collection, record);
    }
  }
}

function recalculateUnpaidWork(transaction, { id }) {
  if (isPaid(transaction.getRecord('paycheckPayments', id))) {
    return;
  }
  updateShoot(transaction, id, {});
  const paycheck = transaction.getRecord('paychecks', id);
  if (paycheck) {
    const { taxRatePct } = selectProfile(transaction.state);
    transaction.saveRecord('paychecks', applyTaxRate(paycheck, taxRatePct));
  }
}

function repairShoot(transaction, shoot) {
  try {
    replaceMissingProduction(transaction, shoot);
    restoreDeletedPay(transaction, shoot);
    recalculateUnpaidWork(transaction, shoot);
  } catch {
    // A record from a newer app version may not validate here. It must not block the pull.
  }
}

/**
 * Makes each shoot and its related records agree. They can disagree after they won conflicts from
 * different devices, or after a partial multiSet. Returns the Set of changed record ids.
 */
export function repairShoots(transaction, shootIds) {
  const shoots = shootIds.map((id) => transaction.getRecord('shoots', id)).filter(Boolean);
  transaction.stageDerivedChanges(() => shoots.forEach((shoot) => repairShoot(transaction, shoot)));
  return new Set(transaction.getChanges().entries.map(({ record }) => record.id));
}
