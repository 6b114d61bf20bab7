import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;
const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts Metro, which serves the browser preview and the development build. */
export function startPreview({ previewPort, apiPort }: { previewPort: number; apiPort: number }): ChildProcess {
  const metro = spawn(process.execPath, [expoCliPath, 'start', '--port', String(previewPort)], {
    cwd: import.meta.dirname,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Skips the download of the standalone DevTools shell and the mDNS announcement.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
    // Without a terminal, Expo omits its interactive menu and leaves Ctrl-C to this process.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  metro.stdout.pipe(process.stdout);
  return metro;
}

/** Waits until Metro answers at `previewUrl`, and builds the bundle so that the first page load is quick. */
export async function waitUntilBundled(previewUrl: string): Promise<void> {
  let response: Response | undefined;
  while (!(response = await fetch(previewUrl).catch(() => undefined))) await delay(POLL_INTERVAL_MS);
  const bundlePath = /<script src="([^"]+)"/.exec(await response.text())?.[1];
  // Metro prints a bundling error itself, and rebuilds once the source is fixed.
  if (bundlePath) await fetch(new URL(bundlePath, previewUrl), { method: 'HEAD' }).catch(() => undefined);
}
