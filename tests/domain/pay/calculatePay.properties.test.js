import * as fastCheck from 'fast-check';

import { zPayLine } from '../../../src/api/schemas';
import { wrapAtMinute } from '../../../src/domain/clock/currentMinute';
import { calculatePay } from '../../../src/domain/pay/calculatePay';
import { getShootTimestamp, getWrapClockMinute } from '../../../src/domain/shoots/shootTimes';
import {
  bookingArbitrary,
  clockMinuteArbitrary,
  hasValidTimes,
  PROPERTY_OPTIONS,
} from '../support';

const payArbitrary = fastCheck
  .tuple(bookingArbitrary, clockMinuteArbitrary)
  .map(([booking, wrapMinute]) => wrapAtMinute(booking, wrapMinute))
  .filter(hasValidTimes)
  .map(calculatePay);

function getWrapTimestamp(shoot) {
  return getShootTimestamp(shoot, getWrapClockMinute(shoot));
}

describe('calculatePay for any valid shoot', () => {
  test('returns integer lines that sum to gross', () => {
    const property = fastCheck.property(payArbitrary, ({ payLines, grossCents }) => {
      const amounts = payLines.map((line) => line.amountCents);

      expect(amounts.every(Number.isSafeInteger)).toBe(true);
      expect(amounts.reduce((total, cents) => total + cents, 0)).toBe(grossCents);
    });

    fastCheck.assert(property, PROPERTY_OPTIONS);
  });

  test('returns lines that are unchanged by JSON and the API schema', () => {
    const property = fastCheck.property(payArbitrary, ({ payLines }) => {
      expect(zPayLine.array().parse(JSON.parse(JSON.stringify(payLines)))).toEqual(payLines);
    });

    fastCheck.assert(property, PROPERTY_OPTIONS);
  });

  test('never pays less for a later wrap', () => {
    const delayArbitrary = fastCheck.oneof(
      fastCheck.constant(1),
      fastCheck.integer({ min: 2, max: 600 }),
    );
    const property = fastCheck.property(
      bookingArbitrary,
      clockMinuteArbitrary,
      delayArbitrary,
      (booking, wrapMinute, delayMinutes) => {
        const earlierShoot = wrapAtMinute(booking, wrapMinute);
        const laterShoot = wrapAtMinute(booking, Math.min(1440, wrapMinute + delayMinutes));
        fastCheck.pre(hasValidTimes(earlierShoot) && hasValidTimes(laterShoot));
        // A skipped clock time resolves an hour forward, past later clock times.
        fastCheck.pre(getWrapTimestamp(laterShoot) >= getWrapTimestamp(earlierShoot));

        expect(calculatePay(laterShoot).grossCents).toBeGreaterThanOrEqual(
          calculatePay(earlierShoot).grossCents,
        );
      },
    );

    fastCheck.assert(property, PROPERTY_OPTIONS);
  });
});
