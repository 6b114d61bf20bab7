import { errorStatuses, type ErrorCode } from '@ironweek/core/errors/error-codes';
import type { ApiResponse } from '@ironweek/dev/server/api-client';
import { expect } from 'vitest';

/** Asserts that `response` is the error `code`, with its status and in the API's error format. */
export function expectError({ status, body }: Omit<ApiResponse<unknown>, 'headers'>, code: ErrorCode): void {
  expect({ status, body }).toEqual({
    status: errorStatuses[code],
    body: { error: { code, message: expect.any(String) } },
  });
}
