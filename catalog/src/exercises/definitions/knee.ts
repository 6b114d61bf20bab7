import type { ExerciseDefinition } from '../catalog-exercise';

const seatedLegCurl: ExerciseDefinition = {
  id: 'seated-leg-curl',
  name: 'Seated leg curl',
  aliases: ['Seated hamstring curl', 'Seated ham curl'],
  primaryMuscles: ['hamstrings'],
  secondaryMuscles: ['calves'],
  equipment: ['machine'],
  loadType: 'external',
  stressedBodyAreas: ['knee', 'hamstring', 'calf'],
  movementPattern: 'knee_flexion',
  difficulty: 'beginner',
  isCompound: false,
  tempo: 'concentric_first',
  cues: {
    Curl: 'Pull your heels under the seat',
    Squeeze: 'Hold with your knees fully bent',
    Return: 'Straighten slowly',
    Stretch: 'Stop just short of straight',
  },
  setupSteps: [
    'Line your knees up with the machine’s pivot.',
    'Set the roller just above your heels and lower the thigh pad.',
  ],
  mistakes: {
    'Reps stop halfway': 'Go lighter and bend your knees past a right angle.',
    'Hips slide forward': 'Tighten the thigh pad and hold the handles.',
  },
};

const nordicCurl: ExerciseDefinition = {
  ...seatedLegCurl,
  id: 'nordic-curl',
  name: 'Nordic curl',
  aliases: ['Nordic hamstring curl'],
  secondaryMuscles: ['glutes', 'calves'],
  equipment: [],
  loadType: 'bodyweight',
  difficulty: 'advanced',
  tempo: 'eccentric_first',
  cues: {
    Lower: 'Lean forward as slowly as you can',
    Catch: 'Meet the floor with your hands',
    Pull: 'Push off lightly and curl back up',
    Reset: 'Kneel tall, glutes tight',
  },
  setupSteps: [
    'Kneel on a pad with your ankles held by a partner or a fixed anchor.',
    'Make one line from knees to head, hands ready in front.',
  ],
  mistakes: {
    'Folding at the hips': 'Squeeze your glutes and move only at the knees.',
    'Too many reps too soon': 'Start with a few slow reps and build up over weeks.',
  },
};

export const KNEE_DEFINITIONS: ExerciseDefinition[] = [
  {
    ...seatedLegCurl,
    id: 'leg-extension',
    name: 'Leg extension',
    aliases: ['Knee extension', 'Quad extension', 'Seated leg extension'],
    primaryMuscles: ['quadriceps'],
    secondaryMuscles: [],
    stressedBodyAreas: ['knee'],
    movementPattern: 'knee_extension',
    cues: {
      Extend: 'Straighten your legs smoothly',
      Squeeze: 'Tighten your quads',
      Lower: 'Bend your knees slowly',
      Pause: 'Keep the stack from touching',
    },
    setupSteps: [
      'Set the backrest so your knees line up with the machine’s pivot.',
      'Set the roller on your lower shins and hold the handles.',
    ],
    mistakes: {
      'Reps stop halfway': 'Go lighter and lift until your legs are straight.',
      'Hips lift off the seat': 'Pull yourself down with the handles.',
      'Kicking the weight up': 'Start each rep slowly.',
    },
  },
  seatedLegCurl,
  {
    ...seatedLegCurl,
    id: 'lying-leg-curl',
    name: 'Lying leg curl',
    aliases: ['Prone leg curl', 'Lying hamstring curl', 'Lying ham curl'],
    cues: { ...seatedLegCurl.cues, Curl: 'Heels towards your glutes' },
    setupSteps: [
      'Lie face down with your knees just past the pad, in line with the pivot.',
      'Set the roller just above your heels and hold the handles.',
    ],
    mistakes: {
      'Hips lift off the pad': 'Press them down and go lighter.',
      'Weight drops': 'Take two seconds to lower it.',
    },
  },
  {
    ...seatedLegCurl,
    id: 'standing-leg-curl',
    name: 'Standing leg curl',
    aliases: ['Standing hamstring curl'],
    cues: { ...seatedLegCurl.cues, Curl: 'Heel towards your glute', Squeeze: 'Hold with your knee fully bent' },
    setupSteps: [
      'Rest one thigh on the pad with the roller just above your heel.',
      'Hold the handles. Do all reps, then change legs.',
    ],
    mistakes: {
      'Lower back arches': 'Brace and keep your thigh against the pad.',
      'Leg swings': 'Pause at the top of each rep.',
    },
  },
  nordicCurl,
  {
    ...nordicCurl,
    id: 'glute-ham-raise',
    name: 'Glute-ham raise',
    aliases: ['GHR'],
    equipment: ['machine'],
    cues: {
      Lower: 'Straighten your knees slowly',
      Pause: 'Body level with the floor',
      Pull: 'Push the plate and bend your knees',
      Reset: 'Kneel tall, glutes tight',
    },
    setupSteps: [
      'Lock your ankles between the rollers, feet flat on the plate.',
      'Set your knees just behind the pad and kneel upright.',
    ],
  },
];
