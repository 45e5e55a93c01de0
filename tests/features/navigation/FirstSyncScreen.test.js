import { act, screen } from '@testing-library/react-native';

import { buildGoal } from '../../support/factories';
import { RATES } from '../../support/rates';
import { renderApp } from '../../support/renderApp';
import { buildPullPage } from '../../sync/createOnlineClient';

describe('FirstSyncScreen while offline', () => {
  test('opens Home after Retry succeeds', async () => {
    const routes = { 'GET /sync': () => buildPullPage(), 'GET /rates': () => RATES };
    const { user } = await renderApp('/', { rates: null, routes });

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('opens sign-in after Sign out', async () => {
    const { user, getPathname } = await renderApp('/', { rates: null });

    await user.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(getPathname()).toBe('/sign-in');
  });

  test('hides Sign out while a record is pending', async () => {
    const { client } = await renderApp('/', { rates: null });

    await act(() => client.actions.saveRecord('goals', buildGoal()));

    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });
});
