import { uuidSchema } from '@ironweek/core/common/field-schemas';
import { getDeviceDate } from '@ironweek/core/dates/local-date';
import { SINGLETON_KEY } from '@ironweek/core/sync/registry';
import { workoutDraftSchema, type WorkoutDraft } from '@ironweek/core/workout/draft';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { findAccount } from '../services/account/current-account';
import { getField, parseJsonPrefix, salvageValue } from '../services/storage/salvage';

function reassignKeys(draft: WorkoutDraft): WorkoutDraft {
  let nextKey = 1;
  const exercises = draft.exercises.map((exercise) => ({
    ...exercise,
    key: nextKey++,
    sets: exercise.sets.map((set) => ({ ...set, key: nextKey++ })),
  }));
  return { ...draft, exercises, nextKey, lastTick: null };
}

/** Returns the readable exercises and sets of a corrupt draft, and moves `text` to the quarantine. */
export function recoverDraft(text: string): WorkoutDraft | null {
  const now = new Date();
  // An exercise's key is stored after its sets.
  const exerciseSchema = workoutDraftSchema.shape.exercises.element.extend({ key: z.int().catch(0) });
  const schema = workoutDraftSchema.extend({ sessionId: uuidSchema, exercises: z.array(exerciseSchema).min(1) });
  const fallback = { sessionId: randomUUID(), date: getDeviceDate(now), startedAt: now.toISOString(), nextKey: 0 };
  const draft = salvageValue(schema, getField(parseJsonPrefix(text), 'draft'), fallback);
  const recovery = draft ? 'partial' : 'none';
  findAccount()?.engine.quarantine.addValue({ type: 'workoutDraft', key: SINGLETON_KEY, recovery, text });
  return draft ? reassignKeys(draft) : null;
}
