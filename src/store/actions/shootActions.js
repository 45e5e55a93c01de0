import isEqual from 'lodash.isequal';

import { deletePayment } from './paymentActions';
import { deriveId } from '../../domain/derivedId';
import { resolvePayRules } from '../../domain/pay/payRules';
import { RECORD_DEFAULTS } from '../../domain/recordDefaults';
import { resolveTimeZone, resolveZoneFields } from '../../domain/shoots/shootLocation';
import { markPlannedTimes } from '../../domain/times/plannedTimes';
import { pickShootTimes } from '../../domain/times/shootTimes';
import { validateShootTimes } from '../../domain/times/timeValidation';
import { selectProfile, selectSolePayments } from '../selectors';

/** Returns `checkInAt`, which a new date clears, and `timeZone`, which a moved pin can change. */
function getImpliedChanges(fields, savedShoot) {
  const shoot = { ...savedShoot, ...fields };
  return {
    checkInAt: shoot.date === savedShoot.date ? savedShoot.checkInAt : null,
    timeZone: resolveTimeZone(shoot, savedShoot),
  };
}

// Validates only changed times, so that a shoot whose times a sync merge made invalid stays editable.
function resolveTimes(shoot, savedShoot, now) {
  if (savedShoot && isEqual(pickShootTimes(shoot), pickShootTimes(savedShoot))) {
    return shoot;
  }
  const markedShoot = markPlannedTimes(shoot, savedShoot, now);
  const [error] = validateShootTimes(markedShoot);
  if (error) {
    throw new RangeError(`Shoot field ${error.path.join('.')} is invalid: ${error.code}`);
  }
  return markedShoot;
}

/** Creates a shoot, or merges `fields` into the one with `fields.id`, and returns it. */
export function saveShoot(transaction, fields) {
  const { state } = transaction;
  const { rates } = state;
  const savedShoot = transaction.getRecord('shoots', fields.id);
  const baseShoot = savedShoot
    ? { ...savedShoot, ...getImpliedChanges(fields, savedShoot) }
    : RECORD_DEFAULTS.shoots;
  const shoot = resolveTimes({ ...baseShoot, ...fields }, savedShoot, transaction.now);

  return transaction.saveRecord('shoots', {
    ...shoot,
    ...resolveZoneFields(shoot, savedShoot, { rates, profile: selectProfile(state) }),
    payRules: resolvePayRules(rates, shoot, savedShoot),
  });
}

/**
 * Creates a shoot whose id derives from `idPrefix`, its production and its date, so that two devices
 * add one record. The id is random if a shoot that was since moved or canceled has the derived one.
 */
export function addDerivedShoot(transaction, idPrefix, fields) {
  const derivedId = deriveId(idPrefix, fields.productionId, fields.date);
  const id = transaction.getRecord('shoots', derivedId) ? transaction.createId() : derivedId;
  return saveShoot(transaction, { ...fields, id });
}

/** Changes fields of a live shoot, by the rules of `saveShoot`. */
export function updateShoot(transaction, id, changes) {
  transaction.requireRecord('shoots', id);
  return saveShoot(transaction, { ...changes, id });
}

export function cancelShoot(transaction, id, cancellationPayPct = 0) {
  return transaction.updateRecord('shoots', id, { isCanceled: true, cancellationPayPct });
}

export function restoreShoot(transaction, id) {
  return transaction.updateRecord('shoots', id, { isCanceled: false, cancellationPayPct: 0 });
}

export function bookHold(transaction, shootIds) {
  shootIds.forEach((id) => transaction.updateRecord('shoots', id, { isTentative: false }));
}

/** Cancels the days instead of deleting them, so that `restoreShoot` can undo a release. */
export function releaseHold(transaction, shootIds) {
  shootIds.forEach((id) => cancelShoot(transaction, id));
}

/**
 * Marks only the shoot, so that an edit on another device restores it with its children.
 * @param {boolean} [options.deletesPayments] Also deletes the payments that have no other day.
 */
export function deleteShoot(transaction, id, { deletesPayments = false } = {}) {
  const payments = selectSolePayments(transaction.state, id);
  const tombstone = transaction.deleteRecord('shoots', id);
  for (const payment of payments) {
    if (deletesPayments) {
      deletePayment(transaction, payment.id);
    } else if (tombstone) {
      // A payment without days uses its stored productionId, which is stale if the day was moved.
      transaction.updateRecord('payments', payment.id, { productionId: tombstone.productionId });
    }
  }
}
