import type { ExerciseDefinition } from '../catalog-exercise';

const dumbbellCurl: ExerciseDefinition = {
  id: 'dumbbell-curl',
  name: 'Dumbbell curl',
  aliases: ['Dumbbell biceps curl', 'Standing dumbbell curl'],
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['forearms'],
  equipment: ['dumbbell'],
  loadType: 'external',
  stressedBodyAreas: ['elbow', 'wrist'],
  movementPattern: 'elbow_flexion',
  difficulty: 'beginner',
  isCompound: false,
  tempo: 'concentric_first',
  cues: {
    Curl: 'Elbows stay at your sides',
    Squeeze: 'Hold at the top, wrists straight',
    Lower: 'Resist the weight on the way down',
    Stretch: 'Arms straight, no swing',
  },
  setupSteps: ['Hold a dumbbell at each side, palms forward.', 'Stand hip-width with your shoulders back.'],
  mistakes: {
    'Torso swings back': 'Go lighter, brace and move only your forearms.',
    'Elbows drift far forward': 'Keep them under your shoulders.',
    'Reps stop short at the bottom': 'Lower until your arms are straight.',
  },
};

const STANCE_STEPS = dumbbellCurl.setupSteps.slice(1);

const hammerCurl: ExerciseDefinition = {
  ...dumbbellCurl,
  id: 'hammer-curl',
  name: 'Hammer curl',
  aliases: ['Neutral-grip curl'],
  primaryMuscles: ['biceps', 'forearms'],
  secondaryMuscles: [],
  setupSteps: ['Hold a dumbbell at each side, palms facing your thighs.', ...STANCE_STEPS],
};

const preacherCurl: ExerciseDefinition = {
  ...dumbbellCurl,
  id: 'preacher-curl',
  name: 'Preacher curl',
  aliases: ['Barbell preacher curl', 'Scott curl'],
  equipment: ['ez_bar', 'bench'],
  difficulty: 'intermediate',
  cues: {
    ...dumbbellCurl.cues,
    Curl: 'Keep your upper arm on the pad',
    Squeeze: 'Hold at the top',
    Stretch: 'Stop just short of straight',
  },
  setupSteps: [
    'Set the preacher pad so its top edge sits under your armpits.',
    'Take the bar with an underhand grip, starting light.',
  ],
  mistakes: {
    'Dropping into straight elbows': 'Lower slowly: the tendon is most exposed at the bottom.',
    'Elbows lift off the pad': 'Stay seated and go lighter.',
  },
};

const wristCurl: ExerciseDefinition = {
  ...dumbbellCurl,
  id: 'dumbbell-wrist-curl',
  name: 'Wrist curl',
  aliases: ['Seated wrist curl', 'Seated palms-up wrist curl', 'Forearm curl'],
  primaryMuscles: ['forearms'],
  secondaryMuscles: [],
  equipment: ['dumbbell', 'bench'],
  movementPattern: 'wrist_curl',
  cues: {
    Curl: 'Lift from the wrist only',
    Squeeze: 'Hold at the top',
    Lower: 'Let the weight sink slowly',
    Stretch: 'Keep your grip closed',
  },
  setupSteps: [
    'Sit with one forearm on your thigh, palm up and wrist just past your knee.',
    'Hold a light dumbbell. Do all reps, then change arms.',
  ],
  mistakes: {
    'Forearm lifts': 'Press it into your thigh.',
    'Bouncing at the bottom': 'Go lighter and stay in a comfortable range.',
  },
};

export const CURL_DEFINITIONS: ExerciseDefinition[] = [
  dumbbellCurl,
  hammerCurl,
  {
    ...hammerCurl,
    id: 'cross-body-hammer-curl',
    name: 'Cross-body hammer curl',
    aliases: ['Pinwheel curl'],
    tempo: 'alternating',
    cues: { Curl: 'Across to the opposite shoulder', Switch: 'Other arm, elbow stays down' },
  },
  {
    ...dumbbellCurl,
    id: 'barbell-curl',
    name: 'Barbell curl',
    aliases: ['Barbell biceps curl', 'Standing barbell curl'],
    equipment: ['barbell'],
    setupSteps: ['Hold the bar at shoulder width, palms forward.', ...STANCE_STEPS],
  },
  {
    ...dumbbellCurl,
    id: 'ez-bar-curl',
    name: 'EZ-bar curl',
    aliases: ['EZ-bar biceps curl'],
    equipment: ['ez_bar'],
    setupSteps: ['Hold the bar underhand on its angled sections.', ...STANCE_STEPS],
  },
  {
    ...dumbbellCurl,
    id: 'reverse-curl',
    name: 'Reverse curl',
    aliases: ['Overhand curl', 'Reverse-grip curl'],
    primaryMuscles: ['forearms'],
    secondaryMuscles: ['biceps'],
    equipment: ['barbell'],
    setupSteps: ['Hold a light bar at shoulder width, palms facing your thighs.', ...STANCE_STEPS],
  },
  {
    ...dumbbellCurl,
    id: 'incline-dumbbell-curl',
    name: 'Incline curl',
    aliases: ['Seated incline curl', 'Incline biceps curl'],
    equipment: ['dumbbell', 'bench'],
    stressedBodyAreas: ['elbow', 'wrist', 'shoulder'],
    difficulty: 'intermediate',
    cues: { ...dumbbellCurl.cues, Curl: 'Elbows keep pointing at the floor' },
    setupSteps: [
      'Lean back on a bench set to 45 to 60 degrees.',
      'Let the dumbbells hang straight down, palms forward.',
    ],
    mistakes: {
      'Elbows swing forward': 'Keep your upper arms vertical.',
      'Shoulders lift off the bench': 'Stay on the pad and go lighter.',
    },
  },
  {
    ...dumbbellCurl,
    id: 'concentration-curl',
    name: 'Concentration curl',
    aliases: [],
    equipment: ['dumbbell', 'bench'],
    cues: {
      ...dumbbellCurl.cues,
      Curl: 'Elbow stays against your thigh',
      Squeeze: 'Hold at the top, wrist straight',
      Stretch: 'Arm straight, no swing',
    },
    setupSteps: [
      'Sit with your knees wide and lean forward.',
      'Brace the back of one arm against your inner thigh. Do all reps, then change arms.',
    ],
    mistakes: {
      'Torso rocks back': 'Hold your lean and go lighter.',
      'Leg pushes the arm': 'Keep your foot flat and your thigh still.',
    },
  },
  {
    ...dumbbellCurl,
    id: 'cable-curl',
    name: 'Cable curl',
    aliases: ['Cable biceps curl'],
    equipment: ['cable'],
    setupSteps: ['Face a low pulley and hold its bar underhand.', ...STANCE_STEPS],
  },
  {
    ...dumbbellCurl,
    id: 'one-arm-cable-curl',
    name: 'One-arm cable curl',
    aliases: ['One-arm cable biceps curl'],
    equipment: ['cable'],
    cues: {
      ...dumbbellCurl.cues,
      Curl: 'Elbow stays at your side',
      Squeeze: 'Hold at the top, wrist straight',
      Stretch: 'Arm straight, no swing',
    },
    setupSteps: ['Face a low pulley and hold a single handle underhand.', 'Do all reps, then change arms.'],
  },
  {
    ...hammerCurl,
    id: 'cable-hammer-curl',
    name: 'Cable hammer curl',
    aliases: ['Rope hammer curl', 'Rope curl'],
    equipment: ['cable'],
    setupSteps: ['Face a low pulley and hold a rope with your thumbs up.', ...STANCE_STEPS],
  },
  {
    ...dumbbellCurl,
    id: 'band-curl',
    name: 'Band curl',
    aliases: ['Band biceps curl'],
    equipment: ['band'],
    setupSteps: ['Step on the middle of the band and hold its ends, palms forward.', ...STANCE_STEPS],
  },
  preacherCurl,
  {
    ...preacherCurl,
    id: 'dumbbell-preacher-curl',
    name: 'Dumbbell preacher curl',
    aliases: ['One-arm dumbbell preacher curl'],
    equipment: ['dumbbell', 'bench'],
    setupSteps: [
      'Lay your upper arm on a preacher pad, or on the backrest of a steep incline bench.',
      'Hold one light dumbbell, palm up. Do all reps, then change arms.',
    ],
  },
  {
    ...preacherCurl,
    id: 'machine-preacher-curl',
    name: 'Machine curl',
    aliases: ['Machine preacher curl', 'Machine biceps curl'],
    equipment: ['machine'],
    difficulty: 'beginner',
    setupSteps: [
      'Set the seat so your elbows line up with the pivot.',
      'Lay your upper arms on the pad and grip the handles underhand.',
    ],
  },
  wristCurl,
  {
    ...wristCurl,
    id: 'behind-the-back-wrist-curl',
    name: 'Behind-the-back wrist curl',
    aliases: ['Behind-the-back biceps wrist curl'],
    equipment: ['barbell'],
    stressedBodyAreas: [...wristCurl.stressedBodyAreas, 'shoulder'],
    setupSteps: [
      'Hold a light bar behind your thighs at shoulder width, palms facing back.',
      'Stand tall with your arms straight.',
    ],
    mistakes: {
      'Elbows bend or shoulders shrug': 'Keep your arms long and move only your hands.',
      'Bouncing at the bottom': 'Go lighter and stay in a comfortable range.',
    },
  },
  {
    ...wristCurl,
    id: 'barbell-wrist-extension',
    name: 'Reverse wrist curl',
    aliases: ['Wrist extension', 'Seated wrist extension', 'Seated palms-down wrist curl'],
    equipment: ['barbell', 'bench'],
    setupSteps: [
      'Sit with your forearms on your thighs, palms down.',
      'Hold a light bar with your wrists just past your knees.',
    ],
  },
];
