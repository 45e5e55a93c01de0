import { screen } from '@testing-library/react-native';

import { buildHttpError } from '../../support/createFakeApi';
import { buildAccount } from '../../support/createTestClient';
import { renderApp } from '../../support/renderApp';

export const EMAIL = 'riley@example.com';
export const PASSWORD = 'golden-hour';

export function buildUnverifiedAccount(overrides) {
  return buildAccount({ emailVerified: false, subscription: null, referral: null, ...overrides });
}

/** Creates a route of `createFakeApi` that answers with the error `code`. */
export function createErrorRoute(code, { status = 400, detail, headers } = {}) {
  return jest.fn().mockRejectedValue(buildHttpError(status, { code, detail }, headers));
}

/** Renders the app at `path`, signed out unless `options` has an account. */
export async function renderAuthRoute(path, options) {
  const app = await renderApp(path, { account: null, ...options });
  return {
    ...app,
    pressButton: (name) => app.user.press(screen.getByRole('button', { name })),
    fillField: (label, text) => app.user.paste(screen.getByLabelText(label), text),
    getStatus: () => app.client.sessionStore.getState().status,
  };
}
