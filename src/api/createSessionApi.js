import { HttpStatusCode } from 'axios';

import { ApiError } from './ApiError';
import { zRefreshErrorBody, zTokenPair } from './schemas';

export const ACCOUNT_DELETED_CODE = 'account_deleted';
// Only these codes end a session. The 401 status does not, because a proxy can also send it.
const SESSION_END_CODES = ['invalid_token', ACCOUNT_DELETED_CODE];

export function requestTokenPair(http, refreshToken) {
  return http.post('/auth/refresh', { refreshToken }, { responseSchema: zTokenPair });
}

/**
 * Creates the authenticated API of one session. After `close` it sends no further request.
 * @param {object} options
 * @param {() => { accessToken: string, refreshToken: string }} options.getTokens
 * @param {(tokens: object) => Promise<void>} options.saveTokens
 * @param {(reason: string) => Promise<void>} options.onEnded Called when the server rejects the
 *   refresh token, with the response's `reason`, or else its `code`.
 */
export function createSessionApi({ http, getTokens, saveTokens, onEnded }) {
  let refreshPromise = null;
  let isClosed = false;

  function assertOpen() {
    if (isClosed) {
      throw new ApiError({ code: 'session_closed' });
    }
  }

  async function rotateTokens() {
    try {
      await saveTokens(await requestTokenPair(http, getTokens().refreshToken));
    } catch (error) {
      if (SESSION_END_CODES.includes(error.code)) {
        await onEnded(zRefreshErrorBody.safeParse(error.body).data?.reason ?? error.code);
      }
      throw error;
    } finally {
      refreshPromise = null;
    }
  }

  /** Replaces `rejectedToken`. All callers that got a 401 for the same token share one request. */
  async function refreshAccessToken(rejectedToken) {
    assertOpen();
    if (getTokens().accessToken === rejectedToken) {
      refreshPromise ??= rotateTokens();
      await refreshPromise;
    }
  }

  function callWhileOpen(operation) {
    assertOpen();
    return operation(getTokens().accessToken);
  }

  /** Calls `operation(accessToken)`, and once more with a new token if it rejects with a 401. */
  async function callWithAccessToken(operation) {
    const { accessToken } = getTokens();
    try {
      return await callWhileOpen(operation);
    } catch (error) {
      if (error.status !== HttpStatusCode.Unauthorized) {
        throw error;
      }
      await refreshAccessToken(accessToken);
      return callWhileOpen(operation);
    }
  }

  return {
    callWithAccessToken,
    refreshAccessToken,
    getAccessToken: () => getTokens().accessToken,
    sendRequest: (config) =>
      callWithAccessToken((accessToken) =>
        http.request({ ...config, headers: buildAuthHeaders(accessToken) }),
      ),
    close() {
      isClosed = true;
    },
  };
}

export function buildAuthHeaders(accessToken) {
  return { Authorization: `Bearer ${accessToken}` };
}
