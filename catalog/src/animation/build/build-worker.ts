// A child process that brings the outputs of one shard of the exercises up to date.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildExercise, listOutputPaths } from './build-exercise';
import { computeCacheKey, hashGenerator } from './cache-key';
import { loadPoses, type PoseEntry } from './load-poses';
import { GENERATED_DIRECTORY, getCacheKeyPath } from './output-paths';

export type BuildResult = { exerciseId: string } & (
  { status: 'built' | 'cached' } | { status: 'failed'; message: string }
);

const generatorHash = hashGenerator();

async function updateExercise(entry: PoseEntry): Promise<BuildResult> {
  const exerciseId = entry.exercise.id;
  const keyPath = path.join(GENERATED_DIRECTORY, getCacheKeyPath(exerciseId));
  try {
    const key = computeCacheKey(entry, generatorHash);
    const hasOutputs = listOutputPaths(entry).every((outputPath) =>
      existsSync(path.join(GENERATED_DIRECTORY, outputPath)),
    );
    if (hasOutputs && existsSync(keyPath) && readFileSync(keyPath, 'utf8') === key)
      return { exerciseId, status: 'cached' };
    rmSync(keyPath, { force: true });
    await buildExercise(entry, GENERATED_DIRECTORY);
    writeFileSync(keyPath, key);
    return { exerciseId, status: 'built' };
  } catch (error) {
    return { exerciseId, status: 'failed', message: String(error) };
  }
}

const [shardIndex = 0, shardCount = 1] = process.argv.slice(2).map(Number);
for (const entry of (await loadPoses()).filter((_entry, index) => index % shardCount === shardIndex)) {
  const result = await updateExercise(entry);
  process.send?.(result);
}
