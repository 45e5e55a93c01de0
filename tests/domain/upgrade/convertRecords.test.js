import { getDayPay } from '../../../src/domain/pay/dayPay';
import { createLedger } from '../../../src/domain/payments/ledger';
import { convertRecords } from '../../../src/domain/upgrade/convertRecords';
import { buildFormat1Line, buildFormat1Record, SHOOT_IDS } from '../../support/format1';

// The day is 2026-10-05, 07:00 to 19:30 in Los Angeles, with a meal at 13:00.
const DAY_BEFORE = '2026-10-04T19:00:00.000Z';
const AT_10_00 = '2026-10-05T17:00:00.000Z';
const AT_15_00 = '2026-10-05T22:00:00.000Z';
const DELETION = { updatedAt: '2027-01-06T00:00:00.000Z', deletedAt: '2027-01-06T00:00:00.000Z' };
const FITTING_ITEM = {
  id: 'item',
  shootId: SHOOT_IDS.paid,
  source: 'mine',
  fitting: true,
  deletedAt: null,
};

/** Converts the paid day with changed fields. A null paycheck or payment is left out. */
function convertDay({ shoot, paycheck, payment, wardrobeItems = [] }) {
  const listRecords = (collection, fields) =>
    fields === null ? [] : [buildFormat1Record(collection, fields)];
  const records = convertRecords({
    shoots: listRecords('shoots', shoot),
    paychecks: listRecords('paychecks', paycheck),
    paycheckPayments: listRecords('paycheckPayments', payment),
    wardrobeItems,
  });
  return {
    ...records,
    shoot: records.shoots[0],
    paycheck: records.paychecks[0],
    hasFitting: wardrobeItems.length > 0,
  };
}

function getCheck(day) {
  return createLedger(new Map([[day.shoot.id, day]]), {}).getCheck(day.payments[0]);
}

describe('convertRecords: times', () => {
  test.each([
    { updatedAt: DAY_BEFORE, isMealPlanned: true, isWrapPlanned: true },
    { updatedAt: AT_15_00, isMealPlanned: false, isWrapPlanned: true },
    { updatedAt: '2026-10-06T02:30:00.000Z', isMealPlanned: false, isWrapPlanned: false },
  ])(
    'plans the times after updatedAt $updatedAt',
    ({ updatedAt, isMealPlanned, isWrapPlanned }) => {
      const { shoot } = convertDay({ shoot: { updatedAt }, paycheck: null, payment: null });

      expect(shoot).toMatchObject({ isWrapPlanned, mealBreaks: [{ isPlanned: isMealPlanned }] });
    },
  );

  test('confirms the times of a paycheck saved on the day', () => {
    const saved = { updatedAt: AT_10_00 };

    expect(getDayPay(convertDay({ shoot: saved, paycheck: saved, payment: null })).basis).toBe(
      'actual',
    );
  });

  test('keeps the times of a paycheck saved in advance planned', () => {
    const saved = { updatedAt: DAY_BEFORE };

    expect(getDayPay(convertDay({ shoot: saved, paycheck: saved, payment: null })).basis).toBe(
      'planned',
    );
  });

  test('confirms the times of a paid day', () => {
    const saved = { updatedAt: DAY_BEFORE };

    expect(getDayPay(convertDay({ shoot: saved, paycheck: saved })).basis).toBe('actual');
  });
});

describe('convertRecords: pay', () => {
  test.each([
    { fittingMinutes: 0, wardrobeItems: [], expectedMinutes: null, expectedCents: 175000 },
    { fittingMinutes: 0, wardrobeItems: [FITTING_ITEM], expectedMinutes: 0, expectedCents: 175000 },
    {
      fittingMinutes: 60,
      wardrobeItems: [FITTING_ITEM],
      expectedMinutes: null,
      expectedCents: 187500,
    },
    { fittingMinutes: 60, wardrobeItems: [], expectedMinutes: 60, expectedCents: 187500 },
    {
      fittingMinutes: 150,
      wardrobeItems: [FITTING_ITEM],
      expectedMinutes: 150,
      expectedCents: 206250,
    },
  ])(
    'keeps the pay of $fittingMinutes fitting minutes with $wardrobeItems.length flags',
    ({ fittingMinutes, wardrobeItems, expectedMinutes, expectedCents }) => {
      const day = convertDay({ shoot: { fittingMinutes }, wardrobeItems });

      expect(day.shoot.fittingMinutes).toBe(expectedMinutes);
      expect(getDayPay(day).grossCents).toBe(expectedCents);
    },
  );

  test('sums edited and calculated meal penalties into one override', () => {
    const payLines = [
      { id: 'meal_penalty_0', kind: 'meal_penalty', amountCents: 11000, calculatedCents: 6000 },
      { id: 'meal_penalty_1', kind: 'meal_penalty', amountCents: 2500 },
    ].map(buildFormat1Line);

    const { paycheck } = convertDay({ paycheck: { payLines } });

    expect(paycheck.lineOverrides).toEqual([{ id: 'meal_penalty', amountCents: 13500 }]);
  });

  test('keeps an edited line whose rule no longer pays', () => {
    const line = { id: 'mileage', kind: 'mileage', amountCents: 900, calculatedCents: 0 };

    const day = convertDay({ paycheck: { payLines: [buildFormat1Line(line)] } });

    expect(getDayPay(day).grossCents).toBe(175900);
  });

  test('keeps the gross of a paid day that was canceled', () => {
    const day = convertDay({ shoot: { isCanceled: true } });

    expect(getCheck(day)).toMatchObject({ dueCents: 175000, verdict: 'correct' });
  });

  test('owes nothing for an unpaid day that was canceled', () => {
    expect(getDayPay(convertDay({ shoot: { isCanceled: true }, payment: null })).grossCents).toBe(
      0,
    );
  });
});

describe('convertRecords: payments', () => {
  const RAISED_SHOOT = { rateCents: 120000 };
  const NO_AMOUNTS = { receivedCents: null, payStubGrossCents: null };

  test('still shows an open shortfall of a day that changed after its payment', () => {
    const day = convertDay({ shoot: RAISED_SHOOT, payment: { payStubGrossCents: 170000 } });

    expect(getCheck(day).shortfallCents).toBe(40000);
  });

  test('still hides a dismissed shortfall of a day that changed after its payment', () => {
    const payment = { payStubGrossCents: 170000, isShortfallDismissed: true };

    expect(getCheck(convertDay({ shoot: RAISED_SHOOT, payment })).shortfallCents).toBe(0);
  });

  test("estimates a payment without amounts at its paycheck's tax rate", () => {
    expect(getCheck(convertDay({ payment: NO_AMOUNTS }))).toMatchObject({
      receivedCents: 140000,
      isReceivedEstimated: true,
    });
  });

  test.each([RAISED_SHOOT, { wrapTime: null }])(
    'keeps the income of a payment without amounts after the change %j',
    (shoot) => {
      expect(getCheck(convertDay({ shoot, payment: NO_AMOUNTS })).receivedCents).toBe(140000);
    },
  );

  test('keeps a payment that was recorded for a deleted shoot', () => {
    const { payments } = convertDay({ shoot: DELETION, paycheck: DELETION });

    expect(payments).toMatchObject([{ deletedAt: null, receivedCents: 131250, taxRatePct: 20 }]);
  });
});

describe('convertRecords: tombstones', () => {
  test('revives the children that were deleted with a shoot, except its payment', () => {
    const wardrobeItems = [{ ...FITTING_ITEM, ...DELETION }];

    const day = convertDay({
      shoot: DELETION,
      paycheck: DELETION,
      payment: DELETION,
      wardrobeItems,
    });

    expect(day).toMatchObject({
      shoot: DELETION,
      paycheck: { deletedAt: null },
      wardrobeItems: [{ deletedAt: null }],
      payments: [DELETION],
    });
  });

  test('keeps a child deleted that was deleted before its shoot', () => {
    const wardrobeItems = [{ ...FITTING_ITEM, deletedAt: DAY_BEFORE }];

    expect(convertDay({ shoot: DELETION, wardrobeItems }).wardrobeItems).toMatchObject(
      wardrobeItems,
    );
  });

  test('restores the payment of a shoot that was edited after its deletion', () => {
    const shoot = { updatedAt: '2027-01-07T00:00:00.000Z' };

    const { payments } = convertDay({ shoot, paycheck: DELETION, payment: DELETION });

    expect(payments).toMatchObject([{ deletedAt: null }]);
  });
});
