import { COACH_SCOPES, type CoachLink, type CoachScope, type Consent } from '@ironweek/core/coach/links';
import { and, desc, eq, getTableColumns, inArray, not, or, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import type { Database, Executor } from '../../database/database';
import { translateDatabaseError } from '../../database/database-errors';
import type { ServerContext } from '../../server-context';
import { canAccess, createDenial, type Viewer } from '../access/service';
import { isUserVisible } from '../access/visibility';
import { users } from '../accounts/tables';
import { personFields } from '../community/person-fields';
import { lockUserPair } from '../community/relationships';
import { sendNotification } from '../notifications/service';
import { lockValidInviteCode } from './invite-codes';
import { coachLinks, isActiveLink } from './tables';

function matchLink(traineeId: string, coachId: string): SQL | undefined {
  return and(eq(coachLinks.traineeId, traineeId), eq(coachLinks.coachId, coachId));
}

/** Returns the link to `coachId`. Without one, returns the active link, or else the one whose code was entered last. */
async function findLink(executor: Executor, traineeId: string, coachId?: string): Promise<CoachLink | undefined> {
  const isRequested = coachId ? matchLink(traineeId, coachId) : eq(coachLinks.traineeId, traineeId);
  const [link] = await executor
    .select({ ...getTableColumns(coachLinks), coach: personFields })
    .from(coachLinks)
    .innerJoin(users, eq(users.id, coachLinks.coachId))
    .where(and(isRequested, isUserVisible(traineeId, coachLinks.coachId)))
    .orderBy(desc(isActiveLink), desc(coachLinks.codeEnteredAt))
    .limit(1);
  return link;
}

export async function getLink(executor: Executor, traineeId: string, coachId?: string): Promise<CoachLink> {
  const link = await findLink(executor, traineeId, coachId);
  if (!link) throw createDenial('coach link');
  return link;
}

/** Creates a link that awaits consent and has no scopes. An active link to the code's coach is left unchanged. */
export function enterInviteCode(database: Database, trainee: Viewer, input: string): Promise<CoachLink> {
  const createRefusal = () => new ApiError('invalid_invite_code', 'code is unknown, expired or revoked');
  return database.transaction(async (transaction) => {
    const inviteCode = await lockValidInviteCode(transaction, input);
    if (!inviteCode) throw createRefusal();
    const { coachId, code } = inviteCode;
    if (coachId === trainee.id) throw new ApiError('own_invite_code', 'code belongs to the caller');
    await lockUserPair(transaction, trainee.id, coachId);
    if (!(await canAccess(transaction, trainee, { kind: 'profile', ownerId: coachId }))) throw createRefusal();

    const pendingFields = { state: 'pending_consent', code, codeEnteredAt: sql`now()` } as const;
    await transaction
      .insert(coachLinks)
      .values({ traineeId: trainee.id, coachId, ...pendingFields })
      .onConflictDoUpdate({
        target: [coachLinks.traineeId, coachLinks.coachId],
        set: { ...pendingFields, consentedAt: null, lastViewedAt: {} },
        setWhere: not(isActiveLink),
      });
    return getLink(transaction, trainee.id, coachId);
  });
}

/** Activates a link that awaits consent, or replaces the scopes of the active one. */
export async function saveConsent(context: ServerContext, traineeId: string, consent: Consent): Promise<CoachLink> {
  const { coachId } = consent;
  const scopes = COACH_SCOPES.filter((scope) => consent.scopes.includes(scope));
  const { link, isNewConnection } = await context.database.transaction(async (transaction) => {
    await lockUserPair(transaction, traineeId, coachId);
    const [stored] = await transaction.select().from(coachLinks).where(matchLink(traineeId, coachId)).for('update');
    if (!stored || stored.state === 'revoked') throw createDenial('coach link');
    await transaction
      .update(coachLinks)
      .set({ state: 'active', scopes, consentedAt: stored.consentedAt ?? sql`now()` })
      .where(matchLink(traineeId, coachId))
      .catch((error: Error) => {
        if (translateDatabaseError(error)?.code !== 'conflict') throw error;
        throw new ApiError('coach_already_connected', 'the caller has an active link to another coach');
      });
    return { link: await getLink(transaction, traineeId, coachId), isNewConnection: stored.state !== 'active' };
  });
  if (isNewConnection) {
    await sendNotification(context, { type: 'coach_connected', recipientId: coachId, actorId: traineeId });
  }
  return link;
}

/** Locks the matching links in key order, so that two statements that each update several cannot deadlock. */
function matchLockedLinks(executor: Executor, condition: SQL | undefined): SQL {
  const { traineeId, coachId } = coachLinks;
  const keys = executor.select({ traineeId, coachId }).from(coachLinks).where(condition).orderBy(traineeId, coachId);
  return sql`(${traineeId}, ${coachId}) in ${keys.for('update')}`;
}

async function revokeLinks(transaction: Executor, condition: SQL | undefined): Promise<void> {
  await transaction
    .update(coachLinks)
    .set({ state: 'revoked', scopes: [] })
    .where(matchLockedLinks(transaction, condition));
}

/** Waits for an assignment in progress, so that none commits after the link has ended. */
export async function endLink(database: Database, traineeId: string, coachId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockUserPair(transaction, traineeId, coachId);
    await revokeLinks(transaction, matchLink(traineeId, coachId));
  });
}

/** Ends the link that `getLink` returns. Another coach's invitation keeps awaiting consent. */
export async function disconnectCoach(database: Database, traineeId: string): Promise<void> {
  const link = await findLink(database, traineeId);
  if (link) await endLink(database, traineeId, link.coachId);
}

export function revokeLinksBetween(transaction: Executor, firstId: string, secondId: string): Promise<void> {
  return revokeLinks(transaction, or(matchLink(firstId, secondId), matchLink(secondId, firstId)));
}

export function revokeLinksOfUser(transaction: Executor, userId: string): Promise<void> {
  return revokeLinks(transaction, or(eq(coachLinks.traineeId, userId), eq(coachLinks.coachId, userId)));
}

/** Sets the time that each of `traineeIds` sees beside `scope`. */
export async function recordScopeUse(
  executor: Executor,
  coachId: string,
  traineeIds: string[],
  scope: CoachScope,
): Promise<void> {
  const entry = JSON.stringify({ [scope]: new Date().toISOString() });
  const isUsed = and(eq(coachLinks.coachId, coachId), inArray(coachLinks.traineeId, traineeIds), isActiveLink);
  await executor
    .update(coachLinks)
    .set({ lastViewedAt: sql`${coachLinks.lastViewedAt} || ${entry}::jsonb` })
    .where(matchLockedLinks(executor, isUsed));
}
