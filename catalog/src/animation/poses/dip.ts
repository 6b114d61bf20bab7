import { createFlatBench, createSeat } from '../equipment/benches';
import { createDipBars } from '../equipment/stations';
import type { Pose, PoseTable } from '../motion/pose';
import { BENCH_HEIGHT, SEATED } from '../motion/presets';
import { moveThroughPoints } from '../motion/track';
import {
  createAssistanceMachine,
  createLeverMachine,
  createThighRestraint,
  moveAlongArc,
  type LeverArc,
} from './shared/upper-body-machines';

const chestDip = {
  camera: [26, 6],
  root: { shoulders: moveThroughPoints([6, 179, 0], [20, 147, 0]) },
  lean: [14, 36],
  neck: [-4, -14],
  legs: { hip: [22, 38], knee: 80, abduction: -2, plantarFlexion: 30 },
  arms: { grip: [0, 115, 28], space: 'world', elbowOut: 22 },
  equipment: [createDipBars()],
} satisfies Pose;

const SEATED_DIP_ARC: LeverArc = { axle: [-48, 52], start: [9, 65, 28], sweep: -25.5 };

export const poses: PoseTable = {
  'chest-dip': chestDip,
  'triceps-dip': {
    ...chestDip,
    camera: [-28, 6],
    root: { shoulders: moveThroughPoints([2, 179, 0], [15, 149, 0]) },
    lean: [3, 14],
    neck: [0, -6],
    legs: { ...chestDip.legs, hip: [8, 18], knee: 75 },
    arms: { grip: [0, 115, 26], space: 'world', elbowOut: 8 },
  },
  'assisted-dip': {
    ...chestDip,
    camera: [16, 6],
    root: { pelvis: [-4, [129.5, 102.5], 0] },
    lean: [8, 26],
    legs: { hip: [8, 26], knee: 92, plantarFlexion: 30 },
    equipment: [createAssistanceMachine([2, 29])],
  },
  'bench-dip': {
    camera: [-14, 8],
    root: { shoulders: moveThroughPoints([8, 101, 0], [14, 80, 0]) },
    lean: [-7, 2],
    legs: { sole: [80, 0, 11], toeRaise: 25 },
    arms: { palm: [-8, BENCH_HEIGHT, 25], elbowOut: 8 },
    equipment: [createFlatBench({ top: [-14, BENCH_HEIGHT, 0], length: 96, isCrosswise: true })],
  },
  'machine-dip': {
    ...SEATED,
    camera: [-14, 6],
    lean: 10,
    neck: -4,
    arms: {
      grip: moveAlongArc(SEATED_DIP_ARC),
      space: 'world',
      straight: 'end',
      elbowOut: 12,
      thumb: [1, [0.35, 0], 0],
    },
    equipment: [
      createSeat(),
      createThighRestraint(),
      createLeverMachine(SEATED_DIP_ARC, { halfWidth: 32, columnX: -76 }),
    ],
    thumbnailProgress: 0.2,
  },
};
