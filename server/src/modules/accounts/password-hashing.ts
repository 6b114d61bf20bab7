import { randomUUID } from 'node:crypto';
import { MIN_PASSWORD_LENGTH } from '@ironweek/core/accounts/credentials';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { once } from 'es-toolkit/function';
import { ApiError } from '../../common/api-error';

// The library's default algorithm is argon2id. `memoryCost` is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
// The dictionary omits repetitions such as "aaaaaaaa" and "12341234".
const SHORT_REPETITION = /^(.{1,4})\1+$/su;

const commonPasswords = new Set(dictionary['passwords-common'].filter(({ length }) => length >= MIN_PASSWORD_LENGTH));
const getDummyHash = once(() => hash(randomUUID(), ARGON2_OPTIONS));

/** Throws `password_too_common` for a password that guessing would find. */
export async function hashNewPassword(password: string): Promise<string> {
  const normalizedPassword = password.normalize('NFKC');
  if (commonPasswords.has(normalizedPassword.toLowerCase()) || SHORT_REPETITION.test(normalizedPassword)) {
    throw new ApiError('password_too_common', 'password is a common password or a short repetition');
  }
  return hash(normalizedPassword, ARGON2_OPTIONS);
}

/** Takes the same time without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  return verify(passwordHash ?? (await getDummyHash()), password.normalize('NFKC'));
}
