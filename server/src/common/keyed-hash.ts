import { createHmac } from 'node:crypto';
import type { Config } from '../config/config';

/** Hashes a guessable `value` with `TOKEN_SECRET`, so that a copy of the database does not suffice to recover it. */
export function computeKeyedHash(config: Config, value: string): string {
  // No JWT signing input contains a colon, so a result is never a valid access token signature.
  return createHmac('sha256', config.TOKEN_SECRET).update(`keyed-hash:${value}`).digest('base64url');
}
