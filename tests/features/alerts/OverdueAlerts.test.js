import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import { pressButton } from '../../support/interactions';
import { buildRow, renderPaycheck, renderWithRows } from '../payments/support';

describe('OverdueAlerts', () => {
  test('opens the paycheck of a tapped alert', async () => {
    const row = buildRow();
    const { device, getPathname } = await renderWithRows('/payments', [row]);

    await act(async () => device.openNotification(device.getDeliveredNotifications()[0].id));

    expect(getPathname()).toBe(`/paycheck/${row.shoot.id}`);
  });

  test('opens the paycheck of the alert that launched the app', async () => {
    const row = buildRow();
    const services = createTestServices();
    services.device.openNotification(row.shoot.id);

    const { getPathname } = await renderWithRows('/', [row], { services });

    expect(getPathname()).toBe(`/paycheck/${row.shoot.id}`);
  });

  test('opens the overdue list from a tapped summary', async () => {
    const rows = Array.from({ length: 4 }, () => buildRow());
    const { device } = await renderWithRows(`/paycheck/${rows[0].shoot.id}`, rows);

    await act(async () => device.openNotification(device.getDeliveredNotifications()[0].id));

    expect(screen.getByRole('radio', { name: 'Overdue 4' })).toBeChecked();
  });

  test('links to Settings after the permission prompt is declined', async () => {
    const deviceState = { permissionPromptResult: 'denied' };
    const { device } = await renderWithRows('/payments', [buildRow()], { deviceState });

    await pressButton('Open Settings');

    expect(device.getState().openedLinks).toEqual([{ type: 'settings' }]);
  });

  test('shows an error when scheduling rejects', async () => {
    const services = createTestServices();
    jest.spyOn(services.notifier, 'schedule').mockRejectedValue(new Error('Scheduler unavailable'));

    await renderPaycheck(buildRow(), { services });

    expect(screen.getByText(/^Your overdue alerts couldn’t be set/)).toBeOnTheScreen();
  });
});
