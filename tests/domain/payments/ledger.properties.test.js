import * as fastCheck from 'fast-check';

import { buildLedger, buildPaymentFor, buildReceivedCheck, buildStandInWeek } from './support';
import { sumBy } from '../../../src/domain/collections';
import { PROPERTY_OPTIONS } from '../support';

const WEEK = buildStandInWeek();
const DAY_CENTS = [50625, 37125, 64125, 52375, 43875];
const WEEK_CENTS = 248125;

const daysArbitrary = fastCheck.shuffledSubarray(WEEK, { minLength: 1 });
const amountArbitrary = fastCheck.option(fastCheck.nat(300000));
const dateArbitrary = fastCheck.constantFrom('2027-01-15', '2027-01-22', '2027-02-02');

const paymentsArbitrary = fastCheck.array(
  fastCheck
    .record({
      days: daysArbitrary,
      receivedDate: dateArbitrary,
      payStubGrossCents: amountArbitrary,
      receivedCents: amountArbitrary,
      taxRatePct: fastCheck.nat(100),
      taxForm: fastCheck.constantFrom(null, 'w2', '1099', 'cash'),
    })
    .map(({ days, ...fields }) => buildPaymentFor(days, fields)),
  { minLength: 1, maxLength: 5 },
);

function assertProperty(arbitraries, assertion) {
  fastCheck.assert(fastCheck.property(...arbitraries, assertion), PROPERTY_OPTIONS);
}

function listChecks(payments) {
  return payments.map(buildLedger(WEEK, payments).getCheck);
}

describe('the ledger', () => {
  test('divides each payment into allocations that add up to it', () => {
    assertProperty([paymentsArbitrary], (payments) => {
      for (const { payment, allocations, grossCents, receivedCents } of listChecks(payments)) {
        expect(sumBy(allocations, (share) => share.grossCents)).toBe(
          payment.payStubGrossCents ?? grossCents,
        );
        expect(sumBy(allocations, (share) => share.receivedCents)).toBe(
          payment.receivedCents ?? receivedCents,
        );
      }
    });
  });

  test('allocates only whole, non-negative cents', () => {
    assertProperty([paymentsArbitrary], (payments) => {
      const amounts = listChecks(payments)
        .flatMap(({ allocations }) => allocations)
        .flatMap((share) => [share.grossCents, share.receivedCents, share.balanceCents]);

      expect(amounts.filter((cents) => !Number.isInteger(cents) || cents < 0)).toEqual([]);
    });
  });

  test('shows no short day when the stub is within 5 cents a day', () => {
    assertProperty([daysArbitrary, fastCheck.integer({ min: -5, max: 5 })], (days, errorCents) => {
      const payStubGrossCents = sumBy(days, (day) => DAY_CENTS[WEEK.indexOf(day)] + errorCents);

      expect(buildReceivedCheck(days, { payStubGrossCents }).shortfallCents).toBe(0);
    });
  });

  test('leaves open exactly what partial stubs for the week have not paid', () => {
    const stubArbitrary = fastCheck.record({
      payStubGrossCents: fastCheck.nat(60000),
      receivedDate: dateArbitrary,
    });
    assertProperty([fastCheck.array(stubArbitrary, { minLength: 1, maxLength: 4 })], (stubs) => {
      const checks = listChecks(stubs.map((fields) => buildPaymentFor(WEEK, fields)));

      expect(sumBy(checks, (check) => check.shortfallCents)).toBe(
        WEEK_CENTS - sumBy(stubs, (stub) => stub.payStubGrossCents),
      );
    });
  });
});
