import { act, screen } from '@testing-library/react-native';

import { PLANNED_TIMES, renderShootElement, WRAPPED_TIMES } from './support';
import { DayTimesCard } from '../../../src/features/clock/DayTimesCard';
import { buildMealBreak } from '../../support/factories';
import {
  fillField,
  pickDateTime,
  pressButton,
  selectRadio,
  toggleSwitch,
} from '../../support/interactions';

const CHECK_IN_AT_0648 = '2027-01-12T14:48:00.000Z';

function renderCard(shoot, options) {
  return renderShootElement((shootId) => <DayTimesCard shootId={shootId} />, { shoot, ...options });
}

async function openTimesSheet(shoot) {
  const app = await renderCard(shoot);
  await pressButton(/^Edit times/);
  return app;
}

describe('the times sheet of a past day with planned times', () => {
  async function openConfirmation(shoot) {
    const app = await renderCard({ ...PLANNED_TIMES, ...shoot }, { date: '2027-01-15' });
    await pressButton('Confirm times');
    return app;
  }

  test('marks a planned meal', async () => {
    await openConfirmation();

    expect(screen.getByText('Planned')).toBeOnTheScreen();
  });

  test('asks when an open meal ended', async () => {
    const { getShoot } = await openConfirmation({ mealBreaks: [buildMealBreak('13:00', null)] });

    await pressButton('Save');

    expect(screen.getByText('Enter when this meal ended.')).toBeOnTheScreen();
    expect(getShoot().isWrapPlanned).toBe(true);
  });
});

describe('DayTimesCard', () => {
  test('rejects a check-in in the future', async () => {
    await renderCard({}, { time: '06:00' });
    await pressButton(/^Edit times/);

    await pickDateTime('Check-in', '06:45');
    await pressButton('Save');

    expect(screen.getByText(/That time hasn’t come yet/)).toBeOnTheScreen();
  });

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

  test('rejects a wrap before call', async () => {
    const { getShoot } = await openTimesSheet();

    await pickDateTime('Wrap', '05:00');
    await pressButton('Save');

    expect(screen.getByText(/Wrap must be after call/)).toBeOnTheScreen();
    expect(getShoot().wrapTime).toBeNull();
  });

  test('names the cause of contradictory times as the sheet opens', async () => {
    await openTimesSheet({
      mealBreaks: [buildMealBreak('13:00', '13:30'), buildMealBreak('13:15', '13:45')],
    });

    expect(await screen.findByText('This meal overlaps another one.')).toBeOnTheScreen();
  });

  test('adds each meal 6 hours after call or the previous meal', async () => {
    const { getShoot } = await openTimesSheet();

    await pressButton('Add meal');
    await pressButton('Add meal');
    await pressButton('Save');

    expect(getShoot().mealBreaks).toMatchObject([
      { start: '13:00', end: '13:30' },
      { start: '19:30', end: '20:00' },
    ]);
  });

  test('restores a shoot that was deleted while the sheet was open', async () => {
    const { client, shootId, getShoot } = await openTimesSheet();
    await pickDateTime('Call', '07:30');
    await act(() => client.actions.deleteShoot(shootId));

    await pressButton('Save');

    expect(getShoot()).toMatchObject({ id: shootId, callTime: '07:30' });
  });

  test('keeps a meal that was stored while the sheet was open', async () => {
    const { client, shootId, getShoot } = await openTimesSheet();
    const mealBreaks = [buildMealBreak('13:00', '13:30')];
    await act(() => client.actions.updateShoot(shootId, { mealBreaks }));

    await pickDateTime('Call', '07:30');
    await pressButton('Save');

    expect(getShoot()).toMatchObject({ callTime: '07:30', mealBreaks });
  });

  test('adds a meal beside one that was stored while the sheet was open', async () => {
    const { client, shootId, getShoot } = await openTimesSheet();
    const mealBreaks = [buildMealBreak('19:00', '19:30')];
    await act(() => client.actions.updateShoot(shootId, { mealBreaks }));

    await pressButton('Add meal');
    await pressButton('Save');

    expect(getShoot().mealBreaks).toMatchObject([{ start: '19:00' }, { start: '13:00' }]);
  });
});

describe('DayTimesCard with planned times', () => {
  test('does not confirm a meal that was replaced while the sheet was open', async () => {
    const { client, shootId, getShoot } = await openTimesSheet(PLANNED_TIMES);
    const mealBreaks = [buildMealBreak('14:10', '14:40')];
    await act(() => client.actions.updateShoot(shootId, { mealBreaks }));

    await pickDateTime('Wrap', '19:45');
    await pressButton('Save');

    expect(getShoot()).toMatchObject({ wrapTime: '19:45', isWrapPlanned: false, mealBreaks });
  });

  test('confirms those of a past day on Save', async () => {
    const { getShoot } = await renderCard(PLANNED_TIMES, { date: '2027-01-15' });

    await pressButton('Confirm times');
    await pressButton('Save');

    expect(getShoot()).toMatchObject({ ...WRAPPED_TIMES, isWrapPlanned: false });
  });

  test('leaves those of a running day planned on Save', async () => {
    const { getShoot } = await openTimesSheet(PLANNED_TIMES);

    await pickDateTime('Check-in', '06:48');
    await pressButton('Save');

    expect(getShoot()).toMatchObject({ ...PLANNED_TIMES, checkInAt: CHECK_IN_AT_0648 });
  });

  test('asks for the end of an open meal when a past wrap is typed', async () => {
    await openTimesSheet({ ...PLANNED_TIMES, mealBreaks: [buildMealBreak('13:00', null)] });

    await pickDateTime('Wrap', '18:00');

    expect(screen.getByText('Enter when this meal ended.')).toBeOnTheScreen();
  });
});

describe('DayTimesCard across zones', () => {
  test('replaces an unknown zone with that of the device', async () => {
    const { getShoot } = await renderCard({ ...WRAPPED_TIMES, timeZone: 'Mars/Olympus' });

    await pressButton('Correct times');
    await pressButton('Use Los Angeles time');
    await pressButton('Save');

    expect(getShoot().timeZone).toBe('America/Los_Angeles');
  });

  test('asks which occurrence a wrap in the repeated hour means', async () => {
    const { getShoot } = await openTimesSheet({ date: '2026-10-31', callTime: '19:30' });

    await pickDateTime('Wrap', '01:30');
    await toggleSwitch(/^Wraps after midnight/);
    await selectRadio('After the change');
    await pressButton('Save');

    expect(getShoot()).toMatchObject({ wrapTime: '01:30', isWrapSecondOccurrence: true });
  });
});

describe('DayTimesCard under each contract', () => {
  const unionDay = { ...WRAPPED_TIMES, contractType: 'sag_aftra' };

  test('offers no travel time under Standard rules', async () => {
    await openTimesSheet(WRAPPED_TIMES);

    expect(screen.queryByText(/^Travel/)).not.toBeOnTheScreen();
  });

  test('stores the travel time of a union performer', async () => {
    const { getShoot } = await openTimesSheet(unionDay);

    await pressButton(/Travel and changing out/);
    await fillField('Travel time (minutes)', '90');
    await pressButton('Save');

    expect(getShoot().travelMinutes).toBe(90);
  });

  test.each(['1.5', '1h', '-5', '2000'])('explains a travel time of %s', async (text) => {
    await openTimesSheet(unionDay);

    await pressButton(/Travel and changing out/);
    await fillField('Travel time (minutes)', text);
    await pressButton('Save');

    expect(screen.getByText(/^Enter whole minutes/)).toBeOnTheScreen();
  });

  test('stores grace on a union meal', async () => {
    const { getShoot } = await openTimesSheet(unionDay);

    await pressButton(/1:00 – 1:30/);
    await toggleSwitch(/^Grace was called/);
    await pressButton('Save');

    expect(getShoot().mealBreaks).toMatchObject([{ isGrace: true }]);
  });
});
