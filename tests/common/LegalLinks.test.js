import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

describe.each([
  { path: '/sign-in', account: null },
  { path: '/sign-up', account: null },
  { path: '/plans' },
  { path: '/profile' },
])('LegalLinks at $path', ({ path, account }) => {
  test.each([
    { name: 'Privacy policy', url: 'https://example.com/privacy' },
    { name: 'Terms of use', url: 'https://example.com/terms' },
  ])('opens $name in the browser', async ({ name, url }) => {
    const { device } = await renderApp(path, { account });

    await userEvent.press(screen.getByRole('link', { name }));

    expect(device.getState().openedLinks).toEqual([{ type: 'browser', url }]);
  });
});
