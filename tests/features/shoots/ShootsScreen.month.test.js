import { screen } from '@testing-library/react-native';

import { buildNightDeskShoots, HARBOR_LIGHTS, renderWithRecords } from './support';
import { buildWrappedShoot } from '../../support/factories';
import { fillField, pressButton, selectRadio } from '../../support/interactions';

const shoots = [
  buildWrappedShoot({ productionId: HARBOR_LIGHTS.id, date: '2027-01-12' }),
  ...buildNightDeskShoots(['2027-01-21', '2027-01-21', '2027-02-03'], { rateCents: 27000 }),
  ...buildNightDeskShoots(['2027-01-22'], { isCanceled: true }),
  ...buildNightDeskShoots(['2027-01-26', '2027-01-27'], { isTentative: true }),
];

async function renderMonthView() {
  const app = await renderWithRecords('/shoots', { shoots });
  await pressButton('Month view');
  return app;
}

describe('ShootsScreen month view', () => {
  test('totals the month without holds or canceled days', async () => {
    await renderMonthView();

    expect(screen.getByText('2 days · $2,290 worked and booked')).toBeOnTheScreen();
  });

  test.each([
    { name: 'Tuesday, January 12, Harbor Lights worked for $1,750.00', expectedText: '12$1.8k' },
    {
      name: 'Thursday, January 21, Night Desk booked for $270.00, Night Desk booked for $270.00',
      expectedText: '21$540',
    },
    { name: 'Friday, January 22', expectedText: '22' },
    { name: 'Tuesday, January 26, Night Desk on hold', expectedText: '26Hold' },
  ])('has the text alternative "$name"', async ({ name, expectedText }) => {
    await renderMonthView();

    expect(screen.getByRole('radio', { name })).toHaveTextContent(expectedText);
  });

  test("lists the selected date's shoots", async () => {
    await renderMonthView();

    await selectRadio(/January 12/);

    expect(screen.getByRole('button', { name: /Harbor Lights/ })).toHaveTextContent(/\$1,750\.00/);
  });

  test("selects the next month's first shoot", async () => {
    await renderMonthView();

    await pressButton('Next month');

    expect(screen.getByRole('heading', { name: 'Wednesday, February 3' })).toBeOnTheScreen();
  });

  test("adds a booked hold to the month's total", async () => {
    await renderMonthView();

    await pressButton('Book, Night Desk, Jan 26–27');

    expect(screen.getByText('4 days · $4,290 worked and booked')).toBeOnTheScreen();
  });

  test('searches every month', async () => {
    await renderMonthView();

    await pressButton('Search shoots');
    await fillField('Search shoots', 'feb 3');

    expect(screen.getByTestId('listRow')).toHaveTextContent(/Night DeskFeb 3/);
  });
});
