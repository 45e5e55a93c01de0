import * as fastCheck from 'fast-check';

import { addClockMinutes } from '../../src/domain/dates';
import { validateShootTimes } from '../../src/domain/times/timeValidation';
import { buildAdjustment, buildMealBreak, buildShoot } from '../support/factories';

export const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 300 };

export const clockMinuteArbitrary = fastCheck.noBias(fastCheck.integer({ min: 1, max: 1440 }));

export function hasValidTimes(shoot) {
  return validateShootTimes(shoot).length === 0;
}

function buildMealBreaks(callTime, meals) {
  let previousEnd = callTime;
  return meals.map(({ gapMinutes, minutes, isPaid }) => {
    const start = addClockMinutes(previousEnd, gapMinutes);
    previousEnd = addClockMinutes(start, minutes);
    return buildMealBreak(start, previousEnd, { isPaid });
  });
}

const mealArbitrary = fastCheck.record({
  gapMinutes: fastCheck.nat(450),
  minutes: fastCheck.integer({ min: 1, max: 100 }),
  isPaid: fastCheck.boolean(),
});

const adjustmentArbitrary = fastCheck
  .record({ amountCents: fastCheck.nat(50000), isBaseRateAdjustment: fastCheck.boolean() })
  .map(buildAdjustment);

/** Valid shoots with no wrap time. Four of the five dates touch a daylight-saving transition. */
export const bookingArbitrary = fastCheck
  .record({
    contractType: fastCheck.constantFrom('standard', 'sag_aftra', 'sag_aftra_new_york'),
    roleType: fastCheck.constantFrom('principal', 'background', 'stand_in', 'stunt'),
    date: fastCheck.constantFrom(
      '2027-01-12',
      '2027-03-13',
      '2027-03-14',
      '2027-11-06',
      '2027-11-07',
    ),
    callTime: clockMinuteArbitrary.map((minutes) => addClockMinutes('00:00', minutes)),
    meals: fastCheck.array(mealArbitrary, { maxLength: 3 }),
    rateCents: fastCheck.integer({ min: 1, max: 500000 }),
    rateUnit: fastCheck.constantFrom('daily', 'hourly'),
    dayType: fastCheck.constantFrom('regular', 'sixth_day', 'seventh_day', 'holiday'),
    isForcedCall: fastCheck.boolean(),
    fittingMinutes: fastCheck.nat(240),
    adjustments: fastCheck.array(adjustmentArbitrary, { maxLength: 1 }),
  })
  .map(({ meals, ...fields }) =>
    buildShoot({ ...fields, mealBreaks: buildMealBreaks(fields.callTime, meals) }),
  )
  .filter(hasValidTimes);
