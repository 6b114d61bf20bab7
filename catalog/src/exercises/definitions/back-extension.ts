import type { ExerciseDefinition } from '../catalog-exercise';

const backExtension: ExerciseDefinition = {
  id: 'back-extension',
  name: 'Back extension',
  aliases: ['Hyperextension', '45-degree back extension', 'Back extension (hyperextension)'],
  primaryMuscles: ['lower_back'],
  secondaryMuscles: ['glutes', 'hamstrings'],
  equipment: ['machine'],
  loadType: 'bodyweight',
  stressedBodyAreas: ['lower_back', 'hamstring', 'hip'],
  movementPattern: 'back_extension',
  difficulty: 'beginner',
  isCompound: false,
  tempo: 'eccentric_first',
  cues: {
    Lower: 'Fold over the pad, spine long',
    Stretch: 'Stop at a hamstring stretch',
    Lift: 'Press your hips into the pad',
    Top: 'One line from head to heels',
  },
  setupSteps: ['Set the pad just below your hip bones.', 'Lock your ankles in and cross your arms over your chest.'],
  mistakes: {
    'Arching far past straight': 'Stop when your back is in its natural line.',
    'Jerking up': 'Move at an even pace.',
  },
};

const superman: ExerciseDefinition = {
  ...backExtension,
  id: 'superman',
  name: 'Superman',
  aliases: [],
  secondaryMuscles: ['glutes', 'upper_back'],
  equipment: [],
  stressedBodyAreas: ['lower_back', 'upper_back', 'shoulder'],
  tempo: 'concentric_first',
  cues: {
    Lift: 'Raise your arms, chest and legs',
    Hold: 'Reach long rather than high',
    Lower: 'Come down slowly',
    Rest: 'Relax and breathe in',
  },
  setupSteps: ['Lie face down with your legs straight.', 'Stretch your arms overhead.'],
  mistakes: {
    'Head cranes up': 'Keep looking at the floor.',
    'Jerking for height': 'Lift smoothly, only as far as is comfortable.',
  },
};

export const BACK_EXTENSION_DEFINITIONS: ExerciseDefinition[] = [
  backExtension,
  {
    ...backExtension,
    id: 'machine-back-extension',
    name: 'Machine back extension',
    aliases: ['Seated back extension'],
    secondaryMuscles: ['glutes'],
    loadType: 'external',
    stressedBodyAreas: ['lower_back', 'hip'],
    tempo: 'concentric_first',
    cues: {
      Extend: 'Lean back into the pad',
      Pause: 'Stop before your back arches',
      Return: 'Come forward slowly',
      Reset: 'Keep the stack from touching',
    },
    setupSteps: [
      'Line your hips up with the pivot, the pad across your shoulder blades.',
      'Brace your feet on the platform.',
    ],
  },
  superman,
  {
    ...superman,
    id: 'floor-back-extension',
    name: 'Floor back extension',
    aliases: ['Prone back extension', 'Dorsal raise'],
    stressedBodyAreas: ['lower_back'],
    cues: { ...superman.cues, Lift: 'Peel your chest off the floor', Hold: 'Feet down, neck long' },
    setupSteps: [...superman.setupSteps.slice(0, 1), 'Rest your arms along your sides.'],
  },
];
