import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI offline in `workspace` and returns its standard output. */
export async function runExpo(
  workspace: 'app' | 'dev',
  commandArguments: string[],
  environment: Record<string, string | undefined> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [expoCliPath, ...commandArguments], {
    cwd: path.join(REPOSITORY_ROOT, workspace),
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...environment,
    },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}
