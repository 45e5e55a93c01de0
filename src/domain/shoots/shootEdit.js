import { listChangedTerms, listLaterDayChanges } from './laterDays';
import { pickChangedFields } from '../collections';
import { isNearOffsetChange } from '../dates';
import { normalizeText } from '../text';
import { validateShootTimes } from '../times/timeValidation';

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
    changedTerms: listChangedTerms(edit),
    laterDayChanges: listLaterDayChanges(edit, productionShoots),
  };
}
