import { selectForecast, selectGoalSummary } from '../../src/store/selectors';
import { buildState, DEFAULT_CLOCK } from '../support/buildState';
import { buildDay, buildMealBreak, buildPayment, buildRecords } from '../support/factories';

const TODAY = DEFAULT_CLOCK.today;
const WRAPPED_TIMES = { wrapTime: '19:30', mealBreaks: [buildMealBreak('13:00', '13:30')] };
const PLANNED_TIMES = { ...WRAPPED_TIMES, isWrapPlanned: true };

function getForecast(dayOverrides) {
  return selectForecast(buildState(buildRecords(dayOverrides.map(buildDay))), DEFAULT_CLOCK);
}

function findWeekIndex(dayOverrides) {
  return getForecast(dayOverrides).weeks.findIndex((week) => week.totalCents > 0);
}

describe('selectForecast on Tuesday, January 19', () => {
  test('returns eight weeks from Monday, January 18', () => {
    const startDates = getForecast([]).weeks.map((week) => week.startDate.slice(5));

    expect(startDates).toEqual([
      '01-18',
      '01-25',
      '02-01',
      '02-08',
      '02-15',
      '02-22',
      '03-01',
      '03-08',
    ]);
  });

  test.each([
    { expectedDate: '2027-01-05', weekIndex: 0 },
    { expectedDate: '2027-01-24', weekIndex: 0 },
    { expectedDate: '2027-01-25', weekIndex: 1 },
    { expectedDate: '2027-03-14', weekIndex: 7 },
  ])('puts a check expected $expectedDate in week $weekIndex', ({ expectedDate, weekIndex }) => {
    expect(findWeekIndex([{ shoot: { date: '2027-01-04' }, paycheck: { expectedDate } }])).toBe(
      weekIndex,
    );
  });

  test('counts a wrapped day that has no paycheck as worked', () => {
    expect(getForecast([{ shoot: WRAPPED_TIMES }]).weeks[0].workedCents).toBe(175000);
  });

  test('states overdue pay apart from the weeks', () => {
    expect(getForecast([{ shoot: { ...WRAPPED_TIMES, date: '2026-12-01' } }])).toMatchObject({
      totalCents: 0,
      overdueCents: 175000,
    });
  });

  test('counts a booking at its base rate, apart from worked pay', () => {
    const { weeks } = getForecast([
      { shoot: { date: '2027-01-20', rateCents: 2500, rateUnit: 'hourly' } },
      { shoot: { date: TODAY }, paycheck: { expectedDate: '2027-01-26' } },
    ]);

    expect(weeks[1]).toMatchObject({
      workedCents: 175000,
      bookedCents: 20000,
      totalCents: 195000,
      items: [{ owedCheck: { grossCents: 175000 } }, { owedCheck: null }],
    });
  });

  test('counts a future day with planned times as booked, at its estimate', () => {
    const { weeks } = getForecast([
      { shoot: { ...PLANNED_TIMES, date: '2027-01-28' }, paycheck: {} },
    ]);

    expect(weeks[2]).toMatchObject({ workedCents: 0, bookedCents: 175000 });
  });

  test('expects a booking after the median delay of its payroll company', () => {
    const production = { payrollCompany: 'Marquee' };
    const paidDay = {
      production,
      shoot: { date: '2026-12-01' },
      payment: { receivedDate: '2026-12-22' },
    };

    expect(findWeekIndex([paidDay, paidDay, paidDay, { production, shoot: { date: TODAY } }])).toBe(
      3,
    );
  });

  test.each([
    { name: 'a paid check', day: { payment: {} } },
    { name: 'a check after the eighth week', day: { paycheck: { expectedDate: '2027-03-15' } } },
    { name: 'the check of a canceled shoot', day: { shoot: { isCanceled: true }, paycheck: {} } },
    { name: 'a canceled booking', day: { shoot: { date: '2027-01-20', isCanceled: true } } },
    { name: 'a hold', day: { shoot: { date: '2027-01-20', isTentative: true } } },
    { name: 'a hold whose date has passed', day: { shoot: { isTentative: true } } },
  ])('excludes $name', ({ day }) => {
    expect(getForecast([day]).totalCents).toBe(0);
  });
});

describe('selectGoalSummary for January', () => {
  test.each([
    { name: 'a wrapped day', day: { shoot: WRAPPED_TIMES }, earnedCents: 175000 },
    { name: 'a paid day, once', day: { payment: {} }, earnedCents: 175000 },
    {
      name: 'a flat day that is paid on its own date',
      day: {
        shoot: { date: TODAY, rateUnit: 'flat', wrapTime: null, mealBreaks: [] },
        payment: {},
      },
      earnedCents: 100000,
    },
    {
      name: 'a paid day that moved to a future date',
      day: { shoot: { date: '2027-01-28' }, payment: {} },
      bookedCents: 175000,
    },
    { name: 'a past day without times', day: {}, earnedCents: 100000 },
    {
      name: 'a day canceled at half pay',
      day: { shoot: { isCanceled: true, cancellationPayPct: 50 } },
      earnedCents: 50000,
    },
    {
      name: 'a future day with planned times and a paycheck',
      day: { shoot: { ...PLANNED_TIMES, date: '2027-01-28' }, paycheck: {} },
      bookedCents: 175000,
    },
    { name: 'a February booking', day: { shoot: { date: '2027-02-01' } } },
    { name: 'a hold', day: { shoot: { date: '2027-01-28', isTentative: true } } },
    { name: 'a December day paid in January', day: { shoot: { date: '2026-12-31' }, payment: {} } },
    { name: 'a canceled day', day: { shoot: { isCanceled: true }, paycheck: {} } },
  ])('counts $name', ({ day, earnedCents = 0, bookedCents = 0 }) => {
    const state = buildState(buildRecords([buildDay(day)]));

    expect(selectGoalSummary(state, DEFAULT_CLOCK)).toMatchObject({ earnedCents, bookedCents });
  });

  test.each([
    { shoot: WRAPPED_TIMES, expected: false },
    { shoot: PLANNED_TIMES, expected: true },
  ])(
    'sets isEarnedEstimated to $expected for a past day whose isWrapPlanned is $expected',
    ({ shoot, expected }) => {
      const state = buildState(buildRecords([buildDay({ shoot })]));

      expect(selectGoalSummary(state, DEFAULT_CLOCK).isEarnedEstimated).toBe(expected);
    },
  );

  test('counts a residual in the month in which it was received', () => {
    const payments = [
      buildPayment({ kind: 'residual', payStubGrossCents: 4317, receivedCents: 3238 }),
      buildPayment({ kind: 'residual', receivedDate: '2026-12-31' }),
    ];

    expect(selectGoalSummary(buildState({ payments }), DEFAULT_CLOCK).earnedCents).toBe(4317);
  });
});
