import { screen } from '@testing-library/react-native';

import { renderShootRoute } from './support';
import { fillField, pickDateTime, pressButton, toggleSwitch } from '../../support/interactions';

async function renderFilledEditor() {
  const app = await renderShootRoute('/shoot/new');
  await fillField('Production', 'Paper Moons');
  await fillField('Rate', '1000');
  return app;
}

describe('shoot editor totals and meals', () => {
  test('shows the day rate as the total while there is no wrap time', async () => {
    await renderFilledEditor();

    expect(screen.getByRole('status')).toHaveTextContent('8-hour day$1,000.00');
  });

  test('totals a 12-hour day with the default meal at $1,750.00', async () => {
    await renderFilledEditor();

    await pickDateTime('Wrap', '19:30');
    await pressButton('Add meal');

    expect(screen.getByRole('status')).toHaveTextContent('12.0 hours$1,750.00');
  });

  test('adds the mileage of typed coordinates to the total', async () => {
    await renderFilledEditor();

    await pickDateTime('Wrap', '12:00');
    await fillField('Coordinates', '34.6837, -118.3766');

    expect(screen.getByRole('status')).toHaveTextContent(/\$1,007\.20/);
  });

  test('counts a paid breakfast as worked time', async () => {
    await renderFilledEditor();
    await pickDateTime('Wrap', '15:00');
    await pressButton('Add meal');

    await toggleSwitch(/Paid breakfast/);

    expect(screen.getByRole('status')).toHaveTextContent(/8\.0 hours/);
  });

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

    expect(listRecords('shoots')[0].mealBreaks).toEqual([
      { start: '19:30', end: '20:00', isPaid: false },
    ]);
  });
});

describe('shoot editor validation', () => {
  test.each([
    { label: 'Rate', text: '0', message: 'Enter a rate above $0.' },
    { label: 'Rate', text: '1.2.3', message: 'Enter an amount like 187.50.' },
    { label: 'Rate', text: '1e3', message: 'Enter an amount like 187.50.' },
    { label: 'Production', text: ' ', message: 'Enter the production’s title.' },
    { label: 'Year', text: '27', message: 'Enter a year from 1880 to 2100.' },
    { label: 'Coordinates', text: '91, -119.11', message: /latitude/i },
  ])(
    'keeps $label "$text" with a field error and saves nothing',
    async ({ label, text, message }) => {
      const { listRecords } = await renderFilledEditor();

      await fillField(label, text);
      await pressButton('Save shoot');

      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
      expect(listRecords('shoots')).toEqual([]);
    },
  );

  test('reports the errors of every section at once', async () => {
    await renderShootRoute('/shoot/new');
    await pickDateTime('Wrap', '05:00');
    await fillField('Rate', '');

    await pressButton('Save shoot');

    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });

  test('clears the error of a wrap before call when "+1 day" is turned on', async () => {
    await renderFilledEditor();
    await pickDateTime('Wrap', '05:00');
    expect(screen.getByRole('alert')).toHaveTextContent(/Wrap must be after call/);

    await toggleSwitch(/Wraps after midnight/);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('refuses overlapping meals', async () => {
    const { listRecords } = await renderFilledEditor();
    await pressButton('Add meal');
    await pressButton('Add meal');

    await pickDateTime('Meal 2 start', '13:15');
    await pressButton('Save shoot');

    expect(screen.getByRole('alert')).toHaveTextContent('This meal overlaps another one.');
    expect(listRecords('shoots')).toEqual([]);
  });

  test('keeps the form when the device storage is full', async () => {
    const { client } = await renderFilledEditor();
    jest.spyOn(client.services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Save shoot');

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Production')).toHaveDisplayValue('Paper Moons');
  });

  test('asks before closing a changed form', async () => {
    await renderFilledEditor();

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
