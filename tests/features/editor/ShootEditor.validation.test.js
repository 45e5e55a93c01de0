import { screen } from '@testing-library/react-native';

import { renderFilledEditor, renderShootRoute } from './support';
import { fillField, pickDateTime, pressButton, toggleSwitch } from '../../support/interactions';

describe('ShootEditor validation', () => {
  test.each([
    { label: 'Rate', text: '0', message: 'Enter a rate above $0.' },
    { label: 'Rate', text: '1.2.3', message: 'Enter an amount like 187.50.' },
    { label: 'Rate', text: '1e3', message: 'Enter an amount like 187.50.' },
    { label: 'Production', text: ' ', message: 'Enter the production’s title.' },
    { label: 'Rate', text: '187/40', message: 'Enter a rate like 187/10, for 1 to 16 hours.' },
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

  test.each([
    { rows: [/^Payroll/], label: 'Year', text: '27', message: 'Enter a year from 1880 to 2100.' },
    {
      rows: [/^Location/, /Map link/],
      label: 'Coordinates',
      text: '91, -119.11',
      message: /latitude/i,
    },
  ])(
    'shows the error of $label "$text" under its closed row',
    async ({ rows, label, text, message }) => {
      const { listRecords } = await renderFilledEditor();
      for (const row of rows) {
        await pressButton(row);
      }
      await fillField(label, text);
      await pressButton('Close');

      await pressButton('Save shoot');

      expect(screen.getByRole('alert')).toHaveTextContent(message);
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

  test('keeps a wrap before call with a field error and saves nothing', async () => {
    const { listRecords } = await renderFilledEditor();

    await pickDateTime('Wrap', '05:00');
    await pressButton('Save shoot');

    expect(screen.getByRole('alert')).toHaveTextContent(/Wrap must be after call/);
    expect(screen.getByRole('button', { name: 'Wrap, 5:00 AM' })).toBeOnTheScreen();
    expect(listRecords('shoots')).toEqual([]);
  });

  test('clears the error of a wrap before call when "+1 day" is turned on', async () => {
    await renderFilledEditor();
    await pickDateTime('Wrap', '05:00');
    expect(screen.getByRole('alert')).toHaveTextContent(/Wrap must be after call/);

    await toggleSwitch(/Wraps after midnight/);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('keeps overlapping meals with a field error and saves nothing', async () => {
    const { listRecords } = await renderFilledEditor();
    await pressButton('Add meal');
    await pressButton('Add meal');

    await pickDateTime('Meal 2 start', '13:15');
    await pressButton('Save shoot');

    expect(screen.getByRole('alert')).toHaveTextContent('This meal overlaps another one.');
    expect(screen.getByRole('button', { name: 'Meal 2 start, 1:15 PM' })).toBeOnTheScreen();
    expect(listRecords('shoots')).toEqual([]);
  });

  test('keeps the form when the device storage is full', async () => {
    const { client } = await renderFilledEditor();
    jest.spyOn(client.services.storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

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
