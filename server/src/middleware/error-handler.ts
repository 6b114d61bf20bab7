import type { ErrorResponse } from '@ironweek/core/errors/error-codes';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../common/api-error';
import { translateDatabaseError } from '../database/database-errors';

const MAX_MESSAGE_LENGTH = 500;

function translateError(error: FastifyError): ApiError {
  const { statusCode = 500, message } = error;
  if (statusCode === 403) return new ApiError('forbidden', message);
  if (statusCode === 404) return new ApiError('not_found', message);
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode === 415) return new ApiError('unsupported_media_type', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);
  return translateDatabaseError(error) ?? new ApiError('internal_error', 'the request failed unexpectedly');
}

/** Answers every failure with `{ error: { code, message } }`. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, statusCode, headers } = error instanceof ApiError ? error : translateError(error);
  if (statusCode >= 500 || error.statusCode === undefined) request.log.error({ err: error }, 'request failed');
  const body: ErrorResponse = { error: { code, message: message.slice(0, MAX_MESSAGE_LENGTH) } };
  void reply.code(statusCode).headers(headers).type('application/json').send(JSON.stringify(body));
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('not_found', `no ${request.method} route matches this path`);
}
