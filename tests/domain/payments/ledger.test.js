import {
  buildLedger,
  buildPaymentFor,
  buildReceivedCheck,
  buildStandInWeek,
  buildWorkedDay,
} from './support';

const WEEK = buildStandInWeek();
const DAY = buildWorkedDay('2027-01-12');

function listShortfalls({ allocations }) {
  return allocations.map(({ shortfallCents }) => shortfallCents);
}

/** Returns the checks of a payment for `WEEK` and of a later one for its last day. */
function buildWeekAndRemainder(weekStubCents, remainderStubCents) {
  const payments = [
    buildPaymentFor(WEEK, { payStubGrossCents: weekStubCents }),
    buildPaymentFor(WEEK.slice(-1), {
      payStubGrossCents: remainderStubCents,
      receivedDate: '2027-02-09',
    }),
  ];
  return payments.map(buildLedger(WEEK, payments).getCheck);
}

describe('getCheck', () => {
  test.each([
    { payStubGrossCents: 248100, verdict: 'correct', shortfallCents: 0 },
    { payStubGrossCents: 248099, verdict: 'short', shortfallCents: 26 },
    { payStubGrossCents: 248150, verdict: 'correct', shortfallCents: 0 },
    { payStubGrossCents: 248151, verdict: 'overpaid', shortfallCents: 0 },
    { payStubGrossCents: null, verdict: 'unchecked', shortfallCents: 0 },
  ])(
    'calls a stub of $payStubGrossCents cents for 248125 $verdict',
    ({ payStubGrossCents, ...expected }) => {
      expect(buildReceivedCheck(WEEK, { payStubGrossCents })).toMatchObject(expected);
    },
  );

  test('gives a shortfall to the only day that explains it', () => {
    const check = buildReceivedCheck(WEEK, { payStubGrossCents: 248125 - 1750 });

    expect(listShortfalls(check)).toEqual([0, 0, 0, 1750, 0]);
  });

  test('gives a shortfall that several days explain to the last day', () => {
    const check = buildReceivedCheck(WEEK, { payStubGrossCents: 234625 });

    expect(listShortfalls(check)).toEqual([0, 0, 0, 0, 13500]);
  });

  test('takes an unexplained shortfall from the last day backward', () => {
    const check = buildReceivedCheck(WEEK, { payStubGrossCents: 200000 });

    expect(listShortfalls(check)).toEqual([0, 0, 0, 4250, 43875]);
  });

  test('settles a shortfall with a second check', () => {
    expect(buildWeekAndRemainder(234625, 13500)).toMatchObject([
      { verdict: 'short', shortfallCents: 0 },
      { verdict: 'correct', dueCents: 13500, shortfallCents: 0 },
    ]);
  });

  test('allows a remainder the 20 cents by which payroll rounded its week', () => {
    expect(buildWeekAndRemainder(234605, 13500)[1].verdict).toBe('correct');
  });

  test('leaves no rounding open on another day once a missing day is paid', () => {
    const [check] = buildWeekAndRemainder(248125 - 43875 - 3, 43875);

    expect(check.shortfallCents).toBe(0);
  });

  test("keeps a day short when another day's remainder comes with the next week", () => {
    const payments = [
      buildPaymentFor(WEEK, { payStubGrossCents: 200000 }),
      buildPaymentFor([WEEK[3], DAY], {
        payStubGrossCents: 4250 + 175000,
        receivedDate: '2027-02-09',
      }),
    ];

    expect(payments.map(buildLedger([...WEEK, DAY], payments).getCheck)).toMatchObject([
      { shortfallCents: 43875 },
      { verdict: 'correct' },
    ]);
  });

  test('moves what a second check leaves open to that check', () => {
    expect(buildWeekAndRemainder(234625, 10000)).toMatchObject([
      { shortfallCents: 0 },
      { shortfallCents: 3500 },
    ]);
  });

  test('keeps a paid remainder on its day when another day is corrected by $50', () => {
    const customLines = [{ id: 'parking', label: 'Parking', amountCents: 5000 }];
    const days = [{ ...WEEK[0], paycheck: { ...WEEK[0].paycheck, customLines } }, ...WEEK.slice(1)];
    const payments = [
      buildPaymentFor(days, { payStubGrossCents: 248125 - 1750 }),
      buildPaymentFor([days[3]], { payStubGrossCents: 1750, receivedDate: '2027-02-09' }),
    ];

    expect(payments.map(buildLedger(days, payments).getCheck)).toMatchObject([
      { shortfallCents: 5000 },
      { verdict: 'correct' },
    ]);
  });

  test('reports no shortfall once a check without a stub follows', () => {
    expect(buildWeekAndRemainder(234625, null)).toMatchObject([
      { shortfallCents: 0 },
      { shortfallCents: 0, grossCents: 13500 },
    ]);
  });

  test('does not call the remainder of a check without a stub overpaid', () => {
    expect(buildWeekAndRemainder(null, 13500)[1].verdict).toBe('correct');
  });

  test("leaves a remainder's stub out of the estimate for the check before it", () => {
    expect(buildWeekAndRemainder(null, 13500)).toMatchObject([
      { grossCents: 234625 },
      { grossCents: 13500 },
    ]);
  });

  test.each(['cash', '1099'])('leaves a $500 day $200 short after $300 by %s', (taxForm) => {
    const day = buildWorkedDay('2027-01-12', { rateCents: 50000, rateUnit: 'flat' });

    expect(buildReceivedCheck([day], { taxForm, receivedCents: 30000 })).toMatchObject({
      verdict: 'short',
      shortfallCents: 20000,
      isEstimate: false,
    });
  });

  test.each([
    { receivedCents: 2000, grossCents: 2667, shortfallCents: 72333, isEstimate: true },
    { receivedCents: 37500, grossCents: 75000, shortfallCents: 0, isEstimate: false },
  ])(
    'leaves $shortfallCents of 75000 cents owed after a remainder of only $receivedCents received',
    ({ receivedCents, ...expected }) => {
      const payments = [
        buildPaymentFor([DAY], { payStubGrossCents: 100000 }),
        buildPaymentFor([DAY], { receivedCents, receivedDate: '2027-02-09' }),
      ];

      expect(buildLedger([DAY], payments).getCheck(payments[1])).toMatchObject(expected);
    },
  );

  test.each([
    { isPartial: false, shortfallCents: 0 },
    { isPartial: true, shortfallCents: 135000 },
  ])(
    'leaves $shortfallCents cents owed after a first $300 received with isPartial=$isPartial',
    ({ isPartial, shortfallCents }) => {
      const check = buildReceivedCheck([DAY], { receivedCents: 30000, isPartial });

      expect(check.shortfallCents).toBe(shortfallCents);
    },
  );

  test('ignores a dismissal whose payment another device deleted', () => {
    const paycheck = { dismissedShortfallCents: 75000, dismissedPaymentId: 'deleted' };
    const day = buildWorkedDay('2027-01-12', { paycheck });

    expect(buildReceivedCheck([day], { payStubGrossCents: 150000 }).shortfallCents).toBe(25000);
  });

  test("shows a week's whole shortfall once it exceeds the dismissed one", () => {
    const days = [0, 0, 0, 4250, 43875].map((dismissedShortfallCents, index) => ({
      ...WEEK[index],
      paycheck: { ...WEEK[index].paycheck, dismissedShortfallCents },
    }));

    expect(buildReceivedCheck(days, { payStubGrossCents: 195000 }).shortfallCents).toBe(53125);
  });

  test.each([
    { payStubGrossCents: 174900, shortfallCents: 0, dismissedCents: 100 },
    { payStubGrossCents: 107025, shortfallCents: 67975, dismissedCents: 0 },
  ])(
    'leaves $shortfallCents cents open after a dismissal of 100',
    ({ payStubGrossCents, ...expected }) => {
      const day = buildWorkedDay('2027-01-12', { paycheck: { dismissedShortfallCents: 100 } });

      expect(buildReceivedCheck([day], { payStubGrossCents })).toMatchObject(expected);
    },
  );

  test('ignores an earlier payment without a date', () => {
    const payments = [buildPaymentFor([DAY], { receivedDate: null }), buildPaymentFor([DAY])];

    expect(buildLedger([DAY], payments).getCheck(payments[1]).dueCents).toBe(175000);
  });

  test.each([
    { kind: 'wages', payerName: 'Marquee Payroll' },
    { kind: 'residual', payerName: null },
  ])('names $payerName as the default payer for the kind $kind', ({ kind, payerName }) => {
    expect(buildReceivedCheck([DAY], { kind, shootIds: [] }).payerName).toBe(payerName);
  });

  test('keeps the amount and production of a payment whose day was deleted', () => {
    const payment = buildPaymentFor([DAY], { receivedCents: 131250 });

    expect(buildLedger(WEEK, [payment]).getCheck(payment)).toMatchObject({
      production: { title: 'Night Desk' },
      receivedCents: 131250,
      allocations: [],
    });
  });

  test.each([
    { days: [DAY], fields: {}, grossCents: 175000, receivedCents: 131250 },
    { days: [DAY], fields: { receivedCents: 120000 }, grossCents: 175000, receivedCents: 120000 },
    {
      days: [DAY],
      fields: { payStubGrossCents: 100000 },
      grossCents: 100000,
      receivedCents: 75000,
    },
    { days: [DAY], fields: { taxForm: '1099' }, grossCents: 175000, receivedCents: 175000 },
    {
      days: [DAY],
      fields: { taxForm: 'cash', receivedCents: 9000 },
      grossCents: 9000,
      receivedCents: 9000,
    },
    {
      days: [],
      fields: { kind: 'residual', receivedCents: 7500 },
      grossCents: 10000,
      receivedCents: 7500,
    },
  ])('estimates the missing amounts of $fields', ({ days, fields, ...expected }) => {
    expect(buildReceivedCheck(days, fields)).toMatchObject(expected);
  });
});

describe('the example in the header of ledger.js', () => {
  const days = [buildWorkedDay('2027-01-11'), buildWorkedDay('2027-01-12')];
  const payments = [
    buildPaymentFor(days, { receivedDate: '2027-01-20', payStubGrossCents: 310000 }),
    buildPaymentFor([days[1]], { receivedDate: '2027-02-02', payStubGrossCents: 30000 }),
  ];
  const [firstCheck, secondCheck] = payments.map(buildLedger(days, payments).getCheck);

  test('leaves $400 on Tuesday after the first check, which reports no shortfall', () => {
    expect(firstCheck).toMatchObject({
      type: 'received',
      verdict: 'short',
      shortfallCents: 0,
      allocations: [
        { dueCents: 175000, grossCents: 175000, balanceCents: 0 },
        { dueCents: 175000, grossCents: 135000, balanceCents: 40000 },
      ],
    });
  });

  test('reports the last $100 as the shortfall of the second check', () => {
    expect(secondCheck).toMatchObject({
      verdict: 'short',
      shortfallCents: 10000,
      allocations: [{ dueCents: 40000, grossCents: 30000, balanceCents: 10000 }],
    });
  });
});
