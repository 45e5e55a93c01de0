import { screen } from '@testing-library/react-native';

import { CREDITED, NOW } from './support';
import { ReferralScreen } from '../../../src/features/subscription/ReferralScreen';
import { buildSubscriber } from '../../support/accounts';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

const REFERRAL = {
  code: 'K7M2QX',
  joinedCount: 5,
  subscribedCount: 2,
  monthsEarned: 2,
  isReferred: false,
  canEnterCode: false,
};

async function renderReferralScreen() {
  const account = buildSubscriber(CREDITED, { referral: REFERRAL });
  const { client } = await renderScreen(<ReferralScreen />, { account, now: NOW });
  return {
    services: client.services,
  };
}

describe('ReferralScreen', () => {
  test('lists the joined, subscribed and earned counts', async () => {
    await renderReferralScreen();

    const counts = screen.getAllByText(/^\d+$/).map((element) => element.props.children);
    expect(counts).toEqual([5, 2, 2]);
  });

  test('states when Pro ends with the credited months', async () => {
    await renderReferralScreen();

    expect(screen.getByText(/You have Pro until Apr 1/)).toBeOnTheScreen();
  });

  test('copies the code alone', async () => {
    const { services } = await renderReferralScreen();

    await pressButton('Copy');

    expect(await services.clipboard.readText()).toBe('K7M2QX');
  });

  test('shows an error when sharing rejects', async () => {
    const { services } = await renderReferralScreen();
    jest.spyOn(services.sharing, 'shareText').mockRejectedValue(new Error('shareText failed'));

    await pressButton('Share');

    expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen();
  });
});
