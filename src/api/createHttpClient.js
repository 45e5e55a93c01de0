import { create, HttpStatusCode } from 'axios';

import { ApiError, NETWORK_ERROR_CODE } from './ApiError';

const REQUEST_TIMEOUT_MS = 30_000;

// A captive portal answers any request with a 200, in HTML or in its own JSON.
function parseResponse({ config: { responseSchema }, status, data }) {
  const result = responseSchema?.safeParse(data);
  const isValid = result ? result.success : status === HttpStatusCode.NoContent;
  if (!isValid) {
    throw new ApiError({ code: NETWORK_ERROR_CODE, cause: result?.error });
  }
  return result?.data;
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

/**
 * Creates the axios instance. A request resolves with the body that its `responseSchema` option
 * parses, or rejects with an ApiError. Without that option the response must be a 204.
 */
export function createHttpClient({ apiUrl, adapter }) {
  const http = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  http.interceptors.response.use(parseResponse, throwApiError);
  return http;
}
