import type { ExerciseDefinition } from '../catalog-exercise';

const benchPress: ExerciseDefinition = {
  id: 'barbell-bench-press',
  name: 'Bench press',
  aliases: ['Bench', 'Flat bench press', 'BP'],
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'front_deltoids'],
  equipment: ['barbell', 'bench'],
  loadType: 'external',
  stressedBodyAreas: ['shoulder', 'chest', 'elbow', 'wrist'],
  movementPattern: 'horizontal_push',
  difficulty: 'beginner',
  isCompound: true,
  tempo: 'eccentric_first',
  cues: {
    Lower: 'To your lower chest, elbows tucked',
    Touch: 'Touch lightly, stay tight',
    Press: 'Drive up and slightly back',
    Lockout: 'Arms straight over your shoulders',
  },
  setupSteps: [
    'Set safety arms or get a spotter, and lie with your eyes under the bar.',
    'Plant your feet and pull your shoulder blades back and down.',
    'Grip a little wider than your shoulders, thumbs around the bar, and unrack.',
  ],
  mistakes: {
    'Hips lift off the bench': 'Keep your glutes on the bench and push your feet forward, not up.',
    'Elbows flare straight out': 'Keep your upper arms about 45 to 70 degrees from your sides.',
    'Bar bounces off the chest': 'Lower under control and touch softly.',
  },
};

const inclineBenchPress: ExerciseDefinition = {
  ...benchPress,
  id: 'barbell-incline-bench-press',
  name: 'Incline bench press',
  aliases: ['Incline bench', 'Incline barbell press'],
  primaryMuscles: ['chest', 'front_deltoids'],
  secondaryMuscles: ['triceps'],
  movementPattern: 'incline_push',
  cues: { ...benchPress.cues, Lower: 'To your upper chest, wrists stacked' },
  setupSteps: ['Set the bench to about 30 degrees, with safety arms or a spotter.', ...benchPress.setupSteps.slice(1)],
};

const dumbbellBenchPress: ExerciseDefinition = {
  ...benchPress,
  id: 'dumbbell-bench-press',
  name: 'Dumbbell bench press',
  aliases: ['Dumbbell bench', 'Dumbbell chest press', 'Flat dumbbell press', 'Flat dumbbell bench press'],
  equipment: ['dumbbell', 'bench'],
  cues: {
    Lower: 'Elbows down and slightly out',
    Stretch: 'Dumbbells beside your chest',
    Press: 'Push up and slightly together',
    Lockout: 'Arms straight over your shoulders',
  },
  setupSteps: [
    'Sit with the dumbbells on your thighs, then lie back and bring them to your chest.',
    'Plant your feet, pull your shoulder blades back and press the dumbbells up.',
    'To finish, bring your knees up to the dumbbells and rock forward to sit.',
  ],
  mistakes: {
    'Reps stop halfway down': 'Go lighter and lower the dumbbells until they are level with your chest.',
    'Dumbbells drift wide': 'Keep each wrist above its elbow.',
  },
};

const machineChestPress: ExerciseDefinition = {
  ...benchPress,
  id: 'machine-chest-press',
  name: 'Chest press',
  aliases: ['Seated chest press', 'Iso-lateral chest press', 'Machine bench press'],
  equipment: ['machine'],
  tempo: 'concentric_first',
  cues: {
    Press: 'Push away, chest up',
    Squeeze: 'Arms long, shoulders back',
    Return: 'Let your elbows come back slowly',
    Stretch: 'Hands level with your chest',
  },
  setupSteps: ['Set the seat so the handles are at mid-chest height.', 'Sit back against the pad with your feet flat.'],
  mistakes: {
    'Shoulders roll forward': 'Keep your shoulder blades against the pad.',
    'Elbows ride too high': 'Raise the seat so your elbows stay below your shoulders.',
  },
};

export const BENCH_PRESS_DEFINITIONS: ExerciseDefinition[] = [
  benchPress,
  {
    ...benchPress,
    id: 'close-grip-bench-press',
    name: 'Close-grip bench press',
    aliases: ['CGBP', 'Close-grip bench', 'Narrow-grip bench press'],
    primaryMuscles: ['triceps', 'chest'],
    secondaryMuscles: ['front_deltoids'],
    difficulty: 'intermediate',
    cues: { ...benchPress.cues, Lower: 'Elbows close to your ribs' },
    setupSteps: [...benchPress.setupSteps.slice(0, 2), 'Grip at shoulder width, thumbs around the bar, and unrack.'],
    mistakes: {
      'Hands almost touch': 'Keep them shoulder-width to spare your wrists.',
      'Elbows flare': 'Point your elbows towards your feet.',
    },
  },
  {
    ...benchPress,
    id: 'jm-press',
    name: 'JM press',
    aliases: [],
    primaryMuscles: ['triceps'],
    secondaryMuscles: ['chest', 'front_deltoids'],
    movementPattern: 'elbow_extension',
    difficulty: 'advanced',
    cues: {
      Lower: 'Elbows forward, bar above your chin',
      Pause: 'Stop when forearms meet biceps',
      Press: 'Punch straight up',
      Lockout: 'Arms straight over your shoulders',
    },
    setupSteps: [
      ...benchPress.setupSteps.slice(0, 2),
      'Grip a light bar at shoulder width, thumbs around it, and unrack.',
    ],
    mistakes: {
      'Bar drops towards the throat': 'Lower slowly, stop well above it and never go to failure.',
      'Elbows flare': 'Point your elbows towards your feet.',
    },
  },
  {
    ...benchPress,
    id: 'decline-bench-press',
    name: 'Decline bench press',
    aliases: ['Decline bench', 'Decline barbell press'],
    difficulty: 'intermediate',
    setupSteps: [
      'Hook your legs under the pads of a decline bench and lie back.',
      'Grip a little wider than your shoulders and have a spotter help you unrack.',
    ],
    mistakes: {
      'Bar drifts towards the neck': 'Touch your lower chest on every rep.',
      'Bar bounces off the chest': 'Lower under control and touch softly.',
    },
  },
  {
    ...benchPress,
    id: 'smith-machine-bench-press',
    name: 'Smith bench press',
    aliases: ['Smith bench'],
    equipment: ['smith_machine', 'bench'],
    cues: { ...benchPress.cues, Press: 'Drive straight up the rails', Lockout: 'Arms straight, shoulders back' },
    setupSteps: [
      'Place the bench so the bar meets your lower chest, and set the safety stops.',
      'Grip a little wider than your shoulders and twist the bar off the hooks.',
    ],
  },
  dumbbellBenchPress,
  {
    ...dumbbellBenchPress,
    id: 'dumbbell-floor-press',
    name: 'Dumbbell floor press',
    aliases: [],
    equipment: ['dumbbell'],
    cues: {
      Lower: 'Elbows at 45 degrees to your sides',
      Pause: 'Upper arms rest on the floor',
      Press: 'Push straight up',
      Lockout: 'Arms straight over your shoulders',
    },
    setupSteps: ['Lie on the floor with your knees bent and feet flat.', 'Hold the dumbbells above your chest.'],
    mistakes: {
      'Elbows hit the floor': 'Lower slowly and touch down softly.',
      'Hips lift': 'Keep your glutes on the floor and your ribs down.',
    },
  },
  machineChestPress,
  {
    ...machineChestPress,
    id: 'band-chest-press',
    name: 'Band chest press',
    aliases: [],
    equipment: ['band'],
    setupSteps: [
      'Anchor the band securely behind you at chest height.',
      'Hold an end beside each armpit and step forward into a split stance.',
    ],
    mistakes: {
      'Body leans into the press': 'Brace and move only your arms.',
      'Band snaps back': 'Take two seconds to return.',
    },
  },
  inclineBenchPress,
  {
    ...dumbbellBenchPress,
    id: 'dumbbell-incline-bench-press',
    name: 'Incline dumbbell press',
    aliases: ['Incline dumbbell bench press', 'Incline dumbbell bench', 'Incline dumbbell chest press'],
    primaryMuscles: ['chest', 'front_deltoids'],
    secondaryMuscles: ['triceps'],
    movementPattern: 'incline_push',
    setupSteps: ['Set the bench to about 30 degrees.', ...dumbbellBenchPress.setupSteps],
  },
  {
    ...inclineBenchPress,
    id: 'smith-machine-incline-bench-press',
    name: 'Smith incline press',
    aliases: ['Smith incline bench press', 'Smith incline bench'],
    equipment: ['smith_machine', 'bench'],
    cues: { ...inclineBenchPress.cues, Press: 'Drive straight up the rails' },
    setupSteps: [
      'Set the bench to about 30 degrees, so the bar meets your upper chest.',
      'Set the safety stops, grip wider than your shoulders and twist the bar off the hooks.',
    ],
  },
  {
    ...inclineBenchPress,
    id: 'cable-incline-bench-press',
    name: 'Incline cable press',
    aliases: ['Incline cable bench press', 'Incline cable chest press'],
    equipment: ['cable', 'bench'],
    difficulty: 'intermediate',
    cues: { ...dumbbellBenchPress.cues, Stretch: 'Handles beside your chest' },
    setupSteps: [
      'Set a bench to about 30 degrees, midway between two low pulleys.',
      'Take a handle in each hand, lie back and press them up over your shoulders.',
    ],
    mistakes: {
      'Cables pull the hands wide': 'Keep each wrist above its elbow.',
      'Shoulders roll forward': 'Keep your shoulder blades against the bench.',
    },
  },
  {
    ...machineChestPress,
    id: 'machine-incline-chest-press',
    name: 'Incline chest press',
    aliases: ['Incline machine press', 'Incline machine bench press'],
    primaryMuscles: ['chest', 'front_deltoids'],
    secondaryMuscles: ['triceps'],
    movementPattern: 'incline_push',
    cues: { ...machineChestPress.cues, Press: 'Push up and away' },
    setupSteps: [
      'Set the seat so the handles are level with your upper chest.',
      'Lean back on the pad with your feet flat.',
    ],
  },
];
