import { buildHttpError } from '../../support/createFakeApi';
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
