import type { ExerciseDefinition } from '../catalog-exercise';

const chestDip: ExerciseDefinition = {
  id: 'chest-dip',
  name: 'Chest dip',
  aliases: [],
  primaryMuscles: ['chest', 'triceps'],
  secondaryMuscles: ['front_deltoids'],
  equipment: ['dip_bars'],
  loadType: 'bodyweight',
  stressedBodyAreas: ['shoulder', 'chest', 'elbow', 'wrist'],
  movementPattern: 'dip',
  difficulty: 'intermediate',
  isCompound: true,
  tempo: 'eccentric_first',
  cues: {
    Lower: 'Lean forward and bend your elbows',
    Pause: 'Upper arms level with the floor',
    Press: 'Push down through your palms',
    Lockout: 'Arms straight, shoulders down',
  },
  setupSteps: ['Grip the bars and support yourself on straight arms.', 'Draw your shoulders away from your ears.'],
  mistakes: {
    'Sinking too deep': 'Stop when your upper arms are level, or sooner if your shoulders pinch.',
    'Shoulders shrug and roll forward': 'Keep your chest open and your neck long.',
  },
};

const tricepsDip: ExerciseDefinition = {
  ...chestDip,
  id: 'triceps-dip',
  name: 'Triceps dip',
  aliases: ['Dip', 'Parallel bar dip', 'Parallel bar triceps dip'],
  primaryMuscles: ['triceps'],
  secondaryMuscles: ['chest', 'front_deltoids'],
  cues: { ...chestDip.cues, Lower: 'Stay upright, elbows straight back' },
};

export const DIP_DEFINITIONS: ExerciseDefinition[] = [
  chestDip,
  tricepsDip,
  {
    ...chestDip,
    id: 'assisted-dip',
    name: 'Assisted dip',
    aliases: ['Assisted triceps dip', 'Assisted chest dip'],
    equipment: ['machine'],
    loadType: 'assisted',
    stressedBodyAreas: [...chestDip.stressedBodyAreas, 'knee'],
    difficulty: 'beginner',
    setupSteps: [
      'Choose the assistance: more weight makes it easier.',
      'Grip the bars, then kneel on the pad with straight arms.',
    ],
  },
  {
    ...tricepsDip,
    id: 'bench-dip',
    name: 'Bench dip',
    aliases: ['Chair dip'],
    equipment: ['bench'],
    setupSteps: [
      'Sit on the edge of a steady bench, hands beside your hips.',
      'Slide your hips off and keep your back close to the bench.',
    ],
  },
  {
    ...tricepsDip,
    id: 'machine-dip',
    name: 'Seated dip',
    aliases: ['Seated dip machine'],
    equipment: ['machine'],
    loadType: 'external',
    difficulty: 'beginner',
    tempo: 'concentric_first',
    cues: {
      Press: 'Push the handles down',
      Lockout: 'Arms straight, shoulders down',
      Return: 'Let your elbows bend slowly',
      Pause: 'Stop at a right angle',
    },
    setupSteps: [
      'Set the seat so your elbows start at about a right angle.',
      'Secure the thigh pad or belt and grip the handles.',
    ],
    mistakes: {
      'Handles rise too high': 'Stop when your elbows reach a right angle, or sooner if your shoulders pinch.',
      'Shoulders shrug and roll forward': 'Keep your chest open and your neck long.',
    },
  },
];
