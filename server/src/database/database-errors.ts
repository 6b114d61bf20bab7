import { DrizzleQueryError } from 'drizzle-orm';
import { ApiError } from '../common/api-error';

// Socket errors, then the SQLSTATEs of connections, rollbacks, exhausted resources, lock timeouts and operator intervention.
const TRANSIENT_CODE = /^(E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)|08|40|53|55P03|57)/;
// node-postgres raises these without a code.
const TRANSIENT_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;
const INVALID_VALUE_CODE = /^(22|23514)/;
const CONFLICT_CODE = /^2350[35]/;

type DriverError = NodeJS.ErrnoException & { severity?: string };

/** Returns the response for a database failure that a retry or another input can avoid, or undefined for any other. */
export function translateDatabaseError(error: Error): ApiError | undefined {
  const driverError: DriverError = error instanceof DrizzleQueryError && error.cause ? error.cause : error;
  const { code = '', message, severity, syscall } = driverError;
  if (syscall === 'connect' || severity === 'FATAL' || TRANSIENT_CODE.test(code) || TRANSIENT_MESSAGE.test(message)) {
    return new ApiError('service_unavailable', 'the database is unavailable', { 'retry-after': '1' });
  }
  if (INVALID_VALUE_CODE.test(code)) return new ApiError('invalid_request', 'a value cannot be stored');
  if (CONFLICT_CODE.test(code)) return new ApiError('conflict', 'the request conflicts with stored data');
  return undefined;
}
