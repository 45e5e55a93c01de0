import {
  selectHealthPlan,
  selectPreviousPaidYear,
  selectVoucherCount,
  selectYearEarnings,
} from '../../src/store/selectors';
import { buildState, DEFAULT_CLOCK } from '../support/buildState';
import {
  buildDay,
  buildExpense,
  buildPayment,
  buildRecords,
  buildShoot,
} from '../support/factories';

function buildIncome(overrides) {
  return buildPayment({
    kind: 'other',
    payStubGrossCents: 10000,
    receivedCents: 8000,
    ...overrides,
  });
}

function getEarnings(records, profile) {
  return selectYearEarnings(buildState(records, profile), 2027);
}

describe('selectYearEarnings', () => {
  test('keeps the stub gross less deductions and expenses, without mileage', () => {
    const earnings = getEarnings({
      ...buildRecords([
        buildDay({ payment: { payStubGrossCents: 170000, receivedCents: 130000 } }),
      ]),
      expenses: [
        buildExpense({ amountCents: 26000 }),
        buildExpense({ category: 'mileage', amountCents: null, miles: 50 }),
      ],
    });

    expect(earnings).toMatchObject({
      grossCents: 170000,
      deductionsCents: 40000,
      expensesCents: 26000,
      netCents: 104000,
      isDeductionEstimated: false,
    });
  });

  test('counts a check in the year in which it was paid', () => {
    const days = ['2026-12-31', '2027-01-01'].map((receivedDate) =>
      buildDay({ shoot: { date: '2026-12-20' }, payment: { receivedDate } }),
    );

    expect(getEarnings(buildRecords(days))).toMatchObject({ grossCents: 175000, dayCount: 1 });
  });

  test('lists the checks whose gross is an estimate', () => {
    const days = [buildDay({ payment: {} }), buildDay({ payment: { payStubGrossCents: 175000 } })];

    const { missingStubs } = getEarnings(buildRecords(days));

    expect(missingStubs.map(({ check }) => check.payment)).toEqual(days[0].payments);
  });

  test.each(['1099', 'cash'])('estimates no deduction from a %s payment', (taxForm) => {
    expect(
      getEarnings({ payments: [buildIncome({ taxForm, receivedCents: null })] }).deductionsCents,
    ).toBe(0);
  });

  test('treats names that differ in case, punctuation or spacing as one payer', () => {
    const payments = ['cast & crew inc', 'CAST&CREW  INC', 'Cast & Crew, Inc.'].map((payerName) =>
      buildIncome({ payerName }),
    );

    expect(getEarnings({ payments }).groups.payer).toMatchObject([
      { name: 'Cast & Crew, Inc.', grossCents: 30000 },
    ]);
  });

  test.each([
    { taxForms: ['w2', null], expected: ['w2'] },
    { taxForms: ['w2', '1099'], expected: ['w2', '1099'] },
  ])('groups the tax forms $taxForms of one payer as $expected', ({ taxForms, expected }) => {
    const payments = taxForms.map((taxForm) => buildIncome({ payerName: 'Marquee', taxForm }));

    expect(getEarnings({ payments }).groups.payer.map(({ taxForm }) => taxForm)).toEqual(expected);
  });

  test('divides one check between the states of its days', () => {
    const days = [
      buildDay({ shoot: { workState: 'NY' } }),
      buildDay({ shoot: { workState: 'NJ', rateCents: 40000 } }),
    ];
    const payments = [
      buildPayment({ shootIds: days.map(({ shoot }) => shoot.id), payStubGrossCents: 140000 }),
    ];

    expect(getEarnings({ ...buildRecords(days), payments }).groups.state).toMatchObject([
      { name: 'NY', grossCents: 100000 },
      { name: 'NJ', grossCents: 40000 },
    ]);
  });

  test.each([
    { productionState: 'NY', expected: 'NY' },
    { productionState: null, expected: 'GA' },
  ])(
    'counts a day without a state in $expected when its production has $productionState',
    ({ productionState, expected }) => {
      const day = buildDay({ payment: {} });
      const otherShoot = buildShoot({
        productionId: day.production.id,
        workState: productionState,
      });

      const earnings = getEarnings(
        { ...buildRecords([day]), shoots: [day.shoot, otherShoot] },
        { workState: 'GA' },
      );

      expect(earnings.groups.state).toMatchObject([{ name: expected }]);
    },
  );

  test('keeps the check of a deleted day', () => {
    const records = buildRecords([buildDay({ payment: { payStubGrossCents: 175000 } })]);

    expect(getEarnings({ ...records, shoots: [] }).groups.production).toMatchObject([
      { name: 'Harbor Lights', grossCents: 175000 },
    ]);
  });
});

describe('selectPreviousPaidYear on January 19, 2027', () => {
  const dates = ['2025-01-19', '2025-12-31', '2026-01-19', '2026-01-20'];
  const state = buildState({
    payments: dates.map((receivedDate) => buildIncome({ receivedDate })),
  });

  test.each([
    { year: 2027, period: 'up to January 19', expected: 10000 },
    { year: 2026, period: 'in full', expected: 20000 },
  ])('sums the year before $year $period', ({ year, expected }) => {
    expect(selectPreviousPaidYear(state, DEFAULT_CLOCK, year).periodCents).toBe(expected);
  });
});

describe('selectHealthPlan on January 19, 2027', () => {
  function getPlan(records, profile) {
    return selectHealthPlan(buildState(records, profile), DEFAULT_CLOCK.today);
  }

  test.each([
    { healthPlanFirstQuarter: null, startMonth: '2027-01', endMonth: '2027-12' },
    { healthPlanFirstQuarter: 2, startMonth: '2026-04', endMonth: '2027-03' },
  ])(
    'runs from $startMonth with the first quarter $healthPlanFirstQuarter',
    ({ healthPlanFirstQuarter, ...expected }) => {
      expect(getPlan({}, { healthPlanFirstQuarter })).toMatchObject(expected);
    },
  );

  test.each([
    { contractType: 'sag_aftra', receivedDate: '2026-04-01', expected: 200000 },
    { contractType: 'sag_aftra', receivedDate: '2026-03-31', expected: 0 },
    { contractType: 'non_union', receivedDate: '2026-04-01', expected: 0 },
  ])(
    'counts $expected for $contractType work paid on $receivedDate',
    ({ contractType, receivedDate, expected }) => {
      const day = buildDay({
        shoot: { contractType, date: '2026-03-20' },
        payment: { receivedDate, payStubGrossCents: 200000 },
      });

      expect(getPlan(buildRecords([day]), { healthPlanFirstQuarter: 2 }).earnedCents).toBe(
        expected,
      );
    },
  );

  test('ignores the earlier earnings of other quarters', () => {
    const healthPlanPriorEarnings = [{ id: '2026-01', amountCents: 820000 }];

    expect(getPlan({}, { healthPlanPriorEarnings }).earnedCents).toBe(0);
  });

  test('counts residuals but not other income', () => {
    const payments = [buildIncome({ kind: 'residual', payStubGrossCents: 9000 }), buildIncome()];

    expect(getPlan({ payments }).earnedCents).toBe(9000);
  });

  test.each([
    { healthPlanThresholdCents: null, expected: 2754000 },
    { healthPlanThresholdCents: 2809000, expected: 2809000 },
  ])(
    'has the threshold $expected when the profile has $healthPlanThresholdCents',
    ({ expected, ...profile }) => {
      expect(getPlan({}, profile).thresholdCents).toBe(expected);
    },
  );
});

describe('selectVoucherCount', () => {
  test.each([
    { name: 'a union background day', shoot: {}, expected: 1 },
    { name: 'a non-union day', shoot: { contractType: 'non_union' }, expected: 0 },
    { name: 'a principal day', shoot: { roleType: 'principal' }, expected: 0 },
    { name: 'a future day', shoot: { date: '2027-01-28' }, expected: 0 },
    { name: 'a fitting', shoot: { workType: 'fitting' }, expected: 0 },
    {
      name: 'a day canceled with pay',
      shoot: { isCanceled: true, cancellationPayPct: 100 },
      expected: 0,
    },
  ])('returns $expected for $name', ({ shoot, expected }) => {
    const day = buildDay({
      shoot: { roleType: 'background', contractType: 'sag_aftra', ...shoot },
    });

    expect(selectVoucherCount(buildState(buildRecords([day])), DEFAULT_CLOCK)).toBe(expected);
  });
});
