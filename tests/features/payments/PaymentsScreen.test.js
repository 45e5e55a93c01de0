import { act, screen } from '@testing-library/react-native';

import { buildExpectedDay, buildShortDay, buildTitledDay, renderWithDays } from './support';
import { openPayments } from '../../../src/common/payments/openPayments';
import { buildStandInWeek } from '../../domain/payments/support';
import { advanceTime, fillField, pressButton, selectRadio } from '../../support/interactions';

const OVERDUE_DAY = buildTitledDay({ title: 'Title Overdue' });
const DAYS = [
  buildTitledDay({
    title: 'Title Café',
    shoot: { date: '2026-12-15' },
    payment: { receivedDate: '2027-02-01', receivedCents: 129900 },
  }),
  buildShortDay({ title: 'Title Short' }),
  buildExpectedDay({ title: 'Title Expected', shoot: { date: '2027-01-05', rateCents: 20000 } }),
  OVERDUE_DAY,
];

function listRowTitles() {
  return screen.queryAllByText(/^Title /).map((element) => element.props.children);
}

async function searchPayments(query) {
  await pressButton('Search payments');
  await fillField('Search payments', query);
}

describe('PaymentsScreen', () => {
  test('shows the empty state while every day is in the future', async () => {
    await renderWithDays('/payments', [
      buildTitledDay({ shoot: { date: '2027-02-28', isWrapPlanned: true } }),
    ]);

    expect(screen.getByRole('heading', { name: 'No checks yet' })).toBeOnTheScreen();
  });

  test('lists a wrapped day that has no paycheck record', async () => {
    await renderWithDays('/payments', [{ ...OVERDUE_DAY, paycheck: null }]);

    expect(listRowTitles()).toEqual(['Title Overdue']);
  });

  test('totals the overdue, short and expected gross', async () => {
    await renderWithDays('/payments', DAYS);

    expect(screen.getByText('$2,160.00')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('$1,750.00 overdue, $60.00 short, $350.00 expected'),
    ).toBeOnTheScreen();
  });

  test('orders the rows by section, with a short check also in its month', async () => {
    await renderWithDays('/payments', DAYS);

    expect(listRowTitles()).toEqual([
      'Title Overdue',
      'Title Short',
      'Title Expected',
      'Title Café',
      'Title Short',
    ]);
  });

  test('shows a week as one row', async () => {
    await renderWithDays('/payments', buildStandInWeek());

    expect(screen.getByRole('button', { name: /Night Desk/ })).toHaveTextContent(
      /Jan 4–8 · 5 days\sMarquee Payroll\$2,481\.25Overdue/,
    );
  });

  test('shows the work date, what arrived and the status of a received check', async () => {
    await renderWithDays('/payments', DAYS);

    expect(screen.getByRole('button', { name: /Title Café/ })).toHaveTextContent(
      /Tue, Dec 15.*\$1,299\.00Paid/,
    );
  });

  test('keeps a payment whose day was deleted', async () => {
    await renderWithDays('/payments', DAYS.slice(0, 1), { records: { shoots: [] } });

    expect(listRowTitles()).toEqual(['Title Café']);
  });

  test('leaves a shortfall out of the total after 12 months', async () => {
    await renderWithDays('/payments', [buildShortDay()], { now: '2028-01-20T20:00:00Z' });

    expect(screen.getByText('No checks to wait for.')).toBeOnTheScreen();
  });

  test.each(['isCanceled', 'isTentative'])('omits an unpaid day with %s', async (flagName) => {
    const day = buildTitledDay({ title: 'Title Omitted', shoot: { [flagName]: true } });

    await renderWithDays('/payments', [OVERDUE_DAY, day]);

    expect(listRowTitles()).toEqual(['Title Overdue']);
  });

  test('changes a row from delayed to overdue at midnight after the due days', async () => {
    await renderWithDays('/payments', [buildExpectedDay()], { now: '2027-03-15T23:59:00-07:00' });
    expect(screen.getByText(/Was expected Mar 1/)).toBeOnTheScreen();
    expect(screen.getByText('Should have arrived')).toBeOnTheScreen();
    expect(screen.queryByText('On the way')).toBeNull();

    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: /Harbor Lights/ })).toHaveTextContent(/Overdue/);
  });

  test('filters by the selected chip', async () => {
    await renderWithDays('/payments', DAYS);

    await selectRadio('Expected 1');

    expect(listRowTitles()).toEqual(['Title Expected']);
  });

  test.each([
    { filter: 'overdue', title: 'Title Overdue' },
    { filter: 'short', title: 'Title Short' },
  ])('filters by the route parameter $filter', async ({ filter, title }) => {
    await renderWithDays(`/payments?filter=${filter}`, DAYS);

    expect(listRowTitles()).toEqual([title]);
  });

  test.each(['unknown', 'short'])('ignores the filter %s when it has no chip', async (filter) => {
    await renderWithDays(`/payments?filter=${filter}`, [OVERDUE_DAY]);

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });

  test.each([
    { query: 'cafe', title: 'Title Café' },
    { query: 'dec', title: 'Title Café' },
    { query: 'feb 1', title: 'Title Café' },
    { query: 'jan 5', title: 'Title Expected' },
    { query: 'mar 1', title: 'Title Expected' },
  ])('finds $title by "$query"', async ({ query, title }) => {
    await renderWithDays('/payments', DAYS);

    await searchPayments(query);

    expect(listRowTitles()).toEqual([title]);
  });

  test('clears an old search when another screen opens it', async () => {
    await renderWithDays('/payments', DAYS);
    await searchPayments('cafe');

    await act(async () => openPayments('overdue'));

    expect(listRowTitles()).toEqual(['Title Overdue']);
  });

  test('resets the filter from the no-matches state', async () => {
    await renderWithDays('/payments?filter=paid', [OVERDUE_DAY]);

    await pressButton('Show all');

    expect(listRowTitles()).toEqual(['Title Overdue']);
  });
});
