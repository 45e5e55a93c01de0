import { act } from '@testing-library/react-native';

import { buildHttpError, buildRevokedRoutes } from '../../support/createFakeApi';
import { advanceTime } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

export const EMAIL = 'riley@example.com';
export const PASSWORD = 'golden-hour';

/** Creates a route of `createFakeApi` that responds with the error `code`. */
export function createErrorRoute(code, { status = 400, detail, headers } = {}) {
  return jest.fn().mockRejectedValue(buildHttpError(status, { code, detail }, headers));
}

/** Renders the app at `path`, signed out unless `options` has an account. */
export function renderAuthRoute(path, options) {
  return renderApp(path, { account: null, ...options });
}

/** Makes `routes` reject the session of `client` for `reason`, and waits for the sign-out. */
export async function revokeSession({ client, routes }, reason) {
  Object.assign(routes, buildRevokedRoutes(reason));
  await act(() => expect(client.auth.refreshAccount()).rejects.toMatchObject({ status: 401 }));
  await advanceTime(0);
}
