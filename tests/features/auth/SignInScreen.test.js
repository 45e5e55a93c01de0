import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorRoute, EMAIL, PASSWORD, renderAuthRoute } from './support';
import { MS_PER_MINUTE } from '../../../src/domain/dates';
import { buildAuthSession } from '../../support/accounts';
import { advanceTime, fillField, pressButton } from '../../support/interactions';

async function submitSignIn(signInRoute, { email = EMAIL, password = PASSWORD } = {}) {
  const routes = { 'POST /auth/email': signInRoute };
  const app = await renderAuthRoute('/sign-in', { routes });
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
  return { ...app, routes };
}

function createRateLimitRoute(retryAfterSeconds) {
  const headers = { 'retry-after': String(retryAfterSeconds) };
  return createErrorRoute('rate_limited', { status: 429, headers });
}

describe('SignInScreen', () => {
  test('trims the email but not the password', async () => {
    const signInRoute = jest.fn(() => buildAuthSession());

    await submitSignIn(signInRoute, { email: `\u200b ${EMAIL} `, password: ' two words ' });

    const { body } = signInRoute.mock.lastCall[0];
    expect(body).toEqual({ mode: 'sign_in', email: EMAIL, password: ' two words ' });
  });

  test.each([
    { fields: { email: '' }, message: 'Enter your email.' },
    { fields: { email: 'riley.example.com' }, message: 'Enter an email like you@example.com.' },
    { fields: { password: '' }, message: 'Enter a password.' },
    { fields: { password: 'seven77' }, message: 'A password has at least 8 characters.' },
  ])('shows a field error for $fields', async ({ fields, message }) => {
    await submitSignIn(undefined, fields);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('shows a field error for invalid_credentials', async () => {
    await submitSignIn(createErrorRoute('invalid_credentials'));

    expect(screen.getByRole('alert')).toHaveTextContent('That email and password don’t match.');
  });

  test('shows a field error for an email that only the server rejects', async () => {
    const detail = [{ loc: ['body', 'email'] }];

    await submitSignIn(createErrorRoute('validation_failed', { status: 422, detail }));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an email like you@example.com.');
  });

  test('shows a general message for an unknown error code', async () => {
    await submitSignIn(createErrorRoute('bad_gateway', { status: 502 }));

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  test('signs in through Retry after a network failure', async () => {
    const { routes, getSessionStatus } = await submitSignIn(undefined);
    routes['POST /auth/email'] = () => buildAuthSession();

    await pressButton('Retry');

    expect(getSessionStatus()).toBe('signed_in');
  });

  test('ignores the return key while a request is pending', async () => {
    const signInRoute = jest.fn(() => new Promise(() => {}));
    await submitSignIn(signInRoute);

    await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

    expect(signInRoute).toHaveBeenCalledTimes(1);
  });

  test.each([
    { retryAfterSeconds: 20, message: 'Try again in a minute.' },
    { retryAfterSeconds: 840, message: 'Try again in 14 minutes.' },
    { retryAfterSeconds: 82_000, message: 'Try again in 23 hours.' },
  ])(
    'shows a Retry-After of $retryAfterSeconds as a wait',
    async ({ retryAfterSeconds, message }) => {
      await submitSignIn(createRateLimitRoute(retryAfterSeconds));

      expect(screen.getByText(message)).toBeOnTheScreen();
    },
  );

  test('offers Retry once Retry-After has elapsed', async () => {
    await submitSignIn(createRateLimitRoute(60));

    await advanceTime(2 * MS_PER_MINUTE);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('reveals the password on request', async () => {
    await renderAuthRoute('/sign-in');

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('does not say "Welcome back" on a first launch', async () => {
    await renderAuthRoute('/sign-in');

    expect(screen.getByRole('heading')).toHaveTextContent('Sign in to Callwrap');
  });
});
