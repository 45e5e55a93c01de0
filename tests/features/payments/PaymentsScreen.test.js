import { screen } from '@testing-library/react-native';

import { buildExpectedRow, buildRow, buildShortRow, renderWithRows } from './support';
import { buildFollowUp } from '../../support/factories';
import { advanceTime, fillField, pressButton, selectRadio } from '../../support/interactions';

const OVERDUE_ROW = buildRow({ title: 'Title Overdue' });
const UNCALCULATED_ROW = { ...buildRow({ title: 'Title Uncalculated' }), paycheck: null };
const ROWS = [
  buildRow({ title: 'Title Café', payment: { receivedDate: '2027-02-01' } }),
  buildShortRow({ title: 'Title Short' }),
  buildExpectedRow({ title: 'Title Expected', shoot: { rateCents: 20000 } }),
  UNCALCULATED_ROW,
  OVERDUE_ROW,
];

function listRowTitles() {
  return screen.queryAllByText(/^Title /).map((element) => element.props.children);
}

describe('PaymentsScreen', () => {
  test('shows the empty state without paychecks or wrapped shoots', async () => {
    await renderWithRows('/payments', []);

    expect(screen.getByRole('heading', { name: 'No checks yet' })).toBeOnTheScreen();
  });

  test('totals the overdue and the expected gross', async () => {
    await renderWithRows('/payments', ROWS);

    expect(screen.getByText('$2,100.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('$1,750.00 overdue, $350.00 expected')).toBeOnTheScreen();
  });

  test('orders the rows by urgency', async () => {
    await renderWithRows('/payments', ROWS);

    expect(listRowTitles()).toEqual([
      'Title Overdue',
      'Title Uncalculated',
      'Title Expected',
      'Title Short',
      'Title Café',
    ]);
  });

  test('omits the unpaid paycheck of a canceled shoot', async () => {
    const canceledRow = buildRow({ title: 'Title Canceled', shoot: { isCanceled: true } });

    await renderWithRows('/payments', [OVERDUE_ROW, canceledRow]);

    expect(listRowTitles()).toEqual(['Title Overdue']);
  });

  test('shows the days late and the follow-up count of an overdue row', async () => {
    const followUps = [buildFollowUp({ paycheckId: OVERDUE_ROW.shoot.id })];

    await renderWithRows('/payments', [OVERDUE_ROW], { records: { followUps } });

    expect(screen.getByText('8 days late · 1 follow-up')).toBeOnTheScreen();
  });

  test('shows the shortfall in the badge of a short check', async () => {
    await renderWithRows('/payments', [buildShortRow()]);

    expect(screen.getByText('Short $60.00')).toBeOnTheScreen();
  });

  test('changes a row from expected to overdue at midnight after the due days', async () => {
    await renderWithRows('/payments', [buildExpectedRow()], { now: '2027-03-15T23:59:00-07:00' });
    expect(screen.getByText('Expected Mar 1')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByText('1 day late')).toBeOnTheScreen();
  });

  test('filters by the selected chip', async () => {
    await renderWithRows('/payments', ROWS);

    await selectRadio('Expected 1');

    expect(listRowTitles()).toEqual(['Title Expected']);
  });

  test('filters by the route parameter', async () => {
    await renderWithRows('/payments?filter=overdue', ROWS);

    expect(listRowTitles()).toEqual(['Title Overdue']);
  });

  test('lists only the short checks under the short filter', async () => {
    await renderWithRows('/payments?filter=short', ROWS);

    expect(listRowTitles()).toEqual(['Title Short']);
  });

  test.each(['unknown', 'short'])('ignores the filter %s when it has no chip', async (filter) => {
    await renderWithRows(`/payments?filter=${filter}`, [OVERDUE_ROW]);

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });

  test('searches titles without case or accents', async () => {
    await renderWithRows('/payments', ROWS);

    await pressButton('Search payments');
    await fillField('Search payments', 'cafe');

    expect(listRowTitles()).toEqual(['Title Café']);
  });

  test('resets the filter from the no-matches state', async () => {
    await renderWithRows('/payments?filter=paid', [OVERDUE_ROW]);

    await pressButton('Show all');

    expect(listRowTitles()).toEqual(['Title Overdue']);
  });

  test('opens the calculator from a wrapped shoot without a paycheck', async () => {
    const { getPathname } = await renderWithRows('/payments', ROWS);

    await pressButton(/Calculate pay/);

    expect(getPathname()).toBe(`/shoot/${UNCALCULATED_ROW.shoot.id}/pay`);
  });
});
