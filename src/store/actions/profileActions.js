import isEqual from 'lodash.isequal';

import { updateShoot } from './shootActions';
import { applyTaxRate } from '../../domain/payments/paycheck';
import { isPaid } from '../../domain/payments/paycheckStatus';
import { selectProfile, selectDays } from '../selectors';

/** Changes the profile and returns it. A new tax rate or custom zone updates unpaid work only. */
export function updateProfile(transaction, changes) {
  const previous = selectProfile(transaction.state);
  const profile = transaction.updateRecord('profiles', previous.id, changes);
  const hasTaxRateChanged = profile.taxRatePct !== previous.taxRatePct;
  const hasZoneChanged = !isEqual(profile.customStudioZone, previous.customStudioZone);

  const unpaidRows = selectDays(transaction.state).filter((row) => !isPaid(row.payment));
  transaction.stageDerivedChanges(() => {
    for (const { shoot, paycheck } of unpaidRows) {
      if (hasTaxRateChanged && paycheck) {
        transaction.saveRecord('paychecks', applyTaxRate(paycheck, profile.taxRatePct));
      }
      if (hasZoneChanged && shoot.lat !== null) {
        updateShoot(transaction, shoot.id, {});
      }
    }
  });
  return profile;
}
