import { randomUUID } from 'node:crypto';
import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import type { EntityInput } from '@ironweek/core/sync/registry';
import type { ImportFormat } from '@ironweek/core/transfer/schemas';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { deriveImportedId } from './derive-id';
import type { ExerciseMatching } from './match-exercises';
import { countSets, type SourceSession } from './parsing/source-history';
import { completeImport } from './resume-imports';
import { imports, pendingImportBatches } from './tables';

/** Sets plus sessions. It bounds the time for which a batch holds the event loop and the user's row lock. */
const BATCH_SIZE = 1500;

interface ImportPlan {
  userId: string;
  format: ImportFormat;
  /** Oldest first, so that no batch replays the records of an earlier one. */
  sessions: readonly SourceSession[];
  matching: ExerciseMatching;
  uncountedLines: ReadonlySet<number>;
}

export function splitIntoBatches(sessions: readonly SourceSession[]): SourceSession[][] {
  const batches: SourceSession[][] = [];
  let remainingSize = 0;
  for (const session of sessions) {
    if (remainingSize <= 0) {
      batches.push([]);
      remainingSize = BATCH_SIZE;
    }
    batches.at(-1)?.push(session);
    remainingSize -= 1 + countSets([session]);
  }
  return batches;
}

function buildSession(source: SourceSession, { userId, matching, uncountedLines }: ImportPlan): EntityInput<'session'> {
  const { key, date, startedAt, endedAt, routineId, name, notes, blocks } = source;
  return {
    id: deriveImportedId(userId, 'session', key),
    state: 'completed',
    date,
    startedAt,
    endedAt,
    routineId,
    name: name || undefined,
    notes: notes || undefined,
    exercises: blocks.map(({ exercise, notes: exerciseNotes }, exerciseIndex) => {
      const target = matching.getTarget(exercise);
      // Ironweek's own format carries the session's snapshot, which differs from the exercise after a rename.
      const snapshot = getCatalogExercise(target.id) ? undefined : exercise.id ? exercise : target;
      const loadType = snapshot && target.loadType;
      return {
        exerciseId: target.id,
        exerciseIndex,
        notes: exerciseNotes || undefined,
        name: snapshot?.name,
        loadType,
      };
    }),
    sets: blocks.flatMap(({ exercise, firstLine, sets }, exerciseIndex) =>
      sets.map(({ lineOffset, ...set }, index) => ({
        exerciseId: matching.getTarget(exercise).id,
        exerciseIndex,
        index,
        ...set,
        done: set.done && !uncountedLines.has(firstLine + lineOffset),
      })),
    ),
  };
}

/**
 * Stores every batch of `plan` in one transaction, which does not block the user's writes, and then saves them. An
 * interruption before that commit saves nothing; after it, `resumeImports` saves the rest.
 */
export async function saveImport(database: Database, plan: ImportPlan) {
  const { userId, format, matching } = plan;
  const importId = randomUUID();
  await database.transaction(async (transaction) => {
    await transaction.insert(imports).values({ id: importId, userId, format, sessionCount: 0, setCount: 0 });
    for (const [batchIndex, sources] of splitIntoBatches(plan.sessions).entries()) {
      const exercises = batchIndex === 0 ? matching.newExercises : [];
      const sessions = sources.map((source) => buildSession(source, plan));
      await transaction.insert(pendingImportBatches).values({ importId, batchIndex, exercises, sessions });
    }
  });
  await completeImport(database, { id: importId, userId });
  const [result] = await database
    .select({ importId: imports.id, sessionCount: imports.sessionCount, setCount: imports.setCount })
    .from(imports)
    .where(eq(imports.id, importId));
  return result ?? { importId: null, sessionCount: 0, setCount: 0 };
}
