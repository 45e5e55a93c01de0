import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';

describe('TabBar', () => {
  test.each([
    { name: 'Shoots', path: '/shoots' },
    { name: 'Payments', path: '/payments' },
    { name: 'Profile', path: '/profile' },
  ])('opens $path from the $name tab', async ({ name, path }) => {
    const { user, getPathname } = await renderApp('/');

    await user.press(screen.getByRole('tab', { name }));

    expect(getPathname()).toBe(path);
  });

  test('selects only the tab of the current route', async () => {
    await renderApp('/payments');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Payments');
  });

  test('opens the shoot editor from the center button', async () => {
    const { user, getPathname } = await renderApp('/profile');

    await user.press(screen.getByRole('button', { name: 'Add shoot' }));

    expect(getPathname()).toBe('/shoot/new');
  });
});
