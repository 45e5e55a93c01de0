import { act, screen } from '@testing-library/react-native';

import { DayTimesCard } from '../../../src/features/clock/DayTimesCard';
import { buildMealBreak } from '../../support/factories';
import { pickDateTime, pressButton } from '../../support/interactions';
import { renderShootElement, WRAPPED_TIMES } from '../pay/support';

const CHECK_IN_AT_0648 = '2027-01-12T14:48:00.000Z';

function renderCard(shoot) {
  return renderShootElement((shootId) => <DayTimesCard shootId={shootId} />, { shoot });
}

async function openTimesSheet(shoot) {
  const app = await renderCard(shoot);
  await pressButton(/^Edit times/);
  return app;
}

describe('DayTimesCard', () => {
  test('names each time in order', async () => {
    await renderCard({ checkInAt: CHECK_IN_AT_0648, mealBreaks: [buildMealBreak('13:00', null)] });

    const name = 'Edit times: Check-in 6:48 AM, Call 7:00 AM, Meal 1:00 PM, Wrap Not set';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('stores an edited check-in as an instant', async () => {
    const { getShoot } = await openTimesSheet();

    await pickDateTime('Check-in', '06:48');
    await pressButton('Save');

    expect(getShoot().checkInAt).toBe(CHECK_IN_AT_0648);
  });

  test('clears the wrap time', async () => {
    const { getShoot } = await openTimesSheet(WRAPPED_TIMES);

    await pressButton('Clear Wrap');
    await pressButton('Save');

    expect(getShoot().wrapTime).toBeNull();
  });

  test('refuses a wrap before call', async () => {
    const { getShoot } = await openTimesSheet();

    await pickDateTime('Wrap', '05:00');
    await pressButton('Save');

    expect(screen.getByText(/Wrap must be after call/)).toBeOnTheScreen();
    expect(getShoot().wrapTime).toBeNull();
  });

  test('keeps a meal that was stored while the sheet was open', async () => {
    const { client, shootId, getShoot } = await openTimesSheet();
    const mealBreaks = [buildMealBreak('13:00', '13:30')];
    await act(() => client.actions.updateShoot(shootId, { mealBreaks }));

    await pickDateTime('Call', '07:30');
    await pressButton('Save');

    expect(getShoot()).toMatchObject({ callTime: '07:30', mealBreaks });
  });
});
