import { z } from 'zod';

import { zShoot } from '../../api/schemas';
import { MAX_MEAL_COUNT } from '../../domain/limits';
import { validateShootTimes } from '../../domain/times/timeValidation';
import { i18n } from '../../i18n';

/** Returns the message for a `code` of `validateShootTimes`. */
export function describeTimeError(code) {
  return i18n.t(`times.errors.${code}`, { maxMealCount: MAX_MEAL_COUNT });
}

function createMinutesSchema(recordSchema) {
  return z.custom(
    (minutes) => recordSchema.safeParse(minutes).success,
    i18n.t('times.errors.invalid_minutes', { maxMinutes: recordSchema.maxValue }),
  );
}

/** Validates the values of `ShootTimeFields`. Daylight saving makes them depend on date and zone. */
export const shootTimesSchema = zShoot
  .pick({
    timeZone: true,
    callTime: true,
    isCallSecondOccurrence: true,
    wrapTime: true,
    isWrapSecondOccurrence: true,
    wrapsNextDay: true,
    isWrapPlanned: true,
  })
  .extend({
    date: z.string(),
    mealBreaks: z.array(zShoot.shape.mealBreaks.element),
    travelMinutes: createMinutesSchema(zShoot.shape.travelMinutes),
    changeOutMinutes: createMinutesSchema(zShoot.shape.changeOutMinutes),
  })
  .superRefine((times, context) => {
    for (const { path, code } of validateShootTimes(times)) {
      context.addIssue({ code: 'custom', path, message: describeTimeError(code) });
    }
  })
  .transform((times) => ({
    ...times,
    wrapsNextDay: times.wrapsNextDay && times.wrapTime !== null,
  }));
