import type { ExerciseDefinition } from '../catalog-exercise';

const crunch: ExerciseDefinition = {
  id: 'crunch',
  name: 'Crunch',
  aliases: ['Ab crunch', 'Floor crunch'],
  primaryMuscles: ['abdominals'],
  secondaryMuscles: ['obliques'],
  equipment: [],
  loadType: 'bodyweight',
  stressedBodyAreas: ['abdomen', 'neck', 'lower_back'],
  movementPattern: 'trunk_flexion',
  difficulty: 'beginner',
  isCompound: false,
  tempo: 'concentric_first',
  cues: {
    Curl: 'Draw your ribs towards your hips',
    Squeeze: 'Breathe out fully',
    Return: 'Uncurl slowly',
    Reset: 'Breathe in, neck relaxed',
  },
  setupSteps: [
    'Lie on your back with your knees bent and feet flat.',
    'Cross your arms over your chest or touch your temples.',
  ],
  mistakes: {
    'Pulling on the neck': 'Keep your hands light and a gap under your chin.',
    'Jerking up': 'Curl smoothly, without momentum.',
  },
};

const lyingLegRaise: ExerciseDefinition = {
  ...crunch,
  id: 'lying-leg-raise',
  name: 'Lying leg raise',
  aliases: ['Flat leg raise', 'Floor leg raise'],
  stressedBodyAreas: ['abdomen', 'hip', 'lower_back'],
  movementPattern: 'leg_raise',
  cues: {
    Raise: 'Lift your legs together',
    Top: 'Feet above your hips',
    Lower: 'Slowly, lower back on the floor',
    Hover: 'Stop before your back arches',
  },
  setupSteps: [
    'Lie on your back with your legs straight and arms at your sides.',
    'Press your lower back into the floor.',
  ],
  mistakes: { 'Lower back arches': 'Bend your knees or stop higher.', 'Legs drop': 'Take two seconds to lower them.' },
};

const hangingKneeRaise: ExerciseDefinition = {
  ...lyingLegRaise,
  id: 'hanging-knee-raise',
  name: 'Hanging knee raise',
  aliases: [],
  secondaryMuscles: ['obliques', 'forearms'],
  equipment: ['pull_up_bar'],
  stressedBodyAreas: [...lyingLegRaise.stressedBodyAreas, 'shoulder', 'wrist', 'elbow'],
  difficulty: 'intermediate',
  cues: {
    Raise: 'Knees towards your chest',
    Top: 'Curl your hips under',
    Lower: 'Come down slowly',
    Hang: 'Be still before the next rep',
  },
  setupSteps: ['Hang from the bar at shoulder width.', 'Bring your legs together and draw your shoulders down.'],
  mistakes: {
    'Body swings': 'Lower slowly and pause at the bottom.',
    'Only the legs move': 'Tilt your pelvis up at the top.',
  },
};

const captainsChairKneeRaise: ExerciseDefinition = {
  ...hangingKneeRaise,
  id: 'captains-chair-knee-raise',
  name: 'Captain’s chair knee raise',
  aliases: ['Vertical knee raise', 'Parallel bar knee raise'],
  secondaryMuscles: ['obliques'],
  equipment: ['machine'],
  stressedBodyAreas: [...lyingLegRaise.stressedBodyAreas, 'shoulder', 'elbow'],
  difficulty: 'beginner',
  setupSteps: [
    'Rest your forearms on the pads and your back against the support.',
    'Push your shoulders down and let your legs hang.',
  ],
};

const russianTwist: ExerciseDefinition = {
  ...crunch,
  id: 'russian-twist',
  name: 'Russian twist',
  aliases: [],
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abdominals'],
  stressedBodyAreas: ['abdomen', 'lower_back', 'hip'],
  movementPattern: 'trunk_rotation',
  tempo: 'alternating',
  cues: { Twist: 'Turn your chest to one side', Switch: 'Turn the other way, spine long' },
  setupSteps: [
    'Sit with your knees bent and heels on the floor.',
    'Lean back with a straight spine and clasp your hands.',
  ],
  mistakes: {
    'Only the arms move': 'Keep your hands in front of your chest and turn your ribs.',
    'Whipping round': 'Move slowly through a comfortable range.',
  },
};

export const ABDOMINAL_DEFINITIONS: ExerciseDefinition[] = [
  crunch,
  {
    ...crunch,
    id: 'sit-up',
    name: 'Sit-up',
    aliases: [],
    stressedBodyAreas: [...crunch.stressedBodyAreas, 'hip'],
    cues: {
      Curl: 'Roll up, shoulders first',
      Top: 'Sit tall near your knees',
      Return: 'Roll down slowly',
      Reset: 'Breathe in, neck relaxed',
    },
  },
  {
    ...crunch,
    id: 'decline-crunch',
    name: 'Decline crunch',
    aliases: [],
    equipment: ['bench'],
    stressedBodyAreas: [...crunch.stressedBodyAreas, 'hip'],
    difficulty: 'intermediate',
    setupSteps: ['Hook your legs under the pads of a decline bench and lie back.', ...crunch.setupSteps.slice(1)],
  },
  {
    ...crunch,
    id: 'cable-crunch',
    name: 'Cable crunch',
    aliases: ['Kneeling cable crunch', 'Rope crunch'],
    equipment: ['cable'],
    loadType: 'external',
    stressedBodyAreas: [...crunch.stressedBodyAreas, 'knee', 'shoulder'],
    setupSteps: ['Kneel facing a high pulley.', 'Hold the ends of the rope beside your head.'],
    mistakes: {
      'Hips sit back': 'Keep them still and round your spine.',
      'Arms pull the rope': 'Keep your hands fixed beside your head.',
    },
  },
  {
    ...crunch,
    id: 'machine-crunch',
    name: 'Machine crunch',
    aliases: ['Ab crunch machine', 'Seated machine crunch'],
    equipment: ['machine'],
    loadType: 'external',
    setupSteps: [
      'Set the seat so the pivot is about level with your navel.',
      'Secure your feet and hold the handles lightly.',
    ],
    mistakes: {
      'Arms pull the handles': 'Relax them and curl your torso.',
      'Stack slams down': 'Take two seconds to return.',
    },
  },
  {
    ...lyingLegRaise,
    id: 'reverse-crunch',
    name: 'Reverse crunch',
    aliases: [],
    cues: {
      Curl: 'Roll your hips off the floor',
      Squeeze: 'Knees towards your chest',
      Lower: 'Roll down slowly',
      Reset: 'Knees above your hips',
    },
    setupSteps: [
      'Lie on your back with your arms at your sides.',
      'Lift your knees over your hips, bent to a right angle.',
    ],
    mistakes: {
      'Legs swing': 'Hold the knee angle and lift with your abs.',
      'Rolling onto the neck': 'Keep your shoulder blades on the floor.',
    },
  },
  lyingLegRaise,
  hangingKneeRaise,
  {
    ...hangingKneeRaise,
    id: 'hanging-leg-raise',
    name: 'Hanging leg raise',
    difficulty: 'advanced',
    cues: { ...hangingKneeRaise.cues, Raise: 'Straight legs to hip height or above' },
  },
  captainsChairKneeRaise,
  {
    ...captainsChairKneeRaise,
    id: 'captains-chair-leg-raise',
    name: 'Captain’s chair leg raise',
    aliases: ['Vertical leg raise', 'Parallel bar leg raise'],
    difficulty: 'intermediate',
    cues: { ...hangingKneeRaise.cues, Raise: 'Straight legs to hip height or above' },
  },
  russianTwist,
  {
    ...russianTwist,
    id: 'bicycle-crunch',
    name: 'Bicycle crunch',
    primaryMuscles: ['obliques', 'abdominals'],
    secondaryMuscles: [],
    stressedBodyAreas: [...crunch.stressedBodyAreas, 'hip'],
    cues: { Twist: 'Shoulder towards the opposite knee', Switch: 'Other side, stretch the free leg' },
    setupSteps: [
      'Lie on your back with your fingertips behind your ears.',
      'Lift your shoulders and bring your knees over your hips.',
    ],
    mistakes: crunch.mistakes,
  },
  {
    ...russianTwist,
    id: 'cable-twist',
    name: 'Cable twist',
    aliases: ['Cable rotation', 'Horizontal woodchop'],
    equipment: ['cable'],
    loadType: 'external',
    stressedBodyAreas: [...russianTwist.stressedBodyAreas, 'shoulder'],
    tempo: 'concentric_first',
    cues: {
      Turn: 'Rotate away from the pulley',
      Pause: 'Arms long, stomach braced',
      Return: 'Turn back slowly',
      Reset: 'Stay tall',
    },
    setupSteps: [
      'Stand side-on to a chest-high pulley, feet wider than your shoulders.',
      'Hold the handle in both hands with long arms. Do all reps, then change sides.',
    ],
  },
  {
    ...russianTwist,
    id: 'dumbbell-side-bend',
    name: 'Side bend',
    equipment: ['dumbbell'],
    loadType: 'external',
    stressedBodyAreas: ['abdomen', 'lower_back', 'wrist'],
    movementPattern: 'trunk_flexion',
    tempo: 'eccentric_first',
    cues: {
      Lower: 'Slide the weight down your thigh',
      Stretch: 'Keep your hips still',
      Lift: 'Pull up with your other side',
      Top: 'Stand tall',
    },
    setupSteps: ['Stand hip-width with one dumbbell at your side.', 'Do all reps, then change sides.'],
    mistakes: {
      'Leaning forward or twisting': 'Bend straight to the side.',
      'A weight in each hand': 'Use one: two cancel each other out.',
    },
  },
];
