import { groupBy } from 'es-toolkit/array';
import { describe, expect, it } from 'vitest';

import { CATALOG_EXERCISES } from '../../exercises/exercise-catalog';
import { MOST_LOGGED_EXERCISE_IDS } from '../../exercises/popularity';
import { createVolume } from '../body/body-volumes';
import { createCollider } from '../body/volume';
import { loadPoses } from '../build/load-poses';
import { BAR_RADIUS, getBarLine, PLATE_RADIUS } from '../equipment/bars';
import { transformPoint } from '../geometry/frame';
import { sampleRange } from '../geometry/scalar';
import { measureAngle, measureDistance } from '../geometry/vector';
import { listClips } from '../scene/clip';
import { solveStages } from '../scene/stage';
import { Sampler } from '../solver/sampler';
import { SIDES } from '../solver/skeleton';
import { findViolations } from '../validation/find-violations';
import { listJointPositions } from '../validation/motion-invariants';
import { FRONT_RACK } from './shared/lower-body-postures';

const entries = await loadPoses();

function solveStage(exerciseId: string, progress: number) {
  const { exercise, pose } = entries.find((entry) => entry.exercise.id === exerciseId)!;
  return solveStages(pose, exercise.tempo, [progress])[0]!;
}

describe('catalog coverage', () => {
  const poseById = new Map(entries.map(({ exercise, pose }) => [exercise.id, pose]));

  it('has a pose for every exercise', () => {
    expect(CATALOG_EXERCISES.map(({ id }) => id).filter((id) => !poseById.has(id))).toEqual([]);
  });

  it.each(MOST_LOGGED_EXERCISE_IDS)('has a second camera and a mistake for %s', (exerciseId) => {
    const { camera, secondCamera, mistake } = poseById.get(exerciseId)!;
    expect(secondCamera).toBeDefined();
    expect(secondCamera).not.toEqual(camera);
    expect(mistake).toBeDefined();
  });
});

describe('every pose', () => {
  it.each(entries.flatMap(listClips))('$exercise.id $variant satisfies the invariants', (clip) => {
    expect(findViolations(clip)).toEqual([]);
  });

  it('differs from every other in motion or equipment', () => {
    const groups = groupBy(entries, ({ exercise, pose }) => {
      const geometry = solveStages(pose, exercise.tempo, [0, 0.4, 1]).map(({ body, parts }) => [
        listJointPositions(body),
        SIDES.map((side) => body[side].handleAxis),
        parts.map(({ solids }) => solids),
      ]);
      return JSON.stringify(geometry, (_key, value: unknown) =>
        typeof value === 'number' ? Math.round(value) : value,
      );
    });
    const duplicates = Object.values(groups).filter((group) => group.length > 1);
    expect(duplicates.map((group) => group.map(({ exercise }) => exercise.id))).toEqual([]);
  });
});

describe('range of motion', () => {
  it.each([
    ['barbell-back-squat', 1],
    ['barbell-front-squat', 1],
    ['barbell-clean', 0.45],
    ['barbell-snatch', 0.45],
  ])('squats in %s until the hip is below the knee', (exerciseId, progress) => {
    const { thigh } = solveStage(exerciseId, progress).body.right;
    expect(thigh.start[1]).toBeLessThan(thigh.end[1]);
  });

  it('lowers the bench press to the chest', () => {
    const stage = solveStage('barbell-bench-press', 1);
    const { measureGap } = createCollider(createVolume(stage.body, 'torso'));
    expect(Math.abs(measureGap({ center: getBarLine(stage).origin, radius: BAR_RADIUS }))).toBeLessThan(1);
  });

  it.each([
    'barbell-deadlift',
    'sumo-deadlift',
    'trap-bar-deadlift',
    'deficit-deadlift',
    'power-clean',
    'power-snatch',
    'barbell-clean',
    'barbell-clean-and-jerk',
    'barbell-snatch',
  ])('starts %s with the plates on the floor', (exerciseId) => {
    expect(getBarLine(solveStage(exerciseId, 0)).origin[1]).toBeCloseTo(PLATE_RADIUS, 0);
  });

  it('keeps the handle of a swinging kettlebell above the knees', () => {
    for (const progress of sampleRange(0, 1, 21)) {
      const { hand, thigh } = solveStage('kettlebell-swing', progress).body.right;
      expect(hand.end[1]).toBeGreaterThan(thigh.end[1]);
    }
  });

  it('reaches the bar of a front rack with an extended wrist', () => {
    const { chest, right } = solveStage('barbell-front-squat', 0).body;
    const target = transformPoint(chest, new Sampler(0, 1, false).getVector(FRONT_RACK.grip));
    expect(measureDistance(right.hand.end, target)).toBeLessThan(0.001);
    expect(measureAngle(right.forearm.axis, right.hand.axis)).toBeCloseTo(65);
  });

  it('steps down from the box jump one foot at a time', () => {
    const { left, right } = solveStage('box-jump', 0.7).body;
    expect(right.foot.origin[1] - left.foot.origin[1]).toBeGreaterThan(30);
  });

  it('ends the pull-up with the chin above the bar', () => {
    const stage = solveStage('pull-up', 1);
    const chin = transformPoint(stage.body.head, [8, -11, 0]);
    expect(chin[1]).toBeGreaterThan(getBarLine(stage).origin[1]);
  });
});
