import { screen } from '@testing-library/react-native';

import { LAPSED_ACCOUNT } from '../../support/accounts';
import { buildRecords, buildDay } from '../../support/factories';
import { selectRadio } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const WORKED_DAY = {
  production: { title: 'Night Desk' },
  paycheck: { expectedDate: '2027-01-21' },
};
const BOOKED_DAY = { production: { title: 'Paper Moons' }, shoot: { date: '2027-01-27' } };

function renderForecast(dayOverrides, options) {
  const records = buildRecords(dayOverrides.map(buildDay));
  return renderApp('/forecast', { records, ...options });
}

describe('ForecastScreen', () => {
  test('describes each bar in text', async () => {
    await renderForecast([WORKED_DAY]);

    expect(
      screen.getByRole('radio', { name: 'Week of Jan 18: $1,750 worked, $0 booked' }),
    ).toBeOnTheScreen();
  });

  test('starts on the first week that has a payment', async () => {
    await renderForecast([BOOKED_DAY]);

    expect(screen.getByRole('radio', { name: /^Week of Feb 1:/ })).toBeChecked();
  });

  test('lists the payments of a pressed bar', async () => {
    await renderForecast([WORKED_DAY, BOOKED_DAY]);

    await selectRadio(/^Week of Feb 1:/);

    expect(screen.getByRole('button', { name: /Paper Moons/ })).toHaveTextContent(/\$1,000\.00/);
  });

  test('marks the total of a week with a booking as an estimate', async () => {
    await renderForecast([BOOKED_DAY]);

    expect(screen.getByText('About $1,000.00')).toBeOnTheScreen();
  });

  test('labels a booking with planned times as an estimate', async () => {
    await renderForecast([
      { shoot: { date: '2027-01-28', wrapTime: '12:00', isWrapPlanned: true } },
    ]);

    expect(screen.getByRole('button', { name: /Harbor Lights/ })).toHaveTextContent(
      /From planned times\$1,000\.00Estimate/,
    );
  });

  test('states overdue money apart', async () => {
    await renderForecast([{ shoot: { date: '2026-12-01' }, paycheck: {} }]);

    expect(screen.getByRole('button', { name: '+ $1,750 overdue' })).toBeOnTheScreen();
  });

  test('shows an empty state without bookings or unpaid checks', async () => {
    await renderForecast([]);

    expect(screen.getByText('Nothing to forecast yet')).toBeOnTheScreen();
  });

  test('opens the plan sheet without Pro', async () => {
    const { getPathname } = await renderForecast([], { account: LAPSED_ACCOUNT });

    expect(getPathname()).toBe('/plans');
  });
});
