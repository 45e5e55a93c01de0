import { act, screen } from '@testing-library/react-native';

import { EMAIL, renderAuthRoute, revokeSession } from './support';
import { createTestServices } from '../../support/createTestServices';
import { getFormat1Texts } from '../../support/format1';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

async function renderEndedSession(reason, { profileChanges = {} } = {}) {
  const routes = {};
  const { client } = await renderApp('/referrals', { routes });
  await act(() => client.actions.updateProfile(profileChanges));
  await revokeSession({ client, routes }, reason);
  return client.services;
}

async function renderFormat1Device() {
  const services = createTestServices();
  await services.legacyStorage.setMany(getFormat1Texts());
  await renderAuthRoute('/', { services });
}

describe('SignedOutBanner', () => {
  test.each([
    { reason: 'password_reset', sentence: 'Your password was reset.' },
    { reason: 'email_changed', sentence: 'Your email was changed.' },
    { reason: 'too_many_sessions', sentence: 'You signed in on too many other devices.' },
  ])('explains $reason and names the remaining data', async ({ reason, sentence }) => {
    await renderEndedSession(reason);

    const dataSentence = `The shoots, checks and files of ${EMAIL} are still on this device.`;
    expect(screen.getByText(`${sentence} ${dataSentence}`)).toBeOnTheScreen();
  });

  test('explains how to get the data back if the server does not know the token', async () => {
    await renderEndedSession('invalid_token');

    expect(screen.getByText(/^Your sign-in is no longer valid/)).toHaveTextContent(
      /create an account with that email to get them back\.$/,
    );
  });

  test('warns that synced data may be the only copy', async () => {
    await renderEndedSession('invalid_token');

    await pressButton('Remove from this device');

    expect(screen.getByText(/this may be the only copy/)).toBeOnTheScreen();
  });

  test('names no remaining data for a deleted account', async () => {
    await renderEndedSession('account_deleted');

    expect(screen.getByText('Your account was deleted.')).toBeOnTheScreen();
  });

  test('can be dismissed for a deleted account', async () => {
    await renderEndedSession('account_deleted');

    await pressButton('Dismiss');

    expect(screen.queryByText('You were signed out')).not.toBeOnTheScreen();
  });

  test('warns about a change that was never backed up', async () => {
    await renderEndedSession('password_reset', { profileChanges: { taxRatePct: 30 } });

    await pressButton('Remove from this device');

    expect(screen.getByText('1 change not backed up')).toBeOnTheScreen();
  });

  test('counts the unsent work of an account that version 1.0 signed out', async () => {
    await renderFormat1Device();

    await pressButton('Remove from this device');

    expect(screen.getByText(/^\d changes and 1 file not backed up$/)).toBeOnTheScreen();
  });

  test('removes the data after confirmation', async () => {
    const { storage } = await renderEndedSession('password_reset');
    await pressButton('Remove from this device');

    await pressButton('Remove');

    expect(await storage.getAllKeys()).toEqual(['formatVersion']);
  });
});

describe('SignInScreen after an ended session', () => {
  test('says "Welcome back"', async () => {
    await renderEndedSession('invalid_token');

    expect(screen.getByRole('heading')).toHaveTextContent('Welcome back');
  });

  test('prefills the email', async () => {
    await renderEndedSession('invalid_token');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('clears the email when the data is removed', async () => {
    await renderEndedSession('invalid_token');
    await pressButton('Remove from this device');

    await pressButton('Remove');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });
});
