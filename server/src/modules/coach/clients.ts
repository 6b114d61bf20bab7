import type { Client, ListedClient } from '@ironweek/core/coach/clients';
import { createTextSchema, uuidSchema } from '@ironweek/core/common/field-schemas';
import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import { getDateInTimeZone } from '@ironweek/core/dates/time-zone';
import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/database';
import { buildPage, defineKeyset } from '../../database/pagination';
import { isGrantedToCoach } from '../access/coach-rules';
import { createDenial } from '../access/service';
import { users } from '../accounts/tables';
import { personFields } from '../community/person-fields';
import { recordScopeUse } from './links';
import { loadRecentTraining } from './recent-training';
import { coachLinks } from './tables';

const keyset = defineKeyset('asc', [users.searchName, users.id], z.tuple([createTextSchema(0, 500), uuidSchema]));

async function selectClients(executor: Executor, coachId: string, condition: SQL | undefined, limit: number) {
  const { searchName, timeZone, createdAt } = users;
  const { scopes, consentedAt } = coachLinks;
  const canViewWorkouts = isGrantedToCoach(coachId, 'workouts');
  const rows = await executor
    .select({ ...personFields, searchName, timeZone, createdAt, scopes, consentedAt, canViewWorkouts })
    .from(coachLinks)
    .innerJoin(users, eq(users.id, coachLinks.traineeId))
    .where(and(isGrantedToCoach(coachId, 'client'), condition))
    .orderBy(...keyset.orderBy)
    .limit(limit);
  return rows.map((row) => ({ ...row, today: getDateInTimeZone(new Date(), row.timeZone) }));
}

export async function getClient(executor: Executor, coachId: string, clientId: string): Promise<Client> {
  const [client] = await selectClients(executor, coachId, eq(coachLinks.traineeId, clientId), 1);
  if (!client) throw createDenial('client', 'forbidden');
  return client;
}

/** Lists the active clients by name. It counts as a view of the workouts of those who share them. */
export async function listClients(
  executor: Executor,
  coachId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ListedClient>> {
  const rows = await selectClients(executor, coachId, keyset.buildCondition(cursor), limit + 1);
  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.searchName, row.id]);
  const viewedIds = items.filter((client) => client.canViewWorkouts).map((client) => client.id);
  await recordScopeUse(executor, coachId, viewedIds, 'view_workouts');
  const getRecentTraining = await loadRecentTraining(executor, viewedIds);
  return {
    items: items.map((client) => ({
      ...client,
      recentTraining: client.canViewWorkouts ? getRecentTraining(client) : null,
    })),
    nextCursor,
  };
}
