import { once } from 'node:events';
import { createServer } from 'node:net';

import { DEMO_PASSWORD, demoAccounts } from './demo-data/demo-accounts';
import { PostgresUnavailableError } from './server/local-databases';
import { startDevelopmentServer } from './server/start-development-server';
import { startPreview, waitUntilBundled } from './start-preview';

class PortError extends Error {}

async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new PortError(`${variableName} must be an integer from 1 to 65535, received ${process.env[variableName]}`);
  }
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new PortError(`Cannot listen on port ${port} (${error.code}). Free it, or set ${variableName} to another.`);
  });
  await once(probe.close(), 'close');
  return port;
}

function printSummary(previewUrl: string, apiUrl: string): void {
  const logins = Object.entries(demoAccounts).map(([role, { email }]) => `  ${role.padEnd(11)}${email}`);
  console.log(
    [
      '\nIronweek is running. Ctrl-C stops it.',
      `  preview    ${previewUrl}`,
      `  API        ${apiUrl}`,
      `\nDemo logins (password: ${DEMO_PASSWORD})`,
      ...logins,
      '',
    ].join('\n'),
  );
}

async function startDevelopment(): Promise<void> {
  const apiPort = await readFreePort('API_PORT', 3000);
  const previewPort = await readFreePort('PREVIEW_PORT', 8081);
  const server = await startDevelopmentServer({ port: apiPort });
  const metro = startPreview({ previewPort, apiPort });

  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => metro.kill());
  metro.once('exit', (exitCode) => void server.close().finally(() => process.exit(metro.killed ? 0 : (exitCode ?? 1))));

  const previewUrl = `http://localhost:${previewPort}`;
  await waitUntilBundled(previewUrl);
  printSummary(previewUrl, server.url);
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof PostgresUnavailableError || error instanceof PortError ? error.message : error);
  process.exit(1);
});
