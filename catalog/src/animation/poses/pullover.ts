import { alignAnchor, createJointAnchor, createSurfaceAnchor, freezeAnchor, type Anchor } from '../equipment/anchors';
import { createInclineBench, createLyingBench } from '../equipment/benches';
import { createCableTower, createWeightStack } from '../equipment/cable-tower';
import { combineProps, mirrorProps } from '../equipment/compose';
import { createSharedDumbbell } from '../equipment/free-weights';
import { createFrameTube, createLever, createRoller, ROLLER_RADIUS } from '../equipment/machine-parts';
import type { Prop } from '../equipment/prop';
import type { PoseTable } from '../motion/pose';
import { HIP_WIDTH_STANCE, SEATED, SUPINE_ON_BENCH } from '../motion/presets';
import { PALETTE } from '../scene/palette';

/** Elbow rollers and a bar on one lever, which pivots beside the far shoulder. */
function createPulloverMachine(): Prop {
  const z = -36;
  const stackX = -66;
  const roller = createSurfaceAnchor({ segment: 'upperArm', station: 26, face: 'back' }, ROLLER_RADIUS);
  const pivot = alignAnchor(freezeAnchor(createJointAnchor('shoulder'), 0.5), { z });
  const leverEnd = alignAnchor(roller, { z });
  return combineProps(
    createInclineBench({ backLength: 62 }),
    createWeightStack({ position: [stackX, z] }),
    createFrameTube([alignAnchor(pivot, { x: stackX + 17 }), pivot]),
    createLever(pivot, leverEnd),
    mirrorProps((side, sign) => {
      const locateOnFrame = (anchor: Anchor) => alignAnchor(anchor, { z: side === 'left' ? z : 29 });
      const tubeOptions = { radius: 1.4, color: PALETTE.iron };
      return [
        createRoller(alignAnchor(roller, { z: 23 * sign }), { length: 14 }),
        createFrameTube([locateOnFrame(roller), locateOnFrame(createJointAnchor('grip'))], tubeOptions),
        createFrameTube([locateOnFrame(createJointAnchor('grip')), createJointAnchor('grip')], {
          ...tubeOptions,
          coveredBy: [`forearm-${side}`],
        }),
      ];
    }),
  );
}

export const poses: PoseTable = {
  'straight-arm-pulldown': {
    camera: [-26, 6],
    root: { shank: 6, thigh: 20 },
    lean: 30,
    neck: -6,
    legs: HIP_WIDTH_STANCE,
    arms: { elevation: [116, -7], elbow: 12, isShoulderFixed: true, thumb: 'inward', space: 'shoulders' },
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
    camera: [-14, 4],
    lean: -10,
    arms: { elevation: [152, 14], abduction: 5, elbow: 75, isShoulderFixed: true, thumb: 'inward' },
    equipment: [createPulloverMachine()],
    thumbnailProgress: 0.45,
  },
};
