import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { range } from 'es-toolkit/math';

import { formatAssetIndex } from '../build/asset-index';
import { listOutputPaths } from '../build/build-exercise';
import type { BuildResult } from '../build/build-worker';
import { loadPoses, type PoseEntry } from '../build/load-poses';
import { GENERATED_DIRECTORY, getCacheKeyPath } from '../build/output-paths';
import { listClips } from '../scene/clip';

const MAX_WORKER_COUNT = 4;
const PROGRESS_INTERVAL = 20;

/** Creates the output directories and removes the files that no pose produces any more. */
function prepareDirectories(entries: PoseEntry[]): void {
  const expectedPaths = new Set(
    entries.flatMap((entry) => [...listOutputPaths(entry), getCacheKeyPath(entry.exercise.id)]),
  );
  for (const directoryName of new Set([...expectedPaths].map((outputPath) => path.dirname(outputPath)))) {
    const directory = path.join(GENERATED_DIRECTORY, directoryName);
    mkdirSync(directory, { recursive: true });
    for (const fileName of readdirSync(directory)) {
      if (!expectedPaths.has(`${directoryName}/${fileName}`)) rmSync(path.join(directory, fileName));
    }
  }
}

/** An unchanged index is not rewritten, which would make a running Metro reload. */
function writeAssetIndex(entries: PoseEntry[]): void {
  const indexPath = path.join(GENERATED_DIRECTORY, 'assets.ts');
  const source = formatAssetIndex(
    entries.map((entry) => ({
      exerciseId: entry.exercise.id,
      variants: listClips(entry).map(({ variant }) => variant),
    })),
  );
  if (!existsSync(indexPath) || readFileSync(indexPath, 'utf8') !== source) writeFileSync(indexPath, source);
}

async function runWorker(
  shardIndex: number,
  shardCount: number,
  onResult: (result: BuildResult) => void,
): Promise<void> {
  const worker = fork(new URL('../build/build-worker.ts', import.meta.url), [String(shardIndex), String(shardCount)]);
  worker.on('message', onResult);
  const [exitCode] = await once(worker, 'close');
  if (exitCode !== 0) throw new Error(`animation worker ${shardIndex} exited with code ${exitCode}`);
}

const entries = await loadPoses();
prepareDirectories(entries);

const counts = { built: 0, cached: 0, failed: 0 };
function reportResult(result: BuildResult): void {
  counts[result.status]++;
  if (result.status === 'failed') console.error(`${result.exerciseId}: ${result.message}`);
  if (result.status === 'built' && counts.built % PROGRESS_INTERVAL === 1) {
    console.log(`Generating exercise animations: ${counts.built + counts.cached + counts.failed} of ${entries.length}`);
  }
}

const workerCount = Math.min(MAX_WORKER_COUNT, availableParallelism());
await Promise.all(range(workerCount).map((shardIndex) => runWorker(shardIndex, workerCount, reportResult)));
console.log(
  `Exercise animations: ${counts.built} built, ${counts.cached} cached, ${counts.failed} failed in ${process.uptime().toFixed(1)} s`,
);
if (counts.failed > 0) process.exitCode = 1;
else writeAssetIndex(entries);
