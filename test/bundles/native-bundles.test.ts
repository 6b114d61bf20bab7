import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { REPOSITORY_ROOT, runExpo } from '../support/expo-cli';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

let outputDirectory: string;

async function readOutputJson<Content>(relativePath: string): Promise<Content> {
  return JSON.parse(await readFile(path.join(outputDirectory, relativePath), 'utf8')) as Content;
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'ironweek-bundles-'));
  // Bytecode and minification do not change which modules a bundle holds, and the Hermes compiler has no Arm Linux build.
  const options = ['--no-bytecode', '--no-minify', '--source-maps', '--dump-assetmap', '--output-dir', outputDirectory];
  await runExpo('app', ['export', '-p', 'ios', '-p', 'android', ...options], {
    API_BASE_URL: 'https://api.example.com',
  });
});

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  /** Module paths from the repository root, with a leading slash. */
  let sources: string[];

  beforeAll(async () => {
    const { fileMetadata } = await readOutputJson<ExportMetadata>('metadata.json');
    ({ sources } = await readOutputJson<{ sources: string[] }>(`${fileMetadata[platform]!.bundle}.map`));
  });

  it('holds the app and its native adapters', () => {
    const expectedSources = [
      '/app/App.tsx',
      '/app/platform/native/native-adapters.ts',
      '/catalog/src/exercises/exercise-catalog.ts',
    ];
    expect(expectedSources.filter((source) => !sources.includes(source))).toEqual([]);
  });

  it.each([
    ['dev/, test/ or server/', /^\/(node_modules\/@ironweek\/)?(dev|test|server)\//],
    ['unit tests', /^\/(app|core|catalog)\/.*\.test\./],
    ['the animation generator', /catalog\/src\/animation\//],
    ['inlined animations', /catalog\/generated\/.*\.json$/],
    ['the food data', /catalog\/(data|src\/foods)\//],
    ['browser libraries', /node_modules\/(react-dom|react-native-web|idb-keyval|@lottiefiles)\//],
  ])('holds nothing from %s', (_description, forbiddenPattern) => {
    expect(sources.filter((source) => forbiddenPattern.test(source))).toEqual([]);
  });
});

it('ships every animation as an asset with a distinct Android resource name', async () => {
  const assets = Object.values(await readOutputJson<Record<string, { name: string; type: string }>>('assetmap.json'));
  const assetNames = new Set(assets.map(({ name, type }) => `${name}.${type}`));
  const generatedNames = await readdir(path.join(REPOSITORY_ROOT, 'catalog/generated/animations'));
  const animationNames = generatedNames.filter((name) => name.endsWith('.lottie'));

  expect(animationNames).toContain('barbell-bench-press.lottie');
  expect(animationNames.filter((name) => !assetNames.has(name))).toEqual([]);
  // Android derives a resource name by dropping every character but letters, digits and underscores.
  expect(new Set(animationNames.map((name) => name.replaceAll(/\W/g, ''))).size).toBe(animationNames.length);
});
