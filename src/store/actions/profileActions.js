import { selectCustomZones } from '../selectors';
import { measureUnpaidShoots } from './zoneActions';
import { pickChangedFields } from '../../domain/collections';

/** Changes the profile and returns it. Paid days keep their distance when the zones change. */
export function updateProfile(transaction, changes) {
  const profile = transaction.updateRecord('profiles', transaction.state.userId, changes);
  if (changes.customStudioZones) {
    const pinnedShoots = Object.values(transaction.state.shoots).filter(({ lat }) => lat !== null);
    measureUnpaidShoots(
      transaction,
      pinnedShoots.map(({ id }) => id),
    );
  }
  return profile;
}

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
