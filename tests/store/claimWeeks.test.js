import { getLastFullWeekStartDate } from '../../src/domain/earnings/claimWeeks';
import { selectClaimWeeks, selectClaimWeekStart } from '../../src/store/selectors';
import { buildState, DEFAULT_CLOCK } from '../support/buildState';
import { buildDay, buildPayment, buildRecords } from '../support/factories';

const SUNDAY = '2027-01-10';
const NO_TIMES = { callTime: null, wrapTime: null, mealBreaks: [] };
const OVERNIGHT = { callTime: '18:00', wrapTime: '02:00', wrapsNextDay: true, mealBreaks: [] };

/** Builds a wrapped day of 12 hours and $1,750 on Tuesday, January 12. */
function buildWorkDay(shoot, options) {
  return buildDay({ shoot: { date: '2027-01-12', ...shoot }, paycheck: {}, ...options });
}

/** Returns the weeks of January 10 and January 3. */
function listWeeks(records, clock = DEFAULT_CLOCK) {
  return selectClaimWeeks(buildState(records), clock, SUNDAY, 2);
}

function getWeek(...days) {
  return listWeeks(buildRecords(days))[0];
}

function listNoticeTypes({ notices }) {
  return notices.map(({ type }) => type);
}

describe('getLastFullWeekStartDate', () => {
  test.each([
    { today: '2027-01-16', weekStart: 'sunday', expected: '2027-01-03' },
    { today: '2027-01-17', weekStart: 'sunday', expected: '2027-01-10' },
    { today: '2027-01-17', weekStart: 'monday', expected: '2027-01-04' },
    { today: '2027-01-18', weekStart: 'monday', expected: '2027-01-11' },
  ])('returns $expected on $today for weeks from $weekStart', ({ today, weekStart, expected }) => {
    expect(getLastFullWeekStartDate(today, weekStart)).toBe(expected);
  });
});

describe('selectClaimWeekStart', () => {
  test.each([
    { profile: {}, dayState: null, expected: 'sunday' },
    { profile: { workState: 'NY' }, dayState: null, expected: 'monday' },
    { profile: {}, dayState: 'NY', expected: 'monday' },
    { profile: { workState: 'CA' }, dayState: 'NY', expected: 'sunday' },
    { profile: { workState: 'NY', claimWeekStart: 'sunday' }, dayState: null, expected: 'sunday' },
  ])('returns $expected for $profile and a day in $dayState', ({ profile, dayState, expected }) => {
    const state = buildState(buildRecords([buildWorkDay({ workState: dayState })]), profile);

    expect(selectClaimWeekStart(state, DEFAULT_CLOCK)).toBe(expected);
  });
});

describe('selectClaimWeeks', () => {
  test('sums the days from Sunday to Saturday', () => {
    const dates = ['2027-01-09', SUNDAY, '2027-01-16', '2027-01-17'];

    expect(getWeek(...dates.map((date) => buildWorkDay({ date })))).toMatchObject({
      grossCents: 350000,
      workedMinutes: 1440,
      workDayCount: 2,
      lastWorkDate: '2027-01-16',
      notices: [],
    });
  });

  test('counts an overnight Saturday whole in its own week, with a notice in both', () => {
    const day = buildWorkDay({ date: '2027-01-09', ...OVERNIGHT });

    expect(listWeeks(buildRecords([day]))).toMatchObject([
      { workedMinutes: 0, notices: [{ type: 'started_previous_week' }] },
      { workedMinutes: 480, notices: [{ type: 'ends_next_week' }] },
    ]);
  });

  test('reports a Saturday that is still shooting on Sunday morning', () => {
    const day = buildWorkDay({ ...NO_TIMES, date: '2027-01-16', callTime: '18:00' });
    const clock = { today: '2027-01-17', now: Date.parse('2027-01-17T01:00:00-08:00') };

    expect(listWeeks(buildRecords([day]), clock)[0]).toMatchObject({
      grossCents: 0,
      notices: [{ type: 'unwrapped' }],
    });
  });

  test.each([
    { name: 'a passed hold', shoot: { isTentative: true }, cents: 0, types: ['hold'] },
    {
      name: 'a released hold',
      shoot: { isTentative: true, isCanceled: true },
      cents: 0,
      types: [],
    },
    {
      name: 'a day canceled with half pay',
      shoot: { isCanceled: true, cancellationPayPct: 50 },
      cents: 50000,
      types: [],
    },
    { name: 'a paid day off', shoot: { ...NO_TIMES, workType: 'idle' }, cents: 100000, types: [] },
  ])('counts $cents cents and no work for $name', ({ shoot, cents, types }) => {
    const week = getWeek(buildWorkDay(shoot));

    expect(week).toMatchObject({ grossCents: cents, workedMinutes: 0, lastWorkDate: null });
    expect(listNoticeTypes(week)).toEqual(types);
  });

  test.each([
    { rateUnit: 'flat', isGrossEstimated: false, type: 'unknown_hours' },
    { rateUnit: 'daily', isGrossEstimated: true, type: 'estimate' },
  ])('reports $type for a $rateUnit day without times', ({ rateUnit, isGrossEstimated, type }) => {
    expect(getWeek(buildWorkDay({ ...NO_TIMES, rateUnit }))).toMatchObject({
      grossCents: 100000,
      isGrossEstimated,
      hasUnknownHours: true,
      notices: [{ type }],
    });
  });

  test('divides a weekly rate between the weeks of its days', () => {
    const terms = { rateUnit: 'weekly', rateCents: 500000, contractType: 'sag_aftra' };
    const times = { callTime: '08:00', wrapTime: '14:00', mealBreaks: [] };
    const { production } = buildWorkDay();
    const days = ['07', '08', '09', '10', '11'].map((dayOfMonth) =>
      buildWorkDay({ ...terms, ...times, date: `2027-01-${dayOfMonth}` }, { production }),
    );
    const records = { ...buildRecords(days), productions: [production] };

    expect(listWeeks(records)).toMatchObject([{ grossCents: 200000 }, { grossCents: 300000 }]);
  });

  test.each([
    { stubCents: 150000, notices: [{ type: 'check_differs', paidCents: 150000 }] },
    { stubCents: 190000, notices: [{ type: 'check_differs', paidCents: 190000 }] },
    { stubCents: 175000, notices: [] },
  ])('counts the calculated pay of a day whose stub is $stubCents', ({ stubCents, notices }) => {
    const day = buildWorkDay({}, { payment: { payStubGrossCents: stubCents } });

    expect(getWeek(day)).toMatchObject({ grossCents: 175000, notices });
  });

  test('joins the productions of one employer and keeps those without one apart', () => {
    const days = ['Marquee', 'MARQUEE', null, null].map((payrollCompany) =>
      buildWorkDay({}, { production: { payrollCompany } }),
    );

    expect(getWeek(...days).employers.map(({ grossCents }) => grossCents)).toEqual([
      350000, 175000, 175000,
    ]);
  });

  test.each([
    { kind: 'residual', residualCents: 4317, receivedCount: 1 },
    { kind: 'holding_fee', residualCents: 4317, receivedCount: 1 },
    { kind: 'other', residualCents: 0, receivedCount: 1 },
    { kind: 'reimbursement', residualCents: 0, receivedCount: 0 },
  ])('keeps a $kind out of the wages', ({ kind, residualCents, receivedCount }) => {
    const payment = buildPayment({ kind, receivedDate: SUNDAY, payStubGrossCents: 4317 });

    const [week] = listWeeks({ payments: [payment] });

    expect(week).toMatchObject({ grossCents: 0, residuals: { grossCents: residualCents } });
    expect(week.receivedShares).toHaveLength(receivedCount);
  });

  test("leaves out a day's per diem", () => {
    const reimbursements = [{ id: 'per-diem', label: 'Per diem', amountCents: 7000 }];

    expect(getWeek(buildWorkDay({}, { paycheck: { reimbursements } })).grossCents).toBe(175000);
  });
});
