import { screen } from '@testing-library/react-native';

import { renderShootRoute } from './support';
import { LAPSED_ACCOUNT } from '../../support/accounts';
import { createTestServices } from '../../support/createTestServices';
import { advanceTime, fillField, pressButton } from '../../support/interactions';

const SEARCH_DELAY_MS = 300;

async function searchCredits(query) {
  await fillField('Production', query);
  await advanceTime(SEARCH_DELAY_MS);
}

describe('ShootEditor credits search', () => {
  test('shows a loading state until the service responds', async () => {
    await renderShootRoute('/shoot/new', { isOnline: true });

    await fillField('Production', 'orbit');

    expect(screen.getByRole('progressbar', { name: 'Searching credits' })).toBeOnTheScreen();
  });

  test('saves the title, year and studio of the chosen result', async () => {
    const { listRecords } = await renderShootRoute('/shoot/new', { isOnline: true });
    await searchCredits('orbit');

    await pressButton(/Orbit County/);
    await pressButton('Save shoot');

    expect(listRecords('productions').at(-1)).toMatchObject({
      title: 'Orbit County',
      year: 2027,
      studio: 'Larkfield Media',
      externalId: 'fake-8',
    });
  });

  test('shows no credits box when no title matches', async () => {
    await renderShootRoute('/shoot/new', { isOnline: true });

    await searchCredits('Untitled Pilot');

    expect(screen.queryByText('Film and TV credits')).not.toBeOnTheScreen();
  });

  test('searches again on Retry after a failure', async () => {
    const { device } = await renderShootRoute('/shoot/new', { isOnline: true });
    device.setState({ isCreditsFailing: true });
    await searchCredits('orbit');
    device.setState({ isCreditsFailing: false });

    await pressButton('Retry');
    await advanceTime(SEARCH_DELAY_MS);

    expect(screen.getByText('Orbit County')).toBeOnTheScreen();
  });

  test('is unavailable offline', async () => {
    await renderShootRoute('/shoot/new', { isOnline: false });

    await searchCredits('orbit');

    expect(screen.getByText('Unavailable offline')).toBeOnTheScreen();
  });

  test('opens the plan sheet without Pro', async () => {
    const { getPathname } = await renderShootRoute('/shoot/new', {
      account: LAPSED_ACCOUNT,
    });
    await searchCredits('orbit');

    await pressButton(/Fill in the title, year and studio/);

    expect(getPathname()).toBe('/plans');
  });

  test('is absent when the credits service is null', async () => {
    await renderShootRoute('/shoot/new', { services: createTestServices({ credits: null }) });

    await searchCredits('orbit');

    expect(screen.queryByText('Film and TV credits')).not.toBeOnTheScreen();
  });
});
