import { describe, expect, it } from 'vitest';

import { measureDistance, type Vector } from '../geometry/vector';
import type { Motion } from '../motion/motion';
import { ARMS_AT_SIDES, STANDING } from '../motion/presets';
import { measureJointAngles } from './joint-angles';
import { solveSkeleton } from './solve-skeleton';

const standing: Motion = { ...STANDING, arms: ARMS_AT_SIDES };
const mirrorVector = ([x, y, z]: Vector): Vector => [x, y, -z];

describe('solveSkeleton', () => {
  it('puts both grips on a mirrored world target', () => {
    const body = solveSkeleton({ ...standing, arms: { grip: [35, 130, 25], space: 'world' } }, 0);
    expect(measureDistance(body.right.hand.end, [35, 130, 25])).toBeLessThan(1e-6);
    expect(measureDistance(body.left.hand.end, [35, 130, -25])).toBeLessThan(1e-6);
  });

  it('names an unreachable target and its distance', () => {
    const motion: Motion = { ...standing, arms: { grip: [[30, 80], 0, 19], space: 'chest' } };
    expect(() => solveSkeleton(motion, 1)).toThrow(/at progress 1.00, right grip target .* is 13.5 cm out of reach/);
  });

  it('straightens an arm without changing the grip width', () => {
    const body = solveSkeleton({ ...standing, arms: { grip: [[20, 90], 0, 35], space: 'chest', straight: 'end' } }, 1);
    expect(measureJointAngles(body, 'right').elbow).toBeCloseTo(5);
    expect(body.right.hand.end[2]).toBeCloseTo(35);
  });

  it('points the bones of both arms in mirrored directions', () => {
    const body = solveSkeleton({ ...standing, arms: { upperArm: [0, 0, 2], forearm: [0, 3, 0] } }, 0);
    expect(measureDistance(body.right.upperArm.axis, [0, 0, 1])).toBeLessThan(1e-6);
    expect(measureDistance(body.left.upperArm.axis, [0, 0, -1])).toBeLessThan(1e-6);
    expect(measureDistance(body.left.forearm.axis, [0, 1, 0])).toBeLessThan(1e-6);
  });

  it('lays a hand on a wall with the fingers up', () => {
    const { hand } = solveSkeleton({ ...standing, arms: { palm: [50, 130, 25], isOnWall: true } }, 0).right;
    expect(measureDistance(hand.start, [47.4, 130, 25])).toBeLessThan(1e-6);
    expect(measureDistance(hand.axis, [0, 1, 0])).toBeLessThan(1e-6);
  });

  it('gives a wide stance the knee flexion of its segment angles', () => {
    const body = solveSkeleton({ ...standing, root: { shank: 20, thigh: 60 }, legs: { sole: [0, 0, 35] } }, 0);
    expect(measureJointAngles(body, 'left').knee).toBeCloseTo(80);
  });

  it('pivots a straight body on its toes to the requested shoulder height', () => {
    const body = solveSkeleton(
      {
        ...standing,
        root: { pivot: 'feet' },
        lean: { shoulderHeight: 45, facing: 'down' },
        legs: { sole: [0, 0, 9], heelRaise: 70 },
      },
      0,
    );
    expect(body.chest.origin[1]).toBeCloseTo(45, 1);
    expect(Math.abs(measureJointAngles(body, 'right').hip)).toBeLessThan(3);
  });

  it('solves the mirror image for negative progress', () => {
    const motion: Motion = {
      ...standing,
      spine: { rotation: [0, 30], sideBend: [0, 10] },
      leftArm: { grip: [30, [0, 20], -25], space: 'chest' },
    };
    const [body, mirrored] = [solveSkeleton(motion, 0.7), solveSkeleton(motion, -0.7)];
    expect(measureDistance(mirrored.right.upperArm.end, mirrorVector(body.left.upperArm.end))).toBeLessThan(1e-6);
    expect(measureDistance(mirrored.left.hand.end, mirrorVector(body.right.hand.end))).toBeLessThan(1e-6);
  });

  it('offsets the left limbs by leftPhase', () => {
    const body = solveSkeleton({ ...standing, arms: { elevation: 0, elbow: [10, 90, 10] }, leftPhase: 0.5 }, 0, true);
    expect(measureJointAngles(body, 'right').elbow).toBeCloseTo(10);
    expect(measureJointAngles(body, 'left').elbow).toBeCloseTo(90);
  });
});
