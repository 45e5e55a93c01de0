import { updateShoot } from '../../store/actions';
import { selectProductionByTitle } from '../../store/selectors';

function mergeProduction(transaction, sourceId, targetId) {
  const { shoots, contacts } = transaction.state;
  for (const shoot of Object.values(shoots)) {
    if (shoot.productionId === sourceId) {
      updateShoot(transaction, shoot.id, { productionId: targetId });
    }
  }
  for (const contact of Object.values(contacts)) {
    if (contact.productionIds.includes(sourceId)) {
      const ids = contact.productionIds.map((id) => (id === sourceId ? targetId : id));
      transaction.updateRecord('contacts', contact.id, { productionIds: [...new Set(ids)] });
    }
  }
}

/** Stages `title`. If another production has it, the shoots and contacts move there instead. */
export function renameProduction(transaction, productionId, title) {
  const matchingProduction = selectProductionByTitle(transaction.state, title);
  if (matchingProduction) {
    mergeProduction(transaction, productionId, matchingProduction.id);
  } else {
    transaction.updateRecord('productions', productionId, { title });
  }
}
