import type { RateLimit } from '../rate-limits/service';

export const FAILED_CODE_USER_LIMIT: RateLimit = { name: 'invite-code-user', maxAttempts: 10, windowSec: 900 };
export const FAILED_CODE_ADDRESS_LIMIT: RateLimit = { name: 'invite-code-address', maxAttempts: 50, windowSec: 900 };
export const CODE_CREATION_LIMIT: RateLimit = { name: 'invite-code-creation', maxAttempts: 60, windowSec: 3600 };
export const ASSIGNMENT_LIMIT: RateLimit = { name: 'routine-assignment', maxAttempts: 300, windowSec: 3600 };
