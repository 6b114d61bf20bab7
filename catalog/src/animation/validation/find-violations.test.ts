import { describe, expect, it } from 'vitest';

import { loadPoses } from '../build/load-poses';
import { createJointAnchor } from '../equipment/anchors';
import { createFlatBench } from '../equipment/benches';
import { createLever } from '../equipment/machine-parts';
import type { Pose } from '../motion/pose';
import { listClips } from '../scene/clip';
import { findViolations } from './find-violations';

const entries = await loadPoses();

const FAULTS: [exerciseId: string, expectedMessage: RegExp, overrides: Partial<Pose>][] = [
  ['dumbbell-curl', /elbow is .* outside/, { arms: { elevation: 0, elbow: [10, 170] } }],
  ['dumbbell-curl', /elbow moves through 30°/, { arms: { elevation: 0, elbow: [60, 90] } }],
  ['dumbbell-curl', /floats 6.0 cm/, { root: { pelvis: [0, 100, 0] }, legs: { hip: 0, knee: 0 } }],
  ['dumbbell-curl', /foot is 4.0 cm below the floor/, { root: { pelvis: [0, 90, 0] }, legs: { hip: 0, knee: 0 } }],
  ['dumbbell-curl', /a joint jumps/, { arms: { elevation: 0, elbow: (progress) => (progress < 0.5 ? 20 : 130) } }],
  ['dumbbell-curl', /lever is rigid/, { equipment: [createLever([60, 5, 40], createJointAnchor('grip', 'right'))] }],
  ['barbell-back-squat', /from mid-foot/, { lean: [5, 60] }],
  ['barbell-deadlift', /plate-right is .* below the floor/, { root: { shank: [25, 0], thigh: [90, 3] } }],
  ['barbell-bench-press', /bar-right overlaps torso/, { arms: { grip: [12, [55, 8], 38], space: 'shoulders' } }],
  ['barbell-bench-press', /bench overlaps/, { equipment: [createFlatBench({ top: [-35, 50, 0] })] }],
  ['smith-machine-squat', /rail is rigid/, { lean: [5, 60] }],
  ['barbell-curl', /bar-right is rigid/, { arms: { elevation: 10, abduction: 2, elbow: [8, 130] } }],
  ['jump-squat', /floats/, { root: { pelvis: [0, 130, 0] }, legs: { hip: 0, knee: 0 } }],
  ['treadmill-run', /the cycle ends/, { lean: [0, 10] }],
  ['russian-twist', /must start symmetric/, { spine: { rotation: [20, 50] } }],
];

describe('findViolations', () => {
  it.each(FAULTS)('reports a faulty %s as %s', (exerciseId, expectedMessage, overrides) => {
    const { exercise, pose } = entries.find((entry) => entry.exercise.id === exerciseId)!;
    const [clip] = listClips({ exercise, pose: { ...pose, ...overrides } });
    expect(findViolations(clip)).toContainEqual(expect.stringMatching(expectedMessage));
  });
});
