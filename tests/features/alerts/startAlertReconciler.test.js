import { startAlertReconciler } from '../../../src/features/alerts/startAlertReconciler';
import { flushPromises } from '../../support/clock';
import { buildPullPage } from '../../support/createFakeApi';
import { createTestClient, startTestClient } from '../../support/createTestClient';
import { buildPaycheckPayment, buildRecords } from '../../support/factories';
import { RATES } from '../../support/rates';
import { buildExpectedRow, buildRow, NOW } from '../payments/support';

const RETRY_TIMEOUT_MS = 60_000;

beforeEach(() => jest.setSystemTime(new Date(NOW)));

/** Creates an offline client whose pulls return `pages` in order, and then fail. */
async function createClientWithRows(rows, pages = []) {
  const routes = {
    'GET /rates': () => RATES,
    'GET /sync': () => pages.shift() ?? Promise.reject(new Error('Network Error')),
  };
  const client = await createTestClient({ records: buildRecords(rows), routes });
  return { client, device: client.services.device };
}

function buildPage(records, { hasMore = false } = {}) {
  return buildPullPage({ records, hasMore, cursor: hasMore ? 2 : 3, revision: 3 });
}

async function startReconciler({ store, actions, services }) {
  const stopReconciler = startAlertReconciler({ store, actions, services, onFailure: jest.fn() });
  await flushPromises();
  return stopReconciler;
}

describe('startAlertReconciler', () => {
  test('schedules an alert at 09:00 local time on the overdue date', async () => {
    const { client, device } = await createClientWithRows([buildExpectedRow()]);

    await startReconciler(client);

    expect(device.getScheduledNotifications()).toMatchObject([
      {
        title: 'Your Harbor Lights check is overdue',
        body: '$1,750.00 for Jan 12. Tap to follow up.',
        deliveryTimestamp: Date.parse('2027-03-16T09:00:00-07:00'),
      },
    ]);
  });

  test('does not repeat an immediate alert after a restart', async () => {
    const { client, device } = await createClientWithRows([buildRow()]);
    const stopReconciler = await startReconciler(client);
    stopReconciler();

    await startReconciler(await startTestClient(client.services));

    expect(device.getDeliveredNotifications()).toHaveLength(1);
  });

  test('reschedules at launch an alert that the system dropped', async () => {
    const { client, device } = await createClientWithRows([buildExpectedRow()]);
    const stopReconciler = await startReconciler(client);
    stopReconciler();
    await client.services.notifier.cancelAll();

    await startReconciler(await startTestClient(client.services));

    expect(device.getScheduledNotifications()).toHaveLength(1);
  });

  test('delivers one summary for four overdue checks', async () => {
    const { client, device } = await createClientWithRows(
      Array.from({ length: 4 }, () => buildRow()),
    );

    await startReconciler(client);

    expect(device.getDeliveredNotifications()).toMatchObject([{ title: '4 checks are overdue' }]);
  });

  test('cancels the alert when a payment arrives from another device', async () => {
    const row = buildExpectedRow();
    const page = buildPage({ paycheckPayments: [buildPaycheckPayment({ id: row.shoot.id })] });
    const { client, device } = await createClientWithRows([row], [page]);
    await startReconciler(client);

    await client.sync.syncNow();
    await flushPromises();

    expect(device.getScheduledNotifications()).toEqual([]);
  });

  test('updates the text of a scheduled alert when the gross changes', async () => {
    const row = buildExpectedRow();
    const { client, device } = await createClientWithRows([row]);
    await startReconciler(client);

    await client.actions.updateShoot(row.shoot.id, { rateCents: 200000 });
    await flushPromises();

    expect(device.getScheduledNotifications()).toMatchObject([
      { body: '$3,500.00 for Jan 12. Tap to follow up.' },
    ]);
  });

  test('alerts only for the unpaid check when a payment arrives a page after its paycheck', async () => {
    const unpaidRow = buildRow();
    const { paycheckPayments, ...firstRecords } = buildRecords([
      unpaidRow,
      buildRow({ payment: {} }),
    ]);
    const pages = [buildPage(firstRecords, { hasMore: true })];
    const { client, device } = await createClientWithRows([], pages);
    await startReconciler(client);
    await client.sync.syncNow();
    await flushPromises();

    pages.push(buildPage({ paycheckPayments }));
    await client.sync.syncNow();
    await flushPromises();

    expect(device.getDeliveredNotifications()).toMatchObject([{ id: unpaidRow.shoot.id }]);
  });

  test('does not request the permission without an unpaid paycheck', async () => {
    const { client, device } = await createClientWithRows([buildRow({ payment: {} })]);

    await startReconciler(client);

    expect(device.getState().permissions.notifications).toBe('undetermined');
  });

  test('defers an alert until the denied permission is granted in Settings', async () => {
    const { client, device } = await createClientWithRows([buildRow()]);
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
    const { client, device } = await createClientWithRows([buildRow()]);
    jest.spyOn(client.services[service], method).mockRejectedValueOnce(new Error('ENOSPC'));

    await startReconciler(client);
    await jest.advanceTimersByTimeAsync(RETRY_TIMEOUT_MS);

    expect(device.getDeliveredNotifications()).toHaveLength(1);
  });
});
