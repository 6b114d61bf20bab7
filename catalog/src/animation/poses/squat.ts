import { atJoint, offsetAnchor } from '../equipment/anchors';
import { BAR_END, createBarbell } from '../equipment/bars';
import { createBackRest, createSeat } from '../equipment/benches';
import { mirrorProps } from '../equipment/compose';
import { createPlate, createSharedDumbbell } from '../equipment/free-weights';
import { createFootPlatform, createFrameTube, createHandle, FRAME_RADIUS } from '../equipment/machine-parts';
import { createSmithMachine } from '../equipment/stations';
import type { Pose, PoseTable } from '../motion/pose';
import { BAR_ON_BACK } from '../motion/presets';
import { moveThrough } from '../motion/track';
import { PALETTE } from '../scene/palette';

const backSquat = {
  camera: [-44, 6],
  root: { shank: [5, 34], thigh: [-1, 93] },
  lean: 'balance',
  neck: [-6, -24],
  legs: { sole: [0, 0, 19], toeOut: 22 },
  arms: BAR_ON_BACK,
  equipment: [createBarbell()],
  traces: [BAR_END],
} satisfies Pose;

const sledHub = offsetAnchor(atJoint('sole'), [32, 22, 0]);

export const poses: PoseTable = {
  'barbell-back-squat': {
    ...backSquat,
    secondCamera: [48, 6],
    mistake: {
      camera: [78, 14],
      root: { shank: [5, 32], thigh: [-1, 64] },
      legs: { ...backSquat.legs, kneeOut: [14, -11, -8] },
      highlight: [],
      markers: [atJoint('knee', 'right'), atJoint('knee', 'left')],
    },
  },

  'smith-machine-squat': {
    ...backSquat,
    camera: [-38, 6],
    equipment: [createSmithMachine({ plateRadius: 18 })],
    traces: [],
  },
  'dumbbell-goblet-squat': {
    ...backSquat,
    camera: [32, 6],
    lean: [0, 24],
    neck: [0, -14],
    arms: { grip: [23, -4, 7], space: 'chest', pole: [0, -1, 0.2] },
    equipment: [createSharedDumbbell([0, -1, 0])],
    traces: [],
  },
  'leg-press': {
    camera: [12, 6],
    root: { pelvis: [0, 42, 0] },
    lean: -58,
    neck: 12,
    legs: { ankle: moveThrough([59, 103, 17], [34, 78, 17]), footPitch: 122, toeOut: 10 },
    arms: { grip: [6, 42, 29], space: 'world' },
    equipment: [
      createBackRest(),
      createSeat({ length: 24, tilt: 32 }),
      createFootPlatform(),
      createFrameTube([
        [-42, FRAME_RADIUS, 0],
        [132, FRAME_RADIUS, 0],
        [132, 138, 0],
        [22, 28, 0],
        [22, FRAME_RADIUS, 0],
      ]),
      createFrameTube([offsetAnchor(atJoint('sole'), [4, 4, 0]), sledHub, offsetAnchor(sledHub, [19, -19, 0])], {
        color: PALETTE.iron,
      }),
      mirrorProps((side, sign) => [
        createHandle(side),
        createPlate({ center: offsetAnchor(sledHub, [0, 0, 32 * sign]), axis: [0, 0, 1], radius: 18, thickness: 7 }),
      ]),
    ],
  },
};
