import { randomBytes } from 'node:crypto';
import { getDatabaseName, replaceDatabaseName } from '@ironweek/dev/server/local-databases';

/** Appends a random suffix to the database name, so that concurrent runs can share one PostgreSQL server. */
export function deriveUniqueDatabaseUrl(databaseUrl: string, prefix = getDatabaseName(databaseUrl)): string {
  return replaceDatabaseName(databaseUrl, `${prefix}_${randomBytes(4).toString('hex')}`);
}
