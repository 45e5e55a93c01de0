import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  chooseTerms,
  fillCoordinates,
  NIGHT_DESK,
  openTerms,
  pressJanuaryDates,
  renderShootRoute,
} from './support';
import { buildShoot } from '../../support/factories';
import { fillField, pickDateTime, pressButton, toggleSwitch } from '../../support/interactions';

async function renderQuotedEditor(options) {
  const app = await renderShootRoute('/shoot/new', options);
  await fillField('Production', 'Canyon County');
  await fillField('Rate', '187/10');
  return app;
}

describe('ShootEditor days', () => {
  test('saves one shoot without a call time for each chosen day', async () => {
    const { listRecords } = await renderQuotedEditor();

    await pressJanuaryDates([22, 20]);
    await pressButton('Save 2 days');

    expect(listRecords('shoots')).toMatchObject([
      { date: '2027-01-20', callTime: null },
      { date: '2027-01-22', callTime: null },
    ]);
  });

  test('totals the guarantees of the chosen days', async () => {
    await renderQuotedEditor();

    await pressJanuaryDates([20, 21, 22]);

    expect(screen.getByRole('status')).toHaveTextContent('3 days, at least$561.00');
  });

  test('counts the chosen days that the visible week does not show', async () => {
    await renderShootRoute('/shoot/new');
    await pressJanuaryDates([20]);

    await pressButton('Next week');
    await pressJanuaryDates([27]);

    expect(screen.getByText('1 day is chosen in another week.')).toBeOnTheScreen();
  });

  test('adds the weekdays until a date in the calendar', async () => {
    const { listRecords } = await renderQuotedEditor();
    await pressJanuaryDates([21]);
    await pressButton('More dates');

    await pressButton('Weekdays until…');
    await pressJanuaryDates([26]);
    await pressButton('Done');
    await pressButton('Save 4 days');

    expect(listRecords('shoots').map(({ date }) => date)).toEqual([
      '2027-01-21',
      '2027-01-22',
      '2027-01-25',
      '2027-01-26',
    ]);
  });

  test('asks for a day when none is chosen', async () => {
    await renderQuotedEditor();
    await pressJanuaryDates([20, 20]);

    await pressButton('Save shoot');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
  });

  test('offers no status for a canceled day, which only Restore shoot books again', async () => {
    const shoot = buildShoot({ productionId: NIGHT_DESK.id, isCanceled: true, isTentative: true });

    await renderShootRoute(`/shoot/${shoot.id}/edit`, { records: { shoots: [shoot] } });

    await openTerms();

    expect(screen.getByRole('radio', { name: 'Shoot' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Booked' })).not.toBeOnTheScreen();
  });

  test('saves a hold', async () => {
    const { listRecords } = await renderQuotedEditor();

    await chooseTerms('On hold');
    await pressButton('Save shoot');

    expect(listRecords('shoots')[0].isTentative).toBe(true);
  });

  test.each([
    { isTentative: false, expected: 'You already have Night Desk on Thu, Jan 21.' },
    { isTentative: true, expected: 'You’re on hold for Night Desk on Thu, Jan 21.' },
  ])('says "$expected" and still saves', async ({ isTentative, expected }) => {
    const shoots = [buildShoot({ productionId: NIGHT_DESK.id, date: '2027-01-21', isTentative })];
    const { listRecords } = await renderQuotedEditor({ records: { shoots } });

    await pressJanuaryDates([21]);
    expect(screen.getByText(expected)).toBeOnTheScreen();
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toHaveLength(2);
  });
});

describe('ShootEditor "Already paid"', () => {
  test('is not offered for today', async () => {
    await renderShootRoute('/shoot/new');

    expect(screen.queryByText('Already paid')).not.toBeOnTheScreen();
  });

  test('records one check for the past days, a week after the last', async () => {
    const { listRecords } = await renderQuotedEditor();
    await pickDateTime('Date', '2027-01-04');
    await pressJanuaryDates([5]);

    await toggleSwitch(/^Already paid/);
    await pressButton('Save 2 days');

    const shootIds = listRecords('shoots').map(({ id }) => id);
    expect(listRecords('payments')).toMatchObject([{ shootIds, receivedDate: '2027-01-12' }]);
  });

  test('rejects a date before the work', async () => {
    await renderQuotedEditor();
    await pressJanuaryDates([18]);
    await toggleSwitch(/^Already paid/);

    await pickDateTime('Paid on', '2027-01-17');
    await pressButton('Save shoot');

    expect(screen.getByRole('alert')).toHaveTextContent(/on or after the first day/);
  });

  test('records no check once a future day is added', async () => {
    const { listRecords } = await renderQuotedEditor();
    await pressJanuaryDates([18]);
    await toggleSwitch(/^Already paid/);

    await pressJanuaryDates([22]);
    await pressButton('Save 2 days');

    expect(listRecords('shoots')).toHaveLength(2);
    expect(listRecords('payments')).toEqual([]);
  });
});

describe('ShootEditor time zone and state', () => {
  test('shows the time zone of a pin in another zone', async () => {
    await renderShootRoute('/shoot/new');

    await fillCoordinates('40.768, -73.982');

    expect(screen.getByRole('button', { name: 'Times are in New York time' })).toBeOnTheScreen();
  });

  test.each([
    { label: 'Time zone', option: 'Chicago time', expected: { timeZone: 'America/Chicago' } },
    { label: 'State', option: 'Georgia', expected: { workState: 'GA' } },
  ])('keeps a chosen $label when a pin is entered', async ({ label, option, expected }) => {
    const { listRecords } = await renderQuotedEditor();
    await pressButton(/^Location, /);
    await chooseOption(label, option);

    await pressButton(/Map link or coordinates/);
    await fillField('Coordinates', '40.768, -73.982');
    await pressButton('Done');
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toMatchObject([expected]);
  });
});
