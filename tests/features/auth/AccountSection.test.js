import { act, screen } from '@testing-library/react-native';

import { AccountSection } from '../../../src/features/auth/AccountSection';
import { buildAccount, buildSubscription } from '../../support/accounts';
import { buildAttachment } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

describe('AccountSection', () => {
  test('signs out after confirmation', async () => {
    const { getSessionStatus } = await renderScreen(<AccountSection />);
    await pressButton(/Sign out/);

    await pressButton('Sign out');

    expect(getSessionStatus()).toBe('signed_out');
  });

  test('warns about a pending change before sign-out', async () => {
    const { client } = await renderScreen(<AccountSection />);
    await act(() => client.actions.updateProfile({ taxRatePct: 30 }));

    await pressButton(/Sign out/);

    expect(screen.getByText('1 change not backed up')).toBeOnTheScreen();
  });

  test('warns about a pending upload before sign-out', async () => {
    const { client } = await renderScreen(<AccountSection />);
    await act(() => client.actions.queueAttachment(buildAttachment({ shootId: null })));

    await pressButton(/Sign out/);

    expect(screen.getByText('1 change and 1 file not backed up')).toBeOnTheScreen();
  });

  test('reports a sign-out that could not erase the device', async () => {
    const { client } = await renderScreen(<AccountSection />);
    jest
      .spyOn(client.services.storage, 'removeMany')
      .mockRejectedValue(new Error('removeMany failed'));
    await pressButton(/Sign out/);

    await pressButton('Sign out');

    expect(screen.getByText(/may still be on this device/)).toBeOnTheScreen();
  });

  test('shows a network failure of the deletion', async () => {
    await renderScreen(<AccountSection />);
    await pressButton(/Delete account/);

    await pressButton('Delete everything');

    expect(screen.getByText('Can’t reach Callwrap. Check your connection.')).toBeOnTheScreen();
  });

  test.each(['monthly', 'lifetime'])(
    'warns on the %s plan that deletion does not cancel a renewal',
    async (plan) => {
      const subscription = buildSubscription({ plan, renewingPlan: 'monthly', status: 'active' });
      await renderScreen(<AccountSection />, { account: buildAccount({ subscription }) });

      await pressButton(/Delete account/);

      expect(screen.getByText(/Cancel it where you subscribed/)).toBeOnTheScreen();
    },
  );
});
