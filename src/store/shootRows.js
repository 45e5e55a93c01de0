import { shallow } from 'zustand/vanilla/shallow';

import { compareStrings, groupBy } from '../domain/collections';
import { compareShoots } from '../domain/shoots/shootStatus';

// `state.shootRows` is a sorted index that the store updates with each commit. A selector would
// have to join and sort every shoot again after each edit.

/** @typedef {{ shoot: object, production: object, paycheck: ?object, payment: ?object }} ShootRow */

const COLLECTIONS_KEYED_BY_SHOOT = ['shoots', 'paychecks', 'paycheckPayments'];

function compareShootsAndIds(first, second) {
  return compareShoots(first, second) || compareStrings(first.id, second.id);
}

/** Returns the index at which `shoot` is, or belongs, by binary search. */
function findRowIndex(rows, shoot) {
  let startIndex = 0;
  let endIndex = rows.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compareShootsAndIds(rows[middleIndex].shoot, shoot) < 0) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}

function joinShoot(state, shoot) {
  const production = shoot && state.productions[shoot.productionId];
  if (!production) {
    return null;
  }
  const paycheck = state.paychecks[shoot.id] ?? null;
  const payment = (paycheck && state.paycheckPayments[shoot.id]) ?? null;
  return { shoot, production, paycheck, payment };
}

function listAffectedShootIds(state, changedEntries) {
  const listIds = (collections) =>
    changedEntries
      .filter(({ collection }) => collections.includes(collection))
      .map(({ record }) => record.id);
  const productionIds = new Set(listIds(['productions']));
  const productionShoots =
    productionIds.size > 0
      ? Object.values(state.shoots).filter((shoot) => productionIds.has(shoot.productionId))
      : [];
  return new Set([...listIds(COLLECTIONS_KEYED_BY_SHOOT), ...productionShoots.map(({ id }) => id)]);
}

export function findShootRow({ shoots, shootRows }, shootId) {
  const shoot = shoots[shootId];
  const row = shoot && shootRows[findRowIndex(shootRows, shoot)];
  return row && row.shoot === shoot ? row : null;
}

export function buildShootRows(state) {
  // Dates sort without a comparator, whose calls are slow without a JIT.
  const shootsByDate = groupBy(Object.values(state.shoots), (shoot) => shoot.date);
  return [...shootsByDate.keys()]
    .sort()
    .flatMap((date) => shootsByDate.get(date).sort(compareShootsAndIds))
    .map((shoot) => joinShoot(state, shoot))
    .filter(Boolean);
}

/** Returns the rows of `state`, which differs from `previousState` by `changedEntries`. */
export function updateShootRows(previousState, state, changedEntries) {
  let rows = null;
  for (const shootId of listAffectedShootIds(state, changedEntries)) {
    const previousRow = findShootRow(previousState, shootId);
    const row = joinShoot(state, state.shoots[shootId]);
    if (shallow(row, previousRow)) {
      continue;
    }
    rows ??= previousState.shootRows.slice();
    if (previousRow) {
      rows.splice(findRowIndex(rows, previousRow.shoot), 1);
    }
    if (row) {
      rows.splice(findRowIndex(rows, row.shoot), 0, row);
    }
  }
  return rows ?? previousState.shootRows;
}
