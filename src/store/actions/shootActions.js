import { saveProduction } from './saveProduction';
import { resolvePayRules } from '../../domain/pay/payRules';
import { recalculatePaycheck } from '../../domain/payments/paycheck';
import { isPaid } from '../../domain/payments/paycheckStatus';
import { OPTIONAL_SHOOT_FIELDS } from '../../domain/shoots/shootDefaults';
import { validateShootTimes } from '../../domain/shoots/shootValidation';
import { calculateZoneFields, listStudioZones } from '../../domain/zone/studioZone';
import {
  selectDelayDays,
  selectShootFollowUps,
  selectShootAttachments,
  selectShootWardrobeItems,
} from '../selectors';

const ZONE_INPUT_FIELDS = ['lat', 'lng', 'contractType'];

function assertValidTimes(shoot) {
  const [error] = validateShootTimes(shoot);
  if (error) {
    throw new RangeError(`Shoot field ${error.path.join('.')} is invalid: ${error.code}`);
  }
}

function resolveZoneFields(transaction, { shoot, savedShoot, payment }) {
  // Paid work keeps the distance that it was paid for when the zones change.
  if (isPaid(payment) && ZONE_INPUT_FIELDS.every((field) => shoot[field] === savedShoot[field])) {
    return { inZone: savedShoot.inZone, milesOutside: savedShoot.milesOutside };
  }
  const { rates, userId } = transaction.state;
  const { customStudioZone } = transaction.requireRecord('profiles', userId);
  return calculateZoneFields(shoot, listStudioZones(rates, shoot.contractType, customStudioZone));
}

/**
 * Creates a shoot, or merges `fields` into the one with `fields.id`, and returns it. It derives
 * `payRules`, `inZone` and `milesOutside`, and recalculates the shoot's unpaid paycheck.
 * @param {object} fields Shoot fields with either `productionId` or, from a form,
 *   `production: { id?, title, year?, studio?, externalId?, payrollCompany? }`.
 */
export function saveShoot(transaction, { production: productionFields, ...fields }) {
  const savedShoot = transaction.getRecord('shoots', fields.id);
  const payment = savedShoot && transaction.getRecord('paycheckPayments', fields.id);
  const paycheck = savedShoot && transaction.getRecord('paychecks', fields.id);
  const draft = { ...OPTIONAL_SHOOT_FIELDS, ...savedShoot, ...fields };
  assertValidTimes(draft);

  const production = productionFields
    ? saveProduction(transaction, productionFields, savedShoot)
    : transaction.requireRecord('productions', draft.productionId);
  const shoot = transaction.saveRecord('shoots', {
    ...draft,
    ...resolveZoneFields(transaction, { shoot: draft, savedShoot, payment }),
    productionId: production.id,
    payRules: resolvePayRules(transaction.state.rates, draft, savedShoot),
  });
  if (paycheck) {
    // The delay reads every paid check, and only a new date or production needs it.
    const needsDelay = shoot.date !== savedShoot.date || production.id !== savedShoot.productionId;
    const delayDays = needsDelay ? selectDelayDays(transaction.state, production) : undefined;
    transaction.saveRecord(
      'paychecks',
      recalculatePaycheck(paycheck, { shoot, savedShoot, payment, delayDays }),
    );
  }
  return shoot;
}

/** Changes fields of a live shoot, with everything that `saveShoot` derives from them. */
export function updateShoot(transaction, id, changes) {
  transaction.requireRecord('shoots', id);
  return saveShoot(transaction, { ...changes, id });
}

/** Deletes a shoot and its children. Its attachments are unlinked and stay in Files. */
export function deleteShoot(transaction, id) {
  const { state, deleteRecord, updateRecord } = transaction;
  deleteRecord('shoots', id);
  deleteRecord('paychecks', id);
  deleteRecord('paycheckPayments', id);
  selectShootFollowUps(state, id).forEach((followUp) => deleteRecord('followUps', followUp.id));
  selectShootWardrobeItems(state, id).forEach((item) => deleteRecord('wardrobeItems', item.id));
  transaction.stageDerivedChanges(() => {
    for (const attachment of selectShootAttachments(state, id)) {
      updateRecord('attachments', attachment.id, { shootId: null });
    }
  });
}
