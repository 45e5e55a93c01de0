import { savePayment } from './paymentActions';
import { renameProduction, saveProduction } from './productionActions';
import { saveShoot, updateShoot } from './shootActions';
import { deriveId } from '../../domain/derivedId';
import { getDefaultTaxForm } from '../../domain/payments/invoices';
import { divideJobFee } from '../../domain/shoots/jobFee';
import { prepareFormEdit } from '../formEdits';

/**
 * Creates one shoot with `fields` for each of `dates`, and returns them.
 * @param {string} bookingId The source of the records' ids, so that a repeated call adds nothing.
 * @param {object} booking.production The fields of `saveProduction`.
 * @param {?string} booking.paidDate Records one check, received on this date, for all the days.
 * @param {'day' | 'job'} [booking.feeScope] With 'job', the flat `rateCents` is divided among the days.
 * @param {boolean} [booking.isFirstCallOnly] Leaves the call time of the later days unknown.
 */
export function bookDays(transaction, bookingId, booking) {
  const { dates, production, paidDate, feeScope, isFirstCallOnly = false, ...fields } = booking;
  const savedProduction = saveProduction(transaction, production);
  const productionId = savedProduction.id;
  const shares = feeScope === 'job' ? divideJobFee(fields.rateCents, dates.length) : null;
  const shoots = dates.map((date, index) =>
    saveShoot(transaction, {
      ...fields,
      ...(shares && { ...shares[index], jobFeeId: deriveId(bookingId, 'jobFee') }),
      ...(isFirstCallOnly && index > 0 && { callTime: null }),
      id: deriveId(bookingId, date),
      productionId,
      date,
    }),
  );
  if (paidDate) {
    savePayment(transaction, {
      id: deriveId(bookingId, 'payment'),
      productionId,
      shootIds: shoots.map((shoot) => shoot.id),
      receivedDate: paidDate,
      taxForm: getDefaultTaxForm(savedProduction),
    });
  }
  return shoots;
}

/** Saves a result of `planBookingUpdate`. `bookingId` is the source of the added shoots' ids. */
export function updateBooking(transaction, bookingId, { updates, addedShoots }) {
  for (const { shoot, changes } of updates) {
    updateShoot(transaction, shoot.id, changes);
  }
  for (const shoot of addedShoots) {
    saveShoot(transaction, { ...shoot, id: deriveId(bookingId, shoot.date) });
  }
}

function saveEditedProduction(transaction, productionId, { title, ...details }, movesShoot) {
  if (title === undefined) {
    return transaction.updateRecord('productions', productionId, details);
  }
  return movesShoot
    ? saveProduction(transaction, { title, ...details })
    : renameProduction(transaction, productionId, title, details);
}

/**
 * Saves the FormEdit of an existing shoot, and returns the shoot.
 * @param {object} options.productionChanges A `title` renames the production, or with `movesShoot`
 *   moves only this shoot to the production with that title.
 * @param {{ id: string, changes: object }[]} [options.laterDayChanges]
 */
export function editShoot(transaction, edit, options) {
  const { productionChanges, movesShoot = false, laterDayChanges = [] } = options;
  const isLive = ({ id }) => transaction.getRecord('shoots', id) !== null;
  for (const laterDay of laterDayChanges.filter(isLive)) {
    updateShoot(transaction, laterDay.id, laterDay.changes);
  }
  const changes = prepareFormEdit(transaction, edit);
  const { productionId } = transaction.getRecord('shoots', changes.id);
  const production = saveEditedProduction(transaction, productionId, productionChanges, movesShoot);
  // Passes the form's time zone with a moved pin, or `saveShoot` would use the pin's time zone.
  const { timeZone } = { ...edit.initialRecord, ...edit.fields };
  const movesPin = 'lat' in changes || 'lng' in changes;
  return saveShoot(transaction, {
    ...(movesPin && { timeZone }),
    ...changes,
    productionId: production.id,
  });
}
