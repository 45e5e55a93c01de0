import { screen } from '@testing-library/react-native';

import { EMAIL, PASSWORD, renderAuthRoute } from './support';
import { buildAuthSession } from '../../support/accounts';
import { fillField, pressButton } from '../../support/interactions';

async function requestResetCode() {
  const confirmRoute = jest.fn(() => buildAuthSession());
  const routes = {
    'POST /auth/password-reset': jest
      .fn()
      .mockReturnValueOnce({ resetToken: 'reset-1' })
      .mockReturnValueOnce({ resetToken: 'reset-2' }),
    'POST /auth/password-reset/confirm': confirmRoute,
  };
  await renderAuthRoute('/forgot-password', { routes });
  await fillField('Email', EMAIL);
  await pressButton('Send code');
  return { confirmRoute };
}

async function submitNewPassword(code = '042917') {
  await fillField('6-digit code', code);
  await fillField('New password', PASSWORD);
  await pressButton('Save password and sign in');
}

describe('ForgotPasswordScreen', () => {
  test('sends the code and the new password with the reset token', async () => {
    const { confirmRoute } = await requestResetCode();

    await submitNewPassword('042917');

    const { body } = confirmRoute.mock.lastCall[0];
    expect(body).toEqual({
      resetToken: 'reset-1',
      email: EMAIL,
      code: '042917',
      password: PASSWORD,
    });
  });

  test('uses the newest reset token after a resend', async () => {
    const { confirmRoute } = await requestResetCode();
    await pressButton('Send a new code');

    await submitNewPassword();

    expect(confirmRoute.mock.lastCall[0].body.resetToken).toBe('reset-2');
  });

  test('shows a field error for an incomplete code', async () => {
    await requestResetCode();

    await submitNewPassword('042');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits from the email.');
  });

  test('returns to the email step with the typed address', async () => {
    await requestResetCode();

    await pressButton('Change email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});
