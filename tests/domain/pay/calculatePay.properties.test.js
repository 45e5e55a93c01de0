import * as fastCheck from 'fast-check';

import { zShoot } from '../../../src/api/schemas';
import { wrapAtMinute } from '../../../src/domain/clock/actualTimes';
import { calculatePay } from '../../../src/domain/pay/calculatePay';
import { buildShoot } from '../../support/factories';
import {
  bookingArbitrary,
  clockMinuteArbitrary,
  hasValidTimes,
  PROPERTY_OPTIONS,
} from '../support';

const termsArbitrary = fastCheck.record({
  contractType: fastCheck.constantFrom(...zShoot.shape.contractType.options),
  rateUnit: fastCheck.constantFrom(...zShoot.shape.rateUnit.options),
  workType: fastCheck.constantFrom('shoot', 'shoot', ...zShoot.shape.workType.options),
  guaranteedHours: fastCheck.integer({ min: 1, max: 16 }),
  changeOutMinutes: fastCheck.nat(20),
});

const shootArbitrary = fastCheck
  .tuple(bookingArbitrary, termsArbitrary)
  .map(([booking, terms]) => buildShoot({ ...booking, ...terms, payRules: undefined }));

const payArbitrary = fastCheck
  .tuple(shootArbitrary, clockMinuteArbitrary)
  .map(([booking, wrapMinute]) => wrapAtMinute(booking, wrapMinute))
  .filter(hasValidTimes)
  .map(calculatePay);

describe('calculatePay for any valid shoot', () => {
  test('returns integer lines that sum to gross', () => {
    const property = fastCheck.property(payArbitrary, ({ payLines, grossCents }) => {
      const amounts = payLines.map((line) => line.amountCents);

      expect(amounts.every(Number.isSafeInteger)).toBe(true);
      expect(amounts.reduce((total, cents) => total + cents, 0)).toBe(grossCents);
    });

    fastCheck.assert(property, PROPERTY_OPTIONS);
  });

  test('never pays less for a later wrap', () => {
    const delayArbitrary = fastCheck.oneof(
      fastCheck.constant(1),
      fastCheck.integer({ min: 2, max: 600 }),
    );
    const property = fastCheck.property(
      shootArbitrary,
      clockMinuteArbitrary,
      delayArbitrary,
      (booking, wrapMinute, delayMinutes) => {
        const earlierShoot = wrapAtMinute(booking, wrapMinute);
        const laterShoot = wrapAtMinute(booking, Math.min(1440, wrapMinute + delayMinutes));
        fastCheck.pre(hasValidTimes(earlierShoot) && hasValidTimes(laterShoot));

        expect(calculatePay(laterShoot).grossCents).toBeGreaterThanOrEqual(
          calculatePay(earlierShoot).grossCents,
        );
      },
    );

    fastCheck.assert(property, PROPERTY_OPTIONS);
  });
});
