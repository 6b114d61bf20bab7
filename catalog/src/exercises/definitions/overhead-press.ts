import type { ExerciseDefinition } from '../catalog-exercise';

const overheadPress: ExerciseDefinition = {
  id: 'barbell-overhead-press',
  name: 'Overhead press',
  aliases: [
    'Standing barbell shoulder press',
    'OHP',
    'Military press',
    'Strict press',
    'Strict military press',
    'Barbell shoulder press',
    'Standing overhead press',
  ],
  primaryMuscles: ['front_deltoids'],
  secondaryMuscles: ['side_deltoids', 'triceps', 'trapezius'],
  equipment: ['barbell'],
  loadType: 'external',
  stressedBodyAreas: ['shoulder', 'elbow', 'wrist', 'neck', 'lower_back', 'upper_back', 'abdomen'],
  movementPattern: 'vertical_push',
  difficulty: 'beginner',
  isCompound: true,
  tempo: 'concentric_first',
  cues: {
    Press: 'Chin back, push straight up',
    Lockout: 'Head through, bar over your shoulders',
    Lower: 'Keep the bar close to your face',
    Reset: 'Elbows just ahead of the bar',
  },
  setupSteps: [
    'Hold the bar at your collarbones, hands just outside your shoulders.',
    'Stand hip-width, squeeze your glutes and brace.',
  ],
  mistakes: {
    'Leaning far back': 'Squeeze your glutes, keep your ribs down and go lighter.',
    'Bar loops out in front': 'Move your head out of its way and press in a straight line.',
    'Wrists bend back': 'Rest the bar on the heel of your palm.',
  },
};

const dumbbellPress: ExerciseDefinition = {
  ...overheadPress,
  id: 'dumbbell-overhead-press',
  name: 'Standing dumbbell press',
  aliases: ['Dumbbell overhead press', 'Dumbbell OHP', 'Standing dumbbell shoulder press'],
  equipment: ['dumbbell'],
  cues: {
    Press: 'Push straight up, ribs down',
    Lockout: 'Finish over your shoulders',
    Lower: 'Come down slowly',
    Reset: 'Wrists stacked over elbows',
  },
  setupSteps: ['Hold the dumbbells at your shoulders, elbows slightly forward.', ...overheadPress.setupSteps.slice(1)],
  mistakes: {
    'Lower back arches': 'Brace your stomach and go lighter.',
    'Reps stop above the head': 'Lower to about chin height.',
  },
};

const seatedDumbbellPress: ExerciseDefinition = {
  ...dumbbellPress,
  id: 'dumbbell-shoulder-press',
  name: 'Dumbbell shoulder press',
  aliases: ['Seated dumbbell press', 'Seated dumbbell shoulder press', 'Seated dumbbell overhead press'],
  equipment: ['dumbbell', 'bench'],
  setupSteps: ['Set the backrest almost upright and sit with your feet flat.', ...dumbbellPress.setupSteps.slice(0, 1)],
};

export const OVERHEAD_PRESS_DEFINITIONS: ExerciseDefinition[] = [
  overheadPress,
  {
    ...overheadPress,
    id: 'barbell-seated-overhead-press',
    name: 'Seated barbell press',
    aliases: ['Seated barbell overhead press', 'Seated barbell shoulder press', 'Seated military press'],
    equipment: ['barbell', 'bench', 'squat_rack'],
    difficulty: 'intermediate',
    setupSteps: [
      'Set an upright bench in the rack, with the bar at shoulder height.',
      'Plant your feet and grip just outside your shoulders.',
    ],
    mistakes: dumbbellPress.mistakes,
  },
  dumbbellPress,
  seatedDumbbellPress,
  {
    ...seatedDumbbellPress,
    id: 'arnold-press',
    name: 'Arnold press',
    aliases: ['Seated Arnold press'],
    primaryMuscles: ['front_deltoids', 'side_deltoids'],
    secondaryMuscles: ['triceps'],
    difficulty: 'intermediate',
    cues: {
      Press: 'Open your elbows as you push up',
      Lockout: 'Palms forward overhead',
      Lower: 'Turn back on the way down',
      Reset: 'Palms face you, elbows in front',
    },
    setupSteps: [
      ...seatedDumbbellPress.setupSteps.slice(0, 1),
      'Hold the dumbbells in front of your shoulders, palms facing you.',
    ],
  },
  {
    ...dumbbellPress,
    id: 'machine-shoulder-press',
    name: 'Machine shoulder press',
    aliases: ['Seated machine shoulder press', 'Machine overhead press'],
    equipment: ['machine'],
    stressedBodyAreas: ['shoulder', 'elbow', 'wrist', 'neck', 'upper_back'],
    setupSteps: [
      'Set the seat so the handles start at shoulder height.',
      'Sit back against the pad with your feet flat.',
    ],
  },
  {
    ...dumbbellPress,
    id: 'smith-machine-overhead-press',
    name: 'Smith shoulder press',
    aliases: ['Smith overhead press'],
    equipment: ['smith_machine', 'bench'],
    setupSteps: [
      'Place an upright bench so the bar passes just in front of your face.',
      'Set the safety stops, grip just outside your shoulders and twist the bar off the hooks.',
    ],
  },
  {
    ...dumbbellPress,
    id: 'kettlebell-overhead-press',
    name: 'Kettlebell press',
    aliases: ['Kettlebell overhead press', 'Kettlebell shoulder press'],
    equipment: ['kettlebell'],
    cues: { ...dumbbellPress.cues, Lockout: 'Arm straight beside your ear', Reset: 'Elbow tucked, wrist straight' },
    setupSteps: [
      'Hold the kettlebell at one shoulder, resting on the outside of your forearm.',
      'Brace. Do all reps, then change arms.',
    ],
    mistakes: {
      'Wrist bends back': 'Point your knuckles at the ceiling.',
      'Torso leans sideways': 'Squeeze your glutes and go lighter.',
    },
  },
  {
    ...dumbbellPress,
    id: 'band-overhead-press',
    name: 'Band overhead press',
    aliases: ['Band shoulder press'],
    equipment: ['band'],
    setupSteps: ['Stand hip-width on the middle of the band.', 'Hold its ends at your shoulders, palms forward.'],
  },
  {
    ...dumbbellPress,
    id: 'landmine-press',
    name: 'Landmine press',
    aliases: ['Landmine shoulder press', 'One-arm landmine press'],
    secondaryMuscles: ['chest', 'triceps', 'obliques'],
    equipment: ['barbell'],
    stressedBodyAreas: [...overheadPress.stressedBodyAreas, 'chest'],
    difficulty: 'intermediate',
    cues: {
      Press: 'Push up and forward',
      Lockout: 'Reach long at the top',
      Lower: 'Come down slowly',
      Reset: 'Elbow in front of your ribs',
    },
    setupSteps: [
      'Fix one end of the bar in a landmine base.',
      'Hold the other end at your shoulder in a split stance. Do all reps, then change arms.',
    ],
    mistakes: {
      'Torso twists': 'Keep your hips and shoulders square.',
      'Leaning back': 'Lean slightly into the bar with your ribs down.',
    },
  },
  {
    ...overheadPress,
    id: 'push-press',
    name: 'Push press',
    aliases: [],
    secondaryMuscles: ['triceps', 'quadriceps', 'glutes'],
    stressedBodyAreas: [...overheadPress.stressedBodyAreas, 'knee', 'ankle', 'hip', 'calf'],
    difficulty: 'advanced',
    tempo: 'concentric_first',
    cues: {
      Drive: 'Stand up fast, then press',
      Lockout: 'Legs straight, bar overhead',
      Lower: 'To your shoulders, knees soft',
      Dip: 'Short knee bend, torso upright',
    },
    mistakes: {
      'Chest tips forward in the dip': 'Bend only your knees and stay vertical.',
      'Arms press too early': 'Let your legs launch the bar first.',
    },
  },
];
