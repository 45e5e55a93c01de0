import { addDays } from '../dates';
import { involvesWork } from '../pay/cancellation';
import { pickJobTerms } from '../shoots/payTerms';
import { findTermsShoot } from '../shoots/shootDefaults';
import { pickLocation } from '../shoots/shootLocation';
import { getCallTimestamp, getWrapTimestamp } from '../times/shootTimes';

/** Returns the production's booked or held shoot on `date`, or null. */
export function findShootOnDate(productionShoots, date) {
  return productionShoots.find((shoot) => shoot.date === date && involvesWork(shoot)) ?? null;
}

/**
 * Returns the dates whose call the actor can set after wrapping `shoot`: the following date, and
 * the production's next day if that is later. It omits dates before `today`.
 * @param {object[]} productionShoots Latest first.
 */
export function listNextCallDates(shoot, productionShoots, today) {
  const followingDate = addDays(shoot.date, 1);
  const nextShoot = productionShoots.findLast(
    (other) => other.date > shoot.date && involvesWork(other),
  );
  const dates = new Set([followingDate, nextShoot?.date ?? followingDate]);
  return followingDate < today ? [] : [...dates];
}

/** Returns `date`, or the day after it if `callTime` on `date` does not follow the wrap of `shoot`. */
export function resolveNextCallDate(shoot, date, callTime) {
  const callTimestamp = getCallTimestamp({ date, callTime, timeZone: shoot.timeZone });
  return callTimestamp > getWrapTimestamp(shoot) ? date : addDays(date, 1);
}

/** Returns the terms and location of a day that follows `shoot`. A fitting's terms are a last resort. */
export function pickNextDayFields(shoot, productionShoots) {
  const template = shoot.workType === 'shoot' ? shoot : (findTermsShoot(productionShoots) ?? shoot);
  return { ...pickJobTerms(template), ...pickLocation(template) };
}
