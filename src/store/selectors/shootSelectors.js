import { createSelector } from './createSelector';
import { compareStrings } from '../../domain/collections';
import { compareShoots } from '../../domain/shoots/shootStatus';

/** @typedef {{ shoot: object, production: object, paycheck: ?object, payment: ?object }} ShootRow */

// A row keeps its identity until one of its four records changes.
const rowsByShoot = new WeakMap();

function joinShoot(shoot, { productions, paychecks, paycheckPayments }) {
  const production = productions[shoot.productionId];
  if (!production) {
    return null;
  }
  const paycheck = paychecks[shoot.id] ?? null;
  const payment = (paycheck && paycheckPayments[shoot.id]) ?? null;
  let row = rowsByShoot.get(shoot);
  if (row?.production !== production || row.paycheck !== paycheck || row.payment !== payment) {
    row = { shoot, production, paycheck, payment };
    rowsByShoot.set(shoot, row);
  }
  return row;
}

const selectSortedShoots = createSelector([(state) => state.shoots], (shoots) =>
  Object.values(shoots).sort(
    (first, second) => compareShoots(first, second) || compareStrings(first.id, second.id),
  ),
);

/** Returns every ShootRow, canceled ones included, by ascending date and call time. */
export const selectShootRows = createSelector(
  [
    selectSortedShoots,
    (state) => state.productions,
    (state) => state.paychecks,
    (state) => state.paycheckPayments,
  ],
  (shoots, productions, paychecks, paycheckPayments) => {
    const collections = { productions, paychecks, paycheckPayments };
    return shoots.map((shoot) => joinShoot(shoot, collections)).filter(Boolean);
  },
);

/** Returns the ShootRow of a shoot or paycheck id, or null when it is missing or deleted. */
export function selectShootRow(state, shootId) {
  const shoot = state.shoots[shootId];
  return shoot ? joinShoot(shoot, state) : null;
}
