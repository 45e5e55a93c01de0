import { normalizeText } from '../../domain/text';
import { selectProductionByTitle } from '../selectors';

export const EMPTY_PRODUCTION = {
  year: null,
  studio: null,
  externalId: null,
  payrollCompany: null,
};

function omitNullFields(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
}

function hasOtherShoots(state, { id, productionId }) {
  return Object.values(state.shoots).some(
    (shoot) => shoot.productionId === productionId && shoot.id !== id,
  );
}

/** Saves the production of a shoot form without duplicating a title, and returns it. */
export function saveProduction(transaction, { id, title, ...details }, savedShoot) {
  const { state } = transaction;
  const loadedProduction = transaction.getRecord('productions', id ?? savedShoot?.productionId);
  const save = (fields) => transaction.saveRecord('productions', fields);

  if (loadedProduction && normalizeText(loadedProduction.title) === normalizeText(title)) {
    return save({ ...loadedProduction, ...details, title });
  }
  const matchingProduction = selectProductionByTitle(state, title);
  if (matchingProduction) {
    // The form never showed this production's details, so its blank fields erase nothing.
    return save({ ...matchingProduction, ...omitNullFields(details) });
  }
  // A new title on a production's only shoot is a correction: its contacts stay linked.
  const isRename = savedShoot && !hasOtherShoots(state, savedShoot);
  const renamedProduction = isRename ? state.productions[savedShoot.productionId] : null;
  return save({ ...EMPTY_PRODUCTION, ...renamedProduction, ...details, title });
}
