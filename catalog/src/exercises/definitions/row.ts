import type { ExerciseDefinition } from '../catalog-exercise';

const barbellRow: ExerciseDefinition = {
  id: 'barbell-row',
  name: 'Barbell row',
  aliases: ['Bent-over row', 'BOR'],
  primaryMuscles: ['upper_back', 'lats'],
  secondaryMuscles: ['biceps', 'rear_deltoids', 'lower_back'],
  equipment: ['barbell'],
  loadType: 'external',
  stressedBodyAreas: ['upper_back', 'lower_back', 'shoulder', 'elbow', 'hamstring', 'wrist'],
  movementPattern: 'horizontal_pull',
  difficulty: 'beginner',
  isCompound: true,
  tempo: 'concentric_first',
  cues: {
    Pull: 'Elbows back, to your lower ribs',
    Squeeze: 'Shoulder blades together',
    Lower: 'Straighten your arms slowly',
    Stretch: 'Back flat, torso still',
  },
  setupSteps: [
    'Deadlift the bar with an overhand grip just outside your legs.',
    'Unlock your knees and hinge forward 45 degrees or more, back flat.',
  ],
  mistakes: {
    'Torso heaves upright': 'Hold your hinge and go lighter.',
    'Back rounds': 'Push your hips back, lift your chest and brace.',
  },
};

const oneArmRow: ExerciseDefinition = {
  ...barbellRow,
  id: 'one-arm-dumbbell-row',
  name: 'Dumbbell row',
  aliases: ['One-arm dumbbell row', 'Bent-over one-arm dumbbell row'],
  primaryMuscles: ['lats', 'upper_back'],
  secondaryMuscles: ['biceps', 'rear_deltoids'],
  equipment: ['dumbbell', 'bench'],
  stressedBodyAreas: ['upper_back', 'shoulder', 'elbow', 'wrist'],
  cues: {
    Pull: 'Draw your elbow towards your hip',
    Squeeze: 'Shoulder blade back',
    Return: 'Straighten your arm slowly',
    Stretch: 'Reach long, shoulders square',
  },
  setupSteps: [
    'Put one knee and the same-side hand on a bench, back flat.',
    'Let the dumbbell hang from your other hand. Do all reps, then change sides.',
  ],
  mistakes: {
    'Torso twists open': 'Keep your shoulders square and go lighter.',
    'Shoulder shrugs': 'Pull towards your hip, not your armpit.',
  },
};

const cableRow: ExerciseDefinition = {
  ...barbellRow,
  id: 'seated-cable-row',
  name: 'Cable row',
  aliases: [
    'Seated cable row',
    'Seated row',
    'Low cable row',
    'V-grip seated cable row',
    'Bar-grip seated cable row',
    'Close-grip seated cable row',
  ],
  secondaryMuscles: ['biceps', 'rear_deltoids'],
  equipment: ['cable'],
  stressedBodyAreas: ['upper_back', 'lower_back', 'shoulder', 'elbow', 'wrist'],
  cues: {
    Pull: 'Elbows back, handle to your stomach',
    Squeeze: 'Chest up, shoulder blades together',
    Return: 'Straighten your arms slowly',
    Stretch: 'Let your shoulders reach forward',
  },
  setupSteps: [
    'Sit with your feet on the platform and your knees slightly bent.',
    'Take the handle and sit tall with straight arms.',
  ],
  mistakes: {
    'Torso swings far back': 'Stay close to upright and go lighter.',
    'Lower back rounds': 'Bend your knees more and keep your chest up.',
  },
};

const machineRow: ExerciseDefinition = {
  ...cableRow,
  id: 'machine-row',
  name: 'Machine row',
  aliases: ['Seated machine row'],
  equipment: ['machine'],
  stressedBodyAreas: oneArmRow.stressedBodyAreas,
  cues: { ...cableRow.cues, Pull: 'Drive your elbows back' },
  setupSteps: [
    'Set the chest pad so you just reach the handles.',
    'Sit with the handles at lower-chest height and your feet planted.',
  ],
  mistakes: {
    'Chest leaves the pad': 'Stay in contact and go lighter.',
    'Shoulders shrug': 'Keep them down as your elbows move back.',
  },
};

export const ROW_DEFINITIONS: ExerciseDefinition[] = [
  barbellRow,
  {
    ...barbellRow,
    id: 'underhand-barbell-row',
    name: 'Underhand row',
    aliases: ['Underhand bent-over row', 'Reverse-grip bent-over row', 'Yates row'],
    primaryMuscles: ['lats', 'upper_back'],
    difficulty: 'intermediate',
    cues: { ...barbellRow.cues, Pull: 'Elbows close, bar to your navel' },
    setupSteps: [
      'Hold the bar at shoulder width, palms forward.',
      'Unlock your knees and hinge forward 30 to 45 degrees, back flat.',
    ],
  },
  {
    ...barbellRow,
    id: 'pendlay-row',
    name: 'Pendlay row',
    aliases: ['Dead-stop row'],
    difficulty: 'advanced',
    cues: {
      Pull: 'Fast from the floor to your lower chest',
      Touch: 'Torso stays level',
      Lower: 'Guide the bar to the floor',
      Reset: 'Full stop, flatten your back',
    },
    setupSteps: [
      'Stand with the bar on the floor over your mid-foot.',
      'Hinge until your back is about level and grip wider than your shoulders.',
    ],
  },
  {
    ...barbellRow,
    id: 't-bar-row',
    name: 'T-bar row',
    aliases: ['Landmine row'],
    difficulty: 'intermediate',
    setupSteps: [
      'Fix one end of the bar in a landmine base and straddle the loaded end.',
      'Hook a V-handle under it and hinge forward with a flat back.',
    ],
  },
  {
    ...barbellRow,
    id: 'dumbbell-bent-over-row',
    name: 'Bent-over dumbbell row',
    aliases: ['Two-arm dumbbell row'],
    equipment: ['dumbbell'],
    setupSteps: ['Hold two dumbbells with your palms facing each other.', ...barbellRow.setupSteps.slice(1)],
  },
  oneArmRow,
  {
    ...oneArmRow,
    id: 'kettlebell-row',
    name: 'Kettlebell row',
    aliases: ['One-arm kettlebell row'],
    equipment: ['kettlebell'],
    stressedBodyAreas: cableRow.stressedBodyAreas,
    setupSteps: [
      'Take a split stance, hinge forward and rest one hand on your front thigh.',
      'Let the kettlebell hang from your other hand. Do all reps, then change sides.',
    ],
  },
  {
    ...machineRow,
    id: 'chest-supported-row',
    name: 'Chest-supported row',
    aliases: ['Incline dumbbell row', 'Chest-supported incline row'],
    equipment: ['dumbbell', 'bench'],
    cues: { ...machineRow.cues, Squeeze: 'Shoulder blades together' },
    setupSteps: [
      'Lie face down on a bench set to 30 to 45 degrees, toes on the floor.',
      'Let a dumbbell hang from each hand.',
    ],
  },
  cableRow,
  {
    ...cableRow,
    id: 'wide-grip-cable-row',
    name: 'Wide-grip cable row',
    aliases: ['Seated wide-grip row'],
    primaryMuscles: ['upper_back'],
    secondaryMuscles: ['rear_deltoids', 'lats', 'biceps'],
    cues: { ...cableRow.cues, Pull: 'Elbows wide, bar to your lower chest' },
    setupSteps: [...cableRow.setupSteps.slice(0, 1), 'Grip a long bar wider than your shoulders and sit tall.'],
  },
  {
    ...oneArmRow,
    id: 'one-arm-cable-row',
    name: 'One-arm cable row',
    aliases: ['One-arm seated cable row'],
    equipment: ['cable'],
    stressedBodyAreas: cableRow.stressedBodyAreas,
    setupSteps: [
      ...cableRow.setupSteps.slice(0, 1),
      'Take a single handle and sit tall. Do all reps, then change arms.',
    ],
  },
  machineRow,
  {
    ...machineRow,
    id: 'iso-lateral-row',
    name: 'Iso-lateral row',
    aliases: ['Lever row', 'Iso row'],
    setupSteps: ['Load the same plates on both levers.', ...machineRow.setupSteps],
  },
  {
    ...machineRow,
    id: 'machine-high-row',
    name: 'High row',
    aliases: ['Iso-lateral high row', 'Iso high row'],
    primaryMuscles: ['lats', 'upper_back'],
    cues: { ...machineRow.cues, Pull: 'Drive your elbows down and back' },
    setupSteps: [
      'Set the seat so you reach the overhead handles with straight arms.',
      'Lock your thighs in and rest your chest on the pad.',
    ],
  },
  {
    ...cableRow,
    id: 'band-row',
    name: 'Band row',
    aliases: ['Seated band row'],
    equipment: ['band'],
    cues: machineRow.cues,
    setupSteps: [
      'Sit on the floor with the band wrapped securely around both feet.',
      'Hold an end in each hand and sit tall, knees soft.',
    ],
  },
  {
    ...machineRow,
    id: 'inverted-row',
    name: 'Inverted row',
    aliases: ['Australian pull-up', 'Body row'],
    equipment: ['squat_rack', 'barbell'],
    loadType: 'bodyweight',
    cues: {
      Pull: 'Bring your chest to the bar',
      Squeeze: 'Shoulder blades together',
      Lower: 'Come down in one line',
      Hang: 'Arms straight, hips up',
    },
    setupSteps: [
      'Fix a bar securely in the rack at hip height.',
      'Hang under it with your heels on the floor and your body straight.',
    ],
    mistakes: {
      'Hips sag': 'Squeeze your glutes, or raise the bar.',
      'Chin reaches for the bar': 'Lead with your chest.',
    },
  },
  {
    ...machineRow,
    id: 'floor-elbow-row',
    name: 'Floor elbow row',
    aliases: ['Back widow', 'Reverse elbow push-up'],
    primaryMuscles: ['upper_back'],
    secondaryMuscles: ['rear_deltoids', 'lats'],
    equipment: [],
    loadType: 'bodyweight',
    stressedBodyAreas: ['upper_back', 'shoulder', 'elbow', 'neck'],
    cues: {
      Press: 'Drive your elbows into the floor',
      Squeeze: 'Chest up, shoulder blades together',
      Lower: 'Come down slowly',
      Rest: 'Relax your neck',
    },
    setupSteps: [
      'Lie on your back on a mat with your knees bent.',
      'Set your elbows about 45 degrees from your sides, forearms vertical.',
    ],
    mistakes: {
      'It turns into a crunch': 'Lift with your elbows and keep your chest open.',
      'Head pokes forward': 'Keep looking at the ceiling.',
    },
  },
];
