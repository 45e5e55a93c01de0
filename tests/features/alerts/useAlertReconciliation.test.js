import { act, screen } from '@testing-library/react-native';

import { buildExpectedDay, buildOverdueDay, buildTomorrowDay, NOW } from './support';
import { createTestServices } from '../../support/createTestServices';
import { buildRecords } from '../../support/factories';
import { advanceTime, pressButton, toggleSwitch } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { revokeSession } from '../auth/support';

function renderWithDays(path, days, options) {
  return renderApp(path, { now: NOW, records: buildRecords(days), ...options });
}

describe('useAlertReconciliation', () => {
  test('removes a reminder that is switched off in Profile', async () => {
    const { device } = await renderWithDays('/profile', [buildTomorrowDay()]);
    await pressButton(/^Reminders/);

    await toggleSwitch(/^Meal penalty/);
    await advanceTime(0);

    expect(device.getScheduledNotifications().map(({ title }) => title)).toEqual([
      'On set: Harbor Lights',
      'Harbor Lights tomorrow',
      'Still on set?',
    ]);
  });

  test.each(['invalid_token', 'password_reset', 'account_deleted'])(
    'cancels alerts and reminders when the session ends with %s',
    async (code) => {
      const routes = {};
      const days = [buildExpectedDay(), buildTomorrowDay()];
      const { client, device } = await renderWithDays('/', days, { routes });
      expect(device.getScheduledNotifications()).toHaveLength(5);

      await revokeSession({ client, routes }, code);

      expect(device.getScheduledNotifications()).toEqual([]);
    },
  );

  test('leaves no alert log after the account is deleted', async () => {
    const routes = { 'DELETE /account': () => '' };
    const { client } = await renderWithDays('/', [buildOverdueDay()], { routes });

    await act(() => client.auth.deleteAccount());
    await advanceTime(0);

    expect(await client.services.storage.getAllKeys()).toEqual(['formatVersion']);
  });

  test('links to Settings after the permission prompt is declined', async () => {
    const deviceState = { permissionPromptResult: 'denied' };
    const { device } = await renderWithDays('/payments', [buildOverdueDay()], { deviceState });

    await pressButton('Open Settings');

    expect(device.getState().openedLinks).toEqual([{ type: 'settings' }]);
  });

  test('shows an error when scheduling rejects', async () => {
    const services = createTestServices();
    jest.spyOn(services.notifier, 'schedule').mockRejectedValue(new Error('Scheduler unavailable'));

    await renderWithDays('/payments', [buildOverdueDay()], { services });

    expect(screen.getByText(/^Your overdue alerts and reminders couldn’t/)).toBeOnTheScreen();
  });
});

describe('a tapped notification', () => {
  test('opens the check of an alert', async () => {
    const day = buildOverdueDay();
    const { device, getPathname } = await renderWithDays('/payments', [day]);

    await act(async () => device.openNotification(device.getDeliveredNotifications()[0].id));

    expect(getPathname()).toBe(`/paycheck/${day.shoot.id}`);
  });

  test('opens the check of the alert that launched the app', async () => {
    const day = buildOverdueDay();
    const services = createTestServices();
    services.device.openNotification(day.shoot.id);

    const { getPathname } = await renderWithDays('/', [day], { services });

    expect(getPathname()).toBe(`/paycheck/${day.shoot.id}`);
  });

  test('opens the overdue list of a summary', async () => {
    const { device } = await renderWithDays('/', [buildOverdueDay(), buildOverdueDay()]);

    await act(async () => device.openNotification(device.getDeliveredNotifications()[0].id));

    expect(screen.getByRole('radio', { name: 'Overdue 2' })).toBeChecked();
  });

  test('opens the shoot of a reminder', async () => {
    const day = buildTomorrowDay();
    const { device, getPathname } = await renderWithDays('/', [day]);

    await act(async () => device.openNotification(device.getScheduledNotifications()[0].id));

    expect(getPathname()).toBe(`/shoot/${day.shoot.id}`);
  });
});
