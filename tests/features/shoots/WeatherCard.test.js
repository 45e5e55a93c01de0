import { act, screen } from '@testing-library/react-native';

import { WeatherCard } from '../../../src/features/shoots/detail/WeatherCard';
import { createTestServices } from '../../support/createTestServices';
import { buildProduction, buildShoot } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

const FORECAST = { condition: 'rain', highFahrenheit: 58, lowFahrenheit: 44, rainChancePct: 80 };
const WORKING_WEATHER = { getForecast: async () => FORECAST };

async function renderWeatherCard({ weather = WORKING_WEATHER, isOnline = true, shootFields } = {}) {
  const production = buildProduction();
  const shoot = buildShoot({
    productionId: production.id,
    lat: 34.17,
    lng: -119.11,
    ...shootFields,
  });
  const app = await renderScreen(<WeatherCard shootId={shoot.id} />, {
    records: { productions: [production], shoots: [shoot] },
    services: createTestServices({ weather }),
    isOnline,
  });
  return { ...app, shoot };
}

describe('WeatherCard', () => {
  test('shows the forecast', async () => {
    await renderWeatherCard();

    expect(screen.getByText('58°')).toBeOnTheScreen();
    expect(screen.getByText('Low 44° · Rain 80%')).toBeOnTheScreen();
  });

  test('shows a skeleton while the request is pending', async () => {
    await renderWeatherCard({ weather: { getForecast: () => new Promise(() => {}) } });

    expect(screen.getByRole('progressbar', { name: 'Loading the weather' })).toBeOnTheScreen();
  });

  test('shows an empty state for a date without a forecast', async () => {
    await renderWeatherCard({ weather: { getForecast: async () => null } });

    expect(screen.getByText('No forecast for this date.')).toBeOnTheScreen();
  });

  test('loads the forecast on Retry after a failure', async () => {
    const getForecast = jest
      .fn()
      .mockRejectedValueOnce(new Error('Timeout'))
      .mockResolvedValue(FORECAST);
    await renderWeatherCard({ weather: { getForecast } });

    await pressButton('Retry');

    expect(screen.getByText('58°')).toBeOnTheScreen();
  });

  test('is unavailable offline', async () => {
    await renderWeatherCard({ isOnline: false });

    expect(screen.getByText('Unavailable offline')).toBeOnTheScreen();
  });

  test('ignores a late response for the previous date', async () => {
    const resolvers = [];
    const getForecast = () => new Promise((resolve) => resolvers.push(resolve));
    const { client, shoot } = await renderWeatherCard({ weather: { getForecast } });
    await act(() => client.actions.updateShoot(shoot.id, { date: '2027-01-13' }));
    const [resolvePreviousDate, resolveCurrentDate] = resolvers;
    await act(async () => resolveCurrentDate(FORECAST));

    await act(async () => resolvePreviousDate(null));

    expect(screen.getByText('58°')).toBeOnTheScreen();
  });

  test('renders no text without a weather service', async () => {
    await renderWeatherCard({ weather: null });

    expect(screen.queryByText(/./)).not.toBeOnTheScreen();
  });
});
