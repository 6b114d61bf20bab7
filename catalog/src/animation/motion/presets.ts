import type { AngledArm, AngledLeg, GrippingArm, Motion, PlantedLeg } from './motion';

type Posture = Omit<Motion, 'arms'>;

export const BENCH_HEIGHT = 43;
/** Height of the hip joints above a seat. */
export const SEATED_HIP_OFFSET = 10.5;
/** Height of the hip joints above the pad under a supine body. */
const SUPINE_HIP_OFFSET = 11.3;
/** Height of the hip joints when sitting or lying on the floor, which does not compress as a pad does. */
export const FLOOR_HIP_HEIGHT = 12.6;
/** Height of the knee joints above the surface under a kneeling body. */
export const KNEELING_KNEE_OFFSET = 5.5;

export const HIP_WIDTH_STANCE: PlantedLeg = { sole: [0, 0, 12], toeOut: 8 };

export const STANDING = { root: { shank: 4, thigh: 0 }, legs: HIP_WIDTH_STANCE } satisfies Posture;

export const SEATED = {
  root: { pelvis: [0, BENCH_HEIGHT + SEATED_HIP_OFFSET, 0] },
  legs: { sole: [46, 0, 19], toeOut: 12 },
} satisfies Posture;

export const SUPINE_ON_BENCH = {
  root: { pelvis: [0, BENCH_HEIGHT + SUPINE_HIP_OFFSET, 0] },
  lean: -90,
  neck: -8,
  legs: { sole: [40, 0, 24], toeOut: 15 },
} satisfies Posture;

/** Knees bent and feet flat. */
export const SUPINE_ON_FLOOR = {
  root: { pelvis: [0, FLOOR_HIP_HEIGHT, 0] },
  lean: -90,
  neck: -8,
  legs: { sole: [52, 0, 12], toeOut: 5 },
} satisfies Posture;

export const PRONE_ON_FLOOR = {
  root: { pelvis: [0, 11.1, 0] },
  lean: 87,
  legs: { hip: 1.5, knee: 4.5, plantarFlexion: 60 },
} satisfies Posture;

/** A shank along the floor under a vertical thigh, with the toes pointed. */
export const KNEELING_LEG: AngledLeg = { hip: 0, knee: 94, plantarFlexion: 60 };

export const KNEELING = { root: { knees: [0, KNEELING_KNEE_OFFSET, 0] }, legs: KNEELING_LEG } satisfies Posture;

export const ALL_FOURS = {
  root: { knees: [0, KNEELING_KNEE_OFFSET, 0], hipFlexion: 77 },
  lean: 77,
  legs: { ...KNEELING_LEG, hip: 77 },
  arms: { palm: [50, 0, 20] },
} satisfies Motion;

export const ARMS_AT_SIDES: AngledArm = { elevation: 0, abduction: 9, elbow: 8, space: 'shoulders' };

export const HANDS_ON_HIPS: GrippingArm = { grip: [5, 11, 18], space: 'pelvis', pole: [-0.5, 0, 1] };

export const ARMS_CROSSED: GrippingArm = { grip: [13, -1, -9], space: 'chest', pole: [0.7, -1, 0.2], protraction: 2 };

export const BAR_ON_BACK: GrippingArm = {
  grip: [-8.6, 4.5, 43],
  space: 'chest',
  pole: [-0.1, -1, 0.1],
  protraction: -2,
  thumb: 'inward',
};
