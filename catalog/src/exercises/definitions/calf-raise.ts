import type { ExerciseDefinition } from '../catalog-exercise';

const standingCalfRaise: ExerciseDefinition = {
  id: 'machine-standing-calf-raise',
  name: 'Machine calf raise',
  aliases: ['Standing machine calf raise'],
  primaryMuscles: ['calves'],
  secondaryMuscles: [],
  equipment: ['machine'],
  loadType: 'external',
  stressedBodyAreas: ['calf', 'ankle', 'lower_back', 'shoulder', 'neck', 'upper_back'],
  movementPattern: 'calf_raise',
  difficulty: 'beginner',
  isCompound: false,
  tempo: 'concentric_first',
  cues: {
    Rise: 'Push through the ball of your foot',
    Squeeze: 'Hold at full height',
    Lower: 'Sink slowly',
    Pause: 'Stop at the bottom, no bounce',
  },
  setupSteps: [
    'Set the pads on your shoulders and stand tall.',
    'Put the balls of your feet on the step, heels hanging off.',
  ],
  mistakes: {
    'Bouncing through the reps': 'Pause at the bottom of each one.',
    'Ankles roll outward': 'Keep pressure under your big toe.',
  },
};

const bodyweightCalfRaise: ExerciseDefinition = {
  ...standingCalfRaise,
  id: 'bodyweight-calf-raise',
  name: 'Calf raise',
  aliases: ['Standing calf raise', 'Heel raise'],
  equipment: [],
  loadType: 'bodyweight',
  stressedBodyAreas: ['calf', 'ankle'],
  setupSteps: ['Stand hip-width, near a wall if you need balance.', 'Keep your knees straight but not locked.'],
};

export const CALF_RAISE_DEFINITIONS: ExerciseDefinition[] = [
  standingCalfRaise,
  {
    ...standingCalfRaise,
    id: 'smith-machine-calf-raise',
    name: 'Smith calf raise',
    aliases: ['Standing Smith calf raise'],
    equipment: ['smith_machine'],
    stressedBodyAreas: [...standingCalfRaise.stressedBodyAreas, 'wrist'],
    setupSteps: [
      'Place a steady step under the bar and rest the bar on your upper back.',
      ...standingCalfRaise.setupSteps.slice(1),
    ],
  },
  {
    ...standingCalfRaise,
    id: 'barbell-calf-raise',
    name: 'Barbell calf raise',
    aliases: ['Standing barbell calf raise'],
    equipment: ['barbell', 'squat_rack'],
    stressedBodyAreas: [...standingCalfRaise.stressedBodyAreas, 'wrist'],
    difficulty: 'intermediate',
    setupSteps: ['Set the safety arms and rest the bar on your upper back.', 'Stand hip-width inside the rack.'],
  },
  bodyweightCalfRaise,
  {
    ...bodyweightCalfRaise,
    id: 'dumbbell-calf-raise',
    name: 'Dumbbell calf raise',
    aliases: ['Standing dumbbell calf raise'],
    equipment: ['dumbbell'],
    loadType: 'external',
    stressedBodyAreas: [...bodyweightCalfRaise.stressedBodyAreas, 'wrist'],
    setupSteps: ['Stand hip-width with a dumbbell at each side.', ...bodyweightCalfRaise.setupSteps.slice(1)],
  },
  {
    ...bodyweightCalfRaise,
    id: 'single-leg-calf-raise',
    name: 'Single-leg calf raise',
    aliases: ['Single-leg standing calf raise'],
    setupSteps: ['Stand on one foot with your fingertips on a wall.', 'Do all reps, then change legs.'],
  },
  {
    ...standingCalfRaise,
    id: 'seated-calf-raise',
    name: 'Seated calf raise',
    aliases: [],
    stressedBodyAreas: ['calf', 'ankle'],
    setupSteps: [
      'Sit with the balls of your feet on the step and the pad on your lower thighs.',
      'Lift your heels and release the catch.',
    ],
  },
  {
    ...standingCalfRaise,
    id: 'calf-press',
    name: 'Calf press',
    aliases: ['Calf extension', 'Leg press calf raise', 'Calf press on leg press', 'Calf press on seated leg press'],
    stressedBodyAreas: ['calf', 'ankle', 'knee'],
    cues: {
      Press: 'Point your toes into the platform',
      Squeeze: 'Hold, knees soft',
      Return: 'Let your toes come back slowly',
      Stretch: 'Stop in the stretch, no bounce',
    },
    setupSteps: [
      'Sit in the leg press with its safety stops set.',
      'Put the balls of your feet securely on the platform’s lower edge, legs straight but not locked.',
    ],
    mistakes: {
      'Knees lock backwards': 'Keep a slight bend throughout.',
      'Feet creep off the edge': 'Stop and reset them before the next rep.',
    },
  },
];
