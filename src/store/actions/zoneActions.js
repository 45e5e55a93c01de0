import { updateProfile } from './profileActions';
import { pickChangedFields } from '../../domain/collections';
import { calculateZoneFields, listStudioZones } from '../../domain/zone/studioZone';
import { selectCustomZones, selectProfile, selectShootPayments } from '../selectors';
import { saveShoot } from './shootActions';
import { prepareFormEdit } from '../formEdits';

/**
 * Adds a custom zone, or saves the `fields` that differ from `initialZone`.
 * @param {?object} initialZone The version that the form opened with; null for a new zone.
 */
export function saveCustomZone(transaction, fields, initialZone = null) {
  const zones = selectCustomZones(transaction.state);
  const savedZone = zones.find(({ id }) => id === initialZone?.id);
  const updateZone = (zone) =>
    zone === savedZone ? { ...zone, ...pickChangedFields(fields, initialZone) } : zone;
  updateProfile(transaction, {
    customStudioZones: savedZone
      ? zones.map(updateZone)
      : [...zones, { ...fields, id: transaction.createId() }],
  });
}

export function deleteCustomZone(transaction, id) {
  const zones = selectCustomZones(transaction.state);
  updateProfile(transaction, { customStudioZones: zones.filter((zone) => zone.id !== id) });
}

/** Measures a shoot's pin against the current zones, whether or not its day is paid. */
export function measureShootDistance(transaction, id) {
  const { state } = transaction;
  const shoot = transaction.requireRecord('shoots', id);
  const { customStudioZones } = selectProfile(state);
  const zones = listStudioZones(state.rates, shoot.contractType, customStudioZones);
  transaction.updateRecord('shoots', id, calculateZoneFields(shoot, zones));
}

/** Saves a FormEdit of a shoot's coordinates and returns the shoot. */
export function savePin(transaction, edit) {
  return saveShoot(transaction, prepareFormEdit(transaction, edit));
}

/** Reverts a moved pin to that of `previousShoot`, with the fields that the move changed. */
export function restorePin(transaction, previousShoot) {
  const { id, lat, lng, inZone, milesOutside, timeZone } = previousShoot;
  transaction.updateRecord('shoots', id, { lat, lng, inZone, milesOutside, timeZone });
  // The zones can have changed since the move, and only a paid day keeps its distance then.
  if (selectShootPayments(transaction.state, id).length === 0) {
    measureShootDistance(transaction, id);
  }
}
