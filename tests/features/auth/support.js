import { act } from '@testing-library/react-native';

import { buildHttpError } from '../../support/createFakeApi';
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

/** Makes `routes` reject the session of `client` with the error `code`, and waits for the sign-out. */
export async function revokeSession({ client, routes }, code) {
  const errorRoute = createErrorRoute(code, { status: 401 });
  Object.assign(routes, { 'GET /account': errorRoute, 'POST /auth/refresh': errorRoute });
  await act(() => expect(client.auth.refreshAccount()).rejects.toMatchObject({ code }));
  await advanceTime(0);
}
