import { muscleSchema } from '@ironweek/core/exercises/taxonomy';
import { describe, expect, it } from 'vitest';

import { getCatalogExercise } from '../../exercises/exercise-catalog';
import { createPlate } from '../equipment/free-weights';
import type { Pose } from '../motion/pose';
import { ARMS_AT_SIDES, STANDING } from '../motion/presets';
import { findSampleIndex } from '../motion/timeline';
import { buildScene, listDrawings } from './build-scene';
import { listClips } from './clip';
import { PALETTE } from './palette';

const exercise = getCatalogExercise('dumbbell-curl')!;

function drawStandingPose(overrides: Partial<Pose>, progress = 0, primaryMuscles = exercise.primaryMuscles) {
  const pose: Pose = { ...STANDING, arms: ARMS_AT_SIDES, camera: [90, 0], ...overrides };
  const [clip] = listClips({ exercise: { ...exercise, primaryMuscles }, pose });
  return listDrawings(buildScene(clip).layers, findSampleIndex(exercise.tempo, progress));
}

function listOrder(names: string[], overrides: Partial<Pose>, progress = 0): string[] {
  return drawStandingPose(overrides, progress)
    .map(({ name }) => name)
    .filter((name) => names.includes(name));
}

describe('buildScene', () => {
  it('orders the limbs by the side that faces the camera', () => {
    const leftToRight = ['upperArm-left', 'torso', 'upperArm-right'];
    expect(listOrder(leftToRight, { camera: [20, 5] })).toEqual(leftToRight);
    expect(listOrder(leftToRight, { camera: [160, 5] })).toEqual([...leftToRight].reverse());
  });

  it('changes the order when a part moves from behind the body to its front', () => {
    const equipment = [createPlate({ center: [[-30, 0, 30], 125, [0, 60, 0]], axis: [1, 0, 0] })];
    expect(listOrder(['torso', 'plate'], { equipment }, 0)).toEqual(['plate', 'torso']);
    expect(listOrder(['torso', 'plate'], { equipment }, 1)).toEqual(['torso', 'plate']);
  });

  it('lets layerOrder override the depth, and rejects an unknown part name', () => {
    const equipment = [createPlate({ center: [-30, 125, 0], axis: [1, 0, 0] })];
    expect(listOrder(['torso', 'plate'], { equipment, layerOrder: [['plate', 'torso']] })).toEqual(['torso', 'plate']);
    expect(() => drawStandingPose({ layerOrder: [['bench', 'torso']] })).toThrow('"bench" matches no part');
  });

  it.each(muscleSchema.options)('shows %s from the front or from behind', (muscle) => {
    const isVisible = [50, -50].some((yaw) =>
      drawStandingPose({ camera: [yaw, 5] }, 0, [muscle]).some(({ shapes }) =>
        shapes.some(({ paint }) => paint.fill?.toUpperCase() === PALETTE.primaryMuscle),
      ),
    );
    expect(isVisible).toBe(true);
  });
});
