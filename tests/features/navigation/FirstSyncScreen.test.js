import { act, screen } from '@testing-library/react-native';

import { buildHttpError, buildPullPage } from '../../support/createFakeApi';
import { buildGoal } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { RATES } from '../../support/rates';
import { renderApp } from '../../support/renderApp';

test('FirstSyncScreen shows progress while the first sync is running', async () => {
  const createPendingResponse = () => new Promise(() => {});
  const routes = { 'GET /sync': createPendingResponse, 'GET /rates': createPendingResponse };

  await renderApp('/', { rates: null, routes, isOnline: true });

  expect(screen.getByRole('progressbar', { name: 'Download progress' })).toBeOnTheScreen();
});

test('FirstSyncScreen asks for an update after a 426', async () => {
  const error = buildHttpError(426, { code: 'upgrade_required' });
  const routes = { 'GET /sync': () => Promise.reject(error) };

  await renderApp('/', { rates: null, routes, isOnline: true });

  expect(await screen.findByText('Update Callwrap')).toBeOnTheScreen();
});

describe('FirstSyncScreen while offline', () => {
  test('opens Home after Retry succeeds', async () => {
    const routes = { 'GET /sync': () => buildPullPage(), 'GET /rates': () => RATES };
    await renderApp('/', { rates: null, routes });

    await pressButton('Retry');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('opens sign-in after Sign out', async () => {
    const { getPathname } = await renderApp('/', { rates: null });

    await pressButton('Sign out');

    expect(getPathname()).toBe('/sign-in');
  });

  test('hides Sign out while a record is pending', async () => {
    const { client } = await renderApp('/', { rates: null });

    await act(() => client.actions.saveRecord('goals', buildGoal()));

    expect(screen.queryByRole('button', { name: 'Sign out' })).not.toBeOnTheScreen();
  });
});
