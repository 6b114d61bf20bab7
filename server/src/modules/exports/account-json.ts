import { userSchema } from '@ironweek/core/accounts/user';
import { ENTITY_TYPES } from '@ironweek/core/sync/registry';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { generateJsonArray } from '../../common/generate-json-array';
import type { Executor } from '../../database/database';
import { getUser } from '../accounts/users';
import { readEntityPages } from '../sync/entity-pages';
import { TABLE_EXPORTS } from './exported-tables';

const FORMAT_VERSION = 1;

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
    yield* generateJsonArray(readEntityPages(executor, userId, type));
  }
  yield '}}\n';
}
