import { partitionMeals } from './actualTimes';
import { LONG_DAY_MINUTES } from './payClock';
import { addDays, getTimestamp, MS_PER_MINUTE } from '../dates';
import { requiresTimes } from '../pay/contracts';
import { getNextPenaltyMinute } from '../pay/mealPenalties';
import { getCallTimestamp, getElapsedMinute, resolveShootTimes } from '../times/shootTimes';
import { validateShootTimes } from '../times/timeValidation';

export const MEAL_REMINDER_LEAD_MINUTES = 10;
export const EVENING_REMINDER_TIME = '19:00';

/** The profile field that enables each type of reminder. */
export const REMINDER_FIELDS = {
  evening: 'isEveningReminderEnabled',
  onSet: 'isOnSetNotificationEnabled',
  meal: 'isMealReminderEnabled',
  wrap: 'isWrapReminderEnabled',
};

// Limits reminders to 40, so that overdue alerts also fit in the device's notification limit.
const MAX_REMINDER_DAY_COUNT = 10;
const REMINDER_ID_PATTERN = /^reminder_[a-zA-Z]+_(.+)$/;

export function buildReminderId(type, shootId) {
  return `reminder_${type}_${shootId}`;
}

/** Returns the number of meals that are not planned, including one in progress. */
export function countActualMeals(shoot) {
  return shoot.mealBreaks.filter((mealBreak) => !mealBreak.isPlanned).length;
}

/** Returns the mealBreak that is in progress at `timestamp`, or null. */
function findCurrentMealBreak(shoot, timestamp) {
  return partitionMeals(shoot, getElapsedMinute(shoot, timestamp)).currentMeal?.mealBreak ?? null;
}

/** Returns the shoot id in a reminder's notification id, or null for another notification. */
export function findReminderShootId(notificationId) {
  return REMINDER_ID_PATTERN.exec(notificationId)?.[1] ?? null;
}

function findEveningTimestamp(shoot, timeZone) {
  const timestamp = getTimestamp(addDays(shoot.date, -1), EVENING_REMINDER_TIME, timeZone);
  // Returns null if the call precedes the device's evening, as it can in a zone far to the east.
  return shoot.callTime === null || timestamp < getCallTimestamp(shoot) ? timestamp : null;
}

function findMealTimestamp(shoot) {
  const meals = resolveShootTimes(shoot)
    .meals.filter(({ mealBreak }) => !mealBreak.isPlanned)
    .map((meal) => ({ ...meal, isGrace: meal.mealBreak.isGrace }));
  if (meals.some(({ mealBreak }) => mealBreak.end === null)) {
    return null;
  }
  const penaltyMinute = getNextPenaltyMinute(shoot, { meals }, meals.at(-1)?.endMinute ?? 0);
  return penaltyMinute === null
    ? null
    : getCallTimestamp(shoot) + (penaltyMinute - MEAL_REMINDER_LEAD_MINUTES) * MS_PER_MINUTE;
}

function getTimestampsByType(shoot, timeZone) {
  const isTimed = shoot.callTime !== null && requiresTimes(shoot);
  const hasClock = shoot.callTime !== null && validateShootTimes(shoot).length === 0;
  return {
    evening: findEveningTimestamp(shoot, timeZone),
    onSet: hasClock ? getCallTimestamp(shoot) : null,
    meal: isTimed ? findMealTimestamp(shoot) : null,
    wrap: isTimed ? getCallTimestamp(shoot) + LONG_DAY_MINUTES * MS_PER_MINUTE : null,
  };
}

/**
 * Returns the enabled, future reminders of the first `MAX_REMINDER_DAY_COUNT` of `upcomingDays`.
 * The 'onSet' notification is shown from call until wrap, so it is also returned after its time.
 * @param {{ now: number, timeZone: string }} options `timeZone` is the device's zone.
 * @returns {{ id: string, timestamp: number, type: 'evening' | 'onSet' | 'meal' | 'wrap',
 *   day: object, currentMealBreak: ?object }[]}
 */
export function planReminders(upcomingDays, profile, { now, timeZone }) {
  return upcomingDays
    .filter(({ shoot }) => shoot.workType !== 'idle')
    .slice(0, MAX_REMINDER_DAY_COUNT)
    .flatMap((day) =>
      Object.entries(getTimestampsByType(day.shoot, timeZone))
        .filter(([type]) => profile[REMINDER_FIELDS[type]])
        .filter(([type, timestamp]) => timestamp !== null && (timestamp > now || type === 'onSet'))
        .map(([type, timestamp]) => ({
          id: buildReminderId(type, day.shoot.id),
          timestamp,
          type,
          day,
          currentMealBreak:
            type === 'evening' ? null : findCurrentMealBreak(day.shoot, Math.max(timestamp, now)),
        })),
    );
}
