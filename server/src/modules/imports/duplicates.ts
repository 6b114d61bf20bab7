import { and, between, eq } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { sessionSummaries } from '../sessions/tables';
import { findVersions } from '../sync/queries';
import { deriveImportedId } from './derive-id';
import type { SourceSession } from './parsing/source-history';

/** Ignores seconds, which a spreadsheet removes when it saves a file again. */
function getStartKey({ startedAt, name }: { startedAt: string; name: string | null }): string {
  return `${startedAt.slice(0, 16)}${name?.toLowerCase() ?? ''}`;
}

/** Removes the sessions that the user has under their derived or original id. */
async function excludeStoredIds(
  executor: Executor,
  userId: string,
  sessions: readonly SourceSession[],
): Promise<SourceSession[]> {
  const idLists = sessions.map(({ key, id }) => [deriveImportedId(userId, 'session', key), ...(id ? [id] : [])]);
  const versions = await findVersions(executor, userId, 'session', idLists.flat());
  return sessions.filter((_session, index) => !idLists[index]?.some((id) => versions.get(id)?.entity));
}

/** Removes the sessions that the user already has: by id, or by start minute and name. */
export async function excludeDuplicates(
  executor: Executor,
  userId: string,
  sessions: readonly SourceSession[],
): Promise<SourceSession[]> {
  const dates = sessions.map(({ date }) => date).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return [];
  const storedSessions = await executor
    .select({ startedAt: sessionSummaries.startedAt, name: sessionSummaries.name })
    .from(sessionSummaries)
    .where(and(eq(sessionSummaries.userId, userId), between(sessionSummaries.date, firstDate, lastDate)));
  const storedKeys = new Set(storedSessions.map(getStartKey));
  return excludeStoredIds(
    executor,
    userId,
    sessions.filter((session) => !storedKeys.has(getStartKey(session))),
  );
}
