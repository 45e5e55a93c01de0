import { act, screen } from '@testing-library/react-native';

import { renderCalculator, renderShootDetail, WRAPPED_TIMES } from './support';
import { buildAdjustment, buildMealBreak, createTestId } from '../../support/factories';
import { pickDateTime, pressButton, toggleCheckbox } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const BACKGROUND_SHOOT = { ...WRAPPED_TIMES, roleType: 'background' };
const PAID_RECORDS = { payment: { receivedDate: '2027-01-19' } };

async function addCarAdjustment() {
  await pressButton('Add item');
  await toggleCheckbox('Car $37.50');
  await pressButton('Done');
}

async function editWrapTime(wrapTime) {
  await pressButton('Edit times');
  await pickDateTime('Wrap', wrapTime);
  await pressButton('Save');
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

  test('restores a shoot that is deleted during an edit, with the edit', async () => {
    const { client, shootId, getShoot } = await renderCalculator();
    await editWrapTime('17:30');
    await act(() => client.actions.deleteShoot(shootId));

    await pressButton('Save paycheck');

    expect(getShoot()).toMatchObject({ callTime: '07:00', wrapTime: '17:30' });
  });

  test('saves an expected date that was picked before the shoot was deleted', async () => {
    const { client, shootId, getPaycheck } = await renderCalculator();
    await pickDateTime('Check expected', '2027-03-01');
    await act(() => client.actions.deleteShoot(shootId));

    await pressButton('Save paycheck');

    expect(getPaycheck().expectedDate).toBe('2027-03-01');
  });

  test('recalculates after a time is edited', async () => {
    await renderCalculator();

    await editWrapTime('17:30');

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
  test('stores an edited wrap time', async () => {
    const { getShoot } = await renderCalculator();
    await editWrapTime('17:30');

    await pressButton('Save paycheck');

    expect(getShoot().wrapTime).toBe('17:30');
  });

  test('returns to the previous screen', async () => {
    const app = await renderShootDetail({ shoot: BACKGROUND_SHOOT });
    await pressButton('Calculate pay');
    await addCarAdjustment();

    await pressButton('Save paycheck');

    expect(app.getPathname()).toBe(`/shoot/${app.shootId}`);
  });

  test('stores an edited expected date', async () => {
    const { getPaycheck } = await renderCalculator();

    await pickDateTime('Check expected', '2027-02-01');
    await pressButton('Save paycheck');

    expect(getPaycheck().expectedDate).toBe('2027-02-01');
  });

  test('rejects an expected date before the shoot', async () => {
    const { getPaycheck } = await renderCalculator();

    await pickDateTime('Check expected', '2027-01-11');
    await pressButton('Save paycheck');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Choose Jan 12, .* or later/);
    expect(getPaycheck()).toBeUndefined();
  });

  test('keeps the draft after a failed write', async () => {
    const app = await renderCalculator({ shoot: BACKGROUND_SHOOT });
    await addCarAdjustment();
    jest.spyOn(app.client.services.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

    await pressButton('Save paycheck');

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByText('$1,787.50')).toBeOnTheScreen();
  });

  test('applies the draft on top of a change that arrived meanwhile', async () => {
    const app = await renderCalculator({ shoot: BACKGROUND_SHOOT });
    await addCarAdjustment();
    await act(() =>
      app.client.actions.updateShoot(app.shootId, { adjustments: [buildAdjustment()] }),
    );

    await pressButton('Save paycheck');

    expect(app.getShoot().adjustments).toMatchObject([{ label: 'Smoke' }, { label: 'Car' }]);
  });

  test('reopens the times when they contradict a meal that arrived meanwhile', async () => {
    const app = await renderCalculator();
    await editWrapTime('17:30');
    const mealBreaks = [buildMealBreak('18:00', '18:30')];
    await act(() => app.client.actions.updateShoot(app.shootId, { mealBreaks }));

    await pressButton('Save paycheck');

    expect(screen.getByRole('heading', { name: 'Your times' })).toBeOnTheScreen();
  });

  test('keeps the saved times after Discard', async () => {
    const app = await renderShootDetail({ shoot: WRAPPED_TIMES });
    await pressButton('Calculate pay');
    await editWrapTime('17:30');

    await pressButton('Back');
    await pressButton('Discard');

    expect(app.getPathname()).toBe(`/shoot/${app.shootId}`);
    expect(app.getShoot().wrapTime).toBe('19:30');
  });
});

describe('PayScreen for a day whose pay is not final', () => {
  test('labels the pay of planned times as an estimate', async () => {
    await renderCalculator({ time: '05:30', shoot: { isWrapPlanned: true } });

    expect(screen.getByText('Estimate for 12.0 planned hours')).toBeOnTheScreen();
  });

  test.each([
    { wrapTime: '06:00' },
    { timeZone: 'Mars/Olympus_Mons' },
    { callTime: null },
    { mealBreaks: [buildMealBreak('13:00', '14:00'), buildMealBreak('13:30', null)] },
  ])('asks to check the pulled times %j', async (times) => {
    const app = await renderCalculator();

    await app.receiveRecords({
      shoots: [{ ...app.getShoot(), ...times, updatedAt: new Date().toISOString() }],
    });

    expect(screen.getByText('Check this day’s times')).toBeOnTheScreen();
  });

  test('prices a day once its wrap is corrected', async () => {
    await renderCalculator({ shoot: { wrapTime: '06:00' } });

    await editWrapTime('19:30');

    expect(screen.getByText('$1,750.00')).toBeOnTheScreen();
  });
});

describe('PayScreen for a day that needs no times', () => {
  test('shows a flat fee without asking for a wrap', async () => {
    const times = { callTime: null, wrapTime: null, mealBreaks: [] };
    await renderCalculator({ shoot: { ...times, rateUnit: 'flat' } });

    expect(screen.getByRole('button', { name: /^Flat fee/ })).toBeOnTheScreen();
    expect(screen.queryByText('When did you wrap?')).not.toBeOnTheScreen();
  });

  test('says that a day canceled without pay is owed nothing', async () => {
    await renderCalculator({ shoot: { isCanceled: true } });

    expect(screen.getByText('No pay is owed for it.')).toBeOnTheScreen();
  });
});

describe('PayScreen for a paid day', () => {
  test('is read-only', async () => {
    await renderCalculator(PAID_RECORDS);

    expect(screen.getByText('Paid Jan 19')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Overtime|Save paycheck/ })).not.toBeOnTheScreen();
  });

  test('states the shortfall of its check', async () => {
    await renderCalculator({ payment: { ...PAID_RECORDS.payment, payStubGrossCents: 170000 } });

    expect(screen.getByText('Paid Jan 19, $50.00 short')).toBeOnTheScreen();
  });

  test('shows the pay of its current times', async () => {
    const app = await renderCalculator(PAID_RECORDS);

    await act(() => app.client.actions.updateShoot(app.shootId, { wrapTime: '17:30' }));

    expect(screen.getByText('$1,375.00')).toBeOnTheScreen();
  });

  test('edits at the tax rate of its check', async () => {
    await renderCalculator({
      ...PAID_RECORDS,
      profile: { taxRatePct: 30 },
    });

    await pressButton('Edit pay');

    expect(screen.getByText('Deductions, 25%')).toBeOnTheScreen();
  });

  test('stores a correction', async () => {
    const app = await renderCalculator({ ...PAID_RECORDS, shoot: BACKGROUND_SHOOT });
    await pressButton('Edit pay');
    await addCarAdjustment();

    await pressButton('Save paycheck');

    expect(app.getShoot().adjustments).toMatchObject([{ amountCents: 3750 }]);
  });
});

test('PayScreen does not ask for the wrap of a day on hold', async () => {
  await renderCalculator({ shoot: { wrapTime: null, mealBreaks: [], isTentative: true } });

  expect(screen.getByText('This day is on hold')).toBeOnTheScreen();
  expect(screen.queryByText('When did you wrap?')).not.toBeOnTheScreen();
});
