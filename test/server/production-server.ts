import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { developmentEnvironment } from '@ironweek/dev/server/development-environment';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '@ironweek/dev/server/local-databases';
import type { Environment } from '@ironweek/server/config/config';
import { deriveUniqueDatabaseUrl } from './temporary-databases';

const runFile = promisify(execFile);
const serverDirectory = resolve(import.meta.dirname, '../../server');

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGTERM, and resolves to the exit code. */
  stop(): Promise<number | null>;
}

/** A production build outside the checkout, with an empty database. */
export interface Deployment {
  directory: string;
  environment: Environment & { DATABASE_URL: string };
  /** Rejects with the process's standard error if it exits before it listens. */
  startServer(overrides?: Environment): Promise<ServerProcess>;
  runAdminCommand(...commandLine: string[]): Promise<string>;
  /** Stops the processes, and deletes the directory and the database. */
  remove(): Promise<void>;
}

/** Stands in for `npm ci` without a network: only the packages in the built manifest can be resolved. */
async function linkDependencies(directory: string): Promise<void> {
  const manifest = JSON.parse(await readFile(join(directory, 'package.json'), 'utf8')) as { dependencies: object };
  for (const name of Object.keys(manifest.dependencies)) {
    const nestedPath = join(serverDirectory, 'node_modules', name);
    const linkPath = join(directory, 'node_modules', name);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(existsSync(nestedPath) ? nestedPath : join(serverDirectory, '../node_modules', name), linkPath);
  }
}

async function startProcess(directory: string, environment: Environment): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--enable-source-maps', 'server/bin/main.js'], {
    cwd: directory,
    env: { ...environment, NODE_ENV: 'production' },
  });
  const exited = once(child, 'exit');
  const errorOutput = text(child.stderr);
  async function stop() {
    child.kill('SIGTERM');
    await exited;
    return child.exitCode;
  }

  const logLines = createInterface({ input: child.stdout });
  for await (const line of logLines) {
    const url = /Server listening at (http:[^"]+)/.exec(line)?.[1];
    if (!url || !child.pid) continue;
    logLines.close();
    child.stdout.resume();
    return { url, pid: child.pid, stop };
  }
  throw new Error(await errorOutput);
}

export async function createDeployment(): Promise<Deployment> {
  const directory = await mkdtemp(join(tmpdir(), 'ironweek-deployment-'));
  await runFile(process.execPath, ['--import', 'tsx', 'scripts/build-server.ts', directory], { cwd: serverDirectory });
  await linkDependencies(directory);
  const environment = {
    ...developmentEnvironment,
    DATABASE_URL: deriveUniqueDatabaseUrl(getDatabaseUrl(), 'ironweek_deployment'),
    MEDIA_DIRECTORY: join(directory, 'media'),
    LOG_LEVEL: 'info',
    PORT: '0',
  };
  await createDatabaseIfMissing(environment.DATABASE_URL);

  const startups: Promise<ServerProcess>[] = [];
  return {
    directory,
    environment,
    startServer(overrides) {
      const startup = startProcess(directory, { ...environment, ...overrides });
      startups.push(startup);
      return startup;
    },
    async runAdminCommand(...commandLine) {
      const env = { ...environment, NODE_ENV: 'production' as const };
      return (await runFile(process.execPath, ['server/bin/admin.js', ...commandLine], { cwd: directory, env })).stdout;
    },
    async remove() {
      await Promise.allSettled(startups.map(async (startup) => (await startup).stop()));
      await Promise.all([dropDatabase(environment.DATABASE_URL), rm(directory, { recursive: true, force: true })]);
    },
  };
}
