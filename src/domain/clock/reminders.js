import { LONG_DAY_MINUTES } from './payClock';
import { addDays, getTimestamp, MS_PER_MINUTE } from '../dates';
import { requiresTimes } from '../pay/contracts';
import { getNextPenaltyMinute } from '../pay/mealPenalties';
import { getCallTimestamp, resolveShootTimes } from '../times/shootTimes';

export const MEAL_REMINDER_LEAD_MINUTES = 10;
export const EVENING_REMINDER_TIME = '19:00';

/** The profile field that enables each type of reminder. */
export const REMINDER_FIELDS = {
  evening: 'isEveningReminderEnabled',
  meal: 'isMealReminderEnabled',
  wrap: 'isWrapReminderEnabled',
};

// Limits reminders to 30, so that overdue alerts also fit in the device's notification limit.
const MAX_REMINDER_DAY_COUNT = 10;
const REMINDER_ID_PATTERN = /^reminder_[a-z]+_(.+)$/;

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
  return {
    evening: findEveningTimestamp(shoot, timeZone),
    meal: isTimed ? findMealTimestamp(shoot) : null,
    wrap: isTimed ? getCallTimestamp(shoot) + LONG_DAY_MINUTES * MS_PER_MINUTE : null,
  };
}

/**
 * Returns the enabled, future reminders of the first `MAX_REMINDER_DAY_COUNT` of `upcomingDays`.
 * @param {{ now: number, timeZone: string }} options `timeZone` is the device's zone.
 * @returns {{ id: string, timestamp: number, type: 'evening' | 'meal' | 'wrap', day: object }[]}
 */
export function planReminders(upcomingDays, profile, { now, timeZone }) {
  return upcomingDays
    .filter(({ shoot }) => shoot.workType !== 'idle')
    .slice(0, MAX_REMINDER_DAY_COUNT)
    .flatMap((day) =>
      Object.entries(getTimestampsByType(day.shoot, timeZone))
        .filter(([type]) => profile[REMINDER_FIELDS[type]])
        .filter(([, timestamp]) => timestamp !== null && timestamp > now)
        .map(([type, timestamp]) => ({
          id: `reminder_${type}_${day.shoot.id}`,
          timestamp,
          type,
          day,
        })),
    );
}
