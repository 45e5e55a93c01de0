import { buildJobs } from '../../dev/demo/buildJobs';
import { buildPayments } from '../../dev/demo/buildPayments';
import { buildProductions } from '../../dev/demo/productions';
import { SHOOT_IDS } from '../../dev/demo/schedule';
import { WARDROBE_ITEMS } from '../../dev/demo/wardrobeItems';
import { addDays, DAYS_PER_WEEK, getTimestamp } from '../../src/domain/dates';
import { getDayPay } from '../../src/domain/pay/dayPay';
import { RECORD_DEFAULTS } from '../../src/domain/recordDefaults';
import {
  selectDatedPayments,
  selectDays,
  selectExpectedChecks,
  selectReviewItems,
  selectShortChecks,
} from '../../src/store/selectors';
import { createEmptyState } from '../../src/store/state';
import { RATES } from '../support/rates';

const TIME_ZONE = 'America/Los_Angeles';
const WEEK_DATES = Array.from({ length: DAYS_PER_WEEK }, (_date, index) =>
  addDays('2027-01-18', index),
);

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

function buildDemoState(clock) {
  const jobs = buildJobs(RATES, clock);
  const payments = buildPayments(jobs, clock.today);
  const days = jobs.flatMap((job) => job.days);
  return {
    ...createEmptyState('demo'),
    rates: RATES,
    wardrobeItems: indexById(WARDROBE_ITEMS),
    paychecks: indexById(days.flatMap((day) => day.paycheck ?? [])),
    productions: indexById(buildProductions(clock.today)),
    shoots: indexById(days.map((day) => day.shoot)),
    payments: indexById(payments.map((payment) => ({ ...RECORD_DEFAULTS.payments, ...payment }))),
  };
}

function listFirstShootIds(checks) {
  return checks.map(({ days }) => days[0].shoot.id).sort();
}

describe.each(WEEK_DATES)('the demo records seeded on %s', (today) => {
  const clock = { today, timeZone: TIME_ZONE, now: getTimestamp(today, '12:00', TIME_ZONE) };
  const state = buildDemoState(clock);

  test('have two overdue checks', () => {
    const checks = selectExpectedChecks(state, clock).filter(({ status }) => status === 'overdue');

    expect(listFirstShootIds(checks)).toEqual(
      [SHOOT_IDS.longOverdue, SHOOT_IDS.overdueWeek].sort(),
    );
  });

  test('have one short check', () => {
    expect(listFirstShootIds(selectShortChecks(state, clock))).toEqual([SHOOT_IDS.underpaid]);
  });

  test('have review items only for two forced calls and one day without times', () => {
    const ruleIds = selectReviewItems(state, clock).map(({ ruleId }) => ruleId);

    expect(ruleIds.sort()).toEqual(['forced_call', 'forced_call', 'missing_times']);
  });

  test('have no check dated after today', () => {
    expect(selectDatedPayments(state).filter(({ receivedDate }) => receivedDate > today)).toEqual(
      [],
    );
  });

  test('have one shoot a date', () => {
    const dates = selectDays(state).map(({ shoot }) => shoot.date);

    expect(dates).toEqual([...new Set(dates)]);
  });

  test('have no contradictory times', () => {
    expect(selectDays(state).filter((day) => getDayPay(day).basis === 'invalid')).toEqual([]);
  });
});
