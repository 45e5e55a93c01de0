import { screen } from '@testing-library/react-native';

import { renderPlanSheet } from './renderPlanSheet';
import { ReferralScreen } from '../../../src/features/subscription/ReferralScreen';
import { buildAccount } from '../../support/accounts';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';
import { createErrorRoute } from '../auth/support';

const ROW_NAME = /^Enter a friend’s code/;
const REFERRED_ACCOUNT = buildAccount({
  referral: { ...buildAccount().referral, isReferred: true, canEnterCode: false },
});

async function submitCode(text, referralRoute) {
  await renderScreen(<ReferralScreen />, { routes: { 'POST /account/referral': referralRoute } });
  await pressButton(ROW_NAME);
  await fillField('Referral code', text);
  await pressButton('Add code');
}

describe('ReferralCodeSheet', () => {
  test('sends a pasted code without spaces and invisible characters', async () => {
    const referralRoute = jest.fn(() => REFERRED_ACCOUNT);

    await submitCode(' \u202aK7M2QX\u202c ', referralRoute);

    expect(referralRoute.mock.lastCall[0].body).toEqual({ referralCode: 'K7M2QX' });
  });

  test('is no longer offered after a code is accepted', async () => {
    await submitCode('K7M2QX', () => REFERRED_ACCOUNT);

    expect(screen.queryByRole('button', { name: ROW_NAME })).not.toBeOnTheScreen();
  });

  test('shows a field error for a blank code', async () => {
    await submitCode(' ');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the code from your friend.');
  });

  test.each([
    { code: 'unknown_referral_code', message: /can’t find that code/ },
    { code: 'own_referral_code', message: /your own code/ },
    { code: 'already_referred', message: /already added/ },
    { code: 'already_paid', message: /before your first payment/ },
  ])('explains $code', async ({ code, message }) => {
    await submitCode('K7M2QX', createErrorRoute(code));

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('opens from the plan sheet', async () => {
    await renderPlanSheet();

    await pressButton('Have a referral code?');

    expect(screen.getByLabelText('Referral code')).toBeOnTheScreen();
  });
});
