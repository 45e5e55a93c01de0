import * as fastCheck from 'fast-check';

import {
  endMeal,
  recordCheckIn,
  startMeal,
  wrapShoot,
} from '../../../src/domain/clock/clockTransitions';
import { getPayClock } from '../../../src/domain/clock/payClock';
import { MS_PER_MINUTE } from '../../../src/domain/dates';
import { calculatePay } from '../../../src/domain/pay/calculatePay';
import { getCallTimestamp } from '../../../src/domain/times/shootTimes';
import { bookingArbitrary, PROPERTY_OPTIONS } from '../support';

const tapArbitrary = fastCheck.record({
  transition: fastCheck.constantFrom(recordCheckIn, startMeal, endMeal),
  delayMinutes: fastCheck.nat(200),
});

/** A shoot after up to six taps, and a later timestamp. No booked time is in the skipped hour. */
const stateArbitrary = fastCheck
  .tuple(
    bookingArbitrary.filter(({ callTime, mealBreaks }) => {
      const clockTimes = [callTime, ...mealBreaks.flatMap(({ start, end }) => [start, end])];
      return !clockTimes.some((clockTime) => clockTime.startsWith('02:'));
    }),
    fastCheck.array(tapArbitrary, { maxLength: 6 }),
  )
  .map(([booking, taps]) => {
    let shoot = booking;
    let now = getCallTimestamp(booking);
    for (const { transition, delayMinutes } of taps) {
      shoot = transition(shoot, now).shoot ?? shoot;
      now += delayMinutes * MS_PER_MINUTE;
    }
    return { shoot, now: now + MS_PER_MINUTE };
  });

describe('getPayClock after any sequence of transitions', () => {
  test('returns the pay of a wrap at the same minute', () => {
    const property = fastCheck.property(stateArbitrary, ({ shoot, now }) => {
      const result = wrapShoot(shoot, now);

      expect(result.errorCode).toBeUndefined();
      expect(getPayClock({ shoot }, now).pay).toMatchObject(calculatePay(result.shoot));
    });

    fastCheck.assert(property, PROPERTY_OPTIONS);
  });

  test('never returns less pay for a later time', () => {
    const property = fastCheck.property(
      stateArbitrary,
      fastCheck.nat(120),
      ({ shoot, now }, delayMinutes) => {
        const laterPay = getPayClock({ shoot }, now + delayMinutes * MS_PER_MINUTE).pay;

        expect(laterPay.grossCents).toBeGreaterThanOrEqual(
          getPayClock({ shoot }, now).pay.grossCents,
        );
      },
    );

    fastCheck.assert(property, PROPERTY_OPTIONS);
  });
});
