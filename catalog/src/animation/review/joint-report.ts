import type { Clip } from '../scene/clip';
import { solveStages } from '../scene/stage';
import { measureJointAngles } from '../solver/joint-angles';
import { SIDES } from '../solver/skeleton';
import { formatVector } from '../solver/two-bone-chain';

/** Returns the solved joint positions and angles at the start, middle and end, for placing targets and equipment. */
export function formatJointReport({ shot, exercise }: Clip): string[] {
  const sides = shot.leftArm || shot.leftLeg ? SIDES : SIDES.slice(0, 1);
  return solveStages(shot, exercise.tempo, [0, 0.5, 1]).flatMap(({ progress, body }) =>
    sides.map((side) => {
      const { thigh, shank, upperArm, hand } = body[side];
      const angles = measureJointAngles(body, side);
      const joints = [
        ['hip', thigh.start],
        ['knee', thigh.end],
        ['ankle', shank.end],
        ['shoulder', upperArm.start],
        ['elbow', upperArm.end],
      ] as const;
      const descriptions = joints.map(
        ([name, position]) => `${name} ${formatVector(position)} ${angles[name].toFixed(0)}°`,
      );
      return `${progress.toFixed(1)} ${side}: ${descriptions.join(' ')} grip ${formatVector(hand.end)}`;
    }),
  );
}
