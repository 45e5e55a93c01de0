import { editDays } from './paycheckActions';
import { mergeProductions } from './productionActions';
import { deleteShoot } from './shootActions';
import { planDayMerge } from '../../domain/shoots/mergeDays';
import { selectDay } from '../selectors';

const CHILD_COLLECTIONS = ['attachments', 'expenses', 'followUps', 'wardrobeItems'];

/**
 * Deletes the shoot `duplicateId` after moving its input, payments and child records to the shoot
 * `keptId`. A production that is left without days is merged too, which keeps its contacts.
 */
export function mergeDuplicateDay(transaction, keptId, duplicateId) {
  const { state } = transaction;
  const keptDay = selectDay(state, keptId);
  const duplicateDay = selectDay(state, duplicateId);
  editDays(transaction, [{ shootId: keptId, ...planDayMerge(keptDay, duplicateDay) }]);

  for (const collection of CHILD_COLLECTIONS) {
    Object.values(state[collection])
      .filter(({ shootId }) => shootId === duplicateId)
      .forEach(({ id }) => transaction.updateRecord(collection, id, { shootId: keptId }));
  }
  for (const { id, shootIds } of Object.values(state.payments)) {
    if (shootIds.includes(duplicateId)) {
      const newIds = shootIds.map((shootId) => (shootId === duplicateId ? keptId : shootId));
      transaction.updateRecord('payments', id, { shootIds: [...new Set(newIds)] });
    }
  }
  deleteShoot(transaction, duplicateId);

  const { productionId } = duplicateDay.shoot;
  const hasOtherShoots = Object.values(state.shoots).some(
    (shoot) => shoot.productionId === productionId && shoot.id !== duplicateId,
  );
  if (!hasOtherShoots) {
    mergeProductions(transaction, productionId, keptDay.production.id);
  }
}
