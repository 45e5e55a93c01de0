import { savePayment } from './paymentActions';
import { renameProduction, saveProduction } from './productionActions';
import { saveShoot, updateShoot } from './shootActions';
import { deriveId } from '../../domain/derivedId';

/**
 * Creates one shoot with `fields` for each of `dates`, and returns them.
 * @param {string} bookingId The source of the records' ids, so that a repeated call adds nothing.
 * @param {object} booking.production The fields of `saveProduction`.
 * @param {?string} booking.paidDate Records one check, received on this date, for all the days.
 */
export function bookDays(transaction, bookingId, { dates, production, paidDate, ...fields }) {
  const productionId = saveProduction(transaction, production).id;
  const shoots = dates.map((date) =>
    saveShoot(transaction, { ...fields, id: deriveId(bookingId, date), productionId, date }),
  );
  if (paidDate) {
    savePayment(transaction, {
      id: deriveId(bookingId, 'payment'),
      productionId,
      shootIds: shoots.map((shoot) => shoot.id),
      receivedDate: paidDate,
    });
  }
  return shoots;
}

function saveEditedProduction(transaction, productionId, { title, ...details }, isRename) {
  if (title === undefined) {
    return transaction.updateRecord('productions', productionId, details);
  }
  return isRename
    ? renameProduction(transaction, productionId, title, details)
    : saveProduction(transaction, { title, ...details });
}

/**
 * Saves the form of an existing shoot, and returns the shoot.
 * @param {object} shoot Its last known version, which is restored if another device has deleted it.
 * @param {object} edit.production The production's fields to write. A `title` renames it with
 *   `renamesProduction`, and otherwise moves the shoot to the production with that title.
 * @param {{ id: string, changes: object }[]} [edit.laterDayChanges]
 */
export function editShoot(transaction, shoot, edit) {
  const { changes, production, renamesProduction = false, laterDayChanges = [] } = edit;
  const isLive = ({ id }) => transaction.getRecord('shoots', id) !== null;
  for (const laterDay of laterDayChanges.filter(isLive)) {
    updateShoot(transaction, laterDay.id, laterDay.changes);
  }
  const { productionId } =
    transaction.getRecord('shoots', shoot.id) ?? transaction.saveRecord('shoots', shoot);
  const { id } = saveEditedProduction(transaction, productionId, production, renamesProduction);
  return updateShoot(transaction, shoot.id, { ...changes, productionId: id });
}
