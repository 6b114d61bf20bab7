import type { Database } from '@ironweek/server/database/database';
import { sql } from 'drizzle-orm';
import { listRestorableTableNames } from '../../server/inspect-database';

/** The rows of a user that another user's request must leave unchanged, as the owner column of each table. */
const OWNER_COLUMNS = {
  users: 'id',
  logins: 'user_id',
  synced_entities: 'user_id',
  session_summaries: 'user_id',
  personal_records: 'user_id',
  privacy_settings: 'user_id',
  media: 'owner_id',
  posts: 'author_id',
  comments: 'author_id',
  blocks: 'blocker_id',
  invite_codes: 'coach_id',
};

/** Copies the tables. Restoring the copy is much faster than creating the scenarios again. */
export async function takeSnapshot(database: Database) {
  const tables = await listRestorableTableNames(database);
  const copies = tables.map((table) => `create table snapshot.${table} as table ${table}`);
  await database.execute(sql.raw(['create schema snapshot', ...copies].join(';')));

  return {
    async restoreRows(): Promise<void> {
      const deletions = tables.map((table) => `delete from ${table};`).join('');
      // One statement defers the foreign key checks until every table is filled.
      const insertions = tables.map((table) => `restored_${table} as (insert into ${table} table snapshot.${table})`);
      await database.execute(sql.raw(`${deletions} with ${insertions.join()} select`));
    },

    async listChangedUserIds(): Promise<string[]> {
      const selections = Object.entries(OWNER_COLUMNS).flatMap(([table, column]) => [
        `select ${column} as id from (table ${table} except table snapshot.${table}) as added`,
        `select ${column} as id from (table snapshot.${table} except table ${table}) as removed`,
      ]);
      const { rows } = await database.execute<{ id: string }>(sql.raw(selections.join(' union ')));
      return rows.map(({ id }) => id);
    },
  };
}
