import type { BodyArea } from '@ironweek/core/exercises/taxonomy';
import type { ExerciseDefinition } from '../catalog-exercise';

const LOADED_SQUAT_AREAS: BodyArea[] = ['knee', 'hip', 'groin', 'lower_back', 'ankle', 'abdomen'];

const backSquat: ExerciseDefinition = {
  id: 'barbell-back-squat',
  name: 'Back squat',
  aliases: ['Squat', 'High-bar squat', 'Low-bar squat'],
  primaryMuscles: ['quadriceps', 'glutes'],
  secondaryMuscles: ['adductors', 'lower_back'],
  equipment: ['barbell', 'squat_rack'],
  loadType: 'external',
  stressedBodyAreas: [...LOADED_SQUAT_AREAS, 'upper_back', 'shoulder', 'neck', 'wrist'],
  movementPattern: 'squat',
  difficulty: 'beginner',
  isCompound: true,
  tempo: 'eccentric_first',
  cues: {
    Lower: 'Hips back and down, knees out',
    Pause: 'Stay braced, thighs level or lower',
    Drive: 'Push the floor away, chest up',
    Lockout: 'Stand tall, then breathe',
  },
  setupSteps: [
    'Set the bar at mid-chest height and the safety arms just below your lowest position.',
    'Rest the bar on your upper back, not your neck, and step out of the rack.',
    'Stand about shoulder-width, toes turned slightly out. Breathe in and brace.',
  ],
  mistakes: {
    'Knees cave inward': 'Push your knees out so they track over your toes.',
    'Heels lift off the floor': 'Keep your weight over the middle of your foot, and go only as deep as that allows.',
    'Hips rise before the chest': 'Drive your shoulders and hips up together, with less weight if needed.',
  },
};

const gobletSquat: ExerciseDefinition = {
  ...backSquat,
  id: 'dumbbell-goblet-squat',
  name: 'Goblet squat',
  aliases: [],
  secondaryMuscles: ['adductors', 'abdominals'],
  equipment: ['dumbbell'],
  stressedBodyAreas: [...LOADED_SQUAT_AREAS, 'shoulder', 'elbow', 'wrist'],
  setupSteps: [
    'Cup one end of a dumbbell against your chest, elbows down.',
    'Stand shoulder-width, toes slightly out.',
  ],
};

const bodyweightSquat: ExerciseDefinition = {
  ...gobletSquat,
  id: 'bodyweight-squat',
  name: 'Bodyweight squat',
  aliases: ['Air squat'],
  equipment: [],
  loadType: 'bodyweight',
  stressedBodyAreas: ['knee', 'hip', 'groin', 'ankle'],
  setupSteps: ['Stand shoulder-width, toes slightly out.', 'Reach your arms forward for balance.'],
};

const legPress: ExerciseDefinition = {
  ...backSquat,
  id: 'leg-press',
  name: 'Leg press',
  aliases: ['45-degree leg press', 'Sled leg press'],
  secondaryMuscles: ['adductors'],
  equipment: ['machine'],
  stressedBodyAreas: LOADED_SQUAT_AREAS,
  cues: {
    Lower: 'Knees towards your chest, slowly',
    Pause: 'Hips stay down on the seat',
    Press: 'Push through your whole foot',
    Finish: 'Stop just short of locked knees',
  },
  setupSteps: [
    'Set the safety stops, and sit with your back and hips flat against the pads.',
    'Place your feet shoulder-width in the middle of the platform.',
    'Press the platform up, then release the catches.',
  ],
  mistakes: {
    'Reps stop far too short': 'Take weight off and lower until your knees reach a right angle.',
    'Hips curl off the seat': 'Stop lowering before your lower back leaves the pad.',
    'Knees snap straight': 'Finish each rep smoothly with a slight bend.',
  },
};

export const SQUAT_DEFINITIONS: ExerciseDefinition[] = [
  backSquat,
  {
    ...backSquat,
    id: 'barbell-front-squat',
    name: 'Front squat',
    aliases: [],
    secondaryMuscles: ['adductors', 'upper_back', 'abdominals'],
    stressedBodyAreas: [...backSquat.stressedBodyAreas, 'elbow'],
    difficulty: 'intermediate',
    cues: {
      Lower: 'Sit straight down, elbows high',
      Pause: 'Stay upright and braced',
      Drive: 'Lead with your elbows',
      Lockout: 'Stand tall, then breathe',
    },
    setupSteps: [
      'Set the bar at upper-chest height, with the safety arms in place.',
      'Rest it on the front of your shoulders, fingertips under it and elbows forward.',
      'Step back and stand shoulder-width, toes slightly out.',
    ],
    mistakes: {
      'Elbows drop': 'Keep your upper arms close to level with the floor.',
      'Wrists carry the bar': 'Let your shoulders carry it; your fingers only steady it.',
    },
  },
  {
    ...backSquat,
    id: 'smith-machine-squat',
    name: 'Smith squat',
    aliases: ['Smith back squat'],
    equipment: ['smith_machine'],
    setupSteps: [
      'Set the safety stops just below your lowest position.',
      'Rest the bar on your upper back, feet slightly in front of it, and twist it off the hooks.',
    ],
  },
  gobletSquat,
  {
    ...gobletSquat,
    id: 'kettlebell-goblet-squat',
    name: 'Kettlebell goblet squat',
    aliases: ['Kettlebell squat'],
    equipment: ['kettlebell'],
    setupSteps: ['Hold the kettlebell by its horns against your chest.', 'Stand shoulder-width, toes slightly out.'],
  },
  {
    ...gobletSquat,
    id: 'dumbbell-squat',
    name: 'Dumbbell squat',
    aliases: ['Suitcase squat'],
    stressedBodyAreas: [...LOADED_SQUAT_AREAS, 'wrist'],
    cues: { ...backSquat.cues, Pause: 'Thighs level, arms long' },
    setupSteps: ['Hold a dumbbell at each side with straight arms.', 'Stand hip-width and brace.'],
  },
  {
    ...gobletSquat,
    id: 'band-squat',
    name: 'Band squat',
    aliases: [],
    equipment: ['band'],
    setupSteps: ['Stand shoulder-width on the middle of the band.', 'Hold its ends at your shoulders.'],
  },
  bodyweightSquat,
  {
    ...bodyweightSquat,
    id: 'wall-sit',
    name: 'Wall sit',
    aliases: ['Wall squat hold'],
    primaryMuscles: ['quadriceps'],
    secondaryMuscles: ['glutes'],
    loadType: 'duration',
    stressedBodyAreas: ['knee', 'hip'],
    isCompound: false,
    tempo: 'hold',
    cues: {
      Slide: 'Slide down until thighs are level',
      Hold: 'Back on the wall, keep breathing',
      Rise: 'Push up through your heels',
      Rest: 'Relax your legs',
    },
    setupSteps: ['Lean your back against a wall.', 'Walk your feet about a thigh-length forward, hip-width apart.'],
    mistakes: {
      'Feet too close to the wall': 'Move them out until your shins are vertical.',
      'Hands push on the thighs': 'Keep your arms at your sides or across your chest.',
    },
  },
  {
    ...legPress,
    id: 'hack-squat',
    name: 'Hack squat',
    aliases: [],
    primaryMuscles: ['quadriceps'],
    secondaryMuscles: ['glutes', 'adductors'],
    stressedBodyAreas: [...LOADED_SQUAT_AREAS, 'shoulder', 'neck'],
    cues: { ...legPress.cues, Lower: 'Sink down, knees over your toes', Pause: 'Back stays flat on the pad' },
    setupSteps: [
      'Stand with your back on the pad and your shoulders under the rests.',
      'Set your feet shoulder-width, stand up and release the catches.',
    ],
    mistakes: {
      'Heels lift': 'Move your feet higher on the platform.',
      'Hips leave the pad': 'Go only as deep as you can with your back flat.',
    },
  },
  legPress,
  {
    ...legPress,
    id: 'seated-leg-press',
    name: 'Seated leg press',
    aliases: ['Horizontal leg press'],
    tempo: 'concentric_first',
    cues: {
      Press: 'Push through your whole foot',
      Finish: 'Stop just short of locked knees',
      Return: 'Bend your knees slowly',
      Pause: 'Keep the stack from touching',
    },
    setupSteps: [
      'Set the seat so your knees start at about a right angle.',
      'Place your feet shoulder-width and hold the handles.',
    ],
  },
];
