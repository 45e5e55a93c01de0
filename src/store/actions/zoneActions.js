import { calculateZoneFields, listStudioZones } from '../../domain/zone/studioZone';
import { selectShootPayments } from '../selectors';
import { saveShoot } from './shootActions';
import { prepareFormEdit } from '../formEdits';

/** Measures a shoot's pin against the current zones, whether or not its day is paid. */
export function measureShootDistance(transaction, id) {
  const { state } = transaction;
  const shoot = transaction.requireRecord('shoots', id);
  const { customStudioZones } = transaction.requireRecord('profiles', state.userId);
  const zones = listStudioZones(state.rates, shoot.contractType, customStudioZones);
  transaction.updateRecord('shoots', id, calculateZoneFields(shoot, zones));
}

/** Like `measureShootDistance`, except that a paid shoot keeps its stored distance. */
export function measureUnpaidShoot(transaction, id) {
  if (selectShootPayments(transaction.state, id).length === 0) {
    measureShootDistance(transaction, id);
  }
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
  measureUnpaidShoot(transaction, id);
}
