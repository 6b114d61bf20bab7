import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = names
    .flatMap((name) => directories.map((directory) => path.resolve(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`Chromium was not found as ${names.join(', ')}. Set CHROMIUM_PATH to its executable.`);
  }
  return executablePath;
}

/** Returns options that launch the installed Chromium with every host but loopback unreachable. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      // Software compositing uses less CPU than an emulated GPU.
      '--disable-gpu',
    ],
  };
}
