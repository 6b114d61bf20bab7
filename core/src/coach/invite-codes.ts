import { z } from 'zod';

/** Without the look-alike groups 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_CODE_LIFETIME_DAYS = 7;
export const MAX_INVITE_CODE_INPUT_LENGTH = 64;
export const MAX_VALID_INVITE_CODES = 20;

export const inviteCodeSchema = z.object({
  code: z.string(),
  coachId: z.string(),
  expiresAt: z.string(),
  revoked: z.boolean(),
});
export type InviteCode = z.infer<typeof inviteCodeSchema>;

/** Any short text passes, so that a malformed code gets the same answer as an unknown one. */
export const inviteCodeInputSchema = z.object({ code: z.string().trim().min(1).max(MAX_INVITE_CODE_INPUT_LENGTH) });

const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** Ignores letter case, spaces, hyphens and dashes. Returns undefined when `input` cannot be a code. */
export function parseInviteCode(input: string): string | undefined {
  const code = input.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : undefined;
}

export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
