import { buildExpectedDay, buildOverdueDay, buildTomorrowDay, NOW } from './support';
import { addDays, MS_PER_MINUTE } from '../../../src/domain/dates';
import {
  cancelNotifications,
  startAlertReconciler,
} from '../../../src/features/alerts/alertReconciler';
import { mergeServerRecords } from '../../../src/sync/mergeServerRecords';
import { flushPromises } from '../../support/clock';
import { buildPullPage } from '../../support/createFakeApi';
import { createTestClient, startTestClient } from '../../support/createTestClient';
import { buildDay, buildPayment, buildRecords } from '../../support/factories';
import { RATES } from '../../support/rates';

const RETRY_TIMEOUT_MS = 60_000;

beforeEach(() => jest.setSystemTime(new Date(NOW)));

/** Creates an offline client whose pulls return `pages` in order, and then fail. */
async function createClientWithDays(days, pages = []) {
  const routes = {
    'GET /rates': () => RATES,
    'GET /sync': () => pages.shift() ?? Promise.reject(new Error('Network Error')),
  };
  const client = await createTestClient({ records: buildRecords(days), routes });
  return { client, device: client.services.device };
}

function buildPage(records, { hasMore = false } = {}) {
  return buildPullPage({ records, hasMore, cursor: hasMore ? 2 : 3, revision: 3 });
}

function findEveningReminder(device) {
  return device.getScheduledNotifications().find(({ id }) => id.startsWith('reminder_evening'));
}

async function startReconciler({ store, actions, services }) {
  const stopReconciler = startAlertReconciler({ store, actions, services, onFailure: jest.fn() });
  await flushPromises();
  return stopReconciler;
}

describe('startAlertReconciler', () => {
  test('makes the four reminders of a day exact once exact alarms are allowed', async () => {
    const { client, device } = await createClientWithDays([buildTomorrowDay()]);
    const listExactFlags = () => device.getScheduledNotifications().map(({ isExact }) => isExact);
    device.setPermission('exactAlarms', 'denied');
    await startReconciler(client);
    expect(listExactFlags()).toEqual([false, false, false, false]);

    device.setPermission('exactAlarms', 'granted');
    device.emitForeground();
    await flushPromises();

    expect(listExactFlags()).toEqual([true, true, true, true]);
  });

  test('names no time zone in a reminder for an alias of the device’s', async () => {
    const day = buildTomorrowDay({ callTime: '07:00', locationLabel: '', timeZone: 'US/Pacific' });
    const { client, device } = await createClientWithDays([day]);

    await startReconciler(client);

    expect(findEveningReminder(device).body).toMatch(/^Call 7:00\sAM$/);
  });

  test('schedules an alert at 09:00 local time on the overdue date', async () => {
    const { client, device } = await createClientWithDays([buildExpectedDay()]);

    await startReconciler(client);

    expect(device.getScheduledNotifications()).toMatchObject([
      {
        title: 'Your Harbor Lights check is overdue',
        body: '$1,750.00 for Jan 12. Tap to follow up.',
        deliveryTimestamp: Date.parse('2027-03-16T09:00:00-07:00'),
      },
    ]);
  });

  test('removes a pending alert when overdue alerts are switched off', async () => {
    const { client, device } = await createClientWithDays([buildExpectedDay()]);
    await startReconciler(client);

    await client.actions.updateProfile({ isOverdueAlertEnabled: false });
    await flushPromises();

    expect(device.getScheduledNotifications()).toEqual([]);
  });

  test('does not repeat an immediate alert after a restart', async () => {
    const { client, device } = await createClientWithDays([buildOverdueDay()]);
    const stopReconciler = await startReconciler(client);
    stopReconciler();

    await startReconciler(await startTestClient(client.services));

    expect(device.getDeliveredNotifications()).toHaveLength(1);
  });

  test('reschedules at launch an alert that the system dropped', async () => {
    const { client, device } = await createClientWithDays([buildExpectedDay()]);
    const stopReconciler = await startReconciler(client);
    stopReconciler();
    await client.services.notifier.cancelAll();

    await startReconciler(await startTestClient(client.services));

    expect(device.getScheduledNotifications()).toHaveLength(1);
  });

  test('replaces a delivered alert with one for the new expected date', async () => {
    const day = buildOverdueDay();
    const { client, device } = await createClientWithDays([day]);
    await startReconciler(client);
    const cancel = jest.spyOn(client.services.notifier, 'cancel');

    await client.actions.setCheckDueDate([day.shoot.id], { expectedDate: '2027-03-01' });
    await flushPromises();

    expect(cancel).toHaveBeenCalledWith(day.shoot.id);
    expect(device.getScheduledNotifications()).toMatchObject([
      { deliveryTimestamp: Date.parse('2027-03-16T09:00:00-07:00') },
    ]);
  });

  test('delivers one summary for four overdue checks', async () => {
    const { client, device } = await createClientWithDays(
      Array.from({ length: 4 }, () => buildOverdueDay()),
    );

    await startReconciler(client);

    expect(device.getDeliveredNotifications()).toMatchObject([{ title: '4 checks are overdue' }]);
  });

  test('cancels the alert when a payment arrives from another device', async () => {
    const day = buildExpectedDay();
    const page = buildPage({ payments: [buildPayment({ shootIds: [day.shoot.id] })] });
    const { client, device } = await createClientWithDays([day], [page]);
    await startReconciler(client);

    await client.sync.syncNow();
    await flushPromises();

    expect(device.getScheduledNotifications()).toEqual([]);
  });

  test('updates the text of a scheduled alert when the gross changes', async () => {
    const day = buildExpectedDay();
    const { client, device } = await createClientWithDays([day]);
    await startReconciler(client);

    await client.actions.updateShoot(day.shoot.id, { rateCents: 200000 });
    await flushPromises();

    expect(device.getScheduledNotifications()).toMatchObject([
      { body: '$3,500.00 for Jan 12. Tap to follow up.' },
    ]);
  });

  test('alerts only for the unpaid check when a payment arrives a page after its shoot', async () => {
    const unpaidDay = buildOverdueDay();
    const { payments, ...firstRecords } = buildRecords([
      unpaidDay,
      buildOverdueDay({ payment: {} }),
    ]);
    const pages = [buildPage(firstRecords, { hasMore: true })];
    const { client, device } = await createClientWithDays([], pages);
    await startReconciler(client);
    await client.sync.syncNow();
    await flushPromises();

    pages.push(buildPage({ payments }));
    await client.sync.syncNow();
    await flushPromises();

    expect(device.getDeliveredNotifications()).toMatchObject([{ id: unpaidDay.shoot.id }]);
  });

  test('does not request the permission without an unpaid or upcoming day', async () => {
    const { client, device } = await createClientWithDays([buildOverdueDay({ payment: {} })]);

    await startReconciler(client);

    expect(device.getState().permissions.notifications).toBe('undetermined');
  });

  test('defers an alert until the denied permission is granted in Settings', async () => {
    const { client, device } = await createClientWithDays([buildOverdueDay()]);
    device.setPermission('notifications', 'denied');
    await startReconciler(client);
    expect(device.getDeliveredNotifications()).toEqual([]);

    device.setPermission('notifications', 'granted');
    device.emitForeground();
    await flushPromises();

    expect(device.getDeliveredNotifications()).toHaveLength(1);
  });

  test.each([
    { service: 'notifier', method: 'schedule' },
    { service: 'storage', method: 'setMany' },
  ])('delivers one alert after $method rejects once', async ({ service, method }) => {
    const { client, device } = await createClientWithDays([buildOverdueDay()]);
    jest.spyOn(client.services[service], method).mockRejectedValueOnce(new Error('ENOSPC'));

    await startReconciler(client);
    await jest.advanceTimersByTimeAsync(RETRY_TIMEOUT_MS);

    expect(device.getDeliveredNotifications()).toHaveLength(1);
  });
});

describe('startAlertReconciler with old work', () => {
  async function addOverdueDay(client) {
    await mergeServerRecords(client.store, buildRecords([buildOverdueDay()]));
    await flushPromises();
  }

  test.each([
    { pauseMinutes: 10, expected: 1 },
    { pauseMinutes: 20, expected: 3 },
  ])('delivers $expected for three weeks added $pauseMinutes minutes apart', async (batch) => {
    const { client, device } = await createClientWithDays([]);
    await startReconciler(client);

    for (let weekIndex = 0; weekIndex < 3; weekIndex += 1) {
      await addOverdueDay(client);
      await jest.advanceTimersByTimeAsync(batch.pauseMinutes * MS_PER_MINUTE);
    }

    expect(device.getDeliveredNotifications()).toHaveLength(batch.expected);
  });

  test('does not repeat an alert after signing out and in', async () => {
    const day = buildOverdueDay();
    const { client, device } = await createClientWithDays([day]);
    const { services } = client;
    const stopReconciler = await startReconciler(client);
    stopReconciler();
    await client.auth.signOut();
    await cancelNotifications(services);

    await startReconciler(await createTestClient({ services, records: buildRecords([day]) }));

    expect(device.getDeliveredNotifications()).toHaveLength(1);
  });
});

describe('startAlertReconciler with a booking', () => {
  test.each([
    { shoot: { locationLabel: 'Stage 14' }, body: 'Call 7:00\u00a0AM · Stage 14' },
    { shoot: { callTime: null }, body: 'Got your call time yet? Tap to add it.' },
  ])('schedules the evening reminder $body', async ({ shoot, body }) => {
    const { client, device } = await createClientWithDays([buildTomorrowDay(shoot)]);

    await startReconciler(client);

    expect(findEveningReminder(device)).toMatchObject({
      title: 'Harbor Lights tomorrow',
      body,
    });
  });

  test('moves the reminders with the call time', async () => {
    const day = buildDay({ shoot: { date: '2027-03-01' } });
    const { client, device } = await createClientWithDays([day]);
    await startReconciler(client);

    await client.actions.updateShoot(day.shoot.id, { callTime: '08:00' });
    await flushPromises();

    expect(device.getScheduledNotifications()).toMatchObject([
      { deliveryTimestamp: Date.parse('2027-03-01T13:50-08:00') },
      { deliveryTimestamp: Date.parse('2027-03-01T22:00-08:00') },
    ]);
  });

  test('replaces the reminders with the overdue alert on wrap', async () => {
    const day = buildDay({ shoot: { date: '2027-03-01' } });
    const { client, device } = await createClientWithDays([day]);
    await startReconciler(client);

    await client.actions.applyClockTap(day.shoot.id, 'wrapShoot');
    await flushPromises();

    expect(device.getScheduledNotifications()).toMatchObject([
      { title: 'Your Harbor Lights check is overdue' },
    ]);
  });

  test('removes the reminders of an earlier launch for a canceled shoot', async () => {
    const day = buildTomorrowDay();
    const { client, device } = await createClientWithDays([day]);
    const stopReconciler = await startReconciler(client);
    stopReconciler();
    await client.actions.cancelShoot(day.shoot.id);

    await startReconciler(client);

    expect(device.getScheduledNotifications()).toEqual([]);
  });

  test('schedules 50 notifications for 60 bookings and 60 checks', async () => {
    const dates = Array.from({ length: 60 }, (_date, index) => addDays('2027-03-02', index));
    const { client, device } = await createClientWithDays(
      dates.flatMap((date) => [
        buildDay({ shoot: { date } }),
        buildDay({ paycheck: { expectedDate: date } }),
      ]),
    );

    await startReconciler(client);

    expect(device.getScheduledNotifications()).toHaveLength(50);
  });
});
