import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { sessionSummarySchema, type ClientNutrition, type ClientTraining } from '@ironweek/core/coach/clients';
import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@ironweek/core/common/pagination';
import { DEFAULT_HYDRATION_SETTINGS } from '@ironweek/core/hydration/schemas';
import type { Session } from '@ironweek/core/sessions/schemas';
import { summarizeSession, type SessionSummary } from '@ironweek/core/sessions/session-summary';
import { SINGLETON_KEY, type Entity } from '@ironweek/core/sync/registry';
import { and, eq, exists } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { canAccess, createDenial, type Viewer } from '../access/service';
import { getUser } from '../accounts/users';
import { getTrainingTotals } from '../progress/training-totals';
import { exerciseSummaries } from '../sessions/tables';
import { findEntity, listEntityPage, matchEntities, type DateRange } from '../sync/queries';
import { syncedEntities } from '../sync/tables';
import { loadRecentTraining } from './recent-training';

// `client-data-routes.ts` requires each function's scope before it calls the function.

export type RangeQuery = PageQuery & DateRange;

const MAX_STREAMED_PAGE_COUNT = 100;

/** Drafts and discarded sessions are removed after paging, so a page can be shorter than `query.limit`. */
export async function listCompletedSessions(
  executor: Executor,
  clientId: string,
  query: RangeQuery,
): Promise<Page<Session>> {
  const { items, nextCursor } = await listEntityPage(executor, clientId, 'session', query);
  return { items: items.filter((session) => session.state === 'completed'), nextCursor };
}

export async function listSessionSummaries(
  executor: Executor,
  clientId: string,
  query: RangeQuery,
): Promise<Page<SessionSummary>> {
  const { items, nextCursor } = await listCompletedSessions(executor, clientId, query);
  return { items: items.map((session) => summarizeSession(session, getCatalogExercise)), nextCursor };
}

/** A stream bypasses the response schema, so it applies here. */
export async function* readSummaryPages(executor: Executor, clientId: string): AsyncGenerator<SessionSummary[]> {
  let cursor: string | undefined;
  let pageCount = 0;
  do {
    const page = await listSessionSummaries(executor, clientId, { cursor, limit: MAX_PAGE_SIZE });
    yield page.items.map((summary) => sessionSummarySchema.parse(summary));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && ++pageCount < MAX_STREAMED_PAGE_COUNT);
}

export async function getCompletedSession(executor: Executor, clientId: string, sessionId: string): Promise<Session> {
  const session = await findEntity(executor, clientId, 'session', sessionId);
  if (session?.state !== 'completed') throw createDenial('session');
  return session;
}

async function listLoggedCustomExercises(executor: Executor, clientId: string): Promise<Entity<'customExercise'>[]> {
  const isSameExercise = and(
    eq(exerciseSummaries.userId, clientId),
    eq(exerciseSummaries.exerciseId, syncedEntities.key),
  );
  const isLogged = exists(executor.select().from(exerciseSummaries).where(isSameExercise));
  const rows = await executor
    .select({ entity: syncedEntities.entity })
    .from(syncedEntities)
    .where(and(matchEntities(clientId, 'customExercise'), isLogged));
  return rows.map((row) => row.entity as Entity<'customExercise'>);
}

export async function getClientTraining(executor: Executor, clientId: string): Promise<ClientTraining> {
  const client = await getUser(executor, clientId);
  const getRecentTraining = await loadRecentTraining(executor, [clientId]);
  return {
    streak: (await getTrainingTotals(executor, client)).streak,
    adherence: getRecentTraining(client).adherence,
    customExercises: await listLoggedCustomExercises(executor, clientId),
  };
}

/** The app suggests targets from the bodyweight, which they therefore reveal, so they also need `view_metrics`. */
export async function getClientNutrition(
  executor: Executor,
  clientId: string,
  query: RangeQuery,
  coach: Viewer,
): Promise<ClientNutrition> {
  const canViewTargets = await canAccess(executor, coach, { kind: 'metrics', ownerId: clientId });
  const targets = canViewTargets ? await findEntity(executor, clientId, 'nutritionTargets', SINGLETON_KEY) : null;
  const hydrationSettings = await findEntity(executor, clientId, 'hydrationSettings', SINGLETON_KEY);
  return {
    ...(await listEntityPage(executor, clientId, 'meal', query)),
    targets: targets ?? null,
    waterTargetMl: (hydrationSettings ?? DEFAULT_HYDRATION_SETTINGS).targetMl,
  };
}
