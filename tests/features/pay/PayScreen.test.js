import { act, screen } from '@testing-library/react-native';

import { renderCalculator, renderShootDetail, WRAPPED_TIMES } from './support';
import { MAX_AMOUNT_CENTS } from '../../../src/domain/limits';
import { buildAdjustment, buildMealBreak, createTestId } from '../../support/factories';
import { pickDateTime, pressButton, toggleCheckbox } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const PAID_RECORDS = { paycheck: {}, payment: { receivedDate: '2027-01-19' } };

async function addCarAdjustment() {
  await pressButton('Add item');
  await toggleCheckbox('Car $37.50');
  await pressButton('Done');
}

describe('PayScreen', () => {
  test('shows the times, hours and penalty count of the voucher', async () => {
    await renderCalculator({ shoot: { mealBreaks: [buildMealBreak('12:00', '12:30')] } });

    for (const value of ['7:00 AM', 'Meal 12:00 – 12:30 PM', '7:30 PM', '12.0', '2']) {
      expect(screen.getByText(value)).toBeOnTheScreen();
    }
  });

  test('shows gross, deductions and take-home', async () => {
    await renderCalculator();

    expect(screen.getByText('$1,750.00')).toBeOnTheScreen();
    expect(screen.getByText('−$437.50')).toBeOnTheScreen();
    expect(screen.getByText('$1,312.50')).toBeOnTheScreen();
  });

  test('recalculates after a time is edited', async () => {
    await renderCalculator();

    await pressButton('Edit times');
    await pickDateTime('Wrap', '17:30');
    await pressButton('Save');

    expect(screen.getByText('$1,375.00')).toBeOnTheScreen();
  });

  test('shows the not-found screen for an unknown shoot', async () => {
    await renderApp(`/shoot/${createTestId()}/pay`);

    expect(screen.getByRole('button', { name: /Home/ })).toBeOnTheScreen();
  });
});

describe('PayScreen without a wrap time', () => {
  test('calculates once the requested wrap time is saved', async () => {
    await renderCalculator({ shoot: { wrapTime: null } });

    await pickDateTime('Wrap', '19:30');
    await pressButton('Save');

    expect(screen.getByText('$1,750.00')).toBeOnTheScreen();
  });

  test('requires the wrap time', async () => {
    await renderCalculator({ shoot: { wrapTime: null } });

    await pressButton('Save');

    expect(screen.getByText('Enter your wrap time.')).toBeOnTheScreen();
  });
});

describe('PayScreen saving', () => {
  test('stores a paycheck expected 7 days after the shoot', async () => {
    const { getPaycheck } = await renderCalculator();

    await pressButton('Save paycheck');

    expect(getPaycheck()).toMatchObject({
      grossCents: 175000,
      expectedDate: '2027-01-19',
      isExpectedDateEdited: false,
    });
  });

  test('returns to the previous screen', async () => {
    const app = await renderShootDetail({ shoot: WRAPPED_TIMES });
    await pressButton('Calculate pay');
    await addCarAdjustment();

    await pressButton('Save paycheck');

    expect(app.getPathname()).toBe(`/shoot/${app.shootId}`);
  });

  test('stores an edited expected date', async () => {
    const { getPaycheck } = await renderCalculator();

    await pickDateTime('Check expected', '2027-02-01');
    await pressButton('Save paycheck');

    expect(getPaycheck()).toMatchObject({ expectedDate: '2027-02-01', isExpectedDateEdited: true });
  });

  test('refuses an expected date before the shoot', async () => {
    const { getPaycheck } = await renderCalculator();

    await pickDateTime('Check expected', '2027-01-11');
    await pressButton('Save paycheck');

    expect(screen.getByRole('alert')).toHaveTextContent(/shoot/);
    expect(getPaycheck()).toBeUndefined();
  });

  test('refuses pay that a paycheck cannot store', async () => {
    const adjustments = Array.from({ length: 20 }, () =>
      buildAdjustment({ id: createTestId(), amountCents: MAX_AMOUNT_CENTS }),
    );

    await renderCalculator({ shoot: { adjustments } });

    expect(screen.getByRole('alert')).toHaveTextContent(/more than one paycheck can hold/);
    expect(screen.getByRole('button', { name: 'Save paycheck' })).toBeDisabled();
  });

  test('keeps the draft after a failed write', async () => {
    const app = await renderCalculator();
    await addCarAdjustment();
    jest.spyOn(app.client.services.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

    await pressButton('Save paycheck');

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByText('$1,787.50')).toBeOnTheScreen();
  });

  test('applies the draft on top of a change that arrived meanwhile', async () => {
    const app = await renderCalculator();
    await addCarAdjustment();
    await act(() => app.client.actions.updateShoot(app.shootId, { fittingMinutes: 60 }));

    await pressButton('Save paycheck');

    expect(app.getShoot()).toMatchObject({ fittingMinutes: 60, adjustments: [{ label: 'Car' }] });
  });

  test('asks before leaving with a changed draft', async () => {
    await renderShootDetail({ shoot: WRAPPED_TIMES });
    await pressButton('Calculate pay');
    await addCarAdjustment();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('PayScreen for a paid paycheck', () => {
  test('is read-only', async () => {
    await renderCalculator(PAID_RECORDS);

    expect(screen.getByText('Paid Jan 19')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Overtime|Save paycheck/ })).not.toBeOnTheScreen();
  });

  test('shows the saved pay and the new total after the shoot has changed', async () => {
    await renderCalculator({ ...PAID_RECORDS, shoot: { wrapTime: '17:30' } });

    expect(screen.getByText('$1,750.00')).toBeOnTheScreen();
    expect(screen.getByText(/now comes to \$1,375\.00/)).toBeOnTheScreen();
  });

  test('edits at the tax rate that the paycheck was saved with', async () => {
    await renderCalculator({
      ...PAID_RECORDS,
      profile: { taxRatePct: 30 },
    });

    await pressButton('Edit pay');

    expect(screen.getByText('Deductions, 25%')).toBeOnTheScreen();
  });

  test('stores a correction', async () => {
    const app = await renderCalculator(PAID_RECORDS);
    await pressButton('Edit pay');
    await addCarAdjustment();

    await pressButton('Save paycheck');

    expect(app.getPaycheck().grossCents).toBe(178750);
  });
});
