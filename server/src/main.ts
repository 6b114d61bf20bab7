import closeWithGrace from 'close-with-grace';
import { buildServer } from './build-server';
import { ConfigError, parseConfig } from './config/config';
import { prepareDatabase } from './database/prepare-database';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  await prepareDatabase(config.DATABASE_URL);
  const app = await buildServer({ config, adapters: {} });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'uncaught error');
    await app.close();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
