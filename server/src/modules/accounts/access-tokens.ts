import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { memoizeByInstance } from '../../common/memoize-by-instance';
import type { Config } from '../../config/config';

const ALGORITHM = 'HS256';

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

/** Returns the login id of `accessToken`, or undefined when it is malformed, forged or expired. */
export async function verifyAccessToken(config: Config, accessToken: string): Promise<string | undefined> {
  try {
    const key = await getSigningKey(config);
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, key, { algorithms: [ALGORITHM] });
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
