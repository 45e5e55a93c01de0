import { buildLedger, buildPaymentFor, buildReceivedCheck, buildWorkedDay } from './support';
import { findAmountWarning } from '../../../src/domain/payments/paymentDrafts';

const PER_DIEM = { id: 'per-diem', label: 'Per diem', amountCents: 7500 };
const DAY = buildWorkedDay('2027-01-04', { paycheck: { reimbursements: [PER_DIEM] } });

describe('a check for a $1,750 day with $75 of per diem', () => {
  test.each([
    { name: 'a stub without the per diem', fields: { payStubGrossCents: 175000 } },
    { name: 'a stub whose gross includes it', fields: { payStubGrossCents: 182500 } },
    { name: 'a 1099 of both', fields: { receivedCents: 182500, taxForm: '1099' } },
  ])('is correct for $name', ({ fields }) => {
    expect(buildReceivedCheck([DAY], fields)).toMatchObject({
      verdict: 'correct',
      grossCents: 175000,
      reimbursedCents: 7500,
    });
  });

  test('estimates a deposit with no tax on the per diem', () => {
    expect(buildReceivedCheck([DAY], { taxRatePct: 25 })).toMatchObject({
      receivedCents: 131250,
      depositCents: 138750,
    });
  });

  test('is $75 short if a 1099 pays only the fee', () => {
    expect(
      buildReceivedCheck([DAY], { receivedCents: 175000, taxForm: '1099' }).shortfallCents,
    ).toBe(7500);
  });

  test('contains none if the actor enters 0', () => {
    const fields = { receivedCents: 175000, taxForm: '1099', reimbursedCents: 0 };

    expect(buildReceivedCheck([DAY], fields)).toMatchObject({
      verdict: 'correct',
      reimbursedCents: 0,
    });
  });

  test('has no warning for a deposit that only the per diem takes above the gross', () => {
    const check = buildReceivedCheck([DAY], { payStubGrossCents: 175000, receivedCents: 180000 });

    expect(findAmountWarning(check)).toBeNull();
  });

  test('does not count the per diem again in a remainder', () => {
    const payments = [
      buildPaymentFor([DAY], { receivedDate: '2027-01-11', payStubGrossCents: 100000 }),
      buildPaymentFor([DAY], { receivedDate: '2027-01-18', payStubGrossCents: 75000 }),
    ];

    const checks = payments.map(buildLedger([DAY], payments).getCheck);

    expect(checks.map((check) => check.reimbursedCents)).toEqual([7500, 0]);
  });
});

test('a reimbursement that arrives alone has a deposit and no gross', () => {
  expect(buildReceivedCheck([], { kind: 'reimbursement', receivedCents: 7500 })).toMatchObject({
    grossCents: 0,
    receivedCents: 0,
    depositCents: 7500,
    isGrossEstimated: false,
  });
});
