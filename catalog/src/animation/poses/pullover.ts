import { alignAnchor, atJoint, atSurface, freezeAnchor, offsetAnchor } from '../equipment/anchors';
import { createInclineBench, createLyingBench } from '../equipment/benches';
import { createCableTower, createWeightStack } from '../equipment/cable-tower';
import { mirrorProps } from '../equipment/compose';
import { createSharedDumbbell } from '../equipment/free-weights';
import { createFrameTube, createLever, createRoller, ROLLER_RADIUS } from '../equipment/machine-parts';
import type { PoseTable } from '../motion/pose';
import { HIP_WIDTH_STANCE, SEATED, SUPINE_ON_BENCH } from '../motion/presets';
import { PALETTE } from '../scene/palette';

const pulloverLevers = mirrorProps((side, sign) => {
  const z = 36 * sign;
  const pad = atSurface({ segment: 'upperArm', station: 26, face: 'back', side }, ROLLER_RADIUS);
  const pivot = alignAnchor(freezeAnchor(atJoint('shoulder', side), 0.5), { z });
  const leverEnd = alignAnchor(pad, { z });
  const tubeOptions = { radius: 1.7, color: PALETTE.iron };
  const barEnd = alignAnchor(atJoint('grip'), { z });
  return [
    createFrameTube([alignAnchor(pivot, { x: -58, z: 0 }), alignAnchor(pivot, { x: -58 }), pivot]),
    createLever(pivot, leverEnd),
    createRoller(offsetAnchor(pad, [0, 0, 4 * sign]), { length: 16 }),
    createFrameTube([leverEnd, barEnd], tubeOptions),
    createFrameTube([barEnd, atJoint('grip')], { ...tubeOptions, coveredBy: [`forearm-${side}`] }),
  ];
});

export const poses: PoseTable = {
  'straight-arm-pulldown': {
    camera: [-26, 6],
    root: { shank: 6, thigh: 20 },
    lean: 30,
    neck: -6,
    legs: HIP_WIDTH_STANCE,
    arms: { elevation: [116, -7], elbow: 12, thumb: 'inward', space: 'shoulders' },
    equipment: [createCableTower({ pulley: [96, 190, 0], attachment: 'bar' })],
    thumbnailProgress: 0.35,
  },
  'dumbbell-pullover': {
    ...SUPINE_ON_BENCH,
    camera: [14, 14],
    arms: { elevation: [80, 164], abduction: -5, rotation: -45, elbow: 20 },
    equipment: [createLyingBench(), createSharedDumbbell([-0.35, -1, 0], 6)],
  },
  'machine-pullover': {
    ...SEATED,
    camera: [22, 6],
    lean: -10,
    arms: { elevation: [152, 14], abduction: 5, elbow: 75, thumb: 'inward' },
    equipment: [createInclineBench(), createWeightStack({ position: [-60, 0] }), pulloverLevers],
    thumbnailProgress: 0.6,
  },
};
