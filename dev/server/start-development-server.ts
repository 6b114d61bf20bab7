import { fileURLToPath } from 'node:url';
import { buildServer } from '@ironweek/server/build-server';
import { parseConfig, type Environment } from '@ironweek/server/config/config';
import { loadPlateEstimator } from '@ironweek/server/config/production-adapters';
import { prepareDatabase } from '@ironweek/server/database/prepare-database';
import type { ServerAdapters } from '@ironweek/server/server-context';
import { FakeMailer } from '@ironweek/test/fakes/fake-mailer';
import { fixedPlateEstimator } from '@ironweek/test/fakes/fake-plate-estimators';
import { verifyFakeReceipt } from '@ironweek/test/fakes/fake-receipts';
import { loadDemoDataOnce } from '../demo-data/load-demo-data';
import { developmentEnvironment } from './development-environment';
import { FakePushSender } from './fake-push-sender';
import { createDatabaseIfMissing, getDatabaseName, getDatabaseUrl } from './local-databases';

export interface DevelopmentServerOptions {
  /** 0 selects a free port. */
  port: number;
  host?: string;
  databaseUrl?: string;
  mediaDirectory?: string;
  /** Whether to load the demo data. Defaults to true. */
  demoData?: boolean;
  environment?: Environment;
  /** Replaces individual development adapters. */
  adapters?: ServerAdapters;
}

export interface DevelopmentServer {
  url: string;
  close(): Promise<void>;
}

function getDefaultMediaDirectory(databaseUrl: string): string {
  return fileURLToPath(new URL(`../.data/media/${getDatabaseName(databaseUrl)}`, import.meta.url).href);
}

/**
 * Creates the database if it is missing, migrates it, starts the API with the development adapters, and loads the demo
 * data once. Rejects with `PostgresUnavailableError` when PostgreSQL does not answer.
 */
export async function startDevelopmentServer(options: DevelopmentServerOptions): Promise<DevelopmentServer> {
  const { port, host, databaseUrl = getDatabaseUrl(), demoData = true } = options;
  const config = parseConfig({
    ...developmentEnvironment,
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: options.mediaDirectory ?? getDefaultMediaDirectory(databaseUrl),
    ...options.environment,
  });
  await createDatabaseIfMissing(databaseUrl);
  await prepareDatabase(databaseUrl);

  const mailer = new FakeMailer(({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`));
  const plateEstimator = loadPlateEstimator(config) ?? fixedPlateEstimator;
  const pushSender = new FakePushSender();
  const adapters = {
    mailer,
    plateEstimator,
    pushSender,
    receiptVerifiers: { app_store: verifyFakeReceipt },
    ...options.adapters,
  };
  const app = await buildServer({ config, adapters });
  pushSender.acceptDevices(app.server);
  app.addHook('preClose', async () => pushSender.disconnectDevices());
  // Browser tests read the mail here. Like every route outside `publicRoutes`, it needs an access token.
  app.get<{ Params: { recipient: string } }>('/development/mail/:recipient', { schema: { hide: true } }, (request) =>
    mailer.listMessages(request.params.recipient),
  );
  try {
    const url = await app.listen({ host: host ?? config.HOST, port });
    if (demoData) await loadDemoDataOnce(url, app.context.database);
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
