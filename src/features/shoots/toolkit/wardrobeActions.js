import { resolveFittingMinutes } from '../../../domain/shoots/fitting';
import { updateShoot } from '../../../store/actions';
import { selectShootWardrobeItems } from '../../../store/selectors';

/** Stages the shoot's `fittingMinutes` for a wardrobe in which `changedItem` is saved. */
function updateFittingMinutes(transaction, changedItem) {
  const shoot = transaction.requireRecord('shoots', changedItem.shootId);
  const previousItems = selectShootWardrobeItems(transaction.state, shoot.id);
  const nextItems = [...previousItems.filter((item) => item.id !== changedItem.id), changedItem];
  const fittingMinutes = resolveFittingMinutes(shoot, previousItems, nextItems);
  if (fittingMinutes !== shoot.fittingMinutes) {
    updateShoot(transaction, shoot.id, { fittingMinutes });
  }
}

/** Stages a new item, or `fields` merged into the one with `fields.id`, and the fitting time. */
export function saveWardrobeItem(transaction, fields) {
  const savedItem = transaction.getRecord('wardrobeItems', fields.id);
  const item = transaction.saveRecord('wardrobeItems', { ...savedItem, ...fields });
  updateFittingMinutes(transaction, item);
}

export function deleteWardrobeItem(transaction, item) {
  transaction.deleteRecord('wardrobeItems', item.id);
  updateFittingMinutes(transaction, { ...item, fitting: false });
}
