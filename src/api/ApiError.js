export const NETWORK_ERROR_CODE = 'network';
export const UPGRADE_REQUIRED_CODE = 'upgrade_required';
const UNKNOWN_ERROR_CODE = 'unknown';

/** A rejected or failed API call. `status` is null when no response was received. */
export class ApiError extends Error {
  constructor({ code = UNKNOWN_ERROR_CODE, status = null, retryAfterSeconds = null, body, cause }) {
    super(`API call failed with code=${code}, status=${status}`, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
    this.body = body;
  }
}
