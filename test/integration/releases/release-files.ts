import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Credentials } from '../sync/test-phone';
import type { DatabaseFixture } from './database-fixture';
import type { PhoneFixture, PhoneState } from './phone-fixture';

const releasesDirectory = join(import.meta.dirname, '../../fixtures/releases');

/** The content of a release's files, by name. */
interface ReleaseFiles {
  database: DatabaseFixture;
  'phone-storage': PhoneFixture;
  /** What the release itself read from the other two. */
  expected: { credentials: Credentials; responsesByPath: Record<string, object>; phoneState: PhoneState };
}

export function listReleaseVersions(): Promise<string[]> {
  return readdir(releasesDirectory);
}

export async function readReleaseFile<Name extends keyof ReleaseFiles>(version: string, name: Name) {
  return JSON.parse(await readFile(join(releasesDirectory, version, `${name}.json`), 'utf8')) as ReleaseFiles[Name];
}

/** Indents the first two levels only, which gives each table, storage key and response one line. */
function formatJson(value: unknown, indent = ''): string {
  if (typeof value !== 'object' || value === null || indent.length === 4) return JSON.stringify(value);
  const lines = Object.entries(value).map(
    ([key, child]) => `${indent}  ${JSON.stringify(key)}: ${formatJson(child, `${indent}  `)}`,
  );
  return `{\n${lines.join(',\n')}\n${indent}}`;
}

export async function writeReleaseFiles(version: string, files: ReleaseFiles): Promise<void> {
  const outputDirectory = join(releasesDirectory, version);
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    await writeFile(join(outputDirectory, `${name}.json`), `${formatJson(content)}\n`);
  }
}
