import type { ExerciseDefinition } from '../catalog-exercise';

const forwardLunge: ExerciseDefinition = {
  id: 'forward-lunge',
  name: 'Lunge',
  aliases: ['Forward lunge'],
  primaryMuscles: ['quadriceps', 'glutes'],
  secondaryMuscles: ['adductors', 'hamstrings'],
  equipment: [],
  loadType: 'bodyweight',
  stressedBodyAreas: ['knee', 'hip', 'groin', 'hamstring', 'ankle'],
  movementPattern: 'lunge',
  difficulty: 'beginner',
  isCompound: true,
  tempo: 'eccentric_first',
  cues: {
    Step: 'Long step forward, then sink',
    Pause: 'Back knee just above the floor',
    Drive: 'Push back off your front foot',
    Stand: 'Feet level, stand tall',
  },
  setupSteps: ['Stand hip-width with your hands on your hips.', 'Do the same number of reps on each leg.'],
  mistakes: {
    'Front knee caves inward': 'Keep it in line with your toes.',
    'Feet land on one line': 'Keep them hip-width apart for balance.',
  },
};

const reverseLunge: ExerciseDefinition = {
  ...forwardLunge,
  id: 'reverse-lunge',
  name: 'Reverse lunge',
  aliases: ['Backward lunge'],
  cues: { ...forwardLunge.cues, Step: 'Long step back, then sink', Drive: 'Stand up through your front foot' },
};

const splitSquat: ExerciseDefinition = {
  ...forwardLunge,
  id: 'split-squat',
  name: 'Split squat',
  aliases: ['Static lunge'],
  cues: {
    Lower: 'Drop your back knee straight down',
    Pause: 'Front heel stays planted',
    Drive: 'Push through your front foot',
    Top: 'Steady yourself, hips square',
  },
  setupSteps: ['Take a long stride, feet hip-width apart and back heel raised.', 'Do all reps, then change legs.'],
};

const dumbbellLunge: ExerciseDefinition = {
  ...forwardLunge,
  id: 'dumbbell-lunge',
  name: 'Dumbbell lunge',
  aliases: ['Dumbbell forward lunge'],
  equipment: ['dumbbell'],
  loadType: 'external',
  stressedBodyAreas: [...forwardLunge.stressedBodyAreas, 'lower_back', 'wrist'],
  setupSteps: ['Stand hip-width with a dumbbell at each side.', ...forwardLunge.setupSteps.slice(1)],
};

export const LUNGE_DEFINITIONS: ExerciseDefinition[] = [
  forwardLunge,
  reverseLunge,
  splitSquat,
  dumbbellLunge,
  {
    ...dumbbellLunge,
    id: 'dumbbell-reverse-lunge',
    name: 'Dumbbell reverse lunge',
    aliases: [],
    cues: reverseLunge.cues,
  },
  {
    ...dumbbellLunge,
    id: 'barbell-lunge',
    name: 'Barbell lunge',
    aliases: ['Barbell forward lunge'],
    equipment: ['barbell', 'squat_rack'],
    stressedBodyAreas: [...dumbbellLunge.stressedBodyAreas, 'upper_back', 'abdomen', 'shoulder', 'neck'],
    difficulty: 'intermediate',
    setupSteps: [
      'Rest the bar on your upper back and step well clear of the rack.',
      ...forwardLunge.setupSteps.slice(1),
    ],
  },
  {
    ...splitSquat,
    id: 'bulgarian-split-squat',
    name: 'Bulgarian split squat',
    aliases: ['BSS', 'Bulgarian squat', 'Rear-foot-elevated split squat'],
    equipment: ['dumbbell', 'bench'],
    loadType: 'external',
    stressedBodyAreas: [...splitSquat.stressedBodyAreas, 'lower_back', 'wrist'],
    difficulty: 'intermediate',
    setupSteps: [
      'Stand a stride in front of a knee-high bench, a dumbbell at each side.',
      'Rest the top of one foot on the bench. Do all reps, then change legs.',
    ],
    mistakes: {
      'Front heel lifts': 'Move your front foot further from the bench.',
      'Back leg does the pushing': 'Keep your weight over the front foot.',
    },
  },
  {
    ...dumbbellLunge,
    id: 'dumbbell-step-up',
    name: 'Step-up',
    aliases: ['Box step-up'],
    equipment: ['dumbbell', 'box'],
    tempo: 'concentric_first',
    cues: {
      Drive: 'Push through the foot on the box',
      Stand: 'Straighten your hip and knee',
      Lower: 'Step down slowly',
      Reset: 'Land softly',
    },
    setupSteps: [
      'Choose a stable box no higher than your knee.',
      'Hold a dumbbell at each side and put one whole foot on the box. Do all reps, then change legs.',
    ],
    mistakes: {
      'Bouncing off the back foot': 'Lean slightly forward and let the top leg lift you.',
      'Knee caves inward': 'Keep it in line with your toes.',
    },
  },
  {
    ...forwardLunge,
    id: 'side-lunge',
    name: 'Side lunge',
    aliases: ['Lateral lunge'],
    primaryMuscles: ['quadriceps', 'glutes', 'adductors'],
    secondaryMuscles: ['abductors'],
    cues: {
      Sit: 'Hips back over one leg',
      Pause: 'Other leg straight, both feet flat',
      Drive: 'Push off the bent leg',
      Stand: 'Back to the middle',
    },
    setupSteps: ['Step wide with your toes pointing forward or slightly out.', ...forwardLunge.setupSteps.slice(1)],
    mistakes: { 'Heel lifts': 'Sit further back and go less deep.', 'Back rounds': 'Keep your chest facing forward.' },
  },
];
