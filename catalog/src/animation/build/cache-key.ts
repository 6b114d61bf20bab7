import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { FRAMES_PER_SECOND, PHASE_FRAME_COUNTS } from '../../exercises/phase-timeline';
import { resolveAnchor } from '../equipment/anchors';
import { listProgressSamples } from '../motion/timeline';
import { listClips, type PosedExercise } from '../scene/clip';
import { solveStages } from '../scene/stage';

const SOURCE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const KEY_SAMPLE_COUNT = 8;

/** Hashes the generator's source, without the poses. */
export function hashGenerator(): string {
  const hash = createHash('sha256').update(JSON.stringify([FRAMES_PER_SECOND, PHASE_FRAME_COUNTS]));
  const sourcePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    (name) => name.endsWith('.ts') && !name.endsWith('.test.ts') && !name.startsWith('poses'),
  );
  for (const sourcePath of sourcePaths.sort()) hash.update(readFileSync(path.join(SOURCE_DIRECTORY, sourcePath)));
  return hash.digest('hex');
}

/** A pose holds functions, which cannot be serialised, so the key also covers the geometry that they produce. */
export function computeCacheKey(entry: PosedExercise, generatorHash: string): string {
  const { tempo } = entry.exercise;
  const hash = createHash('sha256').update(generatorHash + tempo);
  for (const { shot, highlights, markers } of listClips(entry)) {
    const anchors = [...(shot.traces ?? []), ...markers];
    const geometry = solveStages(shot, tempo, listProgressSamples(tempo, KEY_SAMPLE_COUNT)).map((stage) => [
      stage.body,
      stage.parts,
      anchors.map((anchor) => resolveAnchor(anchor, stage)),
    ]);
    hash.update(JSON.stringify([shot, highlights, geometry]));
  }
  return hash.digest('hex');
}
