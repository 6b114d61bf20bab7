import { randomInt } from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_CODE_LIFETIME_DAYS,
  MAX_VALID_INVITE_CODES,
  parseInviteCode,
  type InviteCode,
} from '@ironweek/core/coach/invite-codes';
import { createTextSchema, timestampSchema } from '@ironweek/core/common/field-schemas';
import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../common/api-error';
import { lockKey, type Database, type Executor } from '../../database/database';
import { buildPage, defineKeyset } from '../../database/pagination';
import type { ServerContext } from '../../server-context';
import { createDenial } from '../access/service';
import { coachLinks, inviteCodes } from './tables';

const isValid = sql`(not ${inviteCodes.revoked} and ${inviteCodes.expiresAt} > now())`;
const keyset = defineKeyset(
  'desc',
  [inviteCodes.expiresAt, inviteCodes.code],
  z.tuple([timestampSchema, createTextSchema(INVITE_CODE_LENGTH, INVITE_CODE_LENGTH)]),
);

function generateCode(): string {
  const pickCharacter = () => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

function matchCode(input: string): SQL {
  const code = parseInviteCode(input);
  return code ? eq(inviteCodes.code, code) : sql`false`;
}

export function createInviteCode(database: Database, coachId: string): Promise<InviteCode> {
  return database.transaction(async (transaction) => {
    await lockKey(transaction, `invite-codes:${coachId}`);
    const validCount = await transaction.$count(inviteCodes, and(eq(inviteCodes.coachId, coachId), isValid));
    if (validCount >= MAX_VALID_INVITE_CODES) {
      throw new ApiError('too_many_invite_codes', `a coach can have at most ${MAX_VALID_INVITE_CODES} valid codes`);
    }
    const expiresAt = sql`now() + make_interval(hours => ${INVITE_CODE_LIFETIME_DAYS * 24})`;
    let inviteCode: InviteCode | undefined;
    while (!inviteCode) {
      const values = { code: generateCode(), coachId, expiresAt };
      [inviteCode] = await transaction.insert(inviteCodes).values(values).onConflictDoNothing().returning();
    }
    return inviteCode;
  });
}

/** Lists the codes that are neither expired nor revoked, newest first. */
export async function listInviteCodes(
  executor: Executor,
  coachId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<InviteCode>> {
  const rows = await executor
    .select()
    .from(inviteCodes)
    .where(and(eq(inviteCodes.coachId, coachId), isValid, keyset.buildCondition(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.expiresAt, row.code]);
}

/** Returns the valid code that `input` names, and blocks its revocation until `transaction` ends. */
export async function lockValidInviteCode(transaction: Executor, input: string): Promise<InviteCode | undefined> {
  const [inviteCode] = await transaction
    .select()
    .from(inviteCodes)
    .where(and(matchCode(input), isValid))
    .for('share');
  return inviteCode;
}

/** Also ends the links made with the code that still await consent. Active links remain. */
export async function revokeInviteCode(database: Database, coachId: string, input: string): Promise<void> {
  await database.transaction(async (transaction) => {
    const [inviteCode] = await transaction
      .update(inviteCodes)
      .set({ revoked: true })
      .where(and(matchCode(input), eq(inviteCodes.coachId, coachId)))
      .returning();
    if (!inviteCode) throw createDenial('invitation code');
    const isPending = eq(coachLinks.state, 'pending_consent');
    await transaction
      .update(coachLinks)
      .set({ state: 'revoked' })
      .where(and(eq(coachLinks.coachId, coachId), eq(coachLinks.code, inviteCode.code), isPending));
  });
}

export async function deleteExpiredInviteCodes({ database }: ServerContext): Promise<void> {
  await database.delete(inviteCodes).where(lt(inviteCodes.expiresAt, sql`now()`));
}
