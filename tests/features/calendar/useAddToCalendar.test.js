import { act, screen } from '@testing-library/react-native';

import { AddToCalendarChip } from '../../../src/features/calendar/AddToCalendarChip';
import { AddUpcomingButton } from '../../../src/features/calendar/AddUpcomingButton';
import { buildProduction, buildShoot } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

const production = buildProduction();
const [todayShoot, ...otherShoots] = [
  { date: '2027-01-12' },
  { date: '2027-01-11', wrapTime: '17:00' },
  { date: '2027-01-14' },
  { date: '2027-01-15', isCanceled: true },
].map((fields) => buildShoot({ productionId: production.id, ...fields }));

async function renderButton(button = <AddToCalendarChip shootId={todayShoot.id} />) {
  const { client, device } = await renderScreen(button, {
    now: '2027-01-12T14:00:00.000Z',
    records: { productions: [production], shoots: [todayShoot, ...otherShoots] },
  });
  return { calendar: client.services.calendar, device };
}

describe('AddToCalendarChip', () => {
  test('shows that the shoot is in the calendar after adding it', async () => {
    await renderButton();

    await pressButton('Add to calendar');

    expect(screen.getByRole('button', { name: 'In calendar' })).toBeOnTheScreen();
  });

  test('offers to add again after the user deletes the event', async () => {
    const { device } = await renderButton();
    await pressButton('Add to calendar');
    device.setState({ calendarEvents: [] });

    await act(async () => device.emitForeground());

    expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
  });

  test('links to Settings when the permission is denied', async () => {
    const { device } = await renderButton();
    device.setPermission('calendar', 'denied');

    await pressButton('Add to calendar');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('shows an error when the calendar rejects the event', async () => {
    const { calendar } = await renderButton();
    jest.spyOn(calendar, 'createEvent').mockRejectedValue(new Error('No writable calendar'));

    await pressButton('Add to calendar');

    expect(screen.getByText(/Couldn’t add to your calendar/)).toBeOnTheScreen();
  });
});

describe('AddUpcomingButton', () => {
  test('skips past and canceled shoots', async () => {
    const { device } = await renderButton(<AddUpcomingButton />);

    await pressButton('Add all upcoming to calendar');

    expect(device.getState().calendarEvents).toMatchObject([
      { startDate: '2027-01-12T15:00:00.000Z' },
      { startDate: '2027-01-14T15:00:00.000Z' },
    ]);
  });

  test('says when every upcoming shoot already has an event', async () => {
    await renderButton(<AddUpcomingButton />);
    await pressButton('Add all upcoming to calendar');

    await pressButton('Add all upcoming to calendar');

    expect(screen.getByText('Already in your calendar')).toBeOnTheScreen();
  });
});
