import { act, screen } from '@testing-library/react-native';

import { AccountSection } from '../../../src/features/auth/AccountSection';
import { buildAccount, buildSubscription } from '../../support/createTestClient';
import { buildAttachment } from '../../support/factories';
import { renderScreen } from '../../support/renderApp';

async function renderAccountSection(options) {
  const { client, user } = await renderScreen(<AccountSection />, options);
  return {
    client,
    pressButton: (name) => user.press(screen.getByRole('button', { name })),
    getStatus: () => client.sessionStore.getState().status,
  };
}

describe('AccountSection', () => {
  test('signs out after confirmation', async () => {
    const { pressButton, getStatus } = await renderAccountSection();
    await pressButton(/Sign out/);

    await pressButton('Sign out');

    expect(getStatus()).toBe('signed_out');
  });

  test('warns about a pending change before sign-out', async () => {
    const { client, pressButton } = await renderAccountSection();
    await act(() => client.actions.updateProfile({ taxRatePct: 30 }));

    await pressButton(/Sign out/);

    expect(screen.getByText('1 change not backed up')).toBeOnTheScreen();
  });

  test('warns about a pending upload before sign-out', async () => {
    const { client, pressButton } = await renderAccountSection();
    await act(() => client.actions.queueAttachment(buildAttachment({ shootId: null })));

    await pressButton(/Sign out/);

    expect(screen.getByText('1 change and 1 file not backed up')).toBeOnTheScreen();
  });

  test('reports a sign-out that could not erase the device', async () => {
    const { client, pressButton } = await renderAccountSection();
    jest
      .spyOn(client.services.storage, 'multiRemove')
      .mockRejectedValue(new Error('multiRemove failed'));
    await pressButton(/Sign out/);

    await pressButton('Sign out');

    expect(screen.getByText(/may still be on this device/)).toBeOnTheScreen();
  });

  test('shows a network failure of the deletion', async () => {
    const { pressButton } = await renderAccountSection();
    await pressButton(/Delete account/);

    await pressButton('Delete everything');

    expect(screen.getByText('Can’t reach Callwrap. Check your connection.')).toBeOnTheScreen();
  });

  test('warns that deletion does not cancel a recurring plan', async () => {
    const subscription = buildSubscription({ plan: 'monthly', status: 'active' });
    const { pressButton } = await renderAccountSection({ account: buildAccount({ subscription }) });

    await pressButton(/Delete account/);

    expect(screen.getByText(/Cancel it where you subscribed/)).toBeOnTheScreen();
  });
});
