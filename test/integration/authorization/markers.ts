import type { Actor } from './actors';

/** Values that occur only in the owner's data. Numbers have decimals, so that no id or timestamp contains one. */
export const MARKERS = {
  workoutSummary: { name: 'marker-session-name', weightKg: 163.917 },
  workoutNotes: { session: 'marker-session-notes', exercise: 'marker-exercise-notes' },
  metrics: { weightKg: 83.719, sleepHours: 7.3191 },
  injuries: { description: 'marker-injury', treatment: 'marker-treatment' },
  meals: { label: 'marker-meal', kcal: 917.371 },
  water: { at: '2025-03-10T03:19:17.371Z' },
  ownerOnly: {
    emailDomain: 'marker-email.example.com',
    routineName: 'marker-routine',
    foodName: 'marker-food',
    customExerciseNotes: 'marker-custom-exercise',
    draftNotes: 'marker-draft',
    targetProteinG: 171.393,
  },
} as const;
export type MarkerGroup = keyof typeof MARKERS;

/** Who may receive each group, besides the owner. */
const READERS: Record<MarkerGroup, Actor | null> = {
  workoutSummary: 'coach:view_workouts',
  workoutNotes: 'coach:view_workouts',
  metrics: 'coach:view_metrics',
  injuries: 'coach:view_injuries',
  meals: 'coach:view_nutrition',
  water: 'coach:view_nutrition',
  ownerOnly: null,
};

export function canReadMarkers(actor: Actor, group: MarkerGroup): boolean {
  return actor === 'owner' || actor === READERS[group];
}

export function findMarkerGroups(text: string): MarkerGroup[] {
  return (Object.keys(MARKERS) as MarkerGroup[]).filter((group) =>
    Object.values(MARKERS[group]).some((marker) => text.includes(String(marker))),
  );
}
