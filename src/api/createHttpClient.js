import { create, HttpStatusCode } from 'axios';

import { ApiError, NETWORK_ERROR_CODE } from './ApiError';

const REQUEST_TIMEOUT_MS = 30_000;

function getResponseBody({ status, data }) {
  // The API answers with JSON or a 204. A captive portal's 200 must not count as a confirmed push.
  if (typeof data === 'string' && status !== HttpStatusCode.NoContent) {
    throw new ApiError({ code: NETWORK_ERROR_CODE });
  }
  return data;
}

function throwApiError(error) {
  const { response } = error;
  if (!response) {
    throw new ApiError({ code: NETWORK_ERROR_CODE });
  }
  throw new ApiError({
    code: response.data?.code,
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after']) || null,
    body: response.data,
  });
}

/** Creates the axios instance. Requests resolve with the response body or reject with ApiError. */
export function createHttpClient({ apiUrl, adapter }) {
  const http = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  http.interceptors.response.use(getResponseBody, throwApiError);
  return http;
}
