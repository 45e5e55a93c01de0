// `message` is a result of `parseBookingMessage`, with the message itself as `text`.
import { appendMessageToNotes } from './booking';
import { hasJobFee } from './jobFee';
import { getMessageContractType, getMessageRate } from './messageTerms';
import { isRateAllowed, pickJobTerms } from './payTerms';
import { planTimeEdit } from './shootEdit';
import { NO_PIN, pickLocation } from './shootLocation';
import { pickChangedFields } from '../collections';
import { addDays } from '../dates';
import { normalizeText } from '../text';
import { hasActualWrap } from '../times/plannedTimes';
import { validateShootTimes } from '../times/timeValidation';

/** Returns the Days that the message is about, or none if it could mean several productions. */
function findBookedDays(message, days, today) {
  const { title, dates, callTime, isTentative } = message;
  const isNextCall = (shoot) =>
    callTime !== null && [today, addDays(today, 1)].includes(shoot.date) && !hasActualWrap(shoot);
  const matches = days
    .filter(({ shoot }) => (dates.length > 0 ? dates.includes(shoot.date) : isNextCall(shoot)))
    .filter(({ shoot }) => !shoot.isCanceled && shoot.workType !== 'fitting')
    .filter(
      ({ production }) =>
        title === null || normalizeText(production.title) === normalizeText(title),
    );
  const countDistinct = (name) => new Set(matches.map(({ shoot }) => shoot[name])).size;
  const isAmbiguous =
    countDistinct('productionId') > 1 ||
    (dates.length === 0 && matches.length > 1) ||
    // An availability check without a title is for other work.
    (title === null && isTentative === true);
  return isAmbiguous ? [] : matches;
}

function getTermChanges(message, shoot, rates) {
  const rate = getMessageRate(message);
  // A flat fee for several days can be for each or for all, which only the editor asks.
  if (rate?.rateUnit === 'flat' && (message.dates.length > 1 || hasJobFee(shoot))) {
    return {};
  }
  // A role changes only with its rate, or the day would keep the rate of the old role.
  const fields = rate ? { ...rate, roleType: message.roleType ?? shoot.roleType } : {};
  if (message.isUnion === null && Object.keys(pickChangedFields(fields, shoot)).length === 0) {
    return {};
  }
  const contractType = getMessageContractType(message, { ...shoot, ...fields }, rates);
  const changedShoot = { ...shoot, ...fields, contractType };
  return isRateAllowed(changedShoot, changedShoot) ? { ...fields, contractType } : {};
}

function getAddressChanges({ address }, { locationLabel }) {
  const isKnown = address === null || normalizeText(locationLabel).includes(normalizeText(address));
  return isKnown ? {} : { locationLabel: address, ...(locationLabel !== '' && NO_PIN) };
}

function getDayChanges(message, shoot, rates) {
  const hasNewCall =
    message.callTime !== null &&
    message.callTime !== shoot.callTime &&
    shoot.date === (message.dates[0] ?? shoot.date);
  const fields = {
    ...(hasNewCall && planTimeEdit(shoot, { callTime: message.callTime }).changes),
    ...getTermChanges(message, shoot, rates),
    ...getAddressChanges(message, shoot),
    ...(message.isTentative !== true && { isTentative: false }),
    notes: appendMessageToNotes(shoot.notes, message.text).notes,
  };
  return pickChangedFields(fields, shoot);
}

function buildAddedShoot(message, template, date) {
  return {
    ...pickJobTerms(template),
    ...pickLocation(template),
    date,
    callTime: date === message.dates[0] ? message.callTime : null,
    isTentative: message.isTentative === true,
    notes: appendMessageToNotes('', message.text).notes,
  };
}

/**
 * Returns how a message changes the days that are already booked, or null if it is about none.
 * @param {object[]} context.days Every Day, in ascending order.
 * @returns {?{ production: object, updates: { shoot: object, changes: object }[],
 *   addedShoots: object[], hasInvalidTimes: boolean }} `addedShoots` are the message's other dates.
 *   `hasInvalidTimes` is true if the new call contradicts the day's meals or wrap.
 */
export function planBookingUpdate(message, { days, rates, today }) {
  const bookedDays = findBookedDays(message, days, today);
  if (bookedDays.length === 0) {
    return null;
  }
  const updates = bookedDays.map(({ shoot }) => ({
    shoot,
    changes: getDayChanges(message, shoot, rates),
  }));
  const template = { ...updates[0].shoot, ...updates[0].changes };
  return {
    production: bookedDays[0].production,
    updates,
    addedShoots: message.dates
      .filter((date) => !updates.some(({ shoot }) => shoot.date === date))
      .map((date) => buildAddedShoot(message, template, date)),
    hasInvalidTimes: updates.some(
      ({ shoot, changes }) =>
        'callTime' in changes && validateShootTimes({ ...shoot, ...changes }).length > 0,
    ),
  };
}
