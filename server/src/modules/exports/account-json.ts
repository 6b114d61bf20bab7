import { userSchema } from '@ironweek/core/accounts/user';
import { ENTITY_TYPES, type EntityType } from '@ironweek/core/sync/registry';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { getUser } from '../accounts/users';
import { readEntityPages } from './entity-pages';
import { TABLE_EXPORTS } from './exported-tables';

const FORMAT_VERSION = 1;

async function* generateEntityArray(executor: Executor, userId: string, type: EntityType): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const entities of readEntityPages(executor, userId, type)) {
    yield separator + entities.map((entity) => JSON.stringify(entity)).join(',\n');
    separator = ',\n';
  }
  yield ']';
}

/** Yields everything that the user owns as one JSON document, without holding it in memory. */
export async function* generateAccountJson(executor: Executor, userId: string): AsyncGenerator<string> {
  const user = userSchema.parse(await getUser(executor, userId));
  yield `{"formatVersion":${FORMAT_VERSION},"exportedAt":"${new Date().toISOString()}",\n"user":${JSON.stringify(user)}`;
  for (const [name, { ownerColumn, condition, fields }] of Object.entries(TABLE_EXPORTS)) {
    const rows = await executor
      .select(fields ?? getTableColumns(ownerColumn.table))
      .from(ownerColumn.table)
      .where(and(eq(ownerColumn, userId), condition));
    yield `,\n"${name}":${JSON.stringify(rows)}`;
  }
  yield ',\n"entities":{';
  for (const [index, type] of ENTITY_TYPES.entries()) {
    yield `${index > 0 ? ',' : ''}\n"${type}":`;
    yield* generateEntityArray(executor, userId, type);
  }
  yield '}}\n';
}
