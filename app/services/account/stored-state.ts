import { tokenPairSchema } from '@ironweek/core/accounts/credentials';
import { type User, userSchema } from '@ironweek/core/accounts/user';
import { z } from 'zod';

import type { SecureStorage } from '../../platform/secure-storage';
import type { StoredTokens } from '../api/authenticated-client';
import { parseJsonPrefix, salvageValue } from '../storage/salvage';
import { parseStoredJson, parseStoredValue } from '../storage/scoped-storage';
import { SECURE_TOKENS_KEY } from '../storage/storage-keys';

const storedTokensSchema = z.object({
  userId: z.string(),
  tokens: tokenPairSchema.extend({ receivedAtMs: z.number() }),
});

/** `expired` keeps the account's data on the phone, `signed_out` only what is not synced, and `deleted` nothing. */
const closeReasonSchema = z.enum(['expired', 'signed_out', 'deleted']);
export type CloseReason = z.infer<typeof closeReasonSchema>;

/** The phone's current or last login. It holds no secret, and is read before the biometric lock. */
const loginSchema = z.object({
  userId: z.string(),
  email: z.string(),
  isLockEnabled: z.boolean(),
  /** Saved before any data is removed, so that the next launch completes an interrupted removal. */
  closeReason: closeReasonSchema.nullable(),
});
export type Login = z.infer<typeof loginSchema>;

export function parseLogin(text: string | null | undefined): Login | null {
  return text ? (loginSchema.safeParse(parseStoredJson(text), { jitless: true }).data ?? null) : null;
}

export function saveTokens(secureStorage: SecureStorage, userId: string, tokens: StoredTokens): Promise<void> {
  return secureStorage.setItem(SECURE_TOKENS_KEY, JSON.stringify({ userId, tokens }));
}

export async function readTokens(secureStorage: SecureStorage, userId: string): Promise<StoredTokens | undefined> {
  const stored = parseStoredValue(storedTokensSchema, await secureStorage.getItem(SECURE_TOKENS_KEY));
  return stored?.userId === userId ? stored.tokens : undefined;
}

/** The unreadable fields of a corrupt user have defaults until the next pull replaces it. */
export function parseUser(text: string | null | undefined, { userId, email }: Login, nowMs: number): User {
  const user = parseStoredValue(userSchema, text);
  if (user) return user;
  const now = new Date(nowMs).toISOString();
  const defaults: User = {
    id: userId,
    authId: email,
    email,
    displayName: email.replace(/@.*/, '').slice(0, 50),
    avatarUrl: null,
    role: 'trainee',
    units: 'kg',
    goal: 'general',
    level: 'beginner',
    equipment: [],
    trainingDaysPerWeek: 3,
    timeZone: 'UTC',
    disclaimerAcceptedAt: now,
    onboardingCompleted: true,
    premium: false,
    createdAt: now,
    status: 'active',
  };
  return salvageValue(userSchema, parseJsonPrefix(text), defaults) ?? defaults;
}
