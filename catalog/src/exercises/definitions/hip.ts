import type { ExerciseDefinition } from '../catalog-exercise';

const hipThrust: ExerciseDefinition = {
  id: 'barbell-hip-thrust',
  name: 'Hip thrust',
  aliases: [],
  primaryMuscles: ['glutes'],
  secondaryMuscles: ['hamstrings'],
  equipment: ['barbell', 'bench'],
  loadType: 'external',
  stressedBodyAreas: ['hip', 'hamstring', 'lower_back', 'abdomen'],
  movementPattern: 'hip_extension',
  difficulty: 'beginner',
  isCompound: true,
  tempo: 'concentric_first',
  cues: {
    Drive: 'Lift your hips through your heels',
    Squeeze: 'One line from shoulders to knees',
    Lower: 'Sink your hips slowly',
    Reset: 'Ribs down, feet planted',
  },
  setupSteps: [
    'Sit with your shoulder blades against a bench that cannot slide.',
    'Roll a padded bar over your hips.',
    'Plant your feet so your shins are vertical at the top.',
  ],
  mistakes: {
    'Lower back arches at the top': 'Keep your ribs down and finish by squeezing your glutes.',
    'Pushing through the toes': 'Keep your heels heavy.',
  },
};

const gluteBridge: ExerciseDefinition = {
  ...hipThrust,
  id: 'glute-bridge',
  name: 'Glute bridge',
  aliases: ['Hip bridge'],
  equipment: [],
  loadType: 'bodyweight',
  stressedBodyAreas: ['hip', 'hamstring'],
  setupSteps: [
    'Lie on your back with your knees bent and arms at your sides.',
    'Set your feet hip-width, heels close to your hips.',
  ],
};

const hipAbduction: ExerciseDefinition = {
  ...hipThrust,
  id: 'machine-hip-abduction',
  name: 'Hip abduction',
  aliases: ['Hip abductor', 'Abductor machine', 'Seated hip abduction'],
  primaryMuscles: ['abductors'],
  secondaryMuscles: ['glutes'],
  equipment: ['machine'],
  stressedBodyAreas: ['hip'],
  movementPattern: 'hip_abduction',
  isCompound: false,
  cues: {
    Open: 'Push your knees apart',
    Squeeze: 'Hold at your widest',
    Return: 'Bring them together slowly',
    Pause: 'Keep the stack from touching',
  },
  setupSteps: [
    'Sit back with the pads against the outside of your knees.',
    'Start with your legs together and hold the handles.',
  ],
  mistakes: { 'Torso rocks': 'Keep your back on the pad.', 'Stack slams down': 'Take two seconds to return.' },
};

const cableKickback: ExerciseDefinition = {
  ...hipThrust,
  id: 'cable-glute-kickback',
  name: 'Cable glute kickback',
  aliases: ['Cable hip extension'],
  equipment: ['cable'],
  stressedBodyAreas: ['hip', 'hamstring'],
  isCompound: false,
  cues: {
    Kick: 'Drive your heel back',
    Squeeze: 'Glute tight, back flat',
    Return: 'Bring your leg in slowly',
    Reset: 'Keep your hips square',
  },
  setupSteps: [
    'Strap one ankle to a low pulley and face the machine.',
    'Hold the frame and lean forward. Do all reps, then change legs.',
  ],
  mistakes: {
    'Lower back arches': 'Stop when your thigh lines up with your torso.',
    'Leg swings': 'Pause at the top of each rep.',
  },
};

export const HIP_DEFINITIONS: ExerciseDefinition[] = [
  hipThrust,
  {
    ...hipThrust,
    id: 'machine-hip-thrust',
    name: 'Machine hip thrust',
    aliases: ['Glute drive'],
    equipment: ['machine'],
    setupSteps: [
      'Rest your upper back on the pad and fasten the belt or roller over your hips.',
      ...hipThrust.setupSteps.slice(2),
    ],
  },
  {
    ...hipThrust,
    id: 'dumbbell-hip-thrust',
    name: 'Dumbbell hip thrust',
    equipment: ['dumbbell', 'bench'],
    setupSteps: [
      'Sit with your shoulder blades against a steady bench and hold a dumbbell across your hips.',
      ...hipThrust.setupSteps.slice(2),
    ],
  },
  gluteBridge,
  {
    ...gluteBridge,
    id: 'single-leg-glute-bridge',
    name: 'Single-leg glute bridge',
    aliases: ['Single-leg bridge'],
    cues: { ...hipThrust.cues, Drive: 'Push through the planted heel', Reset: 'Ribs down, hips level' },
    setupSteps: [...gluteBridge.setupSteps.slice(0, 1), 'Lift one foot off the floor. Do all reps, then change legs.'],
    mistakes: {
      'One hip drops': 'Keep both hip bones level, even if you lift less high.',
      'Lower back arches': 'Keep your ribs down and squeeze your glute.',
    },
  },
  cableKickback,
  {
    ...cableKickback,
    id: 'donkey-kick',
    name: 'Donkey kick',
    aliases: ['Quadruped hip extension'],
    equipment: [],
    loadType: 'bodyweight',
    stressedBodyAreas: ['hip', 'hamstring', 'wrist', 'shoulder', 'knee'],
    cues: { ...cableKickback.cues, Kick: 'Press your sole to the ceiling' },
    setupSteps: [
      'Kneel on a mat, hands under your shoulders and knees under your hips.',
      'Keep the working knee bent. Do all reps, then change legs.',
    ],
  },
  hipAbduction,
  {
    ...hipAbduction,
    id: 'cable-hip-abduction',
    name: 'Cable hip abduction',
    aliases: ['Cable side leg raise'],
    equipment: ['cable'],
    cues: {
      Lift: 'Sweep your leg out to the side',
      Squeeze: 'Toes forward, torso upright',
      Return: 'Bring it back slowly',
      Pause: 'Keep the stack from touching',
    },
    setupSteps: [
      'Stand side-on to a low pulley and strap it to your far ankle.',
      'Hold the frame. Do all reps, then change legs.',
    ],
    mistakes: { 'Torso tips sideways': 'Lift less high and stay upright.', 'Toes turn out': 'Lead with your heel.' },
  },
  {
    ...hipAbduction,
    id: 'side-lying-leg-raise',
    name: 'Side-lying leg raise',
    aliases: ['Side-lying hip abduction'],
    equipment: [],
    loadType: 'bodyweight',
    cues: {
      Lift: 'Raise your top leg, heel first',
      Squeeze: 'Hips stay stacked',
      Lower: 'Come down slowly',
      Pause: 'Hover above your other leg',
    },
    setupSteps: [
      'Lie on your side with your head resting on your arm.',
      'Line your top leg up with your body. Do all reps, then turn over.',
    ],
    mistakes: {
      'Hips roll back': 'Lift less high and keep your toes pointing forward.',
      'Leg drifts forward': 'Keep it in line with your torso.',
    },
  },
  {
    ...hipAbduction,
    id: 'machine-hip-adduction',
    name: 'Hip adduction',
    aliases: ['Hip adductor', 'Adductor machine', 'Seated hip adduction'],
    primaryMuscles: ['adductors'],
    secondaryMuscles: [],
    stressedBodyAreas: ['groin', 'hip'],
    movementPattern: 'hip_adduction',
    cues: {
      Close: 'Draw your knees together',
      Squeeze: 'Hold with the pads touching',
      Return: 'Open slowly',
      Stretch: 'Only as wide as is comfortable',
    },
    setupSteps: [
      'Sit back with the pads against the inside of your knees.',
      'Set the start to a mild stretch, never a forced one.',
    ],
  },
];
