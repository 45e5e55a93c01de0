import { listLateFees } from '../../src/domain/payments/lateFees';
import { listMonthExpectedChecks } from '../../src/domain/planning/budget';
import { selectProductionTotals } from '../../src/features/production/productionSelectors';
import {
  selectBookedDays,
  selectExpectedChecks,
  selectForecast,
  selectGoalSummary,
  selectProjectedChecks,
  selectStartedChecks,
} from '../../src/store/selectors';
import { buildWorkedDay, PRODUCTION } from '../domain/payments/support';
import { buildState } from '../support/buildState';
import { buildRecords } from '../support/factories';

const WEDNESDAY = { today: '2027-01-13', now: Date.parse('2027-01-13T20:00:00Z') };
const UNTIMED_FIELDS = { rateCents: 40000, callTime: null, wrapTime: null, mealBreaks: [] };

function buildBooking(dates, fields) {
  const days = dates.map((date) => buildWorkedDay(date, { ...UNTIMED_FIELDS, ...fields }));
  return buildState(buildRecords(days));
}

describe('a week booked Monday to Friday at $400, on Wednesday', () => {
  const state = buildBooking(['11', '12', '13', '14', '15'].map((day) => `2027-01-${day}`));
  const dates = { expectedDate: '2027-01-22', overdueDate: '2027-02-06' };

  test('is one estimated check in the forecast', () => {
    const { weeks, isEstimate } = selectForecast(state, WEDNESDAY);

    expect(weeks[1]).toMatchObject({
      workedCents: 80000,
      bookedCents: 120000,
      items: [{ check: { grossCents: 200000, ...dates } }],
    });
    expect(isEstimate).toBe(true);
  });

  test('is one check in the budget', () => {
    const checks = selectProjectedChecks(state, WEDNESDAY);

    expect(listMonthExpectedChecks(checks, '2027-01', WEDNESDAY.today)).toMatchObject([
      { grossCents: 200000, ...dates },
    ]);
  });

  test('owes two days, on the dates of the whole week', () => {
    expect(selectExpectedChecks(state, WEDNESDAY)).toMatchObject([{ grossCents: 80000, ...dates }]);
  });

  test('has one check to alert for, with the whole week', () => {
    expect(selectStartedChecks(state, WEDNESDAY)).toMatchObject([{ grossCents: 200000, ...dates }]);
  });

  test('counts a mailing deadline of five business days from Friday, skipping January 18', () => {
    const [check] = selectExpectedChecks(state, WEDNESDAY);
    const { contractType, roleType } = check.days[0].shoot;
    const rule = {
      contractType,
      roleType,
      mailingDeadline: 'fifth_business_day',
      centsPerBusinessDay: 1000,
      maxCents: 20000,
    };

    expect(listLateFees(check, { lateFeeRules: [rule], today: WEDNESDAY.today })).toMatchObject([
      { deadlineDate: '2027-01-25' },
    ]);
  });
});

describe('a future $400 day canceled with half pay', () => {
  const state = buildBooking(['2027-01-20'], { isCanceled: true, cancellationPayPct: 50 });

  test('is $200 booked toward the goal', () => {
    expect(selectGoalSummary(state, WEDNESDAY)).toMatchObject({
      earnedCents: 0,
      bookedCents: 20000,
    });
  });

  test('is a booked day for the month view', () => {
    expect(selectBookedDays(state, WEDNESDAY)).toMatchObject([{ shoot: { date: '2027-01-20' } }]);
  });

  test('is an exact $200 in the forecast', () => {
    expect(selectForecast(state, WEDNESDAY)).toMatchObject({
      totalCents: 20000,
      isEstimate: false,
    });
  });

  test('is a $200 check for the budget', () => {
    expect(selectProjectedChecks(state, WEDNESDAY)).toMatchObject([{ grossCents: 20000 }]);
  });

  test('is $200 booked on the production', () => {
    expect(selectProductionTotals(state, WEDNESDAY, PRODUCTION.id)).toMatchObject({
      owedCents: 0,
      bookedCents: 20000,
    });
  });
});
