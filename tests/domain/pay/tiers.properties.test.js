import * as fastCheck from 'fast-check';

import { zShoot } from '../../../src/api/schemas';
import { sumBy } from '../../../src/domain/collections';
import { addClockMinutes, addDays } from '../../../src/domain/dates';
import { calculatePay } from '../../../src/domain/pay/calculatePay';
import { calculateWeekPay } from '../../../src/domain/pay/calculateWeekPay';
import { isRateAllowed } from '../../../src/domain/shoots/payTerms';
import {
  createRulesSchema,
  getRuleValues,
} from '../../../src/features/editor/rules/ruleOverridesForm';
import { buildShoot } from '../../support/factories';
import { PROPERTY_OPTIONS } from '../support';

const OVERTIME_LINE_IDS = ['overtime', 'double_time', 'travel_overtime'];

const hoursArbitrary = fastCheck.integer({ min: 0, max: 24 });
// Up to 16 hours, where golden time replaces the tiers.
const minutesArbitrary = fastCheck.noBias(fastCheck.integer({ min: 1, max: 960 }));

/** Shoot fields with any `ruleOverrides` that "Change these rules" accepts for them. */
function createTermsArbitrary(rateUnits) {
  return fastCheck
    .record({
      contractType: fastCheck.constantFrom(...zShoot.shape.contractType.options),
      roleType: fastCheck.constantFrom(...zShoot.shape.roleType.options),
      rateUnit: fastCheck.constantFrom(...rateUnits),
      rateCents: fastCheck.integer({ min: 10000, max: 500000 }),
      guaranteedHours: fastCheck.option(fastCheck.integer({ min: 1, max: 16 }), { freq: 2 }),
      travelMinutes: fastCheck.nat(120),
      typedValues: fastCheck.record({
        overtimeAfterHours: hoursArbitrary.map(String),
        doubleAfterHours: fastCheck.option(hoursArbitrary.map(String), { nil: '' }),
        roundingIncrementMinutes: fastCheck.integer({ min: 1, max: 60 }).map(String),
        guaranteeIncludesOvertime: fastCheck.boolean(),
      }),
    })
    .filter((fields) => isRateAllowed(fields, fields))
    .map(({ typedValues, ...fields }) => {
      const shoot = buildShoot(fields);
      const values = { ...getRuleValues(shoot.payRules), ...typedValues };
      return { ...fields, ruleOverrides: createRulesSchema(shoot).safeParse(values).data };
    })
    .filter(({ ruleOverrides }) => ruleOverrides);
}

function buildWorkedShoot(terms, minutes, dayOffset = 0) {
  const date = addDays('2027-01-04', dayOffset);
  return buildShoot({
    ...terms,
    date,
    callTime: '06:00',
    wrapTime: addClockMinutes('06:00', minutes),
  });
}

function roundMinutes(minutes, { ruleOverrides: { roundingIncrementMinutes } }) {
  return Math.ceil(minutes / roundingIncrementMinutes) * roundingIncrementMinutes;
}

function countOvertimeMinutes({ payLines }) {
  return sumBy(payLines, ({ id, quantities }) =>
    OVERTIME_LINE_IDS.includes(id) ? quantities.minutes : 0,
  );
}

describe('under any rules that the form accepts', () => {
  test('the lines of a daily or hourly rate cover each worked minute once', () => {
    const property = fastCheck.property(
      createTermsArbitrary(['daily', 'hourly']),
      minutesArbitrary,
      (terms, minutes) => {
        const pay = calculatePay(buildWorkedShoot(terms, minutes));
        const base = pay.payLines.find(({ id }) => id === 'base')?.quantities ?? { minutes: 0 };
        const guaranteedMinutes =
          terms.rateUnit === 'daily' ? (terms.guaranteedHours ?? 8) * 60 : 0;

        expect(base.minutes + (base.extraMinutes ?? 0) + countOvertimeMinutes(pay)).toBe(
          Math.max(guaranteedMinutes, roundMinutes(minutes, terms)),
        );
      },
    );

    fastCheck.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    { rateUnit: 'three_day', dayCount: 3, hours: 24 },
    { rateUnit: 'weekly', dayCount: 5, hours: 44 },
  ])(
    'overtime covers each minute that a $rateUnit rate does not',
    ({ rateUnit, dayCount, hours }) => {
      const daysArbitrary = fastCheck.array(minutesArbitrary, {
        minLength: 1,
        maxLength: dayCount,
      });
      const property = fastCheck.property(
        createTermsArbitrary([rateUnit]),
        daysArbitrary,
        (terms, dayMinutes) => {
          const pays = calculateWeekPay(
            dayMinutes.map((minutes, index) => buildWorkedShoot(terms, minutes, index)),
          );
          const payableMinutes = dayMinutes.map((minutes) => roundMinutes(minutes, terms));
          const doubleTimeMinute = (terms.ruleOverrides.doubleAfterHours ?? Infinity) * 60;
          const coveredMinutes = Math.min(
            hours * 60,
            sumBy(payableMinutes, (minutes) => Math.min(minutes, doubleTimeMinute)),
          );

          expect(coveredMinutes + sumBy(pays, countOvertimeMinutes)).toBe(
            sumBy(payableMinutes, (minutes) => minutes),
          );
        },
      );

      fastCheck.assert(property, PROPERTY_OPTIONS);
    },
  );
});
