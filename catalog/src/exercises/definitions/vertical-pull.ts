import type { ExerciseDefinition } from '../catalog-exercise';

const pullUp: ExerciseDefinition = {
  id: 'pull-up',
  name: 'Pull-up',
  aliases: ['Overhand pull-up'],
  primaryMuscles: ['lats'],
  secondaryMuscles: ['biceps', 'upper_back', 'forearms'],
  equipment: ['pull_up_bar'],
  loadType: 'bodyweight',
  stressedBodyAreas: ['shoulder', 'elbow', 'upper_back', 'wrist'],
  movementPattern: 'vertical_pull',
  difficulty: 'intermediate',
  isCompound: true,
  tempo: 'concentric_first',
  cues: {
    Pull: 'Drive your elbows to your ribs',
    Top: 'Chin above your hands, chest up',
    Lower: 'Come down under control',
    Hang: 'Arms straight, body still',
  },
  setupSteps: [
    'Grip the bar a little wider than your shoulders, palms away.',
    'Hang with straight arms and draw your shoulders down.',
  ],
  mistakes: {
    'Reps stop halfway up': 'Pull until your chin clears the bar, with assistance if you need it.',
    'Legs kick and swing': 'Keep your legs together and your stomach braced.',
    'Dropping into the bottom': 'Take about two seconds to lower.',
  },
};

const chinUp: ExerciseDefinition = {
  ...pullUp,
  id: 'chin-up',
  name: 'Chin-up',
  aliases: ['Underhand pull-up'],
  primaryMuscles: ['lats', 'biceps'],
  secondaryMuscles: ['upper_back', 'forearms'],
  setupSteps: ['Grip the bar at shoulder width, palms facing you.', ...pullUp.setupSteps.slice(1)],
};

const assistedPullUp: ExerciseDefinition = {
  ...pullUp,
  id: 'assisted-pull-up',
  name: 'Assisted pull-up',
  aliases: [],
  equipment: ['machine'],
  loadType: 'assisted',
  stressedBodyAreas: [...pullUp.stressedBodyAreas, 'knee'],
  difficulty: 'beginner',
  setupSteps: [
    'Choose the assistance: more weight makes it easier.',
    'Grip the handles with your palms away, then kneel on the pad.',
  ],
  mistakes: {
    'Reps stop halfway up': 'Add assistance until your chin clears your hands.',
    'Stepping off with the pad down': 'Let the pad rise fully before you take your second knee off.',
  },
};

const latPulldown: ExerciseDefinition = {
  ...pullUp,
  id: 'lat-pulldown',
  name: 'Lat pulldown',
  aliases: ['Pulldown', 'Wide-grip lat pulldown', 'Wide-grip pulldown'],
  secondaryMuscles: ['biceps', 'upper_back'],
  equipment: ['cable'],
  loadType: 'external',
  difficulty: 'beginner',
  cues: {
    Pull: 'Drive your elbows down, chest up',
    Squeeze: 'Hands level with your upper chest',
    Return: 'Let your arms rise slowly',
    Stretch: 'Reach tall, stay seated',
  },
  setupSteps: [
    'Set the pad snugly on your thighs.',
    'Grip the bar wider than your shoulders, sit down and lean back slightly.',
  ],
  mistakes: {
    'Torso swings back': 'Hold a slight lean and go lighter, so your lats move the weight.',
    'Pulling behind the neck': 'Pull in front, towards your collarbones.',
    'Shoulders shrug up': 'Start each rep by drawing them down.',
  },
};

export const VERTICAL_PULL_DEFINITIONS: ExerciseDefinition[] = [
  pullUp,
  chinUp,
  {
    ...pullUp,
    id: 'wide-grip-pull-up',
    name: 'Wide-grip pull-up',
    aliases: ['Wide pull-up'],
    difficulty: 'advanced',
    setupSteps: [
      'Grip the bar at about one and a half times shoulder width, palms away.',
      ...pullUp.setupSteps.slice(1),
    ],
  },
  assistedPullUp,
  {
    ...assistedPullUp,
    id: 'assisted-chin-up',
    name: 'Assisted chin-up',
    primaryMuscles: chinUp.primaryMuscles,
    secondaryMuscles: chinUp.secondaryMuscles,
    setupSteps: [
      ...assistedPullUp.setupSteps.slice(0, 1),
      'Grip the close handles with your palms facing you, then kneel on the pad.',
    ],
  },
  latPulldown,
  {
    ...latPulldown,
    id: 'close-grip-lat-pulldown',
    name: 'Close-grip pulldown',
    aliases: ['Close-grip lat pulldown', 'V-bar pulldown', 'Neutral-grip lat pulldown'],
    setupSteps: [
      'Attach a V-handle and set the pad snugly on your thighs.',
      'Sit down with your palms facing each other and lean back slightly.',
    ],
  },
  {
    ...latPulldown,
    id: 'underhand-lat-pulldown',
    name: 'Underhand pulldown',
    aliases: ['Underhand lat pulldown', 'Reverse-grip lat pulldown'],
    primaryMuscles: chinUp.primaryMuscles,
    secondaryMuscles: ['upper_back'],
    setupSteps: [
      ...latPulldown.setupSteps.slice(0, 1),
      'Grip the bar at shoulder width, palms facing you, and sit down.',
    ],
  },
  {
    ...latPulldown,
    id: 'one-arm-lat-pulldown',
    name: 'One-arm pulldown',
    aliases: ['One-arm lat pulldown'],
    cues: {
      ...latPulldown.cues,
      Pull: 'Drive your elbow to your side',
      Squeeze: 'Hand level with your shoulder',
      Return: 'Let your arm rise slowly',
    },
    setupSteps: ['Attach a single handle and sit with the pad on your thighs.', 'Do all reps, then change arms.'],
    mistakes: {
      'Torso twists': 'Keep both shoulders facing the machine.',
      'Shoulder shrugs up': 'Start each rep by drawing it down.',
    },
  },
  {
    ...latPulldown,
    id: 'machine-lat-pulldown',
    name: 'Machine pulldown',
    aliases: ['Machine lat pulldown', 'Iso-lateral pulldown'],
    equipment: ['machine'],
    setupSteps: ['Set the seat so you reach the handles with straight arms.', 'Lock your thighs under the pad.'],
  },
  {
    ...latPulldown,
    id: 'band-lat-pulldown',
    name: 'Band pulldown',
    aliases: ['Band lat pulldown'],
    equipment: ['band'],
    cues: { ...latPulldown.cues, Stretch: 'Reach tall, keep the band taut' },
    setupSteps: [
      'Anchor the band securely above head height.',
      'Kneel or sit facing it, an end in each hand, arms straight.',
    ],
  },
  {
    ...pullUp,
    id: 'prone-lat-pull',
    name: 'Prone pulldown',
    aliases: ['Superman pull', 'Prone W pull'],
    primaryMuscles: ['upper_back', 'lats'],
    secondaryMuscles: ['rear_deltoids', 'lower_back'],
    equipment: [],
    stressedBodyAreas: ['shoulder', 'upper_back', 'lower_back'],
    difficulty: 'beginner',
    cues: {
      Pull: 'Draw your elbows to your ribs',
      Squeeze: 'Shoulder blades down and together',
      Reach: 'Slide your arms forward again',
      Hover: 'Keep your hands off the floor',
    },
    setupSteps: ['Lie face down with your arms stretched overhead.', 'Lift your chest and hands just off the floor.'],
    mistakes: {
      'Head cranes up': 'Keep looking at the floor.',
      'Lower back arches hard': 'Lift your chest only a little and squeeze your glutes.',
    },
  },
  {
    ...pullUp,
    id: 'dead-hang',
    name: 'Dead hang',
    aliases: ['Bar hang'],
    primaryMuscles: ['forearms'],
    secondaryMuscles: ['lats'],
    loadType: 'duration',
    movementPattern: 'carry',
    difficulty: 'beginner',
    isCompound: false,
    tempo: 'hold',
    cues: {
      Settle: 'Ease your weight onto your hands',
      Hang: 'Arms long, breathe steadily',
      Release: 'Finish before your grip gives out',
      Rest: 'Relax your hands',
    },
    setupSteps: [
      'Use a bar or step that lets you reach without jumping.',
      'Grip at shoulder width, thumbs around the bar.',
    ],
    mistakes: {
      'Jumping into the hang': 'Load your shoulders gradually.',
      'Body swings': 'Keep your legs together and your stomach lightly braced.',
    },
  },
];
