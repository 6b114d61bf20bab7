import type { RateLimit } from '../rate-limits/service';

const HOUR_SEC = 3600;

export const POST_LIMIT: RateLimit = { name: 'post', maxAttempts: 60, windowSec: HOUR_SEC };
export const COMMENT_LIMIT: RateLimit = { name: 'comment', maxAttempts: 120, windowSec: HOUR_SEC };
export const REACTION_LIMIT: RateLimit = { name: 'reaction', maxAttempts: 600, windowSec: HOUR_SEC };
export const FOLLOW_LIMIT: RateLimit = { name: 'follow', maxAttempts: 200, windowSec: HOUR_SEC };
export const PEOPLE_SEARCH_LIMIT: RateLimit = { name: 'people-search', maxAttempts: 120, windowSec: 60 };
