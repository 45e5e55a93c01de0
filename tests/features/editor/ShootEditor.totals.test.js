import { screen } from '@testing-library/react-native';

import { fillCoordinates, renderFilledEditor } from './support';
import { pickDateTime, pressButton, toggleSwitch } from '../../support/interactions';

describe('ShootEditor total', () => {
  test('shows the day rate as the total while there is no wrap time', async () => {
    await renderFilledEditor();

    expect(screen.getByRole('status')).toHaveTextContent('8-hour day$1,000.00');
  });

  test('estimates a planned 12-hour day with the default meal at $1,750.00', async () => {
    await renderFilledEditor();

    await pickDateTime('Wrap', '19:30');
    await pressButton('Add meal');

    expect(screen.getByRole('status')).toHaveTextContent('12.0 hours, estimated$1,750.00');
  });

  test('adds the mileage of typed coordinates to the total', async () => {
    await renderFilledEditor();

    await pickDateTime('Wrap', '12:00');
    await fillCoordinates('34.6837, -118.3766');

    expect(screen.getByRole('status')).toHaveTextContent(/\$1,007\.20/);
  });

  test('counts a paid breakfast as worked time', async () => {
    await renderFilledEditor();
    await pickDateTime('Wrap', '15:00');
    await pressButton('Add meal');

    await toggleSwitch(/Paid breakfast/);

    expect(screen.getByRole('status')).toHaveTextContent(/8\.0 hours/);
  });
});

describe('ShootEditor meals', () => {
  test('starts a second meal 6 hours after the first ends', async () => {
    await renderFilledEditor();

    await pressButton('Add meal');
    await pressButton('Add meal');

    expect(screen.getByRole('button', { name: '7:30 – 8:00 PM' })).toBeOnTheScreen();
  });

  test('moves the end of a meal with its start', async () => {
    await renderFilledEditor();
    await pressButton('Add meal');

    await pickDateTime('Meal 1 start', '14:15');

    expect(screen.getByRole('button', { name: 'Meal 1 end, 2:45 PM' })).toBeOnTheScreen();
  });

  test('saves the remaining meal after the first is removed', async () => {
    const { listRecords } = await renderFilledEditor();
    await pressButton('Add meal');
    await pressButton('Add meal');

    await pressButton('Remove meal 1');
    await pressButton('Save shoot');

    expect(listRecords('shoots')[0].mealBreaks).toMatchObject([
      { start: '19:30', end: '20:00', isPaid: false },
    ]);
  });
});
