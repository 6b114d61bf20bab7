import { alignAnchor, atJoint, offsetAnchor } from '../equipment/anchors';
import { createInclineBench } from '../equipment/benches';
import { createWeightStack } from '../equipment/cable-tower';
import { mirrorProps } from '../equipment/compose';
import { createFrameTube, createLever } from '../equipment/machine-parts';
import type { PoseTable } from '../motion/pose';
import { SEATED } from '../motion/presets';
import { PALETTE } from '../scene/palette';

const PIVOT_HEIGHT = 156;

export const poses: PoseTable = {
  'machine-chest-fly': {
    ...SEATED,
    camera: [76, 14],
    lean: -5,
    arms: { elevation: 76, plane: [84, 2], rotation: [0, -80], elbow: 22, thumb: [0, 1, 0], space: 'shoulders' },
    equipment: [
      createInclineBench(),
      createWeightStack({ position: [-42, 0], height: PIVOT_HEIGHT }),
      mirrorProps((side) => {
        const grip = atJoint('grip', side);
        const pivot = alignAnchor(atJoint('shoulder', side), { y: PIVOT_HEIGHT });
        const leverEnd = alignAnchor(grip, { y: PIVOT_HEIGHT });
        return [
          createFrameTube([[-42, PIVOT_HEIGHT, 0], pivot]),
          createLever(pivot, leverEnd),
          createFrameTube([leverEnd, offsetAnchor(grip, [0, -9, 0])], {
            radius: 1.7,
            color: PALETTE.iron,
            coveredBy: [`forearm-${side}`],
          }),
        ];
      }),
    ],
    thumbnailProgress: 0.2,
  },
};
