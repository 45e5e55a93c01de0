import { screen } from '@testing-library/react-native';

import { ClientContext } from '../../../src/context/ClientContext';
import { LostAccountBanner } from '../../../src/features/auth/LostAccountBanner';
import { useClient } from '../../../src/hooks/useClient';
import { createEmptyState } from '../../../src/store/state';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

function RecoveryProvider({ recovery, children }) {
  return <ClientContext value={{ ...useClient(), recovery }}>{children}</ClientContext>;
}

async function pressRecover(recoverLostAccounts) {
  const listLostAccounts = async () => [createEmptyState('lost-user')];
  await renderScreen(
    <RecoveryProvider recovery={{ listLostAccounts, recoverLostAccounts }}>
      <LostAccountBanner />
    </RecoveryProvider>,
    { isOnline: true },
  );
  await pressButton('Bring them back');
  await pressButton('Add to this account');
}

describe('LostAccountBanner', () => {
  test('disappears after a recovery', async () => {
    await pressRecover(async () => {});

    expect(screen.queryByText('Your earlier shoots are here')).not.toBeOnTheScreen();
  });

  test('reports a failed recovery in its sheet', async () => {
    await pressRecover(() => Promise.reject(new Error('EIO')));

    expect(screen.getByText(/nothing is lost/)).toBeOnTheScreen();
  });
});
