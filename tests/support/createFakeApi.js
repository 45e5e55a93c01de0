import { AxiosError } from 'axios';

export const SYNC_EPOCH = 'e90c0000-0000-4000-8000-000000000001';

/** Returns what a route of `createFakeApi` throws to respond with an error status. */
export function buildHttpError(status, data = {}, headers = {}) {
  const response = { status, data, headers };
  return new AxiosError(`Request failed with status=${status}`, null, null, null, response);
}

/** Returns the routes of a session that the server ended for `reason`, or as an 'invalid_token'. */
export function buildRevokedRoutes(reason) {
  const body = {
    code: reason === 'account_deleted' ? reason : 'invalid_token',
    detail: 'refreshToken is invalid, expired or revoked',
    reason: reason === 'invalid_token' ? null : reason,
  };
  const rejectRequest = () => Promise.reject(buildHttpError(401, body));
  return { 'GET /account': rejectRequest, 'POST /auth/refresh': rejectRequest };
}

/** A `GET /sync` response body. */
export function buildPullPage(overrides) {
  return {
    records: {},
    cursor: 1,
    hasMore: false,
    revision: 1,
    syncEpoch: SYNC_EPOCH,
    ...overrides,
  };
}

/**
 * Creates an axios adapter that responds from `routes`, such as `{ 'GET /account': () => account }`.
 * A route receives `{ body, params, headers }`. A request without a route is a network failure.
 */
export function createFakeApi(routes) {
  return async function handleRequest(config) {
    const { method, url, data, params, headers } = config;
    const route = routes[`${method.toUpperCase()} ${url}`];
    if (!route) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const body = data ? JSON.parse(data) : null;
    const responseBody = await route({ body, params, headers });
    return { config, status: responseBody ? 200 : 204, headers: {}, data: responseBody };
  };
}
