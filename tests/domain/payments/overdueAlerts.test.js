import { addDays } from '../../../src/domain/dates';
import {
  clearAlertLog,
  listShownAlertIds,
  planOverdueAlerts,
} from '../../../src/domain/payments/overdueAlerts';

const BEFORE_ALERT = Date.parse('2027-03-10T12:00-08:00');
const ALERT_TIME = Date.parse('2027-03-16T09:00-07:00');
const AFTER_ALERT = Date.parse('2027-03-21T12:00-07:00');

function buildCheck(shootIds, fields) {
  const days = shootIds.map((id) => ({ shoot: { id } }));
  return { days, overdueDate: '2027-03-16', status: 'overdue', ...fields };
}

function buildChecks(checkCount) {
  return Array.from({ length: checkCount }, (_check, index) => buildCheck([`shoot_${index}`]));
}

function planAlerts(checks, now, { alertLog = {}, ...options } = {}) {
  const timeZone = 'America/Los_Angeles';
  return planOverdueAlerts(checks, alertLog, { now, timeZone, maxCount: 50, ...options });
}

const WEEK = buildCheck(['monday', 'tuesday']);
const POSTPONED_WEEK = { ...WEEK, overdueDate: '2027-04-16', status: 'expected' };

describe('planOverdueAlerts', () => {
  test.each([
    { name: 'for 09:00 on the overdue date', now: BEFORE_ALERT, timestamp: ALERT_TIME },
    { name: 'for 09:00 earlier on the overdue date', now: ALERT_TIME - 1, timestamp: ALERT_TIME },
    { name: 'immediately when already overdue', now: AFTER_ALERT, timestamp: AFTER_ALERT },
  ])('plans one alert for a week $name', ({ now, timestamp }) => {
    expect(planAlerts([WEEK], now).alerts).toEqual([{ id: 'monday', timestamp, checks: [WEEK] }]);
  });

  test.each([
    { state: 'future', now: BEFORE_ALERT, checkCount: 3, expected: 3 },
    { state: 'future', now: BEFORE_ALERT, checkCount: 4, expected: 1 },
    { state: 'past', now: AFTER_ALERT, checkCount: 2, expected: 1 },
  ])(
    'plans $expected for $checkCount checks on one $state date',
    ({ now, checkCount, expected }) => {
      expect(planAlerts(buildChecks(checkCount), now).alerts).toHaveLength(expected);
    },
  );

  test('plans only the earliest alerts within maxCount', () => {
    const dates = [2, 0, 1].map((dayCount) => addDays('2027-03-16', dayCount));
    const checks = dates.map((overdueDate) => buildCheck([overdueDate], { overdueDate }));

    expect(planAlerts(checks, BEFORE_ALERT, { maxCount: 2 }).alerts).toMatchObject([
      { id: '2027-03-16' },
      { id: '2027-03-17' },
    ]);
  });

  test('never alerts for a check that was muted', () => {
    const { alertLog } = planAlerts([WEEK], AFTER_ALERT, { mutesNewChecks: true });

    expect(planAlerts([WEEK], AFTER_ALERT + 1, { alertLog }).alerts).toEqual([]);
  });
});

describe('planOverdueAlerts after scheduling an alert', () => {
  const { alertLog } = planAlerts([WEEK], BEFORE_ALERT);

  test('moves it with the overdue date', () => {
    expect(planAlerts([POSTPONED_WEEK], BEFORE_ALERT, { alertLog }).alerts).toMatchObject([
      { timestamp: Date.parse('2027-04-16T09:00-07:00') },
    ]);
  });

  test('forgets it when the check is no longer owed', () => {
    expect(planAlerts([], BEFORE_ALERT, { alertLog }).alertLog).toEqual({});
  });

  test.each(['America/Los_Angeles', 'Pacific/Honolulu'])(
    'does not repeat it in %s once its time has come',
    (timeZone) => {
      expect(planAlerts([WEEK], ALERT_TIME, { alertLog, timeZone }).alerts).toEqual([]);
    },
  );

  test.each([
    { moment: 'before', signOutTime: ALERT_TIME - 1, expected: 1 },
    { moment: 'after', signOutTime: ALERT_TIME + 1, expected: 0 },
  ])('plans $expected after a sign-out $moment its time', ({ signOutTime, expected }) => {
    const clearedLog = clearAlertLog(alertLog, signOutTime);

    expect(planAlerts([WEEK], AFTER_ALERT, { alertLog: clearedLog }).alerts).toHaveLength(expected);
  });
});

describe('planOverdueAlerts after delivering an alert', () => {
  const { alertLog } = planAlerts([WEEK], AFTER_ALERT);
  const changes = [
    { name: 'payment', checks: [] },
    { name: 'later due date', checks: [POSTPONED_WEEK] },
  ];

  test('keeps it shown while the check is overdue', () => {
    const plan = planAlerts([WEEK], AFTER_ALERT + 1, { alertLog });

    expect(listShownAlertIds(plan.alertLog, AFTER_ALERT + 1)).toContain('monday');
  });

  test.each(changes)('removes it after a $name', ({ checks }) => {
    const plan = planAlerts(checks, AFTER_ALERT, { alertLog });

    expect(listShownAlertIds(plan.alertLog, AFTER_ALERT)).toEqual([]);
  });

  test.each(changes)('does not repeat it when a $name is undone', ({ checks }) => {
    const plan = planAlerts(checks, AFTER_ALERT, { alertLog });

    expect(planAlerts([WEEK], AFTER_ALERT, { alertLog: plan.alertLog }).alerts).toEqual([]);
  });

  test('plans another for the new date of a postponed check', () => {
    expect(planAlerts([POSTPONED_WEEK], AFTER_ALERT, { alertLog }).alerts).toMatchObject([
      { timestamp: Date.parse('2027-04-16T09:00-07:00') },
    ]);
  });

  test('does not repeat the alert of a postponed check', () => {
    const plan = planAlerts([POSTPONED_WEEK], AFTER_ALERT, { alertLog });
    const options = { alertLog: plan.alertLog, timeZone: 'Pacific/Honolulu' };

    const { alerts } = planAlerts([POSTPONED_WEEK], Date.parse('2027-04-16T09:00-07:00'), options);

    expect(alerts).toEqual([]);
  });

  test('does not repeat it when the check gains and loses a day', () => {
    const check = buildCheck(['tuesday', 'friday']);

    expect(planAlerts([check], AFTER_ALERT, { alertLog }).alerts).toEqual([]);
  });

  test('does not repeat it when the clock is set back', () => {
    expect(planAlerts([WEEK], AFTER_ALERT - 60_000, { alertLog }).alerts).toEqual([]);
  });
});
