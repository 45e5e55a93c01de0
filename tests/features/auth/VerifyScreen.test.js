import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorRoute, EMAIL, renderAuthRoute } from './support';
import { buildAccount, buildUnverifiedAccount } from '../../support/accounts';
import { createTestId } from '../../support/factories';
import { advanceTime, fillField, pressButton } from '../../support/interactions';

const CODE = '042917';
const RESEND_ROUTES = { 'POST /auth/verify/resend': () => '' };

function renderVerifyScreen(routes, accountFields) {
  return renderAuthRoute('/verify', { account: buildUnverifiedAccount(accountFields), routes });
}

// userEvent reads the input again after the change, and an accepted code has unmounted it by then.
function enterCode() {
  return act(async () => fireEvent.changeText(screen.getByLabelText('6-digit code'), CODE));
}

describe('VerifyScreen', () => {
  test('submits on the sixth digit', async () => {
    const { getSessionStatus } = await renderVerifyScreen({
      'POST /auth/verify': () => buildAccount(),
    });

    await enterCode();

    expect(getSessionStatus()).toBe('signed_in');
  });

  test('opens the store of the account that the server returns', async () => {
    const account = buildAccount({ id: createTestId() });
    const { client } = await renderVerifyScreen({ 'POST /auth/verify': () => account });

    await enterCode();

    expect(client.store.getState().userId).toBe(account.id);
  });

  test('submits the code found on the clipboard', async () => {
    const verifyRoute = jest.fn(() => buildAccount());
    const { client } = await renderVerifyScreen({ 'POST /auth/verify': verifyRoute });
    await client.services.clipboard.copyText(`Your Callwrap code is ${CODE}.`);

    await pressButton('Paste code');

    expect(verifyRoute.mock.lastCall[0].body).toEqual({ email: EMAIL, code: CODE });
  });

  test('explains a clipboard without a code', async () => {
    await renderVerifyScreen();

    await pressButton('Paste code');

    expect(screen.getByText('Copy the code from the email first.')).toBeOnTheScreen();
  });

  test.each([
    { code: 'invalid_code', message: /isn’t right/ },
    { code: 'code_expired', message: /no longer works/ },
  ])('shows a field error for $code', async ({ code, message }) => {
    await renderVerifyScreen({ 'POST /auth/verify': createErrorRoute(code) });

    await enterCode();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('clears the field after a resend', async () => {
    await renderVerifyScreen(RESEND_ROUTES);
    await fillField('6-digit code', '042');

    await pressButton('Send a new code');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('disables the resend button after a resend', async () => {
    await renderVerifyScreen(RESEND_ROUTES);

    await pressButton('Send a new code');

    expect(screen.getByRole('button', { name: 'Code sent' })).toBeDisabled();
  });

  test('enables the resend button again after 30 seconds', async () => {
    await renderVerifyScreen(RESEND_ROUTES);
    await pressButton('Send a new code');

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  test('offers no email change for an address from a provider', async () => {
    await renderVerifyScreen({}, { authProvider: 'google' });

    expect(screen.queryByRole('button', { name: 'Change email' })).not.toBeOnTheScreen();
  });

  test('signs in when another device has verified the address', async () => {
    const { getSessionStatus } = await renderVerifyScreen({ 'GET /account': () => buildAccount() });

    expect(getSessionStatus()).toBe('signed_in');
  });

  test('opens the sign-in screen on Back to sign-in', async () => {
    const { getPathname } = await renderVerifyScreen();

    await pressButton('Back to sign-in');

    expect(getPathname()).toBe('/sign-in');
  });
});
