import isEqual from 'lodash.isequal';

import { pickChangedFields } from '../collections';
import { isNearOffsetChange } from '../dates';
import { normalizeText } from '../text';
import { isRateAllowed, pickRate, pickRules } from './payTerms';
import { pickLocation } from './shootLocation';
import { validateShootTimes } from '../times/timeValidation';

const LOCATION_PICKERS = [
  pickLocation,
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

/**
 * Returns the `changes` for a new `callTime` or `wrapTime`: a wrap before the call is on the next
 * day. `needsConfirmation` is true if the times are invalid, or if a UTC offset change near the
 * date can make a clock time ambiguous.
 */
export function planTimeEdit(shoot, time) {
  const { callTime, wrapTime } = { ...shoot, ...time };
  const wrapsNextDay = callTime !== null && wrapTime !== null && wrapTime < callTime;
  const changes = { ...time, wrapsNextDay };
  const needsConfirmation =
    validateShootTimes({ ...shoot, ...changes }).length > 0 ||
    isNearOffsetChange(shoot.date, shoot.timeZone);
  return { changes, needsConfirmation };
}

/**
 * Returns how `changes` to `savedShoot` can affect its production and the production's other shoots.
 * `needsTitleScope` is true if a new title could either rename the production or move this shoot.
 * @param {object} context.production The form's production fields.
 * @param {object} context.initialProduction The production when the form opened.
 */
export function planShootEdit(savedShoot, changes, context) {
  const { production, initialProduction, productionShoots } = context;
  const edit = { shoot: { ...savedShoot, ...changes }, savedShoot };
  const hasNewTitle = normalizeText(production.title) !== normalizeText(initialProduction.title);
  return {
    productionChanges: hasNewTitle ? production : pickChangedFields(production, initialProduction),
    needsTitleScope: hasNewTitle && productionShoots.length > 1,
    changedTerms: Object.keys(PICKERS_BY_TERM).filter((term) =>
      hasFields(getTermChanges(term, edit)),
    ),
    laterDayChanges: listLaterDayChanges(edit, productionShoots),
  };
}
