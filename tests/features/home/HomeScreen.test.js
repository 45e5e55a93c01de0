import { screen } from '@testing-library/react-native';

import { buildGoal, buildRecords, buildDay } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const TODAY = '2027-01-19';
const NOW = '2027-01-19T17:42:00-08:00';

function renderHome(rowOverrides = [], otherRecords = {}) {
  const records = { ...buildRecords(rowOverrides.map(buildDay)), ...otherRecords };
  return renderApp('/', { now: NOW, records });
}

const queryButton = (name) => screen.queryByRole('button', { name });
const OVERDUE_ROW = { shoot: { date: '2026-12-01' }, paycheck: { expectedDate: '2026-12-08' } };

describe('HomeScreen', () => {
  test('greets by the time of day', async () => {
    await renderHome();

    expect(screen.getByRole('heading', { name: 'Good evening' })).toBeOnTheScreen();
  });

  test('opens the editor from the empty state', async () => {
    const { getPathname } = await renderHome();

    await pressButton('Add your first shoot');

    expect(getPathname()).toBe('/shoot/new');
  });

  test('shows a pay clock for each of two shoots today', async () => {
    await renderHome([{ shoot: { date: TODAY } }, { shoot: { date: TODAY, callTime: '19:00' } }]);

    expect(screen.getAllByText('Shooting Today')).toHaveLength(2);
  });

  test('shows the next uncanceled booking on a day without a shoot', async () => {
    await renderHome([
      { shoot: { date: '2027-01-20', isCanceled: true } },
      { shoot: { date: '2027-01-22' }, production: { title: 'Night Desk' } },
    ]);

    expect(queryButton(/Next shoot/)).toHaveTextContent(/In 3 days.*Night Desk/);
  });

  test('counts and totals the overdue checks', async () => {
    await renderHome([OVERDUE_ROW, OVERDUE_ROW]);

    expect(queryButton(/2 checks overdue/)).toHaveTextContent(/\$3,500\.00/);
  });

  test('opens a single overdue check directly', async () => {
    const { getPathname } = await renderHome([OVERDUE_ROW]);

    await pressButton(/1 check overdue/);

    expect(getPathname()).toMatch(/^\/paycheck\//);
  });

  test('shows a short check with its shortfall', async () => {
    await renderHome([{ paycheck: {}, payment: { payStubGrossCents: 170750 } }]);

    expect(queryButton(/looks short/)).toHaveTextContent(/\$42\.50/);
  });

  test('omits a short check that was dismissed', async () => {
    await renderHome([
      { paycheck: {}, payment: { payStubGrossCents: 170750, isShortfallDismissed: true } },
    ]);

    expect(queryButton(/looks short/)).not.toBeOnTheScreen();
  });

  test('opens the calculator for a wrapped day without a paycheck', async () => {
    const { getPathname } = await renderHome([{ shoot: { date: '2027-01-12' } }]);

    await pressButton(/Calculate pay for 1 day/);

    expect(getPathname()).toMatch(/\/pay$/);
  });

  test('lists an expected payment with the days until it', async () => {
    await renderHome([{ paycheck: { expectedDate: '2027-01-21' } }]);

    expect(queryButton(/in 2 days/)).toHaveTextContent(/\$1,750\.00/);
  });

  test('shows the earnings against the goal', async () => {
    await renderHome([{ paycheck: {} }], { goals: [buildGoal({ targetCents: 600000 })] });

    expect(queryButton(/January goal/)).toHaveTextContent(/\$1,750 of \$6,000/);
  });
});
