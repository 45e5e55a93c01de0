import { addDays } from '../../../src/domain/dates';
import {
  isSummaryNotificationId,
  planOverdueAlerts,
} from '../../../src/domain/payments/overdueAlerts';
import { buildDay } from '../../support/factories';

const BEFORE_ALERT = Date.parse('2027-03-10T12:00-08:00');
const ALERT_TIME = Date.parse('2027-03-16T09:00-07:00');
const AFTER_ALERT = Date.parse('2027-03-21T12:00-07:00');
const NO_CHANGE = { notifications: [], canceledIds: [], alertChanges: {} };

function buildRow(id, { expectedDate = '2027-03-01', isCanceled = false, payment } = {}) {
  return buildDay({ shoot: { id, isCanceled }, paycheck: { expectedDate }, payment });
}

const ROW = buildRow('first');
const FOUR_ROWS = ['first', 'second', 'third', 'fourth'].map((id) => buildRow(id));

/** Returns a planner that stores each plan's changes, as a device does. */
function createPlanner() {
  const storedAlerts = {};
  return (rows, now, options) => {
    const plan = planOverdueAlerts(rows, storedAlerts, {
      now,
      timeZone: 'America/Los_Angeles',
      ...options,
    });
    for (const [id, alert] of Object.entries(plan.alertChanges)) {
      if (alert === null) {
        delete storedAlerts[id];
      } else {
        storedAlerts[id] = alert;
      }
    }
    return plan;
  };
}

describe('planOverdueAlerts', () => {
  let planAlerts;

  beforeEach(() => {
    planAlerts = createPlanner();
  });

  test.each([
    { name: 'for 09:00 on the overdue date', now: BEFORE_ALERT, timestamp: ALERT_TIME },
    { name: 'for 09:00 earlier on the overdue date', now: ALERT_TIME - 1, timestamp: ALERT_TIME },
    { name: 'immediately when already overdue', now: AFTER_ALERT, timestamp: AFTER_ALERT },
  ])('schedules one alert $name', ({ now, timestamp }) => {
    expect(planAlerts([ROW], now).notifications).toEqual([
      { id: 'first', timestamp, paycheckIds: ['first'] },
    ]);
  });

  test('changes nothing when planned again', () => {
    planAlerts([ROW], BEFORE_ALERT);

    expect(planAlerts([ROW], BEFORE_ALERT + 1)).toEqual(NO_CHANGE);
  });

  test('schedules a pending alert again on launch', () => {
    const { notifications } = planAlerts([ROW], BEFORE_ALERT);

    expect(planAlerts([ROW], BEFORE_ALERT, { reschedulesAll: true })).toEqual({
      ...NO_CHANGE,
      notifications,
    });
  });

  test.each([
    { name: 'a scheduled alert', firstTime: BEFORE_ALERT, launchTime: ALERT_TIME },
    { name: 'an immediate alert', firstTime: AFTER_ALERT, launchTime: AFTER_ALERT + 1 },
    { name: 'the clock is set back', firstTime: AFTER_ALERT, launchTime: AFTER_ALERT - 60_000 },
  ])('does not alert again on a launch after $name', ({ firstTime, launchTime }) => {
    planAlerts([ROW], firstTime);

    expect(planAlerts([ROW], launchTime, { reschedulesAll: true })).toEqual(NO_CHANGE);
  });

  test('does not alert again in a zone where it is not yet 09:00', () => {
    planAlerts([ROW], BEFORE_ALERT);

    expect(planAlerts([ROW], ALERT_TIME, { timeZone: 'Pacific/Honolulu' })).toEqual(NO_CHANGE);
  });

  test.each([
    { name: 'paid', rows: [buildRow('first', { payment: {} })] },
    { name: 'canceled', rows: [buildRow('first', { isCanceled: true })] },
    { name: 'deleted', rows: [] },
  ])('cancels the pending alert of a $name shoot', ({ rows }) => {
    planAlerts([ROW], BEFORE_ALERT);

    expect(planAlerts(rows, BEFORE_ALERT)).toEqual({
      notifications: [],
      canceledIds: ['first'],
      alertChanges: { first: null },
    });
  });

  test('removes a delivered alert when the check is paid', () => {
    planAlerts([ROW], AFTER_ALERT);

    expect(planAlerts([buildRow('first', { payment: {} })], AFTER_ALERT).canceledIds).toEqual([
      'first',
    ]);
  });

  test('does not alert again when a payment is undone', () => {
    planAlerts([ROW], AFTER_ALERT);
    planAlerts([buildRow('first', { payment: {} })], AFTER_ALERT);

    expect(planAlerts([ROW], AFTER_ALERT)).toEqual(NO_CHANGE);
  });

  test.each([
    { state: 'pending', now: BEFORE_ALERT },
    { state: 'delivered', now: AFTER_ALERT },
  ])('moves a $state alert to a new future overdue date', ({ now }) => {
    planAlerts([ROW], now);

    const { notifications } = planAlerts([buildRow('first', { expectedDate: '2027-04-01' })], now);

    expect(notifications).toMatchObject([
      { id: 'first', timestamp: Date.parse('2027-04-16T09:00-07:00') },
    ]);
  });

  test('does not alert again when the new overdue date is also past', () => {
    planAlerts([ROW], AFTER_ALERT);

    expect(planAlerts([buildRow('first', { expectedDate: '2027-03-02' })], AFTER_ALERT)).toEqual(
      NO_CHANGE,
    );
  });

  test('keeps three simultaneous alerts separate', () => {
    expect(planAlerts(FOUR_ROWS.slice(1), AFTER_ALERT).notifications).toHaveLength(3);
  });

  test.each([
    { state: 'pending', now: BEFORE_ALERT },
    { state: 'immediate', now: AFTER_ALERT },
  ])('combines four simultaneous $state alerts into a summary', ({ now }) => {
    const { notifications } = planAlerts(FOUR_ROWS, now);

    expect(notifications).toMatchObject([{ paycheckIds: ['first', 'second', 'third', 'fourth'] }]);
    expect(isSummaryNotificationId(notifications[0].id)).toBe(true);
  });

  test('replaces a pending summary with separate alerts when three checks remain', () => {
    const [summary] = planAlerts(FOUR_ROWS, BEFORE_ALERT).notifications;

    expect(planAlerts(FOUR_ROWS.slice(1), BEFORE_ALERT)).toMatchObject({
      notifications: [{ id: 'second' }, { id: 'third' }, { id: 'fourth' }],
      canceledIds: [summary.id],
    });
  });

  test('schedules a pending summary again when it loses one of five checks', () => {
    planAlerts([...FOUR_ROWS, buildRow('fifth')], BEFORE_ALERT);

    expect(planAlerts(FOUR_ROWS, BEFORE_ALERT).notifications[0].paycheckIds).toHaveLength(4);
  });

  describe('with 60 checks on consecutive dates', () => {
    const dates = Array.from({ length: 60 }, (_date, index) => addDays('2027-03-01', index));
    const rows = dates.map((expectedDate) => buildRow(expectedDate, { expectedDate })).reverse();

    test('schedules the earliest 50', () => {
      expect(planAlerts(rows, BEFORE_ALERT).notifications.map(({ id }) => id)).toEqual(
        dates.slice(0, 50),
      );
    });

    test('schedules the 51st once the first is delivered', () => {
      planAlerts(rows, BEFORE_ALERT);

      expect(planAlerts(rows, ALERT_TIME).notifications).toMatchObject([{ id: dates[50] }]);
    });
  });
});
