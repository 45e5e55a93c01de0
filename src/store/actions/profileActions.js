import { calculateZoneFields, listStudioZones } from '../../domain/zone/studioZone';
import { selectShootPayments } from '../selectors';

function updateUnpaidZoneFields(transaction, customStudioZones) {
  const { state } = transaction;
  for (const shoot of Object.values(state.shoots)) {
    if (shoot.lat !== null && selectShootPayments(state, shoot.id).length === 0) {
      const zones = listStudioZones(state.rates, shoot.contractType, customStudioZones);
      transaction.updateRecord('shoots', shoot.id, calculateZoneFields(shoot, zones));
    }
  }
}

/** Changes the profile and returns it. Paid days keep their distance when the zones change. */
export function updateProfile(transaction, changes) {
  const profile = transaction.updateRecord('profiles', transaction.state.userId, changes);
  if (changes.customStudioZones) {
    updateUnpaidZoneFields(transaction, profile.customStudioZones);
  }
  return profile;
}
