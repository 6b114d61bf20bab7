import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { applySetting } from '../config/config';
import { installJobQueues } from '../jobs/job-queue';
import { serverModules } from '../modules/registry';
import { resourceDirectories } from '../resource-directories';
import { connectDatabase } from './database';

/** Migrates, installs the job queues and prepares each module's data. Concurrent callers run one after another. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const database = connectDatabase(databaseUrl);
  const lockClient = await applySetting('DATABASE_URL', () => database.$client.connect());
  try {
    await lockClient.query(`select pg_advisory_lock(hashtext('ironweek.prepare_database'))`);
    await migrate(drizzle({ client: lockClient }), { migrationsFolder: resourceDirectories.migrations });
    await installJobQueues(database, serverModules);
    for (const serverModule of serverModules) await serverModule.prepareData?.(database);
  } finally {
    // Closing the connection releases the advisory lock.
    lockClient.release(true);
    await database.$client.end();
  }
}
