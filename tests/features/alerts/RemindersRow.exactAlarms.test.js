import { act, screen } from '@testing-library/react-native';

import { RemindersRow } from '../../../src/features/alerts/RemindersRow';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

const WARNING = 'Meal reminders can be late';

function setExactAlarmPermission(device, status) {
  device.setPermission('exactAlarms', status);
  return act(async () => device.emitForeground());
}

async function renderWithoutExactAlarms(profile) {
  const { device } = await renderScreen(<RemindersRow />, { profile });
  await setExactAlarmPermission(device, 'denied');
  return device;
}

describe('RemindersRow without exact alarms', () => {
  test('opens the system setting', async () => {
    const device = await renderWithoutExactAlarms();
    await pressButton(/^Reminders/);

    await pressButton('Open Settings');

    expect(device.getState().openedLinks).toEqual([{ type: 'alarmSettings' }]);
  });

  test('removes the warning once they are allowed', async () => {
    const device = await renderWithoutExactAlarms();
    expect(screen.getByText(WARNING)).toBeOnTheScreen();

    await setExactAlarmPermission(device, 'granted');

    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });

  test('shows no warning while the meal reminder is off', async () => {
    await renderWithoutExactAlarms({ isMealReminderEnabled: false });

    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });
});
