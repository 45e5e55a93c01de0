import isEqual from 'lodash.isequal';

import { isRateAllowed, pickRate, pickRules } from './payTerms';
import { pickChangedFields } from '../collections';

const LOCATION_PICKERS = [
  ({ locationLabel, lat, lng }) => ({ locationLabel, lat, lng }),
  ({ workState }) => ({ workState }),
  ({ timeZone }) => ({ timeZone }),
];

/** Each picker returns a group of fields. If one field changes, the whole group is copied. */
const PICKERS_BY_TERM = { rate: [pickRate], rules: [pickRules], location: LOCATION_PICKERS };

function hasFields(fields) {
  return Object.keys(fields).length > 0;
}

function getTermChanges(term, { shoot, savedShoot }) {
  const changedGroups = PICKERS_BY_TERM[term]
    .filter((pickFields) => !isEqual(pickFields(shoot), pickFields(savedShoot)))
    .map((pickFields) => pickFields(shoot));
  return Object.assign({}, ...changedGroups);
}

/** Returns which of 'rate', 'rules' and 'location' differ between `shoot` and `savedShoot`. */
export function listChangedTerms(edit) {
  return Object.keys(PICKERS_BY_TERM).filter((term) => hasFields(getTermChanges(term, edit)));
}

/** Returns true if both shoots have the same role, and both or neither have a flat rate. */
function sharesRate(laterShoot, savedShoot) {
  return (
    laterShoot.roleType === savedShoot.roleType &&
    (laterShoot.rateUnit === 'flat') === (savedShoot.rateUnit === 'flat')
  );
}

function getPayChanges(laterShoot, edit) {
  const ruleChanges = getTermChanges('rules', edit);
  // If the changed rate or rules alone give a disallowed combination, both are copied.
  const candidates = sharesRate(laterShoot, edit.savedShoot)
    ? [
        { ...getTermChanges('rate', edit), ...ruleChanges },
        { ...pickRate(edit.shoot), ...pickRules(edit.shoot) },
      ]
    : [ruleChanges];
  return candidates.find((changes) => {
    const changedShoot = { ...laterShoot, ...changes };
    return isRateAllowed(changedShoot, changedShoot);
  });
}

/**
 * Returns `{ id, changes }` for each later day of the production that an edit's new rate, rules or
 * location would change.
 * @param {{ shoot: object, savedShoot: object }} edit The day after and before the edit.
 */
export function listLaterDayChanges(edit, productionShoots) {
  const { shoot } = edit;
  return productionShoots
    .filter(({ id, date, isCanceled }) => id !== shoot.id && date > shoot.date && !isCanceled)
    .map((laterShoot) => {
      const fields = { ...getPayChanges(laterShoot, edit), ...getTermChanges('location', edit) };
      return { id: laterShoot.id, changes: pickChangedFields(fields, laterShoot) };
    })
    .filter(({ changes }) => hasFields(changes));
}
