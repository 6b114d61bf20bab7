import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/ironweek';
const MAINTENANCE_DATABASE_NAME = 'postgres';

/** Its message tells the developer what to do, and needs no stack trace. */
export class PostgresUnavailableError extends Error {}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of the database `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery<Row extends pg.QueryResultRow>(databaseUrl: string, query: string): Promise<Row[]> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new PostgresUnavailableError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        `Start PostgreSQL, or set DATABASE_URL to a role that may create databases, such as ${DEFAULT_DATABASE_URL}`,
    );
  });
  try {
    return (await client.query<Row>(query)).rows;
  } finally {
    await client.end();
  }
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Lists the databases on the server of `databaseUrl`. */
export async function listDatabaseNames(databaseUrl: string): Promise<string[]> {
  const rows = await runMaintenanceQuery<{ datname: string }>(databaseUrl, 'select datname from pg_database');
  return rows.map((row) => row.datname);
}

/** Creates an empty database, or a copy of `templateUrl`, which must have no open connections. */
export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  if ((await listDatabaseNames(databaseUrl)).includes(getDatabaseName(databaseUrl))) return;
  const template = templateUrl ? quoteDatabaseName(templateUrl) : `template0 encoding 'UTF8'`;
  await runMaintenanceQuery(databaseUrl, `create database ${quoteDatabaseName(databaseUrl)} template ${template}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`);
}
