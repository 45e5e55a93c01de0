import { screen } from '@testing-library/react-native';

import { createTestClient } from '../../support/createTestClient';
import { renderApp } from '../../support/renderApp';

test('RootLayout opens Home on Try again after the storage was unreadable at launch', async () => {
  const { services } = await createTestClient();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  // `account: null` keeps the session that is already stored.
  const { user } = await renderApp('/', { services, account: null });

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
