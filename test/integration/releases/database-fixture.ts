import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connectDatabase, type Database } from '@ironweek/server/database/database';
import { resourceDirectories } from '@ironweek/server/resource-directories';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { listRestorableTableNames } from '../../server/inspect-database';

const JOURNAL_PATH = 'meta/_journal.json';

type RowsByTable = Record<string, Record<string, unknown>[]>;

/** Data without a schema, which the migrations up to `migrationTag` supply. */
export interface DatabaseFixture {
  migrationTag: string;
  rowsByTable: RowsByTable;
}

async function readJournal() {
  const text = await readFile(join(resourceDirectories.migrations, JOURNAL_PATH), 'utf8');
  return JSON.parse(text) as { entries: { tag: string }[] };
}

export async function dumpDatabase(database: Database): Promise<DatabaseFixture> {
  const rowsByTable: RowsByTable = {};
  for (const table of await listRestorableTableNames(database)) {
    const query = sql`select to_json(table_row) as fields from ${sql.identifier(table)} as table_row`;
    const { rows } = await database.execute<{ fields: Record<string, unknown> }>(query);
    rowsByTable[table] = rows.map(({ fields }) => fields);
  }
  return { migrationTag: (await readJournal()).entries.at(-1)?.tag ?? '', rowsByTable };
}

async function migrateToTag(database: Database, migrationTag: string): Promise<void> {
  const { entries } = await readJournal();
  const entryCount = entries.findIndex(({ tag }) => tag === migrationTag) + 1;
  if (entryCount === 0) throw new Error(`the journal has no migration with the tag ${migrationTag}`);

  const directory = await mkdtemp(join(tmpdir(), 'ironweek-migrations-'));
  try {
    await cp(resourceDirectories.migrations, directory, { recursive: true });
    await writeFile(join(directory, JOURNAL_PATH), JSON.stringify({ entries: entries.slice(0, entryCount) }));
    await migrate(drizzle({ client: database.$client }), { migrationsFolder: directory });
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Brings an empty database to the state in which the fixture's release left it. */
export async function restoreDatabase(
  databaseUrl: string,
  { migrationTag, rowsByTable }: DatabaseFixture,
): Promise<void> {
  const insertions = Object.entries(rowsByTable).map(([name, rows]) => {
    const table = sql.identifier(name);
    const columns = sql.join(
      Object.keys(rows[0] ?? {}).map((column) => sql.identifier(column)),
      sql`, `,
    );
    return sql`${sql.identifier(`inserted_${name}`)} as (
      insert into ${table} (${columns}) select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(rows)}))`;
  });
  const database = connectDatabase(databaseUrl);
  try {
    await migrateToTag(database, migrationTag);
    // Foreign keys are checked at the end of a statement, so the order of the tables does not matter.
    await database.execute(sql`with ${sql.join(insertions, sql`, `)} select`);
  } finally {
    await database.$client.end();
  }
}
