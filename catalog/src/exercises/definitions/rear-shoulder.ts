import type { ExerciseDefinition } from '../catalog-exercise';

const reverseFly: ExerciseDefinition = {
  id: 'dumbbell-reverse-fly',
  name: 'Dumbbell reverse fly',
  aliases: ['Dumbbell rear delt fly', 'Dumbbell rear delt reverse fly', 'Bent-over lateral raise', 'Rear delt raise'],
  primaryMuscles: ['rear_deltoids'],
  secondaryMuscles: ['upper_back', 'trapezius'],
  equipment: ['dumbbell'],
  loadType: 'external',
  stressedBodyAreas: ['shoulder', 'upper_back', 'lower_back', 'hamstring', 'wrist'],
  movementPattern: 'rear_deltoid_pull',
  difficulty: 'beginner',
  isCompound: false,
  tempo: 'concentric_first',
  cues: {
    Open: 'Sweep your arms wide, elbows soft',
    Squeeze: 'Stop in line with your shoulders',
    Return: 'Come back slowly',
    Reset: 'Shoulders away from your ears',
  },
  setupSteps: [
    'Hinge forward with a flat back until your torso is almost level.',
    'Let light dumbbells hang, palms facing each other.',
  ],
  mistakes: {
    'Elbows bend into a row': 'Go lighter and keep your arms long.',
    'Shoulders shrug': 'Reach outward and keep your neck relaxed.',
  },
};

const cableReverseFly: ExerciseDefinition = {
  ...reverseFly,
  id: 'cable-reverse-fly',
  name: 'Cable reverse fly',
  aliases: ['Cable rear delt fly', 'Cable rear delt reverse fly'],
  equipment: ['cable'],
  stressedBodyAreas: ['shoulder', 'upper_back', 'wrist'],
  setupSteps: ['Set both pulleys at shoulder height.', 'Take each cable in the opposite hand and step back.'],
};

const proneTRaise: ExerciseDefinition = {
  ...cableReverseFly,
  id: 'prone-t-raise',
  name: 'Prone T raise',
  aliases: ['Floor T raise'],
  primaryMuscles: ['rear_deltoids', 'upper_back'],
  secondaryMuscles: ['trapezius'],
  equipment: [],
  loadType: 'bodyweight',
  stressedBodyAreas: ['shoulder', 'upper_back'],
  cues: {
    Lift: 'Raise your thumbs to the ceiling',
    Squeeze: 'Shoulder blades back and down',
    Lower: 'Come down slowly',
    Reset: 'Keep your forehead low',
  },
  setupSteps: ['Lie face down with your legs straight.', 'Stretch your arms out to the sides, thumbs up.'],
  mistakes: {
    'Chest and head heave up': 'Keep your ribs on the floor and move only your arms.',
    'Shoulders shrug': 'Slide your shoulder blades towards your hips.',
  },
};

export const REAR_SHOULDER_DEFINITIONS: ExerciseDefinition[] = [
  reverseFly,
  cableReverseFly,
  {
    ...cableReverseFly,
    id: 'machine-reverse-fly',
    name: 'Reverse pec deck',
    aliases: ['Machine reverse fly', 'Machine rear delt fly', 'Machine rear delt reverse fly'],
    equipment: ['machine'],
    setupSteps: ['Set the handles to their rear position, at shoulder height.', 'Sit with your chest against the pad.'],
  },
  {
    ...cableReverseFly,
    id: 'face-pull',
    name: 'Face pull',
    aliases: ['Rope face pull'],
    primaryMuscles: ['rear_deltoids', 'upper_back'],
    secondaryMuscles: ['trapezius', 'biceps'],
    stressedBodyAreas: ['shoulder', 'upper_back', 'elbow', 'wrist'],
    cues: {
      Pull: 'Rope to your face, elbows wide',
      Squeeze: 'Hands finish beside your ears',
      Return: 'Straighten your arms slowly',
      Reach: 'Stay tall',
    },
    setupSteps: ['Set a rope at about eye height.', 'Hold its ends with your thumbs towards you and step back.'],
    mistakes: {
      'Elbows drop': 'Keep them at shoulder height.',
      'Head pokes towards the rope': 'Keep it still and go lighter.',
    },
  },
  {
    ...cableReverseFly,
    id: 'band-pull-apart',
    name: 'Band pull-apart',
    aliases: ['Band reverse fly'],
    primaryMuscles: ['rear_deltoids', 'upper_back'],
    secondaryMuscles: ['trapezius'],
    equipment: ['band'],
    setupSteps: ['Hold a light band at shoulder width.', 'Raise it in front of your chest with straight arms.'],
  },
  proneTRaise,
  {
    ...proneTRaise,
    id: 'prone-y-raise',
    name: 'Prone Y raise',
    aliases: ['Floor Y raise'],
    primaryMuscles: ['trapezius', 'upper_back'],
    secondaryMuscles: ['rear_deltoids'],
    setupSteps: [...proneTRaise.setupSteps.slice(0, 1), 'Stretch your arms overhead in a Y, thumbs up.'],
  },
  {
    ...cableReverseFly,
    id: 'cable-external-rotation',
    name: 'Cable external rotation',
    aliases: ['Cable rotator cuff external rotation'],
    secondaryMuscles: ['upper_back'],
    stressedBodyAreas: ['shoulder', 'elbow', 'wrist'],
    movementPattern: 'shoulder_rotation',
    cues: {
      Rotate: 'Swing your forearm outward',
      Pause: 'Elbow stays at your side',
      Return: 'Come back slowly',
      Reset: 'Keep a right angle at the elbow',
    },
    setupSteps: [
      'Stand side-on to a pulley at elbow height, with a very light weight.',
      'Hold the handle in your far hand, forearm across your stomach. Do all reps, then change arms.',
    ],
    mistakes: {
      'Elbow drifts away': 'Pin a rolled towel between it and your ribs.',
      'Torso turns': 'Keep your chest facing forward.',
    },
  },
];
