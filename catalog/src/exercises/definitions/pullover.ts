import type { ExerciseDefinition } from '../catalog-exercise';

const straightArmPulldown: ExerciseDefinition = {
  id: 'straight-arm-pulldown',
  name: 'Straight-arm pulldown',
  aliases: ['Straight-arm lat pulldown', 'Cable pullover', 'Lat prayer', 'Rope straight-arm pulldown'],
  primaryMuscles: ['lats'],
  secondaryMuscles: ['triceps', 'chest'],
  equipment: ['cable'],
  loadType: 'external',
  stressedBodyAreas: ['shoulder', 'upper_back', 'chest', 'elbow', 'wrist'],
  movementPattern: 'pullover',
  difficulty: 'beginner',
  isCompound: false,
  tempo: 'concentric_first',
  cues: {
    Pull: 'Sweep the bar down to your thighs',
    Squeeze: 'Lats tight, chest up',
    Return: 'Let your arms rise slowly',
    Stretch: 'Reach long, ribs down',
  },
  setupSteps: [
    'Grip a bar on a high pulley at shoulder width.',
    'Step back and lean forward from your hips, elbows soft.',
  ],
  mistakes: {
    'Elbows bend and straighten': 'Fix their angle and move from your shoulders.',
    'Torso bobs': 'Go lighter and hold your lean.',
  },
};

export const PULLOVER_DEFINITIONS: ExerciseDefinition[] = [
  straightArmPulldown,
  {
    ...straightArmPulldown,
    id: 'dumbbell-pullover',
    name: 'Dumbbell pullover',
    aliases: [],
    primaryMuscles: ['lats', 'chest'],
    secondaryMuscles: ['triceps'],
    equipment: ['dumbbell', 'bench'],
    stressedBodyAreas: ['shoulder', 'chest', 'upper_back', 'elbow', 'wrist'],
    difficulty: 'intermediate',
    tempo: 'eccentric_first',
    cues: {
      Lower: 'Arc the weight behind your head',
      Stretch: 'Stop with your arms by your ears',
      Pull: 'Draw it back over, elbows soft',
      Top: 'Finish above your chest',
    },
    setupSteps: [
      'Lie along the bench with your head supported near its end.',
      'Cup the top of one dumbbell in both hands above your chest.',
    ],
    mistakes: {
      'Lower back arches': 'Keep your ribs down and shorten the arc.',
      'Elbows bend deeply': 'Hold one slight bend throughout.',
    },
  },
  {
    ...straightArmPulldown,
    id: 'machine-pullover',
    name: 'Machine pullover',
    aliases: [],
    equipment: ['machine'],
    cues: { ...straightArmPulldown.cues, Pull: 'Drive your elbows down to your sides' },
    setupSteps: [
      'Set the seat so your shoulders line up with the pivot.',
      'Rest your elbows on the pads and hold the bar lightly.',
    ],
    mistakes: {
      'Hands do the pulling': 'Push through your elbows.',
      'Back arches off the pad': 'Keep your ribs down and shorten the stretch.',
    },
  },
];
