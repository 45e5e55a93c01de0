import { listCommissions } from '../../../src/domain/earnings/commissions';
import { selectLedger } from '../../../src/store/selectors';
import { buildState } from '../../support/buildState';
import {
  buildAdjustment,
  buildDay,
  buildMealBreak,
  buildPayment,
  buildProfile,
  buildRecords,
} from '../../support/factories';

const PROFILE = buildProfile({ agentCommissionPct: 10, managerCommissionPct: 12.5 });
// $1,750.00 of wages, and meal penalties of $25.00 and $35.00.
const LATE_MEAL = { mealBreaks: [buildMealBreak('14:00', '14:30')] };

/** Returns the commissions on the last of one day's checks, which have the given stub grosses. */
function listLastCommissions(shoot, stubs = [null]) {
  const day = buildDay({ shoot, paycheck: {} });
  const payments = stubs.map((payStubGrossCents) =>
    buildPayment({ shootIds: [day.shoot.id], payStubGrossCents, receivedCents: null }),
  );
  const ledger = selectLedger(buildState({ ...buildRecords([day]), payments }));
  return listCommissions(ledger.getCheck(payments.at(-1)), PROFILE);
}

describe('listCommissions', () => {
  test('applies each percentage to base pay and overtime', () => {
    expect(listLastCommissions({})).toMatchObject([
      { representative: 'agent', amountCents: 17500 },
      { representative: 'manager', amountCents: 21875 },
    ]);
  });

  test.each([
    { kind: 'residual', amountCents: 5000 },
    { kind: 'holding_fee', amountCents: 5000 },
    { kind: 'other', amountCents: 5000 },
    { kind: 'reimbursement', amountCents: 0 },
  ])('gives the agent $amountCents cents of a $500 $kind', ({ kind, amountCents }) => {
    const payment = buildPayment({ kind, receivedCents: 50000, taxForm: '1099' });
    const check = selectLedger(buildState({ payments: [payment] })).getCheck(payment);

    expect(listCommissions(check, PROFILE)[0].amountCents).toBe(amountCents);
  });

  test.each([
    { name: 'meal penalties', shoot: LATE_MEAL },
    { name: 'mileage', shoot: { inZone: false, milesOutside: 12 } },
    {
      name: 'an allowance',
      shoot: { adjustments: [buildAdjustment({ isBaseRateAdjustment: false })] },
    },
    {
      name: 'a forced call',
      shoot: {
        contractType: 'sag_aftra',
        isForcedCall: true,
        wrapTime: '12:00',
        mealBreaks: [],
        rateCents: 175000,
      },
    },
  ])('excludes $name', ({ shoot }) => {
    expect(listLastCommissions(shoot)[0].basisCents).toBe(175000);
  });

  test('includes an adjustment that raises the base rate', () => {
    const shoot = { wrapTime: '15:30', adjustments: [buildAdjustment({ amountCents: 20000 })] };

    expect(listLastCommissions(shoot)[0].basisCents).toBe(120000);
  });

  test('is 0 on background work', () => {
    expect(listLastCommissions({ roleType: 'background' })[0].amountCents).toBe(0);
  });

  test.each([
    { name: 'a check that lacks the penalties', stubs: [175000], basisCents: 175000 },
    { name: 'the remainder that pays them', stubs: [175000, 6000], basisCents: 0 },
    { name: 'a check that also lacks the overtime', stubs: [100000], basisCents: 100000 },
    { name: 'the remainder that pays both', stubs: [100000, 81000], basisCents: 75000 },
  ])('finds $basisCents of wages in $name', ({ stubs, basisCents }) => {
    expect(listLastCommissions(LATE_MEAL, stubs)[0].basisCents).toBe(basisCents);
  });
});
