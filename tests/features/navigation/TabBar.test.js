import { screen } from '@testing-library/react-native';

import { pressButton, selectTab } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

describe('TabBar', () => {
  test.each([
    { name: 'Shoots', path: '/shoots' },
    { name: 'Payments', path: '/payments' },
    { name: 'Profile', path: '/profile' },
  ])('opens $path from the $name tab', async ({ name, path }) => {
    const { getPathname } = await renderApp('/');

    await selectTab(name);

    expect(getPathname()).toBe(path);
  });

  test('selects only the tab of the current route', async () => {
    await renderApp('/payments');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Payments');
  });

  test('opens the shoot editor from the center button', async () => {
    const { getPathname } = await renderApp('/profile');

    await pressButton('Add shoot');

    expect(getPathname()).toBe('/shoot/new');
  });
});
