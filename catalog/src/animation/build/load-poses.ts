import { readdirSync } from 'node:fs';
import path from 'node:path';

import { getCatalogExercise } from '../../exercises/exercise-catalog';
import type { PoseTable } from '../motion/pose';
import type { PosedExercise } from '../scene/clip';

const POSES_URL = new URL('../poses/', import.meta.url);

export interface PoseEntry extends PosedExercise {
  /** Base name of the module in `poses/`. */
  family: string;
}

async function loadFamily(fileName: string): Promise<PoseEntry[]> {
  const { poses } = (await import(new URL(fileName, POSES_URL).href)) as { poses?: PoseTable };
  if (!poses) throw new TypeError(`poses/${fileName} must export a PoseTable named poses`);
  return Object.entries(poses).map(([exerciseId, pose]) => {
    const exercise = getCatalogExercise(exerciseId);
    if (!exercise) throw new RangeError(`poses/${fileName} has the key "${exerciseId}", which is not an exercise id`);
    return { exercise, pose, family: path.basename(fileName, '.ts') };
  });
}

/** Loads every module directly in `poses/`. */
export async function loadPoses(): Promise<PoseEntry[]> {
  const fileNames = readdirSync(POSES_URL).filter((name) => name.endsWith('.ts') && !name.endsWith('.test.ts'));
  const entries = (await Promise.all(fileNames.sort().map(loadFamily))).flat();
  const familyById = new Map<string, string>();
  for (const { exercise, family } of entries) {
    const otherFamily = familyById.get(exercise.id);
    if (otherFamily) throw new RangeError(`"${exercise.id}" has a pose in both ${otherFamily}.ts and ${family}.ts`);
    familyById.set(exercise.id, family);
  }
  return entries;
}
