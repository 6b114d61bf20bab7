import type { ExerciseDefinition } from '../catalog-exercise';

const lateralRaise: ExerciseDefinition = {
  id: 'dumbbell-lateral-raise',
  name: 'Lateral raise',
  aliases: ['Side raise', 'Side lateral raise', 'Lat raise'],
  primaryMuscles: ['side_deltoids'],
  secondaryMuscles: ['front_deltoids', 'trapezius'],
  equipment: ['dumbbell'],
  loadType: 'external',
  stressedBodyAreas: ['shoulder', 'neck', 'elbow', 'wrist'],
  movementPattern: 'shoulder_raise',
  difficulty: 'beginner',
  isCompound: false,
  tempo: 'concentric_first',
  cues: {
    Raise: 'Lead with the elbow, out to the side',
    Top: 'Stop at shoulder height',
    Lower: 'Resist the weight on the way down',
    Reset: 'Stay tall, no swing',
  },
  setupSteps: [
    'Stand hip-width with a light dumbbell at each side.',
    'Soften your elbows and keep your arms slightly in front of your body.',
  ],
  mistakes: {
    'Torso swings the weight up': 'Go lighter and keep your torso still.',
    'Shoulders shrug to the ears': 'Reach outward and keep your neck long.',
  },
};

const frontRaise: ExerciseDefinition = {
  ...lateralRaise,
  id: 'dumbbell-front-raise',
  name: 'Front raise',
  aliases: ['Front delt raise'],
  primaryMuscles: ['front_deltoids'],
  secondaryMuscles: ['side_deltoids', 'chest'],
  cues: { ...lateralRaise.cues, Raise: 'Lift straight ahead, elbows soft' },
  setupSteps: ['Hold light dumbbells in front of your thighs.', 'Stand hip-width and brace.'],
};

const uprightRow: ExerciseDefinition = {
  ...frontRaise,
  id: 'dumbbell-upright-row',
  name: 'Dumbbell upright row',
  aliases: [],
  primaryMuscles: ['side_deltoids', 'trapezius'],
  secondaryMuscles: ['biceps'],
  stressedBodyAreas: ['shoulder', 'wrist', 'elbow', 'neck'],
  difficulty: 'intermediate',
  isCompound: true,
  cues: { ...lateralRaise.cues, Raise: 'Elbows up and out, weight close', Top: 'Elbows no higher than shoulders' },
  mistakes: {
    'Pulling up to the chin': 'Stop at chest height, or lower if your shoulders pinch.',
    'Hands lead the elbows': 'Keep your elbows above your wrists.',
  },
};

const shrug: ExerciseDefinition = {
  ...lateralRaise,
  id: 'dumbbell-shrug',
  name: 'Dumbbell shrug',
  aliases: [],
  primaryMuscles: ['trapezius'],
  secondaryMuscles: ['forearms'],
  stressedBodyAreas: ['neck', 'shoulder', 'upper_back', 'wrist'],
  movementPattern: 'shrug',
  cues: {
    Shrug: 'Shoulders straight up to your ears',
    Squeeze: 'Hold at the top, arms long',
    Lower: 'Let them sink slowly',
    Stretch: 'Stand tall, neck relaxed',
  },
  setupSteps: ['Hold a dumbbell at each side.', 'Stand hip-width and look straight ahead.'],
  mistakes: {
    'Shoulders roll in circles': 'Move straight up and down.',
    'Head juts forward': 'Keep your ears over your shoulders.',
  },
};

export const SHOULDER_RAISE_DEFINITIONS: ExerciseDefinition[] = [
  lateralRaise,
  {
    ...lateralRaise,
    id: 'cable-lateral-raise',
    name: 'Cable lateral raise',
    aliases: ['One-arm cable lateral raise', 'Cable side raise'],
    equipment: ['cable'],
    setupSteps: [
      'Stand side-on to a low pulley, holding the handle in your far hand.',
      'Soften your elbow. Do all reps, then change arms.',
    ],
  },
  {
    ...lateralRaise,
    id: 'machine-lateral-raise',
    name: 'Machine lateral raise',
    aliases: [],
    equipment: ['machine'],
    stressedBodyAreas: ['shoulder', 'neck'],
    setupSteps: [
      'Set the seat so your shoulders line up with the pivots.',
      'Rest the outside of your arms against the pads.',
    ],
  },
  {
    ...lateralRaise,
    id: 'band-lateral-raise',
    name: 'Band lateral raise',
    aliases: [],
    equipment: ['band'],
    setupSteps: ['Stand on the middle of the band with an end in each hand.', ...lateralRaise.setupSteps.slice(1)],
  },
  frontRaise,
  {
    ...frontRaise,
    id: 'cable-front-raise',
    name: 'Cable front raise',
    aliases: [],
    equipment: ['cable'],
    setupSteps: [
      'Face away from a low pulley, straddle the cable and hold its bar at your thighs.',
      ...frontRaise.setupSteps.slice(1),
    ],
  },
  {
    ...frontRaise,
    id: 'plate-front-raise',
    name: 'Plate front raise',
    aliases: [],
    equipment: ['weight_plate'],
    setupSteps: ['Hold a plate by its sides in front of your thighs.', ...frontRaise.setupSteps.slice(1)],
  },
  uprightRow,
  {
    ...uprightRow,
    id: 'barbell-upright-row',
    name: 'Barbell upright row',
    equipment: ['barbell'],
    setupSteps: [
      'Hold a light bar against your thighs, overhand and at least shoulder-width.',
      ...uprightRow.setupSteps.slice(1),
    ],
    mistakes: { ...uprightRow.mistakes, 'Hands close together': 'Widen your grip to spare your wrists and shoulders.' },
  },
  shrug,
  {
    ...shrug,
    id: 'barbell-shrug',
    name: 'Barbell shrug',
    equipment: ['barbell'],
    stressedBodyAreas: [...shrug.stressedBodyAreas, 'lower_back'],
    setupSteps: ['Hold the bar against your thighs at shoulder width.', ...shrug.setupSteps.slice(1)],
  },
];
