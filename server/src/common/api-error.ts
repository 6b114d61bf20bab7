import { errorStatuses, type ErrorCode } from '@ironweek/core/errors/error-codes';

/** An expected failure of a request. `message` is technical English; the app maps `code` to the user's text. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.statusCode = errorStatuses[code];
  }
}
