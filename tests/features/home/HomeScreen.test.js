import { fireEvent, screen } from '@testing-library/react-native';

import { buildWrappedShoot } from '../../support/factories';
import { pickDateTime, pressButton } from '../../support/interactions';
import { buildNightDeskShoots, HARBOR_LIGHTS, renderWithRecords } from '../shoots/support';

const TODAY = '2027-01-19';
const TOMORROW = '2027-01-20';

function renderHome(shoots = [], options = {}) {
  return renderWithRecords('/', { shoots }, { now: '2027-01-19T17:42:00-08:00', ...options });
}

const getNextShoot = () => screen.getByLabelText('Next shoot');

describe('HomeScreen without shoots', () => {
  test('welcomes the actor', async () => {
    await renderHome();

    expect(screen.getByRole('heading', { name: 'Welcome' })).toBeOnTheScreen();
  });

  test.each([
    { name: 'Add a shoot', expectedPathname: '/shoot/new' },
    { name: 'Import', expectedPathname: '/import' },
    { name: /^Set a goal for January/, expectedPathname: '/forecast' },
    { name: 'Earnings', expectedPathname: '/earnings' },
    { name: 'Expenses', expectedPathname: '/expenses' },
  ])('opens $expectedPathname', async ({ name, expectedPathname }) => {
    const { getPathname } = await renderHome();

    await pressButton(name);

    expect(getPathname()).toBe(expectedPathname);
  });
});

describe('HomeScreen during a shoot that runs past midnight', () => {
  const shoots = buildNightDeskShoots(['2027-01-18', TODAY], { callTime: '18:00' });

  test("shows today's shoot as the next call", async () => {
    await renderHome(shoots, { now: '2027-01-19T02:00:00-08:00' });

    expect(screen.getByLabelText('Pay clock')).toHaveTextContent(/Mon, Jan 18/);
    expect(getNextShoot()).toHaveTextContent(/Today · Call 6:00\sPM/);
  });

  test("opens today's pay clock shortly before its call", async () => {
    await renderHome(shoots, { now: '2027-01-19T17:30:00-08:00' });

    expect(screen.getAllByLabelText('Pay clock')).toHaveLength(2);
  });
});

describe('HomeScreen before call', () => {
  const shoots = buildNightDeskShoots([TODAY], {
    callTime: '06:42',
    notes: 'Check-in number 42.\nPark in the Gower structure.',
  });
  const options = { now: '2027-01-19T05:54:00-08:00' };

  test('shows the call, the time until it and the notes', async () => {
    await renderHome(shoots, options);

    expect(screen.getByLabelText('Pay clock')).toHaveTextContent(
      /in 48\smin.*Call 6:42\sAM.*Night Desk.*number 42\. Park in/,
    );
  });

  test('saves the call that is picked after a press on the time', async () => {
    const { listRecords } = await renderHome(shoots, options);

    await pressButton(/^Call 6:42/);
    await fireEvent.changeText(screen.getByTestId('dateTimePicker'), '07:30');

    expect(await screen.findByText(/^Call 7:30/)).toBeOnTheScreen();
    expect(listRecords('shoots')).toMatchObject([{ callTime: '07:30' }]);
  });

  test('asks before it saves a picked call that has passed', async () => {
    const { listRecords } = await renderHome(shoots, options);

    await pressButton(/^Call 6:42/);
    await fireEvent.changeText(screen.getByTestId('dateTimePicker'), '05:30');

    expect(await screen.findByRole('button', { name: /^Call, 5:30/ })).toBeOnTheScreen();
    expect(listRecords('shoots')).toMatchObject([{ callTime: '06:42' }]);
  });

  test('shows the time of the check-in', async () => {
    await renderHome(shoots, options);

    await pressButton('Check in');

    expect(screen.getByRole('button', { name: /^Checked in 5:54/ })).toBeOnTheScreen();
  });
});

describe('HomeScreen', () => {
  test('greets by the time of day', async () => {
    await renderHome(buildNightDeskShoots([TOMORROW]));

    expect(screen.getByRole('heading', { name: 'Good evening' })).toBeOnTheScreen();
  });

  test('shows a pay clock for each of two shoots today', async () => {
    await renderHome(buildNightDeskShoots([TODAY, TODAY]));

    expect(screen.getAllByText('Shooting Today')).toHaveLength(2);
  });

  test('shows the running shoot before the next call', async () => {
    await renderHome(buildNightDeskShoots([TODAY, TOMORROW]));

    const [firstCard, secondCard] = screen.getAllByLabelText(/^(Pay clock|Next shoot)$/);

    expect(firstCard).toHaveTextContent(/Shooting Today/);
    expect(secondCard).toHaveTextContent(/Tomorrow · Call 7:00\sAM/);
  });

  test("shows tomorrow's call before a day that wrapped today", async () => {
    const wrappedShoot = buildWrappedShoot({
      productionId: HARBOR_LIGHTS.id,
      date: TODAY,
      wrapTime: '15:30',
    });
    await renderHome([wrappedShoot, ...buildNightDeskShoots([TOMORROW])]);

    const [firstCard, secondCard] = screen.getAllByLabelText(/^(Pay clock|Next shoot)$/);

    expect(firstCard).toHaveTextContent(/Tomorrow.*Night Desk/);
    expect(secondCard).toHaveTextContent(/Shooting Today.*\$1,000\.00/);
  });

  test('skips canceled days and holds for the next call', async () => {
    await renderHome([
      ...buildNightDeskShoots([TOMORROW], { isCanceled: true }),
      ...buildNightDeskShoots(['2027-01-21'], { isTentative: true }),
      ...buildNightDeskShoots(['2027-01-22']),
    ]);

    expect(getNextShoot()).toHaveTextContent(/Fri, Jan 22In 3 days/);
  });

  test('counts a date that is entered twice as one day', async () => {
    await renderHome(buildNightDeskShoots([TOMORROW, TOMORROW, '2027-01-21']));

    expect(getNextShoot()).toHaveTextContent(/Day 1 of 2/);
  });

  test("numbers the next call within its production's week", async () => {
    await renderHome(buildNightDeskShoots(['2027-01-18', TOMORROW, '2027-01-21', '2027-01-25']));

    expect(getNextShoot()).toHaveTextContent(/Day 2 of 3/);
  });

  test('does not show a hold as Shooting Today', async () => {
    await renderHome(buildNightDeskShoots([TODAY], { isTentative: true }));

    expect(screen.getByRole('button', { name: /^Still on hold/ })).toBeOnTheScreen();
    expect(screen.queryByText('Shooting Today')).not.toBeOnTheScreen();
  });

  test.each([
    { date: '2027-01-18', cardLabel: 'Checks and days to look at' },
    { date: TODAY, cardLabel: 'Pay clock' },
    { date: TOMORROW, cardLabel: 'Next shoot' },
  ])('shows a shoot on $date with an unknown time zone', async ({ date, cardLabel }) => {
    await renderHome(buildNightDeskShoots([date], { timeZone: 'Mars/Olympus' }));

    expect(screen.getByLabelText(cardLabel)).toHaveTextContent(/Night Desk/);
  });

  test('starts catching up from the review row', async () => {
    await renderHome(buildNightDeskShoots(['2027-01-11', '2027-01-13'], { callTime: null }));

    await pressButton(/^1 thing needs a look/);
    await pressButton('Add times');

    expect(screen.getByText('Day 1 of 2')).toBeOnTheScreen();
  });

  test('asks for a missing call time', async () => {
    await renderHome(buildNightDeskShoots([TOMORROW], { callTime: null }));

    await pressButton('Set call time');
    await pickDateTime('Call', '06:30');
    await pressButton('Save');

    expect(getNextShoot()).toHaveTextContent(/Call 6:30\sAM/);
  });

  test('opens directions to the next call', async () => {
    const { device } = await renderHome(
      buildNightDeskShoots([TOMORROW], { locationLabel: 'Oxnard' }),
    );

    await pressButton('Directions');

    expect(device.getState().openedLinks).toMatchObject([
      { type: 'directions', destination: 'Oxnard' },
    ]);
  });

  test('reports a device without a maps app', async () => {
    await renderHome(buildNightDeskShoots([TOMORROW], { locationLabel: 'Oxnard' }), {
      deviceState: { hasMapsApp: false },
    });

    await pressButton('Directions');

    expect(screen.getByText('This device has no maps app.')).toBeOnTheScreen();
  });
});
