import { act, screen } from '@testing-library/react-native';

import { buildRow, buildShortRow, renderPaycheck, TODAY } from './support';
import { buildAdjustment, buildMealBreak } from '../../support/factories';
import { fillField, pickDateTime, pressButton } from '../../support/interactions';

const getPayment = (client, row) => client.store.getState().paycheckPayments[row.shoot.id];

describe('PaycheckScreen', () => {
  test('renders the not-found screen for a shoot without a paycheck', async () => {
    await renderPaycheck({ ...buildRow(), paycheck: null });

    expect(screen.getByRole('button', { name: /Home/ })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Paycheck' })).not.toBeOnTheScreen();
  });

  test('lists the pay lines in the breakdown sheet', async () => {
    await renderPaycheck(buildRow());

    await pressButton(/Pay breakdown/);

    expect(screen.getByText('4 h × $125.00 × 1.5')).toBeOnTheScreen();
  });
});

describe('PaymentSheet', () => {
  test('saves an amount as received today', async () => {
    const row = buildRow();
    const { client } = await renderPaycheck(row);

    await pressButton('Mark as paid');
    await fillField('Amount received', '$1,301.18');
    await pressButton('Save');

    expect(getPayment(client, row)).toMatchObject({ receivedDate: TODAY, receivedCents: 130118 });
  });

  test('fills in today when an amount is entered without a date', async () => {
    await renderPaycheck(buildRow({ payment: {} }));
    await pressButton('Edit');
    await pressButton('Clear Date received');

    await fillField('Amount received', '900');

    expect(
      screen.getByRole('button', { name: 'Date received, Wed, Feb 10, 2027' }),
    ).toBeOnTheScreen();
  });

  test('returns the check to overdue when the date is cleared', async () => {
    await renderPaycheck(buildRow({ payment: {} }));

    await pressButton('Edit');
    await pressButton('Clear Date received');
    await pressButton('Save');

    expect(screen.getByText('8 days late')).toBeOnTheScreen();
  });

  test('rejects a future date with a field error', async () => {
    await renderPaycheck(buildRow());

    await pressButton('Mark as paid');
    await pickDateTime('Date received', '2027-02-11');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier day.');
  });

  test('keeps a field that changed in the store while the sheet was open', async () => {
    const row = buildRow({ payment: {} });
    const { client } = await renderPaycheck(row);
    await pressButton('Edit');
    await act(() =>
      client.actions.updateRecord('paycheckPayments', row.shoot.id, { receivedCents: 120000 }),
    );

    await fillField('Gross on the stub', '1750');
    await pressButton('Save');

    expect(getPayment(client, row)).toMatchObject({
      receivedCents: 120000,
      payStubGrossCents: 175000,
    });
  });
});

describe('DueDateSheet', () => {
  test('marks a changed expected date as edited', async () => {
    const row = buildRow();
    const { client } = await renderPaycheck(row);

    await pressButton('Edit');
    await pickDateTime('Expected date', '2027-02-12');
    await pressButton('Save');

    expect(client.store.getState().paychecks[row.shoot.id]).toMatchObject({
      expectedDate: '2027-02-12',
      isExpectedDateEdited: true,
    });
  });

  test('returns an overdue check to expected when the due days increase', async () => {
    await renderPaycheck(buildRow());

    await pressButton('Edit');
    await fillField('Days until overdue', ' 30 ');
    await pressButton('Save');

    expect(screen.getByText('Expected Jan 19')).toBeOnTheScreen();
  });

  test.each(['', '1.5', '-1', '366'])(
    'rejects the due days "%s" with a field error',
    async (text) => {
      await renderPaycheck(buildRow());

      await pressButton('Edit');
      await fillField('Days until overdue', text);
      await pressButton('Save');

      expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 0 to 365.');
    },
  );
});

describe('a short check on PaycheckScreen', () => {
  const twoMeals = [buildMealBreak('13:00', '13:30'), buildMealBreak('19:30', '20:00')];
  const car = buildAdjustment({ label: 'Car', amountCents: 3750, isBaseRateAdjustment: false });

  test.each([
    { row: buildShortRow(), message: 'That matches your 2 meal penalties.' },
    {
      row: buildRow({
        shoot: { wrapTime: '22:00', mealBreaks: twoMeals },
        payment: { payStubGrossCents: 177500 },
      }),
      message: 'That matches your double time.',
    },
    {
      row: buildRow({
        shoot: { wrapTime: '22:00', mealBreaks: twoMeals },
        payment: { payStubGrossCents: 102500 },
      }),
      message: 'That matches your overtime.',
    },
    {
      row: buildRow({ shoot: { adjustments: [car] }, payment: { payStubGrossCents: 175000 } }),
      message: 'That matches your “Car” line.',
    },
    {
      row: buildRow({ payment: { payStubGrossCents: 170000 } }),
      message: 'Compare your stub with the pay breakdown.',
    },
  ])('shows $message', async ({ row, message }) => {
    await renderPaycheck(row);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('is not reported from the net amount alone', async () => {
    await renderPaycheck(buildRow({ payment: { receivedCents: 100 } }));

    expect(screen.getByText(/^Add the gross from your stub/)).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await renderPaycheck(buildShortRow());

    await pressButton(/Dismiss shortfall/);

    expect(screen.getByText('You dismissed a $60.00 shortfall.')).toBeOnTheScreen();
  });

  test('is reported again when the stub gross changes after a dismissal', async () => {
    await renderPaycheck(buildShortRow({ payment: { isShortfallDismissed: true } }));

    await pressButton('Edit');
    await fillField('Gross on the stub', '1060');
    await pressButton('Save');

    expect(screen.getByText('This check looks short by')).toBeOnTheScreen();
  });
});
