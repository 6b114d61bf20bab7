import type { RoutineFields, RoutineItem } from '@ironweek/core/routines/schemas';
import type { DemoDataLoader } from './demo-context';

type ItemRow = [
  exerciseId: string,
  targetSets: number,
  targetReps: number,
  restSec: number,
  extraFields?: Partial<RoutineItem>,
];

export function defineRoutine(serialNumber: number, name: string, rows: ItemRow[]): RoutineFields {
  return {
    id: `d0000000-0000-4000-8000-00000000010${serialNumber}`,
    name,
    items: rows.map(([exerciseId, targetSets, targetReps, restSec, extraFields], order) => ({
      exerciseId,
      order,
      targetSets,
      targetReps,
      restSec,
      ...extraFields,
    })),
  };
}

/** The demo trainee's routines. */
export const demoRoutines = {
  upper: defineRoutine(1, 'Upper body', [
    ['barbell-bench-press', 4, 6, 180, { notes: 'Pause the first rep on the chest.' }],
    ['seated-cable-row', 4, 8, 120],
    ['pull-up', 3, 10, 120],
    ['dumbbell-lateral-raise', 3, 12, 60],
  ]),
  push: defineRoutine(2, 'Push', [
    ['barbell-overhead-press', 4, 6, 150],
    ['dumbbell-incline-bench-press', 3, 8, 120, { targetRepsMax: 12 }],
    ['cable-crossover', 3, 12, 60, { supersetId: 'group-1' }],
    ['triceps-pushdown', 3, 12, 75, { supersetId: 'group-1' }],
  ]),
  legs: defineRoutine(3, 'Legs', [
    ['barbell-back-squat', 4, 5, 180],
    ['barbell-romanian-deadlift', 3, 8, 150],
    ['leg-press', 3, 10, 120, { targetRepsMax: 12 }],
    ['seated-calf-raise', 3, 12, 60],
    ['plank', 3, 0, 60, { targetDurationSec: 60 }],
  ]),
  pull: defineRoutine(4, 'Pull', [
    ['barbell-row', 4, 8, 150],
    ['lat-pulldown', 3, 10, 90],
    ['face-pull', 3, 15, 60],
    ['dumbbell-curl', 3, 10, 60, { targetRepsMax: 12 }],
    ['hammer-curl', 3, 12, 60],
  ]),
  travel: defineRoutine(5, 'Hotel room', [
    ['push-up', 3, 15, 60],
    ['glute-bridge', 3, 15, 45],
    ['dead-bug', 3, 10, 45],
  ]),
};

export const loadRoutinesDemoData: DemoDataLoader = async ({ trainee }) => {
  for (const { id, ...fields } of Object.values(demoRoutines)) {
    await trainee.put(`/routines/${id}`, { ...fields, updatedAt: trainee.createdAt });
  }
};
