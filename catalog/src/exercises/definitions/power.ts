import type { ExerciseDefinition } from '../catalog-exercise';

const powerClean: ExerciseDefinition = {
  id: 'power-clean',
  name: 'Power clean',
  aliases: [],
  primaryMuscles: ['glutes', 'hamstrings', 'quadriceps'],
  secondaryMuscles: ['trapezius', 'lower_back', 'calves'],
  equipment: ['barbell'],
  loadType: 'external',
  stressedBodyAreas: [
    'knee',
    'hip',
    'hamstring',
    'calf',
    'ankle',
    'lower_back',
    'upper_back',
    'neck',
    'shoulder',
    'elbow',
    'wrist',
    'abdomen',
  ],
  movementPattern: 'power',
  difficulty: 'advanced',
  isCompound: true,
  tempo: 'sequence',
  cues: {
    Pull: 'Smooth off the floor, then explode',
    Catch: 'Bar on your shoulders, elbows high',
    Lower: 'To your thighs, then the floor',
    Reset: 'Flatten your back and brace',
  },
  setupSteps: [
    'Learn this lift with a coach and a light bar, in a clear space.',
    'Stand hip-width, bar over mid-foot, and grip just outside your legs.',
    'Flatten your back with your shoulders over the bar.',
  ],
  mistakes: {
    'Arms pull early': 'Keep them long until your hips have opened.',
    'Bar swings away': 'Keep it close, elbows travelling up.',
  },
};

const powerSnatch: ExerciseDefinition = {
  ...powerClean,
  id: 'power-snatch',
  name: 'Power snatch',
  secondaryMuscles: ['trapezius', 'lower_back', 'front_deltoids'],
  cues: { ...powerClean.cues, Catch: 'Lock it overhead, over mid-foot' },
  setupSteps: [
    ...powerClean.setupSteps.slice(0, 1),
    'Grip wide enough that the bar sits in your hip crease when you stand.',
    ...powerClean.setupSteps.slice(2),
  ],
};

const MISSED_LIFT_STEP = 'Use bumper plates. If a lift goes wrong, push the bar away and let it drop.';

const clean: ExerciseDefinition = {
  ...powerClean,
  id: 'barbell-clean',
  name: 'Clean',
  aliases: ['Squat clean', 'Full clean'],
  stressedBodyAreas: [...powerClean.stressedBodyAreas, 'groin'],
  tempo: 'long_sequence',
  cues: {
    Pull: 'Smooth off the floor, then explode',
    Catch: 'Squat under it, elbows high',
    Stand: 'Lead with your elbows',
    Lower: 'To your thighs, then the floor',
  },
  setupSteps: [...powerClean.setupSteps, MISSED_LIFT_STEP],
  mistakes: {
    ...powerClean.mistakes,
    'Elbows drop towards the knees': 'Turn them through fast and let your shoulders carry the bar.',
  },
};

const jumpSquat: ExerciseDefinition = {
  ...powerClean,
  id: 'jump-squat',
  name: 'Jump squat',
  primaryMuscles: ['quadriceps', 'glutes'],
  secondaryMuscles: ['calves', 'hamstrings'],
  equipment: [],
  loadType: 'bodyweight',
  stressedBodyAreas: ['knee', 'hip', 'groin', 'hamstring', 'calf', 'ankle', 'lower_back'],
  difficulty: 'intermediate',
  tempo: 'cyclic',
  cues: { Jump: 'Drive up fast and stretch tall', Land: 'Sink softly, knees over your toes' },
  setupSteps: ['Stand shoulder-width on a firm, non-slip floor.', 'Sink into a half squat with your arms back.'],
  mistakes: {
    'Landing with stiff legs': 'Land quietly and bend your hips and knees.',
    'Knees cave on landing': 'Keep them over your toes, and jump lower until you can.',
  },
};

export const POWER_DEFINITIONS: ExerciseDefinition[] = [
  powerClean,
  powerSnatch,
  clean,
  {
    ...clean,
    id: 'barbell-clean-and-jerk',
    name: 'Clean and jerk',
    aliases: ['C&J', 'Clean & jerk', 'Clean and split jerk'],
    secondaryMuscles: powerSnatch.secondaryMuscles,
    cues: {
      Pull: 'Smooth off the floor, then explode',
      Catch: 'Elbows high in the squat, then stand',
      Jerk: 'Dip, drive and split under the bar',
      Lower: 'Feet together first, then bar down',
    },
    mistakes: {
      'Chest tips forward in the dip': 'Bend only your knees and keep your elbows up.',
      'Pressing the bar out': 'Drive it with your legs and drop under it onto straight arms.',
      ...powerClean.mistakes,
    },
  },
  {
    ...powerSnatch,
    id: 'barbell-snatch',
    name: 'Snatch',
    aliases: ['Squat snatch', 'Full snatch'],
    stressedBodyAreas: clean.stressedBodyAreas,
    tempo: clean.tempo,
    cues: { ...clean.cues, Catch: 'Squat under it on straight arms', Stand: 'Keep pushing up, bar over mid-foot' },
    setupSteps: [...powerSnatch.setupSteps, MISSED_LIFT_STEP],
    mistakes: {
      ...powerSnatch.mistakes,
      'Elbows bend in the catch': 'Punch up into the bar, and go lighter until they stay locked.',
    },
  },
  {
    ...powerClean,
    id: 'kettlebell-swing',
    name: 'Kettlebell swing',
    aliases: ['Russian swing'],
    primaryMuscles: ['glutes', 'hamstrings'],
    secondaryMuscles: ['lower_back', 'abdominals', 'forearms'],
    equipment: ['kettlebell'],
    stressedBodyAreas: ['lower_back', 'hip', 'hamstring', 'shoulder', 'wrist', 'upper_back', 'abdomen'],
    movementPattern: 'hinge',
    difficulty: 'intermediate',
    tempo: 'cyclic',
    cues: { Snap: 'Hips forward, let the bell float', Hinge: 'Hips back as it falls, back flat' },
    setupSteps: [
      'Stand shoulder-width with the kettlebell a short step in front of you.',
      'Hinge, grip it with both hands and hike it back between your legs.',
    ],
    mistakes: {
      'Squatting the swing': 'Push your hips back and keep your shins nearly vertical.',
      'Arms lift the bell': 'Keep them loose and let your hips throw it.',
    },
  },
  jumpSquat,
  {
    ...jumpSquat,
    id: 'box-jump',
    name: 'Box jump',
    equipment: ['box'],
    tempo: 'sequence',
    cues: {
      Jump: 'Swing your arms, land softly',
      Stand: 'Both feet fully on the box',
      Return: 'Step down, never jump back',
      Reset: 'Hips back, arms back',
    },
    setupSteps: [
      'Choose a stable box that you can land on in a half squat.',
      'Stand a short step from it, feet hip-width.',
    ],
  },
];
