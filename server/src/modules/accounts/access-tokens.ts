import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { memoizeByInstance } from '../../common/memoize-by-instance';
import type { Config } from '../../config/config';

const ALGORITHM = 'HS256';
const MAX_CACHED_TOKENS = 10_000;

interface Claims {
  sid: string;
  exp: number;
}

// Web Crypto verifies on libuv's thread pool, where a request would wait behind password hashes and image decoding.
const getClaimsCache = memoizeByInstance((_config: Config) => new Map<string, Claims>());

const getSigningKey = memoizeByInstance((config: Config) =>
  subtle.importKey('raw', Buffer.from(config.TOKEN_SECRET), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

export async function signAccessToken(config: Config, loginId: string): Promise<string> {
  return new SignJWT({ sid: loginId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuedAt()
    .setExpirationTime(`${config.ACCESS_TOKEN_LIFETIME_SEC}s`)
    .sign(await getSigningKey(config));
}

async function verifyAndCacheClaims(config: Config, accessToken: string): Promise<Claims | undefined> {
  try {
    const { payload } = await jwtVerify<Claims>(accessToken, await getSigningKey(config), { algorithms: [ALGORITHM] });
    const claimsCache = getClaimsCache(config);
    if (claimsCache.size >= MAX_CACHED_TOKENS) claimsCache.clear();
    claimsCache.set(accessToken, payload);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

/** Returns the login id of `accessToken`, or undefined when it is malformed, forged or expired. */
export async function verifyAccessToken(config: Config, accessToken: string): Promise<string | undefined> {
  const claims = getClaimsCache(config).get(accessToken) ?? (await verifyAndCacheClaims(config, accessToken));
  return claims && claims.exp * 1000 > Date.now() ? claims.sid : undefined;
}
