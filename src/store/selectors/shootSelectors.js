import { findShootRow } from '../shootRows';

/**
 * Returns `{ shoot, production, paycheck, payment }` for every shoot, canceled ones included, by
 * ascending date and call time. A row keeps its identity until one of its records changes.
 */
export function selectShootRows(state) {
  return state.shootRows;
}

/** Returns the row of a shoot or paycheck id, or null when it is missing or deleted. */
export function selectShootRow(state, shootId) {
  return findShootRow(state, shootId);
}
