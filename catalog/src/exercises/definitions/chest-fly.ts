import type { ExerciseDefinition } from '../catalog-exercise';

const dumbbellFly: ExerciseDefinition = {
  id: 'dumbbell-fly',
  name: 'Dumbbell fly',
  aliases: ['Dumbbell chest fly', 'Flat dumbbell fly'],
  primaryMuscles: ['chest'],
  secondaryMuscles: ['front_deltoids'],
  equipment: ['dumbbell', 'bench'],
  loadType: 'external',
  stressedBodyAreas: ['shoulder', 'chest', 'elbow', 'wrist'],
  movementPattern: 'chest_fly',
  difficulty: 'intermediate',
  isCompound: false,
  tempo: 'eccentric_first',
  cues: {
    Open: 'Lower in a wide arc, elbows soft',
    Stretch: 'Stop level with your chest',
    Close: 'Hug the weights back together',
    Squeeze: 'Hands above your chest',
  },
  setupSteps: [
    'Lie on the bench with light dumbbells above your chest, palms facing each other.',
    'Bend your elbows slightly and pull your shoulder blades back.',
  ],
  mistakes: {
    'Arms go far behind the body': 'Stop at a gentle chest stretch.',
    'The fly turns into a press': 'Go lighter and keep the same elbow bend throughout.',
  },
};

const cableFly: ExerciseDefinition = {
  ...dumbbellFly,
  id: 'cable-fly',
  name: 'Cable fly',
  aliases: ['Cable chest fly', 'Standing cable fly'],
  equipment: ['cable'],
  difficulty: 'beginner',
  tempo: 'concentric_first',
  cues: {
    Close: 'Sweep your hands together',
    Squeeze: 'Chest tight, shoulders back',
    Open: 'Let your arms part slowly',
    Stretch: 'Stop in line with your chest',
  },
  setupSteps: [
    'Set both pulleys at chest height.',
    'Take the handles and step forward into a split stance, elbows soft.',
  ],
};

export const CHEST_FLY_DEFINITIONS: ExerciseDefinition[] = [
  dumbbellFly,
  {
    ...dumbbellFly,
    id: 'dumbbell-incline-fly',
    name: 'Incline dumbbell fly',
    aliases: ['Incline dumbbell chest fly'],
    setupSteps: ['Set the bench to about 30 degrees.', ...dumbbellFly.setupSteps],
  },
  cableFly,
  {
    ...cableFly,
    id: 'cable-crossover',
    name: 'Cable crossover',
    aliases: ['Cable fly crossover', 'High cable fly', 'High-to-low cable fly'],
    cues: { ...cableFly.cues, Close: 'Sweep down and together' },
    setupSteps: ['Set both pulleys above shoulder height.', ...cableFly.setupSteps.slice(1)],
  },
  {
    ...cableFly,
    id: 'one-arm-cable-crossover',
    name: 'One-arm cable crossover',
    aliases: ['One-arm cable fly'],
    cues: { ...cableFly.cues, Close: 'Sweep down and across your body', Open: 'Let your arm go back slowly' },
    setupSteps: [
      'Stand side-on to a high pulley, feet wide, with the handle in your near hand.',
      'Soften your elbow. Do all reps, then change arms.',
    ],
    mistakes: {
      'Torso turns with the arm': 'Brace and keep your shoulders square.',
      'The fly turns into a press': 'Go lighter and keep the same elbow bend throughout.',
    },
  },
  {
    ...cableFly,
    id: 'low-cable-fly',
    name: 'Low cable fly',
    aliases: ['Low cable crossover', 'Low cable fly crossover', 'Low-to-high cable fly'],
    cues: { ...cableFly.cues, Close: 'Scoop up to upper-chest height', Stretch: 'Stop in line with your body' },
    setupSteps: ['Set both pulleys at the bottom.', ...cableFly.setupSteps.slice(1)],
  },
  {
    ...cableFly,
    id: 'machine-chest-fly',
    name: 'Pec deck',
    aliases: ['Machine chest fly', 'Machine fly', 'Seated machine fly', 'Butterfly', 'Butterfly (pec deck)'],
    equipment: ['machine'],
    setupSteps: [
      'Set the seat so the handles are at chest height.',
      'Set the arms to start in line with your chest, and sit back against the pad.',
    ],
  },
  {
    ...cableFly,
    id: 'band-chest-fly',
    name: 'Band chest fly',
    aliases: ['Band fly'],
    equipment: ['band'],
    setupSteps: ['Anchor the band securely behind you at chest height.', ...cableFly.setupSteps.slice(1)],
  },
];
