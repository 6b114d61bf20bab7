export const NETWORK_ERROR_CODE = 'network_error';
export const TIMEOUT_ERROR_CODE = 'timeout';

/** A failed request. `code` is the server's error code, or one of the two above when no response arrived. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: string,
    /** The HTTP status; null when no response arrived. */
    readonly status: number | null,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** Whether the server refused the request itself, so that repeating it unchanged cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? error.status : null;
  return status !== null && status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}
