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

/** Stands in for `npm ci`, without a network. Under `NODE_PRESERVE_SYMLINKS`, only the locked packages resolve. */
async function linkDependencies(directory: string): Promise<void> {
  const { packages } = JSON.parse(await readFile(join(directory, 'package-lock.json'), 'utf8')) as { packages: object };
  for (const path of Object.keys(packages).filter((path) => path.lastIndexOf('node_modules/') === 0)) {
    const installedPath = [join(serverDirectory, path), join(serverDirectory, '..', path)].find(existsSync);
    await mkdir(dirname(join(directory, path)), { recursive: true });
    if (installedPath) await symlink(installedPath, join(directory, path));
  }
}

function buildProcessOptions(directory: string, environment: Environment) {
  return {
    cwd: directory,
    env: {
      ...environment,
      NODE_ENV: 'production' as const,
      NODE_PRESERVE_SYMLINKS: '1',
      PATH: dirname(process.execPath),
    },
  };
}

async function startProcess(directory: string, environment: Environment): Promise<ServerProcess> {
  const { scripts } = JSON.parse(await readFile(join(directory, 'package.json'), 'utf8')) as {
    scripts: { start: string };
  };
  // As npm does, this runs the script in a shell and sends signals to that shell's process.
  const child = spawn(scripts.start, { ...buildProcessOptions(directory, environment), shell: true });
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
      const options = buildProcessOptions(directory, environment);
      return (await runFile(process.execPath, ['server/bin/admin.js', ...commandLine], options)).stdout;
    },
    async remove() {
      await Promise.allSettled(startups.map(async (startup) => (await startup).stop()));
      await Promise.all([dropDatabase(environment.DATABASE_URL), rm(directory, { recursive: true, force: true })]);
    },
  };
}
