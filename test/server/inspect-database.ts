import type { Database } from '@ironweek/server/database/database';
import { sql } from 'drizzle-orm';

export async function listTableNames(database: Database): Promise<string[]> {
  const { rows } = await database.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map((row) => row.tablename);
}

/** Omits the food catalog, which the server loads at start, and `post_engagement`, which triggers fill. */
export async function listRestorableTableNames(database: Database): Promise<string[]> {
  return (await listTableNames(database)).filter((name) => !name.startsWith('food') && name !== 'post_engagement');
}

/** Lists the tables that hold `text` in any column of any row. */
export async function findTablesContaining(database: Database, text: string): Promise<string[]> {
  const matchingNames: string[] = [];
  for (const name of await listTableNames(database)) {
    const query = sql`select from ${sql.identifier(name)} as table_row where strpos(table_row::text, ${text}) > 0`;
    if ((await database.execute(query)).rowCount) matchingNames.push(name);
  }
  return matchingNames;
}
