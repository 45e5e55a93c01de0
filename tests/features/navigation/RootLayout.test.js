import { screen } from '@testing-library/react-native';

import { createTestClient } from '../../support/createTestClient';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

test('RootLayout opens Home on Try again after the storage was unreadable at launch', async () => {
  const { services } = await createTestClient();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  // `account: null` keeps the session that is already stored.
  await renderApp('/', { services, account: null });

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
