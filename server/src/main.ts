import { access, constants, mkdir } from 'node:fs/promises';
import closeWithGrace from 'close-with-grace';
import pino from 'pino';
import { buildServer } from './build-server';
import { runEntryPoint } from './common/entry-point';
import { applySetting, parseConfig } from './config/config';
import { createProductionAdapters } from './config/production-adapters';
import { prepareDatabase } from './database/prepare-database';

const SHUTDOWN_TIMEOUT_MS = 30_000;
const LOG_BUFFER_BYTES = 8192;
const LOG_FLUSH_INTERVAL_MS = 100;

runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const adapters = await createProductionAdapters(config);
  await applySetting('MEDIA_DIRECTORY', async () => {
    await mkdir(config.MEDIA_DIRECTORY, { recursive: true });
    await access(config.MEDIA_DIRECTORY, constants.W_OK);
  });
  await prepareDatabase(config.DATABASE_URL);

  // A write per line would take a tenth of a request's CPU time. pino also flushes the buffer when the process exits.
  const logStream = pino.destination({
    sync: false,
    minLength: LOG_BUFFER_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  });
  const app = await buildServer({ config, adapters, logStream });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'uncaught error');
    await app.close();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
});
