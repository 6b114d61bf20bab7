import type { ExerciseDefinition } from '../catalog-exercise';

const treadmillRun: ExerciseDefinition = {
  id: 'treadmill-run',
  name: 'Treadmill',
  aliases: ['Treadmill run', 'Treadmill running'],
  primaryMuscles: ['quadriceps', 'calves'],
  secondaryMuscles: ['hamstrings', 'glutes'],
  equipment: ['cardio_machine'],
  loadType: 'distance',
  stressedBodyAreas: ['knee', 'hip', 'hamstring', 'calf', 'ankle', 'groin', 'lower_back'],
  movementPattern: 'cardio',
  difficulty: 'beginner',
  isCompound: true,
  tempo: 'cyclic',
  cues: { Land: 'Light steps, under your hips', Push: 'Run tall, arms relaxed' },
  setupSteps: ['Clip on the safety key.', 'Start at a walk and raise the speed gradually.'],
  mistakes: {
    Overstriding: 'Take shorter, quicker steps.',
    'Hanging on the rails': 'Slow down until you can swing your arms.',
  },
};

const jumpRope: ExerciseDefinition = {
  ...treadmillRun,
  id: 'jump-rope',
  name: 'Jump rope',
  aliases: ['Skipping', 'Skipping rope'],
  primaryMuscles: ['calves'],
  secondaryMuscles: ['quadriceps', 'forearms'],
  equipment: ['jump_rope'],
  loadType: 'duration',
  stressedBodyAreas: ['calf', 'ankle', 'knee', 'wrist'],
  cues: { Hop: 'Just high enough to clear the rope', Land: 'Softly, turning from your wrists' },
  setupSteps: [
    'Stand on the middle of the rope: the handles should reach your armpits.',
    'Start with it behind your heels, elbows close.',
  ],
  mistakes: {
    'Jumping too high': 'Keep your hops low and quick.',
    'Landing flat-footed': 'Stay on the balls of your feet with soft knees.',
  },
};

export const CARDIO_DEFINITIONS: ExerciseDefinition[] = [
  treadmillRun,
  {
    ...treadmillRun,
    id: 'rowing-machine',
    name: 'Rowing machine',
    aliases: ['Rower', 'Indoor rowing', 'Erg'],
    primaryMuscles: ['quadriceps', 'upper_back'],
    secondaryMuscles: ['glutes', 'hamstrings', 'lats', 'biceps'],
    stressedBodyAreas: ['knee', 'hip', 'hamstring', 'lower_back', 'upper_back', 'shoulder', 'elbow', 'wrist', 'ankle'],
    tempo: 'concentric_first',
    cues: {
      Drive: 'Legs, then body, then arms',
      Finish: 'Handle at your lower ribs',
      Recover: 'Arms, then body, then legs',
      Catch: 'Shins vertical, arms long',
    },
    setupSteps: [
      'Tighten the straps across the widest part of your feet.',
      'Slide forward and hold the handle with straight arms.',
    ],
    mistakes: {
      'Arms pull first': 'Keep them straight until your legs are nearly down.',
      'Back slumps': 'Sit tall and lean from your hips.',
    },
  },
  {
    ...treadmillRun,
    id: 'stationary-bike',
    name: 'Exercise bike',
    aliases: ['Stationary bike', 'Indoor cycling', 'Spin bike', 'Spinning'],
    primaryMuscles: ['quadriceps'],
    secondaryMuscles: ['glutes', 'hamstrings', 'calves'],
    stressedBodyAreas: ['knee', 'hip', 'calf', 'ankle'],
    cues: { Push: 'Press down through the pedal', Circle: 'Smooth turns, hips still' },
    setupSteps: [
      'Set the saddle so your knee is slightly bent at the bottom.',
      'Put the balls of your feet on the pedals.',
    ],
    mistakes: {
      'Saddle too low': 'Raise it to about hip height.',
      'Bouncing in the saddle': 'Add resistance or pedal more slowly.',
    },
  },
  jumpRope,
  {
    ...jumpRope,
    id: 'jumping-jack',
    name: 'Jumping jack',
    aliases: [],
    primaryMuscles: ['calves', 'abductors'],
    secondaryMuscles: ['side_deltoids', 'adductors'],
    equipment: [],
    stressedBodyAreas: ['calf', 'ankle', 'knee', 'hip', 'groin', 'shoulder'],
    cues: { Out: 'Feet apart, arms overhead', In: 'Feet together, land softly' },
    setupSteps: ['Clear an arm’s length of space on each side.', 'Stand with your feet together and arms down.'],
  },
  {
    ...jumpRope,
    id: 'mountain-climber',
    name: 'Mountain climber',
    aliases: [],
    primaryMuscles: ['abdominals'],
    secondaryMuscles: ['quadriceps', 'front_deltoids'],
    equipment: [],
    stressedBodyAreas: ['abdomen', 'wrist', 'shoulder', 'hip', 'knee', 'ankle', 'elbow', 'lower_back'],
    cues: { Drive: 'One knee towards your chest', Switch: 'Change legs, hips stay low' },
    setupSteps: ['Start in a push-up position.', 'Stack your shoulders over your wrists and brace.'],
    mistakes: {
      'Hips bounce high': 'Slow down and keep them level with your shoulders.',
      'Shoulders drift back': 'Keep them over your hands.',
    },
  },
];
