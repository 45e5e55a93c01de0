import { z } from 'zod';

import { MAX_MEAL_COUNT } from '../../domain/limits';
import { validateShootTimes } from '../../domain/shoots/shootValidation';
import { i18n } from '../../i18n';

const mealBreakSchema = z.object({
  start: z.string(),
  end: z.string().nullable(),
  isPaid: z.boolean(),
});

/** Validates the values of `ShootTimeFields`. Daylight saving makes them depend on date and zone. */
export const shootTimesSchema = z
  .object({
    date: z.string(),
    timeZone: z.string(),
    callTime: z.string(),
    wrapTime: z.string().nullable(),
    wrapsNextDay: z.boolean(),
    mealBreaks: z.array(mealBreakSchema),
  })
  .superRefine((times, context) => {
    for (const { path, code } of validateShootTimes(times)) {
      const message = i18n.t(`shoots.errors.${code}`, { maxMealCount: MAX_MEAL_COUNT });
      context.addIssue({ code: 'custom', path, message });
    }
  })
  .transform((times) => ({
    ...times,
    wrapsNextDay: times.wrapsNextDay && times.wrapTime !== null,
  }));
