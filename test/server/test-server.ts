import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiClient, type ApiClient } from '@ironweek/dev/server/api-client';
import { developmentEnvironment } from '@ironweek/dev/server/development-environment';
import { createDatabaseIfMissing, dropDatabase } from '@ironweek/dev/server/local-databases';
import { buildServer, type ServerOptions } from '@ironweek/server/build-server';
import { parseConfig, type Environment } from '@ironweek/server/config/config';
import type { Database } from '@ironweek/server/database/database';
import type { ServerContext } from '@ironweek/server/server-context';
import type { ApiServer } from '@ironweek/server/server-module';
import { afterAll, inject } from 'vitest';
import { deriveUniqueDatabaseUrl } from './temporary-databases';

interface TestServerOptions extends Partial<Omit<ServerOptions, 'config'>> {
  /** Overrides settings. Another test server's `DATABASE_URL` makes the two share a database. */
  environment?: Environment;
  /** Runs before the server listens, to add routes or hooks. */
  configureApp?(app: ApiServer): void;
}

/** A listening API. Its own request methods send no access token. */
export interface TestServer extends ApiClient {
  url: string;
  app: ApiServer;
  context: ServerContext;
  database: Database;
}

/**
 * Starts the API on loopback with its own database and media directory, and removes them after the file's tests.
 * Await it at the top level of a test file or in a `describe` callback. Job workers are off unless `RUN_JOBS` is set.
 */
export async function createTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { environment, adapters = {}, logStream } = options;
  const templateUrl = inject('templateDatabaseUrl');
  const databaseUrl = deriveUniqueDatabaseUrl(templateUrl);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'ironweek-media-'));
  const config = parseConfig({
    ...developmentEnvironment,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    RUN_JOBS: 'false',
    ...environment,
  });
  await createDatabaseIfMissing(config.DATABASE_URL, templateUrl);

  const app = await buildServer({ config, adapters, logStream });
  afterAll(async () => {
    await app.close();
    await Promise.all([dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true, force: true })]);
  });
  options.configureApp?.(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, app, context: app.context, database: app.context.database, ...createApiClient(url) };
}
