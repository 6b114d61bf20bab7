import type { ExerciseDefinition } from '../catalog-exercise';

const pushdown: ExerciseDefinition = {
  id: 'triceps-pushdown',
  name: 'Triceps pushdown',
  aliases: ['Pushdown', 'Triceps pressdown', 'Triceps pulldown', 'Straight-bar triceps pushdown'],
  primaryMuscles: ['triceps'],
  secondaryMuscles: [],
  equipment: ['cable'],
  loadType: 'external',
  stressedBodyAreas: ['elbow', 'wrist'],
  movementPattern: 'elbow_extension',
  difficulty: 'beginner',
  isCompound: false,
  tempo: 'concentric_first',
  cues: {
    Push: 'Straighten down, upper arms still',
    Squeeze: 'Lock out and tighten your triceps',
    Return: 'Let the weight rise slowly',
    Stretch: 'Bend just past a right angle',
  },
  setupSteps: [
    'Grip a short bar on a high pulley, palms down.',
    'Lean forward slightly and pin your elbows to your sides.',
  ],
  mistakes: {
    'Elbows swing forward and back': 'Pin them to your sides so only your forearms move.',
    'Body weight pushes it down': 'Stand taller and go lighter.',
  },
};

const overheadExtension: ExerciseDefinition = {
  ...pushdown,
  id: 'dumbbell-overhead-triceps-extension',
  name: 'Overhead triceps extension',
  aliases: ['Dumbbell triceps extension', 'Dumbbell French press'],
  equipment: ['dumbbell'],
  stressedBodyAreas: ['elbow', 'wrist', 'shoulder'],
  tempo: 'eccentric_first',
  cues: {
    Lower: 'Bend slowly behind your head',
    Stretch: 'Keep your upper arm by your ear',
    Extend: 'Straighten to the ceiling',
    Lockout: 'Ribs down, triceps tight',
  },
  setupSteps: ['Cup the top of one dumbbell in both hands.', 'Brace and press it overhead.'],
  mistakes: {
    'Lower back arches': 'Keep your ribs down and your stomach braced.',
    'Upper arms swing': 'Hold them still and move only at the elbow.',
  },
};

const skullCrusher: ExerciseDefinition = {
  ...overheadExtension,
  id: 'barbell-skull-crusher',
  name: 'Skull crusher',
  aliases: ['Lying triceps extension', 'EZ-bar skull crusher'],
  equipment: ['barbell', 'bench'],
  difficulty: 'intermediate',
  cues: {
    Lower: 'Bend slowly, just past your forehead',
    Stretch: 'Elbows point at the ceiling',
    Extend: 'Straighten, upper arms still',
    Lockout: 'Tighten your triceps',
  },
  setupSteps: [
    'Lie on the bench holding a light bar at shoulder width, thumbs around it.',
    'Straighten your arms and tilt them slightly towards your head.',
  ],
  mistakes: {
    'Elbows flare wide': 'Keep them shoulder-width apart.',
    'Weight drops towards the face': 'Lower slowly, aim behind your forehead and stop before failure.',
  },
};

const kickback: ExerciseDefinition = {
  ...pushdown,
  id: 'dumbbell-triceps-kickback',
  name: 'Triceps kickback',
  aliases: ['Dumbbell kickback'],
  equipment: ['dumbbell'],
  stressedBodyAreas: ['elbow', 'shoulder', 'lower_back', 'wrist'],
  cues: {
    Extend: 'Straighten behind you',
    Squeeze: 'Lock out and tighten your triceps',
    Return: 'Bend slowly, elbow stays high',
    Pause: 'Stop at a right angle',
  },
  setupSteps: [
    'Hinge forward with a flat back, one hand on your thigh and a light weight in the other.',
    'Lift your upper arm into line with your torso. Do all reps, then change arms.',
  ],
  mistakes: {
    'Elbow drops': 'Keep your upper arm beside your ribs.',
    'Weight swings': 'Go lighter and pause at the top.',
  },
};

export const TRICEPS_DEFINITIONS: ExerciseDefinition[] = [
  pushdown,
  {
    ...pushdown,
    id: 'rope-pushdown',
    name: 'Rope pushdown',
    aliases: ['Triceps rope pushdown', 'Triceps rope pulldown'],
    cues: { ...pushdown.cues, Squeeze: 'Spread the rope at the bottom' },
    setupSteps: ['Hold a rope on a high pulley, palms facing each other.', ...pushdown.setupSteps.slice(1)],
  },
  {
    ...pushdown,
    id: 'one-arm-pushdown',
    name: 'One-arm pushdown',
    aliases: ['One-arm triceps pushdown'],
    cues: { ...pushdown.cues, Push: 'Straighten down, upper arm still' },
    setupSteps: ['Hold a single handle on a high pulley, elbow at your side.', 'Do all reps, then change arms.'],
  },
  {
    ...pushdown,
    id: 'band-pushdown',
    name: 'Band pushdown',
    aliases: ['Band triceps pushdown'],
    equipment: ['band'],
    setupSteps: ['Anchor the band securely above head height and hold its ends.', ...pushdown.setupSteps.slice(1)],
  },
  overheadExtension,
  {
    ...overheadExtension,
    id: 'barbell-overhead-triceps-extension',
    name: 'Barbell overhead extension',
    aliases: ['Barbell triceps extension', 'Barbell overhead triceps extension', 'Standing barbell French press'],
    equipment: ['barbell'],
    difficulty: 'intermediate',
    setupSteps: [
      'Take a light bar overhand, no wider than your shoulders, thumbs around it.',
      ...overheadExtension.setupSteps.slice(1),
    ],
  },
  {
    ...overheadExtension,
    id: 'one-arm-overhead-triceps-extension',
    name: 'One-arm triceps extension',
    aliases: ['One-arm overhead triceps extension'],
    setupSteps: ['Press one light dumbbell overhead.', 'Do all reps, then change arms.'],
  },
  {
    ...overheadExtension,
    id: 'cable-overhead-triceps-extension',
    name: 'Cable overhead extension',
    aliases: ['Cable overhead triceps extension', 'Overhead rope extension'],
    equipment: ['cable'],
    tempo: 'concentric_first',
    cues: {
      Extend: 'Straighten, upper arms by your ears',
      Lockout: 'Ribs down, triceps tight',
      Return: 'Bend slowly behind your head',
      Stretch: 'Keep your elbows in',
    },
    setupSteps: [
      'Hold a rope behind your head and face away from the pulley.',
      'Take a split stance and lean forward.',
    ],
  },
  skullCrusher,
  {
    ...skullCrusher,
    id: 'dumbbell-skull-crusher',
    name: 'Dumbbell skull crusher',
    aliases: ['Lying dumbbell triceps extension'],
    equipment: ['dumbbell', 'bench'],
    cues: { ...skullCrusher.cues, Lower: 'Bend slowly, weights beside your ears' },
    setupSteps: ['Lie on the bench with two dumbbells, palms facing each other.', ...skullCrusher.setupSteps.slice(1)],
  },
  {
    ...pushdown,
    id: 'machine-triceps-extension',
    name: 'Machine triceps extension',
    aliases: [],
    equipment: ['machine'],
    setupSteps: [
      'Set the seat so your elbows line up with the pivot.',
      'Lay your upper arms on the pad and grip the handles.',
    ],
    mistakes: {
      'Elbows lift off the pad': 'Press them down and go lighter.',
      'Handles fly back': 'Take two seconds to return.',
    },
  },
  kickback,
  {
    ...kickback,
    id: 'cable-triceps-kickback',
    name: 'Cable triceps kickback',
    aliases: [],
    equipment: ['cable'],
    setupSteps: [
      'Face a low pulley and hinge forward, one hand on your thigh and the handle in the other.',
      ...kickback.setupSteps.slice(1),
    ],
  },
];
