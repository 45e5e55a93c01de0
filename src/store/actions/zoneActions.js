import { calculateZoneFields, listStudioZones } from '../../domain/zone/studioZone';
import { selectCustomZones, selectShootPayments } from '../selectors';
import { saveShoot } from './shootActions';
import { prepareFormEdit } from '../formEdits';

function measureShoots(transaction, shootIds) {
  const { state } = transaction;
  for (const id of shootIds) {
    const shoot = transaction.requireRecord('shoots', id);
    const zones = listStudioZones(state.rates, shoot.contractType, selectCustomZones(state));
    transaction.updateRecord('shoots', id, calculateZoneFields(shoot, zones));
  }
}

/** Measures a shoot's pin against the current zones, whether or not its day is paid. */
export function measureShootDistance(transaction, id) {
  measureShoots(transaction, [id]);
}

/** Measures those of `shootIds` that have no payment. A paid shoot keeps its stored distance. */
export function measureUnpaidShoots(transaction, shootIds) {
  const { state } = transaction;
  const unpaidIds = shootIds.filter((id) => selectShootPayments(state, id).length === 0);
  measureShoots(transaction, unpaidIds);
}

/** Saves a FormEdit of a shoot's coordinates and returns the shoot. */
export function savePin(transaction, edit) {
  return saveShoot(transaction, prepareFormEdit(transaction, edit));
}

/** Restores the coordinates, distance and time zone of `previousShoot`. */
export function restorePin(transaction, previousShoot) {
  const { id, lat, lng, inZone, milesOutside, timeZone } = previousShoot;
  transaction.updateRecord('shoots', id, { lat, lng, inZone, milesOutside, timeZone });
  // The zones can have changed since the move.
  measureUnpaidShoots(transaction, [id]);
}
