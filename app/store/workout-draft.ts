import { workoutDraftSchema, type WorkoutDraft } from '@ironweek/core/workout/draft';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createPersistedStore } from './persisted-store';
import { recoverDraft } from './recover-draft';
import { useScreenStore } from './use-screen-store';

export type DraftStore = StoreApi<{ draft: WorkoutDraft | null }>;

/** Creates a store that is not persisted. */
export function createDraftStore(draft: WorkoutDraft | null): DraftStore {
  return createStore(() => ({ draft }));
}

/** The workout in progress, written to storage on every change. */
export const workoutDraftStore = createPersistedStore({
  name: 'workout-draft',
  scope: 'account',
  schema: z.object({ draft: workoutDraftSchema.nullable() }),
  initialState: { draft: null },
  recoverState: (text) => ({ draft: recoverDraft(text) }),
});

/** `select` receives null while no workout is in progress. */
export function useWorkoutDraft<Result>(select: (draft: WorkoutDraft | null) => Result): Result {
  return useScreenStore(workoutDraftStore, ({ draft }) => select(draft));
}

export function clearWorkoutDraft(): void {
  workoutDraftStore.setState({ draft: null });
}
